import { createPolyline, sampleCurve, type Curve } from './curve';
import { createRange } from './sequence';
import { movePoint, type Vector } from './vector';

/** Needle points that are sewn without a trim. */
export type StitchPath = Vector[];

const RUNNING_STITCH_LENGTH_MM = 2;
const KNOT_STITCH_COUNT = 7;

export function stitchRunning(curve: Curve, lengthMm = RUNNING_STITCH_LENGTH_MM): StitchPath {
  return sampleCurve(curve, lengthMm);
}

/** Running stitch along straight segments, with a needle point on every corner. */
export function stitchSegments(corners: readonly Vector[]): StitchPath {
  const segments = corners.slice(1).map((corner, index) => createPolyline(corners[index], corner));
  return [corners[0], ...segments.flatMap((segment) => stitchRunning(segment).slice(1))];
}

/** Connects two paths with a straight travel run, which later stitches must cover. */
export function joinPaths(first: StitchPath, second: StitchPath): StitchPath {
  const travel = stitchSegments([first[first.length - 1], second[0]]);
  return [...first, ...travel.slice(1, -1), ...second];
}

/** Sews `path`, then returns to its start through the same needle points. */
export function retracePath(path: StitchPath): StitchPath {
  return [...path, ...path.slice(0, -1).reverse()];
}

/** Bean stitch: each stitch of `path` is sewn forward, back and forward again. */
export function stitchBean(path: StitchPath): StitchPath {
  return path.flatMap((point, index) => (index === 0 ? [point] : [point, path[index - 1], point]));
}

/** A candlewick knot: stitches that cross near `center` and pile up into a bead. */
export function stitchKnot(center: Vector, diameterMm: number): StitchPath {
  const stepDegrees = 180 - 180 / KNOT_STITCH_COUNT;
  return createRange(KNOT_STITCH_COUNT + 1).map((index) =>
    movePoint(center, index * stepDegrees, diameterMm / 2),
  );
}
