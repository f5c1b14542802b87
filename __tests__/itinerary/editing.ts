import { randomUUID } from 'node:crypto';

import { type ItineraryEdits, withStop } from '../../src/lib/itinerary/edits';
import { type StopPatch, blankStop, draftOf } from '../../src/lib/itinerary/stopDraft';
import type { RecordInputs } from '../../src/lib/records/types';
import { clockOf } from '../../src/lib/time/days';
import { readVoyage } from '../../src/services/logbook/voyages';
import { testLogbook } from '../support/testLogbook';

/** A stored cruise, and its itinerary as the editor finds it. */
export async function openItinerary(records: RecordInputs) {
  const { logbook, clock } = await testLogbook();
  await logbook.write({ put: records });
  clock.now += 60_000;
  const cruise = records.cruise![0];
  const voyage = async () => (await logbook.read((db) => readVoyage(db, cruise.id)))!;
  const itinerary = { ...cruise, stops: (await voyage()).stops.map((stop) => draftOf(stop, clockOf)) };
  const add = (edits: ItineraryEdits, day: string, patch: StopPatch) =>
    withStop(itinerary, edits, { ...blankStop(randomUUID(), cruise.id, day), ...patch });
  const draft = (id: string) => itinerary.stops.find((stop) => stop.id === id)!;
  return { logbook, itinerary, voyage, add, draft };
}

export const byId = (records: any[], id: string) => records.find((record) => record.id === id);
