import type { Port } from '../records/types';
import type { Candidates, Fit, Hit } from './candidates';
import { nauticalMiles } from './distance';
import type { Place } from './place';
import { type Query, type WordSet, countOf } from './query';

export interface Preferences {
  /** The previous stop: ports near it come first. */
  near?: Port | null;
  visitedIds?: ReadonlySet<string>;
}

export interface Ranked {
  place: Place;
  score: number;
  fit: Fit;
  /** The telling words that are neither a name of the place nor where it lies. */
  strays: WordSet;
}

/** By rank: four sizes of town, a harbour, a cruise port, a regular call, a hub. */
const rankPoints = [0, 1, 2, 4, 8, 17, 24, 26];
const strayCost = 26;
/** On top of that, where the stray word names a country or state in which the place does not lie. */
const elsewhereCost = 14;
const fillerCost = 3;
/** A name that is all fillers counts for little beside a word that tells. */
const fillerNameCost = 20;
const visitedPoints = 7;
const nearPoints = 18;
/** The distance at which half of `nearPoints` is left: about a night's sailing. */
const nearMiles = 350;

function rankOne(place: Place, hits: Hit[], query: Query, qualified: Map<string, WordSet>): Ranked {
  let around = 0;
  if (qualified.size > 0) for (const id of place.qualifiers) around |= qualified.get(id) ?? 0;
  let best: Ranked | undefined;
  for (const hit of hits) {
    let explained = hit.words | around;
    // "Rome (Civitavecchia)" holds two names of one place.
    for (const other of hits) {
      if (!(other.words & hit.words) && (other.fit !== 'start' || other.words > query.all >> 1)) {
        explained |= other.words;
      }
    }
    const strays = query.telling & ~explained;
    const isFillerName = !(hit.words & query.telling) && query.telling & ~query.qualifying;
    const score =
      hit.points +
      rankPoints[place.rank]! +
      // The port is usually named first, and its surroundings after it.
      (hit.words & 1) * 2 -
      strayCost * countOf(strays) -
      (strays & query.qualifying ? elsewhereCost : 0) -
      fillerCost * countOf(query.all & ~query.telling & ~explained) -
      (isFillerName ? fillerNameCost : 0);
    if (!best || score > best.score) best = { place, score, fit: hit.fit, strays };
  }
  return best!;
}

/** The best first. */
export function rank(candidates: Candidates, query: Query, { near, visitedIds }: Preferences): Ranked[] {
  const qualified = new Map<string, WordSet>();
  for (const { id, words } of query.qualifiers) qualified.set(id, (qualified.get(id) ?? 0) | words);
  const ranked: Ranked[] = [];
  candidates.forEach((hits, place) => {
    const entry = rankOne(place, hits, query, qualified);
    if (visitedIds?.has(place.port.id)) entry.score += visitedPoints;
    if (near) entry.score += nearPoints / (1 + nauticalMiles(near, place.port) / nearMiles);
    ranked.push(entry);
  });
  return ranked.sort((a, b) => b.score - a.score);
}
