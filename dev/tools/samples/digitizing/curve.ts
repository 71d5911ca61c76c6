import { createFractions, createRange } from './sequence';
import {
  getDirectionDegrees,
  getDistance,
  interpolateNumbers,
  interpolatePoints,
  movePoint,
  type Transform,
  type Vector,
} from './vector';

/** Maps a fraction from 0 (start) to 1 (end) to a point. */
export type Curve = (fraction: number) => Vector;

/** A value, such as a width, that varies along a curve. */
export type Profile = (fraction: number) => number;

const FLATTENING_FRACTIONS = createFractions(160);
const SPLINE_SPAN_FRACTIONS = createFractions(32).slice(1);
const TANGENT_STEP = 0.004;

function getCumulativeLengths(points: readonly Vector[]): number[] {
  let lengthMm = 0;
  return points.map((point, index) => {
    lengthMm += getDistance(points[Math.max(index - 1, 0)], point);
    return lengthMm;
  });
}

/** Straight segments through `points`, traversed at constant speed. */
export function createPolyline(...points: Vector[]): Curve {
  const lengths = getCumulativeLengths(points);
  const totalLengthMm = lengths[lengths.length - 1];
  return (fraction) => {
    const distanceMm = Math.min(fraction, 1) * totalLengthMm;
    if (distanceMm <= 0) return points[0];
    const end = lengths.findIndex((lengthMm) => lengthMm >= distanceMm);
    const segmentFraction = (distanceMm - lengths[end - 1]) / (lengths[end] - lengths[end - 1]);
    return interpolatePoints(points[end - 1], points[end], segmentFraction);
  };
}

function evaluateBezier(controlPoints: Vector[], fraction: number): Vector {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoints(controlPoints[index], point, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** A smooth curve through `points`, traversed at constant speed. */
export function createSpline(...points: Vector[]): Curve {
  const lastIndex = points.length - 1;
  const tangentAngles = points.map((_, index) =>
    getDirectionDegrees(points[Math.max(index - 1, 0)], points[Math.min(index + 1, lastIndex)]),
  );
  const spanPoints = createRange(lastIndex).flatMap((index) => {
    const [start, end] = [points[index], points[index + 1]];
    const handleLengthMm = getDistance(start, end) / 3;
    const controlPoints = [
      start,
      movePoint(start, tangentAngles[index], handleLengthMm),
      movePoint(end, tangentAngles[index + 1], -handleLengthMm),
      end,
    ];
    return SPLINE_SPAN_FRACTIONS.map((fraction) => evaluateBezier(controlPoints, fraction));
  });
  return createPolyline(points[0], ...spanPoints);
}

export function createArc(
  center: Vector,
  radiusMm: number,
  startDegrees = 0,
  endDegrees = 360,
): Curve {
  return (fraction) =>
    movePoint(center, interpolateNumbers(startDegrees, endDegrees, fraction), radiusMm);
}

/** A curve that leaves `start` toward `angleDegrees` and turns steadily by `bendDegrees`. */
export function createBend(
  start: Vector,
  angleDegrees: number,
  lengthMm: number,
  bendDegrees = 0,
): Curve {
  const segmentCount = 48;
  const points = [start];
  for (const index of createRange(segmentCount)) {
    const segmentDegrees = angleDegrees + (bendDegrees * (index + 0.5)) / segmentCount;
    points.push(movePoint(points[index], segmentDegrees, lengthMm / segmentCount));
  }
  return createPolyline(...points);
}

/** The part of `curve` between two fractions; it is reversed when `start` exceeds `end`. */
export function sliceCurve(curve: Curve, start: number, end: number): Curve {
  return (fraction) => curve(interpolateNumbers(start, end, fraction));
}

export function transformCurve(curve: Curve, transform: Transform): Curve {
  return (fraction) => transform(curve(fraction));
}

export function getTangentDegrees(curve: Curve, fraction: number): number {
  return getDirectionDegrees(
    curve(Math.max(fraction - TANGENT_STEP, 0)),
    curve(Math.min(fraction + TANGENT_STEP, 1)),
  );
}

/** Positive offsets lie to the right of the direction of travel. */
export function offsetCurve(curve: Curve, getOffsetMm: Profile): Curve {
  return (fraction) =>
    movePoint(curve(fraction), getTangentDegrees(curve, fraction) + 90, getOffsetMm(fraction));
}

export function getCurveLength(curve: Curve): number {
  return getCumulativeLengths(FLATTENING_FRACTIONS.map(curve))[FLATTENING_FRACTIONS.length - 1];
}

/** Evenly spaced points, at most `maxStepMm` apart, that include both ends of `curve`. */
export function sampleCurve(curve: Curve, maxStepMm: number): Vector[] {
  const stepCount = Math.max(Math.ceil(getCurveLength(curve) / maxStepMm), 1);
  return createFractions(stepCount).map(createPolyline(...FLATTENING_FRACTIONS.map(curve)));
}
