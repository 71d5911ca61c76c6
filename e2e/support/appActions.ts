import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FixtureFile } from '../../dev/fixtures/designFixtures';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/samples');

export function readSampleFile(
  name: 'floral-wreath.pes' | 'butterfly.pes' | 'quilt-block.pes',
): FixtureFile {
  return { name, bytes: readFileSync(path.join(SAMPLE_DIRECTORY, name)) };
}

/** Pages below the top one stay in the DOM, so the last match is the topmost. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function selectMenuItem(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Menu');
  await page.getByRole('menuitem', { name }).click();
}

export async function pickFiles(page: Page, ...files: FixtureFile[]): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Open file'),
  ]);
  await fileChooser.setFiles(
    files.map(({ name, bytes }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Runs an action that shares or saves a file, which the preview does as a download. */
export async function captureDownload(
  page: Page,
  runAction: () => Promise<void>,
): Promise<FixtureFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), runAction()]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

export async function openInViewer(page: Page, file: FixtureFile): Promise<void> {
  await pickFiles(page, file);
  await expect(page.getByTestId('status-strip')).toBeVisible();
}

export async function waitForThumbnails(page: Page, thumbnailCount: number): Promise<void> {
  await expect(page.getByTestId('design-thumbnail').filter({ visible: true })).toHaveCount(
    thumbnailCount,
  );
}
