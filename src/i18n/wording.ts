import { Fault, isDiskFull } from '../lib/fault';
import { type DateWording, dateWording } from './dates';
import type { Locale } from './locale';
import { type NumberWording, numberWording } from './numbers';
import { type StopWording, stopWording } from './stops';
import { type MessageKey, type Translate, translator } from './translate';

/** Everything that turns the logbook into the user's words. */
export interface Wording extends DateWording, NumberWording, StopWording {
  locale: Locale;
  t: Translate;
  /** The message for anything that was thrown. */
  explain(error: unknown): string;
  /** The message for a field's fault key, if it has one. */
  fieldFault(key: string | undefined): string | undefined;
}

export function createWording(locale: Locale): Wording {
  const dates = dateWording(locale);
  const numbers = numberWording(locale);
  const t = translator(locale.language, numbers.number);
  return {
    ...dates,
    ...numbers,
    ...stopWording(locale.language, t, dates),
    locale,
    t,
    explain(error) {
      if (error instanceof Fault) return t(error.key as MessageKey, error.values);
      if (isDiskFull(error)) return t('faults.diskFull');
      return t('faults.unexpected', { detail: error instanceof Error ? error.message : String(error) });
    },
    fieldFault: (key) => key && t(key as MessageKey),
  };
}
