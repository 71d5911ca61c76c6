import {
  createPatternFromCommands,
  UNITS_PER_MM,
  type CommandLiteral,
  type StitchPattern,
} from '@tambour/pattern';

import { getVisibleShapes } from './occlusion';
import type { StitchPath } from './runningStitch';
import type { Design } from './shape';
import { getDirectionDegrees, getDistance, movePoint, scaleVector, type Vector } from './vector';

const MIN_STITCH_LENGTH_MM = 0.45;
const MAX_UNTRIMMED_GAP_MM = 1.2;
const LOCK_STITCH_LENGTH_MM = 0.6;

function joinAdjacentPaths(paths: readonly StitchPath[]): StitchPath[] {
  const joinedPaths: StitchPath[] = [];
  for (const path of paths) {
    const previousPath = joinedPaths.at(-1);
    const gapMm = previousPath && getDistance(previousPath[previousPath.length - 1], path[0]);
    if (gapMm !== undefined && gapMm <= MAX_UNTRIMMED_GAP_MM) previousPath?.push(...path);
    else joinedPaths.push([...path]);
  }
  return joinedPaths;
}

function removeShortStitches(path: StitchPath): StitchPath {
  const retainedPoints = [path[0]];
  for (const point of path) {
    const lengthMm = getDistance(retainedPoints[retainedPoints.length - 1], point);
    if (lengthMm >= MIN_STITCH_LENGTH_MM) retainedPoints.push(point);
  }
  return retainedPoints;
}

/** Adds a short stitch and its return at both ends, along the path so that they stay hidden. */
function addLockStitches(path: StitchPath): StitchPath {
  const getLockPoint = (end: Vector, neighbor: Vector): Vector =>
    movePoint(end, getDirectionDegrees(end, neighbor), LOCK_STITCH_LENGTH_MM);
  const [first, second] = path;
  const [penultimate, last] = path.slice(-2);
  return [first, getLockPoint(first, second), ...path, getLockPoint(last, penultimate), last];
}

function createPathCommands(path: StitchPath): CommandLiteral[] {
  const points = addLockStitches(path)
    .map((point) => scaleVector(point, UNITS_PER_MM))
    .map(([x, y]): Vector => [Math.round(x), Math.round(y)]);
  return [['jump', ...points[0]], ...points, 'trim'];
}

/** Sews the visible stitches thread by thread, with locks, a trim and a jump between shapes. */
export function assemblePattern(design: Design): StitchPattern {
  const { name, threads, shapes } = design;
  const unlistedShape = shapes.find((shape) => !threads.includes(shape.thread));
  if (unlistedShape) {
    throw new RangeError(`threads of "${name}" does not include ${unlistedShape.thread.hex}.`);
  }
  const visibleShapes = getVisibleShapes(design);
  const commands = threads.flatMap((thread, index): CommandLiteral[] => {
    const paths = visibleShapes.filter((shape) => shape.thread === thread).map(({ path }) => path);
    const block = joinAdjacentPaths(paths)
      .map(removeShortStitches)
      .filter((path) => path.length > 1)
      .flatMap(createPathCommands);
    return index === 0 ? block : ['colorChange', ...block];
  });
  return createPatternFromCommands(commands, threads, { name, author: 'Tambour' });
}
