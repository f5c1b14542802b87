import { minBy } from 'es-toolkit/array';

import type { Port } from '../records/types';
import { cataloguePlace, placesIn } from './catalogue';
import { nauticalMiles } from './distance';
import { type RegionId, regionIds } from './regionIds';

/** Within this of a port in its own country, a place need not be compared with the rest of the world. */
const neighbourMiles = 150;

const ownRegions = new Map<string, RegionId>();

function regionNear(port: Port): RegionId {
  const nearestIn = (qualifiers: readonly string[]) =>
    minBy(qualifiers.flatMap(placesIn), (place) => nauticalMiles(place.port, port));
  const neighbour = nearestIn([port.countryCode]);
  if (neighbour && nauticalMiles(neighbour.port, port) < neighbourMiles) return neighbour.region;
  return nearestIn(regionIds)!.region;
}

/** A port of the user's own lies in the region of the nearest catalogue port. */
export function regionOf(port: Port): RegionId {
  const place = cataloguePlace(port.id);
  if (place) return place.region;
  const spot = `${port.countryCode} ${port.lat} ${port.lon}`;
  const region = ownRegions.get(spot) ?? regionNear(port);
  ownRegions.set(spot, region);
  return region;
}
