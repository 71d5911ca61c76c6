import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { openLink } from './openLink';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

it('opens a web page in the in-app browser', async () => {
  await openLink('https://example.com/feedback');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/feedback');
});

it('opens a store link in its own app', async () => {
  await openLink('market://details?id=com.example');

  expect(openURL).toHaveBeenCalledWith('market://details?id=com.example');
});

it('rejects when no app handles the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found.'));

  await expect(openLink('mailto:feedback@example.com')).rejects.toThrow('No activity found.');
});
