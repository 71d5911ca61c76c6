import { CommandKind, type Bounds, type StitchPattern } from '@tambour/pattern';

import { createSignedView, hasTag, readUint32At } from '../byteCursor';
import { isText } from '../foreignFiles';
import { PatternBuilder } from '../patternBuilder';
import { exceedsMaxSide, getLongerSide, hasPlausibleStitchLengths } from '../plausibility';
import type { ReaderResult } from '../readerResult';

const ESCAPE = -0x80;
const TRIM = -0x80;
/** Color change, the two jumps, and trim. */
const KNOWN_ESCAPE_CODES = [0x01, 0x02, 0x04, TRIM];

const MIN_BYTE_LENGTH = 8;
const RECORDS_PER_INVALID_RECORD = 2000;
const MIN_DRIFT_STITCH_COUNT = 50;
const MAX_DRIFT_SHARE = 0.9;
const STX_RECORD_POINTER_OFFSET = 0x14;

interface DecodedRecords {
  result: ReaderResult;
  escapeCount: number;
}

/** EXP has neither header nor end record, so only statistics tell it from other data. */
export function readExp(bytes: Uint8Array): ReaderResult {
  if (bytes.length < MIN_BYTE_LENGTH || isText(bytes)) return null;
  const { result, escapeCount } = decodeRecords(bytes);
  if (result === null || !('pattern' in result)) return null;

  const { pattern } = result;
  const travelBounds = getTravelBounds(pattern);
  const isUtf16 = hasTag(bytes, '\xFF\xFE') || hasTag(bytes, '\xFE\xFF');
  const isPlausible =
    pattern.stitchCount >= 2 &&
    getLongerSide(travelBounds) >= 1 &&
    !exceedsMaxSide(travelBounds) &&
    (escapeCount >= 2 || hasPlausibleStitchLengths(pattern)) &&
    (escapeCount >= 1 || !(isUtf16 || driftsInOneDirection(pattern)));
  return isPlausible ? result : null;
}

export function readStx(bytes: Uint8Array): ReaderResult {
  const startOffset = readUint32At(bytes, STX_RECORD_POINTER_OFFSET);
  return startOffset < bytes.length ? decodeRecords(bytes.subarray(startOffset)).result : null;
}

/** The result is null when too many records are invalid. */
function decodeRecords(recordBytes: Uint8Array): DecodedRecords {
  const signedBytes = createSignedView(recordBytes);
  const byteLength = recordBytes.length;
  const builder = new PatternBuilder(byteLength / 2, 'jumpRun');
  let escapeCount = 0;
  let invalidCount = 0;
  const hasTooManyInvalidRecords = (): boolean =>
    invalidCount * RECORDS_PER_INVALID_RECORD > byteLength / 2 - escapeCount;
  let offset = 0;

  for (; offset + 1 < byteLength; offset += 2) {
    const first = signedBytes[offset];
    const second = signedBytes[offset + 1];
    if (first !== ESCAPE) {
      builder.stitchBy(first, -second);
      if (second !== ESCAPE) continue;
      invalidCount++;
    } else {
      if (offset + 4 > byteLength) break;
      offset += 2;
      applyEscape(builder, second, signedBytes[offset], -signedBytes[offset + 1]);
      if (KNOWN_ESCAPE_CODES.includes(second)) escapeCount++;
      else invalidCount++;
    }
    if (hasTooManyInvalidRecords()) return { result: null, escapeCount };
  }
  return { result: builder.build({ isDamaged: offset !== byteLength }), escapeCount };
}

/** An odd code is a color change and an even one a jump. A trim's operands are no displacement. */
function applyEscape(builder: PatternBuilder, code: number, dx: number, dy: number): void {
  if (code === TRIM) {
    builder.trim();
  } else if (code & 1) {
    builder.changeColor();
    builder.moveBy(dx, dy);
  } else {
    builder.jumpBy(dx, dy);
  }
}

/** The stitch bounds, extended by the jumps. */
function getTravelBounds({ x, y, kinds, bounds }: StitchPattern): Bounds {
  const { jump } = CommandKind;
  let { minX, minY, maxX, maxY } = bounds;
  for (let index = kinds.indexOf(jump); index !== -1; index = kinds.indexOf(jump, index + 1)) {
    minX = Math.min(minX, x[index]);
    maxX = Math.max(maxX, x[index]);
    minY = Math.min(minY, y[index]);
    maxY = Math.max(maxY, y[index]);
  }
  return { minX, minY, maxX, maxY };
}

/** Text read as stitches moves steadily away from the origin. */
function driftsInOneDirection({ x, y, stitchCount }: StitchPattern): boolean {
  if (stitchCount < MIN_DRIFT_STITCH_COUNT) return false;
  const { abs } = Math;
  const lastIndex = x.length - 1;
  const finalDistance = abs(x[lastIndex]) + abs(y[lastIndex]);
  let pathLength = abs(x[0]) + abs(y[0]);
  for (let index = 1; index <= lastIndex && finalDistance > pathLength * MAX_DRIFT_SHARE; index++) {
    pathLength += abs(x[index] - x[index - 1]) + abs(y[index] - y[index - 1]);
  }
  return finalDistance > pathLength * MAX_DRIFT_SHARE;
}
