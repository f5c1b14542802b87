import type { RegionId } from '../ports/regionIds';
import { regionOf } from '../ports/regions';
import { type CountryTally, type PortTally, countriesOf } from './places';

export interface RegionTally {
  regionId: RegionId;
  portCount: number;
  /** A country with ports in several regions, such as Spain, stands in each with the ports that lie there. */
  countries: CountryTally[];
}

/** The region with the most ports first. Apart from the tally, since the widgets can do without regions. */
export function regionsOf(ports: readonly PortTally[]): RegionTally[] {
  const regions = new Map<RegionId, PortTally[]>();
  for (const tally of ports) {
    const regionId = regionOf(tally.port);
    if (!regions.get(regionId)?.push(tally)) regions.set(regionId, [tally]);
  }
  return [...regions]
    .map(([regionId, inRegion]) => ({
      regionId,
      portCount: inRegion.length,
      countries: countriesOf(inRegion),
    }))
    .sort((a, b) => b.portCount - a.portCount);
}
