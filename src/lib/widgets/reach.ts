import { millisecondsInDay } from 'date-fns/constants';

import type { Instant, Moment } from '../time/zones';
import { type Schedule, scheduleOf } from '../voyage/schedule';
import { type Voyage, nightsOf } from '../voyage/voyage';
import { earlierStartFirst } from '../voyage/whereabouts';
import { beginsSomewhere, overEverywhere } from './spells';

const ALWAYS_COVERED_CRUISES = 2;
const ENOUGH_NIGHTS = 120;
const LONGEST_REACH = 5 * 365 * millisecondsInDay;

/** How far a feed goes. It is rebuilt whenever the app opens, so this is how long the app may stay closed. */
export interface Reach {
  /** The earliest start first. */
  schedules: Schedule[];
  end: Instant;
  /** Whether every cruise is over by `end`. */
  isComplete: boolean;
}

export function reachOf(voyages: readonly Voyage[], { now, phoneZone }: Moment): Reach {
  const ahead = voyages.filter(({ cruise }) => overEverywhere(cruise.endDate) > now).sort(earlierStartFirst);
  const schedules: Schedule[] = [];
  let limit = now + LONGEST_REACH;
  let allOver = now;
  let begun = 0;
  let nights = 0;

  for (const voyage of ahead) {
    const schedule = scheduleOf(voyage, phoneZone);
    const opens = beginsSomewhere(voyage.cruise.startDate);
    schedules.push(schedule);
    allOver = Math.max(allOver, overEverywhere(voyage.cruise.endDate));
    // The first cruise that finds no room still gets its countdown.
    if (opens > now && begun >= ALWAYS_COVERED_CRUISES && nights >= ENOUGH_NIGHTS)
      limit = Math.min(limit, opens);
    if (opens >= limit) break;
    if (schedule.over > now) begun++;
    nights += nightsOf(voyage.cruise);
  }
  return { schedules, end: Math.min(allOver, limit), isComplete: allOver <= limit };
}
