import { createArc, createPolyline } from './curve';
import { stitchSatin, stitchSatinCover } from './satinStitch';
import { getDistance } from './vector';

const STRAIGHT_RAILS = [createPolyline([0, 0], [38, 0]), createPolyline([0, 4], [38, 4])];

test('needle points on one rail are 0.38 mm apart', () => {
  const railPoints = stitchSatinCover(STRAIGHT_RAILS).filter(([, y]) => y === 0);
  expect(38 / railPoints.length).toBeCloseTo(0.38, 2);
});

test('slanted stitches keep the spacing perpendicular to the thread', () => {
  const rails = [STRAIGHT_RAILS[0], createPolyline([4, 4], [42, 4])];
  const railPoints = stitchSatinCover(rails).filter(([, y]) => y === 0);
  expect(38 / railPoints.length).toBeCloseTo(0.38 * Math.SQRT2, 1);
});

test('the outer rail of a bend sets the spacing', () => {
  const path = stitchSatinCover([createArc([0, 0], 10, 0, 90), createArc([0, 0], 5, 0, 90)]);
  const outerPoints = path.filter((point) => getDistance(point, [0, 0]) > 9);
  expect((5 * Math.PI) / outerPoints.length).toBeCloseTo(0.38, 1);
});

test('the underlay stays clear of the rails', () => {
  const coverLength = stitchSatinCover(STRAIGHT_RAILS).length;
  const underlay = stitchSatin(STRAIGHT_RAILS).slice(0, -coverLength);
  expect(new Set(underlay.map(([, y]) => y))).toEqual(new Set([1, 3]));
});

test('a column ends at its start', () => {
  expect(stitchSatin(STRAIGHT_RAILS).at(-1)).toEqual([0, 0]);
});
