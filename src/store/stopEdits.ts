import type { Belongings, StopRemoval } from '../lib/itinerary/removal';
import { appLogbook } from '../services/logbook/appLogbook';
import { idsToRemove, readBelongings } from '../services/logbook/stopBelongings';

export function belongingsOf(stopId: string): Promise<Belongings> {
  return appLogbook().read((db) => readBelongings(db, stopId));
}

export function removeStop(removal: StopRemoval): Promise<void> {
  return appLogbook().write(async (db) => ({ remove: await idsToRemove(db, [removal]) }));
}
