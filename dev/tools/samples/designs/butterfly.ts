import { createThread, type PatternThread } from '@tambour/pattern';

import { addMirrorImage, type Design, type Shape } from '../digitizing/shape';
import {
  createPolyline,
  createSpline,
  getTangentDegrees,
  offsetCurve,
  sliceCurve,
  type Profile,
} from '../digitizing/curve';
import {
  createFan,
  getFanOutline,
  getFanRay,
  sliceFan,
  stitchFan,
  type Fan,
} from '../digitizing/fanFill';
import { stitchBean } from '../digitizing/runningStitch';
import {
  createRails,
  stitchSatin,
  stitchSatinDot,
  stitchSatinLine,
} from '../digitizing/satinStitch';
import { createRange } from '../digitizing/sequence';
import { interpolateNumbers } from '../digitizing/vector';
import { getTeardropWidth, stitchLeaflet } from '../motifs/foliage';

const THREADS = {
  coral: createThread('#E2553F', { name: 'Poppy' }),
  marigold: createThread('#F49A33', { name: 'Marigold' }),
  primrose: createThread('#FBD978', { name: 'Primrose' }),
  plum: createThread('#4A2140', { name: 'Deep Plum' }),
  turquoise: createThread('#45B8B4', { name: 'Turquoise' }),
  ivory: createThread('#FFF8EA', { name: 'Ivory' }),
  gold: createThread('#C9973F', { name: 'Antique Gold' }),
};
const { coral, marigold, primrose, plum, turquoise, ivory, gold } = THREADS;

interface Wing {
  fan: Fan;
  cellCount: number;
  /** The `along` value at which the colored cells meet the dark margin. */
  getCellEnd: Profile;
  spotThread: PatternThread;
  pearlThread: PatternThread;
}

/** 0 on each vein and 1 midway between two veins. */
function getScallop(across: number, cellCount: number): number {
  return Math.abs(Math.sin(Math.PI * across * cellCount)) ** 0.6;
}

function createForewing(): Wing {
  const fan = createFan(
    createSpline([2.4, -5.5], [8, -15], [17, -24.5], [28, -30.8], [39, -33.4]),
    // prettier-ignore
    createSpline([39, -33.4], [44, -32.8], [46.8, -29], [46, -23], [42.8, -16], [40.4, -9], [38, -3.2], [33, 0.2]),
    createSpline([2.4, -1.5], [12, -0.6], [24, 0.6], [33, 0.2]),
  );
  const getCellEnd: Profile = (across) =>
    0.76 - 0.05 * Math.sin(Math.PI * across ** 0.6) + 0.03 * across;
  return { fan, cellCount: 6, getCellEnd, spotThread: ivory, pearlThread: turquoise };
}

function createHindwing(): Wing {
  const cellCount = 6;
  // prettier-ignore
  const rim = createSpline([31, 1.4], [34.6, 7], [35, 15], [31, 23.5], [23.5, 29.5], [15, 30], [8.6, 24.5]);
  const fan = createFan(
    createSpline([2.4, -0.7], [12, 0.2], [24, 1.4], [31, 1.4]),
    offsetCurve(rim, (across) => -1.3 * Math.abs(Math.sin(Math.PI * across * cellCount))),
    createSpline([2.4, 1.5], [3.9, 9], [5.4, 17], [8.6, 24.5]),
  );
  return { fan, cellCount, getCellEnd: () => 0.68, spotThread: turquoise, pearlThread: ivory };
}

function createCells({ fan, cellCount, getCellEnd }: Wing): Shape[] {
  const getMarginStart: Profile = (across) =>
    getCellEnd(across) + 0.075 * (getScallop(across, cellCount) - 0.5);
  const cells = sliceFan(fan, 0, (across) => getMarginStart(across) + 0.015);
  return [
    { thread: coral, path: stitchFan(sliceFan(cells, 0.62, 1)) },
    { thread: marigold, path: stitchFan(sliceFan(cells, 0.34, 0.87), 0.45) },
    { thread: primrose, path: stitchFan(sliceFan(cells, 0, 0.6), 0.42) },
    { thread: plum, path: stitchFan(sliceFan(fan, getMarginStart, 1)) },
  ];
}

