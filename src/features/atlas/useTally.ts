import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo } from 'react';

import { type Tally, tallyLogbook } from '../../lib/summary/tally';
import type { Voyage } from '../../lib/voyage/voyage';
import { useDevice } from '../../store/device';

/** Counts move at midnights, and every zone's midnight falls on a quarter of an hour. */
const QUARTER = 15 * millisecondsInMinute;

export function useTally(voyages: readonly Voyage[]): Tally {
  const now = useDevice(({ moment }) => moment.now - (moment.now % QUARTER));
  const phoneZone = useDevice(({ moment }) => moment.phoneZone);
  return useMemo(() => tallyLogbook(voyages, { now, phoneZone }), [voyages, now, phoneZone]);
}
