import { screen } from '@testing-library/react-native';

import { launchApp, openInViewer } from '../../../../dev/drivers/appDriver';
import { chooseHoop } from '../../../../dev/drivers/hoopDriver';
import { OVERSIZE_FILE } from '../../../../dev/fixtures/inspectionFixtures';

// e2e/flows/hoop.spec.ts checks the color of the outline's pixels.
it('acceptance 6: a 110 × 110 mm design exceeds a 100 × 100 mm hoop and fits a 130 × 180 mm one', async () => {
  await openInViewer(await launchApp(), OVERSIZE_FILE);

  await chooseHoop('4 × 4 in');
  expect(screen.getByText('Design exceeds hoop by 10 × 10 mm')).toBeOnTheScreen();
  expect(screen.getByText('Too big')).toBeOnTheScreen();

  await chooseHoop('5 × 7 in');
  expect(screen.queryByText(/exceeds/)).toBeNull();
  expect(screen.getByText('Fits 5 × 7 in')).toBeOnTheScreen();
});
