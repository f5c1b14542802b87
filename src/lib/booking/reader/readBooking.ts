import { maxBy } from 'es-toolkit/array';

import { dayOf, daysBetween } from '../../time/days';
import { type BookedStop, type Booking, bookingSchema } from '../booking';
import { type Mention, findDates } from './dates';
import { findCabin, findCruiseLine, findShip } from './facts';
import { type Itinerary, itineraryOf } from './itinerary';
import { markerSets } from './markers';
import { type Page, pageOf } from './page';
import { findRows, layouts } from './rows';
import { type Span, fitsWeekday, statedNights, statedSpan, withYears } from './span';
import { findTokens } from './tokens';
import { words } from './words';

const CABIN = words('cabins?|staterooms?|~suite|~kabine~|kab');
const ADVERTISES = words(
  'newsletter|unsubscribe|abbestellen|book (?:now|by)|jetzt buchen|quotation|quote|unverbindlich~|(?:from|ab) [$£€]?[\\d.,]{2,8} ?(?:€|pp|per person|p\\. ?p)',
);
const CONFIRMS = words(
  'confirm(?:ed|ation)|~bestätig~|invoice|rechnung|(?:booking|reservation) (?:n[or]|number|ref~|id)|buchungsn~',
);
const CRUISE = words('cruises?|~kreuzfahrt~|voyage|sail~');
const HOTEL = words('hotel~|parking|parkplatz');
const FERRY = words('ferry|ferries|~fähre|fähr~|vehicle|fahrzeug');

/** Embarkation and disembarkation alone are no itinerary. */
function isItinerary({ stops, weight }: Itinerary): boolean {
  const [first, second] = stops;
  return (
    weight >= 4 &&
    (stops.length > 2 || (!!first && !!second && daysBetween(first.dayDate, second.dayDate) <= 2))
  );
}

/** Stated dates may take in flights, and an itinerary may lack its first or last days. */
function settle(stops: BookedStop[], { start, end }: Span, nights: number | null): Span {
  const [first, last] = [stops[0], stops.at(-1)];
  if (!first || !last) return { start, end };
  const lastDay = dayOf(last.departure ?? last.dayDate);
  const isUnderWay = first.kind === 'sea' || first.arrival !== null;
  const begins =
    start && isUnderWay && start < first.dayDate && daysBetween(start, first.dayDate) < 7
      ? start
      : first.dayDate;
  const isWhole =
    daysBetween(begins, lastDay) === nights ||
    (last.portName === first.portName && !last.departure && !nights);
  return { start: begins, end: end && !isWhole && start === begins && end > lastDay ? end : lastDay };
}

function readDates(page: Page, mentions: Mention[]): Span & Itinerary {
  const dates = withYears(page, mentions);
  const nights = statedNights(page);
  const stated = statedSpan(page, dates, nights);
  const tokens = findTokens(page, mentions);
  const readings = markerSets(page, dates, stated.start).flatMap((markers) =>
    layouts.map((layout) => {
      const { stops, weight } = itineraryOf(findRows(page, tokens, markers, layout));
      // Any date-first list reads almost as well with each place moved on a day.
      return { stops, weight: layout === 'placeFirst' ? weight - 1.7 : weight };
    }),
  );
  const { stops = [], weight = 0 } = maxBy(readings.filter(isItinerary), (reading) => reading.weight) ?? {};
  const { start, end } = settle(stops, stated, nights);
  const length = start && end ? daysBetween(start, end) : Infinity;
  const agreements =
    dates.length +
    dates.filter((date) => fitsWeekday(date, date.day)).length +
    Number(length === nights) +
    Number(length < 28);
  return { start, end, stops, weight: weight + agreements };
}

/** Reads a confirmation in English or German by rule. Null where the text is no cruise booking. */
export function readBooking(pasted: string): Booking | null {
  const page = pageOf(pasted);
  const ship = findShip(page);
  if (!ship) return null;

  // 05/06/2027 is read both ways. Where both make as much sense, US dollars speak for the month first.
  const inDollars = /USD|\$/.test(page.text) && !/AUD|NZD|A\$/.test(page.text);
  const orders = /\d\/\d|\d-\d\d?-\d/.test(page.text) ? [inDollars, !inDollars] : [false];
  const known = new Map<string, string | null>();
  const { start, end, stops } = maxBy(
    orders.map((monthFirst) => readDates(page, findDates(page.text, monthFirst, known))),
    ({ weight }) => weight,
  )!;

  const cabin = findCabin(page);
  const isOffer = ADVERTISES.test(page.text) && !cabin && !CONFIRMS.test(page.text);
  const isAboard = CABIN.test(page.text) || (CRUISE.test(page.text) && !HOTEL.test(page.text));
  const isCruise = stops.length > 2 || (isAboard && !FERRY.test(page.text));
  if (isOffer || !isCruise) return null;
  const booking = {
    cruiseLine: findCruiseLine(page, ship),
    ship,
    cabin,
    startDate: start,
    endDate: end,
    stops,
  };
  return bookingSchema.safeParse(booking).data ?? null;
}
