import * as z from 'zod';

import { type Instant, type Zone, isKnownZone } from '../../src/lib/time/zones';

export function instantFrom(text: string): Instant {
  const isInstant = [null, -1].some(
    (precision) => z.iso.datetime({ offset: true, precision }).safeParse(text).success,
  );
  if (!isInstant)
    throw new Error(`--at needs an instant with its offset, such as 2027-05-17T10:00Z, not "${text}".`);
  return Date.parse(text);
}

export function zoneFrom(text: string): Zone {
  if (!isKnownZone(text)) throw new Error(`--zone needs a time zone such as Europe/Berlin, not "${text}".`);
  return text;
}
