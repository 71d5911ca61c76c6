import { openInViewer, pressButton, readSampleFile } from '../support/appActions';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/previewTest';

test('fabric sheet', async ({ page }) => {
  await openInViewer(page, readSampleFile('quilt-block.pes'));
  await pressButton(page, 'Fabric');
  await page.getByRole('radio', { name: 'Denim' }).click();
  await expect(page.getByTestId('fabric-weave')).toHaveCount(8);
  await captureState(page, 'fabric-sheet');

  await page.getByLabel('Custom color').fill('9cb');
  await page.getByLabel('Custom color').fill('9cbz');
  await captureState(page, 'fabric-sheet-invalid');
});
