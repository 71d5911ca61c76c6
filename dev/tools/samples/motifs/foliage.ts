import type { PatternThread } from '@tambour/pattern';

import type { Shape } from '../digitizing/shape';
import {
  createBend,
  getCurveLength,
  getTangentDegrees,
  offsetCurve,
  sampleCurve,
  sliceCurve,
  type Curve,
  type Profile,
} from '../digitizing/curve';
import { retracePath, stitchRunning, type StitchPath } from '../digitizing/runningStitch';
import {
  createRails,
  stitchSatin,
  stitchSatinCover,
  stitchSatinDot,
  type Rails,
} from '../digitizing/satinStitch';
import { createRange } from '../digitizing/sequence';
import { interpolateNumbers, movePoint, type Vector } from '../digitizing/vector';
import { GARDEN_THREADS } from './gardenThreads';

const { sage, fern, berry, gold } = GARDEN_THREADS;

const BRANCH_ANGLE_DEGREES = 42;

/** Width profiles, from 0 at both ends to 1 at the widest point. */
const getPointedWidth: Profile = (fraction) => Math.sin(Math.PI * fraction ** 0.82);
export const getTeardropWidth: Profile = (fraction) =>
  Math.sin(Math.PI * (0.02 + 0.97 * fraction) ** 1.6) ** 0.6;

/** Rails from `spine` to one edge, slanted toward the tip. The sign of the width picks the side. */
function createLeafHalf(spine: Curve, halfWidthMm: number, getWidth: Profile): Rails {
  const lag = (0.8 * Math.abs(halfWidthMm)) / getCurveLength(spine);
  return [
    (fraction) => spine(Math.max(fraction - lag * getWidth(fraction), 0)),
    offsetCurve(spine, (fraction) => halfWidthMm * getWidth(fraction)),
  ];
}

function getLeafOutline(spine: Curve, widthMm: number, getWidth: Profile): Vector[] {
  const [left, right] = createRails(spine, (fraction) => widthMm * getWidth(fraction));
  return [...sampleCurve(left, 0.8), ...sampleCurve(right, 0.8).reverse()];
}

/** A leaf or petal in two slanted satin halves that meet on `spine`. */
export function createSplitLeaf(
  spine: Curve,
  widthMm: number,
  [leftThread, rightThread]: readonly [PatternThread, PatternThread],
  getWidth = getPointedWidth,
): Shape[] {
  return [
    {
      thread: leftThread,
      path: stitchSatin(createLeafHalf(spine, -widthMm / 2, getWidth)),
      silhouette: getLeafOutline(spine, widthMm, getWidth),
    },
    { thread: rightThread, path: stitchSatin(createLeafHalf(spine, widthMm / 2, getWidth)) },
  ];
}

/** A small leaf or petal in one satin column. */
export function stitchLeaflet(spine: Curve, widthMm: number, getWidth: Profile): StitchPath {
  return stitchSatin(createRails(spine, (fraction) => widthMm * getWidth(fraction)));
}

/** A leaflet that hides the shapes behind it. */
export function createLeaflet(
  spine: Curve,
  widthMm: number,
  thread: PatternThread,
  getWidth = getPointedWidth,
): Shape {
  const silhouette = getLeafOutline(spine, widthMm, getWidth);
  return { thread, path: stitchLeaflet(spine, widthMm, getWidth), silhouette };
}

interface SprigNode {
  fraction: number;
  point: Vector;
  angleDegrees: number;
  /** -1 on the left of the stem, 1 on the right and 0 at the tip. */
  side: number;
  /** Decreases toward the tip. */
  scale: number;
}

/** Attachment points on alternating sides of `stem`, then one at its tip. */
function getSprigNodes(stem: Curve, count: number, start: number): SprigNode[] {
  return createRange(count).map((index) => {
    const progress = index / (count - 1);
    const fraction = interpolateNumbers(start, 1, progress);
    const side = index === count - 1 ? 0 : (-1) ** index;
    const angleDegrees = getTangentDegrees(stem, fraction) + side * BRANCH_ANGLE_DEGREES;
    return { fraction, point: stem(fraction), angleDegrees, side, scale: 1 - 0.25 * progress };
  });
}

/** Runs up `stem`, sews a branch that returns to each node, and covers the stem on the way back. */
function stitchSprig(
  stem: Curve,
  nodes: readonly SprigNode[],
  stitchBranch: (node: SprigNode) => StitchPath,
): StitchPath {
  const outwardPath = nodes.flatMap((node, index) => [
    ...stitchRunning(sliceCurve(stem, nodes[index - 1]?.fraction ?? 0, node.fraction)),
    ...stitchBranch(node),
  ]);
  const stemRails = createRails(stem, (fraction) => interpolateNumbers(0.9, 0.6, fraction));
  return [...outwardPath, ...stitchSatinCover(stemRails)];
}

interface LeafSprigStyle {
  thread: PatternThread;
  leafLengthMm: number;
  leafWidthMm: number;
  getWidth: Profile;
}

export const LAUREL: LeafSprigStyle = {
  thread: fern,
  leafLengthMm: 10,
  leafWidthMm: 3.7,
  getWidth: getPointedWidth,
};
export const EUCALYPTUS: LeafSprigStyle = {
  thread: sage,
  leafLengthMm: 6.8,
  leafWidthMm: 4.2,
  getWidth: getTeardropWidth,
};
export const WHEAT: LeafSprigStyle = {
  thread: gold,
  leafLengthMm: 4.4,
  leafWidthMm: 1.8,
  getWidth: getPointedWidth,
};

export function createLeafSprig(stem: Curve, leafCount: number, style: LeafSprigStyle): Shape[] {
  const getSpine = ({ point, angleDegrees, side, scale }: SprigNode): Curve =>
    createBend(point, angleDegrees + side * 8, style.leafLengthMm * scale, -side * 24);
  const path = stitchSprig(stem, getSprigNodes(stem, leafCount, 0.2), (node) =>
    stitchLeaflet(getSpine(node), style.leafWidthMm * node.scale, style.getWidth),
  );
  return [{ thread: style.thread, path }];
}

export function createBerrySprig(stem: Curve, berryCount: number): Shape[] {
  const nodes = getSprigNodes(stem, berryCount, 0.45);
  const getStalk = ({ point, angleDegrees, side }: SprigNode): Curve =>
    createBend(point, angleDegrees, side === 0 ? 2 : 3.6);
  const berries = nodes.map((node) => {
    const diameterMm = 3.3 * node.scale;
    const center = movePoint(getStalk(node)(1), node.angleDegrees, diameterMm / 3);
    return { thread: berry, path: stitchSatinDot(center, diameterMm, node.angleDegrees) };
  });
  const path = stitchSprig(stem, nodes, (node) => retracePath(stitchRunning(getStalk(node))));
  return [{ thread: fern, path }, ...berries];
}
