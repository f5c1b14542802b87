export type Language = 'en' | 'de';

/** How the user reads words, dates, times and numbers. */
export interface Locale {
  language: Language;
  /** "May 17", as in the United States, rather than "17 May". */
  monthFirst: boolean;
  hour12: boolean;
  decimalMark: string;
  groupMark: string;
}

export const plainLocales: Record<Language, Locale> = {
  en: { language: 'en', monthFirst: false, hour12: false, decimalMark: '.', groupMark: ',' },
  de: { language: 'de', monthFirst: false, hour12: false, decimalMark: ',', groupMark: '.' },
};
