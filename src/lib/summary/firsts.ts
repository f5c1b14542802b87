import type { Visit } from './visits';

/** What one cruise added to the logbook, or will add. */
export interface Firsts {
  /** By stop id. A new country is also a new port. */
  byStop: ReadonlyMap<string, 'country' | 'port'>;
  /** Those that count already. */
  added: { countries: number; ports: number };
  /** Those of today and of days to come. */
  ahead: { countries: number; ports: number };
}

/** `visits` come earliest first, and hold at least the earliest visit to each port of the cruise's countries. */
export function firstsOf(cruiseId: string, visits: readonly Visit[]): Firsts {
  const byStop = new Map<string, 'country' | 'port'>();
  const firsts = { byStop, added: { countries: 0, ports: 0 }, ahead: { countries: 0, ports: 0 } };
  const ports = new Set<string>();
  const countries = new Set<string>();
  for (const { port, calls, standing } of visits) {
    // On a turnaround it is the arriving cruise that reaches the port.
    const { voyage, stop } = calls[0]!;
    if (voyage.cruise.id === cruiseId && !ports.has(port.id)) {
      const isNewCountry = !countries.has(port.countryCode);
      const count = standing === 'counted' ? firsts.added : firsts.ahead;
      byStop.set(stop.id, isNewCountry ? 'country' : 'port');
      count.ports++;
      if (isNewCountry) count.countries++;
    }
    ports.add(port.id);
    countries.add(port.countryCode);
  }
  return firsts;
}
