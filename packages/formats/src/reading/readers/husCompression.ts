import { MalformedDataError, parseOrNull } from '../byteCursor';
import { BitReader, createSymbolDecoder, MAX_CODE_LENGTH, type SymbolDecoder } from './huffman';

const FIRST_MATCH_SYMBOL = 256;
const MATCH_LENGTH_BIAS = 253;
const END_SYMBOL = 510;
const MAX_DISTANCE_SYMBOL = 17;
/** Encoders put thousands of symbols in a block; the bound limits the time spent on code tables. */
const MAX_HUFFMAN_BLOCK_COUNT = 4096;

/**
 * Expands an LZ77 stream with per-block Huffman codes, in the block layout of LHA's `-lh5-`.
 * The result is shorter than `byteCount` when the stream is cut short or corrupt.
 */
export function decompressHusStream(stream: Uint8Array, byteCount: number): Uint8Array {
  const reader = new BitReader(stream);
  const output = new Uint8Array(byteCount);
  let length = 0;

  parseOrNull(() => {
    for (
      let blockIndex = 0;
      blockIndex < MAX_HUFFMAN_BLOCK_COUNT && length < byteCount;
      blockIndex++
    ) {
      const symbolCount = reader.readBits(16);
      if (symbolCount === 0) return;
      const readSymbol = readSymbolTable(reader, readSmallTable(reader, true));
      const readDistanceSymbol = readSmallTable(reader, false);

      for (let index = 0; index < symbolCount && length < byteCount; index++) {
        const symbol = readSymbol(reader);
        if (symbol < FIRST_MATCH_SYMBOL) {
          output[length++] = symbol;
          continue;
        }
        if (symbol >= END_SYMBOL) return;
        const distance = readDistance(reader, readDistanceSymbol(reader));
        if (distance > length) return;
        // The source and the target may overlap, so the copy goes byte by byte.
        const endIndex = Math.min(length + symbol - MATCH_LENGTH_BIAS, byteCount);
        for (let target = length; target < endIndex; target++) {
          output[target] = output[target - distance];
        }
        length = endIndex;
      }
    }
  });
  return output.subarray(0, length);
}

function readDistance(reader: BitReader, symbol: number): number {
  if (symbol > MAX_DISTANCE_SYMBOL) {
    throw new MalformedDataError(`Distance symbol ${symbol} exceeds ${MAX_DISTANCE_SYMBOL}.`);
  }
  return symbol === 0 ? 1 : (1 << (symbol - 1)) + reader.readBits(symbol - 1) + 1;
}

/** With `hasSkip`, a 2-bit count of unused symbols follows the third code length. */
function readSmallTable(reader: BitReader, hasSkip: boolean): SymbolDecoder {
  return readTable(reader, 5, (codeLengths) => {
    let length = reader.readBits(3);
    if (length === 7) while (length <= MAX_CODE_LENGTH && reader.readBits(1) === 1) length++;
    codeLengths.push(length);
    if (hasSkip && codeLengths.length === 3) appendUnused(codeLengths, reader.readBits(2));
  });
}

function readSymbolTable(reader: BitReader, readLengthSymbol: SymbolDecoder): SymbolDecoder {
  return readTable(reader, 9, (codeLengths) => {
    const symbol = readLengthSymbol(reader);
    if (symbol === 0) appendUnused(codeLengths, 1);
    else if (symbol === 1) appendUnused(codeLengths, 3 + reader.readBits(4));
    else if (symbol === 2) appendUnused(codeLengths, 20 + reader.readBits(9));
    else codeLengths.push(symbol - 2);
  });
}

/** An entry count of 0 is followed by the table's only symbol, which then consumes no bits. */
function readTable(
  reader: BitReader,
  fieldBitCount: number,
  appendCodeLengths: (codeLengths: number[]) => void,
): SymbolDecoder {
  const entryCount = reader.readBits(fieldBitCount);
  if (entryCount === 0) {
    const onlySymbol = reader.readBits(fieldBitCount);
    return () => onlySymbol;
  }
  const codeLengths: number[] = [];
  while (codeLengths.length < entryCount) appendCodeLengths(codeLengths);
  return createSymbolDecoder(codeLengths);
}

function appendUnused(codeLengths: number[], symbolCount: number): void {
  for (let index = 0; index < symbolCount; index++) codeLengths.push(0);
}
