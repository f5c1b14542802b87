import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';

const names: Record<'en' | 'de', Record<string, string | string[]>> = { en: en.countries, de: de.countries };

export function countryName(countryCode: string, language: 'en' | 'de'): string {
  return [names[language][countryCode] ?? []].flat()[0] ?? countryCode;
}
