import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';

type Language = 'en' | 'de';

const isoNames: Record<Language, Record<string, string | string[]>> = { en: en.countries, de: de.countries };

/** Where the ISO name is not the one that people use. */
const everydayNames: Record<Language, Record<string, string>> = {
  en: {
    AX: 'Åland',
    BL: 'St. Barthélemy',
    BN: 'Brunei',
    BQ: 'Caribbean Netherlands',
    CC: 'Cocos Islands',
    CD: 'DR Congo',
    CG: 'Congo',
    CI: 'Côte d’Ivoire',
    CN: 'China',
    FK: 'Falkland Islands',
    FM: 'Micronesia',
    GM: 'Gambia',
    GS: 'South Georgia',
    IR: 'Iran',
    KN: 'St. Kitts and Nevis',
    LA: 'Laos',
    LC: 'St. Lucia',
    MD: 'Moldova',
    MF: 'St. Martin',
    MK: 'North Macedonia',
    MO: 'Macau',
    PM: 'St. Pierre and Miquelon',
    PN: 'Pitcairn Islands',
    PS: 'Palestine',
    RE: 'Réunion',
    RU: 'Russia',
    SH: 'St. Helena',
    ST: 'São Tomé and Príncipe',
    SX: 'Sint Maarten',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City',
    VC: 'St. Vincent and the Grenadines',
    VG: 'British Virgin Islands',
    VI: 'U.S. Virgin Islands',
  },
  de: {
    BN: 'Brunei',
    BQ: 'Karibische Niederlande',
    CD: 'DR Kongo',
    CZ: 'Tschechien',
    GS: 'Südgeorgien',
    MF: 'Saint-Martin',
    RU: 'Russland',
    SH: 'St. Helena',
    SJ: 'Spitzbergen und Jan Mayen',
    SX: 'Sint Maarten',
    SY: 'Syrien',
    TZ: 'Tansania',
    US: 'USA',
  },
};

/** Every ISO 3166 code, and XK for Kosovo. */
export const countryCodes: readonly string[] = Object.keys(en.countries);

/** Every name that a country goes by in a language, the everyday one first. */
export function countryNames(countryCode: string, language: Language): string[] {
  return [everydayNames[language][countryCode] ?? [], isoNames[language][countryCode] ?? []].flat();
}

export function countryName(countryCode: string, language: Language): string {
  return countryNames(countryCode, language)[0] ?? countryCode;
}

const regionalIndicatorShift = 0x1f1e6 - 'A'.charCodeAt(0);

export function flagOf(countryCode: string): string {
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => letter.charCodeAt(0) + regionalIndicatorShift),
  );
}
