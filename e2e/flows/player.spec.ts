import type { Page } from '@playwright/test';

import { THREE_COLOR_FILE } from '../../dev/fixtures/canvasFixtures';
import { openInViewer, pressButton } from '../support/appActions';
import { getCanvasCenter, pinchCanvas } from '../support/canvasActions';
import { measureColorExtent } from '../support/measureColorExtent';
import { expect, test } from '../support/previewTest';

/** A complete square is 87 pt high at fit. */
const MIN_SQUARE_HEIGHT = 80;

async function scrubTo(page: Page, fraction: number): Promise<void> {
  const scrubber = page.getByRole('slider', { name: 'Sewing progress' });
  const { width, height } = (await scrubber.boundingBox())!;
  await scrubber.tap({ position: { x: width * fraction, y: height / 2 } });
}

async function measureHeight(page: Page, color: 'red' | 'blue'): Promise<number> {
  return Math.max((await measureColorExtent(page, color)).height, 0);
}

test.beforeEach(async ({ page }) => {
  await openInViewer(page, THREE_COLOR_FILE);
  await pressButton(page, 'Play');
});

test('playing sews the design to its last stitch', async ({ page }) => {
  await pressButton(page, /^Speed/);
  await expect(page.getByText('Stitch 202 of 202')).toBeVisible();
  await expect.poll(() => measureHeight(page, 'blue')).toBeGreaterThan(MIN_SQUARE_HEIGHT);
});

test('scrubbing back removes the later stitches', async ({ page }) => {
  await scrubTo(page, 0.99);
  await expect.poll(() => measureHeight(page, 'blue')).toBeGreaterThan(MIN_SQUARE_HEIGHT);

  await scrubTo(page, 0.25);
  await expect.poll(() => measureHeight(page, 'blue')).toBe(0);
  expect(await measureHeight(page, 'red')).toBeCloseTo(45, -1);
});

test('zooming works while the player is open', async ({ page }) => {
  await scrubTo(page, 0.5);
  await pinchCanvas(page, await getCanvasCenter(page), 300, 100);
  await expect.poll(() => measureHeight(page, 'red')).toBeLessThan(0.7 * MIN_SQUARE_HEIGHT);
  expect(await measureHeight(page, 'red')).toBeGreaterThan(0.3 * MIN_SQUARE_HEIGHT);
});

test('Done shows the whole design again', async ({ page }) => {
  await scrubTo(page, 0.1);
  await expect.poll(() => measureHeight(page, 'blue')).toBe(0);

  await pressButton(page, 'Done');
  await expect.poll(() => measureHeight(page, 'blue')).toBeGreaterThan(MIN_SQUARE_HEIGHT);
});
