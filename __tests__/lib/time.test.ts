import fc from 'fast-check';
import { tz } from 'moment-timezone';

import { readTypedClock } from '../../src/lib/time/typedClock';
import { dayAt, dayBegins, dayOver, daysInPlay, instantOf, wallTimeAt } from '../../src/lib/time/zones';

const anyZone = fc.constantFrom(...tz.names());
const anyMinute = fc
  .integer({ min: Date.UTC(1980, 0) / 60_000, max: Date.UTC(2060, 0) / 60_000 })
  .map((minute) => minute * 60_000);

it.each([
  ...[
    '8',
    '08',
    '800',
    '0800',
    '8am',
    '8 AM',
    '8:00',
    '08.00',
    '8,00',
    '8h',
    '8 Uhr',
    '8:00\u00a0a.m.',
    '08:00:00',
  ].map((typed) => [typed, '08:00']),
  ...['1730', '530pm', '5:30 PM', '17h30', '17.30 Uhr', '5.30p'].map((typed) => [typed, '17:30']),
  ...['12am', '0', '24', '24:00', 'midnight'].map((typed) => [typed, '00:00']),
  ['12pm', '12:00'],
  ['noon', '12:00'],
  ...['', '25', '8:60', '13am', '8:5', '24:30', 'soon', '12345', 'constructor'].map((typed) => [typed, null]),
])('reads the typed time %j as %s', (typed, clock) => {
  expect(readTypedClock(typed!)).toBe(clock);
});

it('moves a skipped time forward, and takes the first of a repeated one', () => {
  expect(instantOf('2027-03-28T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-03-28T03:30+02:00'));
  expect(instantOf('2027-10-31T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T02:30+02:00'));
});

it('reads back any wall time in any zone', () => {
  fc.assert(
    fc.property(anyMinute, anyZone, (instant, zone) => {
      const wall = wallTimeAt(instant, zone);
      expect(wallTimeAt(instantOf(wall, zone), zone)).toBe(wall);
      expect(instantOf(wall, zone)).toBeLessThanOrEqual(instant);
    }),
    { numRuns: 2000 },
  );
});

it('puts every instant inside its day, which is always one of the days in play', () => {
  fc.assert(
    fc.property(anyMinute, anyZone, (instant, zone) => {
      const [day, { first, last }] = [dayAt(instant, zone), daysInPlay(instant)];
      expect(dayBegins(day, zone) <= instant && instant < dayOver(day, zone)).toBe(true);
      expect(first <= day && day <= last).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
