import type { RegionId } from '../../lib/ports/regionIds';
import { type PlaceNames, type PlaceOrder, sortCountries, sortPorts } from '../../lib/summary/arrange';
import type { CountryTally, PortTally } from '../../lib/summary/places';
import type { RegionTally } from '../../lib/summary/regions';
import type { Additions, Tally } from '../../lib/summary/tally';

type AheadGroup = 'today' | 'booked';

/** The summary as one flat list, so that a lifetime's ports are drawn only as they come into view. */
export type SummaryRow = { key: string } & (
  | { kind: 'title' }
  | { kind: 'region'; regionId: RegionId; countries: number; ports: number }
  | { kind: 'ahead'; group: AheadGroup; additions: Additions; open: boolean }
  | { kind: 'aheadPort'; group: AheadGroup; tally: PortTally; newCountry: boolean; last: boolean }
  | { kind: 'country'; country: CountryTally; open: boolean }
  | { kind: 'port'; tally: PortTally; last: boolean }
);

interface Arrangement {
  order: PlaceOrder;
  names: PlaceNames;
  /** The cards that the user has opened or closed, by key. */
  opened: ReadonlyMap<string, boolean>;
  /** Only some cruises are tallied, so a country that they lack need not be new to the user. */
  filtered: boolean;
}

/** Up to this many ports, every country starts open; beyond it, only the first. */
const FEW_PORTS = 8;

function aheadRows(group: AheadGroup, tally: Tally, { opened, filtered }: Arrangement): SummaryRow[] {
  const additions = tally[group];
  const { ports } = additions;
  if (!ports.length) return [];
  const open = opened.get(group) ?? !tally.ports;
  const countriesLeft = new Set(filtered ? [] : additions.countryCodes);
  const portRows = (open ? ports : []).map((port): SummaryRow => ({
    kind: 'aheadPort',
    key: `port ${port.port.id}`,
    group,
    tally: port,
    newCountry: countriesLeft.delete(port.port.countryCode),
    last: port === ports.at(-1),
  }));
  return [{ kind: 'ahead', key: group, group, additions, open }, ...portRows];
}

export function summaryRows(
  tally: Tally,
  regions: readonly RegionTally[],
  arrangement: Arrangement,
): SummaryRow[] {
  const { order, names, opened } = arrangement;
  const rows = [...aheadRows('today', tally, arrangement), ...aheadRows('booked', tally, arrangement)];
  if (!tally.ports) return rows;
  rows.push({ kind: 'title', key: 'title' });

  let startsOpen = true;
  const addCountries = (countries: readonly CountryTally[], within = ''): void => {
    for (const country of sortCountries(countries, order, names)) {
      const key = `country ${country.countryCode} ${within}`;
      const open = opened.get(key) ?? startsOpen;
      startsOpen = tally.ports <= FEW_PORTS;
      rows.push({ kind: 'country', key, country, open });
      const ports = open ? sortPorts(country.ports, order, names) : [];
      for (const port of ports) {
        rows.push({ kind: 'port', key: `port ${port.port.id}`, tally: port, last: port === ports.at(-1) });
      }
    }
  };

  if (order !== 'region') addCountries(tally.visitedCountries);
  else {
    for (const { regionId, countries, portCount } of regions) {
      rows.push({
        kind: 'region',
        key: `region ${regionId}`,
        regionId,
        countries: countries.length,
        ports: portCount,
      });
      addCountries(countries, regionId);
    }
  }
  return rows;
}
