import * as z from 'zod';

import { dayField, requiredLineField, wallTimeField } from '../records/fields';
import { MAX_CRUISE_NIGHTS } from '../records/schemas';
import { dayOf, daysBetween } from '../time/days';

// What the app and the server agree on for `POST /extract`.

export const MAX_BOOKING_LENGTH = 20_000;
export const EXTRACT_TIMEOUT_MS = 15_000;
export const DEFAULT_EXTRACT_PORT = 8787;
const MAX_STOPS = 1000;

const bookedStopSchema = z
  .object({
    dayDate: dayField,
    kind: z.enum(['port', 'sea']),
    /** As the confirmation writes it. Null on a sea day. */
    portName: requiredLineField.nullable(),
    arrival: wallTimeField.nullable(),
    departure: wallTimeField.nullable(),
  })
  .refine(({ kind, portName }) => kind === 'sea' || portName !== null)
  .refine(({ dayDate, arrival }) => arrival === null || dayOf(arrival) === dayDate)
  .refine(({ dayDate, arrival, departure }) => departure === null || departure >= (arrival ?? dayDate));

export const bookingSchema = z
  .object({
    cruiseLine: requiredLineField.nullable(),
    ship: requiredLineField,
    cabin: requiredLineField.nullable(),
    startDate: dayField,
    endDate: dayField,
    stops: z.array(bookedStopSchema).max(MAX_STOPS),
  })
  .refine(
    ({ startDate, endDate }) => endDate >= startDate && daysBetween(startDate, endDate) <= MAX_CRUISE_NIGHTS,
  )
  .refine(({ startDate, endDate, stops }) =>
    stops.every(({ dayDate }) => dayDate >= startDate && dayDate <= endDate),
  );

export type Booking = z.infer<typeof bookingSchema>;
export type BookedStop = Booking['stops'][number];

/** Counts an emoji as one character, as the user would. */
export function bookingLength(text: string): number {
  return [...text].length;
}
