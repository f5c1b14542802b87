import type { Port } from '../records/types';
import type { Day } from '../time/days';
import type { Visit } from './visits';

export interface PortTally {
  port: Port;
  /** The earliest first. */
  visits: Visit[];
  firstDay: Day;
  lastDay: Day;
}

export interface CountryTally {
  countryCode: string;
  /** In the order of their first visit. */
  ports: PortTally[];
  visitCount: number;
  firstDay: Day;
  lastDay: Day;
}

/** `visits` come earliest first, and so do the ports. */
export function portsOf(visits: readonly Visit[]): PortTally[] {
  const ports = new Map<string, PortTally>();
  for (const visit of visits) {
    const { port, day } = visit;
    const known = ports.get(port.id);
    if (known) {
      known.visits.push(visit);
      known.lastDay = day;
    } else {
      ports.set(port.id, { port, visits: [visit], firstDay: day, lastDay: day });
    }
  }
  return [...ports.values()];
}

/** `ports` come in the order of their first visit, and so do the countries. */
export function countriesOf(ports: readonly PortTally[]): CountryTally[] {
  const countries = new Map<string, CountryTally>();
  for (const tally of ports) {
    const { port, visits, firstDay, lastDay } = tally;
    const { countryCode } = port;
    const country = countries.get(countryCode) ?? {
      countryCode,
      ports: [],
      visitCount: 0,
      firstDay,
      lastDay,
    };
    country.ports.push(tally);
    country.visitCount += visits.length;
    if (lastDay > country.lastDay) country.lastDay = lastDay;
    countries.set(countryCode, country);
  }
  return [...countries.values()];
}
