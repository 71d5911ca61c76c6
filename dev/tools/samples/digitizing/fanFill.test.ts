import { createArc, createPolyline } from './curve';
import { createFan, stitchFan } from './fanFill';
import { getDistance } from './vector';

const QUARTER_DISC = createFan(
  createPolyline([0, 0], [20, 0]),
  createArc([0, 0], 20, 0, 90),
  createPolyline([0, 0], [0, 20]),
);

/** Threads per millimeter that cross the arc of `radiusMm`. */
function getThreadDensity(path, radiusMm) {
  const isInside = path.map((point) => getDistance(point, [0, 0]) < radiusMm);
  const crossings = isInside.slice(1).filter((value, index) => value !== isInside[index]);
  return crossings.length / ((Math.PI / 2) * radiusMm);
}

test.each([4, 9, 14, 19])('converging rows keep an even density at radius %d mm', (radiusMm) => {
  const density = getThreadDensity(stitchFan(QUARTER_DISC), radiusMm);
  expect(density).toBeGreaterThan(4);
  expect(density).toBeLessThan(8);
});

test('feathering halves the density in the middle of the feathered band', () => {
  const solidDensity = getThreadDensity(stitchFan(QUARTER_DISC), 18);
  const featheredDensity = getThreadDensity(stitchFan(QUARTER_DISC, 0.2), 18);
  expect(featheredDensity / solidDensity).toBeCloseTo(0.5, 1);
});
