import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from '../time/zones';
import type { Shelf } from './fileNames';
import type { RecordsFile } from './recordsFile';
import { type Version, type Versions, isLiving, isSameVersion, keyOf } from './versions';

/** A cloud file of records that this device has written or merged. */
export interface KnownFile {
  name: string;
  /** A spoiled file may hold deleted content. A replaced one only waits to be removed. */
  standing: 'current' | 'spoiled' | 'replaced';
  mergedAt: Instant;
}

/** A record or tombstone of this device, with its sync state. */
export interface Held {
  version: Version;
  /** Written here since sync last looked. */
  pending: boolean;
  /** The cloud file that holds this version. */
  changeTag: string | null;
}

export type Arrival = RecordsFile & { name: string };

/** What has changed in the cloud for one shelf. */
export interface News {
  arrivals: readonly Arrival[];
  /** Known files that are no longer listed. What only they held is sent again. */
  vanished: readonly string[];
}

const MAX_FILES_PER_SHELF = 16;

/**
 * Whether to put one whole file in place of a shelf's files: at once after a deletion, when edits
 * have piled up, and a day after the last edit, which clears earlier wordings out of the cloud.
 */
export function needsRewriting(files: readonly KnownFile[], now: Instant): boolean {
  const inUse = files.filter(({ standing }) => standing !== 'replaced');
  return (
    inUse.some(({ standing }) => standing === 'spoiled') ||
    inUse.length > MAX_FILES_PER_SHELF ||
    (inUse.length > 1 && inUse.every(({ mergedAt }) => Math.abs(now - mergedAt) > millisecondsInDay))
  );
}

/** A shelf's files once the news has been merged with this device's `own` versions into `state`. */
export function standingsAfter(
  known: readonly KnownFile[],
  { arrivals, vanished }: News,
  own: readonly Held[],
  state: Versions,
  mergedAt: Instant,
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
export function tagged(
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
    // A port only visits a cruise's files. The shelf of ports answers for it.
    const isGuest = shelf !== null && version.type === 'port';
    const changeTag = isGuest || (kept && staying.has(kept)) ? kept : (holders.get(key) ?? null);
    return { version, changeTag, pending: false };
  });
}
