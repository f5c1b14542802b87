import * as z from 'zod';

import type { Day } from '../time/days';
import { isKnownZone } from '../time/zones';

// Each message is the key of its translation, so forms and importers can show it as it is.

export const MAX_LINE_LENGTH = 200;
export const MAX_PROSE_LENGTH = 100_000;
export const FIRST_DAY = '1900-01-01';
export const LAST_DAY = '2199-12-31';

/** Drops what SQLite would not give back as it was: NUL, and the half of an emoji that a cut leaves. */
const text = z
  .string('faults.required')
  .overwrite((value) => value.replace(/([\ud800-\udbff][\udc00-\udfff])|[\0\ud800-\udfff]/g, '$1'));

export const idField = z.string('faults.id').regex(/^[\w-]{1,64}$/, 'faults.id');
export const lineField = text.trim().max(MAX_LINE_LENGTH, 'faults.lineTooLong');
export const requiredLineField = lineField.min(1, 'faults.required');
export const proseField = text.max(MAX_PROSE_LENGTH, 'faults.proseTooLong');

export const dayField = z.iso
  .date('faults.date')
  .refine((day) => day >= FIRST_DAY && day <= LAST_DAY, 'faults.dateRange');
export const wallTimeField = z.iso
  .datetime({ local: true, precision: -1, error: 'faults.time' })
  .length(16, 'faults.time');
export const stampField = z.iso.datetime({ precision: 3, error: 'faults.time' });
export const zoneField = z.string('faults.zone').refine(isKnownZone, 'faults.zone');

export const amountField = z.string('faults.amount').regex(/^-?\d{1,12}(\.\d{1,4})?$/, 'faults.amount');
export const currencyField = z.string('faults.currency').regex(/^[A-Z]{3}$/, 'faults.currency');
export const countryField = z.string('faults.country').regex(/^[A-Z]{2}$/, 'faults.country');
export const orderField = z.int().min(0).max(1_000_000);

/** Degrees, kept to about a metre so that they read back exactly. */
export function degreesField(limit: number): z.ZodNumber {
  return z
    .number('faults.position')
    .min(-limit, 'faults.position')
    .max(limit, 'faults.position')
    .overwrite((degrees) => Math.round(degrees * 1e5) / 1e5 + 0);
}

export function optional<T extends z.ZodType>(field: T): z.ZodDefault<z.ZodNullable<T>> {
  return field.nullable().default(null);
}

export function isDay(value: unknown): value is Day {
  return dayField.safeParse(value).success;
}
