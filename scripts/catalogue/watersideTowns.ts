import { groupBy, minBy } from 'es-toolkit/array';

import { nauticalMiles } from '../../src/lib/ports/distance';
import { ranks } from '../../src/lib/ports/place';
import { type Entry, bareName, nameKey } from './entry';
import type { Town } from './geonames';
import { mayLieAt } from './locodes';
import type { Sources } from './sources';
import { zoneAt } from './zones';

const watersideMiles = 2.7;
/** A harbour's city may have its centre some way up an estuary. */
const harbourMiles = 8;
const riverCountries = new Set('AT BE BG CH CZ DE EG FR HR HU NL PT RO RS SK'.split(' '));
const riverTownFrom = 2000;
/** The populations at which a town rises by one rank. */
const townSizes = [3000, 20_000, 150_000];
/** A town this close to a cruise port that bears its name is that port. */
const samePlaceMiles = 15;

function isWaterside(town: Town, { nearCoast, nearRiver }: Sources): boolean {
  if (town.isMinor || /[\d|;]/.test(town.name)) return false;
  const mayBeRiverPort = riverCountries.has(town.countryCode) && town.population >= riverTownFrom;
  return nearCoast(town, watersideMiles) || (mayBeRiverPort && nearRiver(town, watersideMiles));
}

/** The towns that `sea-ports` lists and that lie by the sea, which its many inland depots do not. */
function harbourCodes(
  { codedPorts, findTowns, nearCoast }: Sources,
  taken: ReadonlySet<string>,
): Map<Town, string> {
  const codes = new Map<Town, string>();
  for (const port of codedPorts) {
    const town = findTowns(port.countryCode, port.names[0]!).find(
      (town) => mayLieAt(port, town) && nearCoast(town, harbourMiles),
    );
    if (town && !taken.has(port.locode) && !codes.has(town)) codes.set(town, port.locode);
  }
  return codes;
}

/** Harbours and towns that the cruise table lacks. Each takes its region from the nearest cruise port. */
export function watersideTowns(
  ports: readonly Entry[],
  sources: Sources,
  shipped: ReadonlySet<string>,
): Entry[] {
  const taken = new Set(ports.map(({ id }) => id));
  const codes = harbourCodes(sources, taken);
  const portsByCountry = groupBy(ports, ({ countryCode }) => countryCode);
  const portsByName = groupBy(
    ports.flatMap((port) =>
      [bareName(port.name), ...port.aliases, ...port.spellings].map((name) => ({ key: nameKey(name), port })),
    ),
    ({ key, port }) => port.countryCode + key,
  );
  // A list shows only name and country, so of two namesakes in one country only the larger can be offered.
  const offered = new Set(ports.map((port) => port.countryCode + nameKey(port.name)));
  const weight = (town: Town) => town.population + (codes.has(town) ? 1e9 : 0);

  return sources.towns
    .filter((town) => !taken.has(town.id) && (codes.has(town) || isWaterside(town, sources)))
    .sort((a, b) => weight(b) - weight(a))
    .flatMap((town) => {
      const { countryCode, lat, lon } = town;
      const id = codes.get(town) ?? town.id;
      const name = countryCode === 'US' ? `${town.name}, ${town.province}` : town.name;
      const isCruisePort = portsByName[countryCode + nameKey(town.name)]?.some(
        ({ port }) => nauticalMiles(port, town) < samePlaceMiles,
      );
      const timezone = zoneAt(town, countryCode);
      if (!timezone) return [];
      if (!shipped.has(id) && (isCruisePort || offered.has(countryCode + nameKey(name)))) return [];
      offered.add(countryCode + nameKey(name));

      const nearestOf = (some: readonly Entry[]) => minBy(some, (port) => nauticalMiles(port, town));
      const compatriots = portsByCountry[countryCode];
      return {
        id,
        name,
        countryCode,
        lat,
        lon,
        timezone,
        rank: codes.has(town) ? ranks.harbour : townSizes.filter((size) => town.population >= size).length,
        region: nearestOf(compatriots ?? ports)!.region,
        areas:
          nearestOf(compatriots?.filter(({ province }) => province === town.province) ?? [])?.areas ?? [],
        aliases: [],
        gateways: [],
        spellings: [],
      };
    });
}
