import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Excursion } from '../../lib/records/types';
import { type WallTime, dayOf } from '../../lib/time/days';
import { useWording } from '../../store/device';
import { ActionButton } from '../../ui/ActionButton';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { SectionTitle } from '../../ui/SectionTitle';
import { ExcursionExpense } from '../expenses/ExcursionExpense';

export function ExcursionList({
  stopId,
  excursions,
}: {
  stopId: string;
  excursions: readonly Excursion[];
}): ReactElement {
  const { t, day, clock, money } = useWording();
  const navigation = useNavigation();
  const open = (excursionId?: string): void =>
    navigation.navigate('ExcursionEditor', { stopId, excursionId });
  const days = new Set(excursions.flatMap(({ startTime }) => (startTime ? dayOf(startTime) : [])));
  const when = (time: WallTime): string =>
    days.size > 1 ? `${day(time, 'weekday')} ${clock(time)}` : clock(time);
  return (
    <>
      <SectionTitle title={t('stops.excursions')} />
      {excursions.map((excursion) => {
        const { id, title, startTime, cost, currency, notes } = excursion;
        const facts = [startTime && when(startTime), cost && currency && money(cost, currency)]
          .filter(Boolean)
          .join(' · ');
        return (
          <Panel key={id} flush>
            <ListRow
              icon="hiking"
              title={title}
              detail={[facts, notes].filter(Boolean).join('\n')}
              onPress={() => open(id)}
            />
            <ExcursionExpense excursion={excursion} />
          </Panel>
        );
      })}
      <ActionButton look="outlined" icon="add" label={t('stops.addExcursion')} onPress={open} />
    </>
  );
}
