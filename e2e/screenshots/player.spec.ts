import { createDesignFile } from '../../dev/fixtures/designFixtures';
import { openInViewer, pressButton, readSampleFile } from '../support/appActions';
import { captureState } from '../support/captureState';
import { test } from '../support/previewTest';

const RAINBOW_HEXES = ['#C8102E', '#F28C28', '#F6D32D', '#2E8B57', '#1F6FB5', '#6A3D9A', '#FFFFFF'];

test('player', async ({ page }) => {
  await openInViewer(page, readSampleFile('butterfly.pes'));
  await pressButton(page, 'Play');
  for (let count = 0; count < 3; count++) await pressButton(page, 'Next color');
  await captureState(page, 'player');
});

test('player with 100 threads', async ({ page }) => {
  const threadHexes = Array.from(
    { length: 100 },
    (_, index) => RAINBOW_HEXES[index % RAINBOW_HEXES.length],
  );
  await openInViewer(
    page,
    createDesignFile('rings.pes', { widthMm: 90, heightMm: 90, threadHexes }),
  );
  await pressButton(page, 'Play');
  await page.getByRole('slider', { name: 'Sewing progress' }).tap();
  await captureState(page, 'player-many-threads');
});
