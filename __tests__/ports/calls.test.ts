import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { nauticalMiles } from '../../src/lib/ports/distance';
import { matchPort, searchPorts } from '../../src/lib/ports/search';
import { instantOf } from '../../src/lib/time/zones';

/** The lists give the pier and the catalogue the town, so 25 km is still the same call. */
const sameCallMiles = 25 / 1.852;

/** A model-labelled list of calls as itineraries spell them. */
function readCalls(file) {
  const text = readFileSync(join(__dirname, '../fixtures/ports', file), 'utf8');
  const [, ...lines] = text.trim().split(/\r?\n/);
  return lines.map((line) => {
    const [query, , countryCode, lat, lon, timezone] = line.split('\t');
    const isRight = (port) =>
      port?.countryCode === countryCode && nauticalMiles(port, { lat: +lat, lon: +lon }) <= sameCallMiles;
    return { query, timezone, isRight };
  });
}

describe.each(['calls.tsv', 'fresh-a.tsv', 'fresh-b.tsv'])('%s', (file) => {
  const calls = readCalls(file);
  const failing = (check) => calls.filter((call) => !check(call)).map(({ query }) => query);

  test('the picker puts the right place first', () => {
    expect(calls).toHaveLength(200);
    expect(failing(({ query, isRight }) => isRight(searchPorts(query)[0]))).toEqual([]);
  });

  test('booking import matches the same place', () => {
    expect(failing(({ query, isRight }) => isRight(matchPort(query).port))).toEqual([]);
  });

  test('that place keeps the right time in winter and in summer', () => {
    const noons = (zone) =>
      ['2027-01-15T12:00', '2027-07-15T12:00'].map((noon) => instantOf(noon, zone)).join();
    expect(
      failing(({ query, timezone }) => noons(searchPorts(query)[0].timezone) === noons(timezone)),
    ).toEqual([]);
  });
});
