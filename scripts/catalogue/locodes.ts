import { readFileSync } from 'node:fs';

import { type Position, nauticalMiles } from '../../src/lib/ports/distance';
import { nameKey } from './entry';

/** A row of `sea-ports`. Its code is sound, but its position only good enough to tell namesakes apart. */
export interface CodedPort {
  locode: string;
  countryCode: string;
  /** "Gent (Ghent)" holds two names. What follows a comma is an island or province. */
  names: string[];
  position?: Position;
}

const samePortMiles = 30;

export function readCodedPorts(): CodedPort[] {
  const rows: Record<string, { name: string; coordinates?: [number, number] }> = JSON.parse(
    readFileSync(require.resolve('sea-ports/lib/ports.json'), 'utf8'),
  );
  return Object.entries(rows).map(([locode, { name, coordinates }]) => ({
    locode,
    countryCode: locode.slice(0, 2),
    names: name
      .replace(/,.*| Port$/, '')
      .split(/[()/]/)
      .map((part) => part.replace(/^ex /, '').trim())
      .filter(Boolean),
    position: coordinates && { lon: coordinates[0], lat: coordinates[1] },
  }));
}

export function mayLieAt({ position }: CodedPort, place: Position): boolean {
  return !position || nauticalMiles(position, place) < samePortMiles;
}

/** The code of the port that lies here and has one of these names, the earlier name first. */
export function locodeFor(ports: readonly CodedPort[], place: Position, names: string[]): string | undefined {
  const nearby = ports.filter((port) => mayLieAt(port, place));
  return names.flatMap((name) => nearby.filter((port) => nameKey(port.names[0]!) === nameKey(name)))[0]
    ?.locode;
}
