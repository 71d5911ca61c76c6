import type { Locator, Page } from '@playwright/test';

import { createDesignFile } from '../../dev/fixtures/designFixtures';
import { openInViewer, pressButton } from '../support/appActions';
import { measureColorFraction } from '../support/measureColorFraction';
import { expect, test } from '../support/previewTest';

const CREAM_HEX = '#F1E8D4';
const DENIM_HEX = '#34496B';
/** The rest is the design, a thin rectangle, and the rounded corners of a thumbnail. */
const MIN_FABRIC_FRACTION = 0.8;

async function expectFabric(locator: Locator, fabricHex: string): Promise<void> {
  await expect
    .poll(() => measureColorFraction(locator, fabricHex))
    .toBeGreaterThan(MIN_FABRIC_FRACTION);
}

async function chooseDenim(page: Page): Promise<void> {
  await pressButton(page, 'Fabric');
  await page.getByRole('radio', { name: 'Denim' }).click();
  await pressButton(page, 'Done');
}

test.beforeEach(({ page }) => openInViewer(page, createDesignFile('rose.pes')));

test('acceptance 10: Denim changes the background, also after a reload', async ({ page }) => {
  const canvas = page.getByTestId('design-canvas');
  await expectFabric(canvas, CREAM_HEX);

  await chooseDenim(page);
  await expectFabric(canvas, DENIM_HEX);

  await page.reload();
  await page.getByText('rose.pes').click();
  await expectFabric(canvas, DENIM_HEX);
});

test('the thumbnail is redrawn on the chosen fabric', async ({ page }) => {
  const thumbnail = page.getByTestId('design-thumbnail');
  await pressButton(page, 'Back');
  await expectFabric(thumbnail, CREAM_HEX);

  await page.getByText('rose.pes').click();
  await chooseDenim(page);
  await pressButton(page, 'Back');

  await expectFabric(thumbnail, DENIM_HEX);
});
