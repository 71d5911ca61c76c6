import type { Page } from '@playwright/test';

import { createDesignFile } from '../../dev/fixtures/designFixtures';
import { pickFiles, pressButton, waitForThumbnails } from '../support/appActions';
import { expect, test } from '../support/previewTest';

async function pickTwoDesigns(page: Page): Promise<void> {
  await pickFiles(
    page,
    createDesignFile('rose.pes'),
    createDesignFile('tulip.jef', { widthMm: 60 }),
  );
  await waitForThumbnails(page, 2);
}

async function swipeTopRow(page: Page): Promise<void> {
  const box = await page.getByTestId('design-card').first().boundingBox();
  if (box === null) throw new Error('The top row is not visible.');
  await page.mouse.move(box.x + box.width - 20, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + 60, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}

test('the preview keeps its Library across a reload', async ({ page }) => {
  await pickTwoDesigns(page);

  await page.reload();

  await expect(page.getByTestId('design-card')).toHaveText([/tulip\.jef/, /rose\.pes/]);
  await waitForThumbnails(page, 2);
});

test('a swipe deletes a row and Undo restores it', async ({ page }) => {
  await pickTwoDesigns(page);

  await swipeTopRow(page);
  await expect(page.getByTestId('design-card')).toHaveText([/rose\.pes/]);

  await pressButton(page, 'Undo');
  await expect(page.getByTestId('design-card')).toHaveText([/tulip\.jef/, /rose\.pes/]);
});

test('a long press renames a row', async ({ page }) => {
  await pickTwoDesigns(page);

  await page.getByTestId('design-card').first().hover();
  await page.mouse.down();
  await expect(page.getByRole('heading', { name: 'Rename design' })).toBeVisible();
  await page.mouse.up();
  await page.getByLabel('Name', { exact: true }).fill('Spring tulip');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('design-card')).toHaveText([/Spring tulip/, /rose\.pes/]);
});
