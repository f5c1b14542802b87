import fc from 'fast-check';

import { firstsOf } from '../../src/lib/summary/firsts';
import { visitsOf } from '../../src/lib/summary/visits';
import { shiftDay } from '../../src/lib/time/days';
import { readForerunners } from '../../src/services/summary/firsts';
import { anyLogbook, at, ports, sailing } from '../support/sailings';
import { testLogbook } from '../support/testLogbook';

const { now } = at('2027-01-01T12:00Z');

async function storing(voyages) {
  const { logbook } = await testLogbook();
  const stop = voyages.flatMap(({ stops }) => stops);
  await logbook.write({
    put: { port: Object.values(ports), cruise: voyages.map(({ cruise }) => cruise), stop },
  });
  return ({ cruise, stops }) =>
    logbook.read((db) =>
      readForerunners(
        db,
        cruise.id,
        stops.flatMap(({ portId }) => portId ?? []),
      ),
    );
}

it('marks new countries and ports, and keeps apart those still ahead', () => {
  const earlier = sailing('2025-05-01', ['barcelona', { missed: 'naples' }, 'barcelona']);
  const voyage = sailing('2026-12-29', ['barcelona', 'tenerife', 'naples', 'palermo', 'valletta', 'naples']);
  const { byStop, added, ahead } = firstsOf(voyage.cruise.id, visitsOf([voyage, earlier], now));
  expect(voyage.stops.map(({ id }) => byStop.get(id) ?? '')).toEqual([
    '',
    'port',
    'country',
    'port',
    'country',
    '',
  ]);
  expect([added, ahead]).toEqual([
    { countries: 1, ports: 2 },
    { countries: 1, ports: 2 },
  ]);
});

it('gives a turnaround port to the arriving cruise', () => {
  const voyages = [
    sailing('2025-05-02', ['naples', 'palermo']),
    sailing('2025-05-01', ['barcelona', 'naples']),
  ];
  const added = voyages.map(({ cruise }) => firstsOf(cruise.id, visitsOf(voyages, now)).added);
  expect(added).toEqual([
    { countries: 0, ports: 1 },
    { countries: 2, ports: 2 },
  ]);
});

it('reads only the earliest calls, however long the history', async () => {
  const voyages = Array.from({ length: 30 }, (_, week) =>
    sailing(shiftDay('2020-01-01', week * 7), ['barcelona', 'palermo', 'miami', 'naples', 'barcelona']),
  );
  const voyage = sailing('2026-05-01', ['naples', 'marseille']);
  const forerunners = await (await storing([...voyages, voyage]))(voyage);
  expect(forerunners.flatMap(({ stops }) => stops.map(({ port }) => port.name))).toEqual([
    'Palermo',
    'Naples',
  ]);
});

it('finds from those the same firsts as from the whole logbook', () =>
  fc.assert(
    fc.asyncProperty(anyLogbook, async (voyages) => {
      const forerunnersOf = await storing(voyages);
      for (const voyage of voyages) {
        const { id } = voyage.cruise;
        const few = visitsOf([voyage, ...(await forerunnersOf(voyage))], now);
        expect(firstsOf(id, few)).toEqual(firstsOf(id, visitsOf(voyages, now)));
      }
    }),
    { numRuns: 40 },
  ));
