import type { RecordFields } from '../records/types';
import { type WallTime, clampDay, daysBetween, shiftWallTime } from '../time/days';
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
    if (dayDate === stop.dayDate) return stop;
    const moved = (time: WallTime | null): WallTime | null =>
      time && shiftWallTime(time, daysBetween(stop.dayDate, dayDate));
    return {
      ...stop,
      dayDate,
      arrival: moved(stop.arrival),
      departure: moved(stop.departure),
      allAboard: moved(stop.allAboard),
    };
  });
}
