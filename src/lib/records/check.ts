import { Fault } from '../fault';
import { recordSchemas } from './schemas';
import type { RecordFields, RecordInput, RecordType } from './types';

/** Translation keys by field name. */
export type FieldFaults = Partial<Record<string, string>>;

export type Checked<T> = { value: T; faults?: never } | { value?: never; faults: FieldFaults };

/** Checks a record as the write path will, and gives the first fault of each field. */
export function checkRecord<T extends RecordType>(type: T, input: RecordInput<T>): Checked<RecordFields<T>> {
  const result = recordSchemas[type].safeParse(input);
  if (result.success) return { value: result.data as RecordFields<T> };
  const faults: FieldFaults = {};
  for (const { path, message } of result.error.issues) {
    faults[String(path[0])] ??= message.startsWith('faults.') ? message : 'faults.invalid';
  }
  return { faults };
}

export function requireValid<T extends RecordType>(type: T, input: RecordInput<T>): RecordFields<T> {
  const checked = checkRecord(type, input);
  if (!checked.faults) return checked.value;
  const [field = '', key = 'faults.invalid'] = Object.entries(checked.faults)[0] ?? [];
  throw new Fault(key, { field: `${type}.${field}` });
}
