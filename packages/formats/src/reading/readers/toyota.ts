import type { ReaderResult } from '../readerResult';
import { BARUDAN_LAYOUT } from './barudan';
import { decodeSignMagnitudeByte, readFixedLengthRecords } from './fixedLengthRecords';
import {
  readSignMagnitudeFile,
  type Operation,
  type SignMagnitudeLayout,
} from './signMagnitudeRecords';

const TEN_O_OPERATIONS: Partial<Record<number, Operation>> = {
  0x00: 'stitch',
  0x01: 'trim',
  0x02: 'stop',
  0x05: 'colorChange',
  0x07: 'end',
  0x0a: 'ignore', // start marker
  0x10: 'jump',
};

export const TEN_O_LAYOUT: SignMagnitudeLayout = {
  ...BARUDAN_LAYOUT,
  getOperation: (opcode) => TEN_O_OPERATIONS[opcode],
  isChangeStationary: true,
};

export function read10o(bytes: Uint8Array): ReaderResult {
  return readSignMagnitudeFile(bytes, 0, TEN_O_LAYOUT);
}

/** Records are a control byte, an unused byte, x and y. */
export function read100(bytes: Uint8Array): ReaderResult {
  return readFixedLengthRecords(bytes, { startOffset: 0, recordLength: 4 }, (builder, offset) => {
    const opcode = bytes[offset] & 0x1f;
    const dx = decodeSignMagnitudeByte(bytes[offset + 2]);
    const dy = -decodeSignMagnitudeByte(bytes[offset + 3]);
    switch (opcode) {
      case 0x01:
        return builder.stitchBy(dx, dy);
      case 0x03:
        return builder.jumpBy(dx, dy);
      case 0x02:
        builder.trim();
        return builder.moveBy(dx, dy);
      case 0x04:
        builder.changeColor();
        return builder.moveBy(dx, dy);
      default:
        return opcode === 0x1f ? 'end' : 'unknown';
    }
  });
}
