import { MAX_FILE_BYTE_SIZE } from '../reading/limits';
import {
  createEntryFailure,
  getEntryKind,
  getEntryLabel,
  type ArchiveEntry,
  type EntryFailure,
} from './archiveEntry';
import {
  assertArchiveLimit,
  MAX_ARCHIVE_BYTE_SIZE,
  MAX_ENTRY_COUNT,
  MAX_INFLATED_BYTE_SIZE,
} from './archiveLimits';
import type { Checkpoint } from './checkpoint';
import { splitEntryName } from './entryName';
import { inflateEntry } from './inflateEntry';
import { isZipArchive, readZipDirectory, type ZipEntry } from './zipDirectory';

/**
 * Lists the entries that may be designs or sidecars, with those of nested archives one level deep.
 * The limits are checked before any design is inflated.
 * @throws ArchiveError
 */
export async function listEntries(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<{ entries: ArchiveEntry[]; failures: EntryFailure[] }> {
  assertArchiveLimit('archiveTooLarge', bytes.length, MAX_ARCHIVE_BYTE_SIZE);
  const outerDirectory = readZipDirectory(bytes);
  const outerEntries = createEntries(outerDirectory, []);
  const containers = outerEntries.filter(({ kind }) => kind === 'archive' || kind === 'unknown');
  let entryCount = outerDirectory.length;
  let inflatedByteSize = sumDeclaredByteSizes(outerEntries);
  assertArchiveLimit('inflatedTooLarge', inflatedByteSize, MAX_INFLATED_BYTE_SIZE);
  // Nested archives stay in memory, still compressed, as long as the outer one does.
  assertArchiveLimit('inflatedTooLarge', sumDeclaredByteSizes(containers), MAX_ARCHIVE_BYTE_SIZE);

  const entries = outerEntries.filter((entry) => !containers.includes(entry));
  const failures: EntryFailure[] = [];
  for (const container of containers) {
    try {
      const containerBytes = await inflateEntry(container.zipEntry, checkpoint);
      if (!isZipArchive(containerBytes)) {
        entries.push(container);
        continue;
      }
      const nestedDirectory = readZipDirectory(containerBytes);
      const nestedEntries = createEntries(nestedDirectory, [getEntryLabel(container)]);
      entryCount += nestedDirectory.length;
      inflatedByteSize += sumDeclaredByteSizes(nestedEntries);
      assertArchiveLimit('tooManyEntries', entryCount, MAX_ENTRY_COUNT);
      assertArchiveLimit('inflatedTooLarge', inflatedByteSize, MAX_INFLATED_BYTE_SIZE);
      entries.push(...nestedEntries);
    } catch (error) {
      failures.push(createEntryFailure(container, error));
    }
  }
  return { entries, failures };
}

/** Skips directories, macOS metadata and documents. */
function createEntries(zipEntries: readonly ZipEntry[], parentLabels: string[]): ArchiveEntry[] {
  return zipEntries.flatMap((zipEntry) => {
    const labels = splitEntryName(zipEntry.name);
    const fileName = labels.pop();
    if (fileName === undefined || /[/\\]$/.test(zipEntry.name)) return [];
    if (labels.includes('__MACOSX') || fileName.startsWith('._')) return [];
    const kind = getEntryKind(fileName);
    if (kind === 'document') return [];
    return { directory: [...parentLabels, ...labels].join('/'), fileName, kind, zipEntry };
  });
}

/** An entry above the limit for one file fails by itself, without being inflated. */
function sumDeclaredByteSizes(entries: readonly ArchiveEntry[]): number {
  return entries
    .map(({ zipEntry }) => zipEntry.declaredByteSize)
    .filter((byteSize) => byteSize <= MAX_FILE_BYTE_SIZE)
    .reduce((total, byteSize) => total + byteSize, 0);
}
