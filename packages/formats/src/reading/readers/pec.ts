import type { PatternMetadata } from '@tambour/pattern';

import type { ThreadEntry } from '../../palettes/assumedColors';
import { ByteCursor, readUint16At, readUint32At, readUint8At } from '../byteCursor';
import { createMetadata, decodeLabel } from '../headerText';
import { PatternBuilder } from '../patternBuilder';
import type { ReaderResult } from '../readerResult';
import { getPaletteEntry } from '../threadEntries';

const PEC_FILE_BLOCK_OFFSET = 8;
const STREAM_OFFSET = 512;
const RECORD_OFFSET = 528;
const BROTHER_MARKER = 0x64;
const EMPTY_DESIGN = 0xff;

const END = 0xff;
const COLOR_CHANGE = 0xfe;
const LONG_FORM = 0x80;
const TRIM_FLAG = 0x20;
const JUMP_FLAG = 0x10;

export interface PecHeader {
  label: string | null;
  /** One palette index per color block. */
  colorIndexes: number[];
  recordOffset: number;
  /** Brother's software omits the zero-length stitch at the end of a move. */
  omitsLandingPoints: boolean;
  /** The offset after the icons, where PES stores its color trailer. */
  endOffset: number;
}

export function parsePecHeader(bytes: Uint8Array, blockOffset: number): PecHeader {
  const header = new ByteCursor(bytes, blockOffset).readBytes(STREAM_OFFSET + 8);
  const blockCount = header[48] === EMPTY_DESIGN ? 0 : header[48] + 1;
  const streamLength = readUint32At(header, STREAM_OFFSET + 2) & 0xffffff;
  const iconLength = header[34] * header[35];
  return {
    label: decodeLabel(header.subarray(3, 19)),
    colorIndexes: Array.from(header.subarray(49, 49 + blockCount)),
    recordOffset: blockOffset + RECORD_OFFSET,
    omitsLandingPoints: header[40] === BROTHER_MARKER,
    endOffset: blockOffset + STREAM_OFFSET + streamLength + (blockCount + 1) * iconLength,
  };
}

export function readPec(bytes: Uint8Array): ReaderResult {
  const header = parsePecHeader(bytes, PEC_FILE_BLOCK_OFFSET);
  const metadata = createMetadata({ name: header.label });
  return readPecRecords(bytes, header, listPecThreads(header.colorIndexes), metadata);
}

export function readPhb(bytes: Uint8Array): ReaderResult {
  const firstSection = 0x52 + readUint32At(bytes, 0x54);
  const secondSection = firstSection + readUint32At(bytes, firstSection) + 2;
  const thirdSection = secondSection + readUint32At(bytes, secondSection);
  return readCardRecords(bytes, 0x71, thirdSection + 32 + readUint8At(bytes, thirdSection + 14));
}

export function readPhc(bytes: Uint8Array): ReaderResult {
  const firstSection = 0x2e + readUint16At(bytes, 0x30);
  const secondSection = firstSection + 2 + readUint16At(bytes, firstSection);
  const thirdSection = secondSection + 4 + readUint32At(bytes, secondSection);
  return readCardRecords(bytes, 0x4d, thirdSection + 36 + readUint8At(bytes, thirdSection + 10));
}

function readCardRecords(
  bytes: Uint8Array,
  colorListOffset: number,
  recordOffset: number,
): ReaderResult {
  const cursor = new ByteCursor(bytes, colorListOffset);
  const colorIndexes = Array.from(cursor.readBytes(cursor.readUint16()));
  const threads = listPecThreads(colorIndexes);
  return readPecRecords(bytes, { recordOffset, omitsLandingPoints: true }, threads);
}

function listPecThreads(colorIndexes: readonly number[]): ThreadEntry[] {
  return colorIndexes.map((index) => getPaletteEntry('pec', index));
}

export function readPecRecords(
  bytes: Uint8Array,
  { recordOffset, omitsLandingPoints }: Pick<PecHeader, 'recordOffset' | 'omitsLandingPoints'>,
  threads: readonly ThreadEntry[],
  metadata?: PatternMetadata,
): ReaderResult {
  // The stream of a block that lists no colors holds a placeholder, not stitches.
  if (threads.length === 0) return { outcome: 'empty' };
  const builder = new PatternBuilder((bytes.length - recordOffset) / 2);
  const hasEndRecord = decodeRecords(builder, bytes, recordOffset, omitsLandingPoints);
  return builder.build({ isDamaged: !hasEndRecord, threads, metadata });
}

/** Each axis is 7 bits in one byte, or flags and 12 bits in two. Returns whether it met the end. */
function decodeRecords(
  builder: PatternBuilder,
  bytes: Uint8Array,
  startOffset: number,
  omitsLandingPoints: boolean,
): boolean {
  const byteLength = bytes.length;
  let offset = startOffset;
  let needsLandingPoint = false;

  while (offset < byteLength) {
    let flags = 0;
    let dx = bytes[offset++];
    if (dx < LONG_FORM) {
      dx = (dx << 25) >> 25;
    } else if (dx === END) {
      return true;
    } else if (dx === COLOR_CHANGE && bytes[offset] === 0xb0) {
      offset += 2;
      builder.changeColor();
      needsLandingPoint = false;
      continue;
    } else {
      flags = dx & (TRIM_FLAG | JUMP_FLAG);
      dx = ((dx << 28) | (bytes[offset++] << 20)) >> 20;
    }
    let dy = bytes[offset++];
    if (dy < LONG_FORM) {
      dy = (dy << 25) >> 25;
    } else {
      flags |= dy & (TRIM_FLAG | JUMP_FLAG);
      dy = ((dy << 28) | (bytes[offset++] << 20)) >> 20;
    }
    if (offset > byteLength) break;

    if (flags === 0) {
      if (needsLandingPoint && (dx !== 0 || dy !== 0)) builder.stitchBy(0, 0);
      needsLandingPoint = false;
      builder.stitchBy(dx, dy);
    } else {
      if (flags & TRIM_FLAG) builder.trim();
      builder.jumpBy(dx, dy);
      needsLandingPoint = omitsLandingPoints;
    }
  }
  return false;
}