function createVeins({ fan, cellCount, getCellEnd }: Wing): Shape[] {
  return createRange(cellCount + 1).map((index) => {
    const isEdge = index === 0 || index === cellCount;
    const across = Math.min(Math.max(index / cellCount, 0.02), 0.98);
    const rootEnd = isEdge ? 0.04 : [0.1, 0.28][index % 2];
    const spine = sliceCurve(
      getFanRay(fan, across),
      getCellEnd(across) + (isEdge ? 0.08 : 0),
      rootEnd,
    );
    const rails = createRails(spine, (fraction) =>
      interpolateNumbers(isEdge ? 1.7 : 1, isEdge ? 0.9 : 0.5, fraction),
    );
    return { thread: plum, path: stitchSatin(rails) };
  });
}

function createMarginSpots({ fan, cellCount, getCellEnd, spotThread, pearlThread }: Wing): Shape[] {
  const getMarginRay = (across: number) =>
    sliceCurve(getFanRay(fan, across), getCellEnd(across), 1);
  const spots = createRange(cellCount).map((index) => {
    // The outermost spots move inward to clear the edge of the wing.
    const cellPosition = Math.min(Math.max(index + 0.5, 0.66), cellCount - 0.74);
    const spine = sliceCurve(getMarginRay(cellPosition / cellCount), 0.24, 0.68);
    const widthMm = cellPosition === index + 0.5 ? 2.7 : 1.8;
    return { thread: spotThread, path: stitchLeaflet(spine, widthMm, getTeardropWidth) };
  });
  const pearls = createRange(cellCount - 1).map((index) => {
    const ray = getMarginRay((index + 1) / cellCount);
    return { thread: pearlThread, path: stitchSatinDot(ray(0.78), 1.5, getTangentDegrees(ray, 1)) };
  });
  return [...spots, ...pearls];
}

function createWingShapes(wing: Wing): Shape[] {
  return [...createCells(wing), ...createVeins(wing), ...createMarginSpots(wing)];
}

function createRightHalf(): Shape[] {
  const [forewing, hindwing] = [createForewing(), createHindwing()];
  const antenna = createSpline([0.7, -11.5], [2.2, -18], [5.4, -24.5], [10, -29]);
  const stitchEdge = (fan: Fan, start: number) => {
    const edge = sliceCurve(createPolyline(...getFanOutline(fan, 0.5)), start, 0.995);
    return stitchSatinLine(
      offsetCurve(edge, () => -0.2),
      0.9,
    );
  };
  return [
    ...createWingShapes(hindwing),
    ...createWingShapes(forewing),
    { thread: gold, path: stitchEdge(hindwing.fan, 0.26) },
    { thread: gold, path: stitchEdge(forewing.fan, 0.006) },
    { thread: gold, path: stitchSatinLine(sliceCurve(antenna, 0.84, 0), 0.6) },
    { thread: gold, path: stitchLeaflet(sliceCurve(antenna, 0.82, 1), 1.6, getTeardropWidth) },
  ];
}

function createBody(): Shape[] {
  const abdomen = createPolyline([0, 19], [0, 0]);
  const getAbdomenWidthMm: Profile = (fraction) => 4.2 * Math.sin(0.15 + 2.2 * fraction) ** 0.7;
  const stripes = [0.2, 0.35, 0.5, 0.65, 0.8].map((fraction) => {
    const [, y] = abdomen(fraction);
    const x = 0.4 * getAbdomenWidthMm(fraction);
    const path = stitchBean([
      [-x, y],
      [0, y + 0.5],
      [x, y],
    ]);
    return { thread: gold, path };
  });
  return [
    { thread: plum, path: stitchSatin(createRails(abdomen, getAbdomenWidthMm)) },
    { thread: plum, path: stitchSatinDot([0, -3], 5.8, -90, 11) },
    { thread: plum, path: stitchSatinDot([0, -10], 4.4, -90, 3.8) },
    ...stripes,
  ];
}

export function createButterfly(): Design {
  return {
    name: 'Butterfly',
    threads: Object.values(THREADS),
    shapes: [...addMirrorImage(createRightHalf()), ...createBody()],
  };
}
