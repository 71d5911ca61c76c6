import { screen } from '@testing-library/react-native';

import { launchApp, pressControl, restartApp } from '../../../../../dev/drivers/appDriver';
import {
  getHoopRowName,
  markHoopsOwned,
  openOwnedHoops,
} from '../../../../../dev/drivers/hoopDriver';

it('keeps a marked hoop after a restart', async () => {
  const services = await launchApp();
  await markHoopsOwned('5 × 7 in');

  await restartApp(services);
  await openOwnedHoops();

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^5 × 7 in/);
});

it('unmarks a hoop on the second press', async () => {
  await launchApp();
  await markHoopsOwned('5 × 7 in');
  await openOwnedHoops();

  await pressControl('checkbox', getHoopRowName('5 × 7 in'));

  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});
