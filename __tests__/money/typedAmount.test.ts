import fc from 'fast-check';

import { plainLocales } from '../../src/i18n/locale';
import { numberWording } from '../../src/i18n/numbers';
import { fromMinorUnits } from '../../src/lib/money/amounts';
import { readTypedAmount } from '../../src/lib/money/typedAmount';

test.each([
  ['12,50', 'EUR', ',', '12.50'],
  ['12.50', 'EUR', ',', '12.50'],
  ['12,5', 'EUR', '.', '12.50'],
  [',5', 'EUR', ',', '0.50'],
  ['12.', 'EUR', '.', '12.00'],
  ['007', 'EUR', '.', '7.00'],
  ['1.000', 'EUR', ',', '1000.00'],
  ['1,000', 'EUR', '.', '1000.00'],
  ['1.087,50', 'EUR', '.', '1087.50'],
  ['1,087.50', 'EUR', ',', '1087.50'],
  ['1.000.000', 'EUR', '.', '1000000.00'],
  ['1,23,456.50', 'INR', '.', '123456.50'],
  ['\u200e1\u202f087,50\u00a0€\n', 'EUR', ',', '1087.50'],
  ['CHF 1’250.–', 'CHF', '.', '1250.00'],
  ['Fr. 45', 'CHF', '.', '45.00'],
  ['kr. 120', 'DKK', ',', '120.00'],
  ['kr.120', 'DKK', ',', '120.00'],
  ['120 kr.', 'DKK', ',', '120.00'],
  ['12,- Euro', 'EUR', ',', '12.00'],
  ['eur 12', 'EUR', '.', '12.00'],
  ['US$1,200', 'USD', '.', '1200.00'],
  ['A$ 12', 'AUD', '.', '12.00'],
  ['￥１２００', 'JPY', '.', '1200'],
  ['1.250', 'OMR', '.', '1.250'],
  ['1.234,567', 'OMR', ',', '1234.567'],
  ['−5', 'EUR', '.', '-5.00'],
  ['-€0.50', 'EUR', '.', '-0.50'],
  ['€ -5', 'EUR', '.', '-5.00'],
  ['12,50-', 'EUR', ',', '-12.50'],
  ['($12.50)', 'USD', '.', '-12.50'],
  ['+5', 'EUR', '.', '5.00'],
  ['-0', 'EUR', '.', '0.00'],
])('reads %j in %s, where the decimal mark is "%s"', (typed, currency, mark, amount) => {
  expect(readTypedAmount(typed, currency, mark)).toEqual({ amount });
});

test.each([
  ['1.000', 'EUR', '.', 'amountAmbiguous'],
  ['1,000', 'EUR', ',', 'amountAmbiguous'],
  ['1,250', 'OMR', '.', 'amountAmbiguous'],
  ['12.5', 'JPY', '.', 'amountDecimals'],
  ['0.125', 'EUR', '.', 'amountDecimals'],
  ['$12', 'EUR', '.', 'amountCurrency'],
  ['$12', 'AED', '.', 'amountCurrency'],
  ['A$12', 'USD', '.', 'amountCurrency'],
  ['12 usd', 'EUR', '.', 'amountCurrency'],
  ['1000000000000', 'EUR', '.', 'amountTooLarge'],
  ...['', ' ', '-', ',', 'ten', '1e5', '1.2.3', '1,,5', '12 50', '12, 500', '--5', '5-3', '12k'].map(
    (typed) => [typed, 'EUR', '.', 'amount'],
  ),
])('refuses %j in %s, where the decimal mark is "%s"', (typed, currency, mark, fault) => {
  expect(readTypedAmount(typed, currency, mark)).toEqual({ fault: `faults.${fault}` });
});

test('reads back every amount as a field shows it', () => {
  const minorUnits = fc.bigInt({ min: -(10n ** 11n), max: 10n ** 11n });
  const locales = fc.constantFrom(...Object.values(plainLocales));
  fc.assert(
    fc.property(minorUnits, fc.constantFrom('JPY', 'EUR', 'OMR'), locales, (minor, currency, locale) => {
      const amount = fromMinorUnits(minor, currency);
      const shown = numberWording(locale).typedAmount(amount, currency);
      expect(readTypedAmount(shown, currency, locale.decimalMark)).toEqual({ amount });
    }),
  );
});
