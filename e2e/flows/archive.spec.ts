import { createZipFile } from '../../dev/fixtures/archiveFixtures';
import { createDesignFile, createTextFile } from '../../dev/fixtures/designFixtures';
import { openInViewer, pickFiles, pressButton } from '../support/appActions';
import { expect, test } from '../support/previewTest';

test('a ZIP of one design in several formats opens in the Viewer', async ({ page }) => {
  const files = ['DST', 'PES', 'JEF'].map((format) => createDesignFile(`${format}/Rose.${format}`));

  await openInViewer(page, createZipFile('rose.zip', files));

  await expect(page.getByRole('heading', { name: 'Rose.PES' })).toBeVisible();
});

test('the chosen designs of a purchased ZIP reach the Library', async ({ page }) => {
  await pickFiles(
    page,
    createZipFile('order.zip', [
      createDesignFile('4x4/Röschen.PES'),
      createDesignFile('5x7/Röschen.PES', { widthMm: 120 }),
      createTextFile('__MACOSX/4x4/._Röschen.PES'),
      createTextFile('Color chart.pdf'),
      createZipFile('bonus.zip', [createDesignFile('leaf.dst')]),
    ]),
  );

  await page.getByRole('checkbox', { name: /^leaf/ }).click();
  await pressButton(page, 'Add 2 designs');

  await expect(page.getByTestId('design-card')).toHaveText([
    /^Röschen \(40\.0 × 30\.0 mm\)\.PES/,
    /^Röschen \(120\.0 × 30\.0 mm\)\.PES/,
  ]);
});

test('a long list renders thumbnails for the rows near the screen only', async ({ page }) => {
  const files = Array.from({ length: 100 }, (_, index) => createDesignFile(`${index}.dst`));

  await pickFiles(page, createZipFile('alphabet.zip', files));

  await expect(page.getByTestId('archive-thumbnail').nth(5)).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(30);
});
