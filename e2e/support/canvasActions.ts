import type { Page } from '@playwright/test';
import type { Point } from '@tambour/pattern';

const TOUCH_MOVE_COUNT = 6;

export async function getCanvasBox(page: Page): Promise<Point & { width: number; height: number }> {
  const box = await page.getByTestId('design-canvas').boundingBox();
  if (box === null) throw new Error('design-canvas is not visible.');
  return box;
}

export async function getCanvasCenter(page: Page): Promise<Point> {
  const { x, y, width, height } = await getCanvasBox(page);
  return { x: x + width / 2, y: y + height / 2 };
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
