import type { Port } from '../../../src/lib/records/types';
import { aCall, aCruise, aSeaDay, aVoyage } from '../../support/records';

const port = (name, countryCode, timezone, lon = 0): Port => ({
  id: name.replace(/\W/g, ''),
  name,
  countryCode,
  timezone,
  lat: 0,
  lon,
});

/** The tests' own ports, so that a change to the catalogue's names cannot break them. */
export const ports = [
  port('Barcelona', 'ES', 'Europe/Madrid'),
  port('Naples', 'IT', 'Europe/Rome'),
  port('Palermo', 'IT', 'Europe/Rome'),
  port('Messina', 'IT', 'Europe/Rome'),
  port('Ibiza', 'ES', 'Europe/Madrid'),
  port('Kiel', 'DE', 'Europe/Berlin'),
  port('Bergen', 'NO', 'Europe/Oslo'),
  port('Southampton', 'GB', 'Europe/London'),
  port('Horta', 'PT', 'Atlantic/Azores'),
  port('Miami', 'US', 'America/New_York'),
  port('Havana', 'CU', 'America/Havana'),
  port('George Town', 'KY', 'America/Cayman'),
  port('Cozumel', 'MX', 'America/Cancun'),
  port('Valparaiso', 'CL', 'America/Santiago'),
  port('Juneau', 'US', 'America/Juneau'),
  port('Honolulu', 'US', 'Pacific/Honolulu', -158),
  port('Pago Pago', 'AS', 'Pacific/Pago_Pago', -170),
  port('Apia', 'WS', 'Pacific/Apia', -172),
  port('Kiritimati', 'KI', 'Pacific/Kiritimati', -157),
  port('Auckland', 'NZ', 'Pacific/Auckland', 175),
  port('Lord Howe', 'AU', 'Australia/Lord_Howe', 159),
  port('Mumbai', 'IN', 'Asia/Kolkata'),
];

/** Each stop is "DAY PORT TIMES", where the port is `sea` for a sea day. Further fields may follow. */
export function voyageOf(
  startDate: string,
  endDate: string,
  stops: (string | [string, object])[] = [],
  fields = {},
) {
  const cruise = aCruise({ startDate, endDate, ...fields });
  const records = stops.map((stop) => {
    const [line, more] = typeof stop === 'string' ? [stop, {}] : stop;
    const [day, portId, times] = line.split(' ');
    return portId === 'sea' ? aSeaDay(cruise, day, more) : aCall(cruise, day, portId, times, more);
  });
  return aVoyage(cruise, records, ports);
}

export const westernMed = (fields = {}) =>
  voyageOf(
    '2027-05-15',
    '2027-05-22',
    [
      '2027-05-15 Barcelona -18:00',
      '2027-05-16 sea',
      '2027-05-17 Naples 08:00-17:00',
      '2027-05-18 Palermo 08:00-16:00',
      '2027-05-19 sea',
      '2027-05-20 Ibiza 09:00-01:00+1',
      '2027-05-22 Barcelona 08:00-',
    ],
    fields,
  );
