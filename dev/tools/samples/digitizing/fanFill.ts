import { getCurveLength, sampleCurve, sliceCurve, type Curve, type Profile } from './curve';
import { joinPaths, stitchRunning, type StitchPath } from './runningStitch';
import { createFractions, createRange, getJitter } from './sequence';
import { FILL_ROW_SPACING_MM, stitchFillRow } from './tatamiFill';
import {
  addVectors,
  getDistanceToLine,
  interpolateNumbers,
  interpolatePoints,
  scaleVector,
  subtractVectors,
  type Vector,
} from './vector';

/** A petal or wing. `across` selects a ray, and `along` runs from its root (0) to the rim (1). */
export type Fan = (across: number, along: number) => Vector;

const PAIR_SPACING_MM = 2 * FILL_ROW_SPACING_MM;
const MIN_PAIR_GAP_MM = 0.62 * PAIR_SPACING_MM;
const DEPTH_FRACTIONS = createFractions(12);
const SCAN_FRACTIONS = createFractions(1200);
const UNDERLAY_SPACING_MM = 3;

/** The rays blend from `firstSide` to `lastSide`, which run from the root to the ends of `rim`. */
export function createFan(firstSide: Curve, rim: Curve, lastSide: Curve): Fan {
  const [rimStart, rimEnd] = [rim(0), rim(1)];
  return (across, along) => {
    const bulge = subtractVectors(rim(across), interpolatePoints(rimStart, rimEnd, across));
    const ruledPoint = interpolatePoints(firstSide(along), lastSide(along), across);
    return addVectors(ruledPoint, scaleVector(bulge, along));
  };
}

/** The band of `fan` between two `along` values, each of which may vary with `across`. */
export function sliceFan(fan: Fan, start: number | Profile, end: number | Profile): Fan {
  const [getStart, getEnd] = [start, end].map((edge) =>
    typeof edge === 'number' ? () => edge : edge,
  );
  return (across, along) =>
    fan(across, interpolateNumbers(getStart(across), getEnd(across), along));
}

export function getFanRay(fan: Fan, across: number): Curve {
  return (along) => fan(across, along);
}

function getFanContour(fan: Fan, along: number): Curve {
  return (across) => fan(across, along);
}

/** A closed polygon from the root, around the rim and back. */
export function getFanOutline(fan: Fan, stepMm: number): Vector[] {
  const edges = [getFanRay(fan, 0), getFanContour(fan, 1), sliceCurve(getFanRay(fan, 1), 1, 0)];
  return edges.flatMap((edge, index) => sampleCurve(edge, stepMm).slice(index === 0 ? 0 : 1));
}

/** Contours in alternating directions that end next to the rim of the first ray. */
function stitchUnderlay(fan: Fan): StitchPath {
  const passCount = Math.ceil(getCurveLength(getFanRay(fan, 0.5)) / UNDERLAY_SPACING_MM / 2);
  return createRange(passCount).flatMap((index) => {
    const contour = getFanContour(fan, (index + 0.6) / (passCount + 0.4));
    const isReversed = (passCount - index) % 2 === 1;
    return stitchRunning(
      isReversed ? sliceCurve(contour, 0.96, 0.04) : sliceCurve(contour, 0.04, 0.96),
    );
  });
}

/**
 * Chooses the rays to sew. Where rays converge, a ray starts short of the root,
 * which keeps the density even.
 */
function planRays(fan: Fan): { across: number; start: number }[] {
  const rays = [{ across: 0, start: 0 }];
  const gapsMm = DEPTH_FRACTIONS.map(() => 0);
  let previousPoints = DEPTH_FRACTIONS.map(getFanRay(fan, 0));
  for (const across of SCAN_FRACTIONS) {
    const points = DEPTH_FRACTIONS.map(getFanRay(fan, across));
    points.forEach((point, depth) => {
      const neighbor = previousPoints[depth === 0 ? 1 : depth - 1];
      gapsMm[depth] += getDistanceToLine(point, previousPoints[depth], neighbor);
    });
    previousPoints = points;
    if (Math.max(...gapsMm) < PAIR_SPACING_MM) continue;
    const startDepth = Math.max(gapsMm.findIndex((gapMm) => gapMm >= MIN_PAIR_GAP_MM) - 1, 0);
    gapsMm.fill(0, startDepth);
    rays.push({ across, start: DEPTH_FRACTIONS[startDepth] });
  }
  return [...rays, { across: 1, start: 0 }];
}

/**
 * Long-and-short fill whose rows follow the rays of `fan`. Rows stop short of the rim by up to
 * `featherFraction` of their length, which blends them into the color underneath.
 */
export function stitchFan(fan: Fan, featherFraction = 0): StitchPath {
  const rays = planRays(fan);
  const getRowEnd = (index: number): number => 1 - featherFraction * getJitter(index);
  const cover = rays.flatMap(({ across, start }, index) => {
    const nextAcross = (rays[index + 1] ?? rays[index]).across;
    const turnAcross = (across + nextAcross) / 2;
    const createRow = (endAcross: number, end: number): Curve => {
      return (fraction) =>
        fan(
          interpolateNumbers(turnAcross, endAcross, fraction),
          interpolateNumbers(Math.min(start, end), end, fraction),
        );
    };
    const inward = stitchFillRow(createRow(across, getRowEnd(index)), getJitter(2 * index));
    const outward = stitchFillRow(
      createRow(nextAcross, getRowEnd(index + 1)),
      getJitter(2 * index + 1),
    );
    return [...inward.reverse(), ...outward.slice(1)];
  });
  const underlay = stitchUnderlay(sliceFan(fan, 0, 1 - featherFraction));
  return joinPaths(underlay, cover);
}
