import type { Database } from '../types/services';

export function listOwnedThreadKeys(database: Database): string[] {
  return database
    .query<{ thread_key: string }>('SELECT thread_key FROM owned_threads')
    .map((row) => row.thread_key);
}

export function writeThreadOwnership(
  database: Database,
  threadKeys: readonly string[],
  isOwned: boolean,
): void {
  database.run(
    isOwned
      ? 'INSERT OR IGNORE INTO owned_threads (thread_key) SELECT value FROM json_each(?)'
      : 'DELETE FROM owned_threads WHERE thread_key IN (SELECT value FROM json_each(?))',
    [JSON.stringify(threadKeys)],
  );
}
