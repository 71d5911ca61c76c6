import { act, screen } from '@testing-library/react-native';

import {
  addToLibrary,
  convertToIncomingFile,
  flushTimers,
  launchApp,
  listLibraryNames,
  pickFiles,
  pressButton,
} from '../../../../dev/drivers/appDriver';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createZipFile, patchZipFile } from '../../../../dev/fixtures/archiveFixtures';
import { createDesignFile, createTextFile } from '../../../../dev/fixtures/designFixtures';

const MEGABYTE = 1024 * 1024;
const ROSE = createDesignFile('rose.pes');
const TULIP = createDesignFile('tulip.pes', { widthMm: 60 });
const DAISY = createDesignFile('daisy.pes', { widthMm: 70 });
const FLOWERS = createZipFile('flowers.zip', [ROSE, TULIP]);

function findCanvas(name: string) {
  return screen.findByLabelText(new RegExp(`^Design preview: ${name}`));
}

/** Holds every import before its first write, until the returned function is called. */
function pauseImports({ documents }: FakeServices) {
  const writeFile = documents.writeFile.bind(documents);
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  documents.writeFile = (path, bytes) => resumed.then(() => writeFile(path, bytes));
  return () => act(async () => resume());
}

it('opens an archive of one design directly, in its richest format', async () => {
  const files = [createDesignFile('rose.dst'), ROSE, createTextFile('readme.txt')];

  await pickFiles(await launchApp(), createZipFile('rose.zip', files));

  expect(await findCanvas('rose.pes')).toBeOnTheScreen();
});

it('recognizes an archive of 120 MB by its content, whatever its name', async () => {
  const services = await launchApp();
  const file = convertToIncomingFile(createZipFile('download.dst', [ROSE]));
  services.pickedFiles = [{ ...file, byteSize: 120 * MEGABYTE }];

  await pressButton('Open file');

  expect(await findCanvas('rose.pes')).toBeOnTheScreen();
});

it('refuses an archive above 200 MB without reading it', async () => {
  const services = await launchApp();
  const readBytes = jest.fn();
  services.pickedFiles = [{ name: 'all.zip', byteSize: 201 * MEGABYTE, readBytes }];

  await pressButton('Open file');

  expect(
    await screen.findByText('This ZIP is too large to open (the limit is 200 MB).'),
  ).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  [/encrypted with a password/, patchZipFile(FLOWERS, { flags: 1 })],
  [/kind of compression/, patchZipFile(FLOWERS, { compressionMethod: 14 })],
  [/incomplete or damaged/, { ...FLOWERS, bytes: FLOWERS.bytes.slice(0, -40) }],
  [/no embroidery designs/, createZipFile('manual.zip', [createTextFile('manual.pdf')])],
])('refuses an archive with the message %s', async (expectedMessage, zip) => {
  await pickFiles(await launchApp(), zip);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(listLibraryNames()).toEqual([]);
});

it('names each failed entry and its reason after the import', async () => {
  const zip = createZipFile('flowers.zip', [ROSE, TULIP, createTextFile('extras/daisy.jef')]);
  await pickFiles(await launchApp(), zip);

  await pressButton('Add 2 designs');

  expect(await screen.findByText('Added 2 designs to your Library.')).toBeOnTheScreen();
  expect(screen.getByText('extras/daisy.jef')).toBeOnTheScreen();
  expect(screen.getByText("This file isn't a supported embroidery format.")).toBeOnTheScreen();
});

it('says how many designs were already in the Library', async () => {
  const services = await launchApp();
  await addToLibrary(services, ROSE);
  await pickFiles(services, FLOWERS);

  await pressButton('Add 2 designs');

  expect(
    await screen.findByText('Added 1 design to your Library. 1 design was already there.'),
  ).toBeOnTheScreen();
});

it('names the entry of an archive whose only design is unreadable', async () => {
  await pickFiles(await launchApp(), createZipFile('rose.zip', [createTextFile('rose.pes')]));

  expect(await screen.findByText('rose.pes')).toBeOnTheScreen();
});

