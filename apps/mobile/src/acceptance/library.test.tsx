import { screen } from '@testing-library/react-native';

import {
  addToLibrary,
  launchApp,
  listLibraryNames,
  openInViewer,
  pickFiles,
  pressButton,
  restartApp,
  swipeRow,
} from '../../../../dev/drivers/appDriver';
import { createDesignFile, createTextFile } from '../../../../dev/fixtures/designFixtures';

const EMPTY_MESSAGE = 'No designs yet — open an embroidery file to begin.';

it('acceptance 1: a fresh install shows the empty state and the Open file button', async () => {
  await launchApp();

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open file' })).toBeEnabled();
});

it('acceptance 2: importing a PES shows it in the Viewer and adds a row with its stitch count', async () => {
  const services = await launchApp();

  await openInViewer(services, createDesignFile('rose.pes'));
  expect(
    screen.getByLabelText('Design preview: rose.pes, 40.0 × 30.0 mm, 101 stitches, 1 thread'),
  ).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByTestId('design-card')).toHaveTextContent(/rose\.pes.*101 stitches/);
});

it('acceptance 3: a text file renamed to .dst is refused and the Library is unchanged', async () => {
  const services = await launchApp();

  await pickFiles(services, createTextFile('notes.dst'));

  expect(
    await screen.findByText("This file isn't a supported embroidery format."),
  ).toBeOnTheScreen();
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect([...services.documents.files.keys()]).toEqual([]);
});

it('acceptance 4: importing the same file twice leaves a single row', async () => {
  const services = await launchApp();
  const file = createDesignFile('rose.pes');

  await addToLibrary(services, file);
  await addToLibrary(services, file);

  expect(listLibraryNames()).toEqual(['rose.pes']);
});

it('acceptance 11: a swiped row is removed and does not return after a restart', async () => {
  const services = await launchApp();
  await addToLibrary(services, createDesignFile('rose.pes'));

  await swipeRow('rose.pes');
  expect(listLibraryNames()).toEqual([]);

  const restartedServices = await restartApp(services);
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect([...restartedServices.documents.files.keys()]).toEqual([]);
});
