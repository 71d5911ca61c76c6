import { createThread, type PatternThread } from '@tambour/pattern';

import { transformShapes, type Design, type Shape } from '../digitizing/shape';
import { createBend, createPolyline } from '../digitizing/curve';
import { stitchBean, stitchSegments } from '../digitizing/runningStitch';
import { stitchSatin, stitchSatinDot, stitchSatinLine } from '../digitizing/satinStitch';
import { createRange } from '../digitizing/sequence';
import { stitchTatami } from '../digitizing/tatamiFill';
import { createTransform, movePoint, ORIGIN, type Vector } from '../digitizing/vector';
import { createLeaflet, getTeardropWidth, stitchLeaflet } from '../motifs/foliage';

const THREADS = {
  teal: createThread('#17606B', { name: 'Deep Teal' }),
  seafoam: createThread('#86C2B4', { name: 'Seafoam' }),
  madder: createThread('#BE3A34', { name: 'Madder Red' }),
  apricot: createThread('#F08F6A', { name: 'Apricot' }),
  ivory: createThread('#FFF6E3', { name: 'Ivory' }),
  ochre: createThread('#E3AA3B', { name: 'Ochre' }),
};
const { teal, seafoam, madder, apricot, ivory, ochre } = THREADS;

/** Each of the eight arms of the star is a 3 × 3 grid of diamonds, colored ring by ring. */
const DIAMONDS_PER_SIDE = 3;
const DIAMOND_SIDE_MM = 6.6;
const RING_THREADS = [ochre, madder, apricot, ivory, seafoam];
const ARM_SIDE_MM = DIAMONDS_PER_SIDE * DIAMOND_SIDE_MM;
/** Half the width of the square that holds the star, and of the whole block. */
const FIELD_MM = ARM_SIDE_MM * (1 + Math.SQRT1_2);
const BLOCK_MM = 45.2;
const GEESE_PER_SIDE = 12;

interface PalmetteStyle {
  petalThreads: readonly PatternThread[];
  spreadDegrees: number;
  /** The length of a petal relative to its inner neighbor. */
  lengthRatio: number;
  curlDegrees: number;
}

const CORNER_PALMETTE = {
  petalThreads: [ivory, apricot, seafoam],
  spreadDegrees: 31,
  lengthRatio: 0.76,
  curlDegrees: 16,
};
const SIDE_PALMETTE = {
  petalThreads: [apricot, apricot, apricot],
  spreadDegrees: 36,
  lengthRatio: 1,
  curlDegrees: 0,
};

function getArmPoint(armIndex: number, column: number, row: number): Vector {
  const columnPoint = movePoint(ORIGIN, 45 * armIndex, column * DIAMOND_SIDE_MM);
  return movePoint(columnPoint, 45 * (armIndex + 1), row * DIAMOND_SIDE_MM);
}

/** Runs from one obtuse corner to the other, so that the diamonds of a ring need no trims. */
function createDiamond(armIndex: number, column: number, row: number): Shape {
  const getCorner = (columnStep: number, rowStep: number): Vector =>
    getArmPoint(armIndex, column + columnStep, row + rowStep);
  const [entry, exit] = [getCorner(1, 0), getCorner(0, 1)];
  const satin = stitchSatin([
    createPolyline(exit, getCorner(0, 0)),
    createPolyline(getCorner(1, 1), entry),
  ]);
  return { thread: RING_THREADS[column + row], path: [...stitchSegments([entry, exit]), ...satin] };
}

function createStar(): Shape[] {
  const gridIndexes = createRange(DIAMONDS_PER_SIDE);
  const arms = createRange(8);
  const diamonds = arms.flatMap((armIndex) =>
    gridIndexes.flatMap((row) => gridIndexes.map((column) => createDiamond(armIndex, column, row))),
  );
  const outline = arms.flatMap((armIndex) => {
    const tip = getArmPoint(armIndex, DIAMONDS_PER_SIDE, DIAMONDS_PER_SIDE);
    return [
      getArmPoint(armIndex, DIAMONDS_PER_SIDE, 0),
      getArmPoint(armIndex, 0, DIAMONDS_PER_SIDE),
    ].map((notch) => ({ thread: ochre, path: stitchSatinLine(createPolyline(tip, notch), 1) }));
  });
  return [...diamonds, ...outline];
}

