import { getSizeMm } from '@tambour/pattern';

import { createDesignFile } from '../../dev/fixtures/designFixtures';
import {
  captureDownload,
  openInViewer,
  pressButton,
  readSampleFile,
  selectMenuItem,
} from '../support/appActions';
import { expect, test } from '../support/previewTest';
import { listNeedlePoints, readPattern } from '../support/readPattern';

const BUTTERFLY_DST = createDesignFile(
  'butterfly.dst',
  readPattern(readSampleFile('butterfly.pes')),
);
/** One for each step of the design. */
const COLOR_NAMES = ['Red', 'Orange', 'Yellow', 'Black', 'Blue', 'White', 'Green'];
/** The nearest colors of Janome's palette to those. Only White is exact. */
const JANOME_COLOR_NAMES = [
  'Cardinal Red',
  'Honey Dew',
  'Sunflower',
  'Black',
  'Ocean Blue',
  'White',
  'Green',
];

test('a digitizer recolors and checks a DST, then exports it turned as JEF', async ({ page }) => {
  const statusStrip = page.getByTestId('status-strip');

  await test.step('replace the assumed colors', async () => {
    await openInViewer(page, BUTTERFLY_DST);
    await expect(statusStrip).toContainText('Assumed colors');
    await pressButton(page, 'Info');
    await pressButton(page, 'Set colors');
    for (const [index, name] of COLOR_NAMES.entries()) {
      if (index > 0) await pressButton(page, 'Next step');
      await page.getByRole('radio', { name, exact: true }).click();
    }
    await pressButton(page, 'Save colors');
    await expect(page.getByRole('button', { name: /^Step \d, .*Your color/ })).toHaveCount(7);
  });

  await test.step('check the stitches', async () => {
    await pressButton(page, /^Check the stitches/);
    await expect(page.getByText('Nothing unusual found')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(statusStrip).not.toContainText('Assumed colors');
  });

  await test.step('match the colors to Madeira', async () => {
    await pressButton(page, 'Match Colors');
    await pressButton(page, 'Choose charts');
    await page.getByRole('checkbox', { name: /^Madeira Polyneon,/ }).click();
    await pressButton(page, 'Use 1 chart');
    await pressButton(page, 'Find matches');
    await expect(page.getByRole('button', { name: /^Step \d, .*Madeira Polyneon/ })).toHaveCount(7);
    await pressButton(page, 'Save matches');
    await pressButton(page, 'Done');
  });

  await test.step('move through the player', async () => {
    await pressButton(page, 'Play');
    await pressButton(page, 'Pause');
    await pressButton(page, 'Next color');
    await expect(page.getByText(/^Step \d of 7 · \d{4} /)).toBeVisible();
    await pressButton(page, 'Done');
  });

  await test.step('turn the design and export a JEF', async () => {
    await selectMenuItem(page, 'Turn 90°');
    await expect(statusStrip).toContainText('66.4 × 95.2 mm');
    await pressButton(page, 'Export');
    await page.getByRole('radio', { name: /^JEF,/ }).click();
    await expect(
      page.getByText('6 colors will look different on your machine').first(),
    ).toBeVisible();
    const file = await captureDownload(page, () => pressButton(page, 'Export JEF'));

    const pattern = readPattern(file);
    // With y pointing down, a clockwise quarter turn maps (x, y) to (-y, x).
    const expectedPoints = listNeedlePoints(readPattern(BUTTERFLY_DST)).map(({ x, y }) => ({
      x: 0 - y,
      y: x,
    }));
    expect(file.name).toBe('butterfly.jef');
    expect(getSizeMm(pattern.bounds)).toEqual({ widthMm: 66.4, heightMm: 95.2 });
    expect(listNeedlePoints(pattern)).toEqual(expectedPoints);
    expect(pattern.threads.map(({ name }) => name)).toEqual(JANOME_COLOR_NAMES);
  });
});
