import type { Stamp } from '../../lib/records/types';
import type { Instant } from '../../lib/time/zones';
import { type Database, selectValues } from '../db/database';
import { tableOf } from '../db/records';
import type { Touched } from './change';

const EDITED_STAMPS = Object.entries(tableOf).map(
  ([type, table]) =>
    `SELECT max(updatedAt) FROM touched JOIN ${table} ON id = recordId WHERE recordType = '${type}'`,
);

/** The clock's time, unless that lies behind this device's last stamp or a record that it touches. */
export async function nextStamp(db: Database, now: Instant, touched: readonly Touched[]): Promise<Stamp> {
  const [floor = ''] = await selectValues<Stamp>(
    db,
    `WITH touched AS MATERIALIZED (SELECT value ->> 0 AS recordType, value ->> 1 AS recordId FROM json_each(?))
     SELECT max(stamp) AS value FROM (
       SELECT stamp FROM last_stamp
       UNION ALL SELECT max(deletedAt) FROM touched JOIN tombstones USING (recordType, recordId)
       UNION ALL ${EDITED_STAMPS.join(' UNION ALL ')})`,
    [JSON.stringify(touched.map(({ recordType, recordId }) => [recordType, recordId]))],
  );
  const stamp = new Date(Math.max(now, Date.parse(floor) + 1)).toISOString();
  await db.runAsync('UPDATE last_stamp SET stamp = ?', [stamp]);
  return stamp;
}
