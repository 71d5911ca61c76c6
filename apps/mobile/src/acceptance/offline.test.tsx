import { screen } from '@testing-library/react-native';

import {
  flushTimers,
  launchApp,
  listLibraryNames,
  openInViewer,
  pickFiles,
  pressButton,
  pressControl,
  selectMenuItem,
} from '../../../../dev/drivers/appDriver';
import { getCanvasFabricHex } from '../../../../dev/drivers/canvasDriver';
import {
  launchExportPage,
  readOutputPattern,
  runExportAction,
  selectFormat,
} from '../../../../dev/drivers/exportDriver';
import { chooseHoop } from '../../../../dev/drivers/hoopDriver';
import { findMatches, launchOnPage, listStepLabels } from '../../../../dev/drivers/threadDriver';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createZipFile } from '../../../../dev/fixtures/archiveFixtures';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';

const ROSE = createDesignFile('rose.pes');
const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const PREPARATION_TIMEOUT = { timeout: 20_000 };

const networkCalls: unknown[][] = [];

// Jest gives each test file its own globals, so these need no restoring.
beforeAll(() => {
  for (const apiName of NETWORK_API_NAMES) {
    Object.defineProperty(globalThis, apiName, {
      value: function refuseNetworkCall(...callArguments: unknown[]) {
        networkCalls.push([apiName, ...callArguments]);
        throw new TypeError(`${apiName} is refused: the device is offline.`);
      },
    });
  }
});

afterEach(async () => {
  await flushTimers();
  jest.restoreAllMocks();
  expect(networkCalls.splice(0)).toEqual([]);
});

it('acceptance 12: a file opens in the Viewer offline', async () => {
  await openInViewer(await launchApp(), ROSE);

  expect(screen.getByLabelText(/^Design preview: rose\.pes, .* 101 stitches/)).toBeOnTheScreen();
});

it('acceptance 12: a ZIP imports offline', async () => {
  const zipFile = createZipFile('order.zip', [ROSE, createDesignFile('tulip.jef')]);
  await pickFiles(await launchApp(), zipFile);

  await pressButton('Add 2 designs');

  await screen.findByText('Added 2 designs to your Library.');
  expect(listLibraryNames()).toEqual(['rose.pes', 'tulip.jef']);
});

it('acceptance 12: the hoop check works offline', async () => {
  await openInViewer(await launchApp(), ROSE);

  await chooseHoop('4 × 4 in');

  expect(screen.getByText('Fits 4 × 4 in')).toBeOnTheScreen();
});

it('acceptance 12: the fabric changes offline', async () => {
  await openInViewer(await launchApp(), ROSE);

  await pressButton('Fabric');
  await pressControl('radio', 'Denim');
  await pressButton('Done');

  expect(getCanvasFabricHex()).toBe('#34496B');
});

it('acceptance 12: Design Info checks the stitches offline', async () => {
  await launchOnPage('Info', ROSE);

  await pressButton(/^Check the stitches/);

  expect(await screen.findByText('Nothing unusual found')).toBeOnTheScreen();
});

it('acceptance 12: colors match offline', async () => {
  await launchOnPage('Match Colors', ROSE);

  await findMatches('Isacord Polyester');

  expect(listStepLabels()).toEqual([expect.stringMatching(/^Step 1, 1703 Poppy/)]);
});

it('acceptance 12: a design exports offline', async () => {
  const services = await launchExportPage(ROSE);

  await selectFormat('JEF');
  await runExportAction('Export JEF');

  expect(readOutputPattern(services.sharedFiles[0]).stitchCount).toBe(101);
});

it('acceptance 12: the worksheet prints offline and links to nothing', async () => {
  const services = await launchApp();
  await openInViewer(services, ROSE);
  await pressButton('Worksheet');
  await screen.findByText('A4 · 1 page', {}, PREPARATION_TIMEOUT);

  await pressButton('Print');
  await flushTimers();

  // The web view and the printer would load a remote URL natively, past the recorders.
  const html = new TextDecoder().decode(services.printedFiles[0].bytes);
  expect(html).toContain('rose.pes');
  expect(html.match(/(src=|href=|url\()["']?(https?:)?\/\//g)).toBeNull();
});

it('acceptance 12: a setting changes offline', async () => {
  const services = await launchApp();

  await selectMenuItem('Settings');
  await pressControl('radio', 'in');
  await pressButton('Back');
  await openInViewer(services, ROSE);

  expect(screen.getByTestId('status-strip')).toHaveTextContent(/^1\.57 × 1\.18 in/);
});

it.each(['Rate Tambour', 'Send feedback'])(
  'acceptance 12: %s shows a short message offline',
  async (itemName) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = createFakeServices();
    const url = 'https://links.example/tambour';
    services.buildConfiguration = { version: '1.0.0', rateUrl: url, feedbackUrl: url };
    services.openLink = () => Promise.reject(new Error('The device is offline.'));
    await launchApp(services);

    await selectMenuItem(itemName);

    expect(
      await screen.findByText("Couldn't open the link. Check your connection and try again."),
    ).toBeOnTheScreen();
  },
);
