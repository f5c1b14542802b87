import { millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit/function';

import { nightsOf } from '../../lib/voyage/voyage';
import type { Dial } from '../../lib/widgets/face';
import type { Standing } from '../../lib/widgets/standing';
import type { Phrases } from './phrases';

export const ANCHOR_DIAL: Dial = { value: '', unit: '', shortUnit: '', spoken: '' };

/** Equal standings get the very same object, which the feed then stores once. */
export function dialWriter({ t, word, number, roundedStay, locale }: Phrases): (standing: Standing) => Dial {
  const daysUnit = memoize((count: number) => t('widgets.daysUnit', { count }));
  const countdown = memoize((days: number): Dial => {
    if (days === 0) return { ...ANCHOR_DIAL, value: word('common.today'), spoken: word('common.today') };
    const [value, unit] = [days < 1000 ? String(days) : number(days), daysUnit(Math.min(days, 2))];
    return { value, unit, shortUnit: unit, spoken: `${value} ${unit}` };
  });

  const stay = memoize((minutes: number): Dial => {
    const hours = Math.max(1, Math.round(minutes / 30)) / 2;
    return {
      value: roundedStay(minutes),
      unit: word('widgets.inPortUnit'),
      shortUnit: word('widgets.portUnit'),
      spoken: t('widgets.spokenHours', {
        count: hours,
        hours: String(hours).replace('.', locale.decimalMark),
      }),
    };
  });

  const dayAmong = memoize((days: number) => {
    const unit = t('widgets.ofDays', { days });
    // The panel's first line already says "Day 5 of 8".
    return memoize((day: number): Dial => ({ value: String(day), unit, shortUnit: unit, spoken: '' }));
  });

  return (standing) => {
    if (standing.kind === 'none') return ANCHOR_DIAL;
    if (standing.kind === 'countdown') return countdown(standing.days);
    const { state, call, dayOfCruise } = standing.whereabouts;
    if (state === 'boarding') return countdown(0);
    if (call && call.arrival !== null && call.departure !== null) {
      return stay((call.departure - call.arrival) / millisecondsInMinute);
    }
    return dayAmong(nightsOf(standing.schedule.voyage.cruise) + 1)(dayOfCruise);
  };
}
