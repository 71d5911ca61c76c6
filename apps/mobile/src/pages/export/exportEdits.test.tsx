import { getSizeMm } from '@tambour/pattern';
import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openInViewer,
  pickFiles,
  pressButton,
  pressControl,
  selectMenuItem,
} from '../../../../../dev/drivers/appDriver';
import {
  launchExportPage,
  openExportPage,
  readOutputPattern,
  runExportAction,
  selectFormat,
} from '../../../../../dev/drivers/exportDriver';
import { chooseHoop } from '../../../../../dev/drivers/hoopDriver';
import { findMatches, launchOnPage } from '../../../../../dev/drivers/threadDriver';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import { OVERSIZE_FILE } from '../../../../../dev/fixtures/inspectionFixtures';

const ROSE = createDesignFile('rose.vp3');

async function openExportPageWithMatches() {
  const services = await launchOnPage('Match Colors', ROSE);
  await findMatches('Isacord Polyester');
  await pressButton('Save matches');
  await pressButton('Done');
  await openExportPage();
  return services;
}

it("writes the design's rotation", async () => {
  const services = await launchApp();
  await openInViewer(services, ROSE);
  await selectMenuItem('Turn 90°');
  await openExportPage();

  await runExportAction('Export VP3');

  const { bounds } = readOutputPattern(services.sharedFiles[0]);
  expect(getSizeMm(bounds)).toEqual({ widthMm: 30, heightMm: 40 });
});

it('writes the colors of a sidecar that was opened with the design', async () => {
  const services = await launchApp();
  const sidecar = { name: 'rose.edr', bytes: new Uint8Array([0x12, 0x34, 0x56, 0]) };
  await pickFiles(services, createDesignFile('rose.dst'), sidecar);
  await openExportPage();
  await selectFormat('VP3');

  await runExportAction('Export VP3');

  expect(readOutputPattern(services.sharedFiles[0]).threads[0].hex).toBe('#123456');
});

it('writes the saved matches with "Use matched threads"', async () => {
  const services = await openExportPageWithMatches();

  await pressControl('switch', 'Use matched threads');
  await runExportAction('Export VP3');

  const [thread] = readOutputPattern(services.sharedFiles[0]).threads;
  expect(thread).toMatchObject({ code: '1703', name: 'Poppy' });
});

it('offers no matched threads for a format without thread names', async () => {
  await openExportPageWithMatches();

  await selectFormat('JEF');

  expect(screen.queryByRole('switch', { name: 'Use matched threads' })).toBeNull();
});

it('has "Center in hoop" on by default for a conversion', async () => {
  await openInViewer(await launchApp(), ROSE);
  await openExportPage();

  await selectFormat('DST');

  expect(await screen.findByRole('switch', { name: 'Center in hoop' })).toBeChecked();
});

it('warns when the design exceeds its hoop', async () => {
  await openInViewer(await launchApp(), OVERSIZE_FILE);
  await chooseHoop('4 × 4 in');

  await openExportPage();

  expect(screen.getByText('Design exceeds hoop by 10 × 10 mm')).toBeOnTheScreen();
});

it('converts an unedited PES 6 to version 1 with "For an older machine"', async () => {
  const services = await launchExportPage(createDesignFile('rose.pes'));
  await selectFormat('PES');

  await pressControl('switch', 'For an older machine');
  await runExportAction('Export PES');

  expect(new TextDecoder().decode(services.sharedFiles[0].bytes.subarray(0, 8))).toBe('#PES0001');
});
