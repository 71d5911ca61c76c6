import { decodeStitchCache, encodeStitchCache, type StitchPattern } from '@tambour/pattern';

import type { DesignContent } from '../types/design';
import type { Storage } from './openStorage';
import { getSourcePath, getStitchCachePath } from './storagePaths';

/** The stored source copy, or null when it is missing or no longer matches its hash. */
export async function readSourceFile(
  storage: Storage,
  designId: string,
): Promise<Uint8Array | null> {
  const path = getSourcePath(designId);
  if (!storage.documents.hasFile(path)) return null;
  const bytes = await storage.documents.readFile(path);
  return (await storage.computeSha256(bytes)) === designId ? bytes : null;
}

/** Null when the cache is missing, unreadable, corrupt or outdated. */
export function readStitchCache(
  { documents }: Storage,
  designId: string,
): Promise<StitchPattern | null> {
  return documents.readFile(getStitchCachePath(designId)).then(decodeStitchCache, () => null);
}

export async function writeStitchCache(
  { documents }: Storage,
  designId: string,
  content: DesignContent,
): Promise<void> {
  if (content.kind !== 'stitches') return;
  await documents.writeFile(getStitchCachePath(designId), encodeStitchCache(content.pattern));
}

/** Deletes files that no row refers to. A failure is not an error: the next start deletes the orphan. */
export function discardFiles({ documents }: Storage, paths: readonly (string | null)[]): void {
  for (const path of paths) {
    try {
      if (path !== null) documents.deleteFile(path);
    } catch (error) {
      console.warn(`Failed to delete ${path}.`, error);
    }
  }
}
