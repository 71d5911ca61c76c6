import type { ReaderResult } from '../readerResult';
import { DST_HEADER_LENGTH, parseDstHeader } from './dstHeader';
import {
  readSignMagnitudeFile,
  type Operation,
  type SignMagnitudeLayout,
} from './signMagnitudeRecords';

const U01_HEADER_LENGTH = 0x100;

export const BARUDAN_LAYOUT: SignMagnitudeLayout = {
  controlIndex: 0,
  yIndex: 1,
  xIndex: 2,
  leftBit: 0x20,
  verticalBit: 0x40,
  verticalBitDirection: 'down',
  opcodeMask: 0x1f,
  getOperation: getBarudanOperation,
  isMarked: true,
};

export function readU01(bytes: Uint8Array): ReaderResult {
  return readSignMagnitudeFile(bytes, U01_HEADER_LENGTH, BARUDAN_LAYOUT);
}

export function readDsb(bytes: Uint8Array): ReaderResult {
  const { metadata } = parseDstHeader(bytes);
  return readSignMagnitudeFile(bytes, DST_HEADER_LENGTH, BARUDAN_LAYOUT, { metadata });
}

function getBarudanOperation(opcode: number): Operation | undefined {
  // Opcodes 2 to 5 also switch the machine's speed.
  if (opcode <= 0x05) return opcode % 2 === 0 ? 'stitch' : 'jump';
  if (opcode <= 0x07) return 'trim';
  if (opcode === 0x08) return 'stop';
  if (opcode <= 0x17) return opcode - 0x08;
  return opcode === 0x18 ? 'end' : undefined;
}
