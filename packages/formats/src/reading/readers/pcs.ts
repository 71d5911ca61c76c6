import type { ThreadEntry } from '../../palettes/assumedColors';
import { ByteCursor, createDataView, isAllZero, type ByteOrder } from '../byteCursor';
import { PatternBuilder } from '../patternBuilder';
import { filterPlausibleResult } from '../plausibility';
import type { ReaderResult } from '../readerResult';
import { decodeRgbTable, getPaletteEntry } from '../threadEntries';

const VERSION = 0x32;
const MAX_HOOP_CODE = 3;
const MAX_PALETTE_SIZE = 256;
const RECORD_LENGTH = 9;
/** Coordinates have 8 fraction bits, in units of 1/6 mm. */
const STEPS_PER_UNIT = 153.6;

const SELECT_THREAD_FLAG = 0x01;
const JUMP_FLAG = 0x04;
const MAX_FLAGS = 0x07;
const UNSELECTED_SLOT = -1;

type PaletteReader = (cursor: ByteCursor, paletteSize: number) => ThreadEntry[];

/** Also reads PCD and PCQ. An all-zero palette holds no colors. */
export function readPcs(bytes: Uint8Array): ReaderResult {
  return readPfaffFile(bytes, 'littleEndian', (cursor, paletteSize) => {
    const table = cursor.readBytes(4 * paletteSize);
    return isAllZero(table) ? [] : decodeRgbTable(table, 4);
  });
}

export function readPcm(bytes: Uint8Array): ReaderResult {
  return readPfaffFile(bytes, 'bigEndian', (cursor, paletteSize) => {
    const indexes = cursor.readList(paletteSize, () => cursor.readUint16());
    const hasColors = indexes.some((index) => index !== 0);
    return hasColors ? indexes.map((index) => getPaletteEntry('pcm', index)) : [];
  });
}

function readPfaffFile(
  bytes: Uint8Array,
  byteOrder: ByteOrder,
  readPalette: PaletteReader,
): ReaderResult {
  const cursor = new ByteCursor(bytes, 0, byteOrder);
  if (cursor.readUint8() !== VERSION || cursor.readUint8() > MAX_HOOP_CODE) return null;
  const paletteSize = cursor.readUint16();
  if (paletteSize > MAX_PALETTE_SIZE) return null;
  const threads = readPalette(cursor, paletteSize);
  cursor.skip(2); // an unreliable record count

  const { offset: startOffset, isLittleEndian } = cursor;
  const view = createDataView(bytes);
  // Trailing all-zero records are padding, and so is a partial record.
  let dataEndOffset = bytes.length - ((bytes.length - startOffset) % RECORD_LENGTH);
  while (dataEndOffset > startOffset && bytes[dataEndOffset - 1] === 0) dataEndOffset--;
  const builder = new PatternBuilder((dataEndOffset - startOffset) / RECORD_LENGTH);
  builder.selectThread(UNSELECTED_SLOT);

  for (let offset = startOffset; offset < dataEndOffset; offset += RECORD_LENGTH) {
    const flags = bytes[offset + 8];
    const x = view.getInt32(offset, isLittleEndian) / STEPS_PER_UNIT;
    const y = -view.getInt32(offset + 4, isLittleEndian) / STEPS_PER_UNIT;
    if (flags > MAX_FLAGS) return null;
    if (flags & SELECT_THREAD_FLAG) builder.selectThread(bytes[offset + (isLittleEndian ? 0 : 3)]);
    else if (flags & JUMP_FLAG) builder.jumpTo(x, y);
    else builder.stitchTo(x, y);
  }
  return filterPlausibleResult(builder.build({ isDamaged: false, threads }), bytes, {
    startOffset,
  });
}
