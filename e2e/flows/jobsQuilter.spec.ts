import {
  captureDownload,
  openInViewer,
  pressButton,
  readSampleFile,
  selectMenuItem,
} from '../support/appActions';
import { measureColorFraction } from '../support/measureColorFraction';
import { expect, test } from '../support/previewTest';
import { readPattern } from '../support/readPattern';
import { RASTER_PIXELS_PER_MM, readPdf, type PdfPage } from '../support/readPdf';
import { printHtml, showTemplate, showWorksheet } from '../support/worksheetActions';

const QUILT_BLOCK = readSampleFile('quilt-block.pes');
const BLOCK_SIDE_MM = 95.8;
const SIZE_TEXT = '3.77 × 3.77 in';
const KHAKI_HEX = '#C3B091';
const LETTER_SIZE = { width: 612, height: 792 };
/** The thread's own width lies outside the needle points. */
const TOLERANCE_MM = 0.8;
/** The template's lines and text are gray, so a pixel with more chroma than this is thread. */
const MIN_THREAD_CHROMA = 50;

/** The width and height of the area that holds thread. */
function measureStitchedSidesMm({ raster: { width, data } }: PdfPage): number[] {
  const [columns, rows] = [new Set<number>(), new Set<number>()];
  for (let index = 0; index < data.length / 4; index++) {
    const channels = data.subarray(4 * index, 4 * index + 3);
    if (Math.max(...channels) - Math.min(...channels) < MIN_THREAD_CHROMA) continue;
    columns.add(index % width);
    rows.add(Math.floor(index / width));
  }
  return [columns, rows].map(
    (positions) => (Math.max(...positions) - Math.min(...positions)) / RASTER_PIXELS_PER_MM,
  );
}

test('a quilter previews a block on Khaki and prints it on Letter, in inches', async ({ page }) => {
  await test.step('put the block on Khaki', async () => {
    await openInViewer(page, QUILT_BLOCK);
    await pressButton(page, 'Fabric');
    await page.getByRole('radio', { name: 'Khaki' }).click();
    await pressButton(page, 'Done');
    await expect
      .poll(() => measureColorFraction(page.getByTestId('design-canvas'), KHAKI_HEX))
      .toBeGreaterThan(0.4);
  });

  await test.step('switch to inches and Letter', async () => {
    await selectMenuItem(page, 'Settings');
    await page.getByRole('radio', { name: 'in', exact: true }).click();
    await page.getByRole('radio', { name: 'Letter' }).click();
    await pressButton(page, 'Back');
    await expect(page.getByTestId('status-strip')).toContainText(SIZE_TEXT);
  });

  await test.step('print the worksheet', async () => {
    const html = await showWorksheet(page);
    await expect(page.getByTitle('Preview of the worksheet')).toBeInViewport({ ratio: 0.9 });

    const pages = await printHtml(page, html, 'Letter');

    expect(pages.map(({ size }) => size)).toEqual([LETTER_SIZE]);
    const threadNames = readPattern(QUILT_BLOCK).threads.map(({ name, hex }) => name ?? hex);
    for (const expectedText of ['quilt-block.pes', SIZE_TEXT, '17,551', ...threadNames]) {
      expect(pages[0].text).toContain(expectedText);
    }
  });

  await test.step('share the actual-size template', async () => {
    await showTemplate(page);
    const { bytes } = await captureDownload(page, () => pressButton(page, 'Share PDF'));

    const pages = await readPdf(bytes);

    expect(pages.map(({ size }) => size)).toEqual([LETTER_SIZE]);
    expect(pages[0].text).toContain(SIZE_TEXT);
    for (const sideMm of measureStitchedSidesMm(pages[0])) {
      expect(Math.abs(sideMm - BLOCK_SIDE_MM)).toBeLessThan(TOLERANCE_MM);
    }
  });
});
