import type { ReaderResult } from '../readerResult';
import { decodeSignMagnitudeByte, readFixedLengthRecords } from './fixedLengthRecords';

const LAYOUT = { startOffset: 0, recordLength: 2, isAlmostAnyByteLegal: true };
const UNITS_PER_STEP = 2;
const CONTROL_MASK = 0x60;

const END = 0;
const USUAL_STITCH = 7;
/** A color change after the usual stitch control, and otherwise without effect. */
const PAUSE = 8;
const JUMP = 12;

/** Each axis is one byte of sign, two control bits and magnitude. */
export function readMit(bytes: Uint8Array): ReaderResult {
  const getControl = (offset: number): number =>
    ((bytes[offset] & CONTROL_MASK) >> 3) | ((bytes[offset + 1] & CONTROL_MASK) >> 5);

  return readFixedLengthRecords(bytes, LAYOUT, (builder, offset) => {
    const control = getControl(offset);
    const dx = decodeSignMagnitudeByte(bytes[offset] & ~CONTROL_MASK) * UNITS_PER_STEP;
    const dy = -decodeSignMagnitudeByte(bytes[offset + 1] & ~CONTROL_MASK) * UNITS_PER_STEP;
    if (control === END) return 'end';
    if (control === JUMP) return builder.jumpBy(dx, dy);
    if (control !== PAUSE) return builder.stitchBy(dx, dy);
    if (getControl(offset - 2) === USUAL_STITCH) return builder.changeColor();
  });
}
