import type { ReaderResult } from '../readerResult';
import { BARUDAN_LAYOUT } from './barudan';
import { decodeSignMagnitudeByte, readFixedLengthRecords } from './fixedLengthRecords';
import {
  readSignMagnitudeFile,
  type Operation,
  type SignMagnitudeLayout,
} from './signMagnitudeRecords';

const SST_HEADER_LENGTH = 0xa0;
const INB_HEADER_LENGTH = 0x2000;
const DAT_LAYOUT = { startOffset: 0x100, recordLength: 3 };

const SST_OPERATIONS: Partial<Record<number, Operation>> = {
  0: 'stitch',
  1: 'colorChange',
  2: 'jump',
  4: 'end',
};

const SST_LAYOUT: SignMagnitudeLayout = {
  xIndex: 0,
  yIndex: 1,
  controlIndex: 2,
  leftBit: 0x40,
  verticalBit: 0x10,
  verticalBitDirection: 'up',
  opcodeMask: 0x0f,
  getOperation: (opcode) => SST_OPERATIONS[opcode],
  isMarked: false,
  trimInference: 'jumpRun',
};

export function readSst(bytes: Uint8Array): ReaderResult {
  return readSignMagnitudeFile(bytes, SST_HEADER_LENGTH, SST_LAYOUT);
}

export function readInb(bytes: Uint8Array): ReaderResult {
  return readSignMagnitudeFile(bytes, INB_HEADER_LENGTH, SST_LAYOUT);
}

/** Barudan and Sunstar use this extension for unrelated formats. */
export function readDat(bytes: Uint8Array): ReaderResult {
  return readSignMagnitudeFile(bytes, 0, BARUDAN_LAYOUT) ?? readSunstarDat(bytes);
}

function readSunstarDat(bytes: Uint8Array): ReaderResult {
  return readFixedLengthRecords(bytes, DAT_LAYOUT, (builder, offset) => {
    const dx = decodeSignMagnitudeByte(bytes[offset]);
    const dy = -decodeSignMagnitudeByte(bytes[offset + 1]);
    switch (bytes[offset + 2]) {
      case 0x07:
      case 0x84:
        return builder.stitchBy(dx, dy);
      case 0x04:
        return builder.jumpBy(dx, dy);
      case 0x80:
        builder.trim();
        return builder.moveBy(dx, dy);
      case 0x87:
        builder.stitchBy(dx, dy);
        return builder.changeColor();
      case 0x00:
      case 0xf8:
        return 'end';
      default:
        return 'unknown';
    }
  });
}
