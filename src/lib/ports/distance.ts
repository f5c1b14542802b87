import { distance } from '@turf/distance';

export interface Position {
  lat: number;
  lon: number;
}

/** Along the great circle, so across land where land lies between. */
export function nauticalMiles(a: Position, b: Position): number {
  return distance([a.lon, a.lat], [b.lon, b.lat], { units: 'nauticalmiles' });
}
