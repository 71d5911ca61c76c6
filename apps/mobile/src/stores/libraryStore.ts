import type { FitOutline } from '@tambour/hoops';
import { createStore, type StoreApi } from 'zustand';

import {
  findDesign,
  listDesigns,
  readFitOutline,
  updateDesign,
  updateDesignRow,
} from '../storage/designRepository';
import { loadDesignContent } from '../storage/loadDesignContent';
import type { Storage } from '../storage/openStorage';
import { purgeDesign } from '../storage/purgeDesign';
import type { Design, DesignChanges, DesignContent } from '../types/design';
import { attemptWrite } from './attemptWrite';

/** Fills a tablet's screen, so that the time to the first row does not depend on the Library's size. */
const INITIAL_DESIGN_COUNT = 24;

export const UNDO_DURATION_MS = 5000;
/** The Undo message's timer starts only once it has rendered, so the purge waits a little longer. */
const PURGE_DELAY_MS = UNDO_DURATION_MS + 1000;

export interface LibraryState {
  /** Newest first. Holds the first rows only until `reloadDesigns` has run. */
  designs: Design[];
  reloadDesigns(): void;
  reloadDesign(designId: string): void;
  updateDesign(designId: string, changes: DesignChanges): boolean;
  /** Hides the design at once and removes its files when Undo has expired. */
  deleteDesign(designId: string): boolean;
  restoreDesign(designId: string): boolean;
  /** Resolves to the unrotated content, or marks the design as failed and resolves to null. */
  loadContent(design: Design): Promise<DesignContent | null>;
  getFitOutline(design: Design): FitOutline;
}

export function createLibraryStore(storage: Storage): StoreApi<LibraryState> {
  const { database } = storage;
  const fitOutlineCache = new WeakMap<Design, FitOutline>();
  const purgeTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function schedulePurge(designId: string): void {
    clearTimeout(purgeTimers.get(designId));
    const timer = setTimeout(() => {
      purgeTimers.delete(designId);
      purgeDesign(storage, designId).catch((error: unknown) =>
        console.warn(`Failed to purge design ${designId}.`, error),
      );
    }, PURGE_DELAY_MS);
    purgeTimers.set(designId, timer);
  }

  return createStore<LibraryState>((set, get) => ({
    designs: listDesigns(database, INITIAL_DESIGN_COUNT),

    reloadDesigns: () => set({ designs: listDesigns(database) }),

    reloadDesign: (designId) => {
      const designs = get().designs.filter((design) => design.id !== designId);
      const storedDesign = findDesign(database, designId);
      if (storedDesign) {
        const olderIndex = designs.findIndex(
          (design) => design.lastOpenedAt < storedDesign.lastOpenedAt,
        );
        designs.splice(olderIndex === -1 ? designs.length : olderIndex, 0, storedDesign);
      }
      set({ designs });
    },

    updateDesign: (designId, changes) =>
      attemptWrite(() => {
        const design = findDesign(database, designId);
        if (design) updateDesign(database, design, changes);
        get().reloadDesign(designId);
      }),

    deleteDesign: (designId) =>
      attemptWrite(() => {
        updateDesignRow(database, designId, { is_deleted: 1 });
        schedulePurge(designId);
        get().reloadDesign(designId);
      }),

    restoreDesign: (designId) =>
      attemptWrite(() => {
        updateDesignRow(database, designId, { is_deleted: 0 });
        get().reloadDesign(designId);
      }),

    loadContent: async (design) => {
      try {
        return await loadDesignContent(storage, design);
      } catch (error) {
        console.warn(`Failed to load design ${design.id}.`, error);
        attemptWrite(() => updateDesignRow(database, design.id, { is_source_unreadable: 1 }));
        return null;
      } finally {
        get().reloadDesign(design.id);
      }
    },

    getFitOutline: (design) => {
      const fitOutline = fitOutlineCache.get(design) ?? readFitOutline(database, design);
      fitOutlineCache.set(design, fitOutline);
      return fitOutline;
    },
  }));
}
