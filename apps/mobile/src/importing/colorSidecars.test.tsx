import { screen } from '@testing-library/react-native';

import {
  addToLibrary,
  launchApp,
  listLibraryNames,
  openLibraryRow,
  pickFiles,
  pressButton,
  restartApp,
} from '../../../../dev/drivers/appDriver';
import { createColorListFile, createZipFile } from '../../../../dev/fixtures/archiveFixtures';
import { createDesignFile, createTextFile } from '../../../../dev/fixtures/designFixtures';
import { listDesigns } from '../storage/designRepository';
import { getStitchCachePath } from '../storage/storagePaths';

const ROSE = createDesignFile('rose.dst', { threadHexes: ['#FF0000', '#00FF00'] });
const ROSE_COLORS = createColorListFile('ROSE.EDR', ['#123456', '#0A0B0C']);

async function expectSidecarColorsInInfo(): Promise<void> {
  await pressButton('Info');
  expect(await screen.findByText(/#123456/)).toBeOnTheScreen();
  expect(screen.getByText(/#0A0B0C/)).toBeOnTheScreen();
  expect(screen.queryByText(/Assumed color/)).toBeNull();
}

it('gives a design the colors of the sidecar picked with it', async () => {
  await pickFiles(await launchApp(), ROSE_COLORS, ROSE);

  await expectSidecarColorsInInfo();
});

it('gives a design the colors of the sidecar zipped beside it', async () => {
  await pickFiles(await launchApp(), createZipFile('rose.zip', [ROSE, ROSE_COLORS]));

  await expectSidecarColorsInInfo();
});

it('applies a sidecar to a design that is already in the Library', async () => {
  const services = await launchApp();
  await addToLibrary(services, ROSE);

  await pickFiles(services, ROSE, ROSE_COLORS);

  await expectSidecarColorsInInfo();
});

it('keeps the colors when the design is opened again without its sidecar', async () => {
  const services = await launchApp();
  await pickFiles(services, ROSE, ROSE_COLORS);
  await pressButton('Back');

  await pickFiles(services, ROSE);

  await expectSidecarColorsInInfo();
});

it('keeps the colors when the stitch cache is rebuilt', async () => {
  const services = await launchApp();
  await pickFiles(services, ROSE, ROSE_COLORS);
  await screen.findByTestId('status-strip');
  const [{ id }] = listDesigns(services.database);
  services.documents.deleteFile(getStitchCachePath(id));

  const { documents } = await restartApp(services);
  await openLibraryRow('rose.dst');

  expect(documents.hasFile(getStitchCachePath(id))).toBe(true);
  await expectSidecarColorsInInfo();
});

it('says that a sidecar by itself is a color list', async () => {
  await pickFiles(await launchApp(), ROSE_COLORS);

  expect(
    await screen.findByText('This file is a color list. Open it together with its design.'),
  ).toBeOnTheScreen();
  expect(listLibraryNames()).toEqual([]);
});

it('imports the design and names its unreadable sidecar', async () => {
  await pickFiles(await launchApp(), ROSE, createTextFile('rose.inf'));

  expect(await screen.findByText('rose.inf')).toBeOnTheScreen();
  await pressButton('View design');

  expect(await screen.findByLabelText(/^Design preview: rose\.dst/)).toBeOnTheScreen();
});

it('uses the readable one of two sidecars', async () => {
  await pickFiles(await launchApp(), ROSE, createTextFile('rose.inf'), ROSE_COLORS);

  await expectSidecarColorsInInfo();
});
