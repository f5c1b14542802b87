import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { groupBy } from 'es-toolkit/array';

import { ranks } from '../../src/lib/ports/place';
import { cruisePorts } from './cruisePorts';
import { encode } from './encode';
import { readSources } from './sources';
import { readTable } from './table';
import { watersideTowns } from './watersideTowns';

/** Logbooks refer to ports by id, so every id that was ever built stays in this list and in the catalogue. */
const ledger = join(__dirname, 'shipped-ids.txt');
const shipped = new Set(readFileSync(ledger, 'utf8').split(/\s+/).filter(Boolean));

const faults: string[] = [];
const sources = readSources();
const ports = cruisePorts(readTable(), sources, faults);
const entries = [...ports, ...watersideTowns(ports, sources, shipped)];

const byId = groupBy(entries, ({ id }) => id);
for (const [id, sharing] of Object.entries(byId)) {
  if (sharing.length > 1) faults.push(`${id} is the id of ${sharing.map(({ name }) => name).join(' and ')}`);
}
for (const id of shipped) if (!byId[id]) faults.push(`${id} was shipped, and would be lost`);

if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exit(1);
}

for (const [name, data] of Object.entries(encode(entries))) {
  writeFileSync(
    join(__dirname, `../../src/lib/ports/${name}.generated.json`),
    `${JSON.stringify(data, null, 2)}\n`,
  );
}
writeFileSync(ledger, `${Object.keys(byId).sort().join('\n')}\n`);
const harbours = entries.filter(({ rank }) => rank === ranks.harbour).length;
console.log(
  `${ports.length} cruise ports, ${harbours} other harbours, ${entries.length - ports.length - harbours} towns`,
);
