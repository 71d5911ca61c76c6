import {
  listExportFormats,
  listExportWarnings,
  readDesign,
  verifyExport,
  writeDesign,
  type ExportFormat,
  type ExportWarning,
  type WriteOptions,
} from '@tambour/formats';
import { CommandKind, isStopBlock, type StitchPattern } from '@tambour/pattern';

/** Half of the 0.1 mm rounding step, with room for 32-bit floating point error. */
const POSITION_TOLERANCE = 0.501;

/** One element per needle point. Positions are measured from the corner of the bounds. */
interface NeedlePoints {
  x: Float64Array;
  y: Float64Array;
  /** 1 where a trim separates the point from the previous point of its block. */
  trimFlags: Uint8Array;
}

/**
 * Writes `pattern` to every export target and reads it back. Returns one description per
 * difference; a refusal at a target's stated limit is none.
 */
export function checkConversions(pattern: StitchPattern, options: WriteOptions = {}): string[] {
  const expectedPoints = listNeedlePoints(pattern);
  return listExportFormats().flatMap((format) =>
    checkConversion(pattern, expectedPoints, format, { ...options, ...format.options }).map(
      (failure) => `to ${format.label}: ${failure}`,
    ),
  );
}

function checkConversion(
  pattern: StitchPattern,
  expectedPoints: NeedlePoints,
  format: ExportFormat,
  options: WriteOptions,
): string[] {
  const warnings = listExportWarnings(pattern, format.formatId, options);
  if (hasWarning(warnings, 'limitExceeded')) return [];
  const bytes = writeDesign(pattern, format.formatId, options);
  const mismatches = verifyExport(bytes, pattern, format.formatId);
  if (mismatches.length > 0) return mismatches.map((mismatch) => JSON.stringify(mismatch));

  const result = readDesign(bytes, `converted.${format.extension}`);
  if (result.outcome !== 'design') return [`outcome is ${result.outcome}`];
  const actualPoints = listNeedlePoints(result.pattern);
  return [
    ...comparePositions(actualPoints, expectedPoints),
    ...compareTrims(actualPoints, expectedPoints, warnings),
    ...compareBlocks(result.pattern, pattern, format, warnings),
  ];
}

function hasWarning(warnings: ExportWarning[], ...kinds: ExportWarning['kind'][]): boolean {
  return warnings.some(({ kind }) => kinds.includes(kind));
}

function listNeedlePoints({
  x,
  y,
  kinds,
  bounds,
  blocks,
  stitchCount,
}: StitchPattern): NeedlePoints {
  const points: NeedlePoints = {
    x: new Float64Array(stitchCount),
    y: new Float64Array(stitchCount),
    trimFlags: new Uint8Array(stitchCount),
  };
  const { stitch, trim } = CommandKind;
  let pointIndex = 0;
  for (const { startIndex, endIndex } of blocks) {
    let isTrimmed = false;
    for (let index = kinds.indexOf(stitch, startIndex); index < endIndex; index++) {
      if (kinds[index] === trim) isTrimmed = true;
      if (kinds[index] !== stitch) continue;
      points.x[pointIndex] = x[index] - bounds.minX;
      points.y[pointIndex] = y[index] - bounds.minY;
      points.trimFlags[pointIndex++] = Number(isTrimmed);
      isTrimmed = false;
    }
  }
  return points;
}

function comparePositions(actual: NeedlePoints, expected: NeedlePoints): string[] {
  const index = expected.x.findIndex(
    (x, pointIndex) =>
      Math.abs(actual.x[pointIndex] - x) > POSITION_TOLERANCE ||
      Math.abs(actual.y[pointIndex] - expected.y[pointIndex]) > POSITION_TOLERANCE,
  );
  if (index === -1) return [];
  const formatPoint = ({ x, y }: NeedlePoints) => `(${x[index]}, ${y[index]})`;
  return [`needle point ${index} is ${formatPoint(actual)}; expected ${formatPoint(expected)}`];
}

function compareTrims(
  actual: NeedlePoints,
  expected: NeedlePoints,
  warnings: ExportWarning[],
): string[] {
  const lostCount = expected.trimFlags.filter(
    (flag, index) => flag > actual.trimFlags[index],
  ).length;
  const addedCount = actual.trimFlags.filter(
    (flag, index) => flag > expected.trimFlags[index],
  ).length;
  const warnedCount = warnings.find((warning) => warning.kind === 'trimsAdded')?.count ?? 0;
  const failures: string[] = [];
  if (lostCount > 0) failures.push(`${lostCount} trims are lost`);
  // Fewer is right for EXP, whose reader infers no trim from jumps in a file with explicit trims.
  if (addedCount > warnedCount) {
    failures.push(`${addedCount} trims are added; the warning counts ${warnedCount}`);
  }
  return failures;
}

/** Besides block sizes and RGB, whatever no warning declares lost has to survive. */
function compareBlocks(
  actual: StitchPattern,
  expected: StitchPattern,
  { storesExactColors }: ExportFormat,
  warnings: ExportWarning[],
): string[] {
  const keepsColors = !hasWarning(warnings, 'colorsLost', 'colorsSnapped');
  const keepsStops = !hasWarning(warnings, 'stopsBecomeColorChanges', 'colorsMerged');
  const keepsNames = !hasWarning(warnings, 'threadNamesLost');
  const keepsFunctions = !hasWarning(warnings, 'machineFunctionsLost');

  return expected.threads.flatMap(({ isAssumed, machineFunction, name, code }, blockIndex) => {
    const isKnownThread = !isAssumed && machineFunction === null;
    const comparesHex = isKnownThread
      ? storesExactColors || keepsColors
      : isAssumed && storesExactColors;
    const describeBlock = ({ blocks, threads }: StitchPattern) =>
      JSON.stringify({
        stitchCount: blocks[blockIndex].stitchCount,
        hex: comparesHex ? threads[blockIndex].hex : undefined,
        isStop: keepsStops ? isStopBlock(threads, blockIndex) : undefined,
        name: keepsNames && isKnownThread && name ? threads[blockIndex].name : undefined,
        code: keepsNames && isKnownThread && code ? threads[blockIndex].code : undefined,
        machineFunction: keepsFunctions ? threads[blockIndex].machineFunction : undefined,
      });
    const [actualBlock, expectedBlock] = [actual, expected].map(describeBlock);
    return actualBlock === expectedBlock
      ? []
      : [`block ${blockIndex} is ${actualBlock}; expected ${expectedBlock}`];
  });
}
