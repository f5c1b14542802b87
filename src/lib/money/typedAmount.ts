import {
  type Amount,
  currencyCodes,
  decimalsOf,
  fitsCurrency,
  fromMinorUnits,
  toMinorUnits,
} from './amounts';

type TypedAmount = { amount: Amount; fault?: never } | { amount?: never; fault: string };

const MAX_WHOLE_DIGITS = 12;
const MAX_TYPED_LENGTH = 60;
const SYMBOL_CURRENCIES: readonly [RegExp, RegExp][] = [
  [/^(€|EUROS?)$/, /^EUR$/],
  [/^(£|POUNDS?|PFUND)$/, /^(GBP|EGP|GIP|FKP|SHP)$/],
  [/^(¥|YEN)$/, /^(JPY|CNY)$/],
  [/^(\$|DOLLARS?)$/, /^((AU|BB|BM|BS|BZ|CA|FJ|HK|JM|KY|NA|NZ|SG|TT|TW|US|XC)D|MXN|ARS|CLP|COP|UYU|DOP)$/],
  [/^R\$$/, /^BRL$/],
  [/^KR\.?$/, /^(NOK|SEK|DKK|ISK)$/],
  [/^S?FR\.?$/, /^CHF$/],
];
// A point after a letter ends an abbreviation: "kr. 120" is not 0.120.
const MARK = String.raw`([A-Z]+\.|[^\d\s.,+-]*)`;
const TYPED_AMOUNT = new RegExp(
  String.raw`^([+-]?) ?${MARK} ?([+-]?) ?([\d.,]*\d)(?:[.,]-*)? ?${MARK} ?(-?)$`,
);

function namesCurrency(mark: string, currency: string): boolean {
  const dollarPrefix = /^([A-Z]{1,3})\$$/.exec(mark)?.[1];
  return (
    mark === currency ||
    (dollarPrefix !== undefined && currency.startsWith(dollarPrefix)) ||
    SYMBOL_CURRENCIES.some(([symbol, currencies]) => symbol.test(mark) && currencies.test(currency))
  );
}

function isCurrencyMark(mark: string): boolean {
  return (
    currencyCodes.includes(mark) ||
    mark.endsWith('$') ||
    SYMBOL_CURRENCIES.some(([symbol]) => symbol.test(mark))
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
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/(\d)[ '’](?=\d{3}(?!\d))/g, '$1')
    .trim()
    .replace(/^\((.*)\)$/, '-$1');
  const match = text.length <= MAX_TYPED_LENGTH ? TYPED_AMOUNT.exec(text) : null;
  if (!match) return { fault: 'faults.amount' };

  const [, leadingSign, before, innerSign, digits = '', after, trailingSign] = match;
  const signs = [leadingSign, innerSign, trailingSign].join('');
  if (signs.length > 1) return { fault: 'faults.amount' };
  const foreign = [before, after].find((mark) => mark && !namesCurrency(mark, currency));
  if (foreign) return { fault: isCurrencyMark(foreign) ? 'faults.amountCurrency' : 'faults.amount' };

  const read = readDigits(digits, currency, decimalMark);
  if (read.amount === undefined) return read;
  if (!fitsCurrency(read.amount, currency)) return { fault: 'faults.amountDecimals' };
  if (Number(read.amount) >= 10 ** MAX_WHOLE_DIGITS) return { fault: 'faults.amountTooLarge' };
  const minor = toMinorUnits(read.amount, currency);
  return { amount: fromMinorUnits(signs === '-' ? -minor : minor, currency) };
}
