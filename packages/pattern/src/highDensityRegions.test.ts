import { createPatternFromCommands } from './createPatternFromCommands';
import { findHighDensityRegions } from './highDensityRegions';
import { createThread } from './thread';

function findRegions(...commandGroups) {
  const pattern = createPatternFromCommands(commandGroups.flat(), [createThread('#000000')]);
  return findHighDensityRegions(pattern);
}

function repeatCommand(command, count) {
  return Array(count).fill(command);
}

test.each([
  [39, []],
  [40, [{ x: -70, y: 30 }]],
])('%d needle points at one position give the regions %j', (pointCount, expected) => {
  expect(findRegions(repeatCommand([-70, 30], pointCount))).toEqual(expected);
});

test('adds needle points across a cell boundary', () => {
  expect(
    findRegions([[0, 0]], repeatCommand([104, 104], 20), repeatCommand([105, 105], 20)),
  ).toHaveLength(1);
});

test('does not add needle points 2 mm apart', () => {
  expect(findRegions(repeatCommand([0, 0], 30), repeatCommand([20, 0], 30))).toEqual([]);
});

test('does not count jumps', () => {
  expect(findRegions([[0, 0]], repeatCommand(['jump', 0, 0], 100))).toEqual([]);
});

test('merges a chain of dense points into one region at its densest point', () => {
  const chain = [40, 45, 60, 40].flatMap((count, index) => repeatCommand([index * 20, 0], count));
  expect(findRegions(chain)).toEqual([{ x: 40, y: 0 }]);
});

test('keeps regions at opposite edges apart, densest first', () => {
  expect(findRegions(repeatCommand([200, 0], 40), repeatCommand([0, 20], 50))).toEqual([
    { x: 0, y: 20 },
    { x: 200, y: 0 },
  ]);
});

test('finds a region whose point count would overflow a cell', () => {
  expect(findRegions(repeatCommand([0, 0], 256))).toEqual([{ x: 0, y: 0 }]);
});

test('finds a region in a design with a stray stitch 100 km away', () => {
  expect(findRegions([[1e9, 1e9]], repeatCommand([0, 0], 40))).toEqual([{ x: 0, y: 0 }]);
});
