import { groupBy } from 'es-toolkit/array';

import { cataloguePort } from '../../lib/ports/catalogue';
import type { Cruise, Port } from '../../lib/records/types';
import type { Day } from '../../lib/time/days';
import { type Voyage, assembleVoyage } from '../../lib/voyage/voyage';
import { type Database, LIST } from '../db/database';
import { selectByIds, selectRecords } from '../db/records';

export const BY_START = 'ORDER BY startDate, createdAt';

/** Ports by id, from the catalogue or else the user's own. */
export async function readPorts(db: Database, ids: Iterable<string>): Promise<Map<string, Port>> {
  const ports = new Map<string, Port>();
  const ownIds: string[] = [];
  for (const id of new Set(ids)) {
    const port = cataloguePort(id);
    if (port) ports.set(id, port);
    else ownIds.push(id);
  }
  for (const port of await selectByIds(db, 'port', ownIds)) ports.set(port.id, port);
  return ports;
}

export async function withStops(db: Database, cruises: readonly Cruise[]): Promise<Voyage[]> {
  if (!cruises.length) return [];
  const cruiseIds = JSON.stringify(cruises.map(({ id }) => id));
  const stops = await selectRecords(db, 'stop', `WHERE cruiseId IN ${LIST}`, [cruiseIds]);
  const ports = await readPorts(
    db,
    stops.flatMap(({ portId }) => portId ?? []),
  );
  // Prefixed, since an imported id could be a name such as `constructor`.
  const stopsByCruise = groupBy(stops, ({ cruiseId }) => `#${cruiseId}`);
  return cruises.map((cruise) =>
    assembleVoyage(cruise, stopsByCruise[`#${cruise.id}`] ?? [], (id) => ports.get(id)),
  );
}

export async function readVoyage(db: Database, cruiseId: string): Promise<Voyage | null> {
  return (await withStops(db, await selectByIds(db, 'cruise', [cruiseId])))[0] ?? null;
}

/** Cruises that end on `day` or later, the earliest start first. */
export async function readVoyagesFrom(db: Database, day: Day): Promise<Voyage[]> {
  const clauses = `INDEXED BY cruises_by_end WHERE endDate >= ? ${BY_START}`;
  return withStops(db, await selectRecords(db, 'cruise', clauses, [day]));
}

export function readAllVoyages(db: Database): Promise<Voyage[]> {
  return readVoyagesFrom(db, '');
}

export async function readVoyageOfStop(db: Database, stopId: string): Promise<Voyage | null> {
  const cruises = await selectRecords(db, 'cruise', 'WHERE id = (SELECT cruiseId FROM stops WHERE id = ?)', [
    stopId,
  ]);
  return (await withStops(db, cruises))[0] ?? null;
}
