import { createThread } from '@tambour/pattern';

import { getVisibleShapes } from './occlusion';

const BACK_THREAD = createThread('#008000');
const FRONT_THREAD = createThread('#FF0000');
// prettier-ignore
const LINE = [[0, 0], [30, 0]];

function createCover(minX, maxX) {
  // prettier-ignore
  const silhouette = [[minX, -5], [maxX, -5], [maxX, 5], [minX, 5]];
  return { thread: FRONT_THREAD, path: silhouette, silhouette };
}

function getBackPaths(path, covers, threads = [BACK_THREAD, FRONT_THREAD]) {
  const shapes = [{ thread: BACK_THREAD, path }, ...covers];
  return getVisibleShapes({ name: 'Test', threads, shapes })
    .filter(({ thread }) => thread === BACK_THREAD)
    .map((shape) => shape.path);
}

test('a path is split where it passes behind a shape', () => {
  expect(getBackPaths(LINE, [createCover(10, 20)])).toHaveLength(2);
});

test('a path continues slightly under a shape that is sewn later', () => {
  const [path] = getBackPaths(LINE, [createCover(10, 20)]);
  expect(path.at(-1)[0]).toBeGreaterThan(10.1);
  expect(path.at(-1)[0]).toBeLessThan(10.4);
});

test('a path stops at the edge of a shape that is sewn earlier', () => {
  const [path] = getBackPaths(LINE, [createCover(10, 20)], [FRONT_THREAD, BACK_THREAD]);
  expect(path.at(-1)[0]).toBeLessThanOrEqual(10);
});

test('nothing is sewn along the seam between two adjacent shapes', () => {
  // prettier-ignore
  const seam = [[15, -4], [15, 4]];
  expect(getBackPaths(seam, [createCover(10, 15.1), createCover(15, 20)])).toEqual([]);
});

test('shortened fill rows stay connected', () => {
  // prettier-ignore
  const rows = [[0, 0], [15, 0], [0, 0.4], [15, 0.8], [0, 1.2]];
  expect(getBackPaths(rows, [createCover(10, 20)])).toHaveLength(1);
});
