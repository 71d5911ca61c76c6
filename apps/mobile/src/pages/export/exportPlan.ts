import {
  getPreferredExportFormatId,
  listExportFormats,
  listExportWarnings,
  verifyExport,
  writeDesign,
  type ExportFormat,
  type ExportWarning,
  type Machine,
  type WriteOptions,
} from '@tambour/formats';
import type { PatternThread, StitchPattern } from '@tambour/pattern';

import { getDisplayBaseName } from '../../designs/designText';
import { getEffectiveThread, getSpoolThread } from '../../designs/threadDisplay';
import type { Design, DesignThread } from '../../types/design';

export const EXPORT_FORMATS = listExportFormats();

const PES_SIGNATURES = { 1: '#PES0001', 6: '#PES0060' };
const THREAD_KEYS = ['hex', 'isAssumed', 'brand', 'code', 'name', 'machineFunction'] as const;

export interface ExportSource {
  design: Pick<Design, 'displayName' | 'fileName' | 'formatId' | 'parseState' | 'rotationDegrees'>;
  threads: readonly DesignThread[];
  /** Rotated, with the threads that the file itself gives. */
  pattern: StitchPattern;
  /** Null when the stored copy is missing or corrupt. */
  sourceBytes: Uint8Array | null;
}

export interface ExportChoices {
  format: ExportFormat;
  isCentered: boolean;
  usesMatchedThreads: boolean;
  /** Converts an unedited PES of a later version, which some older machines refuse. */
  forcesPesVersion1: boolean;
}

export type ExportPlan = { format: ExportFormat; warnings: readonly ExportWarning[] } & (
  | { kind: 'original'; bytes: Uint8Array }
  | { kind: 'conversion'; pattern: StitchPattern; options: WriteOptions }
);

/** The machine's format; without a machine, the source's own format, or else the first in the list. */
export function getDefaultFormat(source: ExportSource, machine: Machine | undefined): ExportFormat {
  const formatId = machine ? getPreferredExportFormatId(machine) : source.design.formatId;
  const candidates = EXPORT_FORMATS.filter((format) => format.formatId === formatId);
  const sourceFormat = machine ? undefined : candidates.find((row) => isSourceFormat(source, row));
  return sourceFormat ?? candidates[0] ?? EXPORT_FORMATS[0];
}

export function canUseMatchedThreads(
  threads: readonly DesignThread[],
  format: ExportFormat,
): boolean {
  return format.storesThreadNames && threads.some((thread) => thread.match !== null);
}

/** True when the target is PES and the source is a PES of a later version than the target writes. */
export function canForcePesVersion1(source: ExportSource, format: ExportFormat): boolean {
  const isPesVersion1 = format.formatId === 'pes' && format.options.pesVersion !== 6;
  return isPesVersion1 && source.design.formatId === 'pes' && !isSourceFormat(source, format);
}

/** Decides between the original bytes and a conversion, and lists the conversion's warnings. */
export function createExportPlan(source: ExportSource, choices: ExportChoices): ExportPlan {
  const { format, isCentered, usesMatchedThreads, forcesPesVersion1 } = choices;
  const isMatched = usesMatchedThreads && canUseMatchedThreads(source.threads, format);
  const threads = source.threads.map(isMatched ? getSpoolThread : getEffectiveThread);
  const keepsFormat = canForcePesVersion1(source, format)
    ? !forcesPesVersion1
    : isSourceFormat(source, format);
  if (source.sourceBytes && keepsFormat && isSourceCurrent(source, threads)) {
    return { kind: 'original', format, warnings: [], bytes: source.sourceBytes };
  }
  const pattern = { ...source.pattern, threads };
  const options = { ...format.options, isCentered, defaultName: getDisplayBaseName(source.design) };
  const warnings = listExportWarnings(pattern, format.formatId, options);
  return { kind: 'conversion', format, warnings, pattern, options };
}

export function isPlanRefused({ warnings }: ExportPlan): boolean {
  return warnings.some((warning) => warning.kind === 'limitExceeded');
}

/** Null when the written bytes fail the read-back check. */
export function createExportBytes(plan: ExportPlan): Uint8Array | null {
  if (plan.kind === 'original') return plan.bytes;
  const { formatId } = plan.format;
  const bytes = writeDesign(plan.pattern, formatId, plan.options);
  return verifyExport(bytes, plan.pattern, formatId).length === 0 ? bytes : null;
}

/** For PES, the version must agree too. */
function isSourceFormat({ design, sourceBytes }: ExportSource, format: ExportFormat): boolean {
  if (format.formatId !== design.formatId) return false;
  if (format.formatId !== 'pes') return true;
  const signature = PES_SIGNATURES[format.options.pesVersion ?? 1];
  return String.fromCharCode(...(sourceBytes?.subarray(0, signature.length) ?? [])) === signature;
}

/** True when the source file is whole, and has the orientation and the `threads` to be exported. */
function isSourceCurrent(
  { design, pattern }: ExportSource,
  threads: readonly PatternThread[],
): boolean {
  return (
    design.parseState === 'parsed' &&
    design.rotationDegrees === 0 &&
    threads.every((thread, index) =>
      THREAD_KEYS.every((key) => thread[key] === pattern.threads[index][key]),
    )
  );
}
