import { CommandKind, type Point } from '@tambour/pattern';
import type { EncodedDesign } from '../formatWriter';

export interface Vp3Block {
  /** The first needle point. It replaces the travel from the previous block. */
  start: Point;
  end: Point;
  records: Uint8Array;
}

const ESCAPE = 0x80;
const TRIM_CODE = 0x03;
/** A long move of 8 bytes, and the zero-length stitch that can follow it. */
const MAX_RECORD_LENGTH = 10;

/** No move within `maxSideMm` is split, so each travel is one jump and one zero-length stitch. */
export function encodeVp3Blocks({ dx, dy, kinds }: EncodedDesign): Vp3Block[] {
  const { stitch, jump, trim, colorChange } = CommandKind;
  const recordCount = kinds.length;
  const bytes = new Uint8Array(recordCount * MAX_RECORD_LENGTH);
  const blocks: Vp3Block[] = [];
  let offset = 0;
  let x = 0;
  let y = 0;

  for (let index = 0; index < recordCount; index++) {
    x += dx[index];
    y += dy[index];
    const start = { x, y };
    const startOffset = offset;
    for (index++; index < recordCount; index++) {
      const kind = kinds[index];
      const moveX = dx[index];
      const moveY = dy[index];
      x += moveX;
      y += moveY;
      if (kind === stitch && moveX <= 127 && moveX >= -127 && moveY <= 127 && moveY >= -127) {
        bytes[offset++] = moveX;
        bytes[offset++] = moveY;
      } else if (kind === colorChange) {
        break;
      } else if (kind === trim) {
        bytes[offset++] = ESCAPE;
        bytes[offset++] = TRIM_CODE;
      } else {
        bytes.set([ESCAPE, 0x01, moveX >> 8, moveX, moveY >> 8, moveY, ESCAPE, 0x02], offset);
        offset += 8;
        // A long move ends in a needle point, unless `00 00` follows: then it is untrimmed travel
        // and the `00 00` is the needle point.
        const isUntrimmedTravel = kind === jump && kinds[index - 1] !== trim;
        if (kind === jump) index++;
        const isZeroStitchNext =
          kinds[index + 1] === stitch && dx[index + 1] === 0 && dy[index + 1] === 0;
        if (isUntrimmedTravel || isZeroStitchNext) offset += 2;
      }
    }
    // The machine does not trim by itself at the end of the design.
    if (index === recordCount) {
      bytes[offset++] = ESCAPE;
      bytes[offset++] = TRIM_CODE;
    }
    blocks.push({ start, end: { x, y }, records: bytes.subarray(startOffset, offset) });
  }
  return blocks;
}
