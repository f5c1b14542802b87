import { dayField, wallTimeField } from '../records/fields';
import { type WallTime, dayOf } from '../time/days';

/** The camera's wall clock from EXIF, `2027:05:17 12:05:33`. A camera whose clock was never set writes zeros. */
export function readTakenAt(exifDate: unknown): WallTime | null {
  const time = String(exifDate).replace(/^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d).*$/s, '$1-$2-$3T$4');
  return wallTimeField.safeParse(time).success && dayField.safeParse(dayOf(time)).success ? time : null;
}
