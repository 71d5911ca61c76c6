import { ByteCursor, hasTag, parseHexBytes } from '../byteCursor';
import { assertCommandCount } from '../commandBuffer';
import { MAX_COMMAND_COUNT } from '../limits';
import type { ReaderResult } from '../readerResult';
import { decodeRgbTable } from '../threadEntries';
import { decodeSignMagnitudeRecords, readSignMagnitudeFile } from './signMagnitudeRecords';
import { TEN_O_LAYOUT } from './toyota';

export const CSD_SIGNATURE = '\x7C\x4B\xC3\x74';

const DEFAULT_SEED = 12;
const SUBTRACT_MASK_LENGTH = 479;
const XOR_MASK_LENGTH = 501;
const RECORD_OFFSET = 72;

/** Maps the low byte of a file offset to a mask position, in the variant without a signature. */
const POSITION_TABLE = parseHexBytes(`
  43 6E 72 7A 76 6C 61 6F 7C 29 5D 62 60 6E 61 62 20 41 66 6A 3A 35 5A 63 7C 37 3A 2A 25 24 2A 33
  00 10 14 03 72 4C 48 42 08 7A 5E 0B 6F 45 47 5F 40 54 5C 57 55 59 53 3A 32 6F 53 54 50 5C 4A 56
  2F 2F 62 2C 22 65 25 28 38 30 38 22 2B 25 3A 6F 27 38 3E 3F 74 37 33 77 2E 30 3D 34 2E 32 2B 2C
  0C 18 42 13 16 0A 15 02 0B 1C 1E 0E 08 60 64 0D 09 51 25 1A 18 16 19 1A 58 10 14 5B 08 15 1B 5F
  D5 D2 AE A3 C1 F0 F4 E8 F8 EC A6 AB CD F8 FD FB E2 F0 FE FA F5 B5 F7 F9 FC B9 F5 EF F4 F8 EC BF
  C3 CE D7 CD D0 D7 CF C2 DB A4 A0 B0 AF BE 98 E2 C2 91 E5 DC DA D2 96 C4 98 F8 C9 D2 DD D3 9E DE
  AE A5 E2 8C B6 AC A3 A9 BC A8 A6 EB 8B BF A1 AC B5 A3 BB B6 A7 D8 DC 9A AA F9 82 FB 9D B9 AB B3
  94 C1 A0 8C 8B 8E 95 8F 87 99 E7 E1 A3 83 8B CF A3 85 9D 83 D4 B7 83 84 91 97 9F 88 8F DD AD 90
`);

/** CSD is 10O with a palette, obfuscated as a whole. */
export function readCsd(bytes: Uint8Array): ReaderResult {
  const hasSignature = hasTag(bytes, CSD_SIGNATURE);
  // Any file decodes to something as the second variant, so a long one is refused before decoding.
  if (!hasSignature && bytes.length > 3 * MAX_COMMAND_COUNT) return null;
  assertCommandCount(bytes.length / 3);
  const plain = hasSignature
    ? removeMasks(bytes, DEFAULT_SEED, (offset) => offset)
    : removeMasks(bytes, bytes[0], getShuffledPosition);

  const cursor = new ByteCursor(plain, 8);
  const palette = decodeRgbTable(cursor.readBytes(48), 3);
  cursor.skip(2);
  const threads = Array.from(cursor.readBytes(14), (paletteIndex) => palette[paletteIndex]);
  return hasSignature
    ? decodeSignMagnitudeRecords(plain, RECORD_OFFSET, TEN_O_LAYOUT, { threads }).result
    : readSignMagnitudeFile(plain, RECORD_OFFSET, TEN_O_LAYOUT, { threads });
}

function removeMasks(
  bytes: Uint8Array,
  seed: number,
  getMaskPosition: (offset: number) => number,
): Uint8Array {
  const masks = generateMaskBytes(seed);
  const plain = new Uint8Array(bytes.length);
  for (let offset = 0; offset < plain.length; offset++) {
    const position = getMaskPosition(offset);
    const xorMask = masks[SUBTRACT_MASK_LENGTH + (position % XOR_MASK_LENGTH)];
    plain[offset] = (bytes[offset] ^ xorMask) - masks[position % SUBTRACT_MASK_LENGTH];
  }
  return plain;
}

/** The subtract mask followed by the XOR mask, from a linear congruential generator. */
function generateMaskBytes(seed: number): Uint8Array {
  let state = seed;
  return Uint8Array.from({ length: SUBTRACT_MASK_LENGTH + XOR_MASK_LENGTH }, () => {
    state = (Math.imul(state, 0x41c64e6d) + 0x3039) | 0;
    return state >>> 16;
  });
}

function getShuffledPosition(offset: number): number {
  const low = offset % 256;
  const high = offset - low;
  const usesPreviousPage = (high % 768 === 256 && low <= 1) || (high % 768 === 512 && low === 0);
  return (usesPreviousPage ? high - 256 : high) + POSITION_TABLE[low];
}
