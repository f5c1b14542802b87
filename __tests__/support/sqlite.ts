import { Database as Sqlite } from 'node-sqlite3-wasm';

import type { Database } from '../../src/services/db/database';

/** Real SQLite behind the calls that the app makes on expo-sqlite. In memory unless a file is named. */
export function openSqlite(file?: string): Database & { close(): void } {
  const sqlite = new Sqlite(file);
  // This build has no shared memory, which WAL needs unless the lock is exclusive.
  if (file) sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.run(sql, params),
    getAllAsync: async (sql, params) => sqlite.all(sql, params) as never,
    close: () => sqlite.close(),
  };
}
