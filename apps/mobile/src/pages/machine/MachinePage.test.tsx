import { screen } from '@testing-library/react-native';

import {
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  selectMenuItem,
} from '../../../../../dev/drivers/appDriver';

async function openMachinePage() {
  await selectMenuItem('Settings');
  await pressButton(/My machine/);
}

it('keeps the chosen machine after a restart', async () => {
  const services = await launchApp();
  await openMachinePage();
  await pressControl('radio', /^Pfaff/);

  await restartApp(services);
  await openMachinePage();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/^Pfaff/);
});

it("shows the chosen machine's format and note", async () => {
  await launchApp();
  await openMachinePage();

  await pressControl('radio', /^Brother/);

  expect(screen.getByText('PES files. Some older models do not read DST.')).toBeOnTheScreen();
});

it('clears the choice with "Not set"', async () => {
  await launchApp();
  await openMachinePage();
  await pressControl('radio', /^Pfaff/);

  await pressControl('radio', 'Not set');

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Not set');
});
