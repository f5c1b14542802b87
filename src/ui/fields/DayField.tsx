import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { type Day, localNoon } from '../../lib/time/days';
import { useWording } from '../../store/device';
import { pickDate } from '../platform/pickDate';
import type { FieldProps } from './FieldFrame';
import { PickField } from './PickField';

export interface DayFieldProps extends FieldProps {
  /** Empty until a day is chosen. */
  value: Day;
  onChange: (day: Day) => void;
  /** Where the picker opens while the field is empty. */
  near?: Day;
}

/** Opens the system's date picker. */
export function DayField({ value, onChange, near, ...frame }: DayFieldProps): ReactElement {
  const { t, day } = useWording();
  async function pick(): Promise<void> {
    const opensAt = value || near;
    const picked = await pickDate(frame.label, opensAt ? localNoon(opensAt) : new Date());
    if (picked) onChange(format(picked, 'yyyy-MM-dd'));
  }
  return (
    <PickField
      {...frame}
      icon="event"
      value={value ? day(value) : null}
      placeholder={t('common.chooseDate')}
      onPress={pick}
    />
  );
}
