import type { RecordIds } from '../../lib/records/types';
import type { Belongings, StopRemoval } from '../../lib/itinerary/removal';
import { type Database, LIST, selectValues } from '../db/database';

export async function readBelongings(db: Database, stopId: string): Promise<Belongings> {
  const [counts] = await db.getAllAsync<Belongings>(
    `SELECT (SELECT count(*) FROM photos WHERE ownerId = ? AND ownerType = 'stop') AS photos,
            (SELECT count(*) FROM excursions WHERE stopId = ?) AS excursions,
            (SELECT count(*) FROM entries WHERE stopId = ?) AS entries`,
    [stopId, stopId, stopId],
  );
  return { ...counts! };
}

/** The write path takes photos and excursions along by itself, and unlinks the entries that stay. */
export async function idsToRemove(db: Database, removals: readonly StopRemoval[]): Promise<RecordIds> {
  const emptied = removals.filter(({ withEntries }) => withEntries).map(({ id }) => id);
  const entry = await selectValues<string>(db, `SELECT id AS value FROM entries WHERE stopId IN ${LIST}`, [
    JSON.stringify(emptied),
  ]);
  return { stop: removals.map(({ id }) => id), entry };
}
