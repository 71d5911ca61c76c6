import { DesignReadError } from '../reading/designReadError';
import { parseFileName } from '../registry/fileNames';
import { listFormats } from '../registry/formats';
import { isColorSidecarName } from '../sidecars/readColorSidecar';
import { ArchiveError } from './archiveError';
import { isArchiveLimitError } from './archiveLimits';
import type { ZipEntry } from './zipDirectory';

/** What sellers pack beside their designs. */
// prettier-ignore
const DOCUMENT_EXTENSIONS = [
  'pdf', 'txt', 'rtf', 'doc', 'docx', 'odt', 'pages', 'xls', 'xlsx', 'htm', 'html', 'url', 'ini',
  'jpg', 'jpeg', 'png', 'gif', 'bmp', 'tif', 'tiff', 'webp', 'heic', 'svg', 'eps', 'ai', 'psd',
  'mp4', 'mov', 'exe',
];

/** By name. An `unknown` entry may be a design or an archive, which its content decides. */
export type EntryKind = 'design' | 'sidecar' | 'archive' | 'document' | 'unknown';

export interface ArchiveEntry {
  /** A label such as `Roses/extras.zip/4x4`; empty at the top level. */
  directory: string;
  fileName: string;
  kind: EntryKind;
  zipEntry: ZipEntry;
}

export interface EntryFailure {
  entry: ArchiveEntry;
  error: ArchiveError | DesignReadError;
}

export function getEntryKind(fileName: string): EntryKind {
  const { extension } = parseFileName(fileName);
  if (listFormats().some((format) => format.extensions.includes(extension))) return 'design';
  if (isColorSidecarName(fileName)) return 'sidecar';
  if (extension === 'zip') return 'archive';
  return DOCUMENT_EXTENSIONS.includes(extension) ? 'document' : 'unknown';
}

export function getEntryLabel({ directory, fileName }: ArchiveEntry): string {
  return directory ? `${directory}/${fileName}` : fileName;
}

/** Equal for the formats and the color sidecars of one design. */
export function getBaseNameKey(fileName: string): string {
  return parseFileName(fileName).baseName.normalize('NFC').toLowerCase();
}

/** Rethrows a cancellation and an error that refuses the whole archive. */
export function createEntryFailure(entry: ArchiveEntry, error: unknown): EntryFailure {
  const isRefusal = error instanceof ArchiveError || error instanceof DesignReadError;
  if (!isRefusal || isArchiveLimitError(error)) throw error;
  return { entry, error };
}
