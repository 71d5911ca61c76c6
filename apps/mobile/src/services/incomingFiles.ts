import { File } from 'expo-file-system';
import { addEventListener } from 'expo-linking';

import type { IncomingFile } from '../types/services';

export function subscribeToIncomingFiles(listener: (files: IncomingFile[]) => void): () => void {
  const subscription = addEventListener('url', ({ url }) => {
    if (!url.startsWith('file:')) return;
    const file = new File(url);
    listener([{ name: file.name, byteSize: file.size, readBytes: () => file.bytes() }]);
  });
  return () => subscription.remove();
}
