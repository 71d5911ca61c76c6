import type { Page } from '@playwright/test';

import { createDesignFile, type FixtureFile } from '../../dev/fixtures/designFixtures';
import { captureDownload, pressButton } from '../support/appActions';
import { expect, test } from '../support/previewTest';
import { RASTER_PIXELS_PER_MM, readPdf, type PdfPage } from '../support/readPdf';
import { openWorksheet, showTemplate } from '../support/worksheetActions';

const TOLERANCE_MM = 0.3;

async function shareTemplate(page: Page, file: FixtureFile): Promise<PdfPage[]> {
  await openWorksheet(page, file);
  await showTemplate(page);
  const { bytes } = await captureDownload(page, () => pressButton(page, 'Share PDF'));
  return readPdf(bytes);
}

/** The distance between the centers of the first and last run of `positions`, which ascend. */
function measureSpanMm(positions: number[]): number {
  const middle = (positions[0] + positions[positions.length - 1]) / 2;
  const getMean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
  const spanPx =
    getMean(positions.filter((position) => position > middle)) -
    getMean(positions.filter((position) => position < middle));
  return spanPx / RASTER_PIXELS_PER_MM;
}

/** Measures a red rectangle between its stitch lines, on scan lines that miss the crosshair. */
function measureRedRectangle({ raster }: PdfPage): { widthMm: number; heightMm: number } {
  const { width, height, data } = raster;
  const isRed = (x: number, y: number) => {
    const offset = 4 * (y * width + x);
    return data[offset] - data[offset + 1] > 80;
  };
  const scanX = Math.round(width / 2) + 20 * RASTER_PIXELS_PER_MM;
  const scanY = Math.round(height / 2) + 20 * RASTER_PIXELS_PER_MM;
  return {
    widthMm: measureSpanMm([...Array(width).keys()].filter((x) => isRed(x, scanY))),
    heightMm: measureSpanMm([...Array(height).keys()].filter((y) => isRed(scanX, y))),
  };
}

test('a 100 mm design measures 100 mm in the rasterized template', async ({ page }) => {
  const pages = await shareTemplate(
    page,
    createDesignFile('square.pes', { widthMm: 100, heightMm: 100 }),
  );

  const { widthMm, heightMm } = measureRedRectangle(pages[0]);
  expect(pages).toHaveLength(1);
  expect(Math.abs(widthMm - 100)).toBeLessThan(TOLERANCE_MM);
  expect(Math.abs(heightMm - 100)).toBeLessThan(TOLERANCE_MM);
});

test('each page of a tiled template has the name, its label and the instructions', async ({
  page,
}) => {
  const name = '<script>"Роза".pes';
  const pages = await shareTemplate(page, createDesignFile(name, { widthMm: 300, heightMm: 100 }));

  expect(pages).toHaveLength(2);
  pages.forEach(({ text }, index) => {
    for (const expectedText of [name, `Page ${index + 1} of 2`, 'Print at 100%', '50 mm', '2 in']) {
      expect(text).toContain(expectedText);
    }
  });
});
