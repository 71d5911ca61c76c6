import type { Database } from '../types/services';

/** Commits every statement of `writeRows`, or none. `writeRows` must be synchronous. */
export function runTransaction(database: Database, writeRows: () => void): void {
  database.execute('BEGIN');
  try {
    writeRows();
    database.execute('COMMIT');
  } catch (error) {
    rollBack(database);
    throw error;
  }
}

function rollBack(database: Database): void {
  try {
    database.execute('ROLLBACK');
  } catch {
    // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR; the first error is rethrown.
  }
}
