import { createEmbFile } from '../../dev/fixtures/previewOnlyFixtures';
import { openInViewer, pressButton, waitForThumbnails } from '../support/appActions';
import { captureState } from '../support/captureState';
import { test } from '../support/previewTest';

test('preview-only design', async ({ page }) => {
  await openInViewer(page, createEmbFile('Oval badge.EMB'));
  await captureState(page, 'preview-only-viewer');

  await pressButton(page, 'Back');
  await waitForThumbnails(page, 1);
  await captureState(page, 'preview-only-library');
});
