import type { RecordType } from '../../lib/records/types';
import { type Database, selectObjects } from '../db/database';
import { tableOf } from '../db/records';
import type { Touched } from './change';

const CRUISE_COLUMN: Partial<Record<RecordType, string>> = { port: 'NULL', cruise: 'id' };

/** The ids of the stored records that `clauses` selects, each with its cruise. */
export function selectStoredIds(
  db: Database,
  type: RecordType,
  clauses = '',
  params: string[] = [],
): Promise<Touched[]> {
  return selectObjects(
    db,
    `'recordType', '${type}', 'recordId', id, 'cruiseId', cruise`,
    `SELECT id, ${CRUISE_COLUMN[type] ?? 'cruiseId'} AS cruise FROM ${tableOf[type]} ${clauses}`,
    params,
  );
}
