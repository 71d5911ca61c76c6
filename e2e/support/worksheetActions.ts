import { expect, type Page } from '@playwright/test';

import type { FixtureFile } from '../../dev/testing/designFixtures';
import { openInViewer, pressButton } from './appActions';

/** Imports the file, opens its worksheet and returns the HTML that the preview shows. */
export async function openWorksheet(page: Page, file: FixtureFile): Promise<string> {
  await openInViewer(page, file);
  await pressButton(page, 'Worksheet');
  return (await page.getByTitle('Preview of the worksheet').getAttribute('srcdoc')) ?? '';
}

export async function showTemplate(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Actual size' }).click();
  await expect(page.getByTitle('Preview of the template')).toBeVisible();
}
