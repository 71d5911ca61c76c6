import type { FileStore, Services } from '../types/services';

/** Embroidery formats have no registered type, and Android adds the extension of any other to a name. */
export const DESIGN_MIME_TYPE = 'application/octet-stream';

const OUTGOING_DIRECTORY = 'outgoing';
/** 60 code points take at most 240 bytes of UTF-8, within the 255-byte limit on a file name. */
const MAX_BASE_NAME_LENGTH = 60;

interface OutgoingFile {
  /** User text; characters that file systems reject are replaced. */
  baseName: string;
  extension: string;
  mimeType: string;
  bytes: Uint8Array;
}

export function formatSafeFileName({
  baseName,
  extension,
}: Pick<OutgoingFile, 'baseName' | 'extension'>): string {
  // expo-file-system leaves brackets unescaped in a URI, which Android's `URI.create` rejects.
  const safeText = baseName.replace(/[\p{Cc}/\\:*?"<>|%#[\]]+/gu, '_').replace(/^[\s.]+/, '');
  const safeBaseName = [...safeText].slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'design';
  return extension ? `${safeBaseName}.${extension}` : safeBaseName;
}

/** Returns the file's URI. Each file gets its own directory, because a receiver may read it late. */
export async function writeOutgoingFile(
  temporaryFiles: FileStore,
  file: OutgoingFile,
): Promise<string> {
  const path = `${OUTGOING_DIRECTORY}/${Date.now()}/${formatSafeFileName(file)}`;
  await temporaryFiles.writeFile(path, file.bytes);
  return temporaryFiles.getUri(path);
}

export async function shareOutgoingFile(services: Services, file: OutgoingFile): Promise<void> {
  await services.shareFile(await writeOutgoingFile(services.temporaryFiles, file), file.mimeType);
}

export function deleteOutgoingFiles(temporaryFiles: FileStore): void {
  temporaryFiles.deleteDirectory(OUTGOING_DIRECTORY);
}
