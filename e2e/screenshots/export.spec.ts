import type { Page } from '@playwright/test';

import { createDamagedFile, createDesignFile } from '../../dev/fixtures/designFixtures';
import { PREVIEW_ONLY_FILE } from '../../dev/fixtures/inspectionFixtures';
import { openInViewer, pressButton } from '../support/appActions';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/previewTest';

const THREAD_HEXES = ['#C2410C', '#3F6212', '#7E22CE'];

async function selectRadio(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('radio', { name }).last().click();
}

async function scrollToEnd(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Send original file' }).scrollIntoViewIfNeeded();
}

test('export', async ({ page }) => {
  await openInViewer(page, createDesignFile('cat-60mm.pes', { threadHexes: THREAD_HEXES }));
  await pressButton(page, 'Export');
  await expect(page.getByText('Nothing to convert')).toBeVisible();
  await captureState(page, 'export-unchanged');

  await selectRadio(page, /^DST/);
  await captureState(page, 'export');

  await page.getByRole('button', { name: /My machine/ }).click();
  await selectRadio(page, /^Janome/);
  await captureState(page, 'machine');
  await pressButton(page, 'Back');

  await page.getByLabel('File name').fill('Käthe’s cat (small)');
  await scrollToEnd(page);
  await captureState(page, 'export-options');
});

test('export of a large design', async ({ page }) => {
  await openInViewer(page, createDesignFile('jacket back.vp3', { widthMm: 420, heightMm: 240 }));
  await pressButton(page, 'Export');
  await selectRadio(page, /^JEF/);
  await page.getByRole('button', { name: 'Use DST' }).scrollIntoViewIfNeeded();
  await captureState(page, 'export-large-jef');

  await selectRadio(page, /^PES,/);
  await captureState(page, 'export-refused');
});

test('export of a damaged design', async ({ page }) => {
  await openInViewer(page, createDamagedFile('cut short.dst'));
  await pressButton(page, 'Export');
  await expect(page.getByRole('button', { name: 'Export incomplete design' })).toBeVisible();
  await captureState(page, 'export-damaged');
});

test('export of a preview-only design', async ({ page }) => {
  await openInViewer(page, PREVIEW_ONLY_FILE);
  await pressButton(page, 'Export');
  await expect(page.getByRole('button', { name: 'Send original file' })).toBeVisible();
  await captureState(page, 'export-preview-only');
});
