import {
  createPolyline,
  getCurveLength,
  offsetCurve,
  sliceCurve,
  type Curve,
  type Profile,
} from './curve';
import { stitchRunning, type StitchPath } from './runningStitch';
import { createFractions } from './sequence';
import {
  getDistance,
  getDistanceToLine,
  interpolatePoints,
  movePoint,
  type Vector,
} from './vector';

/** The two edges of a satin column. Stitches join the points at equal fractions. */
export type Rails = readonly [left: Curve, right: Curve];

/** Distance between neighboring needle points on one rail, measured across the stitches. */
const SATIN_SPACING_MM = 0.38;

const UNDERLAY_SPACING_MM = 2.4;
const UNDERLAY_END_INSET_MM = 0.6;
const UNDERLAY_INSET_FRACTION = 0.25;
const MIN_ZIGZAG_UNDERLAY_WIDTH_MM = 3;
const POINTED_END_WIDTH_MM = 0.5;
const SCAN_STEP_MM = 0.01;

/** Alternates between the rails from fraction 0, and ends on the right rail at fraction 1. */
function stitchZigzag([left, right]: Rails, spacingMm: number): StitchPath {
  const path = [left(0)];
  let previousRung = [left(0), right(0)];
  let advanceMm = 0;
  const lengthMm = Math.max(getCurveLength(left), getCurveLength(right));
  for (const fraction of createFractions(Math.ceil(lengthMm / SCAN_STEP_MM))) {
    const rung = [left(fraction), right(fraction)];
    const [start, end] = previousRung;
    const isPointed = getDistance(start, end) < POINTED_END_WIDTH_MM;
    const railAdvances = rung.map((point, side) =>
      isPointed ? getDistance(point, previousRung[side]) : getDistanceToLine(point, start, end),
    );
    // The outer rail of a bend sets the spacing, so that no fabric shows there.
    advanceMm += Math.max(...railAdvances);
    if (advanceMm >= spacingMm / 2) {
      path.push(rung[path.length % 2]);
      advanceMm -= spacingMm / 2;
    }
    previousRung = rung;
  }
  return [...path, right(1)];
}

function stitchUnderlay([left, right]: Rails): StitchPath {
  const createInnerRail = (inset: number): Curve => {
    const rail: Curve = (fraction) => interpolatePoints(left(fraction), right(fraction), inset);
    const endInset = Math.min(UNDERLAY_END_INSET_MM / getCurveLength(rail), 0.25);
    return sliceCurve(rail, endInset, 1 - endInset);
  };
  if (getDistance(left(0.5), right(0.5)) < MIN_ZIGZAG_UNDERLAY_WIDTH_MM) {
    return stitchRunning(createInnerRail(0.5), 1.6);
  }
  return stitchZigzag(
    [createInnerRail(UNDERLAY_INSET_FRACTION), createInnerRail(1 - UNDERLAY_INSET_FRACTION)],
    UNDERLAY_SPACING_MM,
  );
}

/** The top stitches alone, from fraction 1 back to the start of the left rail. */
export function stitchSatinCover(rails: Rails): StitchPath {
  return stitchZigzag(rails, SATIN_SPACING_MM).reverse();
}

/** Underlay outward and satin back, so that a column ends where it began and can branch. */
export function stitchSatin(rails: Rails): StitchPath {
  return [...stitchUnderlay(rails), ...stitchSatinCover(rails)];
}

export function createRails(spine: Curve, getWidthMm: Profile): Rails {
  return [
    offsetCurve(spine, (fraction) => -getWidthMm(fraction) / 2),
    offsetCurve(spine, (fraction) => getWidthMm(fraction) / 2),
  ];
}

/** A satin column of constant width. */
export function stitchSatinLine(spine: Curve, widthMm: number): StitchPath {
  return stitchSatin(createRails(spine, () => widthMm));
}

/** A satin ellipse that begins and ends at the end of its axis opposite to `angleDegrees`. */
export function stitchSatinDot(
  center: Vector,
  widthMm: number,
  angleDegrees: number,
  lengthMm = widthMm,
): StitchPath {
  // The axis stops short of both poles, where stitches would be too short to sew.
  const extent = 0.92;
  const axis = createPolyline(
    movePoint(center, angleDegrees, (-extent * lengthMm) / 2),
    movePoint(center, angleDegrees, (extent * lengthMm) / 2),
  );
  return stitchSatin(
    createRails(axis, (fraction) => widthMm * Math.sqrt(1 - (extent * (2 * fraction - 1)) ** 2)),
  );
}
