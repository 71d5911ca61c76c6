import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { IncomingFile } from '../types/services';

/** Offers every file type: embroidery formats have no registered MIME types. */
export async function pickFiles(): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({
    multiple: true,
    // iOS may purge its own temporary copy during a long import. Android would copy on the UI
    // thread, whatever the size, and its content URIs can be read in place.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  return (assets ?? []).map(({ name, size, uri }) => ({
    name,
    byteSize: size ?? new File(uri).size,
    readBytes: async () => new File(uri).bytes(),
  }));
}
