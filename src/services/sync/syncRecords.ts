import { groupBy } from 'es-toolkit/array';

import { Fault } from '../../lib/fault';
import { RECORDS_GROUP, type Shelf, recordsFileName, shelfIn } from '../../lib/sync/fileNames';
import { decodeRecordsFile, encodeRecordsFile } from '../../lib/sync/recordsFile';
import { type Arrival, type KnownFile, needsRewriting } from '../../lib/sync/shelfFiles';
import { keyOf, withParents } from '../../lib/sync/versions';
import { inTransaction } from '../db/database';
import type { CloudFile } from './cloud';
import { forgetFiles, readKnownFiles, readUnsentShelves, saveKnownFiles } from './ledger';
import { mergeShelf } from './mergeShelf';
import { setChangeTag } from './shelfStore';
import { type Round, carryingOn, confirmStored, download, isFull } from './transfers';

/** One shelf as the cloud lists it and as this device knows it. */
interface ShelfView {
  shelf: Shelf;
  /** Copies by name. */
  listed: Record<string, CloudFile[]>;
  known: KnownFile[];
  unsent: boolean;
}

async function survey({ cloud, logbook }: Round): Promise<ShelfView[]> {
  const listed = await cloud.list(RECORDS_GROUP);
  const views = new Map<Shelf, ShelfView>();
  const viewOf = (shelf: Shelf): ShelfView => {
    if (!views.has(shelf)) views.set(shelf, { shelf, listed: {}, known: [], unsent: false });
    return views.get(shelf)!;
  };
  // Ports first, or each cruise that brings one would send it back.
  viewOf(null);
  for (const shelf of await logbook.read(readUnsentShelves)) viewOf(shelf).unsent = true;
  for (const file of await logbook.read(readKnownFiles)) viewOf(file.shelf).known.push(file);
  for (const [name, copies] of Object.entries(groupBy(listed, (file) => file.name))) {
    const shelf = shelfIn(name);
    if (shelf !== undefined) viewOf(shelf).listed[name] = copies;
  }
  return [...views.values()];
}

async function receive(round: Round, view: ShelfView): Promise<void> {
  const knownNames = view.known.map(({ name }) => name);
  const arrivals: Arrival[] = [];
  let awaited = false;
  for (const [name, copies] of Object.entries(view.listed)) {
    if (knownNames.includes(name)) continue;
    await carryingOn(round, async () => {
      const bytes = await download(round, copies);
      if (bytes) arrivals.push({ name, ...decodeRecordsFile(bytes, view.shelf) });
      else awaited = true;
    });
  }
  // A file that is on its way probably replaces those that vanished.
  const vanished = awaited ? [] : knownNames.filter((name) => !view.listed[name]);
  if (!arrivals.length && !vanished.length) return;
  const { held, files } = await mergeShelf(round, view.shelf, { arrivals, vanished }).catch(
    (cause: unknown) => {
      // The write path refused the records, as when a file reuses another cruise's ids.
      throw cause instanceof Fault ? new Fault('sync.faults.unreadable', {}, { cause }) : cause;
    },
  );
  view.known = files;
  view.unsent = held.some(({ changeTag }) => !changeTag);
}

async function send(round: Round, view: ShelfView): Promise<void> {
  const { shelf } = view;
  const { held, files } = await mergeShelf(round, shelf);
  const whole = needsRewriting(files, round.clock());
  const versions = held
    .filter(({ version, changeTag }) => (whole || !changeTag) && (shelf === null || version.type !== 'port'))
    .map(({ version }) => version);
  view.known = files;

  if (versions.length) {
    const records = withParents(versions, new Map(held.map(({ version }) => [keyOf(version), version])));
    const bytes = encodeRecordsFile(
      { replaces: whole ? files.map(({ name }) => name) : [], records },
      round.mintId(),
    );
    const name = recordsFileName(shelf, await round.digest(bytes));
    view.listed[name] = [await round.cloud.put(name, bytes)];
    view.known = [
      ...files.map((file): KnownFile => (whole ? { ...file, standing: 'replaced' } : file)),
      { name, standing: 'current', mergedAt: round.clock() },
    ];
    await round.logbook.read((db) =>
      inTransaction(db, async () => {
        await setChangeTag(db, versions, name);
        await saveKnownFiles(db, shelf, view.known);
      }),
    );
  }
  view.unsent = false;
}

/** Removes replaced files once all that replaces them is stored. False if that is not so yet. */
async function clearReplaced(round: Round, { known, listed, unsent }: ShelfView): Promise<boolean> {
  const staying = known.filter(({ standing }) => standing !== 'replaced');
  if (unsent || !staying.every(({ name }) => confirmStored(round, listed[name] ?? []))) return false;
  for (const { name } of known.filter((file) => !staying.includes(file))) {
    for (const copy of listed[name] ?? []) await round.cloud.remove(copy);
    await round.logbook.read((db) => forgetFiles(db, [name]));
  }
  return true;
}

/** Receives and sends records. Gives the shelves whose records and tombstones the cloud now holds. */
export async function syncRecords(round: Round): Promise<Set<Shelf>> {
  const stored = new Set<Shelf>();
  for (const view of await survey(round)) {
    if (round.shouldStop()) break;
    await carryingOn(round, () => receive(round, view));
    view.unsent ||= needsRewriting(view.known, round.clock());
    if (view.unsent && !isFull(round)) await carryingOn(round, () => send(round, view));
    if (await clearReplaced(round, view)) stored.add(view.shelf);
  }
  return stored;
}
