import type { Page } from '@playwright/test';

import { createDesignFile } from '../../dev/fixtures/designFixtures';
import { openInViewer, pressButton } from '../support/appActions';
import { selectHoop } from '../support/hoopActions';
import { measureColorFraction } from '../support/measureColorFraction';
import { expect, test } from '../support/previewTest';

const RED_OUTLINE_HEX = '#F0382E';
const GREEN_OUTLINE_HEX = '#1E9E55';
/** An outline covers about 1% of the canvas. */
const MIN_OUTLINE_FRACTION = 0.003;

const BLUE_FILE = createDesignFile('block.pes', {
  widthMm: 110,
  heightMm: 110,
  threadHexes: ['#0000FF'],
});

async function chooseHoop(page: Page, hoopLabel: string): Promise<void> {
  await pressButton(page, 'Hoop');
  await selectHoop(page, hoopLabel);
  await pressButton(page, 'Done');
}

test('acceptance 6: the outline is red in a 100 × 100 mm hoop and green in a 130 × 180 mm one', async ({
  page,
}) => {
  const measureCanvas = (hex: string) =>
    measureColorFraction(page.getByTestId('design-canvas'), hex);
  await openInViewer(page, BLUE_FILE);

  await chooseHoop(page, '4 × 4 in');
  await expect(page.getByText('Design exceeds hoop by 10 × 10 mm')).toBeVisible();
  await expect.poll(() => measureCanvas(RED_OUTLINE_HEX)).toBeGreaterThan(MIN_OUTLINE_FRACTION);
  expect(await measureCanvas(GREEN_OUTLINE_HEX)).toBe(0);

  await chooseHoop(page, '5 × 7 in');
  await expect.poll(() => measureCanvas(GREEN_OUTLINE_HEX)).toBeGreaterThan(MIN_OUTLINE_FRACTION);
  expect(await measureCanvas(RED_OUTLINE_HEX)).toBe(0);
});

test('the hoop sheet opens with the chosen hoop in view', async ({ page }) => {
  await openInViewer(page, BLUE_FILE);
  await chooseHoop(page, 'Royal 360 × 200');

  await pressButton(page, 'Hoop');

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
});
