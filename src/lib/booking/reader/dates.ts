import { Chrono, type ParsedResult, de, en } from 'chrono-node';

import { LETTER, WEEKDAYS, weekdayNumber } from './words';

/** A date as the text has it. */
export interface Mention {
  at: number;
  end: number;
  /** `05-17` */
  monthDay: string;
  year: number | null;
  weekday: number | null;
}

/** More than a year's itinerary has. It bounds the work on a text of nothing but dates. */
const MAX_MENTIONS = 500;
const LEAP_YEAR = 2000;

const MONTH = String.raw`(?:j[aä]n|feb|m[aä]r|mrz|apr|ma[iy]|ju[nl]|aug|sep|o[ck]t|nov|de[cz])[a-z]{0,6}(?!${LETTER})`;
const ORDINAL = String.raw`(?:st|nd|rd|th|\.)?`;
const YEAR = String.raw`(?:19|20)\d\d(?![\d:])`;
const SHORT_YEAR = String.raw`(?:[/-]| ?'|| (?=[23]\d(?! uhr| n| day| tag)))(?<shortYear>\d\d)(?![:.]\d| ?[ap]m)`;
const LAST_DAY = String.raw` ?- ?(?<lastDay>\d\d?)(?=,? ${YEAR}|[\t\n:])`;
const SHAPES = [
  // 2027-05-17
  String.raw`(?<year>${YEAR})[-/](?<isoMonth>\d\d)[-/](?<isoDay>\d\d)`,
  // 17.05.2027, 17.05. and 5/17/27
  String.raw`(?<first>\d\d?)(?<mark>[./-])(?<second>\d\d?)(?:\k<mark>(?<numericYear>${YEAR}|\d\d(?!:))|\.)?`,
  // 17th May, 17. Mai 2027 and 17MAY27
  String.raw`(?<day>\d\d?)${ORDINAL}(?: of |[ /-])?(?<month>${MONTH})\.?(?:,?[ /-]?(?<longYear>${YEAR})|${SHORT_YEAR})?`,
  // May 17 and May 17-24, 2027
  String.raw`(?<leadingMonth>${MONTH})\.?[ -]?(?<laterDay>\d\d?)(?![:.]\d)(?:st|nd|rd|th)?(?:${LAST_DAY})?(?:,?[ -]?(?<laterYear>${YEAR}))?`,
];
const WEEKDAY = String.raw`(?<weekday>${WEEKDAYS.join('|')})\.?,?\s?(?:the |den |der )?`;
/** The "10." of "10. bis 17. Mai". */
const FIRST_DAY = String.raw`(?<!(?:day|tag|deck) )(?<firstDay>\d\d?)${ORDINAL} ?(?:-|(?<=\.)/|&|to|bis(?: zum)?) ?(?=\d\d?(?:\.\d|${ORDINAL} ?${MONTH}))`;
const DATE = new RegExp(
  String.raw`(?<!${LETTER}|\d|\d[.:/])(?:${WEEKDAY})?(?:${FIRST_DAY})?(?:${SHAPES.join('|')})(?!\d)`,
  'gi',
);

// The shapes cut each date out of its row, since chrono would take a neighbouring cell for a year
// or a time. Without its refiners it reads that one date and no more.
const calendar = new Chrono({ parsers: [...en.strict.parsers, ...de.strict.parsers], refiners: [] });

function readMonthDay(written: string): string | null {
  const read = (form: string): ParsedResult | undefined =>
    calendar.parse(form).find(({ text }) => text === form);
  // German puts a point after the day.
  const date = (read(written) ?? read(written.replace(' ', '. ')))?.start;
  if (!date) return null;
  return [date.get('month'), date.get('day')].map((part) => String(part).padStart(2, '0')).join('-');
}

type Parts = Partial<Record<string, string>>;

/** The date in a form that can mean only one thing, or null for what is a time, a range or a price. */
function plainDate(parts: Parts, matched: string, monthFirst: boolean): string | null {
  const { first, second, mark, numericYear, weekday } = parts;
  if (parts.isoMonth) return `${LEAP_YEAR}-${parts.isoMonth}-${parts.isoDay}`;
  if (!first || !second)
    return `${Number(parts.day ?? parts.laterDay)} ${parts.month ?? parts.leadingMonth} ${LEAP_YEAR}`;
  if (!numericYear && mark !== '/' && !(mark === '.' && (weekday || matched.endsWith('.')))) return null;
  const [month, day] = monthFirst && mark !== '.' ? [first, second] : [second, first];
  return `${LEAP_YEAR}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** `monthFirst` says how to read 05/06/2027. "12–19 June" gives two mentions. */
export function findDates(text: string, monthFirst: boolean, known: Map<string, string | null>): Mention[] {
  const mentions: Mention[] = [];
  let tried = 0;
  DATE.lastIndex = 0;
  for (let match = DATE.exec(text); match && tried < MAX_MENTIONS; match = DATE.exec(text)) {
    const parts: Parts = match.groups!;
    const plain = plainDate(parts, match[0], monthFirst);
    if (plain) tried++;
    if (plain && !known.has(plain)) known.set(plain, readMonthDay(plain));
    const monthDay = plain && known.get(plain);
    if (!monthDay) {
      // "Marella 17 May" hides a date behind what looked like one.
      DATE.lastIndex = match.index + 1;
      continue;
    }
    const digits = parts.year ?? parts.numericYear ?? parts.longYear ?? parts.shortYear ?? parts.laterYear;
    const year = digits ? Number(digits.padStart(4, '20')) : null;
    const weekday = parts.weekday ? weekdayNumber(parts.weekday) : null;
    const [at, end] = [match.index, match.index + match[0].length];
    const inMonth = (day: string): string => `${monthDay.slice(0, 3)}${day.padStart(2, '0')}`;
    const [from, to] = [
      parts.firstDay ? inMonth(parts.firstDay) : monthDay,
      parts.lastDay ? inMonth(parts.lastDay) : monthDay,
    ];
    if (from < to)
      mentions.push(
        { at, end, monthDay: from, year, weekday },
        { at: end, end, monthDay: to, year, weekday: null },
      );
    else mentions.push({ at, end, monthDay, year, weekday });
  }
  return mentions;
}
