import { createPolyline, getCurveLength, type Curve } from './curve';
import { joinPaths, type StitchPath } from './runningStitch';
import { createFractions, createRange } from './sequence';
import {
  addVectors,
  interpolateNumbers,
  interpolatePoints,
  rotateVector,
  scaleVector,
  type Vector,
} from './vector';

export const FILL_ROW_SPACING_MM = 0.21;
const FILL_STITCH_LENGTH_MM = 3.6;

const STAGGER_ROW_COUNT = 4;
const ROW_END_CLEARANCE_MM = 0.7;
const UNDERLAY_ROW_SPACING_MM = 1.8;
const UNDERLAY_SCALE = 0.88;

/** Needle points along `row`: both ends, and a grid that is shifted by `phase` stitch lengths. */
export function stitchFillRow(row: Curve, phase: number): StitchPath {
  const lengthMm = getCurveLength(row);
  const firstDistanceMm = (phase - Math.floor(phase)) * FILL_STITCH_LENGTH_MM;
  const innerFractions = createRange(Math.ceil(lengthMm / FILL_STITCH_LENGTH_MM))
    .map((index) => firstDistanceMm + index * FILL_STITCH_LENGTH_MM)
    .filter((distanceMm) => Math.min(distanceMm, lengthMm - distanceMm) > ROW_END_CLEARANCE_MM)
    .map((distanceMm) => distanceMm / lengthMm);
  return [0, ...innerFractions, 1].map(row);
}

function getCrossingXs(polygon: readonly Vector[], y: number): number[] {
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start[1] <= y === end[1] <= y) return [];
    return [interpolateNumbers(start[0], end[0], (y - start[1]) / (end[1] - start[1]))];
  });
}

function stitchRows(polygon: readonly Vector[], angleDegrees: number, gapMm: number): StitchPath {
  const alignedPolygon = polygon.map((point) => rotateVector(point, -angleDegrees));
  const ys = alignedPolygon.map(([, y]) => y);
  const [firstY, lastY] = [Math.min(...ys) + gapMm / 2, Math.max(...ys) - gapMm / 2];
  return createFractions(Math.max(Math.round((lastY - firstY) / gapMm), 1))
    .flatMap((fraction, rowIndex) => {
      const y = interpolateNumbers(firstY, lastY, fraction);
      const xs = getCrossingXs(alignedPolygon, y);
      const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
      const phase = rowIndex / STAGGER_ROW_COUNT - minX / FILL_STITCH_LENGTH_MM;
      const row = stitchFillRow(createPolyline([minX, y], [maxX, y]), phase);
      // Each row turns in the last needle hole of the previous one.
      return (rowIndex % 2 === 0 ? row : row.reverse()).slice(rowIndex === 0 ? 0 : 1);
    })
    .map((point) => rotateVector(point, angleDegrees));
}

/** Fills a convex polygon with staggered rows at `angleDegrees`, over a perpendicular underlay. */
export function stitchTatami(polygon: readonly Vector[], angleDegrees: number): StitchPath {
  const center = scaleVector(polygon.reduce(addVectors), 1 / polygon.length);
  const inset = polygon.map((point) => interpolatePoints(center, point, UNDERLAY_SCALE));
  const underlay = stitchRows(inset, angleDegrees + 90, UNDERLAY_ROW_SPACING_MM);
  const cover = stitchRows(polygon, angleDegrees, FILL_ROW_SPACING_MM);
  return joinPaths(underlay, cover);
}
