import { type SQLiteStatement, openDatabaseAsync } from 'expo-sqlite';

import type { Database, SqlValue } from './database';
import { LOCKING_MODE } from './locking';

/**
 * Each call to SQLite crosses to another thread, and preparing and finalising are two of them. So statements
 * are kept: the app has a fixed set, since values are only ever bound.
 */
export async function connect(name: string): Promise<Database> {
  const sqlite = await openDatabaseAsync(name);
  await sqlite.execAsync(`PRAGMA locking_mode = ${LOCKING_MODE}`);
  const statements = new Map<string, SQLiteStatement>();

  async function query<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = statements.get(sql) ?? (await sqlite.prepareAsync(sql));
    // Out of the map while in use, since a statement has one cursor.
    statements.delete(sql);
    try {
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      statements.set(sql, statement);
      return rows;
    } catch (error) {
      // Finalising a failed statement throws again, in words that hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return { execAsync: (sql) => sqlite.execAsync(sql), runAsync: query, getAllAsync: query };
}
