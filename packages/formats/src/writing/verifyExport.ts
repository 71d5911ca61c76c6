import { getSizeMm, type StitchPattern } from '@tambour/pattern';
import { DesignReadError } from '../reading/designReadError';
import { readDesign } from '../reading/readDesign';
import type { FormatId } from '../registry/formatEntry';
import { getFormat } from '../registry/formats';

const MEASURE_KINDS = ['stitchCount', 'widthMm', 'heightMm', 'blockCount'] as const;

type MeasureKind = (typeof MEASURE_KINDS)[number];

type ExportMismatch =
  /** The bytes do not open as an undamaged design of the target format. */
  { kind: 'unreadable' } | { kind: MeasureKind; expected: number; actual: number };

/** Reads `bytes` back and compares them with `pattern`. An empty result means that they agree. */
export function verifyExport(
  bytes: Uint8Array,
  pattern: StitchPattern,
  formatId: FormatId,
): ExportMismatch[] {
  const writtenPattern = readBackPattern(bytes, formatId);
  if (writtenPattern === null) return [{ kind: 'unreadable' }];
  const expected = measurePattern(pattern);
  const actual = measurePattern(writtenPattern);
  return MEASURE_KINDS.filter((kind) => actual[kind] !== expected[kind]).map((kind) => ({
    kind,
    expected: expected[kind],
    actual: actual[kind],
  }));
}

function readBackPattern(bytes: Uint8Array, formatId: FormatId): StitchPattern | null {
  try {
    const result = readDesign(bytes, `export.${getFormat(formatId).extensions[0]}`);
    return result.outcome === 'design' && result.formatId === formatId ? result.pattern : null;
  } catch (error) {
    if (error instanceof DesignReadError) return null;
    throw error;
  }
}

function measurePattern(pattern: StitchPattern): Record<MeasureKind, number> {
  const { stitchCount, bounds, blocks } = pattern;
  return { stitchCount, ...getSizeMm(bounds), blockCount: blocks.length };
}
