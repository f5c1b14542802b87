import { type RecordLink, recordLinks } from '../records/links';
import { type RecordFields, type RecordType, cruiseIdOf, recordTypes } from '../records/types';

/** The records that a file holds, as flat lists. */
export type Contents = { [T in RecordType]: RecordFields<T>[] };

export type AnyRecord = RecordFields<RecordType>;

export function contentsFrom(listOf: (type: RecordType) => AnyRecord[]): Contents {
  return Object.fromEntries(recordTypes.map((type) => [type, listOf(type)])) as Contents;
}

interface Reference extends RecordLink {
  parentId: string;
}

const OWNER_TYPES: Partial<Record<RecordType, string>> = { stop: 'stop', entry: 'journal' };

/** The records that this one points at. Ports are not among them: a stop's port may be the catalogue's. */
export function referencesOf(type: RecordType, record: object): Reference[] {
  const fields = record as Record<string, unknown>;
  return recordLinks.flatMap((link) => {
    const parentId = fields[link.field];
    const applies =
      link.child === type && (link.field !== 'ownerId' || fields.ownerType === OWNER_TYPES[link.parent]);
    return applies && typeof parentId === 'string' ? [{ ...link, parentId }] : [];
  });
}

export function mapContents(
  contents: Contents,
  change: (records: AnyRecord[], type: RecordType) => AnyRecord[],
): Contents {
  return contentsFrom((type) => change(contents[type], type));
}

/** Each cruise with what belongs to it, in the order of `contents.cruise`. */
export function splitByCruise(contents: Contents): Contents[] {
  const cruises = new Map(contents.cruise.map(({ id }) => [id, contentsFrom(() => [])]));
  for (const type of recordTypes) {
    for (const record of contents[type]) {
      const list: AnyRecord[] | undefined = cruises.get(cruiseIdOf(type, record) ?? '')?.[type];
      list?.push(record);
    }
  }
  return [...cruises.values()];
}
