import { currencyCodes } from './amounts';

// ISO 4217 codes start with their country's code. These countries also list funds and units of account.
const MAIN_CURRENCIES = new Set(['USD', 'CHF', 'MXN', 'CLP', 'COP', 'BOB', 'UYU']);

/** A fair first guess where the system names no currency, as browsers don't. */
export function currencyOfCountry(countryCode: string): string {
  const own = currencyCodes.filter((code) => code.slice(0, 2) === countryCode);
  return own.find((code) => MAIN_CURRENCIES.has(code)) ?? own[0] ?? 'EUR';
}
