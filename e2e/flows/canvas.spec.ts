import type { Page } from '@playwright/test';
import type { Point } from '@tambour/pattern';

import { THREE_COLOR_FILE } from '../../dev/fixtures/canvasFixtures';
import { openInViewer } from '../support/appActions';
import { dragFingers, getCanvasCenter, pinchCanvas } from '../support/canvasActions';
import { measureColorExtent } from '../support/measureColorExtent';
import { expect, test } from '../support/previewTest';

/** The 40 mm design fills the 390 pt screen, less a 24 pt margin on each side. */
const FIT_POINTS_PER_MM = 342 / 40;
const SQUARE_WIDTH_MM = 10.2;
const THREAD_WIDTH_MM = 0.38;

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

async function measureZoomBySquare(page: Page): Promise<number> {
  return (await measureColorExtent(page, 'blue')).width / SQUARE_WIDTH_MM / FIT_POINTS_PER_MM;
}

test.beforeEach(async ({ page }) => {
  await openInViewer(page, THREE_COLOR_FILE);
  await expect.poll(() => measureZoomBySquare(page)).toBeCloseTo(1, 1);
});

test('the jump toggle shows and hides dashed lines', async ({ page }) => {
  const countJumpPixels = async () => (await measureColorExtent(page, 'black')).pixelCount;
  expect(await countJumpPixels()).toBe(0);

  await page.getByRole('switch', { name: 'Jumps' }).click();
  await expect.poll(countJumpPixels).toBeGreaterThan(40);

  await page.getByRole('switch', { name: 'Jumps' }).click();
  await expect.poll(countJumpPixels).toBe(0);
});

test('a pinch keeps the point between the fingers still', async ({ page }) => {
  const { center } = await measureColorExtent(page, 'blue');
  await pinchCanvas(page, center, 240, 100);

  await expect.poll(() => measureZoomBySquare(page)).toBeLessThan(0.7);
  expect(getDistance((await measureColorExtent(page, 'blue')).center, center)).toBeLessThan(4);
});

test('zoom stops at 40×', async ({ page }) => {
  const center = await getCanvasCenter(page);
  for (let count = 0; count < 5; count++) await pinchCanvas(page, center, 40, 400);

  const getZoom = async () =>
    (await measureColorExtent(page, 'green')).width / THREAD_WIDTH_MM / FIT_POINTS_PER_MM;
  await expect.poll(getZoom).toBeGreaterThan(37);
  expect(await getZoom()).toBeLessThan(43);
});

test('zoom stops at 0.1×', async ({ page }) => {
  const center = await getCanvasCenter(page);
  for (let count = 0; count < 3; count++) await pinchCanvas(page, center, 400, 40);

  await expect.poll(() => measureZoomBySquare(page)).toBeLessThan(0.12);
  expect(await measureZoomBySquare(page)).toBeGreaterThan(0.08);
});

test('panning cannot move the design out of sight', async ({ page }) => {
  const { y } = await getCanvasCenter(page);
  for (let count = 0; count < 3; count++)
    await dragFingers(page, [
      { x: 40, y },
      { x: 380, y },
    ]);

  await expect
    .poll(async () => (await measureColorExtent(page, 'red')).center.x)
    .toBeCloseTo(350, -1);
});

test('a double tap fits the design again', async ({ page }) => {
  const fitCenter = (await measureColorExtent(page, 'blue')).center;
  const center = await getCanvasCenter(page);
  await pinchCanvas(page, center, 300, 100);
  await expect.poll(() => measureZoomBySquare(page)).toBeLessThan(0.7);

  await page.mouse.dblclick(center.x, center.y);
  await expect
    .poll(async () => getDistance((await measureColorExtent(page, 'blue')).center, fitCenter))
    .toBeLessThan(1);
});
