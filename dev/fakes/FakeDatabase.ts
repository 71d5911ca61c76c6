import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { Database, SqlValue } from '../../apps/mobile/src/types/services';

/** Real SQLite, in memory, through sql.js. */
export class FakeDatabase implements Database {
  /** Called before every statement that is not a query. A throw fails that statement. */
  onWrite: (sql: string) => void = () => undefined;
  private readonly connection: SqlJsDatabase;

  constructor(sqlJs: SqlJsStatic, databaseBytes?: Uint8Array) {
    this.connection = new sqlJs.Database(databaseBytes);
  }

  execute(sql: string): void {
    this.onWrite(sql);
    this.connection.exec(sql);
  }

  run(sql: string, parameters: readonly SqlValue[]): void {
    this.onWrite(sql);
    this.connection.run(sql, [...parameters]);
  }

  query<Row>(sql: string, parameters: readonly SqlValue[] = []): Row[] {
    const statement = this.connection.prepare(sql, [...parameters]);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  /** The database file. An open transaction is rolled back, as after a crash. */
  exportBytes(): Uint8Array {
    // SAVEPOINT begins a transaction when none is open, so ROLLBACK always has one to end.
    this.connection.exec('SAVEPOINT export; ROLLBACK');
    return this.connection.export();
  }
}
