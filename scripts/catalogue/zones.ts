import { find } from 'geo-tz/all';
import { tz } from 'moment-timezone';

import type { Position } from '../../src/lib/ports/distance';

/** Ships in the Ross Sea keep New Zealand's time, and those at the Peninsula the time of South America. */
const antarcticZone = ({ lon }: Position): string =>
  lon > -100 && lon < 0 ? 'Antarctica/Palmer' : 'Antarctica/McMurdo';

/** The zone at a position, if it is one of the country's. Off the coast or at a border it may not be. */
export function zoneAt(position: Position, countryCode: string): string | undefined {
  if (countryCode === 'AQ') return antarcticZone(position);
  // The boundaries give Jan Mayen the mainland's name for the same clock.
  if (countryCode === 'SJ') return 'Arctic/Longyearbyen';
  const zones = tz.zonesForCountry(countryCode) ?? [];
  return find(position.lat, position.lon).find((zone) => zones.includes(zone));
}
