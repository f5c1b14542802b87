import type { Wording } from '../../i18n/wording';
import { dayOfCruise } from '../../lib/journal/journalRows';
import { stopById } from '../../lib/journal/placement';
import type { Day } from '../../lib/time/days';
import type { Voyage } from '../../lib/voyage/voyage';

/** "Day 3 · Naples", or as much of it as applies. */
export function placeTitle(
  { t, stopName }: Wording,
  voyage: Voyage,
  day: Day,
  stopId: string | null,
): string {
  const number = dayOfCruise(voyage.cruise, day);
  const stop = stopById(voyage, stopId);
  const outside = day < voyage.cruise.startDate ? 'journal.beforeCruise' : 'journal.afterCruise';
  const when = number === null ? t(outside) : t('journal.dayNumber', { day: number });
  return stop ? `${when} · ${stopName(stop)}` : when;
}
