import { createPatternFromCommands, createThread } from '@tambour/pattern';
import {
  createSquare,
  createSquareBlocks,
  formatBytes,
  normalizeListing,
  readInt32Values,
  TWO_BLOCK_PATTERN,
} from '../../../../../dev/fixtures/writerFixtures';
import { readDesign } from '../../reading/readDesign';
import { writeDesign } from '../writeDesign';

const JANOME_RED = createThread('#FF0000'); // Index 10.
const JANOME_BLACK = createThread('#000000'); // Index 1.

const writeCommands = (commands) =>
  writeDesign(createPatternFromCommands(commands, [JANOME_RED]), 'jef');

function listColorIndexes(threads) {
  return readInt32Values(writeDesign(createSquareBlocks(threads), 'jef'), 0x74, threads.length);
}

test('writes the expected bytes', () => {
  const pattern = { ...TWO_BLOCK_PATTERN, threads: [JANOME_RED, JANOME_BLACK] };
  const bytes = writeDesign(pattern, 'jef', { createdAt: new Date(2026, 2, 4, 15, 6, 7) });
  expect(formatBytes(bytes)).toBe(
    normalizeListing(`
      84 00 00 00  14 00 00 00                               // stitch offset, version
      32 30 32 36 30 33 30 34 31 35 30 36 30 37  00 00       // 20260304150607
      02 00 00 00  18 00 00 00  01 00 00 00                  // colors, words, hoop code
      96 00 00 00  1E 00 00 00  96 00 00 00  1E 00 00 00     // extents
      90 01 00 00  08 02 00 00  90 01 00 00  08 02 00 00     // margins in 110 × 110 mm
      64 00 00 00  DC 00 00 00  64 00 00 00  DC 00 00 00     // 50 × 50 mm
      26 02 00 00  CA 03 00 00  26 02 00 00  CA 03 00 00     // 140 × 200 mm
      26 02 00 00  CA 03 00 00  26 02 00 00  CA 03 00 00     // custom hoop
      0A 00 00 00  01 00 00 00  0D 00 00 00  0D 00 00 00     // color indexes, thread types
      80 02 B5 0F  80 02 B5 0F  00 00  64 00
      80 02 00 00  80 02 00 00  80 02 00 00                  // trim
      80 02 00 EC  00 00
      80 01 00 00  80 02 64 F6  80 02 64 F6  00 00  F6 EC    // color change
      80 10
    `),
  );
});

test.each([
  [500, 500, 1],
  [501, 500, 3],
  [1260, 1100, 3],
  [1100, 1101, 2],
  [1401, 2000, 4],
  [1900, 2700, 4],
])('a design of %d × %d units has hoop code %d', (width, height, expectedCode) => {
  const bytes = writeCommands([
    [0, 0],
    [width, 0],
    [width, height],
  ]);
  expect(readInt32Values(bytes, 0x20, 1)).toEqual([expectedCode]);
});

test('all four margins of a hoop that is too small are -1', () => {
  expect(
    readInt32Values(
      writeCommands([
        [0, 0],
        [600, 10],
      ]),
      0x44,
      4,
    ),
  ).toEqual([-1, -1, -1, -1]);
});

test('an off-center design is centered, and the extents enclose it', () => {
  const bytes = writeCommands(createSquare(900, 900));
  expect(readDesign(bytes, 'square.jef').pattern.bounds).toEqual({
    minX: -50,
    minY: -50,
    maxX: 50,
    maxY: 50,
  });
  expect(readInt32Values(bytes, 0x24, 4)).toEqual([50, 50, 50, 50]);
});

test('a stop counts as a color and has one change record', () => {
  const bytes = writeDesign(createSquareBlocks([JANOME_RED, JANOME_RED]), 'jef');
  expect(readInt32Values(bytes, 0x18, 1)).toEqual([2]);
  expect(formatBytes(bytes).match(/80 01/g)).toHaveLength(1);
});

test('a run of stops alternates index 0 and the thread', () => {
  expect(listColorIndexes(Array(4).fill(JANOME_RED))).toEqual([10, 0, 10, 0]);
});

test('of two consecutive colors with one nearest thread, the nearer keeps it', () => {
  const nearRed = createThread('#FE0101');
  const [firstIndex, ...otherIndexes] = listColorIndexes([nearRed, JANOME_RED, nearRed]);
  expect([0, 10]).not.toContain(firstIndex);
  expect(otherIndexes).toEqual([10, firstIndex]);
});

test('a trim before a 2 mm move is a trim on reopening', () => {
  const bytes = writeCommands([...createSquare(), 'trim', ['jump', 20, 0], ...createSquare(20, 0)]);
  expect(readDesign(bytes, 'squares.jef').pattern.trimCount).toBe(1);
});
