import fc from 'fast-check';

import { summaryRows } from '../../src/features/atlas/summaryRows';
import { plainLocales } from '../../src/i18n/locale';
import { createWording } from '../../src/i18n/wording';
import { placeOrders } from '../../src/lib/summary/arrange';
import { regionsOf } from '../../src/lib/summary/regions';
import { tallyLogbook } from '../../src/lib/summary/tally';
import { aCall, aCruise, aVoyage } from '../support/records';
import { anyLogbook, anyMoment, at, ports, sailing } from '../support/sailings';

const LATER = at('2030-01-01T00:00Z');
const names = createWording(plainLocales.de);
const allOpen = { get: () => true } as unknown as Map<string, boolean>;
const rowsOf = (tally, order) =>
  summaryRows(tally, regionsOf(tally.visitedPorts), { order, names, opened: allOpen, filtered: false });
const countries = (rows) =>
  rows.flatMap(({ country }) => (country ? names.countryName(country.countryCode) : []));

it('sorts by the names that the user reads, umlauts among their letters', () => {
  const cruise = aCruise();
  const own = ['ES', 'AT', 'EG', 'NO'].map((countryCode) => ({
    ...ports.naples,
    id: `own-${countryCode}`,
    countryCode,
  }));
  const voyage = aVoyage(
    cruise,
    own.map(({ id }) => aCall(cruise, cruise.startDate, id)),
    own,
  );
  expect(countries(rowsOf(tallyLogbook([voyage], LATER), 'name'))).toEqual([
    'Ägypten',
    'Norwegen',
    'Österreich',
    'Spanien',
  ]);
});

it('lists a country in each region where it has ports', () => {
  const tally = tallyLogbook([sailing('2026-01-01', ['barcelona', 'naples', 'tenerife'])], LATER);
  expect(countries(rowsOf(tally, 'region'))).toEqual(['Italien', 'Spanien', 'Spanien']);
});

it('lists every pin of the chart exactly once, in any order', () =>
  fc.assert(
    fc.property(anyLogbook, anyMoment, fc.constantFrom(...placeOrders), (voyages, moment, order) => {
      const tally = tallyLogbook(voyages, moment);
      const rows = rowsOf(tally, order);
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
      expect(rows.filter(({ kind }) => kind === 'port')).toHaveLength(tally.ports);
      expect(rows.filter((row) => 'tally' in row)).toHaveLength(
        new Set(tally.visits.map(({ port }) => port.id)).size,
      );
    }),
  ));

it('calls a country new only where the whole logbook is in view', () => {
  const tally = tallyLogbook([sailing('2031-01-01', ['naples', 'palermo', 'valletta'])], LATER);
  const marks = (filtered) =>
    summaryRows(tally, [], { order: 'name', names, opened: allOpen, filtered }).flatMap((row) =>
      row.kind === 'aheadPort' ? row.newCountry : [],
    );
  expect([marks(false), marks(true)]).toEqual([
    [true, false, true],
    [false, false, false],
  ]);
});
