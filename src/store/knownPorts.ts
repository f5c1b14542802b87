import type { Port } from '../lib/records/types';
import { appLogbook } from '../services/logbook/appLogbook';
import { readKnownPorts, writeOwnPort } from '../services/logbook/knownPorts';
import { defineRead, readCache } from './readCache';

export const knownPortsRead = defineRead(['port', 'stop'], readKnownPorts);

/** Ends once the screens know the port, so that no stop shows without its name. */
export async function saveOwnPort(port: Port): Promise<Port> {
  const stored = await writeOwnPort(appLogbook(), port);
  await readCache.fetchQuery(knownPortsRead());
  return stored;
}
