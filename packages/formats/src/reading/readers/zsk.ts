import { createThread, type PatternThread } from '@tambour/pattern';

import { ByteCursor } from '../byteCursor';
import type { ReaderResult } from '../readerResult';
import { decodeHex } from '../threadEntries';
import { DST_HEADER_LENGTH, parseDstHeader } from './dstHeader';
import { readFixedLengthRecords, type RecordDecoder } from './fixedLengthRecords';
import {
  readSignMagnitudeFile,
  type Operation,
  type SignMagnitudeLayout,
} from './signMagnitudeRecords';

const FXY_HEADER_LENGTH = 0x100;
const NEW_HEADER_LENGTH = 2;
const GT_STEPS_PER_UNIT = 1.13;
const ZXY_SECTION_MARK = 0xf0;
const ZXY_THREAD_SECTION = 0x02;

const DSZ_LAYOUT: SignMagnitudeLayout = {
  yIndex: 0,
  xIndex: 1,
  controlIndex: 2,
  leftBit: 0x40,
  verticalBit: 0x20,
  verticalBitDirection: 'down',
  opcodeMask: 0x1f,
  getOperation: getDszOperation,
  isMarked: true,
  trimInference: 'jumpRun',
};

export function readDsz(bytes: Uint8Array): ReaderResult {
  return readWithDstHeader(bytes, DSZ_LAYOUT);
}

export function readGt(bytes: Uint8Array): ReaderResult {
  return readWithDstHeader(bytes, { ...DSZ_LAYOUT, stepsPerUnit: GT_STEPS_PER_UNIT });
}

export function readFxy(bytes: Uint8Array): ReaderResult {
  return readSignMagnitudeFile(bytes, FXY_HEADER_LENGTH, DSZ_LAYOUT);
}

/** NEW has the opcodes of DSZ, without its needle numbers. */
export function readNew(bytes: Uint8Array): ReaderResult {
  const layout: SignMagnitudeLayout = {
    ...DSZ_LAYOUT,
    xIndex: 0,
    yIndex: 1,
    getOperation: (opcode) => {
      const operation = getDszOperation(opcode);
      return typeof operation === 'number' || operation === 'stop' ? 'colorChange' : operation;
    },
    isMarked: false,
    isAlmostAnyByteLegal: true,
  };
  return readSignMagnitudeFile(bytes, NEW_HEADER_LENGTH, layout);
}

/** Also reads Z01. The header is a chain of sections, some of which give a needle's color. */
export function readZxy(bytes: Uint8Array): ReaderResult {
  if (bytes[0] !== ZXY_SECTION_MARK) return null;
  const cursor = new ByteCursor(bytes, 0, 'bigEndian');
  // Needle 1 is in use until another is selected, so needle n has slot n - 1.
  const threads: PatternThread[] = [];
  while (bytes[cursor.offset] === ZXY_SECTION_MARK) {
    cursor.skip(1);
    const contentLength = cursor.readUint16();
    const offset = cursor.skip(contentLength);
    const needle = bytes[offset + 2];
    if (contentLength >= 6 && bytes[offset] === ZXY_THREAD_SECTION && needle > 0) {
      threads[needle - 1] ??= createThread(decodeHex(bytes.subarray(offset + 3)));
    }
  }
  const layout = { startOffset: cursor.offset, recordLength: 3 };
  return readFixedLengthRecords(bytes, layout, createZxyDecoder(bytes), { threads });
}

function createZxyDecoder(bytes: Uint8Array): RecordDecoder {
  return (builder, offset) => {
    const control = bytes[offset];
    const first = bytes[offset + 1];
    const second = bytes[offset + 2];
    const dx = control & 0x08 ? -first : first;
    const dy = control & 0x04 ? second : -second;
    if ((control & ~0x0c) === 0) return builder.stitchBy(dx, dy);
    if (control & 0x02) return builder.jumpBy(dx, dy);
    if (!(control & 0x20)) return;
    if (first === 0x00) return builder.selectThread(second - 1);
    if (first === 0x02) return builder.trim();
    if (first === 0xff) return 'end';
  };
}

function readWithDstHeader(bytes: Uint8Array, layout: SignMagnitudeLayout): ReaderResult {
  const { metadata } = parseDstHeader(bytes);
  return readSignMagnitudeFile(bytes, DST_HEADER_LENGTH, layout, { metadata });
}

function getDszOperation(opcode: number): Operation | undefined {
  if (opcode === 0x00) return 'stitch';
  if (opcode === 0x01) return 'jump';
  if (opcode === 0x02) return 'stop';
  if (opcode === 0x10 || opcode === 0x11) return 'end';
  if (opcode === 0x1b) return 'trim';
  // Each remaining opcode stands for one needle.
  return opcode < 0x1b ? opcode : undefined;
}
