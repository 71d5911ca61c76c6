import {
  ArchiveError,
  DesignReadError,
  MAX_ARCHIVE_BYTE_SIZE,
  parseFileName,
} from '@tambour/formats';

import type { IncomingFile } from '../types/services';

export class FileAccessError extends Error {}

/** Applies the archive limit, the larger one: only the content tells an archive from a design. */
export async function readIncomingFile(file: IncomingFile): Promise<Uint8Array> {
  if (file.byteSize > MAX_ARCHIVE_BYTE_SIZE) {
    const message = `byteSize ${file.byteSize} exceeds ${MAX_ARCHIVE_BYTE_SIZE}.`;
    throw parseFileName(file.name).extension === 'zip'
      ? new ArchiveError('archiveTooLarge', message)
      : new DesignReadError('fileTooLarge', message);
  }
  return file.readBytes().catch((cause: unknown) => {
    throw new FileAccessError(`Failed to read ${file.name}.`, { cause });
  });
}
