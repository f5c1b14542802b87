import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { find as zonesAt } from 'geo-tz/all';

type SeaPort = { name: string; coordinates?: [number, number] };

const seaPorts: Record<string, SeaPort> = createRequire(__filename)('sea-ports').JSON;
const rows = Object.entries(seaPorts).flatMap(([id, { name, coordinates }]) => {
  if (!coordinates) return [];
  const [lon, lat] = coordinates;
  return { id, name, countryCode: id.slice(0, 2), lat, lon, timezone: zonesAt(lat, lon)[0] };
});
writeFileSync('src/lib/ports/catalogue.generated.json', JSON.stringify(rows));
