import {
  createBend,
  createPolyline,
  createSpline,
  getTangentDegrees,
} from '../samples/digitizing/curve';
import { stitchSatinLine } from '../samples/digitizing/satinStitch';
import { addMirrorImage, type Design } from '../samples/digitizing/shape';
import { createRayFlower, createRosebud, createWildRose } from '../samples/motifs/flowers';
import {
  createBerrySprig,
  createLeafSprig,
  createSplitLeaf,
  EUCALYPTUS,
  LAUREL,
  WHEAT,
} from '../samples/motifs/foliage';
import { GARDEN_THREADS } from '../samples/motifs/gardenThreads';

const { sage, fern, cornflower, rose, berry, ivory, gold } = GARDEN_THREADS;

/** A design around the origin, and the diameter of the fabric that the hoop shows. */
export interface Motif extends Design {
  fabricDiameterMm: number;
}

/** A tulip with few, large shapes, so that it reads at 48 px. */
export function createIconMotif(): Motif {
  const stem = createPolyline([0, 2], [0, 18]);
  const leaf = createSpline([0.4, 17.4], [5.6, 12], [10.4, 8.4], [16, 5.4]);
  const sidePetal = createSpline([0, 4.8], [4, -0.4], [6.2, -7], [10.6, -14]);
  return {
    name: 'Tulip',
    fabricDiameterMm: 45,
    threads: [sage, fern, gold, berry, rose],
    shapes: [
      ...addMirrorImage(createSplitLeaf(leaf, 7, [sage, fern])),
      {
        thread: fern,
        path: stitchSatinLine(stem, 2),
        silhouette: [
          [-1, 2],
          [1, 2],
          [1, 18],
          [-1, 18],
        ],
      },
      ...createSplitLeaf(createPolyline([0, 3], [0, -18.4]), 10.4, [gold, gold]),
      ...addMirrorImage(createSplitLeaf(sidePetal, 9.4, [rose, berry])),
    ],
  };
}

export function createIllustrationMotif(): Motif {
  const budStem = createBend([2, -8], -72, 11, -24);
  return {
    name: 'Posy',
    fabricDiameterMm: 72,
    threads: Object.values(GARDEN_THREADS),
    shapes: [
      ...createLeafSprig(createBend([-6, -6], -132, 19, 40), 5, LAUREL),
      ...createLeafSprig(createBend([-8, 6], 150, 15, 44), 5, EUCALYPTUS),
      ...createLeafSprig(createBend([10, -9], -40, 14, -24), 7, WHEAT),
      ...createBerrySprig(createBend([-9, -2], -176, 14, 36), 4),
      { thread: fern, path: stitchSatinLine(budStem, 0.9) },
      ...createRosebud(budStem(1), getTangentDegrees(budStem, 1), 8.6),
      ...createSplitLeaf(createBend([-2, 10], 84, 18, 34), 8.4, [fern, sage]),
      ...createSplitLeaf(createBend([14, 2], 14, 15, -36), 6.6, [sage, fern]),
      ...createRayFlower({ center: [12.5, -4], radiusMm: 8, angleDegrees: 0 }, 12, ivory),
      ...createWildRose({ center: [-2, 1.5], radiusMm: 13, angleDegrees: -100 }),
      ...createRayFlower({ center: [10.5, 10], radiusMm: 4.2, angleDegrees: 10 }, 5, cornflower),
      ...createRayFlower({ center: [-10.5, 14], radiusMm: 3.4, angleDegrees: 40 }, 5, cornflower),
    ],
  };
}
