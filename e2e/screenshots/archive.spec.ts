import { readDesign } from '@tambour/formats';

import { createZipFile } from '../../dev/fixtures/archiveFixtures';
import {
  createDamagedFile,
  createDesignFile,
  createTextFile,
  type FixtureFile,
} from '../../dev/fixtures/designFixtures';
import { createEmbFile } from '../../dev/fixtures/previewOnlyFixtures';
import { pickFiles, pressButton, readSampleFile } from '../support/appActions';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/previewTest';

const LONG_NAME = 'Grandmother’s Flower Garden with Trailing Vines and Borders, final version';

function convertSample(sample: FixtureFile, entryNames: string[]): FixtureFile[] {
  const result = readDesign(new Uint8Array(sample.bytes), sample.name);
  if (result.outcome === 'previewOnly') throw new Error(`${sample.name} has no stitches.`);
  return entryNames.map((name) => createDesignFile(name, result.pattern));
}

test('archive selection', async ({ page }) => {
  const formatNames = ['PES', 'JEF', 'DST', 'EXP', 'VP3', 'XXX'];
  await pickFiles(
    page,
    createZipFile('Spring Garden.zip', [
      ...convertSample(
        readSampleFile('butterfly.pes'),
        formatNames.map((format) => `4x4/Butterfly.${format}`),
      ),
      ...convertSample(readSampleFile('floral-wreath.pes'), [
        '5x7/Floral wreath.pes',
        '5x7/Floral wreath.dst',
      ]),
      { ...readSampleFile('quilt-block.pes'), name: `Bonus/Quilting/Large/${LONG_NAME}.pes` },
      createEmbFile('Wilcom/Oval.EMB'),
      createDamagedFile('Satin frame.dst'),
      createTextFile('5x7/Floral wreath.hus'),
    ]),
  );
  await expect(page.getByTestId('archive-thumbnail')).toHaveCount(5);
  await pressButton(page, 'Check hoop fit');
  await page.getByRole('checkbox', { name: /^4 × 4 in/ }).click();
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: /^Floral wreath/ }).click();
  await page.getByText('Spring Garden.zip').scrollIntoViewIfNeeded();
  await captureState(page, 'archive');

  await pressButton(page, /^Format of Butterfly/);
  await captureState(page, 'archive-format');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Add 4 designs');
  await expect(page.getByText("Couldn't open 1 file")).toBeVisible();
  await captureState(page, 'archive-summary');
});

test('archive progress', async ({ page }) => {
  const files = ['a', 'b', 'c', 'd', 'e'].map((name, index) =>
    createDesignFile(`${name}.dst`, { widthMm: 40 + index }),
  );
  await pickFiles(page, createZipFile('Alphabet.zip', files));
  // Holds the import at its third design, whose hash never arrives.
  await page.evaluate(() => {
    const digest = crypto.subtle.digest.bind(crypto.subtle);
    let callCount = 0;
    crypto.subtle.digest = (...parameters) =>
      ++callCount > 2 ? new Promise(() => undefined) : digest(...parameters);
  });
  await pressButton(page, 'Add 5 designs');
  await expect(page.getByText('Design 3 of 5')).toBeVisible();
  await captureState(page, 'archive-progress');
});
