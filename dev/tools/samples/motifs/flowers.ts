import type { PatternThread } from '@tambour/pattern';

import type { Shape } from '../digitizing/shape';
import {
  createArc,
  createBend,
  createPolyline,
  createSpline,
  sampleCurve,
  sliceCurve,
  transformCurve,
  type Curve,
} from '../digitizing/curve';
import { createFan, getFanOutline, sliceFan, stitchFan, type Fan } from '../digitizing/fanFill';
import { stitchKnot } from '../digitizing/runningStitch';
import { createRails, stitchSatin, stitchSatinDot } from '../digitizing/satinStitch';
import { createRange, getJitter } from '../digitizing/sequence';
import { createTransform, movePoint, type Transform, type Vector } from '../digitizing/vector';
import { createLeaflet, createSplitLeaf, getTeardropWidth } from './foliage';
import { GARDEN_THREADS } from './gardenThreads';

const { fern, blush, rose, berry, ivory, gold } = GARDEN_THREADS;

export interface Blossom {
  center: Vector;
  radiusMm: number;
  angleDegrees: number;
}

function getPetalAngles(petalCount: number, firstDegrees: number): number[] {
  return createRange(petalCount).map((index) => firstDegrees + (360 * index) / petalCount);
}

function getCircleOutline(center: Vector, radiusMm: number): Vector[] {
  return sampleCurve(createArc(center, radiusMm), 0.8);
}

/** A notched petal of length 1 that points along the x axis. */
function createRosePetal(transform: Transform): Fan {
  const createEdge = (...points: Vector[]): Curve =>
    transformCurve(createSpline(...points), transform);
  return createFan(
    createEdge([0.11, -0.07], [0.32, -0.25], [0.56, -0.41]),
    // prettier-ignore
    createEdge([0.56, -0.41], [0.74, -0.43], [0.91, -0.33], [0.99, -0.16], [0.975, 0], [1, 0.15], [0.91, 0.33], [0.74, 0.43], [0.56, 0.41]),
    createEdge([0.11, 0.07], [0.32, 0.25], [0.56, 0.41]),
  );
}

interface PetalStyle {
  rim: PatternThread;
  outer: PatternThread;
  inner: PatternThread;
  /** The fraction of the petal's length at which `inner` begins to give way to `outer`. */
  blendStart: number;
  widthScale: number;
}

const WILD_ROSE_PETAL = { rim: rose, outer: blush, inner: rose, blendStart: 0.26, widthScale: 1 };
const PEONY_INNER_PETAL = { ...WILD_ROSE_PETAL, rim: ivory, blendStart: 0.36 };
// Wider petals overlap, so that two rims do not pile up where they pass under the inner ring.
const PEONY_OUTER_PETAL = {
  rim: berry,
  outer: rose,
  inner: berry,
  blendStart: 0.62,
  widthScale: 1.12,
};

/** Two blended tones with a rolled satin rim. */
function createShadedPetal(petal: Fan, style: PetalStyle): Shape[] {
  const { blendStart } = style;
  const outerBand = sliceFan(petal, blendStart, 0.98);
  const innerBand = sliceFan(petal, 0, blendStart + 0.3);
  const outline = getFanOutline(petal, 0.5);
  const rim = sliceCurve(createPolyline(...outline), 0.1, 0.9);
  const rimRails = createRails(rim, (fraction) => 0.55 + 0.55 * Math.sin(Math.PI * fraction));
  return [
    { thread: style.outer, path: stitchFan(outerBand), silhouette: outline },
    { thread: style.inner, path: stitchFan(innerBand, 0.3 / (blendStart + 0.3)) },
    { thread: style.rim, path: stitchSatin(rimRails) },
  ];
}

