import { discardFiles } from './designFiles';
import { updateDesignRow } from './designRepository';
import type { DesignRow } from './designRow';
import type { Storage } from './openStorage';
import {
  getSourcePath,
  getStitchCachePath,
  SOURCE_DIRECTORY,
  STITCH_CACHE_DIRECTORY,
  THUMBNAIL_DIRECTORY,
} from './storagePaths';

type FileColumns = Pick<DesignRow, 'id' | 'thumbnail_path' | 'is_source_unreadable'>;

/** Run at startup: completes pending deletions, deletes orphan files and flags missing sources. */
export function reconcileStorage(storage: Storage): Promise<void> {
  const { database, documents } = storage;
  return storage.runExclusive(() => {
    database.run('DELETE FROM designs WHERE is_deleted', []);
    const rows = database.query<FileColumns>(
      'SELECT id, thumbnail_path, is_source_unreadable FROM designs',
    );
    const referencedPaths = new Set(
      rows.flatMap((row) => [
        getSourcePath(row.id),
        getStitchCachePath(row.id),
        row.thumbnail_path,
      ]),
    );
    const storedPaths = new Set(
      [SOURCE_DIRECTORY, STITCH_CACHE_DIRECTORY, THUMBNAIL_DIRECTORY].flatMap((directory) =>
        documents.listFileNames(directory).map((fileName) => `${directory}/${fileName}`),
      ),
    );

    discardFiles(
      storage,
      [...storedPaths].filter((path) => !referencedPaths.has(path)),
    );
    for (const row of rows) {
      if (!row.is_source_unreadable && !storedPaths.has(getSourcePath(row.id))) {
        updateDesignRow(database, row.id, { is_source_unreadable: 1 });
      }
    }
  });
}
