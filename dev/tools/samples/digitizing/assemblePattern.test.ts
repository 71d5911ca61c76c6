import { CommandKind, createThread } from '@tambour/pattern';

import { assemblePattern } from './assemblePattern';

const GREEN = createThread('#008000');
const RED = createThread('#FF0000');

function createLine(thread, ...xsMm) {
  return { thread, path: xsMm.map((x) => [x, 0]) };
}

function assembleShapes(shapes, threads = [GREEN]) {
  return assemblePattern({ name: 'Test', threads, shapes });
}

function getNeedleXs({ x, kinds }) {
  return [...x].filter((_, index) => kinds[index] === CommandKind.stitch);
}

test('a path is locked at both ends', () => {
  expect(getNeedleXs(assembleShapes([createLine(GREEN, 0, 4)]))).toEqual([0, 6, 0, 40, 34, 40]);
});

test('a stitch too short to sew is dropped', () => {
  expect(getNeedleXs(assembleShapes([createLine(GREEN, 0, 2, 2.2, 4)]))).not.toContain(22);
});

test('distant shapes are separated by a trim and a jump', () => {
  const pattern = assembleShapes([createLine(GREEN, 0, 4), createLine(GREEN, 10, 14)]);
  expect(pattern).toMatchObject({ trimCount: 2, jumpCount: 2 });
});

test('adjacent shapes are sewn as one path', () => {
  const pattern = assembleShapes([createLine(GREEN, 0, 4), createLine(GREEN, 5, 9)]);
  expect(pattern).toMatchObject({ trimCount: 1, jumpCount: 1 });
});

test('shapes are sewn in the order of their threads', () => {
  const pattern = assembleShapes([createLine(RED, 0, 4), createLine(GREEN, 10, 14)], [GREEN, RED]);
  expect(pattern.blocks.map(({ startIndex }) => pattern.x[startIndex])).toEqual([100, 0]);
});

test('a shape with an unlisted thread is refused', () => {
  expect(() => assembleShapes([createLine(RED, 0, 4)])).toThrow('does not include #FF0000');
});
