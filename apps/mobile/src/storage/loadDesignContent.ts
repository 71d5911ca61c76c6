import type { Design, DesignContent, DesignThread } from '../types/design';
import { readSourceFile, readStitchCache, writeStitchCache } from './designFiles';
import { hasDesignRow, updateDesignRow, writeFitOutline } from './designRepository';
import type { Storage } from './openStorage';
import { parseSource, type ParsedSource } from './parseSource';
import { runTransaction } from './runTransaction';
import { getSourcePath } from './storagePaths';
import { listThreads, replaceThreads } from './threadRepository';

/**
 * Loads the unrotated content from the stitch cache, or from the source copy, which rebuilds the cache.
 * Rejects when the source copy is missing or unreadable.
 */
export async function loadDesignContent(storage: Storage, design: Design): Promise<DesignContent> {
  const isCacheUsable =
    design.parseState !== 'failed' && storage.documents.hasFile(getSourcePath(design.id));
  const pattern = isCacheUsable ? await readStitchCache(storage, design.id) : null;
  if (pattern) return { kind: 'stitches', pattern };

  const bytes = await readSourceFile(storage, design.id);
  if (bytes === null)
    throw new Error(`The source copy of design ${design.id} is missing or corrupt.`);
  const parsedSource = parseSource(bytes, design.fileName);
  await storage
    .runExclusive(() => storeDerivedData(storage, design.id, parsedSource))
    // The design stays viewable when the storage is full; the next load tries again.
    .catch((error: unknown) => console.warn(`Failed to cache design ${design.id}.`, error));
  return parsedSource.content;
}

/** A newer reader can yield other values from the same source, so the row follows the cache. */
async function storeDerivedData(
  storage: Storage,
  designId: string,
  parsedSource: ParsedSource,
): Promise<void> {
  const { database } = storage;
  if (!hasDesignRow(database, designId)) return;
  runTransaction(database, () => {
    updateDesignRow(database, designId, { ...parsedSource.columns, is_source_unreadable: 0 });
    writeFitOutline(database, designId, parsedSource.fitOutline);
    replaceThreads(
      database,
      designId,
      mergeThreads(listThreads(database, designId), parsedSource.threads),
    );
  });
  await writeStitchCache(storage, designId, parsedSource.content);
}

/** Keeps the sidecar colors, recolors and matches, unless the blocks no longer correspond. */
function mergeThreads(
  storedThreads: readonly DesignThread[],
  parsedThreads: readonly DesignThread[],
): readonly DesignThread[] {
  if (storedThreads.length !== parsedThreads.length) return parsedThreads;
  return storedThreads.map((thread, index) => ({
    ...thread,
    stitchCount: parsedThreads[index].stitchCount,
  }));
}
