import { CommandKind, UNITS_PER_MM, type Bounds, type StitchPattern } from '@tambour/pattern';

import { isText } from './foreignFiles';
import { MAX_SIDE_MM } from './limits';
import type { ReaderResult, StitchResult } from './readerResult';

const MAX_TRAILER_LENGTH = 512;
const MAX_TRAILER_SHARE = 0.25;
const END_RECORD_LENGTH = 4;
/** Random bytes give a mean of about 85. */
const MAX_MEAN_STITCH_LENGTH = 60;

export interface RecordRange {
  startOffset: number;
  /** The offset of the end record. Absent for a format that has none. */
  endOffset?: number;
  /** Selects stricter checks, for records that random data would satisfy. */
  isAlmostAnyByteLegal?: boolean;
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
export function filterPlausibleResult(
  result: ReaderResult,
  bytes: Uint8Array,
  { startOffset, endOffset = bytes.length, isAlmostAnyByteLegal = false }: RecordRange,
): StitchResult | null {
  if (result?.outcome !== 'design') return null;
  const { pattern } = result;
  // Where almost any byte is legal, random data meets an end record early and leaves a long trailer.
  const maxTrailerLength = isAlmostAnyByteLegal
    ? Math.min(
        MAX_TRAILER_LENGTH,
        END_RECORD_LENGTH + (endOffset - startOffset) * MAX_TRAILER_SHARE,
      )
    : MAX_TRAILER_LENGTH;
  const isPlausible =
    pattern.stitchCount >= 2 &&
    !exceedsMaxSide(pattern.bounds) &&
    isPaddingFrom(bytes, endOffset + Math.floor(maxTrailerLength)) &&
    !isText(bytes.subarray(startOffset, endOffset)) &&
    (!isAlmostAnyByteLegal || hasPlausibleStitchLengths(pattern));
  return isPlausible ? result : null;
}

function isPaddingFrom(bytes: Uint8Array, startOffset: number): boolean {
  for (let offset = startOffset; offset < bytes.length; offset++) {
    const byte = bytes[offset];
    if (byte !== 0x00 && byte !== 0x1a && byte !== 0x20 && byte !== 0xff) return false;
  }
  return true;
}

/** True when the stitches are, on average, shorter than those of random data. */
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
