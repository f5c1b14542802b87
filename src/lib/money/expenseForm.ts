import { type Checked, checkRecord } from '../records/check';
import type { Expense, RecordFields } from '../records/types';
import type { Day } from '../time/days';
import { type Moment, dayAt } from '../time/zones';
import { scheduleOf } from '../voyage/schedule';
import type { Voyage } from '../voyage/voyage';
import { phaseAt, whereaboutsAt } from '../voyage/whereabouts';
import { readTypedAmount } from './typedAmount';

export interface ExpenseForm extends Pick<
  Expense,
  'id' | 'cruiseId' | 'date' | 'category' | 'currency' | 'note'
> {
  /** As typed. */
  amount: string;
  /** A phone's decimal keypad has no minus. */
  isRefund: boolean;
}

/** Today before the cruise, the ship's date aboard, and the last day afterwards. */
export function likelyExpenseDay(voyage: Voyage, { now, phoneZone }: Moment): Day {
  const schedule = scheduleOf(voyage, phoneZone);
  if (phaseAt(schedule, now) === 'underWay') return whereaboutsAt(schedule, now).date;
  const [today, { endDate }] = [dayAt(now, phoneZone), voyage.cruise];
  return today < endDate ? today : endDate;
}

export function checkExpenseForm(
  { isRefund, ...form }: ExpenseForm,
  decimalMark: string,
): Checked<RecordFields<'expense'>> {
  const { amount = '0', fault } = readTypedAmount(form.amount, form.currency, decimalMark);
  const checked = checkRecord('expense', {
    ...form,
    amount: isRefund && Number(amount) > 0 ? `-${amount}` : amount,
  });
  return fault ? { faults: { ...checked.faults, amount: fault } } : checked;
}
