import type { Position } from '../../src/lib/ports/distance';
import type { RegionId } from '../../src/lib/ports/regionIds';
import { keysOf, wordsOf } from '../../src/lib/ports/words';

/** A place on its way into the catalogue. */
export interface Entry extends Position {
  id: string;
  name: string;
  nameDe?: string;
  countryCode: string;
  timezone: string;
  rank: number;
  region: RegionId;
  /** The names of the islands, state or coast on which it lies. */
  areas: string[];
  aliases: string[];
  gateways: string[];
  spellings: string[];
  /** GeoNames' code for its state or province. */
  province?: string;
}

/** What two spellings of one name have in common. */
export function nameKey(name: string): string {
  return keysOf(wordsOf(name)).at(-1)!;
}

/** "Portland" for "Portland, Maine". */
export function bareName(name: string): string {
  return name.split(', ')[0]!;
}
