import { PatternBuilder } from '../patternBuilder';
import { filterPlausibleResult } from '../plausibility';
import type { ReaderResult } from '../readerResult';

const RECORD_OFFSET = 0x200;

const PLAIN = 0x00;
const STOP = 0x05;
const END = 0x08;
const TRIM = 0x13;
const START_JUMPING = 0x17;
const STOP_JUMPING = 0x18;
const START_SEWING = 0x19;
/** Each selects one needle. */
const NEEDLE_OPCODES = [0x0b, 0x0c, 0x0d, 0x0e, 0x0f, 0x10, 0x1d, 0x1e, 0x11, 0x12];
const UNNUMBERED_COLOR_CHANGE = 0x1c;
const PASSIVE_OPCODES = [PLAIN, START_JUMPING, STOP_JUMPING, START_SEWING, 0x07, 0x09, 0x0a, 0x1b];

/** Opcodes switch modes, and the mode decides whether a record's displacement is sewn. */
export function readKsm(bytes: Uint8Array): ReaderResult {
  const builder = new PatternBuilder((bytes.length - RECORD_OFFSET) / 3);
  let isSewing = false;
  let isJumping = false;

  for (let offset = RECORD_OFFSET; offset + 3 <= bytes.length; offset += 3) {
    const control = bytes[offset + 2];
    if (!(control & 0x80)) return null;
    const opcode = control & 0x1f;
    const dx = control & 0x40 ? -bytes[offset + 1] : bytes[offset + 1];
    const dy = control & 0x20 ? bytes[offset] : -bytes[offset];

    if (opcode === START_SEWING) {
      isSewing = true;
      builder.stitchBy(0, 0);
    } else if (opcode === START_JUMPING || opcode === STOP_JUMPING) {
      isJumping = opcode === START_JUMPING;
    }

    if (!isSewing || isJumping) {
      builder.moveBy(dx, dy);
    } else if (dx !== 0 || dy !== 0 || opcode === PLAIN || opcode === STOP_JUMPING) {
      builder.stitchBy(dx, dy);
    }

    if (opcode === PLAIN || PASSIVE_OPCODES.includes(opcode)) continue;
    if (opcode === END) {
      const range = { startOffset: RECORD_OFFSET, endOffset: offset };
      return filterPlausibleResult(builder.build({ isDamaged: false }), bytes, range);
    }
    if (opcode === STOP) builder.stop();
    else if (opcode === TRIM) builder.trim();
    // The offset is a slot that no needle and no other change uses.
    else if (opcode === UNNUMBERED_COLOR_CHANGE) builder.selectThread(offset);
    else if (NEEDLE_OPCODES.includes(opcode)) builder.selectThread(opcode);
    else return null;
    if (opcode !== STOP) isSewing = false;
  }
  return null;
}
