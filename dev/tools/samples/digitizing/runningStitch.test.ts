import { retracePath, stitchBean, stitchKnot, stitchSegments } from './runningStitch';
import { getDistance } from './vector';

const [FIRST, SECOND, THIRD] = [0, 2, 4].map((x) => [x, 0]);

test('stitchSegments puts a needle point on a corner', () => {
  const path = stitchSegments([FIRST, [5, 0], [5, 3]]);
  expect(Math.min(...path.map((point) => getDistance(point, [5, 0])))).toBeCloseTo(0);
});

test('stitchBean sews each stitch three times', () => {
  const expectedPath = [FIRST, SECOND, FIRST, SECOND, THIRD, SECOND, THIRD];
  expect(stitchBean([FIRST, SECOND, THIRD])).toEqual(expectedPath);
});

test('retracePath returns through the same needle points', () => {
  expect(retracePath([FIRST, SECOND, THIRD])).toEqual([FIRST, SECOND, THIRD, SECOND, FIRST]);
});

test('every stitch of a knot crosses near its center', () => {
  const path = stitchKnot([5, 5], 2);
  const lengths = path.slice(1).map((point, index) => getDistance(path[index], point));
  expect(Math.min(...lengths)).toBeGreaterThan(1.9);
});
