import { dayOfCruise, journalRows, rowNear } from '../../src/lib/journal/journalRows';
import { aCall, aCruise, aSeaDay, anEntry } from '../support/records';

const cruise = aCruise();
const sea = aSeaDay(cruise, '2027-05-16', { id: 'sea' });
const naples = aCall(cruise, '2027-05-17', 'ITNAP', '', { id: 'naples' });
const written = (stop, clock: string, fields = {}) => ({
  entry: anEntry(stop, { time: `${stop.dayDate}T${clock}`, ...fields }),
  photos: [],
});
const outline = (entries) =>
  journalRows(entries).map((row) => (row.kind === 'heading' ? row.stopId : row.entry.time.slice(11)));

it('orders entries by day and time, under a heading for each day and place', () => {
  const entries = [
    written(naples, '22:00', { stopId: null }),
    written(sea, '21:45'),
    written(naples, '08:00'),
    written(sea, '09:30'),
  ];
  expect(outline(entries)).toEqual(['sea', '09:30', '21:45', 'naples', '08:00', null, '22:00']);
});

it('goes by the clock as shown where an entry was added later from home', () => {
  expect(
    outline([written(sea, '09:30'), written(sea, '08:00', { timezone: 'America/Los_Angeles' })]),
  ).toEqual(['sea', '08:00', '09:30']);
});

it('keeps apart the two days of a date that comes twice', () => {
  const apia = aCall(cruise, '2027-05-18', 'WSAPW', '', { id: 'apia' });
  const pago = aCall(cruise, '2027-05-18', 'ASPPG', '', { id: 'pago' });
  const entries = [
    written(pago, '09:00', { timezone: 'Pacific/Pago_Pago' }),
    written(apia, '16:00', { timezone: 'Pacific/Apia' }),
    written(apia, '08:30', { timezone: 'Pacific/Apia' }),
  ];
  expect(outline(entries)).toEqual(['apia', '08:30', '16:00', 'pago', '09:00']);
});

it('opens at today, or at the last day that was written about', () => {
  const rows = journalRows([
    written(sea, '09:00'),
    written(naples, '08:00'),
    written(naples, '22:00', { stopId: null }),
  ]);
  expect(['2027-05-15', '2027-05-16', '2027-05-17', '2027-05-20'].map((day) => rowNear(rows, day))).toEqual([
    0, 0, 2, 2,
  ]);
});

it('numbers only the cruise’s own days', () => {
  expect(
    ['2027-05-14', '2027-05-15', '2027-05-22', '2027-05-23'].map((day) => dayOfCruise(cruise, day)),
  ).toEqual([null, 1, 8, null]);
});
