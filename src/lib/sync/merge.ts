import { groupBy } from 'es-toolkit/array';

import { fitDates } from './fitDates';
import { mergeTexts, settledIn } from './texts';
import {
  TEXT_FIELDS,
  type Version,
  type Versions,
  isLiving,
  isSameVersion,
  justAfter,
  keyOf,
  latestFirst,
  livingOf,
  parentsOf,
  portIdsOf,
  repaired,
} from './versions';

/** Every version at hand of each record, the latest first. */
type Rivals = Record<string, Version[]>;

/** Undoes a deletion by the least step, so that any real edit since then still wins. */
function bringBack(key: string, state: Versions, rivals: Rivals): void {
  const [tombstone, last] = [state.get(key), rivals[key]?.find(isLiving)];
  if (!tombstone || tombstone.fields || !last) return;
  state.set(key, { ...last, stamp: justAfter(tombstone.stamp), repairs: 0 });
}

/** Writing done after a cruise's deletion brings it back. Its tombstone stands for all that it held. */
function settleCruise(state: Versions, rivals: Rivals): void {
  const tombstone = [...state.values()].find(({ type, fields }) => type === 'cruise' && !fields);
  if (!tombstone) return;
  const contents = [...state.values()].filter(({ type, fields }) => type !== 'port' && fields);
  if (contents.some(({ stamp }) => stamp > tombstone.stamp)) bringBack(keyOf(tombstone), state, rivals);
  else for (const version of contents) state.delete(keyOf(version));
}

/** A photo or excursion newer than its owner's deletion brings the owner back. An older one goes too. */
function settleOwners(state: Versions, rivals: Rivals): void {
  const ownings = [...state.values()].flatMap((child) =>
    parentsOf(child).flatMap(({ key, owns }) => (owns ? { child, key } : [])),
  );
  for (const { child, key } of ownings) {
    if (child.stamp > state.get(key)!.stamp) bringBack(key, state, rivals);
  }
  for (const { child, key } of ownings) {
    const { fields, stamp } = state.get(key)!;
    if (!fields) state.set(keyOf(child), { type: child.type, id: child.id, stamp, fields: null });
  }
}

function unlinkFromDeleted(state: Versions): void {
  for (const [key, version] of state) {
    const broken = parentsOf(version).filter((parent) => !isLiving(state.get(parent.key)));
    if (broken.length)
      state.set(key, repaired(version, Object.fromEntries(broken.map(({ field }) => [field, null]))));
  }
}

function settleTexts(state: Versions, rivals: Rivals): Version[] {
  return [...state].flatMap(([key, version]) => {
    if (!TEXT_FIELDS[version.type]) return [];
    if (!isLiving(version)) {
      state.set(key, { ...version, settled: settledIn(rivals[key]!) });
      return [];
    }
    const { merged, secondEntries } = mergeTexts(version, rivals[key]!);
    state.set(key, merged);
    return secondEntries;
  });
}

/**
 * Merges versions of one cruise's records, or of the user's own ports, into a state that obeys the
 * logbook's rules. Each living version must come with its parents. Their order does not matter.
 */
export function merge(versions: readonly Version[], portsInUse: readonly string[] = []): Versions {
  const rivals: Rivals = groupBy(versions, keyOf);
  const state: Versions = new Map(
    Object.entries(rivals).map(([key, all]) => [key, all.sort(latestFirst)[0]!]),
  );

  settleCruise(state, rivals);
  settleOwners(state, rivals);
  unlinkFromDeleted(state);
  for (const id of [...portsInUse, ...portIdsOf(state.values())]) {
    bringBack(keyOf({ type: 'port', id }), state, rivals);
  }
  for (const cruise of livingOf(state.values(), 'cruise')) {
    for (const repair of fitDates(cruise, livingOf(state.values(), 'stop'))) state.set(keyOf(repair), repair);
  }

  const added = settleTexts(state, rivals).filter(
    (entry) => !rivals[keyOf(entry)]?.some((rival) => isSameVersion(entry, rival)),
  );
  return added.length ? merge([...versions, ...added], portsInUse) : state;
}
