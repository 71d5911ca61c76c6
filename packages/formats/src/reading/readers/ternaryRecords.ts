import type { PatternBuilder } from '../patternBuilder';

export const TERNARY_RECORD_LENGTH = 3;

const END_BITS = 0xf3;
const COMMAND_MASK = 0xc0;
const JUMP = 0x80;
const COLOR_CHANGE = 0xc0;

/** Maps each byte value to the sum of the `weights` (bit 0 first) of its set bits. */
function createWeightTable(weights: readonly number[]): Int8Array {
  return Int8Array.from({ length: 256 }, (_, byte) =>
    weights.reduce((sum, weight, bit) => sum + ((byte >> bit) & 1) * weight, 0),
  );
}

// One table per record byte. The y weights are negated, because the format's y points up.
const FIRST_X = createWeightTable([1, -1, 9, -9]);
const SECOND_X = createWeightTable([3, -3, 27, -27]);
const THIRD_X = createWeightTable([0, 0, 81, -81]);
const FIRST_Y = createWeightTable([0, 0, 0, 0, 9, -9, 1, -1]);
const SECOND_Y = createWeightTable([0, 0, 0, 0, 27, -27, 3, -3]);
const THIRD_Y = createWeightTable([0, 0, 0, 0, 81, -81]);

/** Decodes Tajima's 3-byte records from `startOffset`. Returns whether it met the end record. */
export function decodeTernaryRecords(
  builder: PatternBuilder,
  bytes: Uint8Array,
  startOffset: number,
): boolean {
  const lastOffset = bytes.length - TERNARY_RECORD_LENGTH;
  let isSequinMode = false;

  for (let offset = startOffset; offset <= lastOffset; offset += TERNARY_RECORD_LENGTH) {
    const first = bytes[offset];
    const second = bytes[offset + 1];
    const third = bytes[offset + 2];
    const dx = FIRST_X[first] + SECOND_X[second] + THIRD_X[third];
    const dy = FIRST_Y[first] + SECOND_Y[second] + THIRD_Y[third];
    const command = third & COMMAND_MASK;
    if (command === 0) {
      // 00 00 00 is tape leader.
      if (third !== 0 || first !== 0 || second !== 0) builder.stitchBy(dx, dy);
    } else if (command === JUMP) {
      if (isSequinMode) builder.dropSequinBy(dx, dy);
      else builder.jumpBy(dx, dy);
    } else if ((third & END_BITS) === END_BITS) {
      return true;
    } else {
      if (command === COLOR_CHANGE) builder.changeColor();
      else isSequinMode = !isSequinMode;
      builder.moveBy(dx, dy);
    }
  }
  return false;
}

interface TernarySample {
  /** Excludes tape leader and the end record. */
  recordCount: number;
  validCount: number;
  /** The offset after the sample. */
  endOffset: number;
}

/** Counts the well-formed records among the first `maxRecordCount`. */
export function sampleTernaryRecords(
  bytes: Uint8Array,
  startOffset: number,
  maxRecordCount: number,
): TernarySample {
  const lastOffset = bytes.length - TERNARY_RECORD_LENGTH;
  let recordCount = 0;
  let validCount = 0;
  let offset = startOffset;
  for (; offset <= lastOffset && recordCount < maxRecordCount; offset += TERNARY_RECORD_LENGTH) {
    const third = bytes[offset + 2];
    if ((third & END_BITS) === END_BITS) break;
    const weightBits = bytes[offset] | (bytes[offset + 1] << 8) | ((third & 0x0c) << 16);
    if (weightBits === 0 && third === 0) continue;
    recordCount++;
    // Opposite weights occupy adjacent bits, and a valid record never sets both.
    if ((third & 0x03) === 0x03 && (weightBits & (weightBits >> 1) & 0x555555) === 0) validCount++;
  }
  return { recordCount, validCount, endOffset: offset };
}
