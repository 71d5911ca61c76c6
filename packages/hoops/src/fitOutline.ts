import {
  CommandKind,
  getSizeMm,
  rotateSize,
  UNITS_PER_MM,
  type RotationDegrees,
  type SizeMm,
  type StitchPattern,
} from '@tambour/pattern';

/**
 * A needle point folded into one quadrant: twice its distance from the center of the stitch bounds
 * on each axis, in 0.1 mm. Doubling keeps it an integer when the center lies between two tenths.
 */
export type FoldedPoint = readonly [spanX: number, spanY: number];

/** Everything that a fit check needs from a design, as a small JSON-serializable value. */
export interface FitOutline extends SizeMm {
  /**
   * The outer convex hull of the folded needle points, by ascending `spanX`; null when only the size
   * is known. A centered ellipse is convex and symmetric, so it contains every needle point exactly
   * when it contains these.
   */
  hull: readonly FoldedPoint[] | null;
}

/** Bounds the memory of `findColumnMaxima`. A wider design exceeds every hoop by its size alone. */
const MAX_HULL_WIDTH_MM = 10_000;

const EMPTY_COLUMN = -1;

/** Runs in time linear in the command count and the width. */
export function createFitOutline(pattern: StitchPattern): FitOutline {
  const size = getSizeMm(pattern.bounds);
  if (size.widthMm > MAX_HULL_WIDTH_MM) return createSizeOutline(size);
  const columnMaxima = findColumnMaxima(pattern, convertMmToTenths(size.widthMm));
  return { ...size, hull: computeOuterHull(columnMaxima) };
}

/** The outline of a design whose needle points are unknown. */
export function createSizeOutline({ widthMm, heightMm }: SizeMm): FitOutline {
  return { widthMm, heightMm, hull: null };
}

export function rotateFitOutline(
  outline: FitOutline,
  rotationDegrees: RotationDegrees,
): FitOutline {
  if (rotationDegrees % 180 === 0) return outline;
  const hull = outline.hull?.map(([spanX, spanY]): FoldedPoint => [spanY, spanX]).reverse();
  return { ...rotateSize(outline, rotationDegrees), hull: hull ?? null };
}

export function convertMmToTenths(lengthMm: number): number {
  return Math.round(lengthMm * UNITS_PER_MM);
}

/** The largest `spanY` for each `spanX`. Spans round as `getSizeMm` does, so none exceeds the size. */
function findColumnMaxima(pattern: StitchPattern, maxSpanX: number): Float64Array {
  const { x, y, kinds } = pattern;
  const { minX, minY, maxX, maxY } = pattern.bounds;
  const { stitch } = CommandKind;
  const { abs, round } = Math;
  const commandCount = kinds.length;
  const columnMaxima = new Float64Array(maxSpanX + 1).fill(EMPTY_COLUMN);
  for (let index = 0; index < commandCount; index++) {
    if (kinds[index] !== stitch) continue;
    const pointX = x[index];
    const pointY = y[index];
    const spanX = round(abs(pointX - minX - (maxX - pointX)));
    const spanY = abs(pointY - minY - (maxY - pointY));
    if (spanY > columnMaxima[spanX]) columnMaxima[spanX] = round(spanY);
  }
  return columnMaxima;
}

/** A monotone chain from the widest column inward, over the points that no wider point dominates. */
function computeOuterHull(columnMaxima: Float64Array): FoldedPoint[] {
  const hull: FoldedPoint[] = [];
  let maxSpanY = EMPTY_COLUMN;
  for (let spanX = columnMaxima.length - 1; spanX >= 0; spanX--) {
    if (columnMaxima[spanX] <= maxSpanY) continue;
    maxSpanY = columnMaxima[spanX];
    const point: FoldedPoint = [spanX, maxSpanY];
    while (hull.length >= 2 && !isConvexTurn(hull[hull.length - 2], hull[hull.length - 1], point)) {
      hull.pop();
    }
    hull.push(point);
  }
  return hull.reverse();
}

function isConvexTurn(start: FoldedPoint, middle: FoldedPoint, end: FoldedPoint): boolean {
  return (
    (middle[0] - start[0]) * (end[1] - start[1]) > (middle[1] - start[1]) * (end[0] - start[0])
  );
}
