import { expect, type Page } from '@playwright/test';
import { getPageSize, type PaperSize } from '@tambour/worksheet';

import type { FixtureFile } from '../../dev/fixtures/designFixtures';
import { openInViewer, pressButton } from './appActions';
import { readPdf, type PdfPage } from './readPdf';

/** Imports the file, opens its worksheet and returns the HTML that the preview shows. */
export async function openWorksheet(page: Page, file: FixtureFile): Promise<string> {
  await openInViewer(page, file);
  return showWorksheet(page);
}

/** From the Viewer: opens the worksheet and returns the HTML that the preview shows. */
export async function showWorksheet(page: Page): Promise<string> {
  await pressButton(page, 'Worksheet');
  return (await page.getByTitle('Preview of the worksheet').getAttribute('srcdoc')) ?? '';
}

/** Prints as expo-print does: at a given paper size, without margins or background graphics. */
export async function printHtml(
  page: Page,
  html: string,
  paperSize: PaperSize,
): Promise<PdfPage[]> {
  const { width, height } = getPageSize(paperSize);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ width: `${width / 72}in`, height: `${height / 72}in` });
  await printPage.close();
  return readPdf(bytes);
}

export async function showTemplate(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Actual size' }).click();
  await expect(page.getByTitle('Preview of the template')).toBeVisible();
}