function createStamens({ center, radiusMm, angleDegrees }: Blossom): Shape[] {
  const discRadiusMm = 0.13 * radiusMm;
  const angles = getPetalAngles(Math.round(0.85 * radiusMm), angleDegrees);
  const path = angles.flatMap((angle, index) => {
    const base = movePoint(center, angle, discRadiusMm);
    const tip = movePoint(center, angle, radiusMm * (0.24 + 0.08 * getJitter(index)));
    return [base, ...stitchKnot(tip, 1), base];
  });
  const disc = stitchSatinDot(center, 2 * discRadiusMm + 0.6, angleDegrees);
  return [
    { thread: gold, path },
    { thread: gold, path: disc, silhouette: getCircleOutline(center, discRadiusMm) },
  ];
}

function createPetalRing(blossom: Blossom, style: PetalStyle): Shape[] {
  return getPetalAngles(5, blossom.angleDegrees).flatMap((angle, index) => {
    const lengthMm = blossom.radiusMm * (1 - 0.06 * getJitter(index));
    const transform = createTransform(blossom.center, angle, lengthMm);
    const petal = createRosePetal(([x, y]) => transform([x, y * style.widthScale]));
    return createShadedPetal(petal, style);
  });
}

/** Five pale petals that deepen toward the stamens. */
export function createWildRose(blossom: Blossom): Shape[] {
  return [...createPetalRing(blossom, WILD_ROSE_PETAL), ...createStamens(blossom)];
}

/** Two rings of petals. */
export function createPeony(blossom: Blossom): Shape[] {
  const innerRing = {
    ...blossom,
    radiusMm: 0.75 * blossom.radiusMm,
    angleDegrees: blossom.angleDegrees + 36,
  };
  return [
    ...createPetalRing(blossom, PEONY_OUTER_PETAL),
    ...createPetalRing(innerRing, PEONY_INNER_PETAL),
    ...createStamens({ ...blossom, radiusMm: 0.8 * blossom.radiusMm }),
  ];
}

function createRayPetals(
  { center, radiusMm, angleDegrees }: Blossom,
  petalCount: number,
  thread: PatternThread,
): Shape[] {
  const widthMm = (4.1 * radiusMm) / petalCount;
  return getPetalAngles(petalCount, angleDegrees).map((angle) => {
    const spine = createBend(movePoint(center, angle, 0.15 * radiusMm), angle, 0.85 * radiusMm);
    return createLeaflet(spine, widthMm, thread, getTeardropWidth);
  });
}

/** Satin petals around a gold disc: a daisy with many petals, a forget-me-not with five. */
export function createRayFlower(
  blossom: Blossom,
  petalCount: number,
  thread: PatternThread,
): Shape[] {
  const { center, radiusMm, angleDegrees } = blossom;
  const discRadiusMm = 0.24 * radiusMm;
  const disc = {
    thread: gold,
    path: stitchSatinDot(center, 2 * discRadiusMm, angleDegrees),
    silhouette: getCircleOutline(center, discRadiusMm),
  };
  return [...createRayPetals(blossom, petalCount, thread), disc];
}

/** Two staggered rings of satin petals. */
export function createZinnia(blossom: Blossom): Shape[] {
  const petalCount = 9;
  const innerRing = {
    ...blossom,
    radiusMm: 0.66 * blossom.radiusMm,
    angleDegrees: blossom.angleDegrees + 180 / petalCount,
  };
  return [
    ...createRayPetals(blossom, petalCount, rose),
    ...createRayFlower(innerRing, petalCount, berry),
  ];
}

/** A closed bud between two sepals. */
export function createRosebud(base: Vector, angleDegrees: number, lengthMm: number): Shape[] {
  const sepals = [-1, 1].map((side) => {
    const spine = createBend(base, angleDegrees + side * 30, 0.6 * lengthMm, side * 14);
    return createLeaflet(spine, 0.26 * lengthMm, fern);
  });
  const budSpine = createBend(movePoint(base, angleDegrees, 1.4), angleDegrees, lengthMm - 1);
  return [...createSplitLeaf(budSpine, 0.62 * lengthMm, [blush, rose]), ...sepals];
}