/** A fan of petals, whose threads are listed from the middle petal outward. */
function createPalmette(
  base: Vector,
  angleDegrees: number,
  lengthMm: number,
  { petalThreads, spreadDegrees, lengthRatio, curlDegrees }: PalmetteStyle,
): Shape[] {
  const petals = petalThreads.flatMap((thread, rank) =>
    (rank === 0 ? [0] : [-1, 1]).map((side) => {
      const petalDegrees = angleDegrees + side * rank * spreadDegrees;
      const petalLengthMm = lengthMm * lengthRatio ** rank;
      const start = movePoint(base, petalDegrees, 0.14 * lengthMm);
      const spine = createBend(start, petalDegrees, petalLengthMm, side * rank * curlDegrees);
      return { thread, path: stitchLeaflet(spine, 0.38 * petalLengthMm, getTeardropWidth) };
    }),
  );
  return [...petals, { thread: ochre, path: stitchSatinDot(base, 0.4 * lengthMm, angleDegrees) }];
}

/** The corner square at the lower right and the triangle on the right. */
function createSettingPieces(): Shape[] {
  const notchMm = FIELD_MM - ARM_SIDE_MM;
  // prettier-ignore
  const square: Vector[] = [[notchMm, notchMm], [FIELD_MM, notchMm], [FIELD_MM, FIELD_MM], [notchMm, FIELD_MM]];
  // prettier-ignore
  const triangle: Vector[] = [[ARM_SIDE_MM, 0], [FIELD_MM, -notchMm], [FIELD_MM, notchMm]];
  return [
    { thread: teal, path: stitchTatami(triangle, 0) },
    { thread: teal, path: stitchTatami(square, 45) },
    ...createPalmette([notchMm + 6.8, notchMm + 6.8], 45, 12, CORNER_PALMETTE),
    ...createPalmette([FIELD_MM - 3, 0], 180, 5.4, SIDE_PALMETTE),
  ];
}

/** The right side of the border: flying geese, a cornerstone, quilting and binding. */
function createBorder(): Shape[] {
  const centerMm = (FIELD_MM + BLOCK_MM) / 2;
  const stepMm = (2 * FIELD_MM) / GEESE_PER_SIDE;
  const geese = createRange(GEESE_PER_SIDE).map((index) => {
    const direction = index < GEESE_PER_SIDE / 2 ? -1 : 1;
    const middleY = (index + 0.5) * stepMm - FIELD_MM;
    const tip: Vector = [centerMm, middleY + (direction * stepMm) / 2];
    const createRail = (offsetMm: number) =>
      createPolyline(tip, [centerMm + offsetMm, middleY - (direction * stepMm) / 2]);
    const thread = index % 2 === (direction + 1) / 2 ? madder : apricot;
    return { thread, path: stitchSatin([createRail(-3.3), createRail(3.3)]) };
  });
  const cornerCenter: Vector = [centerMm, centerMm];
  const cornerstone = createRange(4).map((index) => {
    const angleDegrees = 45 + 90 * index;
    const spine = createBend(movePoint(cornerCenter, angleDegrees, 0.6), angleDegrees, 4.8);
    return createLeaflet(spine, 2.9, seafoam);
  });
  const createEdge = (distanceMm: number, overhangMm: number): Vector[] => [
    [distanceMm, -distanceMm - overhangMm],
    [distanceMm, distanceMm + overhangMm],
  ];
  return [
    ...geese,
    ...cornerstone,
    { thread: ochre, path: stitchSatinDot(cornerCenter, 2, 45) },
    {
      thread: teal,
      path: stitchSatinLine(createPolyline(...createEdge(BLOCK_MM + 0.4, 0.9)), 2.2),
    },
    { thread: ochre, path: stitchSatinLine(createPolyline(...createEdge(FIELD_MM, 0.7)), 1.4) },
    { thread: ochre, path: stitchBean(stitchSegments(createEdge(BLOCK_MM + 2.7, 0))) },
  ];
}

function repeatOnFourSides(shapes: readonly Shape[]): Shape[] {
  return [0, 90, 180, 270].flatMap((angleDegrees) =>
    transformShapes(shapes, createTransform(ORIGIN, angleDegrees)),
  );
}

export function createQuiltBlock(): Design {
  return {
    name: 'Lone Star Quilt Block',
    threads: Object.values(THREADS),
    shapes: [
      ...repeatOnFourSides(createSettingPieces()),
      ...createStar(),
      ...repeatOnFourSides(createBorder()),
    ],
  };
}
