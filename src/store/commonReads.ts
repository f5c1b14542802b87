import type { RecordType, Stored } from '../lib/records/types';
import { selectRecord } from '../services/db/records';
import { readAllVoyages, readVoyage, readVoyageOfStop } from '../services/logbook/voyages';
import { type Read, defineRead } from './readCache';

export const VOYAGE_TYPES: readonly RecordType[] = ['cruise', 'stop', 'port'];

/** Each gives null where the record is gone. */
export const voyageRead = defineRead(VOYAGE_TYPES, readVoyage);
export const voyageOfStopRead = defineRead(VOYAGE_TYPES, readVoyageOfStop);

export const allVoyagesRead = defineRead(VOYAGE_TYPES, readAllVoyages);

const anyRecordRead = defineRead(
  ['port', 'cruise', 'stop', 'excursion', 'entry', 'photo', 'expense'],
  selectRecord,
);

/** Gives null without an id too, as an editor for a new record has none. */
export function recordRead<T extends RecordType>(type: T, id: string | undefined): Read<Stored<T> | null> {
  return anyRecordRead(type, id ?? '') as Read<Stored<T> | null>;
}
