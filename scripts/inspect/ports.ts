import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { allPlaces } from '../../src/lib/ports/catalogue';
import { searchPorts } from '../../src/lib/ports/search';
import type { Port } from '../../src/lib/records/types';

const plain = ({ id, name, countryCode, lat, lon, timezone }: Port): Port => ({
  id,
  name,
  countryCode,
  lat,
  lon,
  timezone,
});

export async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: { all: { type: 'boolean' } } });
  if (values.all) {
    console.log(JSON.stringify(allPlaces().map(({ port }) => plain(port))));
    return;
  }
  for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(JSON.stringify(searchPorts(query, { limit: 5 }).map(plain)));
  }
}
