import { createStore, type StoreApi } from 'zustand';

import { listOwnedThreadKeys, writeThreadOwnership } from '../storage/ownedThreadRepository';
import type { Database } from '../types/services';
import { attemptWrite } from './attemptWrite';

export interface OwnedThreadState {
  /** Values of `getThreadKey`. Keys, not threads, so that no chart is loaded at startup. */
  ownedThreadKeys: ReadonlySet<string>;
  setThreadsOwned(threadKeys: readonly string[], isOwned: boolean): boolean;
}

export function createOwnedThreadStore(database: Database): StoreApi<OwnedThreadState> {
  return createStore<OwnedThreadState>((set, get) => ({
    ownedThreadKeys: new Set(listOwnedThreadKeys(database)),
    setThreadsOwned: (threadKeys, isOwned) =>
      attemptWrite(() => {
        writeThreadOwnership(database, threadKeys, isOwned);
        const ownedThreadKeys = new Set(get().ownedThreadKeys);
        for (const threadKey of threadKeys) {
          if (isOwned) ownedThreadKeys.add(threadKey);
          else ownedThreadKeys.delete(threadKey);
        }
        set({ ownedThreadKeys });
      }),
  }));
}
