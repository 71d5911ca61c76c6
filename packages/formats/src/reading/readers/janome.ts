import type { ThreadEntry } from '../../palettes/assumedColors';
import { ByteCursor, createSignedView, hasTag, readUint32At } from '../byteCursor';
import { PatternBuilder } from '../patternBuilder';
import { filterPlausibleResult } from '../plausibility';
import type { ReaderResult } from '../readerResult';
import { getPaletteEntry } from '../threadEntries';

const MAX_COLOR_COUNT = 1000;
const JEF_COLOR_COUNT_OFFSET = 0x18;
const JEF_COLOR_LIST_OFFSET = 0x74;
const JPX_COLOR_COUNT_OFFSET = 0x20;
const SEW_RECORD_OFFSET = 0x1d78;
const SEW_MAX_COLOR_COUNT = 36;
const MAX_PALETTE_INDEX = 78;

const ESCAPE = -0x80;
const COLOR_CHANGE = 0x01;
const JUMP = 0x02;
const ALTERNATE_JUMP = 0x04;
const END = 0x10;

interface DecodedRecords {
  builder: PatternBuilder;
  termination: 'endRecord' | 'recordBoundary' | 'insideRecord' | 'unknownEscape';
  endOffset: number;
}

/** Plain JEF has no magic number; its record offset must agree with its color count. */
export function hasJefHeader(bytes: Uint8Array): boolean {
  return hasConsistentHeader(bytes) && !hasPlusMarker(bytes);
}

export function hasJefPlusHeader(bytes: Uint8Array): boolean {
  return hasConsistentHeader(bytes) && hasPlusMarker(bytes);
}

/** Also reads JEF+, whose component designs follow the first end record. */
export function readJef(bytes: Uint8Array): ReaderResult {
  const { builder, termination } = decodeRecords(bytes, readUint32At(bytes, 0));
  if (termination === 'unknownEscape') return null;
  const cursor = new ByteCursor(bytes, JEF_COLOR_LIST_OFFSET);
  const colorCount = readUint32At(bytes, JEF_COLOR_COUNT_OFFSET);
  const colorIndexes = cursor.readList(colorCount, () => Math.abs(cursor.readInt32()));
  return builder.build({
    isDamaged: termination !== 'endRecord',
    threads: listThreads(colorIndexes),
  });
}

/** JPX lists codes of an unknown thread chart, so its colors are assumed. */
export function readJpx(bytes: Uint8Array): ReaderResult {
  const colorCount = readUint32At(bytes, JPX_COLOR_COUNT_OFFSET);
  if (colorCount < 1 || colorCount > MAX_COLOR_COUNT) return null;
  const startOffset = readUint32At(bytes, 0);
  const { builder, termination, endOffset } = decodeRecords(bytes, startOffset);
  const result = builder.build({ isDamaged: termination !== 'endRecord' });
  return filterPlausibleResult(result, bytes, { startOffset, endOffset });
}

export function readSew(bytes: Uint8Array): ReaderResult {
  const cursor = new ByteCursor(bytes);
  const colorCount = cursor.readUint16();
  if (bytes.length <= SEW_RECORD_OFFSET || colorCount < 1 || colorCount > SEW_MAX_COLOR_COUNT) {
    return null;
  }
  const colorIndexes = cursor.readList(colorCount, () => cursor.readUint16());
  if (colorIndexes.some((index) => index > MAX_PALETTE_INDEX)) return null;
  const { builder, termination } = decodeRecords(bytes, SEW_RECORD_OFFSET);
  if (termination === 'unknownEscape') return null;
  return builder.build({
    isDamaged: termination === 'insideRecord',
    threads: listThreads(colorIndexes),
  });
}

function hasConsistentHeader(bytes: Uint8Array): boolean {
  if (bytes.length <= JEF_COLOR_LIST_OFFSET) return false;
  const recordOffset = readUint32At(bytes, 0);
  const colorCount = readUint32At(bytes, JEF_COLOR_COUNT_OFFSET);
  return (
    colorCount >= 1 &&
    colorCount <= MAX_COLOR_COUNT &&
    recordOffset >= JEF_COLOR_LIST_OFFSET + 4 * colorCount &&
    recordOffset <= JEF_COLOR_LIST_OFFSET + 8 * colorCount + 64 &&
    recordOffset < bytes.length
  );
}

function hasPlusMarker(bytes: Uint8Array): boolean {
  const colorCount = readUint32At(bytes, JEF_COLOR_COUNT_OFFSET);
  return hasTag(bytes, 'JANOME', JEF_COLOR_LIST_OFFSET + 8 * colorCount + 8);
}

/** Index 0 is a stop, which repeats the previous thread. */
function listThreads(colorIndexes: readonly number[]): ThreadEntry[] {
  let currentIndex = 0;
  return colorIndexes.map((index) => {
    if (index !== 0) currentIndex = index;
    return getPaletteEntry('jef', currentIndex);
  });
}

function decodeRecords(bytes: Uint8Array, startOffset: number): DecodedRecords {
  const signedBytes = createSignedView(bytes);
  const byteLength = bytes.length;
  const builder = new PatternBuilder((byteLength - startOffset) / 2, 'jumpRunOrZeroJump');
  let offset = startOffset;

  for (; offset + 1 < byteLength; offset += 2) {
    const first = signedBytes[offset];
    const second = signedBytes[offset + 1];
    if (first !== ESCAPE) {
      builder.stitchBy(first, -second);
      continue;
    }
    if (second === END) return { builder, termination: 'endRecord', endOffset: offset };
    if (second !== JUMP && second !== ALTERNATE_JUMP && second !== COLOR_CHANGE) {
      return { builder, termination: 'unknownEscape', endOffset: offset };
    }
    if (offset + 4 > byteLength) break;
    offset += 2;
    if (second === COLOR_CHANGE) {
      builder.changeColor();
      builder.moveBy(signedBytes[offset], -signedBytes[offset + 1]);
    } else {
      builder.jumpBy(signedBytes[offset], -signedBytes[offset + 1]);
    }
  }
  const termination = offset === byteLength ? 'recordBoundary' : 'insideRecord';
  return { builder, termination, endOffset: offset };
}
