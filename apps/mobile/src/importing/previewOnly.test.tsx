import { screen } from '@testing-library/react-native';

import {
  addToLibrary,
  launchApp,
  openInViewer,
  openLibraryRow,
  pickFiles,
  pressButton,
  restartApp,
} from '../../../../dev/drivers/appDriver';
import { chooseHoop } from '../../../../dev/drivers/hoopDriver';
import { createZipFile } from '../../../../dev/fixtures/archiveFixtures';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';
import { buildEmb } from '../../../../dev/fixtures/formats/buildEmb';
import { createEmbFile } from '../../../../dev/fixtures/previewOnlyFixtures';

const BADGE = createEmbFile('badge.EMB');
const EXPLANATION =
  'This EMB file keeps its stitches in a protected format. To see or convert them, export it as PES or DST from Wilcom or Hatch.';

afterEach(() => jest.restoreAllMocks());

it('marks the Library row "Preview only"', async () => {
  await addToLibrary(await launchApp(), BADGE);

  const name = /^badge\.EMB, EMB, 30\.0 × 20\.0 mm, 120 stitches \(includes jumps\), Preview only/;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('builds the Library thumbnail from the embedded picture', async () => {
  await addToLibrary(await launchApp(), BADGE);

  expect(
    await screen.findByTestId('design-thumbnail', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('explains in the Viewer why the stitches are not shown', async () => {
  await openInViewer(await launchApp(), BADGE);

  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

it('disables the controls that need stitches', async () => {
  await openInViewer(await launchApp(), BADGE);

  expect(screen.getByRole('switch', { name: 'Jumps' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

it('checks the fit in a rectangular hoop', async () => {
  await openInViewer(await launchApp(), BADGE);

  await chooseHoop('4 × 4 in');

  expect(await screen.findByText('Fits 4 × 4 in')).toBeOnTheScreen();
});

it('lists the declared threads in Info', async () => {
  await openInViewer(await launchApp(), BADGE);

  await pressButton('Info');

  expect((await screen.findAllByText(/0670 Navy/))[0]).toBeOnTheScreen();
});

it('opens again after a restart', async () => {
  const services = await launchApp();
  await addToLibrary(services, BADGE);

  await restartApp(services);
  await openLibraryRow('badge.EMB');

  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

it('opens a file whose picture cannot be decoded', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  await openInViewer(await launchApp(), { name: 'badge.emb', bytes: buildEmb() });

  expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
});

it('prefers a stitch file of the same design in an archive', async () => {
  const stitchFile = createDesignFile('badge.dst', { widthMm: 30, heightMm: 20 });

  await pickFiles(await launchApp(), createZipFile('badge.zip', [BADGE, stitchFile]));

  expect(await screen.findByLabelText(/^Design preview: badge\.dst/)).toBeOnTheScreen();
});
