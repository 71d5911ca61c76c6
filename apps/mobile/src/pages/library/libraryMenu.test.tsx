import { screen } from '@testing-library/react-native';

import { flushTimers, launchApp, selectMenuItem } from '../../../../../dev/drivers/appDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';

const RATE_URL = 'https://store.example/tambour';
const FEEDBACK_URL = 'https://feedback.example/tambour';

function launchWithLinks() {
  const services = createFakeServices();
  services.buildConfiguration = { version: '1.0.0', rateUrl: RATE_URL, feedbackUrl: FEEDBACK_URL };
  return launchApp(services);
}

afterEach(() => jest.restoreAllMocks());

it('opens Settings', async () => {
  await launchApp();

  await selectMenuItem('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe.each([
  ['Rate Tambour', RATE_URL],
  ['Send feedback', FEEDBACK_URL],
])('%s', (itemName, expectedUrl) => {
  it('opens its link', async () => {
    const services = await launchWithLinks();

    await selectMenuItem(itemName);
    await flushTimers();

    expect(services.openedLinks).toEqual([expectedUrl]);
  });

  it('says so when the link cannot open', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = await launchWithLinks();
    services.openLink = () => Promise.reject(new Error('No browser is installed.'));

    await selectMenuItem(itemName);

    expect(await screen.findByText(/^Couldn't open the link\./)).toBeOnTheScreen();
  });

  it('says so when the build has no link', async () => {
    const services = await launchApp();

    await selectMenuItem(itemName);

    expect(await screen.findByText(/^This link isn't available/)).toBeOnTheScreen();
    expect(services.openedLinks).toEqual([]);
  });
});
