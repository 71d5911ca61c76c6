import { convertRgbToHex, createThread } from '@tambour/pattern';
import {
  BLUE,
  createSquareBlocks,
  formatBytes,
  normalizeListing,
  RED,
  TWO_BLOCK_PATTERN,
} from '../../../../../dev/fixtures/writerFixtures';
import { writeDesign } from '../writeDesign';

/** The needle that each block selects; 0 is a stop. */
function listNeedles(threads) {
  const records = writeDesign(createSquareBlocks(threads), 'u01').subarray(0x100, -3);
  const controlBytes = Array.from(records).filter((_, offset) => offset % 3 === 0);
  return controlBytes.filter((control) => control >= 0xe8).map((control) => control - 0xe8);
}

test('writes the expected bytes', () => {
  expect(formatBytes(writeDesign(TWO_BLOCK_PATTERN, 'u01'))).toBe(
    normalizeListing(`
      ${'30 '.repeat(128)}
      6A FF  E2 FF  96 00  1E 00                          // bounds
      00 00 00 00  0E 00 00 00  8C 00  E2 FF              // record count, final position
      ${'00 '.repeat(108)}
      E9 00 00  A1 0F 4B  A1 0F 4B  E0 00 00  C0 00 64    // needle 1
      E7 00 00  E1 14 00  E0 00 00                        // trim
      EA 00 00  C1 0A 64  C1 0A 64  E0 00 00  E0 14 0A    // needle 2
      F8 00 00
    `),
  );
});

test('a color returns to its needle, and a repeated color is a stop', () => {
  expect(listNeedles([RED, BLUE, BLUE, RED])).toEqual([1, 2, 0, 1]);
});

test('consecutive colors never share a needle after the 15 are used up', () => {
  const threads = Array.from({ length: 16 }, (_, red) =>
    createThread(convertRgbToHex([red, 0, 0])),
  );
  expect(listNeedles([...threads, threads[0]]).slice(-3)).toEqual([15, 1, 2]);
});
