import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchApp, pressButton, selectMenuItem } from '../../../../../dev/drivers/appDriver';

beforeEach(async () => {
  await launchApp();
  await selectMenuItem('Settings');
  await pressButton('About and credits');
});

it('shows the version and the privacy statement', () => {
  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/^Tambour collects no data\./)).toBeOnTheScreen();
});

it("says how the Library relates to this platform's backup", () => {
  const expectedText = Platform.select({
    ios: /the Library is part of that backup/,
    android: /not part of this device's cloud backup/,
  });

  expect(screen.getByText('The Library is not a backup')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('credits the sources of the charts, hoops, fonts and icons', () => {
  for (const name of [/^Ink\/Stitch/, /^OpenStitch/, /^The Inter Project/, /^Lucide/]) {
    expect(screen.getByText(name)).toBeOnTheScreen();
  }
});
