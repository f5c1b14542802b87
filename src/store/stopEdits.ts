import type { ItineraryEdits } from '../lib/itinerary/edits';
import type { Belongings, StopRemoval } from '../lib/itinerary/removal';
import { appLogbook } from '../services/logbook/appLogbook';
import { idsToRemove, readBelongings } from '../services/logbook/stopBelongings';
import { type StopEdit, planItinerary, planStop } from '../services/logbook/stopEdits';
import { defineRead } from './readCache';

export const belongingsRead = defineRead(['photo', 'excursion', 'entry'], readBelongings);

export function belongingsOf(stopId: string): Promise<Belongings> {
  return appLogbook().read((db) => readBelongings(db, stopId));
}

export function removeStop(removal: StopRemoval): Promise<void> {
  return appLogbook().write(async (db) => ({ remove: await idsToRemove(db, [removal]) }));
}

export function saveItinerary(edits: ItineraryEdits): Promise<void> {
  return appLogbook().write(planItinerary(edits));
}

export function saveStop(edit: StopEdit): Promise<void> {
  return appLogbook().write(planStop(edit));
}
