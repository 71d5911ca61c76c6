import { parseHexBytes } from '../byteCursor';

/** A string is a hexadecimal listing. */
export type BytePart = string | Uint8Array;

export function joinBytes(...parts: BytePart[]): Uint8Array {
  const arrays = parts.map((part) => (typeof part === 'string' ? parseHexBytes(part) : part));
  const bytes = new Uint8Array(arrays.reduce((sum, array) => sum + array.length, 0));
  arrays.reduce((offset, array) => {
    bytes.set(array, offset);
    return offset + array.length;
  }, 0);
  return bytes;
}

/** Writes each part at its offset into `byteLength` bytes of `fillByte`. */
export function buildHeader(
  byteLength: number,
  partsByOffset: Record<number, BytePart> = {},
  fillByte = 0,
): Uint8Array {
  const bytes = new Uint8Array(byteLength).fill(fillByte);
  for (const [offset, part] of Object.entries(partsByOffset)) {
    bytes.set(joinBytes(part), Number(offset));
  }
  return bytes;
}

/** One byte per character code. */
export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** Little-endian two's complement. */
export function encodeInteger(value: number, byteLength: 1 | 2 | 3 | 4): Uint8Array {
  return Uint8Array.from({ length: byteLength }, (_, index) => value >> (8 * index));
}

export function encodeBigEndian(value: number, byteLength: 2 | 4): Uint8Array {
  return encodeInteger(value, byteLength).reverse();
}

/** Packs `[value, bitCount]` fields, most significant bit first. */
export function packBits(fields: readonly (readonly [number, number])[]): Uint8Array {
  const bits = fields.map(([value, count]) => value.toString(2).padStart(count, '0')).join('');
  return Uint8Array.from(bits.match(/.{1,8}/g) ?? [], (byte) => parseInt(byte.padEnd(8, '0'), 2));
}
