import type { Position } from '../ports/distance';
import { type Point, RADIANS, project, unwrap } from './mercator';

type Vector = [x: number, y: number, z: number];

/** Shorter legs look straight on the chart. */
const LONGEST_STEP = 3 * RADIANS;

function vectorOf({ lat, lon }: Position): Vector {
  const across = Math.cos(lat * RADIANS);
  return [across * Math.cos(lon * RADIANS), across * Math.sin(lon * RADIANS), Math.sin(lat * RADIANS)];
}

/**
 * The shortest way between two places, unbroken over the date line. Written out because the Logbook's
 * first screen draws routes, and a geometry library would be evaluated at every start.
 */
export function greatCircle(from: Position, to: Position): Point[] {
  const [a, b] = [vectorOf(from), vectorOf(to)];
  const angle = Math.acos(Math.max(-1, Math.min(1, a[0] * b[0] + a[1] * b[1] + a[2] * b[2])));
  const steps = Math.ceil(angle / LONGEST_STEP);
  const line = [project(from)];
  for (let step = 1; step < steps; step++) {
    const [ofA, ofB] = [Math.sin(angle * (1 - step / steps)), Math.sin((angle * step) / steps)];
    const [x, y, z] = [ofA * a[0] + ofB * b[0], ofA * a[1] + ofB * b[1], ofA * a[2] + ofB * b[2]];
    line.push(project({ lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS, lon: Math.atan2(y, x) / RADIANS }));
  }
  line.push(project(to));
  return unwrap(line);
}
