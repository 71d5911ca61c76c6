import type { PatternMetadata } from '@tambour/pattern';

import { ByteCursor, hasTag, isAllZero, parseOrNull } from '../byteCursor';
import { createMetadata, decodeLabel, decodeText } from '../headerText';
import { decodeHex } from '../threadEntries';

const METADATA_OFFSET = 16;
const FIRST_METADATA_VERSION = 40;
export const FIRST_THREAD_TABLE_VERSION = 50;
const MAX_THREAD_COUNT = 1000;
/** Bounds the search for the table's start; 1,000 threads with long names fit. */
const MAX_TABLE_LENGTH = 256 * 1024;
const LENGTH_ESCAPE = 0xff;
const UTF16_MARK = 0xfffe;
const APPLIQUE_THREAD_TYPE = 2;

export interface PesTableThread {
  hex: string;
  code: string | null;
  description: string | null;
  brand: string | null;
  /** An appliqué function, whose `hex` is meaningless. */
  isFunction: boolean;
}

interface PesEditorSection {
  metadata: PatternMetadata;
  threadTable: PesTableThread[];
}

/** Parses the bytes before the PEC block. A part that cannot be parsed is returned empty. */
export function parsePesEditorSection(section: Uint8Array, version: number): PesEditorSection {
  const cursor = new ByteCursor(section, METADATA_OFFSET);
  const metadata =
    version >= FIRST_METADATA_VERSION ? parseOrNull(() => readMetadata(cursor)) : null;
  const threadTable =
    metadata && version >= FIRST_THREAD_TABLE_VERSION
      ? parseOrNull(() => readThreadTable(cursor, version))
      : null;
  return { metadata: metadata ?? {}, threadTable: threadTable ?? [] };
}

function readMetadata(cursor: ByteCursor): PatternMetadata {
  const [name, category, author, keywords, comments] = cursor.readList(5, () => readString(cursor));
  return createMetadata({ name, category, author, keywords, comments });
}

function readThreadTable(cursor: ByteCursor, version: number): PesTableThread[] | null {
  const markerOffset = findObjectMarker(cursor.bytes, cursor.offset);
  // A u16 object count lies between the table and the first object.
  const tableOffset =
    markerOffset === null
      ? walkToTable(cursor, version)
      : findTableEndingAt(cursor.bytes, cursor.offset, markerOffset - 2);
  if (tableOffset === null) return null;
  cursor.offset = tableOffset;
  return cursor.readList(cursor.readUint16(), () => readThread(cursor));
}

function readThread(cursor: ByteCursor): PesTableThread {
  const code = readString(cursor);
  const hex = decodeHex(cursor.readBytes(4));
  const isFunction = cursor.readUint32() === APPLIQUE_THREAD_TYPE;
  const [description, brand] = cursor.readList(3, () => readString(cursor));
  return { hex, code, description, brand, isFunction };
}

/** An object starts with `FF FF 00 00`, a u16 length and a class name such as `CEmbOne`. */
function findObjectMarker(bytes: Uint8Array, startOffset: number): number | null {
  let offset = bytes.indexOf(0xff, startOffset);
  for (; offset !== -1; offset = bytes.indexOf(0xff, offset + 1)) {
    if (!hasTag(bytes, '\xFF\xFF\0\0', offset) || !hasTag(bytes, '\0C', offset + 5)) continue;
    const className = decodeText(bytes.subarray(offset + 6, offset + 6 + bytes[offset + 4]));
    if (/^[A-Za-z]{4,32}$/.test(className)) return offset;
  }
  return null;
}

/**
 * The fields before the table vary with version, hoop and embedded patterns, so the table is found
 * from its end: it starts at the first count that equals the number of entries up to `endOffset`.
 */
function findTableEndingAt(bytes: Uint8Array, minOffset: number, endOffset: number): number | null {
  const searched = bytes.subarray(Math.max(minOffset, endOffset - MAX_TABLE_LENGTH), endOffset);
  // entryCounts[offset] is the number of entries from offset to the end, or 0 if they do not fit.
  const entryCounts = new Uint32Array(searched.length);
  let tableOffset: number | null = null;
  for (let offset = searched.length - 1; offset >= 2; offset--) {
    const nextOffset = skipThread(searched, offset);
    if (nextOffset === searched.length) entryCounts[offset] = 1;
    else if (entryCounts[nextOffset] > 0) entryCounts[offset] = entryCounts[nextOffset] + 1;
    const count = searched[offset - 2] | (searched[offset - 1] << 8);
    if (count >= 1 && count <= MAX_THREAD_COUNT && count === entryCounts[offset]) {
      tableOffset = endOffset - searched.length + offset - 2;
    }
  }
  return tableOffset;
}

/** In a file without objects, the table can be reached only when no pattern is embedded. */
function walkToTable(cursor: ByteCursor, version: number): number | null {
  cursor.skip(version < 60 ? 24 : 36); // hoop, page and grid
  readString(cursor); // image path
  cursor.skip(24); // image transform
  const patternCounts = cursor.readBytes(6);
  return isAllZero(patternCounts) ? cursor.offset : null;
}

/** The offset after a thread entry, or Infinity when none starts at `offset`. */
function skipThread(bytes: Uint8Array, offset: number): number {
  const colorOffset = locateString(bytes, offset).endOffset;
  // The byte after R, G, B and the upper three bytes of the u32 thread type are zero.
  if (bytes[colorOffset + 3] !== 0 || !hasTag(bytes, '\0\0\0', colorOffset + 5)) return Infinity;
  const brandOffset = locateString(bytes, colorOffset + 8).endOffset;
  return locateString(bytes, locateString(bytes, brandOffset).endOffset).endOffset;
}

function readString(cursor: ByteCursor): string | null {
  const { textOffset, endOffset, isUtf16 } = locateString(cursor.bytes, cursor.offset);
  cursor.skip(endOffset - cursor.offset);
  const textBytes = cursor.bytes.subarray(textOffset, endOffset);
  return decodeLabel(textBytes, isUtf16 ? 'utf-16le' : 'windows-1252');
}

interface StringLocation {
  textOffset: number;
  /** Beyond the data when the string does not fit. */
  endOffset: number;
  isUtf16: boolean;
}

/** A length is a u8, or `FF` and a u16. The length 0xFFFE marks UTF-16 and precedes the real one. */
function locateString(bytes: Uint8Array, offset: number, isUtf16 = false): StringLocation {
  const isEscaped = bytes[offset] === LENGTH_ESCAPE;
  const textOffset = offset + (isEscaped ? 3 : 1);
  if (textOffset > bytes.length) return { textOffset, endOffset: Infinity, isUtf16 };
  const length = isEscaped ? bytes[offset + 1] | (bytes[offset + 2] << 8) : bytes[offset];
  if (length === UTF16_MARK && !isUtf16) return locateString(bytes, textOffset, true);
  return { textOffset, endOffset: textOffset + length * (isUtf16 ? 2 : 1), isUtf16 };
}
