import { act, screen } from '@testing-library/react-native';

import {
  convertToIncomingFile,
  flushTimers,
  launchApp,
  listLibraryNames,
  pressButton,
  selectMenuItem,
} from '../../../../dev/drivers/appDriver';
import { launchExportPage } from '../../../../dev/drivers/exportDriver';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';

const TULIP = convertToIncomingFile(createDesignFile('tulip.dst', { widthMm: 50 }));

const findTulipCanvas = () => screen.findByLabelText(/^Design preview: tulip\.dst, 50\.0 × 30\.0/);

async function deliverFile(services, file) {
  await act(async () => services.deliverIncomingFiles([file]));
  await flushTimers();
}

it('opens the file that launched the app', async () => {
  const services = createFakeServices();
  services.deliverIncomingFiles([TULIP]);

  await launchApp(services);

  expect(await findTulipCanvas()).toBeOnTheScreen();
});

it('opens a file that arrives while another page is showing', async () => {
  const services = await launchApp();
  await selectMenuItem('Settings');

  await deliverFile(services, TULIP);

  expect(await findTulipCanvas()).toBeOnTheScreen();
});

it('replaces the open design and its pages, so that Back leads to the Library', async () => {
  const services = await launchExportPage(createDesignFile('rose.pes'));

  await deliverFile(services, TULIP);
  await findTulipCanvas();
  await pressButton('Back');

  expect(listLibraryNames()).toEqual(['tulip.dst', 'rose.pes']);
});

it('says so when the file cannot be read', async () => {
  const services = await launchApp();

  await deliverFile(services, { ...TULIP, readBytes: () => Promise.reject(new Error('EACCES')) });

  expect(await screen.findByText(/Couldn't read this file/)).toBeOnTheScreen();
});
