import type { Page } from '@playwright/test';
import { readDesign } from '@tambour/formats';
import { convertRgbToHex } from '@tambour/pattern';

import { createDesignFile } from '../../dev/fixtures/designFixtures';
import { openInViewer, pressButton, readSampleFile } from '../support/appActions';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/previewTest';

const HUNDRED_HEXES = Array.from({ length: 100 }, (_, index) =>
  convertRgbToHex([(index * 53) % 256, (index * 97) % 256, (index * 29) % 256]),
);

async function checkRow(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('checkbox', { name }).last().click();
}

async function waitForStepPreview(page: Page): Promise<void> {
  await expect(page.getByTestId('step-preview-layer')).toHaveCount(2);
}

test('match colors', async ({ page }) => {
  await openInViewer(page, readSampleFile('butterfly.pes'));
  await pressButton(page, 'Match Colors');
  await captureState(page, 'match-no-chart');

  await pressButton(page, 'Choose charts');
  await checkRow(page, /^Isacord/);
  await captureState(page, 'chart-picker');
  await pressButton(page, 'Use 1 chart');
  await captureState(page, 'match-unmatched');

  await pressButton(page, 'Find matches');
  await pressButton(page, /^Step 2,/);
  await captureState(page, 'match-results');

  await pressButton(page, 'Add charts');
  await checkRow(page, /^Madeira Rayon/);
  await pressButton(page, 'Use 2 charts');
  await captureState(page, 'match-two-charts');
});

test('100 threads with weak matches', async ({ page }) => {
  await openInViewer(page, createDesignFile('rainbow.pes', { threadHexes: HUNDRED_HEXES }));
  await pressButton(page, 'Match Colors');
  await pressButton(page, 'Choose charts');
  await checkRow(page, /^Madeira Polyneon/);
  await pressButton(page, 'Use 1 chart');
  await pressButton(page, 'Find matches');
  await captureState(page, 'match-100-threads');
});

test('assumed colors and recolor', async ({ page }) => {
  const sample = readDesign(readSampleFile('butterfly.pes').bytes, 'butterfly.pes');
  if (sample.outcome === 'previewOnly') throw new Error('butterfly.pes has no stitches.');
  await openInViewer(page, createDesignFile('butterfly.dst', sample.pattern));
  await pressButton(page, 'Match Colors');
  await pressButton(page, 'Choose charts');
  await checkRow(page, /^Isacord/);
  await pressButton(page, 'Use 1 chart');
  await pressButton(page, 'Find matches');
  await captureState(page, 'match-assumed-colors');

  await pressButton(page, 'Set colors');
  await waitForStepPreview(page);
  await captureState(page, 'recolor');

  await page.getByRole('radio', { name: 'Orange', exact: true }).click();
  await pressButton(page, 'Next step');
  await page.getByRole('radio', { name: 'Orange', exact: true }).click();
  await pressButton(page, 'Previous step');
  await page.getByRole('radio', { name: 'Every step of this color' }).click();
  await page.getByLabel('Search code, name or brand').fill('cream');
  await page
    .getByRole('radio', { name: /Cream, Isacord/ })
    .first()
    .click();
  await waitForStepPreview(page);
  await captureState(page, 'recolor-search');
});

test('my threads', async ({ page }) => {
  await openInViewer(page, createDesignFile('frame.pes'));
  await pressButton(page, 'Match Colors');
  await page.getByRole('radio', { name: 'My threads' }).click();
  await captureState(page, 'match-no-owned-threads');

  await pressButton(page, 'Add my threads');
  await captureState(page, 'owned-threads-empty');

  await page.getByLabel('Search code, name or brand').fill('madeira red');
  await checkRow(page, /^1588/);
  await captureState(page, 'owned-threads-search');
  await pressButton(page, 'Clear search');

  await pressButton(page, 'Add from a chart');
  await pressButton(page, /^Isacord/);
  await pressButton(page, 'Select all');
  await captureState(page, 'owned-chart');
  await pressButton(page, 'Done');
  await captureState(page, 'owned-threads');
});
