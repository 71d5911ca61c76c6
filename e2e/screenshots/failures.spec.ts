import type { Page } from '@playwright/test';

import { createDesignFile } from '../../dev/fixtures/designFixtures';
import { openInViewer, pressButton, waitForThumbnails } from '../support/appActions';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/previewTest';

/** Stores one design, then restarts the preview without one of its two IndexedDB databases. */
async function restartWithout(
  page: Page,
  databaseName: 'documents' | 'keyval-store',
): Promise<void> {
  await openInViewer(page, createDesignFile('rose.pes'));
  await pressButton(page, 'Back');
  await waitForThumbnails(page, 1);
  await page.addInitScript((name) => indexedDB.deleteDatabase(name), databaseName);
  await page.reload();
}

test('missing source copy', async ({ page }) => {
  await restartWithout(page, 'documents');
  await expect(page.getByText('File missing')).toBeVisible();
  await captureState(page, 'failure-missing-row');

  await page.getByText('File missing').click();
  await expect(page.getByText("This design's file is missing")).toBeVisible();
  await captureState(page, 'failure-missing-viewer');
});

test('lost database', async ({ page }) => {
  await restartWithout(page, 'keyval-store');
  await expect(page.getByText("Couldn't open your Library")).toBeVisible();
  await captureState(page, 'failure-storage');
});
