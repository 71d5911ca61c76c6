import type { Page } from '@playwright/test';
import {
  createPatternFromCommands,
  createThread,
  type CommandLiteral,
  type Point,
} from '@tambour/pattern';

import { createDesignFile } from '../../dev/testing/designFixtures';
import { waitForCanvasIdle } from '../support/waitForCanvasIdle';

export type ProbeColor = 'red' | 'green' | 'blue' | 'black';

/** The pixels of one color, in page coordinates. */
export interface ColorExtent {
  pixelCount: number;
  width: number;
  height: number;
  center: Point;
}

const TOUCH_MOVE_COUNT = 6;

/** A 10 mm square of 100 satin stitches. */
function createSatinSquare(left: number, top: number): CommandLiteral[] {
  return Array.from({ length: 100 }, (_, index) => [left + 100 * (index % 2), top + index + 1]);
}

/**
 * 40 × 30 mm, in sewing order: a red square at the top left, one vertical green stitch through the
 * center, and a blue square at the bottom right.
 */
export const PROBE_FILE = createDesignFile(
  'probe.pes',
  createPatternFromCommands(
    [
      ...createSatinSquare(0, 0),
      'colorChange',
      ['jump', 200, 100],
      [200, 100],
      [200, 200],
      'colorChange',
      ['jump', 300, 201],
      ...createSatinSquare(300, 200),
    ],
    ['#FF0000', '#00C000', '#0000FF'].map((hex) => createThread(hex)),
  ),
);

async function getCanvasBox(page: Page) {
  const box = await page.getByTestId('design-canvas').boundingBox();
  if (box === null) throw new Error('design-canvas is not visible.');
  return box;
}

export async function getCanvasCenter(page: Page): Promise<Point> {
  const { x, y, width, height } = await getCanvasBox(page);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Measures a screenshot of the canvas, once it shows its sharp image. */
export async function measureColor(page: Page, color: ProbeColor): Promise<ColorExtent> {
  await waitForCanvasIdle(page);
  const box = await getCanvasBox(page);
  const pngBytes = [...(await page.screenshot({ clip: box }))];
  return page.evaluate(
    async ({ pngBytes, color, box }) => {
      const bitmap = await createImageBitmap(new Blob([Uint8Array.from(pngBytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
      let [pixelCount, minX, minY, maxX, maxY] = [0, Infinity, Infinity, -Infinity, -Infinity];
      for (let index = 0; index < data.length / 4; index++) {
        const [red, green, blue] = data.subarray(4 * index, 4 * index + 3);
        const isMatch = {
          red: red > 2 * Math.max(green, blue, 40),
          green: green > 2 * Math.max(red, blue, 20),
          blue: blue > 3 * Math.max(red, green, 30),
          black:
            Math.max(red, green, blue) < 110 && Math.abs(red - blue) + Math.abs(red - green) < 25,
        }[color];
        if (!isMatch) continue;
        const [x, y] = [index % bitmap.width, Math.floor(index / bitmap.width)];
        [minX, maxX] = [Math.min(minX, x), Math.max(maxX, x + 1)];
        [minY, maxY] = [Math.min(minY, y), Math.max(maxY, y + 1)];
        pixelCount++;
      }
      const center = { x: box.x + (minX + maxX) / 2, y: box.y + (minY + maxY) / 2 };
      return { pixelCount, width: maxX - minX, height: maxY - minY, center };
    },
    { pngBytes, color, box },
  );
}

/** Moves each finger in a straight line from its start point to its end point. */
export async function dragFingers(
  page: Page,
  ...paths: [start: Point, end: Point][]
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let move = 1; move <= TOUCH_MOVE_COUNT; move++) {
    const touchPoints = getTouchPoints(move / TOUCH_MOVE_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Two fingers, one above and one below `center`. */
export function pinchCanvas(
  page: Page,
  center: Point,
  startSpan: number,
  endSpan: number,
): Promise<void> {
  const getPath = (side: number): [Point, Point] => [
    { x: center.x, y: center.y + (side * startSpan) / 2 },
    { x: center.x, y: center.y + (side * endSpan) / 2 },
  ];
  return dragFingers(page, getPath(-1), getPath(1));
}
