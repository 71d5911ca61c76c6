import { createBend, createPolyline, createSpline } from '../digitizing/curve';
import { retracePath, stitchRunning } from '../digitizing/runningStitch';
import { createRails, stitchSatin, stitchSatinDot } from '../digitizing/satinStitch';
import { createRange } from '../digitizing/sequence';
import { addMirrorImage, transformShapes, type Shape } from '../digitizing/shape';
import { createTransform, type Vector } from '../digitizing/vector';
import { createLeaflet, getTeardropWidth } from './foliage';
import { GARDEN_THREADS } from './gardenThreads';

const { berry, ivory, gold } = GARDEN_THREADS;

const STRIPE_COUNT = 5;
const STRIPE_LENGTH_MM = 1.4;

function createAbdomen(): Shape[] {
  const getWidthMm = (stripe: number): number =>
    4.8 * Math.sin(Math.PI * (0.14 + (0.855 * stripe) / STRIPE_COUNT)) ** 0.6;
  return createRange(STRIPE_COUNT).map((index) => {
    const spine = createBend([0, 1 + index * STRIPE_LENGTH_MM], 90, STRIPE_LENGTH_MM);
    const rails = createRails(spine, (fraction) => getWidthMm(index + fraction));
    return { thread: index % 2 === 0 ? gold : berry, path: stitchSatin(rails) };
  });
}

/** A bee that flies toward `angleDegrees`, with a looping trail behind it. */
export function createBee(center: Vector, angleDegrees: number): Shape[] {
  // prettier-ignore
  const trail = createSpline([0, 10], [0.6, 15], [3.4, 19], [7, 18.6], [7.2, 15], [3.6, 14.2], [0, 17], [-2.6, 22], [-3, 27]);
  const antenna = createBend([0.4, -4], -80, 3, 50);
  const shapes = [
    { thread: gold, path: stitchRunning(trail, 1.6) },
    ...addMirrorImage([
      createLeaflet(createPolyline([1, 0], [6.4, 3.8]), 2.8, ivory, getTeardropWidth),
      createLeaflet(createPolyline([1, -0.6], [9.4, -0.4]), 3.8, ivory, getTeardropWidth),
      { thread: berry, path: retracePath(stitchRunning(antenna, 1)) },
    ]),
    ...createAbdomen(),
    { thread: berry, path: stitchSatinDot([0, -3.2], 2.7, -90, 2.2) },
    { thread: gold, path: stitchSatinDot([0, -0.6], 3.8, 0) },
  ];
  return transformShapes(shapes, createTransform(center, angleDegrees + 90));
}
