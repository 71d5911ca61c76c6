import { createStore, type StoreApi } from 'zustand';

import { describeImportError } from '../importing/describeImportError';
import { prepareImportRequest, splitSidecars } from '../importing/prepareImportRequest';
import { importDesign, type ImportRequest, type ImportResult } from '../storage/importDesign';
import type { Storage } from '../storage/openStorage';
import type { IncomingFile } from '../types/services';
import type { LibraryState } from './libraryStore';
import type { SettingsState } from './settingsStore';

export interface ImportFailure {
  fileName: string;
  /** Text for the user. */
  reason: string;
}

export interface ImportSummary {
  results: ImportResult[];
  failures: ImportFailure[];
}

export interface ImportState {
  /** Null when no import is running. */
  progress: { completedCount: number; totalCount: number } | null;
  /** The last import of several files in which some failed, until the user dismisses it. */
  failedSummary: ImportSummary | null;
  /** Never rejects: each refused or failed file is listed in the summary. */
  importFiles(files: readonly IncomingFile[]): Promise<ImportSummary>;
  setFailedSummary(failedSummary: ImportSummary | null): void;
}

export function createImportStore(
  storage: Storage,
  libraryStore: StoreApi<LibraryState>,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<ImportState> {
  async function importRequest(request: ImportRequest): Promise<ImportResult> {
    const result = await importDesign(storage, request, settingsStore.getState().settings);
    libraryStore.getState().reloadDesign(result.designId);
    return result;
  }

  return createStore<ImportState>((set) => ({
    progress: null,
    failedSummary: null,

    importFiles: async (files) => {
      const candidates = splitSidecars(files);
      const summary: ImportSummary = { results: [], failures: [] };
      for (const [completedCount, candidate] of candidates.entries()) {
        set({ progress: { completedCount, totalCount: candidates.length } });
        try {
          summary.results.push(await importRequest(await prepareImportRequest(candidate)));
        } catch (error) {
          summary.failures.push({
            fileName: candidate.file.name,
            reason: describeImportError(error),
          });
        }
      }
      set({ progress: null });
      return summary;
    },

    setFailedSummary: (failedSummary) => set({ failedSummary }),
  }));
}
