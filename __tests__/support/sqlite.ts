import { Database as Sqlite, type Statement } from 'node-sqlite3-wasm';

import type { Database, SqlValue } from '../../src/services/db/database';

/** Real SQLite behind the calls that the app makes on expo-sqlite. In memory unless a file is named. */
export function openSqlite(file?: string): Database & { close(): void } {
  const sqlite = new Sqlite(file);
  // This build has no shared memory, which WAL needs unless the lock is exclusive.
  if (file) sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
  const statements = new Map<string, Statement>();

  // Statements are kept, as the app's connection keeps them.
  async function query(sql: string, params: SqlValue[]): Promise<never> {
    const statement = statements.get(sql) ?? sqlite.prepare(sql);
    statements.set(sql, statement);
    try {
      return statement.all(params) as never;
    } catch (error) {
      statements.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: query,
    getAllAsync: query,
    close() {
      for (const statement of statements.values()) statement.finalize();
      sqlite.close();
    },
  };
}
