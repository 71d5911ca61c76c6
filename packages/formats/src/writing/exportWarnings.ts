import {
  isStopBlock,
  UNITS_PER_MM,
  type MetadataKey,
  type PatternThread,
  type StitchPattern,
} from '@tambour/pattern';
import type { FormatId } from '../registry/formatEntry';
import { DesignWriteError, type ExceededLimit } from './designWriteError';
import { encodeDesign } from './encodeDesign';
import { getWriter } from './exportFormats';
import type { EncodedDesign, FormatWriter } from './formatWriter';
import { fitText } from './headerText';
import type { WriteOptions } from './writeOptions';

export type ExportWarning =
  /** `writeDesign` would refuse the design. No other warning accompanies this one. */
  | { kind: 'limitExceeded'; limit: ExceededLimit }
  | { kind: 'colorsLost' }
  /** `count` distinct colors become another color of the machine's palette. */
  | { kind: 'colorsSnapped'; count: number }
  /** `count` color changes lead from one palette color to the same, and so act as stops. */
  | { kind: 'colorsMerged'; count: number }
  | { kind: 'assumedColorsWritten' }
  /** The design has more colors than the format has needle numbers. */
  | { kind: 'needlesReused'; needleCount: number }
  | { kind: 'threadNamesLost' }
  | { kind: 'stopsBecomeColorChanges'; count: number }
  /** Appliqué steps keep their stitches but become ordinary color blocks. */
  | { kind: 'machineFunctionsLost'; count: number }
  | { kind: 'metadataLost'; keys: MetadataKey[] }
  /** The text is shortened, or loses characters that the header cannot hold. */
  | { kind: 'metadataChanged'; keys: MetadataKey[] }
  | { kind: 'sequinsLost'; count: number }
  | { kind: 'stitchesSplit'; count: number; maxLengthMm: number }
  /** `count` untrimmed moves take so many jumps that the machine may trim there. */
  | { kind: 'trimsAdded'; count: number }
  /** The header cannot name a hoop above `maxSideMm` square, so the machine may refuse the file. */
  | { kind: 'hoopCodeUnknown'; maxSideMm: number };

/** A warning, or false when its condition does not hold. */
type OptionalWarning = ExportWarning | false;

/** What writing this design with these options would lose or change, most important first. */
export function listExportWarnings(
  pattern: StitchPattern,
  formatId: FormatId,
  options: WriteOptions = {},
): ExportWarning[] {
  const writer = getWriter(formatId, options);
  let design: EncodedDesign;
  try {
    design = encodeDesign(pattern, writer, options);
  } catch (error) {
    if (error instanceof DesignWriteError) return [{ kind: 'limitExceeded', limit: error.limit }];
    throw error;
  }
  const warnings: OptionalWarning[] = [
    checkHoopCode(design, writer),
    ...checkColors(pattern.threads, writer),
    ...checkMachineCommands(pattern, design, writer),
    ...checkMetadata(pattern, design),
  ];
  return warnings.filter((warning) => warning !== false);
}

function checkHoopCode({ bounds }: EncodedDesign, writer: FormatWriter): OptionalWarning {
  const { maxHoopSideMm = Infinity } = writer;
  const extentMm = Math.max(-bounds.minX, -bounds.minY, bounds.maxX, bounds.maxY) / UNITS_PER_MM;
  return extentMm > maxHoopSideMm / 2 && { kind: 'hoopCodeUnknown', maxSideMm: maxHoopSideMm };
}

function checkColors(threads: readonly PatternThread[], writer: FormatWriter): OptionalWarning[] {
  const { colorStorage } = writer;
  const isThreadKnown = (thread: PatternThread) => !thread.isAssumed && !thread.machineFunction;
  const storesColors = colorStorage.kind === 'palette' || colorStorage.kind === 'rgb';
  const snapped = colorStorage.kind === 'palette' ? colorStorage.snapThreads(threads) : null;
  const written = snapped ?? threads;
  const snappedCount = countColors(
    threads.filter((thread, index) => isThreadKnown(thread) && thread.hex !== written[index].hex),
  );
  const mergedCount = threads.filter(
    (_, index) => isStopBlock(written, index) && !isStopBlock(threads, index),
  ).length;
  const needleCount = colorStorage.kind === 'needles' ? colorStorage.needleCount : Infinity;
  const isNameLost = threads.some(
    (thread, index) => isThreadKnown(thread) && !isNameKept(thread, snapped?.[index], writer),
  );
  return [
    !storesColors && threads.some(isThreadKnown) && { kind: 'colorsLost' },
    snappedCount > 0 && { kind: 'colorsSnapped', count: snappedCount },
    mergedCount > 0 && { kind: 'colorsMerged', count: mergedCount },
    storesColors && threads.some((thread) => thread.isAssumed) && { kind: 'assumedColorsWritten' },
    countColors(threads) > needleCount && { kind: 'needlesReused', needleCount },
    isNameLost && { kind: 'threadNamesLost' },
  ];
}

/** A name is kept when the format stores it as text, or when the palette entry has that name. */
function isNameKept(
  thread: PatternThread,
  paletteThread: PatternThread | undefined,
  { threadTextField }: FormatWriter,
): boolean {
  return (['brand', 'code', 'name'] as const).every((key) => {
    const text = thread[key];
    return (
      !text || text === (threadTextField ? fitText(text, threadTextField) : paletteThread?.[key])
    );
  });
}

function countColors(threads: readonly PatternThread[]): number {
  return new Set(threads.map(({ hex }) => hex)).size;
}

function checkMachineCommands(
  { threads, sequinCount }: StitchPattern,
  { splitStitchCount, addedTrimCount }: EncodedDesign,
  { storesStops, storesMachineFunctions, limits }: FormatWriter,
): OptionalWarning[] {
  const stopCount = threads.filter((_, index) => isStopBlock(threads, index)).length;
  const functionCount = threads.filter((thread) => thread.machineFunction !== null).length;
  const maxLengthMm = limits.maxDisplacement / UNITS_PER_MM;
  return [
    !storesStops && stopCount > 0 && { kind: 'stopsBecomeColorChanges', count: stopCount },
    !storesMachineFunctions &&
      functionCount > 0 && { kind: 'machineFunctionsLost', count: functionCount },
    sequinCount > 0 && { kind: 'sequinsLost', count: sequinCount },
    splitStitchCount > 0 && { kind: 'stitchesSplit', count: splitStitchCount, maxLengthMm },
    addedTrimCount > 0 && { kind: 'trimsAdded', count: addedTrimCount },
  ];
}

function checkMetadata(pattern: StitchPattern, design: EncodedDesign): OptionalWarning[] {
  const keys = Object.keys(pattern.metadata) as MetadataKey[];
  const differingKeys = keys.filter((key) => design.metadata[key] !== pattern.metadata[key]);
  const lostKeys = differingKeys.filter((key) => design.metadata[key] === undefined);
  const changedKeys = differingKeys.filter((key) => design.metadata[key] !== undefined);
  return [
    lostKeys.length > 0 && { kind: 'metadataLost', keys: lostKeys },
    changedKeys.length > 0 && { kind: 'metadataChanged', keys: changedKeys },
  ];
}
