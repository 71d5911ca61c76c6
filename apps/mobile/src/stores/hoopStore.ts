import { listHoops, type Hoop } from '@tambour/hoops';
import { createStore, type StoreApi } from 'zustand';

import {
  deleteCustomHoop,
  listCustomHoops,
  listOwnedHoopIds,
  writeCustomHoop,
  writeHoopOwnership,
  type CustomHoop,
} from '../storage/hoopRepository';
import type { Database } from '../types/services';
import { attemptWrite } from './attemptWrite';
import type { LibraryState } from './libraryStore';
import type { SettingsState } from './settingsStore';

interface HoopLists {
  /** Custom hoops, then the bundled ones. */
  hoops: Hoop[];
  customHoops: Hoop[];
  /** Custom hoops, then the bundled ones that the user has marked. */
  ownedHoops: Hoop[];
}

export interface HoopState extends HoopLists {
  setHoopOwned(hoopId: string, isOwned: boolean): boolean;
  /** Adds the hoop, or replaces the one with the same id. */
  saveCustomHoop(hoop: CustomHoop): boolean;
  deleteCustomHoop(hoopId: string): boolean;
}

export function createHoopStore(
  database: Database,
  libraryStore: StoreApi<LibraryState>,
  settingsStore: StoreApi<SettingsState>,
): StoreApi<HoopState> {
  return createStore<HoopState>((set) => {
    const writeAndReload = (write: () => void): boolean =>
      attemptWrite(() => {
        write();
        set(readHoopLists(database));
      });

    return {
      ...readHoopLists(database),
      setHoopOwned: (hoopId, isOwned) =>
        writeAndReload(() => writeHoopOwnership(database, hoopId, isOwned)),
      saveCustomHoop: (hoop) => writeAndReload(() => writeCustomHoop(database, hoop)),
      deleteCustomHoop: (hoopId) =>
        writeAndReload(() => {
          deleteCustomHoop(database, hoopId);
          libraryStore.getState().reloadDesigns();
          settingsStore.getState().reloadSettings();
        }),
    };
  });
}

function readHoopLists(database: Database): HoopLists {
  const customHoops = listCustomHoops(database);
  const ownedHoopIds = listOwnedHoopIds(database);
  return {
    hoops: [...customHoops, ...listHoops()],
    customHoops,
    ownedHoops: [...customHoops, ...listHoops().filter((hoop) => ownedHoopIds.includes(hoop.id))],
  };
}
