import sharp from 'sharp';

import { captureDownload, pressButton, selectMenuItem } from '../support/appActions';
import { expect, test } from '../support/previewTest';

// previewTest fails any test that requests another host, and the jobs cover the main features.
// These tests cover the rest.

test('acceptance 12: a sample opens and is shared as a picture with no other host', async ({
  page,
}) => {
  await pressButton(page, 'Try a sample design');
  await expect(page.getByTestId('status-strip')).toBeVisible();

  const { bytes } = await captureDownload(page, () => selectMenuItem(page, 'Share image'));

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 2048 });
});

test('acceptance 12: About shows its credits offline', async ({ page, context }) => {
  await context.setOffline(true);

  await selectMenuItem(page, 'Settings');
  await pressButton(page, 'About and credits');

  await expect(page.getByText('Lucide contributors')).toBeVisible();
});

for (const itemName of ['Rate Tambour', 'Send feedback']) {
  test(`acceptance 12: ${itemName} shows a short message offline`, async ({ page, context }) => {
    await context.setOffline(true);

    await selectMenuItem(page, itemName);

    // The message depends on whether the build has an address for the link.
    await expect(page.getByRole('alert')).toHaveText(
      /^(Couldn't open the link|This link isn't available)/,
    );
    expect(context.pages()).toEqual([page]);
  });
}
