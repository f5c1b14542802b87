import { isEqual } from 'es-toolkit/predicate';

import { Fault } from '../fault';
import { cataloguePort } from '../ports/catalogue';
import type { Port } from '../records/types';
import { type AnyRecord, type Contents, contentsFrom } from './contents';
import { type Place, type Written, fieldFault, isWritten, listAt } from './fieldFaults';
import { FORMAT_VERSION, MANIFEST_NAME, type Manifest, type ManifestHead, headSchema } from './manifest';
import { type Reading, readCruise } from './readCruise';
import { asPortId, readRecord, refuseStrayLists } from './readRecord';

const TOP: Place = { within: MANIFEST_NAME, path: '' };

function parse(bytes: Uint8Array): unknown {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Fault('files.faults.notUtf8', {}, { cause: error });
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Fault('files.faults.notJson', { detail: (error as Error).message }, { cause: error });
  }
}

function readHead(written: Written): ManifestHead {
  const head = headSchema.safeParse({ kind: written.kind ?? undefined, part: written.part ?? undefined });
  if (head.success) return head.data;
  const field = String(head.error.issues[0]?.path[0]);
  throw fieldFault(TOP, field, written[field]);
}

/** The ports that this app's catalogue lacks. For the others the catalogue's row counts. */
function readOwnPorts(written: Written): Map<string, Port> {
  const ports = new Map<string, Port>();
  for (const [row, place] of listAt(TOP, written, 'ports')) {
    if (row.deletedAt || cataloguePort(String(row.id))) continue;
    const port = readRecord('port', row, place, { id: asPortId(row.id) });
    if (ports.has(port.id) && !isEqual(port, ports.get(port.id))) {
      throw fieldFault(place, 'id', port.id, 'repeatedId');
    }
    ports.set(port.id, port);
  }
  return ports;
}

/** Checks all of a manifest, so that what it returns can be stored as it is. `pause` comes between cruises. */
export async function readManifest(bytes: Uint8Array, pause?: () => Promise<void>): Promise<Manifest> {
  const written = parse(bytes);
  if (!isWritten(written) || !['number', 'string'].includes(typeof written.formatVersion)) {
    throw new Fault('files.faults.foreignManifest');
  }
  if (Number(written.formatVersion) !== FORMAT_VERSION) throw new Fault('files.faults.newerVersion');
  if (!Array.isArray(written.cruises)) throw fieldFault(TOP, 'cruises', written.cruises);
  refuseStrayLists(written, TOP);

  const head = readHead(written);
  const ownPorts = readOwnPorts(written);
  const reading: Reading = {
    portById: (id) => cataloguePort(id) ?? ownPorts.get(id),
    usedIds: new Set(),
    photoNames: new Map(),
  };
  const cruises: Contents[] = [];
  for (const [cruise, place] of listAt(TOP, written, 'cruises')) {
    if (cruises.length) await pause?.();
    if (!cruise.deletedAt) cruises.push(readCruise(cruise, place, reading));
  }
  if (head.kind === 'cruise' && cruises.length !== 1) {
    throw new Fault('files.faults.notOneCruise', { count: cruises.length });
  }

  const contents = contentsFrom((type) =>
    type === 'port' ? [...ownPorts.values()] : cruises.flatMap((cruise): AnyRecord[] => cruise[type]),
  );
  return { ...head, contents, photoNames: reading.photoNames };
}
