import type { Checked, FieldFaults } from '../records/check';
import type { Stop } from '../records/types';
import {
  type ClockTime,
  type Day,
  type WallTime,
  clockOf,
  dayOf,
  daysBetween,
  shiftDay,
  wallTime,
} from '../time/days';
import { readTypedClock } from '../time/typedClock';

type StayTimes = Pick<Stop, 'arrival' | 'departure' | 'allAboard'>;
export type StayField = keyof StayTimes;

/** A call's times as their fields hold them. */
export interface TypedStay extends Record<StayField, string> {
  /** The departure's day as chosen. A departure earlier on the clock than the arrival is next day anyway. */
  daysLater: number;
}

export const STAY_FIELDS: readonly StayField[] = ['arrival', 'departure', 'allAboard'];
export const NO_STAY: TypedStay = { arrival: '', departure: '', allAboard: '', daysLater: 0 };
export const NO_TIMES: StayTimes = { arrival: null, departure: null, allAboard: null };

const HALF_A_DAY_HOURS = 12;

/** 1 where the departure can only be meant for the night after the arrival, else 0. */
export function fewestDaysLater(stay: TypedStay): number {
  const [arrives, departs] = [readTypedClock(stay.arrival), readTypedClock(stay.departure)];
  return arrives && departs && departs < arrives ? 1 : 0;
}

export function departureDaysLater(stay: TypedStay): number {
  return Math.max(stay.daysLater, fewestDaysLater(stay));
}

export function typedStayOf(
  stop: StayTimes & { dayDate: Day },
  clock: (time: WallTime) => string,
): TypedStay {
  const typed = (time: WallTime | null): string => (time ? clock(time) : '');
  const stay = {
    arrival: typed(stop.arrival),
    departure: typed(stop.departure),
    allAboard: typed(stop.allAboard),
    daysLater: stop.departure ? daysBetween(stop.dayDate, dayOf(stop.departure)) : 0,
  };
  // A day that follows from the clock times was never chosen, and goes when they are corrected.
  return stay.daysLater === fewestDaysLater(stay) ? { ...stay, daysLater: 0 } : stay;
}

/** 23:30 before a departure at 00:30 is the evening before, while 17:30 before one at 17:00 is a slip. */
function liesAcrossMidnight(evening: ClockTime, morning: ClockTime): boolean {
  return parseInt(evening, 10) - parseInt(morning, 10) >= HALF_A_DAY_HOURS;
}

function allAboardTime(clock: ClockTime, day: Day, { arrival, departure }: StayTimes): WallTime {
  if (departure) {
    const eveningBefore = liesAcrossMidnight(clock, clockOf(departure)) && dayOf(departure) > day;
    return wallTime(shiftDay(dayOf(departure), eveningBefore ? -1 : 0), clock);
  }
  return wallTime(shiftDay(day, arrival && clock < clockOf(arrival) ? 1 : 0), clock);
}

/** The times to store for a call on `day`, or what is wrong with each field. */
export function readStay(day: Day, stay: TypedStay): Checked<StayTimes> {
  const faults: FieldFaults = {};
  const [arrives, departs, boards] = STAY_FIELDS.map((field) => {
    const clock = readTypedClock(stay[field]);
    if (!clock && stay[field].trim()) faults[field] = 'faults.time';
    return clock;
  });
  if (Object.keys(faults).length) return { faults };

  const times = { ...NO_TIMES };
  if (arrives) times.arrival = wallTime(day, arrives);
  if (departs) times.departure = wallTime(shiftDay(day, departureDaysLater(stay)), departs);
  if (!boards) return { value: times };

  const allAboard = allAboardTime(boards, day, times);
  if (times.departure && allAboard > times.departure)
    return { faults: { allAboard: 'itinerary.faults.allAboardLate' } };
  if (times.arrival && allAboard < times.arrival)
    return { faults: { allAboard: 'itinerary.faults.allAboardEarly' } };
  return { value: { ...times, allAboard } };
}
