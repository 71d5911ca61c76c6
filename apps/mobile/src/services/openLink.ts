import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** Web pages open in the in-app browser; store and mail links open in their own apps. */
export async function openLink(url: string): Promise<void> {
  await (url.startsWith('https:') ? openBrowserAsync(url) : openURL(url));
}
