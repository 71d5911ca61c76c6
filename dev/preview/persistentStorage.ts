import { Asset } from 'expo-asset';
import { createStore, del, entries, get, set } from 'idb-keyval';
import initializeSqlJs from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database, FileStore } from '../../apps/mobile/src/types/services';
import { FakeDatabase } from '../fakes/FakeDatabase';
import { BlobUrlFileStore } from './BlobUrlFileStore';

const DATABASE_KEY = 'database';

/** A sql.js database that is saved to IndexedDB after each batch of writes. */
export async function openPersistentDatabase(): Promise<Database> {
  const sqlJs = await initializeSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const database = new FakeDatabase(sqlJs, await get<Uint8Array>(DATABASE_KEY));
  let isSavePending = false;
  database.onWrite = () => {
    if (isSavePending) return;
    isSavePending = true;
    // Transactions are synchronous, so none is open when a microtask runs.
    queueMicrotask(() => {
      isSavePending = false;
      void set(DATABASE_KEY, database.exportBytes());
    });
  };
  return database;
}

const documentStore = createStore('documents', 'files');

class PersistentFileStore extends BlobUrlFileStore {
  override async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await super.writeFile(path, bytes);
    await set(path, this.files.get(path), documentStore);
  }

  override deleteFile(path: string): void {
    super.deleteFile(path);
    void del(path, documentStore);
  }
}

export async function openPersistentFileStore(): Promise<FileStore> {
  return new PersistentFileStore(await entries<string, Uint8Array>(documentStore));
}
