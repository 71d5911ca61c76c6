import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { IncomingFile } from '../types/services';
import { receiveFile } from './incomingCopies';

const LOCAL_URI_PATTERN = /^(file|content):/;

/**
 * The native modules keep the last URL and the last share until they are cleared. So a new
 * subscription gets what launched the app or arrived while there was none, and nothing twice.
 */
export function subscribeToIncomingFiles(listener: (files: IncomingFile[]) => void): () => void {
  function deliverPendingFiles(url: string | null): void {
    clearInitialURL();
    const uris = [url ?? '', ...takeSharedUris()].filter((uri) => LOCAL_URI_PATTERN.test(uri));
    if (uris.length > 0) void Promise.all(uris.map(receiveFile)).then(listener);
  }

  // An Android share also raises a URL event, whose URL only names expo-sharing.
  const subscription = addEventListener('url', ({ url }) => deliverPendingFiles(url));
  deliverPendingFiles(getLinkingURL());
  return () => subscription.remove();
}

/** Uses `getSharedPayloads`, because the resolving variants make an HTTP request for a shared link. */
function takeSharedUris(): string[] {
  // On iOS both calls throw without a share extension; there, every file arrives as a URL.
  if (Platform.OS !== 'android') return [];
  const payloads = getSharedPayloads();
  clearSharedPayloads();
  return payloads
    .filter(({ shareType }) => shareType !== 'text' && shareType !== 'url')
    .map(({ value }) => value);
}
