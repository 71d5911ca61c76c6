import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { IncomingFile } from '../types/services';

/** Offers every file type: embroidery formats have no registered MIME types. */
export async function pickFiles(): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, byteSize: file.size, readBytes: () => file.bytes() };
  });
}
