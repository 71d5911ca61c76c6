import { getSizeMm } from '@tambour/pattern';

import { createZipFile } from '../../dev/fixtures/archiveFixtures';
import { createDesignFile, createTextFile } from '../../dev/fixtures/designFixtures';
import { captureDownload, pickFiles, pressButton, readSampleFile } from '../support/appActions';
import { selectHoop } from '../support/hoopActions';
import { expect, test } from '../support/previewTest';
import { listNeedlePoints, readPattern } from '../support/readPattern';

const BUTTERFLY = readPattern(readSampleFile('butterfly.pes'));
const WREATH = readPattern(readSampleFile('floral-wreath.pes'));
const ORDER_ZIP = createZipFile('order.zip', [
  createDesignFile('4x4/Butterfly.vp3', BUTTERFLY),
  createDesignFile('4x4/Butterfly.dst', BUTTERFLY),
  createDesignFile('5x7/Floral wreath.vp3', WREATH),
  createTextFile('Read me.txt'),
]);
/** The nearest colors of Brother's palette to the wreath's greens, pinks, blue, white and gold. */
const BROTHER_COLOR_NAMES = [
  'Seacrest',
  'Emerald Green',
  'Salmon Pink',
  'Amber Red',
  'Amber Red',
  'Sky Blue',
  'White',
  'Pumpkin',
];

test('a hobbyist takes a design from a ZIP to a Brother machine', async ({ page }) => {
  await test.step('check the ZIP against My hoops and add its designs', async () => {
    await pickFiles(page, ORDER_ZIP);
    await pressButton(page, 'Check hoop fit');
    await page.getByRole('checkbox', { name: /^4 × 4 in,/ }).click();
    await page.getByRole('checkbox', { name: /^5 × 7 in,/ }).click();
    await pressButton(page, 'Done');
    await expect(page.getByRole('checkbox')).toHaveText([
      /^Butterfly.*Fits 4 × 4 in/,
      /^Floral wreath.*Fits 5 × 7 in/,
    ]);
    await pressButton(page, 'Add 2 designs');
    await pressButton(page, /^Floral wreath\.vp3,/);
  });

  await test.step('switch from a hoop that is too small', async () => {
    await pressButton(page, 'Hoop');
    await selectHoop(page, '4 × 4 in');
    await pressButton(page, 'Done');
    await expect(page.getByText('Design exceeds hoop by 15.8 × 11.3 mm')).toBeVisible();
    await pressButton(page, 'Use my 5 × 7 in');
    await expect(page.getByTestId('status-strip')).toContainText('Fits 5 × 7 in');
  });

  await test.step('match the colors to My threads', async () => {
    await pressButton(page, 'Match Colors');
    await page.getByRole('radio', { name: 'My threads' }).click();
    await pressButton(page, 'Add my threads');
    await pressButton(page, 'Add from a chart');
    await page.getByLabel('Search brands').fill('Brother Embroidery');
    await pressButton(page, /^Brother Embroidery,/);
    await pressButton(page, 'Select all');
    await pressButton(page, 'Done');
    await expect(page.getByRole('heading', { name: 'My threads' })).toBeVisible();
    await pressButton(page, 'Done');
    await pressButton(page, 'Find matches');
    await expect(page.getByRole('button', { name: /^Step \d, .*Brother Embroidery/ })).toHaveCount(
      8,
    );
    await pressButton(page, 'Save matches');
    await pressButton(page, 'Done');
  });

  await test.step('save a PES', async () => {
    await pressButton(page, 'Export');
    await pressButton(page, /^My machine/);
    await page.getByRole('radio', { name: /^Brother/ }).click();
    await pressButton(page, 'Back');
    await expect(
      page.getByText(/colors will look different on your machine$/).first(),
    ).toBeVisible();
    const file = await captureDownload(page, () =>
      pressButton(page, 'Save to folder or USB drive'),
    );

    const pattern = readPattern(file);
    expect(file.name).toBe('Floral_wreath.pes');
    expect(new TextDecoder().decode(file.bytes.subarray(0, 8))).toBe('#PES0001');
    expect(getSizeMm(pattern.bounds)).toEqual({ widthMm: 115.8, heightMm: 111.3 });
    expect(listNeedlePoints(pattern)).toEqual(listNeedlePoints(WREATH));
    expect(pattern.threads.map(({ name }) => name)).toEqual(BROTHER_COLOR_NAMES);
  });

  await test.step('the confirmation leaves the Export button uncovered', async () => {
    const messageBox = (await page.getByRole('alert').last().boundingBox())!;
    const buttonBox = (await page.getByRole('button', { name: 'Export PES' }).boundingBox())!;
    expect(messageBox.y + messageBox.height).toBeLessThan(buttonBox.y);
  });
});
