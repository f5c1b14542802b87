import { maxBy } from 'es-toolkit/array';

import { dayFromNumber, shiftWallTime, wallTime } from '../../time/days';
import type { BookedStop } from '../booking';
import type { Row } from './rows';
import { nameParts } from './tokens';

export interface Itinerary {
  stops: BookedStop[];
  /** How much it looks like one, for choosing among readings of the same text. */
  weight: number;
}

const MAX_GAP_DAYS = 10;
const ROWS_TO_LOOK_BACK = 12;

function weightOf({ place, times }: Row): number {
  return (place.kind === 'place' ? 0.4 : 2) + (times.length ? 1 : 0);
}

/** What it costs to take `row` as the next after `before`, or Infinity where it cannot be. */
function stepCost(before: Row, row: Row, adjacent: boolean): number {
  const days = row.day - before.day;
  const lines = row.line - Math.max(before.line, before.times.at(-1)?.line ?? 0, before.place.line);
  if (days < 0 || days > MAX_GAP_DAYS) return Infinity;
  // An unknown name is no reason to drop the timed call after it, unless it merely follows a stray date.
  const isTimedAfterRow = weightOf(row) > 2 && before.place.line === before.line && lines === 1;
  const isFurtherCall = weightOf(before) > 1 || before.place === row.place || isTimedAfterRow;
  if (days === 0 && !(adjacent && lines <= 2 && isFurtherCall)) return Infinity;
  return Math.max(0, lines - 2) * 0.15 + (adjacent ? 0 : 0.2) + (days - 1) * 0.05;
}

/** The itinerary is the heaviest run of rows whose days move forward as the text does. */
function heaviestRun(rows: Row[]): Row[] {
  const runs: { row: Row; weight: number; before?: (typeof runs)[number] }[] = [];
  for (const row of rows) {
    const extended = runs.slice(-ROWS_TO_LOOK_BACK).map((before) => ({
      row,
      before,
      weight: before.weight - stepCost(before.row, row, before === runs.at(-1)),
    }));
    const best = maxBy([{ row, weight: 0 }, ...extended], ({ weight }) => weight)!;
    runs.push({ ...best, weight: best.weight + weightOf(row) });
  }
  const run: Row[] = [];
  for (let link = maxBy(runs, ({ weight }) => weight); link; link = link.before) run.unshift(link.row);
  return run;
}

function samePort(a: Row | undefined, b: Row | undefined): boolean {
  if (!a || !b || a.place.kind === 'sea' || b.place.kind === 'sea') return false;
  const [one, other] = [a.place.text, b.place.text];
  return one === other || nameParts(one)[0] === nameParts(other)[0];
}

/** A lone, unlabelled time is told by the row's neighbours, or else left out. */
function stopOf(row: Row, before: Row | undefined, after: Row | undefined): BookedStop {
  const { place, times } = row;
  const dayDate = dayFromNumber(row.day);
  if (place.kind === 'sea') return { dayDate, kind: 'sea', portName: null, arrival: null, departure: null };
  const [first = null, second = null] = times.map(({ text }) => wallTime(dayDate, text));
  const stop = { dayDate, kind: 'port' as const, portName: place.text, arrival: first, departure: second };
  if (first && second) return second < first ? { ...stop, departure: shiftWallTime(second, 1) } : stop;

  const label = times[0]?.kind;
  if (label === 'arrival') return stop;
  const leaves = !before || (after !== undefined && samePort(before, row) && !samePort(row, after));
  if (label === 'departure' ? after !== undefined : leaves)
    return { ...stop, arrival: null, departure: first };
  return !after || samePort(row, after) ? stop : { ...stop, arrival: null };
}

/** A stay over several rows is one stop. */
function staysOn(before: Row | undefined, row: Row, last: BookedStop | undefined, stop: BookedStop): boolean {
  if (!before || !samePort(before, row))
    return before?.day === row.day && before.place.kind === 'sea' && stop.kind === 'sea';
  return before.day === row.day || (row.day - before.day === 1 && !(last?.departure && stop.arrival));
}

export function itineraryOf(rows: Row[]): Itinerary {
  const run = heaviestRun(rows);
  const stops: BookedStop[] = [];
  let weight = 0;
  for (const [index, row] of run.entries()) {
    const [before, last] = [run[index - 1], stops.at(-1)];
    const stop = stopOf(row, before, run[index + 1]);
    if (last && staysOn(before, row, last, stop)) {
      if (stop.departure && stop.departure >= (last.arrival ?? '')) last.departure = stop.departure;
      else if (before?.day !== row.day) {
        last.departure = null;
        // Only a departure carries a stop past midnight, so without one the last day needs its own.
        if (!samePort(row, run[index + 1])) stops.push({ ...stop, arrival: null });
      }
    } else stops.push(stop);
    // Each day and each name counts once, so that no reading wins by repeating itself.
    const repeats = before && (before.day === row.day || before.place === row.place);
    weight += repeats ? Math.max(0, weightOf(row) - weightOf(before)) : weightOf(row);
    if (before) weight -= stepCost(before, row, true);
  }
  // A scenic morning before a call makes no sea day.
  const portDays = new Set(stops.filter(({ kind }) => kind === 'port').map(({ dayDate }) => dayDate));
  return {
    stops: stops.filter(({ kind, dayDate }) => kind === 'port' || !portDays.has(dayDate)),
    weight,
  };
}
