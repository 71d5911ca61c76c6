import type { PatternThread } from '@tambour/pattern';

import { parseHexBytes } from '../byteCursor';
import { decodeRgbTable } from '../threadEntries';

const ENTRY_LENGTH = 4;

const KEY = parseHexBytes(`
  2E 82 E4 6F 38 A9 DC C6 7B B6 28 AC FD AA 8A 4E 76 2E F0 E4 25 1B 8A 68 4E
  92 B9 B4 95 F0 3E EF F7 40 24 18 39 31 BB E1 53 A8 1F B1 3A 07 FB CB E6 00
  81 50 0E 40 E1 2C 73 50 0D 91 D6 0A 5D D6 8B B8 62 AE 47 00 53 5A B7 80 AA
  28 F7 5D 70 5E 2C 0B 98 E3 A0 98 60 47 89 9B 82 FB 40 C9 B4 00 0E 68 6A 1E
  09 85 C0 53 81 D1 98 89 AF E8 85 4F E3 69 89 03 A1 2E 8F CF ED 91 9F 58 1E
  D6 84 3C 09 27 BD F4 C3 90 C0 51 1B 2B 63 BC B9 3D 40 4D 62 6F E0 8C F5 5D
  08 FD 3D 50 36 D7 C9 C9 43 E4 2D CB 95 B6 F4 0D EA C2 FD 66 3F 5E BD 69 06
  2A 03 19 47 2B DF 38 EA 4F 80 49 95 B2 D6 F9 9A 75 F4 D8 9B 1D B0 A4 69 DB
  A9 21 79 6F D8 DE 33 FE 9F 04 E5 9A 6B 9B 73 83 62 7C B9 66 76 F2 5B C9 5E
  FC 74 AA 6C F1 CD 93 CE E9 80 53 03 3B 97 4B 39 76 C2 C1 56 CB 70 FD 3B 3E
  52 57 81 5D 56 8D 51 90 D4 76 D7 D5 16 02 6D F2 4D E1 0E 96 4F A1 3A A0 60
  59 64 04 1A E4 67 B6 ED 3F 74 20 55 1F FB 23 92 91 53 C8 65 AB 9D 51 D6 73
  DE 01 B1 80 B7 C0 D6 80 1C 2E 3C 83 63 EE BC 33 25 E2 0E 7A 67 DE 3F 71 14
  49 9C 92 93 0D 26 9A 0E DA ED 6F A4 89 0C 1B F0 A1 DF E1 9E 3C 04 78 E4 AB
  6D FF 9C AF CA C7 88 17 9C E5 B7 33 6D DC ED 8F 6C 18 1D 71 06 B1 C5 E2 CF
  13 77 81 C5 B7 0A 14 0A 6B 40 26 A0 88 D1 62 6A B3 50 12 B9 9B B5 83 9B 37
`);

/** Each stored byte is XORed with the key and the previous stored byte. The key covers 100 colors. */
export function decodeVipColors(tableBytes: Uint8Array, colorCount: number): PatternThread[] {
  const stored = tableBytes.subarray(0, Math.min(KEY.length, colorCount * ENTRY_LENGTH));
  const plain = stored.map((byte, index) => byte ^ KEY[index] ^ (stored[index - 1] ?? 0));
  return decodeRgbTable(plain, ENTRY_LENGTH);
}
