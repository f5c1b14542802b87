import type { Event } from 'expo-calendar/legacy';

import type { WholeDays } from '../../lib/calendar/periods';
import { shiftDay } from '../../lib/time/days';

/** Android keeps an all-day event as UTC midnights, and it ends on the day after its last. */
export function wholeDayFields({ first, last }: WholeDays): Partial<Event> {
  return {
    startDate: new Date(first),
    endDate: new Date(shiftDay(last, 1)),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}
