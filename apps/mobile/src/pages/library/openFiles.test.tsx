import { fireEvent, screen } from '@testing-library/react-native';

import {
  addToLibrary,
  flushTimers,
  launchApp,
  listLibraryNames,
  openInViewer,
  openLibraryRow,
  pickFiles,
  pressButton,
  restartApp,
} from '../../../../../dev/drivers/appDriver';
import {
  createDamagedFile,
  createDesignFile,
  createTextFile,
} from '../../../../../dev/fixtures/designFixtures';

const ROSE = createDesignFile('rose.pes');
const TULIP = createDesignFile('tulip.jef', { widthMm: 60 });

afterEach(() => jest.restoreAllMocks());

it('adds several files at once, the last one on top', async () => {
  const services = await launchApp();

  await pickFiles(services, ROSE, TULIP);

  expect(await screen.findByText('Added 2 designs to your Library.')).toBeOnTheScreen();
  expect(listLibraryNames()).toEqual(['tulip.jef', 'rose.pes']);
});

it('moves a duplicate to the top under its existing name', async () => {
  const services = await launchApp();
  await pickFiles(services, ROSE, TULIP);

  await addToLibrary(services, { ...ROSE, name: 'Rose (1).PES.bin' });

  expect(listLibraryNames()).toEqual(['rose.pes', 'tulip.jef']);
});

it('names each refused file of a batch and keeps the others', async () => {
  const services = await launchApp();

  await pickFiles(services, createTextFile('notes.dst'), ROSE);
  expect(await screen.findByText('notes.dst')).toBeOnTheScreen();
  await pressButton('OK');

  expect(listLibraryNames()).toEqual(['rose.pes']);
});

it('refuses a design without stitches', async () => {
  const services = await launchApp();
  const header = createDesignFile('rose.dst').bytes.slice(0, 512);

  await pickFiles(services, {
    name: 'empty.dst',
    bytes: Uint8Array.of(...header, 0x00, 0x00, 0x83, 0x00, 0x00, 0xf3),
  });

  expect(await screen.findByText('This design has no stitches.')).toBeOnTheScreen();
});

it('refuses an oversize file without reading it', async () => {
  const services = await launchApp();
  const readBytes = jest.fn();
  services.pickedFiles = [{ name: 'huge.dst', byteSize: 300 * 1024 * 1024, readBytes }];

  await pressButton('Open file');

  expect(
    await screen.findByText('This design is too large to open (the limit is 50 MB).'),
  ).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it('reports a failed write and leaves the Library unchanged', async () => {
  const services = await launchApp();
  services.database.onWrite = () => {
    throw new Error('SQLITE_FULL');
  };

  await pickFiles(services, ROSE);

  expect(
    await screen.findByText("Couldn't save this design. Check your free storage and try again."),
  ).toBeOnTheScreen();
  expect(listLibraryNames()).toEqual([]);
  expect(services.documents.files.size).toBe(0);
});

it('shows the damage banner on later opens too', async () => {
  const services = await launchApp();
  await openInViewer(services, createDamagedFile('cut.dst'));

  await restartApp(services);
  await openLibraryRow('cut.dst');

  expect(screen.getByText('File may be damaged.')).toBeOnTheScreen();
});

it('shows no message when the picker is canceled', async () => {
  const services = await launchApp();

  await pickFiles(services);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('reports a picker that fails to open', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const services = await launchApp();
  services.pickFiles = () => Promise.reject(new Error('No activity found.'));

  await pressButton('Open file');

  expect(await screen.findByText("Couldn't open the file picker. Try again.")).toBeOnTheScreen();
});

it('opens one picker on a double tap', async () => {
  const services = await launchApp();
  services.pickFiles = jest.fn(() => new Promise(() => undefined));
  const button = screen.getByRole('button', { name: 'Open file' });

  await fireEvent.press(button);
  await fireEvent.press(button);
  await flushTimers();

  expect(services.pickFiles).toHaveBeenCalledTimes(1);
});

it('imports the three samples and shows the first', async () => {
  await launchApp();

  await pressButton('Try a sample design');
  expect(await screen.findByLabelText(/^Design preview: Floral wreath\.pes/)).toBeOnTheScreen();

  await pressButton('Back');
  expect(listLibraryNames()).toEqual(['Butterfly.pes', 'Quilt block.pes', 'Floral wreath.pes']);
});
