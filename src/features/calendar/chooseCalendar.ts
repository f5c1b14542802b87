import type { WritableCalendar } from '../../services/calendar/calendar';
import { deviceCalendar } from '../../services/calendar/deviceCalendar';
import { currentWording } from '../../store/device';
import { type Choice, explainDenied, showMessage } from '../../ui/sheets/questions';

/** Asks for permission on first use. Where there is no calendar to write to, it says why and gives none. */
export async function usableCalendars(): Promise<WritableCalendar[]> {
  const { t } = currentWording();
  if (!deviceCalendar) {
    await showMessage({ title: t('calendar.title'), message: t('calendar.needsPhone') });
    return [];
  }
  if (!(await deviceCalendar.mayUse(true))) {
    await explainDenied({ title: t('calendar.deniedTitle'), message: t('calendar.denied') });
    return [];
  }
  const calendars = await deviceCalendar.list();
  if (!calendars.length)
    await showMessage({ title: t('calendar.title'), message: t('calendar.noneWritable') });
  return calendars;
}

export function calendarChoice(calendar: WritableCalendar): Choice<WritableCalendar> {
  const { title, account } = calendar;
  return { value: calendar, label: title, detail: account === title ? undefined : account };
}
