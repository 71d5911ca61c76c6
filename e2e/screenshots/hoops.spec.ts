import { createDamagedFile } from '../../dev/fixtures/designFixtures';
import { OVERSIZE_FILE, WIDE_FILE } from '../../dev/fixtures/inspectionFixtures';
import { openInViewer, pressButton, selectMenuItem } from '../support/appActions';
import { captureState } from '../support/captureState';
import { selectHoop } from '../support/hoopActions';
import { expect, test } from '../support/previewTest';

test('hoop sheet and verdicts', async ({ page }) => {
  await openInViewer(page, WIDE_FILE);
  await pressButton(page, 'Hoop');
  await selectHoop(page, '4 × 4 in');
  await captureState(page, 'hoop-sheet');
  await selectHoop(page, '5 × 7 in');
  await pressButton(page, 'Done');
  await captureState(page, 'hoop-fits-if-turned');

  await pressButton(page, 'Hoop');
  await selectHoop(page, 'Large Oval');
  await pressButton(page, 'Done');
  await captureState(page, 'hoop-approximate');
  await pressButton(page, 'Hoop');
  await captureState(page, 'hoop-sheet-reopened');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await openInViewer(page, createDamagedFile('cut short.dst'));
  await pressButton(page, 'Hoop');
  await selectHoop(page, '4 × 4 in');
  await captureState(page, 'hoop-sheet-unconfirmed');
});

test('owned and custom hoops', async ({ page }) => {
  await openInViewer(page, OVERSIZE_FILE);
  await pressButton(page, 'Hoop');
  await selectHoop(page, '4 × 4 in');
  await pressButton(page, 'Add my hoops');
  await page.getByRole('checkbox', { name: /^5 × 7 in,/ }).click();

  await pressButton(page, 'Add a custom hoop');
  await page.getByLabel('Width').fill('4');
  await page.getByLabel('Height').fill('4');
  await pressButton(page, 'Save hoop');
  await captureState(page, 'hoop-form-errors');
  await pressButton(page, 'Use 100 × 100 mm');
  await page.getByLabel('Name', { exact: true }).fill('Magnetic');
  await pressButton(page, 'Save hoop');
  await expect(page.getByText('Custom hoops')).toBeVisible();
  await captureState(page, 'hoops-owned');

  await pressButton(page, /^Magnetic,/);
  await captureState(page, 'hoop-form-edit');
  await pressButton(page, 'Delete this hoop');
  await captureState(page, 'hoop-form-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureState(page, 'hoop-use-owned');

  await pressButton(page, 'Hoop');
  await selectHoop(page, '5 × 7 in');
  await captureState(page, 'hoop-sheet-owned');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'Fits my hoops' }).click();
  await captureState(page, 'library-hoop-filter');
  await selectMenuItem(page, 'Settings');
  await pressButton(page, /^Hoop/);
  await captureState(page, 'settings-default-hoop');
});
