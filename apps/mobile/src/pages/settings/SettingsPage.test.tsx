import { screen } from '@testing-library/react-native';

import {
  addToLibrary,
  launchApp,
  openInViewer,
  openLibraryRow,
  pressButton,
  pressControl,
  restartApp,
  selectMenuItem,
} from '../../../../../dev/drivers/appDriver';
import { getCanvasFabricHex } from '../../../../../dev/drivers/canvasDriver';
import { getHoopRowName, markHoopsOwned } from '../../../../../dev/drivers/hoopDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { OVERSIZE_FILE } from '../../../../../dev/fixtures/inspectionFixtures';

const getRow = (title) => screen.getByRole('button', { name: new RegExp(`^${title}`) });

/** From the Library; ends on Settings. */
async function chooseDefaults() {
  await selectMenuItem('Settings');
  await pressButton(/^Fabric/);
  await pressControl('radio', 'Denim');
  await pressButton('Back');
  await pressButton(/^Hoop/);
  await pressControl('radio', getHoopRowName('5 × 7 in'));
  await pressButton('Back');
}

it.each([
  ['DE', 'mm', 'A4'],
  ['US', 'in', 'Letter'],
  ['CA', 'mm', 'Letter'],
])('starts in region %s with %s and %s', async (regionCode, expectedUnits, expectedPaperSize) => {
  await launchApp(Object.assign(createFakeServices(), { regionCode }));

  await selectMenuItem('Settings');

  expect(screen.getByRole('radio', { name: expectedUnits })).toBeChecked();
  expect(screen.getByRole('radio', { name: expectedPaperSize })).toBeChecked();
});

it('applies the units to designs that are already in the Library', async () => {
  await addToLibrary(await launchApp(), OVERSIZE_FILE);

  await selectMenuItem('Settings');
  await pressControl('radio', 'in');
  await pressButton('Back');

  expect(screen.getByTestId('design-card')).toHaveTextContent(/4\.33 × 4\.33 in/);
});

it('keeps its values after a restart', async () => {
  const services = await launchApp();
  await chooseDefaults();
  await pressControl('radio', 'Letter');

  await restartApp(services);
  await selectMenuItem('Settings');

  expect(screen.getByRole('radio', { name: 'Letter' })).toBeChecked();
  expect(getRow('Fabric')).toHaveTextContent(/Denim/);
  expect(getRow('Hoop')).toHaveTextContent(/5 × 7 in/);
});

it('gives the default fabric and hoop to a design imported afterwards', async () => {
  const services = await launchApp();
  await chooseDefaults();
  await pressButton('Back');

  await openInViewer(services, OVERSIZE_FILE);

  expect(getCanvasFabricHex()).toBe('#34496B');
  expect(screen.getByText('Fits 5 × 7 in')).toBeOnTheScreen();
});

it('leaves the fabric and hoop of an earlier design alone', async () => {
  await addToLibrary(await launchApp(), OVERSIZE_FILE);
  await chooseDefaults();
  await pressButton('Back');

  await openLibraryRow(OVERSIZE_FILE.name);

  expect(getCanvasFabricHex()).toBe('#F1E8D4');
  expect(screen.queryByText('Fits 5 × 7 in')).toBeNull();
});

it('opens designs with jumps shown when that is switched on', async () => {
  const services = await launchApp();
  await selectMenuItem('Settings');
  await pressControl('switch', 'Show jump stitches');
  await pressButton('Back');

  await openInViewer(services, OVERSIZE_FILE);

  expect(screen.getByRole('switch', { name: 'Jumps' })).toBeChecked();
});

it('counts the owned hoops', async () => {
  await launchApp();
  await markHoopsOwned('4 × 4 in', 'Maxi');

  await selectMenuItem('Settings');

  expect(getRow('My hoops')).toHaveTextContent('My hoops2');
});

it('names the chosen machine', async () => {
  await launchApp();
  await selectMenuItem('Settings');

  await pressButton(/^My machine/);
  await pressControl('radio', /^Janome/);
  await pressButton('Back');

  expect(getRow('My machine')).toHaveTextContent(/Janome/);
});
