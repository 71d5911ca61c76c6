import type { Database } from '../types/services';
import type { Settings } from '../types/settings';

/** Only the settings that the user has changed are stored. */
export function readSettings(database: Database): Partial<Settings> {
  const rows = database.query<{ key: string; value: string }>('SELECT key, value FROM settings');
  return Object.fromEntries(
    rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]),
  );
}

/** Call in a transaction. */
export function writeSettings(database: Database, changes: Partial<Settings>): void {
  for (const [key, value] of Object.entries(changes)) {
    database.run('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
