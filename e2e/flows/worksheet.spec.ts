import { convertRgbToHex } from '@tambour/pattern';
import { createWorksheet } from '@tambour/worksheet';

import { createDesignFile } from '../../dev/fixtures/designFixtures';
import { createRows, createWorksheetInput, SQUARE_HOOP } from '../../dev/fixtures/printoutFixtures';
import { pressButton } from '../support/appActions';
import { expect, test } from '../support/previewTest';
import type { PdfPage } from '../support/readPdf';
import { openWorksheet, printHtml } from '../support/worksheetActions';

const PAPERS = [
  { paperSize: 'A4', locale: 'en-GB', sizeText: '40.0 × 30.0 mm', width: 595, height: 842 },
  { paperSize: 'Letter', locale: 'en-US', sizeText: '1.57 × 1.18 in', width: 612, height: 792 },
] as const;

function listThreadHexes(threadCount: number): string[] {
  return Array.from({ length: threadCount }, (_, index) => convertRgbToHex([4 * index, 90, 200]));
}

/** The number of pixels of each color, keyed by hex value. */
function countPixelsByHex({ raster: { data } }: PdfPage): Map<string, number> {
  const counts = new Map<number, number>();
  for (let offset = 0; offset < data.length; offset += 4) {
    const color = (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
    counts.set(color, (counts.get(color) ?? 0) + 1);
  }
  return new Map(
    [...counts].map(([color, count]) => [
      convertRgbToHex([color >> 16, (color >> 8) & 0xff, color & 0xff]),
      count,
    ]),
  );
}

/** A swatch is at least 4 × 2.5 mm. */
const MIN_SWATCH_PIXEL_COUNT = 1000;

for (const { paperSize, locale, sizeText, width, height } of PAPERS) {
  test.describe(`on ${paperSize}`, () => {
    test.use({ locale });

    for (const threadCount of [1, 13, 60]) {
      test(`a worksheet of ${threadCount} threads prints on one page`, async ({ page }) => {
        const threadHexes = listThreadHexes(threadCount);
        const html = await openWorksheet(page, createDesignFile('rose.pes', { threadHexes }));

        const pages = await printHtml(page, html, paperSize);

        expect(pages.map(({ size }) => size)).toEqual([{ width, height }]);
        const [{ text, imageSidesPx }] = pages;
        expect(imageSidesPx).toEqual([2048]);
        const stitchCountText = (101 * threadCount).toLocaleString('en-US');
        for (const expectedText of ['rose.pes', sizeText, stitchCountText, ...threadHexes]) {
          expect(text).toContain(expectedText);
        }
        const pixelCounts = countPixelsByHex(pages[0]);
        const hasSwatch = (hex: string) => (pixelCounts.get(hex) ?? 0) > MIN_SWATCH_PIXEL_COUNT;
        expect(threadHexes.filter(hasSwatch)).toEqual(threadHexes);
      });
    }
  });
}

test('markup, quotes and other scripts in the name and author print as text', async ({ page }) => {
  const name = `<script>"Роза" & '桜'.pes`;
  const author = `<script>alert("O'Neil")</script>`;
  const html = await openWorksheet(page, createDesignFile(name, { metadata: { author } }));

  const [{ text }] = await printHtml(page, html, 'A4');

  expect(text).toContain(`<script>"Роза" & '`);
  expect(text).toContain(`By ${author}`);
  expect(html).toContain('桜');
});

test('the fullest page of each layout clips nothing on Letter', async ({ page }) => {
  for (const rowCount of [14, 30, 51, 69, 102, 147]) {
    const { html, pageCount } = createWorksheet(
      createWorksheetInput({
        paperSize: 'Letter',
        title: 'Grandmother’s Flower Garden '.repeat(9),
        metadata: { author: 'Ann' },
        warning: 'File may be damaged.',
        rotationDegrees: 90,
        hoop: { ...SQUARE_HOOP, verdictText: 'exceeds by 110.5 × 100.5 mm' },
        rows: createRows(rowCount, { matchHex: '#EE0000', notes: ['File: Brother 800 Red'] }),
        footnotes: ['Assumed colors are guesses: the file doesn’t store them.'],
      }),
    );
    await page.emulateMedia({ media: 'print' });
    await page.setContent(html);

    const overflowHeights = await page
      .locator('.page, .overview')
      .evaluateAll((boxes) => boxes.map((box) => box.scrollHeight - box.clientHeight));
    expect(Math.max(...overflowHeights), `${rowCount} rows`).toBe(0);
    expect(await printHtml(page, html, 'Letter')).toHaveLength(pageCount);
  }
});

test('the preview sends Share PDF to the print dialog instead of downloading HTML', async ({
  page,
}) => {
  const downloadNames: string[] = [];
  page.on('download', (download) => downloadNames.push(download.suggestedFilename()));
  await openWorksheet(page, createDesignFile('rose.pes'));

  await pressButton(page, 'Share PDF');

  await expect(page.locator('iframe[name="print-frame"]')).toHaveAttribute('srcdoc', /rose\.pes/);
  expect(downloadNames).toEqual([]);
});
