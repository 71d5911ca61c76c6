import {
  createDamagedFile,
  createDesignFile,
  createTextFile,
} from '../../dev/fixtures/designFixtures';
import { pickFiles, pressButton, waitForThumbnails } from '../support/appActions';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/previewTest';

const LONG_NAME = `${'Grandmother’s Flower Garden with Trailing Vines 6x10 '.repeat(2)}final v2.pes`;

test('library', async ({ page }) => {
  await captureState(page, 'library-empty');

  await pressButton(page, 'Try a sample design');
  await expect(page.getByTestId('status-strip')).toBeVisible();
  await captureState(page, 'viewer');
  await pressButton(page, 'Menu');
  await captureState(page, 'viewer-menu');
  await page.getByRole('menuitem', { name: 'Rename' }).click();
  await captureState(page, 'rename');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await waitForThumbnails(page, 3);
  await captureState(page, 'library');

  await pickFiles(
    page,
    createDesignFile(LONG_NAME),
    createDamagedFile('cut short.dst'),
    createTextFile('notes.dst'),
  );
  await expect(page.getByText("Couldn't open 1 file")).toBeVisible();
  await captureState(page, 'library-import-failures');
  await pressButton(page, 'OK');
  await waitForThumbnails(page, 5);
  await captureState(page, 'library-overflow');

  await page.getByLabel('Search designs').fill('unicorn');
  await captureState(page, 'library-no-results');
  await pressButton(page, 'Show all designs');

  await page.getByText('cut short.dst').click();
  await expect(page.getByText('File may be damaged.')).toBeVisible();
  await captureState(page, 'viewer-damaged');
});
