import { Fault } from '../../lib/fault';
import { placeAmong } from '../../lib/itinerary/dayOrder';
import type { ItineraryEdits } from '../../lib/itinerary/edits';
import { movedAlong } from '../../lib/itinerary/moveAlong';
import { type StopDraft, changesFrom, patched, recordOf } from '../../lib/itinerary/stopDraft';
import { daysBetween } from '../../lib/time/days';
import { selectByIds, selectRecords } from '../db/records';
import type { ChangePlan } from './change';
import { idsToRemove } from './stopBelongings';
import { readVoyage } from './voyages';

/** What the stop editor saves. */
export interface StopEdit {
  /** The stop as the editor found it. */
  before: StopDraft;
  after: StopDraft;
  /** Among the other stops of its day. Null leaves it where it is, or puts it last on a new day. */
  place: number | null;
}

export function planItinerary({ added, changed, removed }: ItineraryEdits): ChangePlan {
  return async (db) => {
    const patches = new Map(changed.map(({ id, patch }) => [id, patch]));
    const stored = await selectByIds(db, 'stop', [...patches.keys()]);
    return {
      put: { stop: [...stored.map((stop) => patched(stop, patches.get(stop.id)!)), ...added.map(recordOf)] },
      remove: await idsToRemove(db, removed),
    };
  };
}

export function planStop({ before, after, place }: StopEdit): ChangePlan {
  return async (db) => {
    const voyage = await readVoyage(db, after.cruiseId);
    if (!voyage) throw new Fault('faults.parentGone');
    const stored = voyage.stops.find(({ id }) => id === after.id);
    const stop = stored ? patched(stored, changesFrom(before, after)) : recordOf(after);
    const others = voyage.stops.filter(({ id, dayDate }) => dayDate === stop.dayDate && id !== stop.id);
    const stays = stored?.dayDate === stop.dayDate;
    const stops =
      stays && place === null
        ? [stop]
        : placeAmong(others, stop, place ?? others.length, voyage.cruise.startDate);
    if (!stored || stays) return { put: { stop: stops } };

    const children = {
      excursion: await selectRecords(db, 'excursion', 'WHERE stopId = ?', [stop.id]),
      entry: await selectRecords(db, 'entry', 'WHERE stopId = ?', [stop.id]),
    };
    return {
      put: { stop: stops, ...movedAlong(stored, daysBetween(stored.dayDate, stop.dayDate), children) },
    };
  };
}
