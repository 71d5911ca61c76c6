import { convertHexToRgb, convertRgbToHex } from '@tambour/pattern';

import type { ThreadEntry } from '../../palettes/assumedColors';
import { findPaletteThread } from '../../palettes/machinePalettes';
import { readUint32At } from '../byteCursor';
import { createMetadata, decodeText } from '../headerText';
import type { ReaderResult } from '../readerResult';
import { createFileThread, decodeRgbTable, getPaletteEntry } from '../threadEntries';
import { parsePecHeader, readPecRecords, type PecHeader } from './pec';
import {
  FIRST_THREAD_TABLE_VERSION,
  parsePesEditorSection,
  type PesTableThread,
} from './pesEditorSection';

const TRAILER_INDEX_LIST_LENGTH = 128;
const TRAILER_BITMAP_LENGTH = 144;

/** Every version takes its stitches from the PEC block; the editor section adds names and colors. */
export function readPes(bytes: Uint8Array): ReaderResult {
  const version = Number(decodeText(bytes.subarray(4, 8)));
  const pecOffset = readUint32At(bytes, 8);
  const header = parsePecHeader(bytes, pecOffset);
  const { metadata, threadTable } = parsePesEditorSection(bytes.subarray(0, pecOffset), version);
  const trailerHexes = version >= FIRST_THREAD_TABLE_VERSION ? readTrailer(bytes, header) : null;
  const threads = matchTableThreads(header.colorIndexes, threadTable, trailerHexes).map(
    (tableThread, blockIndex) => createBlockThread(header.colorIndexes[blockIndex], tableThread),
  );
  return readPecRecords(bytes, header, threads, {
    ...createMetadata({ name: header.label }),
    ...metadata,
  });
}

/** One color per block, or null when the trailer is absent or does not repeat the PEC indexes. */
function readTrailer(bytes: Uint8Array, { colorIndexes, endOffset }: PecHeader): string[] | null {
  const blockCount = colorIndexes.length;
  const colorOffset = endOffset + TRAILER_INDEX_LIST_LENGTH + TRAILER_BITMAP_LENGTH * blockCount;
  const colorBytes = bytes.subarray(colorOffset, colorOffset + 3 * blockCount);
  const isValid =
    blockCount < TRAILER_INDEX_LIST_LENGTH &&
    colorBytes.length === 3 * blockCount &&
    [blockCount - 1, ...colorIndexes].every((byte, index) => bytes[endOffset + index] === byte);
  return isValid ? decodeRgbTable(colorBytes, 3).map(({ hex }) => hex) : null;
}

/**
 * Finds the table thread of each block. Some writers list one thread per block; Brother lists
 * distinct threads, unused ones included, and gives each block's color in the trailer.
 */
function matchTableThreads(
  colorIndexes: readonly number[],
  table: readonly PesTableThread[],
  trailerHexes: readonly string[] | null,
): readonly (PesTableThread | undefined)[] {
  const isListedPerBlock =
    table.length === colorIndexes.length &&
    (trailerHexes ?? []).every((hex, index) => isSameInEitherOrder(hex, table[index].hex));
  if (isListedPerBlock) return table;
  if (trailerHexes) {
    return trailerHexes.map(
      (hex) =>
        table.find((thread) => thread.hex === hex && !thread.isFunction) ?? {
          hex,
          code: null,
          description: null,
          brand: null,
          isFunction: false,
        },
    );
  }
  const distinctIndexes = [...new Set(colorIndexes)];
  return colorIndexes.map((colorIndex) => table[distinctIndexes.indexOf(colorIndex)]);
}

/** One open-source writer stores the trailer as B, G, R. */
function isSameInEitherOrder(trailerHex: string, tableHex: string): boolean {
  const [red, green, blue] = convertHexToRgb(trailerHex);
  return tableHex === trailerHex || tableHex === convertRgbToHex([blue, green, red]);
}

function createBlockThread(colorIndex: number, tableThread?: PesTableThread): ThreadEntry {
  const paletteThread = findPaletteThread('pec', colorIndex);
  // Some writers use the function indexes for ordinary threads, which then have their own color.
  const isFunction = paletteThread?.machineFunction && paletteThread.hex === tableThread?.hex;
  if (!tableThread || tableThread.isFunction || isFunction) {
    return getPaletteEntry('pec', colorIndex);
  }

  const { hex, code, description, brand } = tableThread;
  // Brother stores the decimal palette index in place of a name.
  const isIndexDescription = description !== null && /^\d{1,2}$/.test(description);
  return createFileThread(hex, {
    code,
    name: isIndexDescription
      ? (findPaletteThread('pec', Number(description))?.name ?? null)
      : description,
    brand,
  });
}
