import { discardFiles } from './designFiles';
import type { DesignRow } from './designRow';
import type { Storage } from './openStorage';
import { getSourcePath, getStitchCachePath } from './storagePaths';

/** Removes the row and files of a deleted design. Does nothing if the design has been restored. */
export function purgeDesign(storage: Storage, designId: string): Promise<void> {
  const { database } = storage;
  return storage.runExclusive(() => {
    const [row] = database.query<DesignRow>('SELECT * FROM designs WHERE id = ? AND is_deleted', [
      designId,
    ]);
    if (!row) return;
    database.run('DELETE FROM designs WHERE id = ?', [designId]);
    discardFiles(storage, [
      getSourcePath(designId),
      getStitchCachePath(designId),
      row.thumbnail_path,
    ]);
  });
}
