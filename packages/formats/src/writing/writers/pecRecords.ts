import { CommandKind } from '@tambour/pattern';
import type { EncodedDesign } from '../formatWriter';

const LONG_FORM_FLAG = 0x80;
const JUMP_FLAGS = LONG_FORM_FLAG | 0x10;
const TRIM_FLAGS = LONG_FORM_FLAG | 0x20;
const MIN_SHORT_MOVE = -63;
const MAX_SHORT_MOVE = 62;
const END_BYTE = 0xff;
const MAX_RECORD_LENGTH = 4;

/** Writes a 12-bit value under `flags` and returns the offset after it. */
function writeLongForm(bytes: Uint8Array, offset: number, flags: number, move: number): number {
  bytes[offset] = flags | ((move >> 8) & 0x0f);
  bytes[offset + 1] = move;
  return offset + 2;
}

/** The record stream of a PEC block, through its end byte. */
export function encodePecRecords({ dx, dy, kinds, bounds }: EncodedDesign): Uint8Array {
  const { stitch, jump, trim } = CommandKind;
  const recordCount = kinds.length;
  const bytes = new Uint8Array((recordCount + 2) * MAX_RECORD_LENGTH);
  // The first record leads from the top-left corner of the bounds to the origin.
  let offset = writeLongForm(bytes, 0, JUMP_FLAGS, -bounds.minX);
  offset = writeLongForm(bytes, offset, JUMP_FLAGS, -bounds.minY);
  let travelFlags = JUMP_FLAGS;
  let colorChangeCount = 0;

  for (let index = 0; index < recordCount; index++) {
    const kind = kinds[index];
    const moveX = dx[index];
    const moveY = dy[index];
    if (kind === stitch) {
      if (moveX >= MIN_SHORT_MOVE && moveX <= MAX_SHORT_MOVE) bytes[offset++] = moveX & 0x7f;
      else offset = writeLongForm(bytes, offset, LONG_FORM_FLAG, moveX);
      if (moveY >= MIN_SHORT_MOVE && moveY <= MAX_SHORT_MOVE) bytes[offset++] = moveY & 0x7f;
      else offset = writeLongForm(bytes, offset, LONG_FORM_FLAG, moveY);
      travelFlags = JUMP_FLAGS;
    } else if (kind === jump) {
      offset = writeLongForm(bytes, offset, travelFlags, moveX);
      offset = writeLongForm(bytes, offset, travelFlags, moveY);
    } else if (kind === trim) {
      travelFlags = TRIM_FLAGS;
    } else {
      bytes.set([0xfe, 0xb0, colorChangeCount++ % 2 === 0 ? 0x02 : 0x01], offset);
      offset += 3;
      travelFlags = JUMP_FLAGS;
    }
  }
  bytes[offset++] = END_BYTE;
  return bytes.subarray(0, offset);
}
