import { memoize, once } from 'es-toolkit/function';

import type { Wording } from '../../i18n/wording';
import { tallyLogbook } from '../../lib/summary/tally';
import type { Moment } from '../../lib/time/zones';
import type { Voyage } from '../../lib/voyage/voyage';
import type { Dial, Row } from '../../lib/widgets/face';
import { FEED_VERSION, type Feed } from '../../lib/widgets/feed';
import { reachOf } from '../../lib/widgets/reach';
import { type Spell, spellsBetween } from '../../lib/widgets/spells';
import { type Arc, arcOf, nextStep, progressAt } from '../../lib/widgets/standing';
import { ANCHOR_DIAL } from './dials';
import { type Surround, faceWriter } from './faces';
import { emptyFace, expiredFace } from './idleFaces';

interface Reading {
  day: string | null;
  dial: number;
  page: number;
  arc: Arc;
}

/** Adds the spell's frames: one for each phone date at its start, and again whenever an arc moves. */
function addFrames(
  { frames }: Feed,
  { from, until }: Pick<Spell, 'from' | 'until'>,
  readings: readonly Reading[],
): void {
  for (let at = from; at < until;) {
    let next = Infinity;
    for (const { day, dial, page, arc } of readings) {
      const progress = progressAt(arc, at);
      const last = frames.at(-1);
      const repeatsLast = last?.dial === dial && last.page === page && last.progress === progress;
      // A frame that waits for a date does not cover the phones that have not reached it.
      if (!repeatsLast || (day === null && last.day !== null)) frames.push({ at, day, dial, page, progress });
      next = Math.min(next, nextStep(arc, at));
    }
    at = next;
  }
}

/** Builds the feed from `moment` on, pausing after each small piece so that a caller can let the screen draw. */
export function* feedInPieces(
  voyages: readonly Voyage[],
  moment: Moment,
  wording: Wording,
): Generator<void, Feed> {
  const feed: Feed = { version: FEED_VERSION, frames: [], dials: [], pages: [], rows: [] };
  const dialPlace = memoize((dial: Dial) => feed.dials.push(dial) - 1);
  const rowPlace = memoize((row: Row) => feed.rows.push(row) - 1);
  const pagePlace = memoize(({ panel, rows }: Surround) => {
    return feed.pages.push({ panel, rows: rows.map((row) => rowPlace(row)) }) - 1;
  });

  const { schedules, end, isComplete } = reachOf(voyages, moment);
  const writer = faceWriter(wording);
  const closing = once(() =>
    isComplete ? emptyFace(wording, tallyLogbook(voyages, { ...moment, now: end })) : expiredFace(wording),
  );
  yield;

  for (const spell of spellsBetween(schedules, moment.now, end)) {
    const readings: Reading[] = [];
    for (const { day, standing } of spell.standings) {
      const surround = standing.kind === 'none' ? closing() : writer.surround(standing);
      readings.push({
        day,
        dial: dialPlace(writer.dial(standing)),
        page: pagePlace(surround),
        arc: arcOf(standing),
      });
      yield;
    }
    addFrames(feed, spell, readings);
  }
  const last = { day: null, dial: dialPlace(ANCHOR_DIAL), page: pagePlace(closing()), arc: 0 };
  addFrames(feed, { from: end, until: Infinity }, [last]);
  for (const frame of feed.frames) if (frame.at === moment.now) frame.at = 0;
  return feed;
}

export function buildFeed(voyages: readonly Voyage[], moment: Moment, wording: Wording): Feed {
  const pieces = feedInPieces(voyages, moment, wording);
  for (;;) {
    const piece = pieces.next();
    if (piece.done) return piece.value;
  }
}
