import { createPatternFromCommands, createThread } from '@tambour/pattern';
import {
  BLUE,
  createSquare,
  createSquareBlocks,
  formatBytes,
  normalizeListing,
  RED,
  TWO_BLOCK_PATTERN,
} from '../../../../../dev/fixtures/writerFixtures';
import { writeDesign } from '../writeDesign';

const ICON_LENGTH = 6 * 38;

function listColorIndexes(threads) {
  const bytes = writeDesign(createSquareBlocks(threads), 'pec');
  return Array.from(bytes.subarray(8 + 49, 8 + 49 + threads.length));
}

/** Each icon as 38 rows of text. */
function listIcons(pattern) {
  const iconCount = pattern.threads.length + 1;
  const bytes = writeDesign(pattern, 'pec').subarray(-iconCount * ICON_LENGTH);
  const pixels = Array.from({ length: bytes.length * 8 }, (_, index) =>
    (bytes[index >> 3] >> (index & 7)) & 1 ? '#' : '.',
  );
  const rows = pixels.join('').match(/.{48}/g);
  return Array.from({ length: iconCount }, (_, index) => rows.slice(index * 38, (index + 1) * 38));
}

test('writes the expected bytes before the icons', () => {
  const bytes = writeDesign(TWO_BLOCK_PATTERN, 'pec');
  expect(formatBytes(bytes.subarray(0, -3 * ICON_LENGTH))).toBe(
    normalizeListing(`
      23 50 45 43 30 30 30 31                             // #PEC0001
      4C 41 3A 52 6F 73 65  ${'20 '.repeat(12)}  0D       // LA:Rose
      ${'20 '.repeat(12)}  FF 00  06 26  ${'20 '.repeat(12)}
      01  05 02  ${'20 '.repeat(461)}                     // color indexes
      00 00  2F 00 00  31 FF F0  2C 01  3C 00  E0 01 B0 01
      90 96 90 1E                                         // corner to origin
      9F 6A 9F E2  00 00  80 64 00
      A0 00 A0 14  00 00                                  // trim
      FE B0 02  90 C8 90 14  00 00  76 14                 // color change
      FF
    `),
  );
});

test('a leading move of -2 is a long-form jump, not the end byte', () => {
  const pattern = createPatternFromCommands(createSquare(2, 2), [RED]);
  const bytes = writeDesign(pattern, 'pec', { isCentered: false });
  expect(formatBytes(bytes.subarray(8 + 528, 8 + 532))).toBe('9F FE 9F FE');
});

test.each(['#FFC8C8', '#FFC864', '#FF9900'])('%s never snaps to a machine function', (hex) => {
  expect(listColorIndexes([createThread(hex)])[0]).toBeLessThanOrEqual(61);
});

test('an exact palette color keeps its index beside similar colors', () => {
  const threads = ['#EC171F', '#ED171F', '#EE171F'].map((hex) => createThread(hex));
  expect(listColorIndexes(threads)[1]).toBe(5);
});

test('machine functions keep indexes 62 to 65 whatever their color', () => {
  const functions = ['appliqueMaterial', 'appliquePosition', 'appliqueTackDown', 'cuttingLine'];
  const threads = functions.map((machineFunction) => ({ ...RED, machineFunction }));
  expect(listColorIndexes([...threads, RED])).toEqual([62, 63, 64, 65, 5]);
});

test('the first icon shows the design, centered in the frame', () => {
  const [icon] = listIcons(createPatternFromCommands(createSquare(), [RED]));
  expect(icon.slice(0, 6)).toEqual([
    '................................................',
    '....########################################....',
    '...#........................................#...',
    '..#..........................................#..',
    '.#.......##############################.......#.',
    '.#.......#............................#.......#.',
  ]);
  expect([...icon].reverse()).toEqual(icon);
});

test('each block has an icon of its own stitches, without travel', () => {
  const pattern = createPatternFromCommands(
    [[0, 0], [100, 0], 'colorChange', [300, 0], [390, 0]],
    [RED, BLUE],
  );
  expect(listIcons(pattern).map((icon) => icon[19])).toEqual([
    '.#..###########...................##########..#.',
    '.#..###########...............................#.',
    '.#................................##########..#.',
  ]);
});
