import type { RecordFields } from '../records/types';
import { clampDay, daysBetween } from '../time/days';
import { moveStop } from '../voyage/moveDates';
import type { Contents } from './contents';

type Stop = RecordFields<'stop'>;

/**
 * Moves each stop that lies outside its cruise to the nearest day inside, at the same clock times.
 * Edits on two devices can leave such a stop, and so can reviving one after the dates have changed.
 */
export function withinCruiseDates(stops: readonly Stop[], cruises: Contents['cruise']): Stop[] {
  const cruiseById = new Map(cruises.map((cruise) => [cruise.id, cruise]));
  return stops.map((stop) => {
    const cruise = cruiseById.get(stop.cruiseId);
    const dayDate = cruise ? clampDay(stop.dayDate, cruise.startDate, cruise.endDate) : stop.dayDate;
    return dayDate === stop.dayDate ? stop : moveStop(stop, daysBetween(stop.dayDate, dayDate));
  });
}
