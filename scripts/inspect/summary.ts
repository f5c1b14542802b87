import { parseArgs } from 'node:util';

import { tallyLogbook } from '../../src/lib/summary/tally';
import { instantFrom, zoneFrom } from './arguments';
import { readVoyagesOfFile } from './logbookFile';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { at: { type: 'string', default: '' }, zone: { type: 'string', default: '' } },
  });
  if (positionals.length !== 1) throw new Error('Usage: summary FILE --at INSTANT --zone PHONE_ZONE');
  const moment = { now: instantFrom(values.at), phoneZone: zoneFrom(values.zone) };
  const { cruises, seaDays, ports, countries, nights } = tallyLogbook(
    await readVoyagesOfFile(positionals[0]!),
    moment,
  );
  console.log(JSON.stringify({ cruises, seaDays, ports, countries, nights }));
}
