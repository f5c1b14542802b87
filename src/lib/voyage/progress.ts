import type { Moment } from '../time/zones';
import { scheduleOf } from './schedule';
import { type PlacedStop, type Voyage, isCall } from './voyage';
import { type Whereabouts, daysToGo, phaseOf, whereaboutsAt } from './whereabouts';

/** How far a cruise has come, for its card, header and timeline. */
export type Progress =
  | { phase: 'upcoming'; daysToGo: number }
  | { phase: 'underWay'; whereabouts: Whereabouts }
  | { phase: 'completed' };

export type StopStanding = 'passed' | 'now' | 'ahead';

export function progressOf(voyage: Voyage, moment: Moment): Progress {
  const phase = phaseOf(voyage, moment);
  if (phase === 'completed') return { phase };
  if (phase === 'upcoming') return { phase, daysToGo: daysToGo(voyage.cruise.startDate, moment) };
  return { phase, whereabouts: whereaboutsAt(scheduleOf(voyage, moment.phoneZone), moment.now) };
}

/** Where each stop lies on the way, in route order. Between two ports on one day, none is `now`. */
export function stopStandings({ stops }: Voyage, progress: Progress): StopStanding[] {
  if (progress.phase !== 'underWay')
    return stops.map(() => (progress.phase === 'completed' ? 'passed' : 'ahead'));
  const { call, next, date } = progress.whereabouts;
  const nextIndex = next ? stops.indexOf(next.stop) : stops.length;
  const current =
    call?.stop ??
    stops.slice(0, nextIndex).findLast(({ kind, dayDate }) => kind === 'sea' && dayDate === date);
  const currentIndex = current ? stops.indexOf(current) : -1;
  return stops.map((stop, index) => {
    if (current) return index === currentIndex ? 'now' : index < currentIndex ? 'passed' : 'ahead';
    return index < nextIndex && stop.dayDate <= date ? 'passed' : 'ahead';
  });
}

/** What the itinerary holds, sailed or not. The lifetime's counts are `tallyLogbook`'s. */
export function itineraryFigures({ stops }: Voyage): { ports: number; countries: number; seaDays: number } {
  const calls = stops.filter(isCall);
  const distinct = (among: readonly PlacedStop[], key: (stop: PlacedStop) => unknown): number =>
    new Set(among.map(key).filter(Boolean)).size;
  return {
    ports: distinct(calls, ({ portId, label }) => portId ?? label),
    countries: distinct(calls, ({ port }) => port?.countryCode),
    seaDays: stops.filter(({ kind }) => kind === 'sea').length,
  };
}
