import type { Voyage } from '../voyage/voyage';
import { yearOf } from './nights';

/** Which cruises the Atlas shows. A cruise belongs to its start year. */
export type Scope = { kind: 'all' } | { kind: 'year'; year: number } | { kind: 'cruise'; cruiseId: string };

export function voyagesIn(scope: Scope, voyages: readonly Voyage[]): readonly Voyage[] {
  if (scope.kind === 'all') return voyages;
  return voyages.filter(({ cruise }) =>
    scope.kind === 'year' ? yearOf(cruise.startDate) === scope.year : cruise.id === scope.cruiseId,
  );
}
