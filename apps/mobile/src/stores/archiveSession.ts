import {
  choosePreferredFile,
  createCheckpoint,
  getEntryLabel,
  findMachine,
  readArchiveEntry,
  scanArchive,
  type ArchiveDesign,
  type ArchiveEntry,
  type ArchiveFile,
} from '@tambour/formats';
import type { FitOutline } from '@tambour/hoops';
import { createStore, type StoreApi } from 'zustand';

import { createDisplayNames } from '../importing/createDisplayNames';
import { describeImportError, UNREADABLE_SIDECAR_MESSAGE } from '../importing/describeImportError';
import type { ImportFailure, ImportProgress, ImportSummary } from '../importing/importSummary';
import type { ImportRequest, ImportResult } from '../storage/importDesign';
import { createSourceOutline } from '../storage/parseSource';
import type { Settings } from '../types/settings';

/** Rendering the progress takes longer than scanning a small entry. */
const MAX_SCAN_UPDATE_COUNT = 100;

export interface ArchiveSessionState {
  archiveName: string;
  phase: 'scanning' | 'selecting' | 'importing';
  progress: ImportProgress;
  designs: ArchiveDesign[];
  /** The entries that the scan could not read. */
  failures: ImportFailure[];
  getPreferredFile(design: ArchiveDesign): ArchiveFile;
  getFitOutline(file: ArchiveFile): FitOutline;
  /** Only the first call has an effect. */
  submitSelection(files: ArchiveFile[]): void;
  /** Ends the session in any phase. The designs that are already imported stay. */
  cancel(): void;
}

/** The import of one archive: scan, the user's selection unless there is one design, then import. */
interface ArchiveSession {
  store: StoreApi<ArchiveSessionState>;
  /** @throws ArchiveError when the archive is refused. */
  runImport(): Promise<ImportSummary>;
}

export interface ImportTarget {
  getSettings(): Settings;
  listDisplayNames(): string[];
  importRequest(request: ImportRequest): Promise<ImportResult>;
}

export function createArchiveSession(
  archiveName: string,
  bytes: Uint8Array,
  target: ImportTarget,
): ArchiveSession {
  const controller = new AbortController();
  const { signal } = controller;
  const fitOutlines = new Map<ArchiveEntry, FitOutline>();
  const machine = findMachine(target.getSettings().machineBrand);
  let resolveSelection: (files: ArchiveFile[]) => void;
  const selection = new Promise<ArchiveFile[]>((resolve) => (resolveSelection = resolve));

  const store = createStore<ArchiveSessionState>(() => ({
    archiveName,
    phase: 'scanning',
    progress: { completedCount: 0, totalCount: 0 },
    designs: [],
    failures: [],
    getPreferredFile: (design) => choosePreferredFile(design, machine),
    getFitOutline: (file) => fitOutlines.get(file.entry)!,
    submitSelection: (files) => resolveSelection(files),
    cancel: () => {
      controller.abort();
      resolveSelection([]);
    },
  }));

  async function scanEntries(): Promise<void> {
    const { designs, failures } = await scanArchive(bytes, {
      signal,
      onProgress: (completedCount, totalCount) => {
        if (completedCount % Math.ceil(totalCount / MAX_SCAN_UPDATE_COUNT) !== 0) return;
        store.setState({ progress: { completedCount, totalCount } });
      },
      onDesignRead: (entry, result) => fitOutlines.set(entry, createSourceOutline(result)),
    });
    store.setState({
      designs,
      failures: failures.map(({ entry, error }) => ({
        fileName: getEntryLabel(entry),
        reason: entry.kind === 'sidecar' ? UNREADABLE_SIDECAR_MESSAGE : describeImportError(error),
      })),
    });
  }

  async function selectFiles(): Promise<ArchiveFile[]> {
    const { designs, getPreferredFile } = store.getState();
    if (designs.length <= 1) return designs.map(getPreferredFile);
    store.setState({ phase: 'selecting' });
    return selection;
  }

  async function importSelectedFiles(files: ArchiveFile[]): Promise<ImportSummary> {
    const summary: ImportSummary = { results: [], failures: [...store.getState().failures] };
    const names = createDisplayNames(files, target.listDisplayNames(), target.getSettings().units);
    const checkpoint = createCheckpoint(signal);
    // The Library lists the newest design first, so the reverse order keeps the archive's order.
    for (let index = files.length - 1; index >= 0; index--) {
      const { entry, sidecarThreads } = files[index];
      const progress = { completedCount: files.length - 1 - index, totalCount: files.length };
      store.setState({ phase: 'importing', progress });
      try {
        await checkpoint();
        const result = await target.importRequest({
          fileName: entry.fileName,
          displayName: names[index],
          bytes: await readArchiveEntry(entry, signal),
          sidecarThreads,
        });
        summary.results.push(result);
      } catch (error) {
        if (signal.aborted) return { ...summary, wasInterrupted: true };
        summary.failures.push({
          fileName: getEntryLabel(entry),
          reason: describeImportError(error),
        });
      }
    }
    return summary;
  }

  async function runImport(): Promise<ImportSummary> {
    await scanEntries().catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
    const files = await selectFiles();
    return signal.aborted ? { results: [], failures: [] } : importSelectedFiles(files);
  }

  return { store, runImport };
}
