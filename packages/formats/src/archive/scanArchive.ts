import { readDesign, type DesignReadResult } from '../reading/readDesign';
import { readColorSidecar } from '../sidecars/readColorSidecar';
import { createArchiveFile, type ArchiveDesign, type ArchiveFile } from './archiveDesign';
import {
  createEntryFailure,
  getBaseNameKey,
  getEntryLabel,
  type ArchiveEntry,
  type EntryFailure,
} from './archiveEntry';
import { ArchiveError } from './archiveError';
import { attachSidecars, type ArchiveSidecar } from './attachSidecars';
import { createCheckpoint } from './checkpoint';
import { groupFiles } from './groupFiles';
import { inflateEntry } from './inflateEntry';
import { listEntries } from './listEntries';
import { compareRichness } from './rankFiles';
import { isZipArchive } from './zipDirectory';

interface ArchiveContents {
  /** By name, then from the smallest to the largest. Empty only when `failures` is not. */
  designs: ArchiveDesign[];
  /** Designs, their sidecars and nested archives that could not be read. */
  failures: EntryFailure[];
}

interface ScanOptions {
  signal: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
  /** The only access to the stitches, which the scan drops before it reads the next entry. */
  onDesignRead?: (entry: ArchiveEntry, result: DesignReadResult) => void;
}

const nameCollator = new Intl.Collator('en', { numeric: true });

/**
 * Reads every design in a ZIP archive, one entry at a time.
 * @throws ArchiveError when the archive is refused; an `AbortError` when `signal` aborts.
 */
export async function scanArchive(
  bytes: Uint8Array,
  { signal, onProgress, onDesignRead }: ScanOptions,
): Promise<ArchiveContents> {
  const checkpoint = createCheckpoint(signal);
  const { entries, failures } = await listEntries(bytes, checkpoint);
  const files: ArchiveFile[] = [];
  const sidecars: ArchiveSidecar[] = [];

  for (const [index, entry] of entries.entries()) {
    onProgress?.(index, entries.length);
    try {
      const entryBytes = await inflateEntry(entry.zipEntry, checkpoint);
      if (entry.kind === 'sidecar') {
        sidecars.push({ entry, threads: readColorSidecar(entryBytes, entry.fileName) });
      } else if (entry.kind !== 'design' && isZipArchive(entryBytes)) {
        throw new ArchiveError('nestedTooDeep', `${entry.fileName} is inside a nested archive.`);
      } else {
        const result = readDesign(entryBytes, entry.fileName);
        onDesignRead?.(entry, result);
        files.push(createArchiveFile(entry, result));
      }
    } catch (error) {
      failures.push(createEntryFailure(entry, error));
    }
  }

  const contents = {
    designs: createDesigns(files, sidecars),
    failures: selectRelevantFailures(failures, files),
  };
  if (files.length === 0) assertHasFailuresToList(contents.failures);
  return contents;
}

/** Inflates a scanned entry again, into a buffer of its own. */
export async function readArchiveEntry(
  { zipEntry }: ArchiveEntry,
  signal: AbortSignal,
): Promise<Uint8Array> {
  return new Uint8Array(await inflateEntry(zipEntry, createCheckpoint(signal)));
}

function createDesigns(files: ArchiveFile[], sidecars: ArchiveSidecar[]): ArchiveDesign[] {
  const getArea = ({ size }: ArchiveFile): number => size.widthMm * size.heightMm;
  return attachSidecars(groupFiles(files), sidecars)
    .map((group) => group.sort(compareRichness))
    .map((group) => ({ group, name: getBaseNameKey(group[0].entry.fileName) }))
    .sort(
      (left, right) =>
        nameCollator.compare(left.name, right.name) ||
        getArea(left.group[0]) - getArea(right.group[0]),
    )
    .map(({ group }, id) => ({ id, files: group }));
}

/** Drops entries that were never meant as designs, such as `Thumbs.db` and `autorun.inf`. */
function selectRelevantFailures(failures: EntryFailure[], files: ArchiveFile[]): EntryFailure[] {
  const baseNameKeys = new Set(files.map(({ entry }) => getBaseNameKey(entry.fileName)));
  return failures
    .filter(({ entry: { kind, fileName } }) =>
      kind === 'sidecar' ? baseNameKeys.has(getBaseNameKey(fileName)) : kind !== 'unknown',
    )
    .sort((left, right) =>
      nameCollator.compare(getEntryLabel(left.entry), getEntryLabel(right.entry)),
    );
}

/** Without a design, a cause that applies to the whole archive is reported once. */
function assertHasFailuresToList(failures: readonly EntryFailure[]): void {
  if (failures.length === 0) throw new ArchiveError('noDesigns', 'No entry is a design.');
  for (const code of ['encrypted', 'unsupportedMethod'] as const) {
    if (failures.every(({ error }) => error.code === code)) {
      throw new ArchiveError(code, `All ${failures.length} design entries fail with ${code}.`);
    }
  }
}
