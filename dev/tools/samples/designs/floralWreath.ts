import { createBend, getTangentDegrees, type Curve } from '../digitizing/curve';
import { stitchSatinLine } from '../digitizing/satinStitch';
import { addMirrorImage, type Design, type Shape } from '../digitizing/shape';
import { movePoint, ORIGIN, type Vector } from '../digitizing/vector';
import { createBee } from '../motifs/bee';
import {
  createPeony,
  createRayFlower,
  createRosebud,
  createWildRose,
  createZinnia,
  type Blossom,
} from '../motifs/flowers';
import {
  createBerrySprig,
  createLeafSprig,
  createSplitLeaf,
  EUCALYPTUS,
  LAUREL,
  WHEAT,
} from '../motifs/foliage';
import { GARDEN_THREADS } from '../motifs/gardenThreads';

const { sage, fern, cornflower, ivory } = GARDEN_THREADS;

const RING_RADIUS_MM = 44;

/** `ringDegrees` runs from the bottom of the ring up its left side; `offsetMm` points outward. */
type RingPosition = readonly [ringDegrees: number, offsetMm: number];

function getRingPoint([ringDegrees, offsetMm]: RingPosition): Vector {
  return movePoint(ORIGIN, 90 + ringDegrees, RING_RADIUS_MM + offsetMm);
}

/** A stem that leaves the ring `outwardDegrees` from its tangent and bends toward the center. */
function createStem(
  position: RingPosition,
  outwardDegrees: number,
  lengthMm: number,
  bendDegrees: number,
): Curve {
  const angleDegrees = 180 + position[0] - outwardDegrees;
  return createBend(getRingPoint(position), angleDegrees, lengthMm, bendDegrees);
}

function createBlossom(position: RingPosition, radiusMm: number, angleDegrees = 0): Blossom {
  return { center: getRingPoint(position), radiusMm, angleDegrees };
}

function createUpperSpray(): Shape[] {
  return [
    ...createLeafSprig(createStem([116, 0], 4, 40.5, 54), 11, { ...LAUREL, leafLengthMm: 9 }),
    ...createLeafSprig(createStem([113, 5.5], 26, 21, 42), 9, WHEAT),
    ...createBerrySprig(createStem([112, -6], -32, 11, -10), 4),
    ...createSplitLeaf(createStem([107, 6], 62, 12.5, 34), 5.8, [fern, sage]),
    ...createZinnia(createBlossom([109, 0], 8.6)),
    ...createRayFlower(createBlossom([97, 6.5], 3.9, 20), 5, cornflower),
    ...createRayFlower(createBlossom([98, -7], 3.1, 50), 5, cornflower),
  ];
}

function createLowerSpray(): Shape[] {
  const budStem = createStem([62, -5], -22, 10.5, 22);
  return [
    ...createLeafSprig(createStem([66, 0], 0, 24, 30), 6, EUCALYPTUS),
    ...createBerrySprig(createStem([63, 4], 32, 18, 44), 5),
    { thread: fern, path: stitchSatinLine(budStem, 0.9) },
    ...createRosebud(budStem(1), getTangentDegrees(budStem, 1), 8.4),
    ...createLeafSprig(createStem([43, -8], -32, 16, 20), 7, WHEAT),
    ...createSplitLeaf(createStem([42, 9], 30, 21, 44), 8.6, [fern, sage]),
    ...createSplitLeaf(createStem([13, 11], 50, 18, 44), 8.4, [fern, sage]),
    ...createSplitLeaf(createStem([17, -9], -76, 16, -30), 7.6, [sage, fern]),
    ...createRayFlower(createBlossom([59, -0.5], 8.8), 12, ivory),
    ...createWildRose(createBlossom([34, 1], 13, 8)),
    ...createRayFlower(createBlossom([37, 15.5], 4, 10), 5, cornflower),
    ...createRayFlower(createBlossom([36, -14.5], 3.8, 40), 5, cornflower),
  ];
}

export function createFloralWreath(): Design {
  return {
    name: 'Floral Wreath',
    threads: Object.values(GARDEN_THREADS),
    shapes: [
      ...addMirrorImage([...createLowerSpray(), ...createUpperSpray()]),
      ...createPeony(createBlossom([0, 0], 18, -90)),
      ...createBee([6, -12], -52),
    ],
  };
}
