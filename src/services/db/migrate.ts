import { Fault } from '../../lib/fault';
import { type Database, inTransaction } from './database';
import { logbookTables } from './migrations/001-logbook';

/** Append only. A released migration never changes. */
export const migrations: readonly string[] = [logbookTables];

/** Sets up a fresh connection and brings its tables up to date. It never resets anything. */
export async function migrate(db: Database, steps: readonly string[] = migrations): Promise<void> {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > steps.length) throw new Fault('faults.databaseNewer');

  // secure_delete, so that deleted writing does not linger in the file.
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  for (const [index, sql] of steps.entries()) {
    if (index < version) continue;
    await inTransaction(db, () => db.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
}
