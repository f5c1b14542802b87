import { useMemo, useState } from 'react';

import { useRead } from '../../hooks/useRead';
import { FIRST_DAY } from '../../lib/records/fields';
import { daysInPlay } from '../../lib/time/zones';
import { type ShelfItem, completedShelf, upcomingShelf } from '../../lib/voyage/shelves';
import { useMoment } from '../../store/device';
import { pastCruisesRead, shelfRead } from '../../store/logbookReads';

export type ShelfName = 'upcoming' | 'completed';

export interface Shelf {
  name: ShelfName;
  choose: (name: ShelfName) => void;
  /** Missing while they load. */
  items?: ShelfItem[];
  hasCruises: boolean;
  hasSamples: boolean;
}

/** The Logbook's list. It opens on Completed where nothing is coming, and reads past cruises only then. */
export function useShelf(): Shelf | undefined {
  const moment = useMoment();
  const [chosen, choose] = useState<ShelfName>();
  const { first } = daysInPlay(moment.now);
  const shelf = useRead(shelfRead(first), { keepPrevious: true });
  const upcoming = useMemo(() => shelf && upcomingShelf(shelf.voyages, moment), [shelf, moment]);
  const name = chosen ?? (upcoming?.length === 0 ? 'completed' : 'upcoming');
  const past = useRead(pastCruisesRead(name === 'completed' ? first : FIRST_DAY));
  const items = useMemo(
    () => (name === 'upcoming' ? upcoming : shelf && past && completedShelf(past, shelf.voyages, moment)),
    [name, upcoming, shelf, past, moment],
  );
  return shelf && { name, choose, items, hasCruises: shelf.hasCruises, hasSamples: shelf.hasSamples };
}
