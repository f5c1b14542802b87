import type { Excursion, JournalEntry } from '../records/types';
import { dayOf } from '../time/days';
import { moveEntry, moveExcursion } from '../voyage/moveDates';
import type { StopFields } from './stopDraft';

interface Children {
  excursion: Excursion[];
  entry: JournalEntry[];
}

/** What moves with a stop's date. An entry written ahead of the stay, or looking back on it, keeps its own. */
export function movedAlong(from: StopFields, days: number, { excursion, entry }: Children): Children {
  const lastDay = dayOf(from.departure ?? from.dayDate);
  return {
    excursion: excursion.map((each) => moveExcursion(each, days)),
    entry: entry
      .filter(({ dayDate }) => dayDate >= from.dayDate && dayDate <= lastDay)
      .map((each) => moveEntry(each, days)),
  };
}
