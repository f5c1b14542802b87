import { readFileSync } from 'node:fs';

import { iso1A2Code } from '@rapideditor/country-coder';
import { find as zonesAt } from 'geo-tz/all';
import { tz } from 'moment-timezone';

import { readTable } from '../../scripts/catalogue/table';
import { allPlaces, cataloguePort, leadingPortOf } from '../../src/lib/ports/catalogue';
import { countryCodes, countryName, flagOf } from '../../src/lib/ports/countries';
import { nauticalMiles } from '../../src/lib/ports/distance';
import { ranks } from '../../src/lib/ports/place';
import { regionIds } from '../../src/lib/ports/regionIds';
import { regionOf } from '../../src/lib/ports/regions';
import { recordSchemas } from '../../src/lib/records/schemas';

const places = allPlaces();
const ports = places.map(({ port }) => port);
const cruisePorts = places.filter(({ rank }) => rank >= ranks.cruisePort).map(({ port }) => port);
const label = (port) => `${port.id} ${port.name}`;

describe('the catalogue', () => {
  test('holds more than 1,800 cruise ports, not counting harbours and towns', () => {
    expect(cruisePorts.length).toBeGreaterThan(1800);
  });

  test('was rebuilt after the last change to the table', () => {
    const names = (rows) => rows.map((row) => `${row.countryCode} ${row.name} ${row.nameDe ?? ''}`).sort();
    expect(names(cruisePorts)).toEqual(names(readTable()));
  });

  test('has every id that was ever shipped, and no other', () => {
    const shipped = readFileSync('scripts/catalogue/shipped-ids.txt', 'utf8').trim().split(/\r?\n/);
    expect(ports.map(({ id }) => id).sort()).toEqual(shipped);
  });

  test('finds every row by its id, as the same object', () => {
    expect(ports.filter((port) => cataloguePort(port.id) !== port)).toEqual([]);
  });

  test.each(['', 'ES', 'ESBC', 'ESBCNX', 'esbcn', 'ESBCN|Barcelona', ';', '0', 'zzzz', 'constructor'])(
    'does not know the id "%s"',
    (id) => expect(cataloguePort(id)).toBeUndefined(),
  );

  test('has Barcelona under its LOCODE, and German names where they differ', () => {
    expect(cataloguePort('ESBCN')).toEqual({
      id: 'ESBCN',
      name: 'Barcelona',
      countryCode: 'ES',
      lat: expect.closeTo(41.37, 1),
      lon: expect.closeTo(2.17, 1),
      timezone: 'Europe/Madrid',
    });
    expect(cataloguePort('PTLIS')).toMatchObject({ name: 'Lisbon', nameDe: 'Lissabon' });
  });

  test('has only rows that a file may hold', () => {
    expect(ports.filter((port) => !recordSchemas.port.safeParse(port).success).map(label)).toEqual([]);
    expect(ports.filter((port) => !countryCodes.includes(port.countryCode)).map(label)).toEqual([]);
  });

  test('never offers two rows that a list would show alike', () => {
    const seen = new Set();
    const twins = ports.filter(
      ({ name, countryCode }) => seen.size === seen.add(`${name} ${countryCode}`).size,
    );
    expect(twins.map(label)).toEqual([]);
  });

  // Stored positions are rounded, so a row on a border is judged with its surroundings.
  const around = ({ lat, lon }) =>
    [
      [0, 0],
      [0.01, 0],
      [-0.01, 0],
      [0, 0.01],
      [0, -0.01],
    ].map(([north, east]) => [lat + north, lon + east]);

  test("every row's country fits its position", () => {
    // The map follows who holds a place, and ISO 3166 whom it belongs to: Crimea, northern Cyprus and others.
    const disputed = { UA: ['RU'], CY: [null, 'GB'], MA: ['EH'], EH: ['MA'], PS: ['IL'] };
    const fits = (port) =>
      around(port).some(([lat, lon]) => {
        const code = iso1A2Code([lon, lat], { level: 'territory' });
        // The Canaries, Ceuta, Ascension, Tristan and Sark have reserved codes, which are not countries.
        const country = { IC: 'ES', EA: 'ES', AC: 'SH', TA: 'SH', CQ: 'GG', DG: 'IO' }[code] ?? code;
        return country === port.countryCode || disputed[port.countryCode]?.includes(code);
      });
    expect(ports.filter((port) => !fits(port)).map(label)).toEqual([]);
  });

  test("every row's zone is its country's, and fits its position", () => {
    const clock = (zone) => [0, 6].map((month) => tz.zone(zone).utcOffset(Date.UTC(2027, month, 15))).join();
    const fits = (port) =>
      tz.zonesForCountry(port.countryCode).includes(port.timezone) &&
      (port.countryCode === 'AQ' ||
        around(port).some(([lat, lon]) =>
          zonesAt(lat, lon).some((zone) => clock(zone) === clock(port.timezone)),
        ));
    expect(ports.filter((port) => !fits(port)).map(label)).toEqual([]);
  });

  test('Apia and Pago Pago lie on their own sides of the date line', () => {
    expect(cataloguePort('WSAPW').timezone).toBe('Pacific/Apia');
    expect(cataloguePort('ASPPG').timezone).toBe('Pacific/Pago_Pago');
  });
});

