import { type Amount, fromMinorUnits, toMinorUnits } from '../lib/money/amounts';
import type { Locale } from './locale';

export interface NumberWording {
  /** A whole number: "1,200". */
  number(value: number): string;
  /** "1,087.50 EUR", and "100 EUR" where the amount is whole. */
  money(amount: Amount, currency: string): string;
  /** As a field shows it for editing: "1087.50", with no thousands marks. */
  typedAmount(amount: Amount, currency: string): string;
}

// Amounts are exact decimal strings, which Intl.NumberFormat on Hermes would round through a float.
export function numberWording({ decimalMark, groupMark }: Locale): NumberWording {
  const grouped = (whole: string): string => whole.replace(/\B(?=(\d{3})+$)/g, groupMark);
  const parts = (amount: Amount, currency: string): [whole: string, decimals: string] => {
    const [whole = '', fraction = ''] = fromMinorUnits(toMinorUnits(amount, currency), currency).split('.');
    return [whole, /[1-9]/.test(fraction) ? `${decimalMark}${fraction}` : ''];
  };

  return {
    number: (value) => grouped(String(Math.round(value))),
    money(amount, currency) {
      const [whole, decimals] = parts(amount, currency);
      return `${grouped(whole)}${decimals} ${currency}`;
    },
    typedAmount: (amount, currency) => parts(amount, currency).join(''),
  };
}
