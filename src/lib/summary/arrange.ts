import type { Port } from '../records/types';
import { foldText } from '../text/fold';
import type { CountryTally, PortTally } from './places';

export const placeOrders = ['visits', 'name', 'date', 'region'] as const;
export type PlaceOrder = (typeof placeOrders)[number];

export interface PlaceNames {
  portName(port: Port): string;
  countryName(countryCode: string): string;
}

interface Sortable {
  name: string;
  visitCount: number;
  lastDay: string;
}

const ascending = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const byName = (a: Sortable, b: Sortable): number => ascending(a.name, b.name);
const byDate = (a: Sortable, b: Sortable): number => ascending(b.lastDay, a.lastDay) || byName(a, b);
const byVisits = (a: Sortable, b: Sortable): number => b.visitCount - a.visitCount || byDate(a, b);

const COMPARE = { visits: byVisits, name: byName, date: byDate, region: byName };

/** Names are folded, so that Österreich stands with the Os; a collator is slow on Android. */
function sorted<T>(items: readonly T[], order: PlaceOrder, describe: (item: T) => Sortable): T[] {
  return items
    .map((item) => {
      const { name, visitCount, lastDay } = describe(item);
      return { item, name: foldText(name), visitCount, lastDay };
    })
    .sort(COMPARE[order])
    .map(({ item }) => item);
}

export function sortCountries(
  countries: readonly CountryTally[],
  order: PlaceOrder,
  names: PlaceNames,
): CountryTally[] {
  return sorted(countries, order, (country) => ({
    ...country,
    name: names.countryName(country.countryCode),
  }));
}

export function sortPorts(ports: readonly PortTally[], order: PlaceOrder, names: PlaceNames): PortTally[] {
  return sorted(ports, order, ({ port, visits, lastDay }) => ({
    name: names.portName(port),
    visitCount: visits.length,
    lastDay,
  }));
}
