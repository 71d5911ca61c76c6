import type { FitOutline } from '@tambour/hoops';
import type { Point, RotationDegrees } from '@tambour/pattern';
import { createStore, type StoreApi } from 'zustand';

import { rotateContent } from '../designs/createRenderSource';
import { readSourceFile } from '../storage/designFiles';
import { findDesign, readFitOutline } from '../storage/designRepository';
import type { Storage } from '../storage/openStorage';
import { runTransaction } from '../storage/runTransaction';
import { listThreads, replaceThreads } from '../storage/threadRepository';
import type { Design, DesignContent, DesignThread } from '../types/design';
import { attemptWrite } from './attemptWrite';
import type { LibraryState } from './libraryStore';
import type { SettingsState } from './settingsStore';

/** A design with its stitches. `content` and `fitOutline` have the design's rotation applied. */
export interface OpenDesign {
  design: Design;
  threads: DesignThread[];
  content: DesignContent;
  fitOutline: FitOutline;
}

/** Stitch check results that the canvas marks. */
export interface CanvasMarkers {
  label: string;
  points: readonly Point[];
}

export interface OpenDesignState {
  designId: string | null;
  /** Null while loading and after a failure. */
  openDesign: OpenDesign | null;
  hasLoadFailed: boolean;
  showJumps: boolean;
  markers: CanvasMarkers | null;
  /** The height of the open sheet; 0 when there is none. */
  sheetHeight: number;
  loadDesign(design: Design): Promise<void>;
  closeDesign(): void;
  /** Saves recolors and matches. */
  saveThreads(designId: string, threads: readonly DesignThread[]): boolean;
  /** The original file; null when the stored copy is missing or corrupt. */
  readSourceBytes(designId: string): Promise<Uint8Array | null>;
  toggleJumps(): void;
  setMarkers(markers: CanvasMarkers | null): void;
  setSheetHeight(sheetHeight: number): void;
}

const CLOSED_STATE = {
  designId: null,
  openDesign: null,
  hasLoadFailed: false,
  markers: null,
  sheetHeight: 0,
};

export function createOpenDesignStore(
  storage: Storage,
  libraryStore: StoreApi<LibraryState>,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<OpenDesignState> {
  const { database } = storage;

  /** `content` is rotated by `contentRotationDegrees`; only the remaining rotation is applied. */
  function createOpenDesign(
    design: Design,
    content: DesignContent,
    contentRotationDegrees: number,
  ): OpenDesign {
    const remainingDegrees = (design.rotationDegrees - contentRotationDegrees + 360) % 360;
    return {
      design,
      threads: listThreads(database, design.id),
      content: rotateContent(content, remainingDegrees as RotationDegrees),
      fitOutline: readFitOutline(database, design),
    };
  }

  const store = createStore<OpenDesignState>((set, get) => ({
    ...CLOSED_STATE,
    showJumps: false,

    loadDesign: async (design) => {
      set({
        ...CLOSED_STATE,
        designId: design.id,
        showJumps: settingsStore.getState().settings.showJumps,
      });
      const content = await libraryStore.getState().loadContent(design);
      const storedDesign = findDesign(database, design.id);
      if (get().designId !== design.id || storedDesign === null) return;
      set(
        content
          ? { openDesign: createOpenDesign(storedDesign, content, 0) }
          : { hasLoadFailed: true },
      );
    },

    closeDesign: () => set(CLOSED_STATE),

    saveThreads: (designId, threads) =>
      attemptWrite(() => {
        if (findDesign(database, designId) === null) return;
        runTransaction(database, () => replaceThreads(database, designId, threads));
        libraryStore.getState().reloadDesign(designId);
      }),

    readSourceBytes: (designId) => readSourceFile(storage, designId),
    toggleJumps: () => set({ showJumps: !get().showJumps }),
    setMarkers: (markers) => set({ markers }),
    setSheetHeight: (sheetHeight) => set({ sheetHeight }),
  }));

  // The Library's record is the source of truth; the open design follows it.
  libraryStore.subscribe(({ designs }) => {
    const { openDesign: previous, markers } = store.getState();
    const design = designs.find(({ id }) => id === previous?.design.id);
    if (!previous || !design || design === previous.design) return;
    const next = createOpenDesign(design, previous.content, previous.design.rotationDegrees);
    store.setState({
      openDesign: { ...next, threads: reuseIfEqual(previous.threads, next.threads) },
      markers: next.content === previous.content ? markers : null,
    });
  });

  return store;
}

/** Keeps the identity of unchanged data, so that a new thumbnail does not recompute what depends on it. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return JSON.stringify(previous) === JSON.stringify(next) ? previous : next;
}
