import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import type { WritableCalendar } from '../../services/calendar/calendar';
import { deviceCalendar } from '../../services/calendar/deviceCalendar';
import { useWording } from '../../store/device';
import { usePreferences } from '../../store/preferences';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { SectionTitle } from '../../ui/SectionTitle';
import { askToChoose } from '../../ui/sheets/questions';
import { attempt } from '../../ui/toasts';
import { calendarChoice, usableCalendars } from './chooseCalendar';

/** Undefined where none is set, or it is gone. Looking it up never asks for permission. */
function useDefaultCalendar(): WritableCalendar | undefined {
  const defaultId = usePreferences(({ defaultCalendarId }) => defaultCalendarId);
  const [calendars, setCalendars] = useState<WritableCalendar[]>([]);
  useFocusEffect(
    useCallback(() => {
      if (defaultId)
        void attempt(async () =>
          setCalendars((await deviceCalendar?.mayUse(false)) ? await deviceCalendar!.list() : []),
        );
    }, [defaultId]),
  );
  return calendars.find(({ id }) => id === defaultId);
}

export function CalendarSettings(): ReactElement {
  const { t } = useWording();
  const current = useDefaultCalendar();

  async function chooseDefault(): Promise<void> {
    const calendars = await usableCalendars();
    if (!calendars.length) return;
    const chosen = await askToChoose<WritableCalendar | 'ask'>({
      title: t('calendar.default'),
      choices: [
        { value: 'ask', label: t('calendar.askEachTime'), selected: !current },
        ...calendars.map((calendar) => ({
          ...calendarChoice(calendar),
          selected: calendar.id === current?.id,
        })),
      ],
    });
    if (chosen) usePreferences.setState({ defaultCalendarId: chosen === 'ask' ? null : chosen.id });
  }

  return (
    <>
      <SectionTitle title={t('calendar.title')} />
      <Panel flush>
        <ListRow
          icon="event"
          title={t('calendar.default')}
          detail={deviceCalendar ? (current?.title ?? t('calendar.askEachTime')) : t('calendar.needsPhone')}
          onPress={deviceCalendar ? () => attempt(chooseDefault) : undefined}
        />
      </Panel>
    </>
  );
}
