import { takeWhile } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import type { Marker } from './markers';
import type { Page } from './page';
import type { Token, Tokens } from './tokens';

/** One place on one day. */
export interface Row extends Marker {
  line: number;
  place: Token;
  times: Token[];
}

/** A day's place stands in the line of its date, after its date, or before it. */
export const layouts = ['sameLine', 'dateFirst', 'placeFirst'] as const;
type Layout = (typeof layouts)[number];

const MAX_ROWS = 500;
const MAX_ROW_LINES = 8;
const MAX_ROW_TOKENS = 24;
const MAX_LEAD_LENGTH = 100;
const MAX_RANGE_DAYS = 9;

const isSure = ({ kind }: Token): boolean => kind === 'port' || kind === 'sea';
const isPlace = (token: Token): boolean => token.kind === 'place' || isSure(token);
const isTime = ({ kind }: Token): boolean => kind === 'time' || kind === 'arrival' || kind === 'departure';
const isElsewhere = ({ kind }: Token): boolean => kind === 'aside' || kind === 'travel';

function between({ list, countBefore }: Tokens, from: number, to: number): Token[] {
  return list.slice(countBefore[from], countBefore[to]);
}

/** The calls of one day. A further place counts only where times stand before and after it. */
function callsOf(tokens: Token[]): Pick<Row, 'place' | 'times'>[] {
  const first = tokens.find(isPlace);
  if (!first) return [];
  const names = takeWhile(
    tokens.slice(tokens.indexOf(first)),
    (token) => isPlace(token) && token.line <= first.line + 1,
  );
  const inLine = tokens.filter(({ line }) => line === first.line);
  // In a sentence the port may come last, after other capitalised words and the times.
  const closing = inLine.filter((token) => isSure(token) || isTime(token)).at(-1);
  const place =
    names.find(({ kind, line }) => kind === 'sea' && line === first.line) ??
    [...names, closing ?? first].find(isSure) ??
    first;

  const calls = [{ place, times: [] as Token[] }];
  for (const [index, token] of tokens.entries()) {
    const call = calls.at(-1)!;
    const next = tokens[index + 1];
    if (isTime(token)) call.times.push(token);
    else if (token.at > place.at && call.times.length && next && isTime(next)) {
      const opensLine = next.line === token.line && tokens[index - 1]!.line < token.line;
      if (!isSure(token) && !opensLine) break;
      calls.push({ place: token, times: [] });
    }
  }
  return calls;
}

/** Where the words that belong to a marker begin. */
function beginningOf(page: Page, tokens: Tokens, layout: Layout, at: number, previous = -1): number {
  const line = page.lineAt(at);
  if (layout === 'dateFirst') return at;
  if (layout === 'sameLine') return previous < page.lineStart(line) ? page.lineStart(line) : at;
  const above = between(tokens, Math.max(previous, page.lineStart(line - 3)), at).reverse();
  return (above.find(isSure) ?? above.find(isPlace))?.at ?? at;
}

/** A marker's tokens, up to the first that is about something else. Null if the marker itself is. */
function ownTokens(page: Page, tokens: Tokens, at: number, from: number, to: number): Token[] | null {
  const line = page.lineAt(at);
  const lead = between(tokens, Math.max(page.lineStart(page.lineAt(from)), at - MAX_LEAD_LENGTH), at);
  const near = between(tokens, from, to)
    .slice(0, MAX_ROW_TOKENS)
    .filter((token) => token.line <= line + MAX_ROW_LINES);
  if (lead.some(isElsewhere) || near.some((token) => token.kind === 'travel' && token.line === line))
    return null;
  const otherLine = near.find(isElsewhere)?.line;
  return takeWhile(near, (token) => !isElsewhere(token) && !(token.line === otherLine && token.line > line));
}

export function findRows(page: Page, tokens: Tokens, markers: Marker[], layout: Layout): Row[] {
  const beginnings = markers.map(({ at }, index) =>
    beginningOf(page, tokens, layout, at, markers[index - 1]?.at),
  );
  const rows: Row[] = [];
  for (const [index, { at, day }] of markers.entries()) {
    const own = ownTokens(page, tokens, at, beginnings[index]!, beginnings[index + 1] ?? page.text.length);
    if (!own || rows.length >= MAX_ROWS) continue;
    const line = page.lineAt(at);
    const previous = markers[index - 1];
    const sharesLine = previous !== undefined && page.lineAt(previous.at) === line;
    const days = previous && day - previous.day <= MAX_RANGE_DAYS ? range(previous.day, day + 1) : [];
    const before = rows.at(-1)?.at === previous?.at ? rows.at(-1) : undefined;
    const [call, ...laterCalls] = callsOf(own);
    const times = own.filter(isTime);

    if (call && sharesLine && !before && days.length > 1) {
      // "14–16 June: Dubai 08:00–18:00" is one stay, or several days at sea.
      const timesOn = (each: number): Token[] =>
        each === days[0] ? times.slice(0, 1) : each === day ? times.slice(1) : [];
      rows.push(...days.map((each) => ({ at, day: each, line, place: call.place, times: timesOn(each) })));
    } else if (call) {
      rows.push(...[call, ...laterCalls].map((each) => ({ at, day, line, ...each })));
    } else if (before && days.length && (sharesLine || times.length)) {
      // A second date with no place of its own prolongs what came before.
      const further = days.length > 1 ? days.slice(1) : days;
      rows.push(
        ...further.map((each) => ({
          at,
          day: each,
          line,
          place: before.place,
          times: each === day ? times : [],
        })),
      );
    }
  }
  return rows;
}
