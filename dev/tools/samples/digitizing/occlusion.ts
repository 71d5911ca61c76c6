import type { StitchPath } from './runningStitch';
import { createFractions } from './sequence';
import type { Design, Shape } from './shape';
import { addVectors, getDistance, interpolatePoints, type Vector } from './vector';

type PointPredicate = (point: Vector) => boolean;

/** Stitches continue this far under a covering shape, so that no fabric shows at the seam. */
const OVERLAP_MM = 0.3;
const OVERLAP_OFFSETS: Vector[] = [
  [OVERLAP_MM, 0],
  [-OVERLAP_MM, 0],
  [0, OVERLAP_MM],
  [0, -OVERLAP_MM],
];
const SCAN_STEP_MM = 0.15;
const MAX_BRIDGE_LENGTH_MM = 2.6;
const MIN_PATH_LENGTH_MM = 3;

function isInsidePolygon(polygon: readonly Vector[], x: number, y: number): boolean {
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (start[1] > y !== end[1] > y) {
      const crossingX = start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
      if (x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

function createPolygonTest(polygon: readonly Vector[]): PointPredicate {
  const xs = polygon.map(([x]) => x);
  const ys = polygon.map(([, y]) => y);
  const [minX, maxX] = [Math.min(...xs), Math.max(...xs)];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys)];
  return (point) =>
    point[0] > minX &&
    point[0] < maxX &&
    point[1] > minY &&
    point[1] < maxY &&
    isInsidePolygon(polygon, point[0], point[1]);
}

function getPathLength(path: StitchPath): number {
  return path.slice(1).reduce((sum, point, index) => sum + getDistance(path[index], point), 0);
}

/**
 * Cuts the hidden parts out of `path`. Where the path reappears close to where it disappeared,
 * as the rows of a fill do, one stitch bridges the gap; otherwise a new path begins.
 */
function removeHiddenStitches(path: StitchPath, isHidden: PointPredicate): StitchPath[] {
  const paths: StitchPath[] = [];
  let currentPath: StitchPath = [];
  let lastVisiblePoint: Vector | null = null;

  const resumeAt = (point: Vector): void => {
    const exitPoint = currentPath.at(-1);
    if (!exitPoint || getDistance(exitPoint, point) > MAX_BRIDGE_LENGTH_MM) {
      currentPath = [];
      paths.push(currentPath);
    }
    currentPath.push(point);
  };

  path.slice(1).forEach((end, index) => {
    const stepCount = Math.max(Math.ceil(getDistance(path[index], end) / SCAN_STEP_MM), 1);
    for (const fraction of createFractions(stepCount)) {
      const point = interpolatePoints(path[index], end, fraction);
      if (isHidden(point)) {
        if (lastVisiblePoint) currentPath.push(lastVisiblePoint);
        lastVisiblePoint = null;
      } else {
        if (!lastVisiblePoint) resumeAt(point);
        lastVisiblePoint = point;
      }
    }
    if (lastVisiblePoint) currentPath.push(end);
  });
  return paths.filter((visiblePath) => getPathLength(visiblePath) >= MIN_PATH_LENGTH_MM);
}

/** The visible parts of the shapes of `design`, from back to front. */
export function getVisibleShapes({ shapes, threads }: Design): Shape[] {
  const covers = shapes.flatMap(({ thread, silhouette }, index) =>
    silhouette ? [{ index, thread, contains: createPolygonTest(silhouette) }] : [],
  );
  return shapes.flatMap(({ thread, path }, index) => {
    const frontCovers = covers.filter((cover) => cover.index > index);
    const findCover = (point: Vector) => frontCovers.find((cover) => cover.contains(point));
    const isHidden: PointPredicate = (point) => {
      const cover = findCover(point);
      if (!cover) return false;
      // An overlap would lie on top of a cover whose thread has already been sewn.
      if (threads.indexOf(cover.thread) < threads.indexOf(thread)) return true;
      return OVERLAP_OFFSETS.every((offset) => findCover(addVectors(point, offset)));
    };
    return removeHiddenStitches(path, isHidden).map((visiblePath) => ({
      thread,
      path: visiblePath,
    }));
  });
}
