import { convertRgbToHex, createThread, type PatternThread } from '@tambour/pattern';

import { ByteCursor, parseOrNull } from '../reading/byteCursor';
import { DesignReadError } from '../reading/designReadError';
import { hasForeignSignature, isText } from '../reading/foreignFiles';
import { cleanLabel, decodeText } from '../reading/headerText';
import { decodeHex, decodeRgbTable } from '../reading/threadEntries';
import {
  isColorSidecarExtension,
  parseFileName,
  type ColorSidecarExtension,
} from '../registry/fileNames';

/** Room for 1,000 threads with long names. */
const MAX_SIDECAR_BYTE_SIZE = 256 * 1024;
const RGB_ENTRY_LENGTH = 4;

const SIDECAR_READERS: Record<
  ColorSidecarExtension,
  (bytes: Uint8Array) => PatternThread[] | null
> = {
  inf: readInf,
  edr: readRgbList,
  col: readCol,
  rgb: readRgbList,
};

export function isColorSidecarName(fileName: string): boolean {
  return isColorSidecarExtension(parseFileName(fileName).extension);
}

/**
 * Returns the listed threads in sewing order.
 * @throws DesignReadError with code `unsupported` when the file is not a color list.
 */
export function readColorSidecar(bytes: Uint8Array, fileName: string): PatternThread[] {
  const { extension } = parseFileName(fileName);
  const threads =
    isColorSidecarExtension(extension) && bytes.length <= MAX_SIDECAR_BYTE_SIZE
      ? parseOrNull(() => SIDECAR_READERS[extension](bytes))
      : null;
  if (!threads?.length) {
    throw new DesignReadError('unsupported', `${fileName} is not a readable color list.`);
  }
  return threads;
}

function readInf(bytes: Uint8Array): PatternThread[] {
  const cursor = new ByteCursor(bytes, 0, 'bigEndian');
  cursor.expectTag('\0\0\0\x01\0\0\0\x08');
  cursor.skip(4); // byte count
  return cursor.readList(cursor.readUint32(), () => {
    const entry = new ByteCursor(cursor.readBytes(cursor.readUint16() - 2));
    entry.skip(2); // index
    const hex = decodeHex(entry.readBytes(3));
    entry.skip(2); // needle
    const [brand = '', name = ''] = decodeText(entry.bytes.subarray(entry.offset)).split('\0');
    return createThread(hex, { brand: cleanLabel(brand), name: cleanLabel(name) });
  });
}

function readRgbList(bytes: Uint8Array): PatternThread[] | null {
  if (hasForeignSignature(bytes) || isText(bytes)) return null;
  return decodeRgbTable(bytes, RGB_ENTRY_LENGTH);
}

/** A count line, then `number,R,G,B` lines. The number is a chart code or a position, so it is unused. */
function readCol(bytes: Uint8Array): PatternThread[] | null {
  const [countRow, ...colorRows] = decodeText(bytes, 'utf-8')
    .split(/[\r\n]+/)
    .map((line) => line.match(/[^\s,;"\x1A]+/g) ?? [])
    .filter((fields) => fields.length > 0);
  if (countRow?.length !== 1 || Number(countRow[0]) !== colorRows.length) return null;

  const threads: PatternThread[] = [];
  for (const [, ...channelFields] of colorRows) {
    if (channelFields.length !== 3 || !channelFields.every(isChannelValue)) return null;
    const [red, green, blue] = channelFields.map(Number);
    threads.push(createThread(convertRgbToHex([red, green, blue])));
  }
  return threads;
}

function isChannelValue(field: string): boolean {
  return /^\d{1,3}$/.test(field) && Number(field) <= 255;
}
