import { type Amount, decimalsOf, fitsCurrency, fromMinorUnits, toMinorUnits } from './amounts';

export type TypedAmount = { amount: Amount; fault?: never } | { amount?: never; fault: string };

const MAX_WHOLE_DIGITS = 12;
const SYMBOL_CURRENCIES: readonly [RegExp, RegExp][] = [
  [/^(€|euros?)$/i, /^EUR$/],
  [/^£$/, /^(GBP|EGP|GIP|FKP|SHP)$/],
  [/^¥$/, /^(JPY|CNY)$/],
  [/^[a-z]{0,2}\$$/i, /^(..D|MXN|ARS|CLP|COP|UYU|DOP|BRL|CUP)$/],
  [/^kr\.?$/i, /^(NOK|SEK|DKK|ISK)$/],
];
const TYPED_AMOUNT = /^(-?)([^\d.,+-]*)([+-]?)([\d.,]*\d|\d[\d.,]*?)(?:[.,]-*)?([^\d.,-]+\.?)?(-?)$/;

function namesCurrency(mark: string, currency: string): boolean {
  return (
    mark.toUpperCase() === currency ||
    SYMBOL_CURRENCIES.some(([symbol, currencies]) => symbol.test(mark) && currencies.test(currency))
  );
}

function isGrouped(digits: string, separator: string): boolean {
  return new RegExp(`^[1-9]\\d{0,2}([${separator}]\\d{2,3})*[${separator}]\\d{3}$`).test(digits);
}

/** Tells decimal marks from thousands marks, and gives a plain decimal. */
function readDigits(digits: string, currency: string, decimalMark: string): TypedAmount {
  const marks = digits.replace(/\d/g, '');
  const lastMark = marks.slice(-1);
  if (!lastMark) return { amount: digits };

  if (isGrouped(digits, lastMark)) {
    // "1.000" is a thousand or a one. Only the locale's thousands mark settles that, and only
    // where the currency has no third decimal.
    const thirdDecimal = decimalsOf(currency) >= 3;
    const meansThousands = marks.length > 1 || (lastMark !== decimalMark && !thirdDecimal);
    if (meansThousands) return { amount: digits.replace(/\D/g, '') };
    if (lastMark !== decimalMark || !thirdDecimal) return { fault: 'faults.amountAmbiguous' };
  }
  const point = digits.lastIndexOf(lastMark);
  const whole = digits.slice(0, point);
  if (marks.length > 1 && !isGrouped(whole, lastMark === ',' ? '.' : ',')) return { fault: 'faults.amount' };
  return { amount: `${whole.replace(/\D/g, '') || '0'}.${digits.slice(point + 1)}` };
}

/** Reads an amount as it is typed or pasted: "12,50", "1.087,50 €", "$1,200", "12,-", "−5". */
export function readTypedAmount(typed: string, currency: string, decimalMark: string): TypedAmount {
  const text = typed
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/[\u200b-\u200f]|[\s'’](?=\d{3}(?!\d))|^\s+|\s+(?=\D|$)/g, '')
    .replace(/([^\d.,])\s+/g, '$1')
    .replace(/^\((.*)\)$/, '-$1');
  const match = text.length <= 40 ? TYPED_AMOUNT.exec(text) : null;
  if (!match) return { fault: 'faults.amount' };

  const [, leadingSign, before, innerSign, digits = '', after, trailingSign] = match;
  const foreign = [before, after].find((mark) => mark && !namesCurrency(mark, currency));
  if (foreign)
    return { fault: /^[A-Z]{3}$|[€£¥$]/.test(foreign) ? 'faults.amountCurrency' : 'faults.amount' };

  const read = readDigits(digits, currency, decimalMark);
  if (read.amount === undefined) return read;
  if (!fitsCurrency(read.amount, currency)) return { fault: 'faults.amountDecimals' };
  if (Number(read.amount) >= 10 ** MAX_WHOLE_DIGITS) return { fault: 'faults.amountTooLarge' };
  const minor = toMinorUnits(read.amount, currency);
  const isRefund = [leadingSign, innerSign, trailingSign].includes('-');
  return { amount: fromMinorUnits(isRefund ? -minor : minor, currency) };
}
