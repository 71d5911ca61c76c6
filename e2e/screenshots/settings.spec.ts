import { pressButton } from '../support/appActions';
import { captureState } from '../support/captureState';
import { expect, test } from '../support/previewTest';

test('settings', async ({ page }) => {
  await pressButton(page, 'Menu');
  await captureState(page, 'library-menu');
  await page.getByRole('menuitem', { name: 'Settings' }).click();
  await captureState(page, 'settings');

  await pressButton(page, /^Fabric/);
  await expect(page.getByTestId('fabric-weave')).toHaveCount(8);
  await captureState(page, 'settings-default-fabric');
  await pressButton(page, 'Back');

  await pressButton(page, 'About and credits');
  await captureState(page, 'settings-about');
  await page.getByText('Lucide contributors').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-credits');
});
