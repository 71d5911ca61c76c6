import { CommandKind, UNITS_PER_MM, type Bounds, type StitchPattern } from '@tambour/pattern';

import { isText } from './foreignFiles';
import { MAX_SIDE_MM } from './limits';
import type { ReaderResult, StitchResult } from './readerResult';

const MAX_TRAILER_LENGTH = 512;
const PADDING_BYTES = [0x00, 0x1a, 0x20, 0xff];
/** Random bytes give a mean of about 85. */
const MAX_MEAN_STITCH_LENGTH = 60;

export interface RecordRange {
  startOffset: number;
  /** The offset of the end record. Absent for a format that has none. */
  endOffset?: number;
}

export function getLongerSide({ minX, minY, maxX, maxY }: Bounds): number {
  return Math.max(maxX - minX, maxY - minY);
}

export function exceedsMaxSide(bounds: Bounds): boolean {
  return getLongerSide(bounds) > MAX_SIDE_MM * UNITS_PER_MM;
}

/**
 * The check for formats without a signature: the records are not text, decode without damage up to
 * the end of the file, and give at least two stitches within the size limit.
 */
export function keepIfPlausible(
  result: ReaderResult,
  bytes: Uint8Array,
  { startOffset, endOffset = bytes.length }: RecordRange,
): StitchResult | null {
  if (result?.outcome !== 'design') return null;
  const { stitchCount, bounds } = result.pattern;
  const isPlausible =
    stitchCount >= 2 &&
    !exceedsMaxSide(bounds) &&
    bytes.subarray(endOffset + MAX_TRAILER_LENGTH).every((byte) => PADDING_BYTES.includes(byte)) &&
    !isText(bytes.subarray(startOffset, endOffset));
  return isPlausible ? result : null;
}

/** The additional check for formats in which almost any byte is a legal record. */
export function hasPlausibleStitchLengths({ x, y, kinds, stitchCount }: StitchPattern): boolean {
  const { stitch } = CommandKind;
  const { abs, max } = Math;
  const commandCount = kinds.length;
  let lengthSum = kinds[0] === stitch ? max(abs(x[0]), abs(y[0])) : 0;
  for (let index = 1; index < commandCount; index++) {
    if (kinds[index] !== stitch) continue;
    lengthSum += max(abs(x[index] - x[index - 1]), abs(y[index] - y[index - 1]));
  }
  return lengthSum <= stitchCount * MAX_MEAN_STITCH_LENGTH;
}

/** Adds `hasPlausibleStitchLengths` to a result that passed `keepIfPlausible`. */
export function keepIfStitchesAreShort(result: StitchResult | null): StitchResult | null {
  return result && hasPlausibleStitchLengths(result.pattern) ? result : null;
}
