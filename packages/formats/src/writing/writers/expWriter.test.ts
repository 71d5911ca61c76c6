import { createPatternFromCommands, getSizeMm } from '@tambour/pattern';
import {
  BLUE,
  createSquare,
  formatBytes,
  normalizeListing,
  RED,
  TWO_BLOCK_PATTERN,
} from '../../../../../dev/fixtures/writerFixtures';
import { readDesign } from '../../reading/readDesign';
import { writeDesign } from '../writeDesign';

test('writes the expected bytes', () => {
  expect(formatBytes(writeDesign(TWO_BLOCK_PATTERN, 'exp'))).toBe(
    normalizeListing(`
      80 04 00 00  80 04 B5 0F  80 04 B5 0F  00 00  64 00
      80 80 07 00  80 04 00 EC  00 00                        // trim
      80 01 00 00  80 04 64 F6  80 04 64 F6  00 00  F6 EC    // color change
    `),
  );
});

test('keeps the offset between blocks that are several jumps apart', () => {
  const pattern = createPatternFromCommands(
    [...createSquare(), 'colorChange', ...createSquare(1000, 0)],
    [RED, BLUE],
  );
  const result = readDesign(writeDesign(pattern, 'exp'), 'squares.exp');
  expect(getSizeMm(result.pattern.bounds)).toEqual({ widthMm: 110, heightMm: 10 });
});

test('a single run of long stitches is recognized as EXP', () => {
  const pattern = createPatternFromCommands(createSquare(), [RED]);
  expect(readDesign(writeDesign(pattern, 'exp'), 'square.exp').outcome).toBe('design');
});
