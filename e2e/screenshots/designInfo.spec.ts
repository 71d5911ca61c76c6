import { createDamagedFile, createDesignFile } from '../../dev/fixtures/designFixtures';
import { STITCH_CHECK_FILE, PREVIEW_ONLY_FILE } from '../../dev/fixtures/inspectionFixtures';
import {
  openInViewer,
  pressButton,
  readSampleFile,
  waitForThumbnails,
} from '../support/appActions';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/previewTest';

const METADATA_FILE = createDesignFile('garden border.pes', {
  threadHexes: ['#B03060', '#B03060', '#2E8B57'],
  metadata: { name: 'Garden border', category: 'Borders', comments: 'Use a cut-away stabilizer.' },
});

test('design info', async ({ page }) => {
  await openInViewer(page, readSampleFile('butterfly.pes'));
  await pressButton(page, 'Info');
  await waitForThumbnails(page, 1);
  await captureState(page, 'info');
});

test('design info states', async ({ page }) => {
  await openInViewer(page, METADATA_FILE);
  await pressButton(page, 'Info');
  await pressButton(page, /^Check the stitches/);
  await expect(page.getByText('Nothing unusual found')).toBeVisible();
  await page.getByText('Use a cut-away stabilizer.').scrollIntoViewIfNeeded();
  await captureState(page, 'info-metadata');

  for (const [stateName, file] of [
    ['info-damaged', createDamagedFile('cut short.dst')],
    ['info-preview-only', PREVIEW_ONLY_FILE],
  ] as const) {
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openInViewer(page, file);
    await pressButton(page, 'Info');
    await captureState(page, stateName);
  }
});

test('stitch check', async ({ page }) => {
  await openInViewer(page, STITCH_CHECK_FILE);
  await pressButton(page, 'Info');
  await pressButton(page, /^Check the stitches/);
  await expect(page.getByText('1 dense spot')).toBeVisible();
  await captureState(page, 'info-stitch-check');
  await pressButton(page, 'Show on design: 2 long stitches');
  await captureState(page, 'info-stitch-check-markers');
});
