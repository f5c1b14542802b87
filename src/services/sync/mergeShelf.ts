import { partition } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { Shelf } from '../../lib/sync/fileNames';
import { merge } from '../../lib/sync/merge';
import { type Held, type KnownFile, type News, standingsAfter, tagged } from '../../lib/sync/shelfFiles';
import { type TextDigest, reviseJoinedNotes, revised } from '../../lib/sync/texts';
import { type Version, type Versions, keyOf, livingOf } from '../../lib/sync/versions';
import type { Database } from '../db/database';
import type { Change } from '../logbook/change';
import {
  forgetFiles,
  noteClearedPhotos,
  readKnownFiles,
  saveKnownFiles,
  setPhotosDue,
  takeClearedPhotos,
} from './ledger';
import { receivedChange } from './receivedChange';
import { forgetVersions, readOwnPortsInUse, readShelf, saveStates } from './shelfStore';
import type { SyncParts } from './transfers';

interface MergedShelf {
  held: Held[];
  files: KnownFile[];
}

const versionsOf = (held: readonly Held[]): Version[] => held.map(({ version }) => version);
const cruiseAmong = (held: readonly Held[]): Version | undefined =>
  versionsOf(held).find(({ type }) => type === 'cruise');

/** Such a tombstone is never sent, since the cruise's own stands for it. */
function wentWith(cruise: Version | undefined, { version, pending }: Held): boolean {
  return (
    pending &&
    cruise?.fields === null &&
    version.stamp === cruise.stamp &&
    !['cruise', 'port'].includes(version.type)
  );
}

function concernsPhotos({ type, fields }: Version): boolean {
  return type === 'photo' || (type === 'cruise' && !fields);
}

/** Turns what was written here into a version that no cloud file holds yet. */
async function sealed(held: Held, digestOf: TextDigest): Promise<Held> {
  if (!held.pending) return held;
  return { ...held, changeTag: null, version: await revised({ ...held.version, repairs: 0 }, digestOf) };
}

/** Photos that came back after this device cleared their files are sent again, so that others offer the files. */
async function askingForPhotos(db: Database, held: readonly Held[]): Promise<Held[]> {
  const ids = livingOf(versionsOf(held), 'photo').map(({ id }) => id);
  const wanted = new Set((await takeClearedPhotos(db, ids)).map((id) => keyOf({ type: 'photo', id })));
  return held.map((each) => (wanted.has(keyOf(each.version)) ? { ...each, changeTag: null } : each));
}

/** A cruise that comes back regains only what some device still holds, so its other photo files must go. */
async function forgetImplied(db: Database, tombstones: readonly Version[], state: Versions): Promise<void> {
  await forgetVersions(db, 'tombstones', tombstones);
  const photos = tombstones.filter((version) => version.type === 'photo' && !state.has(keyOf(version)));
  await noteClearedPhotos(
    db,
    photos.map(({ id }) => id),
  );
}

async function planMerge(
  parts: SyncParts,
  db: Database,
  shelf: Shelf,
  news: News,
): Promise<[Change, MergedShelf]> {
  const digestOf: TextDigest = (text) => parts.digest(new TextEncoder().encode(text));
  const incoming = news.arrivals.flatMap(({ records }) => records);
  const stored = await readShelf(db, shelf, incoming);
  const cruiseBefore = cruiseAmong(stored);
  const [implied, others] = partition(stored, (each) => wentWith(cruiseBefore, each));
  const own = await Promise.all(others.map((each) => sealed(each, digestOf)));
  const before = new Map(own.map((each) => [keyOf(each.version), each]));

  const state = merge([...versionsOf(own), ...incoming], shelf === null ? await readOwnPortsInUse(db) : []);
  await reviseJoinedNotes(state, digestOf);
  const files = standingsAfter(await readKnownFiles(db, shelf), news, own, state, parts.clock());
  const held = await askingForPhotos(db, tagged(shelf, state, before, news, files));
  const changed = held.filter((each) => !isEqual(each, before.get(keyOf(each.version))));
  const cruise = cruiseAmong(held);
  const goneWithCruise = versionsOf(own)
    .filter((version) => !state.has(keyOf(version)))
    .map((version) => ({ ...version, stamp: cruise!.stamp, fields: null }));

  await saveStates(db, shelf, changed);
  await forgetVersions(db, 'sync_state', [...versionsOf(implied), ...goneWithCruise]);
  const lapsed = cruise?.stamp === cruiseBefore?.stamp ? [] : versionsOf(implied);
  await forgetImplied(db, lapsed, state);
  await forgetFiles(db, news.vanished);
  await saveKnownFiles(db, shelf, files);
  const unsent = held.filter(({ changeTag }) => !changeTag);
  if (
    shelf !== null &&
    [...incoming, ...lapsed, ...versionsOf([...changed, ...unsent])].some(concernsPhotos)
  ) {
    await setPhotosDue(db, shelf, true);
  }

  const different = versionsOf(changed).filter((version) => {
    const old = before.get(keyOf(version))?.version;
    return version.stamp !== old?.stamp || !isEqual(version.fields, old.fields);
  });
  return [await receivedChange(db, shelf, [...different, ...goneWithCruise], parts.mintId), { held, files }];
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
