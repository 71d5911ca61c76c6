import {
  createArc,
  createBend,
  createPolyline,
  createSpline,
  getCurveLength,
  getTangentDegrees,
  offsetCurve,
  sampleCurve,
} from './curve';
import { getDistance } from './vector';

test('a polyline is traversed at constant speed', () => {
  expect(createPolyline([0, 0], [1, 0], [1, 3])(0.5)).toEqual([1, 1]);
});

test('a spline passes through its inner point', () => {
  expect(getDistance(createSpline([0, 0], [5, 4], [10, 0])(0.5), [5, 4])).toBeCloseTo(0);
});

test('a bend has the requested length', () => {
  expect(getCurveLength(createBend([0, 0], 0, 20, 90))).toBeCloseTo(20, 1);
});

test('a bend turns by the requested angle', () => {
  expect(Math.abs(getTangentDegrees(createBend([0, 0], 10, 20, 60), 1) - 70)).toBeLessThan(1);
});

test('a positive offset lies to the right of the direction of travel', () => {
  const curve = offsetCurve(createPolyline([0, 0], [10, 0]), () => 2);
  expect(getDistance(curve(0.5), [5, 2])).toBeCloseTo(0);
});

test('sampleCurve spaces points evenly on a curve whose speed varies', () => {
  const points = sampleCurve((fraction) => [9 * fraction ** 2, 0], 2);
  expect(points.map(([x]) => x.toFixed(1))).toEqual(['0.0', '1.8', '3.6', '5.4', '7.2', '9.0']);
});

test('an arc is a full circle by default', () => {
  expect(getCurveLength(createArc([3, 3], 10))).toBeCloseTo(20 * Math.PI, 1);
});
