import { applyColorSidecar } from '@tambour/formats';
import type { PatternThread } from '@tambour/pattern';

import { getThreadHex } from '../designs/threadDisplay';
import type { DesignThread } from '../types/design';
import type { Settings } from '../types/settings';
import { discardFiles, readSourceFile, writeStitchCache } from './designFiles';
import {
  getNextOpenedAt,
  hasDesignRow,
  insertDesignRow,
  updateDesignRow,
  writeFitOutline,
} from './designRepository';
import type { Storage } from './openStorage';
import { parseSource } from './parseSource';
import { runTransaction } from './runTransaction';
import { getSourcePath, getStitchCachePath } from './storagePaths';
import { listThreads, replaceThreads } from './threadRepository';

export interface ImportRequest {
  fileName: string;
  bytes: Uint8Array;
  /** Defaults to `fileName`. */
  displayName?: string;
  sidecarThreads?: readonly PatternThread[];
}

export interface ImportResult {
  designId: string;
  isDuplicate: boolean;
}

type ImportDefaults = Pick<Settings, 'defaultFabricHex' | 'defaultHoopId'>;

/**
 * All or nothing: the files are written first and the row is committed last.
 * @throws DesignReadError for a refused file; any other error is a failed write.
 */
export function importDesign(
  storage: Storage,
  request: ImportRequest,
  defaults: ImportDefaults,
): Promise<ImportResult> {
  return storage.runExclusive(async () => {
    const designId = await storage.computeSha256(request.bytes);
    const isDuplicate = hasDesignRow(storage.database, designId);
    if (isDuplicate) await reopenDesign(storage, designId, request);
    else await addDesign(storage, designId, request, defaults);
    return { designId, isDuplicate };
  });
}

async function addDesign(
  storage: Storage,
  designId: string,
  request: ImportRequest,
  defaults: ImportDefaults,
): Promise<void> {
  const { database, documents } = storage;
  const { fileName, bytes, displayName = fileName, sidecarThreads } = request;
  const { content, columns, threads, fitOutline } = parseSource(bytes, fileName);
  try {
    await documents.writeFile(getSourcePath(designId), bytes);
    await writeStitchCache(storage, designId, content);
    runTransaction(database, () => {
      insertDesignRow(database, {
        ...columns,
        id: designId,
        file_name: fileName,
        display_name: displayName,
        byte_size: bytes.length,
        imported_at: Date.now(),
        last_opened_at: getNextOpenedAt(database),
        fabric_hex: defaults.defaultFabricHex,
        hoop_id: defaults.defaultHoopId,
      });
      writeFitOutline(database, designId, fitOutline);
      replaceThreads(
        database,
        designId,
        sidecarThreads ? applySidecar(threads, sidecarThreads) : threads,
      );
    });
  } catch (error) {
    discardFiles(storage, [getSourcePath(designId), getStitchCachePath(designId)]);
    throw error;
  }
}

/** Moves the design to the top, cancels a pending deletion and restores a lost source copy. */
async function reopenDesign(
  storage: Storage,
  designId: string,
  { bytes, sidecarThreads }: ImportRequest,
): Promise<void> {
  const { database, documents } = storage;
  if ((await readSourceFile(storage, designId)) === null) {
    await documents.writeFile(getSourcePath(designId), bytes);
  }
  runTransaction(database, () => {
    updateDesignRow(database, designId, {
      last_opened_at: getNextOpenedAt(database),
      is_deleted: 0,
      is_source_unreadable: 0,
    });
    if (sidecarThreads) {
      replaceThreads(
        database,
        designId,
        applySidecar(listThreads(database, designId), sidecarThreads),
      );
    }
  });
}

/** A match is dropped when the color that it was computed from changes. */
function applySidecar(
  threads: readonly DesignThread[],
  sidecarThreads: readonly PatternThread[],
): DesignThread[] {
  const sources = applyColorSidecar(
    threads.map((thread) => thread.source),
    sidecarThreads,
  );
  return threads.map((thread, index) => {
    const updated = { ...thread, source: sources[index] };
    return getThreadHex(updated) === getThreadHex(thread) ? updated : { ...updated, match: null };
  });
}
