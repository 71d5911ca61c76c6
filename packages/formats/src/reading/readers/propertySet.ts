import { ByteCursor, parseOrNull, readUint32At } from '../byteCursor';
import { decodeLabel } from '../headerText';

const SECTION_POINTER_OFFSET = 44;

const INT16 = 2;
const INT32 = 3;
const FLOAT64 = 5;
const BYTE_STRING = 30;
const UTF16_STRING = 31;
const BLOB = 65;

/** Each getter returns null when the property is absent, damaged or of another type. */
export interface PropertySet {
  getNumber: (propertyId: number) => number | null;
  getText: (propertyId: number) => string | null;
  /** The bytes of a blob or of a single-byte string. */
  getBytes: (propertyId: number) => Uint8Array | null;
}

/** Opens the first section of an [MS-OLEPS] property set stream. Values are parsed on demand. */
export function openPropertySet(stream: Uint8Array): PropertySet {
  function getValue<Value>(
    propertyId: number,
    readValue: (cursor: ByteCursor, type: number) => Value | null,
  ): Value | null {
    return parseOrNull(() => {
      const cursor = findProperty(stream, propertyId);
      return cursor && readValue(cursor, cursor.readUint32() & 0xffff);
    });
  }
  return {
    getNumber: (propertyId) => getValue(propertyId, readNumber),
    getText: (propertyId) => getValue(propertyId, readText),
    getBytes: (propertyId) => getValue(propertyId, readBytes),
  };
}

function findProperty(stream: Uint8Array, propertyId: number): ByteCursor | null {
  const sectionOffset = readUint32At(stream, SECTION_POINTER_OFFSET);
  const cursor = new ByteCursor(stream, sectionOffset + 4);
  for (let remainingCount = cursor.readUint32(); remainingCount > 0; remainingCount--) {
    const isMatch = cursor.readUint32() === propertyId;
    const valueOffset = sectionOffset + cursor.readUint32();
    if (isMatch) return new ByteCursor(stream, valueOffset);
  }
  return null;
}

function readNumber(cursor: ByteCursor, type: number): number | null {
  if (type === INT16) return cursor.readInt16();
  if (type === INT32) return cursor.readInt32();
  return type === FLOAT64 ? cursor.readFloat64() : null;
}

function readText(cursor: ByteCursor, type: number): string | null {
  if (type === BYTE_STRING) return decodeLabel(cursor.readBytes(cursor.readUint32()));
  if (type !== UTF16_STRING) return null;
  return decodeLabel(cursor.readBytes(cursor.readUint32() * 2), 'utf-16le');
}

function readBytes(cursor: ByteCursor, type: number): Uint8Array | null {
  return type === BLOB || type === BYTE_STRING ? cursor.readBytes(cursor.readUint32()) : null;
}
