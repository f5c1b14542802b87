import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { nauticalMiles } from '../../src/lib/ports/distance';
import type { Port } from '../../src/lib/records/types';

/** The lists give the pier and the catalogue the town, so 25 km is still the same call. */
const sameCallMiles = 25 / 1.852;

/** A model-labelled list of calls as itineraries spell them. */
export function readCalls(file: string) {
  const lines = readFileSync(join(__dirname, '../fixtures/ports', file), 'utf8')
    .trim()
    .split('\n');
  return lines.slice(1).map((line) => {
    const [query, , countryCode, lat, lon, timezone] = line.split('\t');
    const isRight = (port?: Port | null) =>
      port?.countryCode === countryCode && nauticalMiles(port, { lat: +lat, lon: +lon }) <= sameCallMiles;
    return { query, timezone, isRight };
  });
}
