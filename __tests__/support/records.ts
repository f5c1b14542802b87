import { randomUUID } from 'node:crypto';

import { cataloguePort } from '../../src/lib/ports/catalogue';
import { requireValid } from '../../src/lib/records/check';
import { photoPath } from '../../src/lib/records/photoPaths';
import type {
  Cruise,
  JournalEntry,
  Port,
  RecordInput,
  RecordType,
  Stop,
  Stored,
} from '../../src/lib/records/types';
import { shiftDay } from '../../src/lib/time/days';
import { assembleVoyage } from '../../src/lib/voyage/voyage';

const STAMP = '2027-01-01T00:00:00.000Z';

type Fields<T extends RecordType> = Partial<RecordInput<T>>;

function stored<T extends RecordType>(type: T, defaults: Fields<T>, fields: Fields<T>): Stored<T> {
  const input = { id: randomUUID(), ...defaults, ...fields } as RecordInput<T>;
  return { ...requireValid(type, input), updatedAt: STAMP };
}

export const aCruise = (fields: Fields<'cruise'> = {}) =>
  stored(
    'cruise',
    {
      name: 'Western Med',
      ship: 'Costa Toscana',
      startDate: '2027-05-15',
      endDate: '2027-05-22',
      createdAt: STAMP,
    },
    fields,
  );

/** `times` reads as an itinerary does: "08:00-17:00", "-18:00", "07:00-", "14:00-01:00+1". */
export function aCall(
  cruise: Cruise,
  dayDate: string,
  portId: string,
  times = '',
  fields: Fields<'stop'> = {},
) {
  const [arrives, departs, daysLater = 0] = times.split(/[-+]/);
  const arrival = arrives ? `${dayDate}T${arrives}` : null;
  const departure = departs ? `${shiftDay(dayDate, Number(daysLater))}T${departs}` : null;
  return stored('stop', { cruiseId: cruise.id, kind: 'port', portId, dayDate, arrival, departure }, fields);
}

export const aSeaDay = (cruise: Cruise, dayDate: string, fields: Fields<'stop'> = {}) =>
  stored('stop', { cruiseId: cruise.id, kind: 'sea', dayDate }, fields);

export const anEntry = (stop: Stop, fields: Fields<'entry'> = {}) =>
  stored(
    'entry',
    {
      cruiseId: stop.cruiseId,
      stopId: stop.id,
      dayDate: stop.dayDate,
      time: `${stop.dayDate}T12:00`,
      timezone: 'Europe/Rome',
      text: 'A fine day.',
    },
    fields,
  );

export const anExcursion = (stop: Stop, fields: Fields<'excursion'> = {}) =>
  stored('excursion', { cruiseId: stop.cruiseId, stopId: stop.id, title: 'Old town walk' }, fields);

export const aPhoto = (owner: Stop | JournalEntry, fields: Fields<'photo'> = {}) =>
  stored(
    'photo',
    {
      cruiseId: owner.cruiseId,
      ownerType: 'mood' in owner ? 'journal' : 'stop',
      ownerId: owner.id,
      localUri: photoPath(randomUUID()),
      width: 800,
      height: 600,
    },
    fields,
  );

export const anExpense = (cruise: Cruise, fields: Fields<'expense'> = {}) =>
  stored(
    'expense',
    { cruiseId: cruise.id, date: cruise.startDate, category: 'drinks', amount: '12.50', currency: 'EUR' },
    fields,
  );

/** Numbers the stops in the order given. */
export const inOrder = (stops: Stop[]) => stops.map((stop, order) => ({ ...stop, order }));

export const aVoyage = (cruise: Cruise, stops: Stop[] = [], ownPorts: Port[] = []) =>
  assembleVoyage(
    cruise,
    inOrder(stops),
    (id) => ownPorts.find((port) => port.id === id) ?? cataloguePort(id),
  );
