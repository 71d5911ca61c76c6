import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addToLibrary,
  enterText,
  launchApp,
  listLibraryNames,
  openInViewer,
  pressButton,
  pressControl,
  restartApp,
  selectMenuItem,
} from '../../../../../dev/drivers/appDriver';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';

const ROSE = createDesignFile('rose.pes', { widthMm: 40, heightMm: 30 });

async function launchInViewer() {
  const services = await launchApp();
  await openInViewer(services, ROSE);
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('saves a rotation with the design', async () => {
  const services = await launchInViewer();

  await selectMenuItem('Turn 90°');
  await restartApp(services);

  expect(screen.getByTestId('design-card')).toHaveTextContent(/30\.0 × 40\.0 mm/);
});

it('hides the rotation message when a sheet opens', async () => {
  await launchInViewer();
  await selectMenuItem('Turn 90°');
  expect(screen.getByText('Turned 90° clockwise.')).toBeOnTheScreen();

  await pressButton('Hoop');

  expect(screen.queryByText('Turned 90° clockwise.')).toBeNull();
});

it('changes the units without leaving the design', async () => {
  await launchInViewer();

  await selectMenuItem('Settings');
  await pressControl('radio', /^in/i);
  await pressButton('Back');

  expect(screen.getByTestId('status-strip')).toHaveTextContent(/^1\.57 × 1\.18 in/);
});

it('undoes a rotation from the menu', async () => {
  await launchInViewer();
  await selectMenuItem('Turn 90°');
  expect(screen.getByTestId('status-strip')).toHaveTextContent(/^30\.0 × 40\.0 mm/);

  await selectMenuItem('Undo turn');

  expect(screen.getByTestId('status-strip')).toHaveTextContent(/^40\.0 × 30\.0 mm/);
});

it('renames the open design', async () => {
  await launchInViewer();

  await selectMenuItem('Rename');
  await enterText('Name', 'Red rose');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Red rose' })).toBeOnTheScreen();
});

it('deletes the design and returns to the Library, with Undo', async () => {
  await launchInViewer();

  await selectMenuItem('Delete');
  expect(screen.getByText(/^No designs yet/)).toBeOnTheScreen();

  await pressButton('Undo');
  expect(listLibraryNames()).toEqual(['rose.pes']);
});

it('shares a PNG named after the design', async () => {
  const services = await launchInViewer();

  await selectMenuItem('Share image');

  await waitFor(() =>
    expect(services.sharedFiles).toMatchObject([{ fileName: 'rose.png', mimeType: 'image/png' }]),
  );
  expect([...services.sharedFiles[0].bytes.subarray(0, 4)]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

it('reports an image that cannot be shared', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const services = await launchInViewer();
  services.temporaryFiles.writeFile = () => Promise.reject(new Error('ENOSPC'));

  await selectMenuItem('Share image');

  expect(await screen.findByText("Couldn't share the image. Try again.")).toBeOnTheScreen();
});

it('offers to delete a design whose file is missing', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const services = await launchApp();
  await addToLibrary(services, ROSE);
  services.documents.deleteDirectory('sources');
  await restartApp(services);

  await fireEvent.press(await screen.findByText('File missing'));
  await pressButton('Delete from Library');

  expect(screen.getByText(/^No designs yet/)).toBeOnTheScreen();
});
