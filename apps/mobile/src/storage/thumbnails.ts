import type { Design } from '../types/design';
import { discardFiles } from './designFiles';
import { findDesign, updateDesignRow } from './designRepository';
import type { Storage } from './openStorage';
import { THUMBNAIL_DIRECTORY } from './storagePaths';

/** Increment when the renderer's output changes; stored thumbnails are then rebuilt. */
const THUMBNAIL_VERSION = 1;
const THUMBNAIL_PATH_PREFIX = `${THUMBNAIL_DIRECTORY}/v${THUMBNAIL_VERSION}-`;

export function hasCurrentThumbnail(design: Design): boolean {
  return (
    design.thumbnailRevision === design.appearanceRevision &&
    design.thumbnailPath?.startsWith(THUMBNAIL_PATH_PREFIX) === true
  );
}

/** Stores the picture of `design` as it was when rendered. Does nothing if it has been deleted since. */
export function saveThumbnail(
  storage: Storage,
  design: Design,
  pngBytes: Uint8Array,
): Promise<void> {
  return storage.runExclusive(async () => {
    const storedDesign = findDesign(storage.database, design.id);
    if (storedDesign === null) return;
    // The image cache is keyed by URI, so every picture gets a file name of its own.
    const path = `${THUMBNAIL_PATH_PREFIX}${design.id}-${design.appearanceRevision}-${Date.now()}.png`;
    await storage.documents.writeFile(path, pngBytes);
    updateDesignRow(storage.database, design.id, {
      thumbnail_path: path,
      thumbnail_revision: design.appearanceRevision,
    });
    discardFiles(storage, [storedDesign.thumbnailPath]);
  });
}
