import { partition } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import { photoPath } from '../../lib/records/photoPaths';
import { type StoredRecords, recordTypes } from '../../lib/records/types';
import { revised } from '../../lib/sync/entryTexts';
import type { Shelf } from '../../lib/sync/fileNames';
import { merge } from '../../lib/sync/merge';
import type { RecordsFile } from '../../lib/sync/recordsFile';
import type { KnownFile } from '../../lib/sync/shelfFiles';
import {
  type Version,
  type Versions,
  isLiving,
  isSameVersion,
  keyOf,
  livingOf,
} from '../../lib/sync/versions';
import type { Database } from '../db/database';
import { selectByIds } from '../db/records';
import type { Change } from '../logbook/change';
import { forgetFiles, readKnownFiles, saveKnownFiles, setPhotosDue, takeClearedPhotos } from './ledger';
import { type Held, forgetVersions, readOwnPortsInUse, readShelf, saveStates } from './shelfStore';
import type { SyncParts } from './transfers';

export type Arrival = RecordsFile & { name: string };

/** What has changed in the cloud for one shelf. */
export interface News {
  arrivals: readonly Arrival[];
  /** Known files that are no longer listed. What only they held is sent again. */
  vanished: readonly string[];
}

export interface MergedShelf {
  held: Held[];
  files: KnownFile[];
}

/** Turns what was written here into a version that no cloud file holds yet. */
async function sealed({ digest }: SyncParts, held: Held): Promise<Held> {
  if (!held.pending) return held;
  const version = { ...held.version, repairs: 0 };
  const digestOf = (text: string): Promise<string> => digest(new TextEncoder().encode(text));
  return {
    ...held,
    changeTag: null,
    version: version.type === 'entry' ? await revised(version, digestOf) : version,
  };
}

function standingsAfter(
  known: readonly KnownFile[],
  { arrivals, vanished }: News,
  own: readonly Held[],
  state: Versions,
  mergedAt: number,
): KnownFile[] {
  const isDeleted = (version: Version): boolean => isLiving(version) && !isLiving(state.get(keyOf(version)));
  const anyDeleted = own.some(({ version, pending }) => isDeleted(version) || (pending && !version.fields));
  const replaced = new Set(arrivals.flatMap(({ replaces }) => replaces));
  const judged = (file: KnownFile, spoiled: boolean): KnownFile => ({
    ...file,
    standing: replaced.has(file.name)
      ? 'replaced'
      : spoiled && file.standing === 'current'
        ? 'spoiled'
        : file.standing,
  });
  return [
    ...known.filter(({ name }) => !vanished.includes(name)).map((file) => judged(file, anyDeleted)),
    ...arrivals.map(({ name, records }) =>
      judged({ name, standing: 'current', mergedAt }, records.some(isDeleted)),
    ),
  ];
}

/** Finds, for each merged version, a file that holds it and is to stay. */
function tagged(
  shelf: Shelf,
  state: Versions,
  own: Map<string, Held>,
  { arrivals }: News,
  files: KnownFile[],
): Held[] {
  const staying = new Set(files.filter(({ standing }) => standing !== 'replaced').map(({ name }) => name));
  const holders = new Map<string, string>();
  for (const { name, records } of arrivals.filter((arrival) => staying.has(arrival.name))) {
    for (const version of records) {
      if (isSameVersion(version, state.get(keyOf(version)))) holders.set(keyOf(version), name);
    }
  }
  return [...state].map(([key, version]) => {
    const before = own.get(key);
    const kept = before && isSameVersion(version, before.version) ? before.changeTag : null;
    const isGuest = shelf !== null && version.type === 'port';
    const changeTag = isGuest || (kept && staying.has(kept)) ? kept : (holders.get(key) ?? null);
    return { version, changeTag, pending: false };
  });
}

