import { clockOf, dayOf, shiftWallTime, wallTime } from '../time/days';
import { readTypedClock } from '../time/typedClock';
import { type Zone, wallTimeAt } from '../time/zones';
import { dayField } from '../records/fields';
import type { Written } from './fieldFaults';

// Each function passes on what it cannot read, so that the record's schema names the fault.

const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::\d\d(?:\.\d+)?)?(Z|[+-]\d\d:\d\d)?$/;

function isDay(value: unknown): value is string {
  return dayField.safeParse(value).success;
}

function bareClock(value: unknown): string | null {
  return typeof value === 'string' ? readTypedClock(value.replace(/^(\d\d?:\d\d):\d\d$/, '$1')) : null;
}

/** Seconds are dropped, a bare clock time lies on `day`, and an instant is read on the clocks of `zone`. */
export function asWallTime(value: unknown, day: unknown, zone: Zone | undefined): unknown {
  if (typeof value !== 'string') return value;
  const [, date, clock = '', offset] = DATE_AND_TIME.exec(value.trim()) ?? [];
  if (isDay(date)) {
    const instant = Date.parse(`${date}T${clock}${offset}`);
    return offset && zone && !Number.isNaN(instant) ? wallTimeAt(instant, zone) : wallTime(date, clock);
  }
  const bare = bareClock(value);
  return bare && isDay(day) ? wallTime(day, bare) : value;
}

/** A bare time that is earlier than the arrival lies on the next day, as in the editor. */
export function stopTimes(stop: Written, zone: Zone | undefined): Written {
  const arrival = asWallTime(stop.arrival, stop.dayDate, zone);
  const afterArrival = (value: unknown): unknown => {
    const time = asWallTime(value, stop.dayDate, zone);
    const clock = bareClock(value);
    const wraps = clock && time !== value && typeof arrival === 'string' && clock < clockOf(arrival);
    return wraps ? shiftWallTime(time as string, 1) : time;
  };
  return { arrival, departure: afterArrival(stop.departure), allAboard: afterArrival(stop.allAboard) };
}

export function entryTimes(entry: Written, zone: Zone | undefined): Written {
  const time = asWallTime(entry.time, entry.dayDate, zone);
  return { time, dayDate: entry.dayDate ?? (typeof time === 'string' ? dayOf(time) : undefined) };
}

/** A stamp that names no offset is UTC. */
export function asStamp(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const match = DATE_AND_TIME.exec(value);
  if (!match && !isDay(value)) return value;
  const instant = Date.parse(match && !match[3] ? `${value.replace(' ', 'T')}Z` : value.replace(' ', 'T'));
  return Number.isNaN(instant) ? value : new Date(instant).toISOString();
}
