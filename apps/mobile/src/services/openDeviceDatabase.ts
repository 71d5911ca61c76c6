import { openDatabaseSync } from 'expo-sqlite';

import type { Database, SqlValue } from '../types/services';

const DATABASE_NAME = 'tambour.db';

export function openDeviceDatabase(): Database {
  const connection = openDatabaseSync(DATABASE_NAME);
  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters) => {
      connection.runSync(sql, [...parameters]);
    },
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      connection.getAllSync<Row>(sql, [...parameters]),
  };
}
