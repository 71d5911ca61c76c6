import { createRenderer, type Renderer } from '@tambour/renderer';
import type { StoreApi } from 'zustand';

import { openStorage } from '../storage/openStorage';
import { deleteOutgoingFiles } from '../storage/outgoingFiles';
import { reconcileStorage } from '../storage/reconcileStorage';
import type { Services } from '../types/services';
import { createHoopStore, type HoopState } from './hoopStore';
import { createImportStore, type ImportState } from './importStore';
import { createLibraryStore, type LibraryState } from './libraryStore';
import { createOpenDesignStore, type OpenDesignState } from './openDesignStore';
import { createOwnedThreadStore, type OwnedThreadState } from './ownedThreadStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createThumbnailQueue, type ThumbnailQueue } from './thumbnailQueue';

export interface Stores {
  settings: StoreApi<SettingsState>;
  library: StoreApi<LibraryState>;
  imports: StoreApi<ImportState>;
  openDesign: StoreApi<OpenDesignState>;
  hoops: StoreApi<HoopState>;
  ownedThreads: StoreApi<OwnedThreadState>;
  renderer: Renderer;
  thumbnailQueue: ThumbnailQueue;
  /** The startup work whose cost grows with the Library. Call it after the first frame. */
  completeStartup(): Promise<void>;
}

/** Throws when the database cannot be opened. */
export function createStores(services: Services): Stores {
  const storage = openStorage(services);
  const renderer = createRenderer(services.createSurface);
  const settings = createSettingsStore(storage.database, services.regionCode);
  const library = createLibraryStore(storage);

  return {
    settings,
    library,
    imports: createImportStore(storage, library, settings),
    openDesign: createOpenDesignStore(storage, library, settings),
    hoops: createHoopStore(storage.database, library, settings),
    ownedThreads: createOwnedThreadStore(storage.database),
    renderer,
    thumbnailQueue: createThumbnailQueue(storage, renderer, library),
    completeStartup: async () => {
      try {
        deleteOutgoingFiles(services.temporaryFiles);
        await reconcileStorage(storage);
      } catch (error) {
        console.warn('Startup cleanup failed; the next start repeats it.', error);
      }
      library.getState().reloadDesigns();
    },
  };
}
