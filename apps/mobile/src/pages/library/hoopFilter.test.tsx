import { screen } from '@testing-library/react-native';

import {
  addToLibrary,
  launchApp,
  listLibraryNames,
  openLibraryRow,
  pressButton,
  pressControl,
  selectMenuItem,
} from '../../../../../dev/drivers/appDriver';
import { markHoopsOwned } from '../../../../../dev/drivers/hoopDriver';
import { createDamagedFile, createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import { OVERSIZE_FILE, WIDE_FILE } from '../../../../../dev/fixtures/inspectionFixtures';

const SMALL_FILE = createDesignFile('rose.pes');

async function launchWithFiles(...files) {
  const services = await launchApp();
  for (const file of files) await addToLibrary(services, file);
}

async function filterByHoops(...hoopLabels) {
  await markHoopsOwned(...hoopLabels);
  await pressControl('switch', 'Fits my hoops');
}

it('is not offered without owned hoops', async () => {
  await launchWithFiles(SMALL_FILE);

  expect(screen.queryByRole('switch', { name: 'Fits my hoops' })).toBeNull();
});

it('keeps the designs that fit any owned hoop', async () => {
  await launchWithFiles(SMALL_FILE, OVERSIZE_FILE, WIDE_FILE);

  await filterByHoops('4 × 4 in', '6 × 6 in');

  expect(listLibraryNames()).toEqual(['block.pes', 'rose.pes']);
});

it('hides a damaged design, whose fit is not confirmed', async () => {
  await launchWithFiles(SMALL_FILE, createDamagedFile('cut.dst'));

  await filterByHoops('4 × 4 in');

  expect(listLibraryNames()).toEqual(['rose.pes']);
});

it('checks a rotated design in its rotated orientation', async () => {
  await launchWithFiles(WIDE_FILE);
  await openLibraryRow(WIDE_FILE.name);
  await selectMenuItem('Turn 90°');
  await pressButton('Back');

  await filterByHoops('5 × 7 in');

  expect(listLibraryNames()).toEqual(['banner.pes']);
});

it('offers to show all designs when none fits', async () => {
  await launchWithFiles(OVERSIZE_FILE);
  await filterByHoops('4 × 4 in');
  expect(screen.getByText('No designs fit your hoops')).toBeOnTheScreen();

  await pressButton('Show all designs');

  expect(listLibraryNames()).toEqual(['block.pes']);
});