async function changeFor(
  { newId }: SyncParts,
  db: Database,
  shelf: Shelf,
  versions: Version[],
): Promise<Change> {
  const photos = await selectByIds(
    db,
    'photo',
    livingOf(versions, 'photo').map(({ id }) => id),
  );
  const places = new Map(photos.map(({ id, localUri }) => [id, localUri]));
  const records = recordTypes.map((type) => [
    type,
    livingOf(versions, type).map(({ id, fields, stamp }) => ({
      ...fields,
      ...(type === 'photo' && { localUri: places.get(id) ?? photoPath(newId()) }),
      updatedAt: stamp,
    })),
  ]);
  const tombstones = versions
    .filter(({ fields }) => !fields)
    .map(({ type, id, stamp }) => ({
      recordType: type,
      recordId: id,
      cruiseId: type === 'port' ? null : shelf,
      deletedAt: stamp,
    }));
  return { received: { records: Object.fromEntries(records) as StoredRecords, tombstones } };
}

async function planMerge(
  parts: SyncParts,
  db: Database,
  shelf: Shelf,
  news: News,
): Promise<[Change, MergedShelf]> {
  const incoming = news.arrivals.flatMap(({ records }) => records);
  const stored = await readShelf(db, shelf, incoming);
  const cruiseKey = keyOf({ type: 'cruise', id: shelf ?? '' });
  const cruise = stored.find(({ version }) => keyOf(version) === cruiseKey)?.version;
  // Tombstones of what went with a cruise stay here: the cruise's own stands for them.
  const [implied, others] = partition(
    stored,
    ({ version, pending }) =>
      pending &&
      !cruise?.fields &&
      version !== cruise &&
      version.type !== 'port' &&
      version.stamp === cruise?.stamp,
  );
  const own = await Promise.all(others.map((held) => sealed(parts, held)));
  const before = new Map(own.map((held) => [keyOf(held.version), held]));

  const state = merge(
    [...own.map(({ version }) => version), ...incoming],
    shelf === null ? await readOwnPortsInUse(db) : [],
  );
  const files = standingsAfter(await readKnownFiles(db, shelf), news, own, state, parts.clock());
  const held = tagged(shelf, state, before, news, files);

  // Sending a photo's record makes the others offer its file again.
  const wanted = await takeClearedPhotos(
    db,
    livingOf(state.values(), 'photo').map(({ id }) => id),
  );
  for (const each of held)
    if (each.version.type === 'photo' && wanted.includes(each.version.id)) each.changeTag = null;

  const changed = held.filter((each) => !isEqual(each, before.get(keyOf(each.version))));
  const dropped = own.map(({ version }) => version).filter((version) => !state.has(keyOf(version)));
  const impliedVersions = implied.map(({ version }) => version);
  await saveStates(db, shelf, changed);
  await forgetVersions(db, 'sync_state', [...impliedVersions, ...dropped]);
  if (cruise?.stamp !== state.get(cruiseKey)?.stamp) await forgetVersions(db, 'tombstones', impliedVersions);
  await forgetFiles(db, news.vanished);
  await saveKnownFiles(db, shelf, files);
  const concerned = [
    ...incoming,
    ...dropped,
    ...[...changed, ...held.filter(({ changeTag }) => !changeTag)].map(({ version }) => version),
  ];
  if (
    shelf !== null &&
    concerned.some(({ type, fields }) => type === 'photo' || (type === 'cruise' && !fields))
  ) {
    await setPhotosDue(db, shelf, true);
  }

  const different = [...state.values()].filter(({ stamp, fields, ...rest }) => {
    const old = before.get(keyOf(rest))?.version;
    return stamp !== old?.stamp || !isEqual(fields, old.fields);
  });
  const goneWithCruise = dropped.map((version) => ({
    ...version,
    stamp: state.get(cruiseKey)!.stamp,
    fields: null,
  }));
  return [await changeFor(parts, db, shelf, [...different, ...goneWithCruise]), { held, files }];
}

/** Merges this device's edits and the cloud's news for one shelf, in one transaction. */
export async function mergeShelf(
  parts: SyncParts,
  shelf: Shelf,
  news: News = { arrivals: [], vanished: [] },
): Promise<MergedShelf> {
  let merged: MergedShelf | undefined;
  await parts.logbook.write(async (db) => {
    const [change, result] = await planMerge(parts, db, shelf, news);
    merged = result;
    return change;
  }, 'sync');
  return merged!;
}
