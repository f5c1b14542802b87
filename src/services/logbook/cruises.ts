import type { Cruise, RecordFields } from '../../lib/records/types';
import type { Day } from '../../lib/time/days';
import { moveEntry, moveExcursion, moveStop } from '../../lib/voyage/moveDates';
import { type Database, selectObjects, selectValues } from '../db/database';
import { selectRecords } from '../db/records';
import type { ChangePlan } from './change';

export interface ShipChoice {
  ship: string;
  cruiseLine: string;
}

export interface CruiseContents {
  stops: number;
  entries: number;
  photos: number;
  expenses: number;
}

export async function readShelfState(db: Database): Promise<{ hasCruises: boolean; hasSamples: boolean }> {
  const [isSample] = await selectValues<number | null>(db, 'SELECT max(isSample) AS value FROM cruises');
  return { hasCruises: isSample !== null, hasSamples: isSample === 1 };
}

/** The latest first. */
export function readCruisesEndedBefore(db: Database, day: Day): Promise<Cruise[]> {
  return selectRecords(db, 'cruise', 'WHERE endDate < ? ORDER BY startDate DESC, createdAt DESC', [day]);
}

/** The user's ships with their lines, the most recent first. */
export function readShipChoices(db: Database): Promise<ShipChoice[]> {
  return selectObjects(
    db,
    `'ship', ship, 'cruiseLine', cruiseLine`,
    'SELECT ship, cruiseLine, max(startDate) AS latest FROM cruises WHERE NOT isSample GROUP BY ship ORDER BY latest DESC',
  );
}

export async function countContents(db: Database, cruiseId: string): Promise<CruiseContents> {
  const counts = ['stops', 'entries', 'photos', 'expenses'].map(
    (table) => `(SELECT count(*) FROM ${table} WHERE cruiseId = ?1) AS ${table}`,
  );
  return (await db.getAllAsync<CruiseContents>(`SELECT ${counts.join()}`, [cruiseId]))[0]!;
}

/** Saves a cruise with its stops, excursions and entries moved by `days`. Expenses keep their dates. */
export function planMovedCruise(cruise: RecordFields<'cruise'>, days: number): ChangePlan {
  return async (db) => {
    const ofCruise = ['WHERE cruiseId = ?', [cruise.id]] satisfies [string, string[]];
    return {
      put: {
        cruise: [cruise],
        stop: (await selectRecords(db, 'stop', ...ofCruise)).map((stop) => moveStop(stop, days)),
        excursion: (await selectRecords(db, 'excursion', ...ofCruise)).map((one) => moveExcursion(one, days)),
        entry: (await selectRecords(db, 'entry', ...ofCruise)).map((entry) => moveEntry(entry, days)),
      },
    };
  };
}
