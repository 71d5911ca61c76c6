import type { Database, FileStore, Services } from '../types/services';
import { createTaskQueue, type TaskQueue } from './createTaskQueue';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './runTransaction';
import { SOURCE_DIRECTORY } from './storagePaths';

export interface Storage {
  database: Database;
  documents: FileStore;
  computeSha256: Services['computeSha256'];
  /** Serializes every task that writes both files and rows, so that none observes half of another. */
  runExclusive: TaskQueue;
}

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Schema version ${schemaVersion} is above the supported ${MIGRATIONS.length}.`);
  }
}

/** Opens and migrates the database. When this throws, no stored data has been changed. */
export function openStorage({
  openDatabase,
  documents,
  computeSha256,
}: Pick<Services, 'openDatabase' | 'documents' | 'computeSha256'>): Storage {
  const database = openDatabase();
  const [{ user_version: schemaVersion }] = database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);
  // SQLite opens a missing or zero-length file as a new database; cleanup would then delete every source.
  if (schemaVersion === 0 && documents.listFileNames(SOURCE_DIRECTORY).length > 0) {
    throw new Error(`The database has no schema, but ${SOURCE_DIRECTORY}/ holds files.`);
  }

  if (schemaVersion < MIGRATIONS.length) {
    runTransaction(database, () => {
      MIGRATIONS.slice(schemaVersion).forEach((migration) => database.execute(migration));
      database.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  database.execute('PRAGMA foreign_keys = ON');
  return { database, documents, computeSha256, runExclusive: createTaskQueue() };
}
