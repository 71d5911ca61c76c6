import { isZipArchive } from '@tambour/formats';
import { createStore, type StoreApi } from 'zustand';

import { describeImportError, UNREADABLE_SIDECAR_MESSAGE } from '../importing/describeImportError';
import {
  mergeSummaries,
  type ImportProgress,
  type ImportSummary,
} from '../importing/importSummary';
import {
  pairSidecars,
  readSidecarThreads,
  type ImportCandidate,
} from '../importing/pickedSidecars';
import { readIncomingFile } from '../importing/readIncomingFile';
import { createTaskQueue } from '../storage/createTaskQueue';
import { listDesigns } from '../storage/designRepository';
import { importDesign } from '../storage/importDesign';
import type { Storage } from '../storage/openStorage';
import type { IncomingFile } from '../types/services';
import {
  createArchiveSession,
  type ArchiveSessionState,
  type ImportTarget,
} from './archiveSession';
import type { LibraryState } from './libraryStore';
import type { SettingsState } from './settingsStore';

/** Called when the import of an archive starts. Returns the function to call when it has ended. */
export type ArchivePresenter = (session: StoreApi<ArchiveSessionState>) => () => void;

export interface ImportState {
  /** Null when no import is running. */
  progress: ImportProgress | null;
  /** The archive that is being imported. */
  archiveSession: StoreApi<ArchiveSessionState> | null;
  /** The imports in which some files failed, until the user dismisses them. */
  failedSummary: ImportSummary | null;
  /**
   * Calls run one at a time, and an archive of several designs waits for its session's selection.
   * Never rejects: each refused or failed file is listed in the summary.
   */
  importFiles(
    files: readonly IncomingFile[],
    presentArchive?: ArchivePresenter,
  ): Promise<ImportSummary>;
  addFailedSummary(summary: ImportSummary): void;
  dismissFailedSummary(): void;
}

export function createImportStore(
  storage: Storage,
  libraryStore: StoreApi<LibraryState>,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<ImportState> {
  const enqueueImport = createTaskQueue();
  const target: ImportTarget = {
    getSettings: () => settingsStore.getState().settings,
    listDisplayNames: () => listDesigns(storage.database).map((design) => design.displayName),
    importRequest: (request) => importDesign(storage, request, target.getSettings()),
  };

  /** An unreadable sidecar is reported, and does not block its design. */
  async function importDesignFile(
    { file, sidecarFiles }: ImportCandidate,
    bytes: Uint8Array,
  ): Promise<ImportSummary> {
    const sidecarThreads = await readSidecarThreads(sidecarFiles);
    const result = await target.importRequest({ fileName: file.name, bytes, sidecarThreads });
    libraryStore.getState().reloadDesign(result.designId);
    const failures = (sidecarThreads ? [] : sidecarFiles).map(({ name }) => ({
      fileName: name,
      reason: UNREADABLE_SIDECAR_MESSAGE,
    }));
    return { results: [result], failures };
  }

  return createStore<ImportState>((set, get) => {
    async function importCandidate(
      candidate: ImportCandidate,
      presentArchive?: ArchivePresenter,
    ): Promise<ImportSummary> {
      const bytes = await readIncomingFile(candidate.file);
      if (!isZipArchive(bytes)) return importDesignFile(candidate, bytes);

      const session = createArchiveSession(candidate.file.name, bytes, target);
      set({ archiveSession: session.store });
      const dismissArchive = presentArchive?.(session.store);
      return session.runImport().finally(() => {
        dismissArchive?.();
        set({ archiveSession: null });
        // Once at the end: the Library would render a thumbnail for each design that passes its top row.
        libraryStore.getState().reloadDesigns();
      });
    }

    return {
      progress: null,
      archiveSession: null,
      failedSummary: null,

      importFiles: (files, presentArchive) =>
        enqueueImport(async () => {
          const candidates = pairSidecars(files);
          let summary: ImportSummary = { results: [], failures: [] };
          for (const [completedCount, candidate] of candidates.entries()) {
            set({ progress: { completedCount, totalCount: candidates.length } });
            const candidateSummary = await importCandidate(candidate, presentArchive).catch(
              (error: unknown) => ({
                results: [],
                failures: [{ fileName: candidate.file.name, reason: describeImportError(error) }],
              }),
            );
            summary = mergeSummaries(summary, candidateSummary);
          }
          set({ progress: null });
          return summary;
        }),

      addFailedSummary: (summary) => {
        const { failedSummary } = get();
        set({ failedSummary: failedSummary ? mergeSummaries(failedSummary, summary) : summary });
      },
      dismissFailedSummary: () => set({ failedSummary: null }),
    };
  });
}