describe('regions', () => {
  const own = (countryCode, lat, lon) => ({
    id: 'own',
    name: 'Ours',
    countryCode,
    lat,
    lon,
    timezone: 'UTC',
  });

  test('each has ports, and each port has one', () => {
    expect(new Set(ports.map(regionOf))).toEqual(new Set(regionIds));
  });

  test.each([
    ['ESBCN', 'westernMediterranean'],
    ['MEKOT', 'adriatic'],
    ['USJNU', 'alaska'],
    ['USHNL', 'pacific'],
    ['USMIA', 'caribbean'],
  ])('%s lies in %s', (id, region) => expect(regionOf(cataloguePort(id))).toBe(region));

  test("a port of the user's own takes the region of the nearest port, also over the date line", () => {
    expect(regionOf(own('ES', 28.3, -16.8))).toBe('atlanticIslands');
    expect(regionOf(own('ES', 39.9, 3.1))).toBe('westernMediterranean');
    expect(regionOf(own('BV', -54.4, 3.4))).toBe('antarctica');
    expect(regionOf(own('UM', -17, -179.9))).toBe('pacific');
  });
});

describe('countries', () => {
  test.each([
    ['US', 'United States', 'USA'],
    ['RU', 'Russia', 'Russland'],
    ['TW', 'Taiwan', 'Taiwan'],
    ['TR', 'Türkiye', 'Türkei'],
    ['ZZ', 'ZZ', 'ZZ'],
  ])('%s has its everyday names', (code, en, de) => {
    expect([countryName(code, 'en'), countryName(code, 'de')]).toEqual([en, de]);
  });

  test.each(['en', 'de'] as const)('no name in %s is a long form or used twice', (language) => {
    const names = countryCodes.map((code) => countryName(code, language));
    expect(names.filter((name) => /[,(]|Republic of/.test(name))).toEqual([]);
    expect(new Set(names).size).toBe(names.length);
  });

  test('a flag is its two letters as regional indicators', () => expect(flagOf('NO')).toBe('🇳🇴'));

  test("the leading port is the country's best known, and a country without water has none", () => {
    expect(leadingPortOf('ES').id).toBe('ESBCN');
    expect(leadingPortOf('NZ').id).toBe('NZAKL');
    expect(leadingPortOf('MN')).toBeUndefined();
  });
});

test('a degree of latitude is 60 nautical miles, and the Pacific is crossed the short way', () => {
  expect(nauticalMiles({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(60, 0);
  expect(nauticalMiles({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(60, 0);
});
