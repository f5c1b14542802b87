import { readFileSync, readdirSync } from 'node:fs';

import { flattenObject } from 'es-toolkit/object';

import { de } from '../../src/i18n/de';
import { en } from '../../src/i18n/en';
import { plainLocales } from '../../src/i18n/locale';
import { createWording } from '../../src/i18n/wording';

const [english, german] = [en, de].map((messages) => flattenObject(messages) as Record<string, string>);
const british = createWording(plainLocales.en);
const american = createWording({ ...plainLocales.en, monthFirst: true, hour12: true });
const deutsch = createWording(plainLocales.de);

it('has every message in both languages, with the same placeholders', () => {
  const placeholders = (messages: Record<string, string>) =>
    Object.fromEntries(
      Object.entries(messages).map(([key, message]) => [
        key,
        [...new Set(String(message).match(/%\{\w+\}/g))].sort(),
      ]),
    );
  expect(placeholders(german)).toEqual(placeholders(english));
});

it('has a message for every fault that the source names', () => {
  const named = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => [
      ...readFileSync(`src/${path}`, 'utf8').matchAll(/Fault\(\s*'([\w.]+)'|'(faults\.\w+)'/g),
    ])
    .map(([, thrown, reported]) => thrown ?? reported);
  expect(named.length).toBeGreaterThan(20);
  expect(named.filter((key) => !(key in english || `${key}.other` in english))).toEqual([]);
});

it("leaves a user's text as it is", () => {
  expect(british.t('cruises.deleteTitle', { name: '%{name} $& <b>' })).toBe('Delete “%{name} $& <b>”?');
});

it.each([
  ['2027-05-15', '2027-05-22', '15–22 May 2027', 'May 15–22, 2027', '15.–22. Mai 2027'],
  ['2027-05-29', '2027-06-05', '29 May – 5 Jun 2027', 'May 29 – Jun 5, 2027', '29. Mai – 5. Juni 2027'],
  [
    '2026-12-28',
    '2027-01-04',
    '28 Dec 2026 – 4 Jan 2027',
    'Dec 28, 2026 – Jan 4, 2027',
    '28. Dez. 2026 – 4. Jan. 2027',
  ],
])('writes %s to %s as each reader does', (first, last, ...expected) => {
  expect([british, american, deutsch].map(({ dayRange }) => dayRange(first, last))).toEqual(expected);
});

it('writes times, stays and amounts', () => {
  expect(['00:05', '12:00', '17:30'].map(american.clock)).toEqual([
    '12:05\u00a0AM',
    '12:00\u00a0PM',
    '5:30\u00a0PM',
  ]);
  expect([540, 554, 555, 1980, 30].map(british.roundedStay)).toEqual(['9 h', '9 h', '9½ h', '33 h', '½ h']);
  expect([
    deutsch.money('1087.50', 'EUR'),
    british.money('-100.00', 'EUR'),
    british.money('1.25', 'OMR'),
  ]).toEqual(['1.087,50 EUR', '-100 EUR', '1.250 OMR']);
});
