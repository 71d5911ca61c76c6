import { MalformedDataError } from '../byteCursor';

export const MAX_CODE_LENGTH = 16;
/** Encoders leave the last bits of a stream unwritten, so zeros are supplied past its end. */
const MAX_OVERRUN_BIT_COUNT = 16;

/** Reads bits and multi-bit fields most significant first. */
export class BitReader {
  private readonly bytes: Uint8Array;
  private readonly maxBitOffset: number;
  private bitOffset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
    this.maxBitOffset = bytes.length * 8 + MAX_OVERRUN_BIT_COUNT;
  }

  /** The next 16 bits, without consuming them. */
  peekBits(): number {
    const { bytes, bitOffset } = this;
    const offset = bitOffset >> 3;
    const threeBytes = (bytes[offset] << 16) | (bytes[offset + 1] << 8) | bytes[offset + 2];
    return (threeBytes >> (8 - (bitOffset & 7))) & 0xffff;
  }

  skipBits(bitCount: number): void {
    this.bitOffset += bitCount;
    if (this.bitOffset > this.maxBitOffset) {
      throw new MalformedDataError(`The stream of ${this.bytes.length} bytes ends early.`);
    }
  }

  /** `bitCount` is at most 16. */
  readBits(bitCount: number): number {
    const value = this.peekBits() >> (16 - bitCount);
    this.skipBits(bitCount);
    return value;
  }
}

/** Reads one symbol. */
export type SymbolDecoder = (reader: BitReader) => number;

/**
 * Creates the decoder of a canonical Huffman code from each symbol's code length (0 for unused).
 * It needs no lookup table, so a stream of many short blocks costs no more than its length.
 */
export function createSymbolDecoder(codeLengths: readonly number[]): SymbolDecoder {
  const symbolsByLength = Array.from({ length: MAX_CODE_LENGTH + 1 }, (): number[] => []);
  codeLengths.forEach((length, symbol) => {
    if (length > MAX_CODE_LENGTH) {
      throw new MalformedDataError(`Code length ${length} exceeds ${MAX_CODE_LENGTH}.`);
    }
    if (length > 0) symbolsByLength[length].push(symbol);
  });

  // limits[length] is the first 16-bit value that starts with no code of that length or less.
  const limits = new Int32Array(MAX_CODE_LENGTH + 1);
  for (let length = 1; length <= MAX_CODE_LENGTH; length++) {
    const valueCount = symbolsByLength[length].length << (MAX_CODE_LENGTH - length);
    limits[length] = limits[length - 1] + valueCount;
  }
  const minLength = Math.max(
    1,
    symbolsByLength.findIndex((symbols) => symbols.length > 0),
  );

  return (reader) => {
    const bits = reader.peekBits();
    let length = minLength;
    while (bits >= limits[length]) {
      if (++length > MAX_CODE_LENGTH) throw new MalformedDataError(`Code ${bits} is unassigned.`);
    }
    reader.skipBits(length);
    return symbolsByLength[length][(bits - limits[length - 1]) >> (MAX_CODE_LENGTH - length)];
  };
}
