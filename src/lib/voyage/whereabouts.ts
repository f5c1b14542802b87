import { type Day, clampDay, daysBetween, wallTime } from '../time/days';
import { type Instant, type Moment, type Zone, dayAt, daysInPlay, instantOf } from '../time/zones';
import { type Call, type Schedule, scheduleOf } from './schedule';
import type { Voyage } from './voyage';

export type CruisePhase = 'upcoming' | 'underWay' | 'completed';

/** Where a cruise under way stands. */
export interface Whereabouts {
  /** `boarding` is the start date until the ship sails, which reads "Today". */
  state: 'boarding' | 'port' | 'sea';
  /** The port that the ship is in, or boards in. */
  call: Call | null;
  next: Call | null;
  /** The date aboard, and the zone that it follows. */
  date: Day;
  zone: Zone;
  /** From 1. */
  dayOfCruise: number;
}

export function phaseAt({ begins, over }: Schedule, now: Instant): CruisePhase {
  return now >= over ? 'completed' : now < begins ? 'upcoming' : 'underWay';
}

/** As `phaseAt`, but cruises far from today need no zone data. */
export function phaseOf(voyage: Voyage, { now, phoneZone }: Moment): CruisePhase {
  const { first, last } = daysInPlay(now);
  if (voyage.cruise.endDate < first) return 'completed';
  if (voyage.cruise.startDate > last) return 'upcoming';
  return phaseAt(scheduleOf(voyage, phoneZone), now);
}

/** Whole days to the start date by the phone's calendar. */
export function daysToGo(startDate: Day, { now, phoneZone }: Moment): number {
  return Math.max(0, daysBetween(dayAt(now, phoneZone), startDate));
}

/** The later stated arrival wins; with none stated, the earlier in the route. */
function callAt(calls: readonly Call[], now: Instant): Call | null {
  let found: Call | null = null;
  for (const call of calls) {
    if (now < call.begins || now >= call.over) continue;
    if (!found || (call.arrival ?? -Infinity) > (found.arrival ?? -Infinity)) found = call;
  }
  return found;
}

/** The ship has sailed once its first port's departure, or a later port's stated arrival, has come. */
function hasSailed(calls: readonly Call[], home: Call | null, now: Instant): boolean {
  if (home && home.departure !== null && now >= home.departure) return true;
  return calls.some((call) => call !== home && call.arrival !== null && now >= call.arrival);
}

/** For a cruise under way at `now`. */
export function whereaboutsAt({ voyage, calls, phoneZone }: Schedule, now: Instant): Whereabouts {
  const { startDate, endDate } = voyage.cruise;
  const here = callAt(calls, now);
  const reachedIndex = here ? calls.indexOf(here) : calls.findLastIndex((call) => call.begins <= now);
  const reached = calls[reachedIndex];
  const after = (index: number): Call | null =>
    calls.find((call, position) => position > index && Math.max(call.begins, call.over) > now) ?? null;
  const next = after(reachedIndex);

  const zone = reached?.zone ?? phoneZone;
  const latest = clampDay(next?.stop.dayDate ?? endDate, reached?.stop.dayDate ?? startDate, endDate);
  const date = clampDay(dayAt(now, zone), startDate, latest);
  const day = { date, zone, dayOfCruise: daysBetween(startDate, date) + 1 };

  const home = calls[0]?.stop.dayDate === startDate ? calls[0] : null;
  const inTimedStay = here !== null && here.arrival !== null && here.departure !== null;
  if (date === startDate && !inTimedStay && !hasSailed(calls, home, now)) {
    return { state: 'boarding', call: home, next: home ? after(0) : next, ...day };
  }
  // At the very instant of sailing, a first port without an arrival is already behind.
  const left = here === home && here !== null && !inTimedStay && here.over === now + 1 && date === startDate;
  return here && !left
    ? { state: 'port', call: here, next, ...day }
    : { state: 'sea', call: null, next, ...day };
}

/** On a turnaround day the arriving cruise holds until noon in its last port, or its arrival if later. */
export function handoverOf({ voyage, calls, phoneZone }: Schedule): Instant {
  const last = calls.at(-1);
  const noon = instantOf(wallTime(voyage.cruise.endDate, '12:00'), last?.zone ?? phoneZone);
  return Math.max(noon, last?.arrival ?? noon);
}

function laterStartFirst({ voyage: a }: Schedule, { voyage: b }: Schedule): number {
  const key = ({ cruise }: Voyage): string => `${cruise.startDate}${cruise.createdAt}${cruise.id}`;
  return key(a) < key(b) ? 1 : -1;
}

/** The cruise that the user is on. Where several are under way, the later start wins. */
export function scheduleAboard(schedules: readonly Schedule[], now: Instant): Schedule | null {
  const [latest, ...others] = schedules
    .filter((schedule) => phaseAt(schedule, now) === 'underWay')
    .sort(laterStartFirst);
  if (!latest) return null;
  const arriving = others.find(
    (other) => other.voyage.cruise.endDate === latest.voyage.cruise.startDate && now < handoverOf(other),
  );
  return arriving ?? latest;
}
