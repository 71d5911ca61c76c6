import { createDesignFile } from '../../dev/fixtures/designFixtures';
import { createEmbFile } from '../../dev/fixtures/previewOnlyFixtures';
import { readSampleFile } from '../support/appActions';
import { captureState } from '../support/captureState';
import { test } from '../support/previewTest';
import { openWorksheet, showTemplate } from '../support/worksheetActions';

test('worksheet', async ({ page }) => {
  await openWorksheet(page, readSampleFile('butterfly.pes'));
  await captureState(page, 'worksheet');
  await showTemplate(page);
  await captureState(page, 'worksheet-template');
});

test('worksheet with a tiled template', async ({ page }) => {
  await openWorksheet(page, createDesignFile('table runner.pes', { widthMm: 300, heightMm: 280 }));
  await showTemplate(page);
  await captureState(page, 'worksheet-template-tiled');
});

test('worksheet of a preview-only design', async ({ page }) => {
  await openWorksheet(page, createEmbFile('rose.emb'));
  await captureState(page, 'worksheet-preview-only');
});
