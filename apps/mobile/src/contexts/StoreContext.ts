import type { Renderer } from '@tambour/renderer';
import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Stores } from '../stores/createStores';
import type { Settings } from '../types/settings';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoreContext, 'StoreContext');
}

type StoreHook<State> = <Selected>(selector: (state: State) => Selected) => Selected;

function createStoreHook<State>(
  selectStore: (stores: Stores) => StoreApi<State>,
): StoreHook<State> {
  return function useSelectedState(selector) {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useLibraryStore = createStoreHook((stores) => stores.library);
export const useImportStore = createStoreHook((stores) => stores.imports);
export const useOpenDesignStore = createStoreHook((stores) => stores.openDesign);
export const useHoopStore = createStoreHook((stores) => stores.hoops);
export const useOwnedThreadStore = createStoreHook((stores) => stores.ownedThreads);

export function useSettings(): Settings {
  return useSettingsStore((state) => state.settings);
}

export function useRenderer(): Renderer {
  return useStores().renderer;
}
