import {
  formatBytes,
  normalizeListing,
  TWO_BLOCK_PATTERN,
} from '../../../../../dev/fixtures/writerFixtures';
import { writeDesign } from '../writeDesign';

test('writes the expected bytes', () => {
  expect(formatBytes(writeDesign(TWO_BLOCK_PATTERN, 'xxx'))).toBe(
    normalizeListing(`
      ${'00 '.repeat(23)}   0C 00 00 00                      // record count
      ${'00 '.repeat(12)}   02 00  00 00 00 00               // color count
      2C 01  3C 00  8C 00  E2 FF  96 00  1E 00               // size, final position, extents
      ${'00 '.repeat(195)}  26 01 00 00                      // offset of the end record
      7F 01 B5 0F  7F 01 B5 0F  00 00  64 00
      7F 03 00 00  7F 01 00 EC  00 00                        // trim
      7F 08 00 00  7F 01 64 F6  7F 01 64 F6  00 00  F6 EC    // color change
      7F 7F 02 14  00 00
      00 ED 17 1F  00 0A 55 A3  ${'00 '.repeat(19 * 4)}      // 21 color slots
      00 FF FF FF  00 01
    `),
  );
});
