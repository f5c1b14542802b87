import { uniq } from 'es-toolkit/array';

import type { Port, Stop } from '../../lib/records/types';
import { type Voyage, assembleVoyage } from '../../lib/voyage/voyage';
import type { Database } from '../db/database';
import { selectByIds } from '../db/records';

/** The cruises that made `stops`, each with only those stops. */
export async function voyagesOfStops(
  db: Database,
  stops: readonly Stop[],
  ports: ReadonlyMap<string, Port>,
): Promise<Voyage[]> {
  const cruises = await selectByIds(db, 'cruise', uniq(stops.map(({ cruiseId }) => cruiseId)));
  return cruises.map((cruise) =>
    assembleVoyage(
      cruise,
      stops.filter(({ cruiseId }) => cruiseId === cruise.id),
      (id) => ports.get(id),
    ),
  );
}