it('keeps the other designs when the write of one fails', async () => {
  const services = await launchApp();
  await pickFiles(services, FLOWERS);
  jest.spyOn(services.documents, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Add 2 designs');
  await screen.findByText(/^Couldn't save this design/);
  await pressButton('OK');

  expect(listLibraryNames()).toEqual(['rose.pes']);
});

it('adds the size to names that clash within the archive', async () => {
  const files = [
    { ...ROSE, name: '4x4/rose.pes' },
    { ...TULIP, name: '5x7/rose.pes' },
  ];
  await pickFiles(await launchApp(), createZipFile('roses.zip', files));

  await pressButton('Add 2 designs');
  await screen.findByText('Added 2 designs to your Library.');

  expect(listLibraryNames()).toEqual(['rose (40.0 × 30.0 mm).pes', 'rose (60.0 × 30.0 mm).pes']);
});

it('adds the size to a name that the Library already has', async () => {
  const services = await launchApp();
  await addToLibrary(services, ROSE);

  await addToLibrary(services, createZipFile('large.zip', [{ ...TULIP, name: 'ROSE.PES' }]));

  expect(listLibraryNames()).toEqual(['ROSE (60.0 × 30.0 mm).PES', 'rose.pes']);
});

it('numbers names that clash at the same size', async () => {
  const blueRose = createDesignFile('blue/rose.pes', { threadHexes: ['#0000FF'] });
  await pickFiles(await launchApp(), createZipFile('roses.zip', [ROSE, blueRose]));

  await pressButton('Add 2 designs');
  await screen.findByText('Added 2 designs to your Library.');

  expect(listLibraryNames()).toEqual(['rose (40.0 × 30.0 mm).pes', 'rose (40.0 × 30.0 mm) 2.pes']);
});

it('completes the current design and stops on Cancel', async () => {
  const services = await launchApp();
  await pickFiles(services, FLOWERS);
  const resumeImports = pauseImports(services);
  await pressButton('Add 2 designs');
  await screen.findByText('Design 1 of 2');
  await flushTimers();

  await pressButton('Cancel');
  await resumeImports();

  expect(
    await screen.findByText('Import stopped. Added 1 design to your Library.'),
  ).toBeOnTheScreen();
  expect(listLibraryNames()).toEqual(['tulip.pes']);
});

it('imports several archives and a loose file from one pick', async () => {
  const leaves = [createDesignFile('fern.dst'), createDesignFile('ivy.dst', { widthMm: 20 })];
  await pickFiles(await launchApp(), FLOWERS, DAISY, createZipFile('leaves.zip', leaves));

  await screen.findByText('flowers.zip');
  await pressButton('Add 2 designs');
  await screen.findByText('leaves.zip');
  await pressButton('Add 2 designs');

  expect(await screen.findByText('Added 5 designs to your Library.')).toBeOnTheScreen();
  expect(listLibraryNames()).toEqual(['fern.dst', 'ivy.dst', 'daisy.pes', 'rose.pes', 'tulip.pes']);
});

it('continues with the next file of a pick when an archive is skipped', async () => {
  await pickFiles(await launchApp(), FLOWERS, DAISY);
  await screen.findByText('flowers.zip');

  await pressButton('Back');

  expect(await findCanvas('daisy.pes')).toBeOnTheScreen();
});

it('opens a file from another app after the archive that is showing', async () => {
  const services = await launchApp();
  await pickFiles(services, FLOWERS);
  await screen.findByText('flowers.zip');

  await act(async () => services.deliverIncomingFiles([convertToIncomingFile(DAISY)]));
  expect(await screen.findByText('daisy.pes will open after this ZIP.')).toBeOnTheScreen();
  await pressButton('Add 2 designs');
  await findCanvas('daisy.pes');
  await pressButton('Back');

  expect(listLibraryNames()).toEqual(['daisy.pes', 'rose.pes', 'tulip.pes']);
});

it('returns to the Library after an archive that arrives while the Viewer is open', async () => {
  const services = await launchApp();
  await pickFiles(services, DAISY);
  await findCanvas('daisy.pes');

  await act(async () => services.deliverIncomingFiles([convertToIncomingFile(FLOWERS)]));
  await pressButton('Add 2 designs');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

it('closes an open sheet when an archive arrives', async () => {
  const services = await launchApp();
  await pickFiles(services, DAISY);
  await pressButton('Hoop');

  await act(async () => services.deliverIncomingFiles([convertToIncomingFile(FLOWERS)]));
  await screen.findByRole('button', { name: 'Add 2 designs' });

  expect(screen.queryByText('Add my hoops', { includeHiddenElements: true })).toBeNull();
});
