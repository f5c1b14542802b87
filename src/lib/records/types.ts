import type * as z from 'zod';

import { recordSchemas } from './schemas';

export type RecordType = keyof typeof recordSchemas;
export const recordTypes = Object.keys(recordSchemas) as RecordType[];

/** An ISO instant with milliseconds. Stamps compare as strings. */
export type Stamp = string;

/** What a caller hands to the write path: fields with defaults may be left out. */
export type RecordInput<T extends RecordType> = z.input<(typeof recordSchemas)[T]>;
/** A record's checked fields, without its stamp. */
export type RecordFields<T extends RecordType> = z.output<(typeof recordSchemas)[T]>;
export type Stored<T extends RecordType> = RecordFields<T> & { updatedAt: Stamp };

export type RecordInputs = { [T in RecordType]?: readonly RecordInput<T>[] };
export type StoredRecords = { [T in RecordType]?: readonly Stored<T>[] };
export type RecordIds = { [T in RecordType]?: readonly string[] };

export type Cruise = Stored<'cruise'>;
export type Stop = Stored<'stop'>;
export type Excursion = Stored<'excursion'>;
export type JournalEntry = Stored<'entry'>;
export type Photo = Stored<'photo'>;
export type Expense = Stored<'expense'>;

/** A port of the catalogue or the user's own. Only the catalogue knows German names. */
export type Port = RecordFields<'port'> & { nameDe?: string };

/** All that is left of a deleted record. */
export interface Tombstone {
  recordType: RecordType;
  recordId: string;
  cruiseId: string | null;
  deletedAt: Stamp;
}

/** The cruise that a record belongs to. Own ports belong to none. */
export function cruiseIdOf(type: RecordType, record: { id: string; cruiseId?: string }): string | null {
  return type === 'cruise' ? record.id : (record.cruiseId ?? null);
}
