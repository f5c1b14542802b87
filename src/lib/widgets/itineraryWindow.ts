import { clamp } from 'es-toolkit/math';

import type { PlacedStop } from '../voyage/voyage';
import type { Whereabouts } from '../voyage/whereabouts';
import { LIST_ROWS, type Row } from './face';

/** How many lines of a list are behind the ship, and whether it is at the one after them. */
export interface Position {
  passed: number;
  isThere: boolean;
}

export function positionAmong(stops: readonly PlacedStop[], { call, next, date }: Whereabouts): Position {
  if (call) return { passed: stops.indexOf(call.stop), isThere: true };
  let passed = next ? stops.indexOf(next.stop) : stops.length;
  while (stops[passed - 1]?.kind === 'sea' && stops[passed - 1]!.dayDate >= date) passed--;
  return { passed, isThere: stops[passed]?.kind === 'sea' && stops[passed]!.dayDate === date };
}

/** The lines that the large size lists: one behind the ship, where there is one, and the rest ahead. */
export function windowAround(
  count: number,
  { passed, isThere }: Position,
): { index: number; mark: Row['mark'] }[] {
  const first = clamp(passed - 1, 0, Math.max(0, count - LIST_ROWS));
  const lines: ReturnType<typeof windowAround> = [];
  for (let index = first; index < Math.min(count, first + LIST_ROWS); index++) {
    lines.push({ index, mark: index < passed ? 'past' : index === passed && isThere ? 'now' : 'ahead' });
  }
  return lines;
}
