import type { Position } from '../ports/distance';

/**
 * A place on the Mercator square. The world is 1 wide, from 180° W, and `y` grows southwards. `x` may run
 * past 0 or 1 into the next copy of the world, which is how a line crosses the date line.
 */
export interface Point {
  x: number;
  y: number;
}

export const RADIANS = Math.PI / 180;

const NORTH_LIMIT = 84;
const SOUTH_LIMIT = -80;

export function project({ lat, lon }: Position): Point {
  const latitude = Math.min(NORTH_LIMIT, Math.max(SOUTH_LIMIT, lat)) * RADIANS;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
}

export function unproject({ x, y }: Point): Position {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
  return { lat, lon: (x - Math.floor(x) - 0.5) * 360 };
}

export const CHART_TOP = project({ lat: NORTH_LIMIT, lon: 0 }).y;
export const CHART_BOTTOM = project({ lat: SOUTH_LIMIT, lon: 0 }).y;

/** The copy of `x` that lies nearest to `anchor`. */
export function nearestCopy(x: number, anchor: number): number {
  return x + Math.round(anchor - x);
}

/** The same line without a jump at the date line. */
export function unwrap(line: readonly Point[]): Point[] {
  let previous = line[0]?.x ?? 0;
  return line.map(({ x, y }) => {
    previous = nearestCopy(x, previous);
    return { x: previous, y };
  });
}
