import { iso1A2Code } from '@rapideditor/country-coder';
import { meanBy } from 'es-toolkit/math';
import { numericToAlpha2 } from 'i18n-iso-countries';
import { feature } from 'topojson-client';
import type { Polygon } from 'topojson-specification';

import { unproject } from '../../src/lib/chart/mercator';
import { type Source, lineOf } from './sources';

/** One piece of land, and the ISO 3166 code whose visit fills it. */
type Piece = Polygon & { id: string };

/** ISO 3166 keeps this code free, so land that has none is never filled. */
const NO_COUNTRY = 'ZZ';

/** Natural Earth draws these as part of the state that governs them. */
const PARTS: Record<string, string[]> = {
  FR: ['GF', 'GP', 'MQ', 'RE', 'YT'],
  NL: ['BQ'],
  NO: ['SJ', 'BV'],
  NZ: ['TK'],
  AU: ['CX', 'CC'],
};

/** Areas that Natural Earth names but does not number. */
const UNNUMBERED: Record<string, string> = {
  Akrotiri: 'CY',
  Baikonur: 'KZ',
  'Coral Sea Is.': 'AU',
  'Cyprus U.N. Buffer Zone': 'CY',
  Dhekelia: 'CY',
  'Indian Ocean Ter.': 'AU',
  Kosovo: 'XK',
  'N. Cyprus': 'CY',
  Somaliland: 'SO',
  'USNB Guantanamo Bay': 'CU',
};

function codeOf(state: string, outline: number[][]): string {
  const ring = lineOf(outline);
  const { lat, lon } = unproject({ x: meanBy(ring, ({ x }) => x), y: meanBy(ring, ({ y }) => y) });
  // Natural Earth follows control on the ground, and ISO 3166 lists Crimea under Ukraine.
  if (state === 'RU' && Math.hypot(lon - 34.3, lat - 45.3) < 1) return 'UA';
  const territory = iso1A2Code([lon, lat], { level: 'territory' });
  return territory && PARTS[state]?.includes(territory) ? territory : state;
}

export function piecesOf(source: Source<'countries'>): Piece[] {
  return source.objects.countries.geometries.flatMap((country) => {
    if (country.type !== 'Polygon' && country.type !== 'MultiPolygon') return [];
    const { name = '' } = country.properties as { name?: string };
    const state = (country.id ? numericToAlpha2(country.id) : UNNUMBERED[name]) ?? NO_COUNTRY;
    return (country.type === 'Polygon' ? [country.arcs] : country.arcs).map((arcs) => {
      const polygon: Polygon = { type: 'Polygon', arcs };
      return { ...polygon, id: codeOf(state, feature(source, polygon).geometry.coordinates[0]!) };
    });
  });
}
