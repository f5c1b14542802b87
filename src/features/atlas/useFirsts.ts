import type { Voyage } from '../../lib/voyage/voyage';

/** The ids of a cruise's stops that were the first visit to their country or port. */
export interface Firsts {
  newCountries: ReadonlySet<string>;
  newPorts: ReadonlySet<string>;
}

export function useFirsts(_voyage: Voyage): Firsts | undefined {
  return undefined;
}
