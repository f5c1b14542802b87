import { type Town, type TownFinder, readTowns, townFinder } from './geonames';
import { type CodedPort, readCodedPorts } from './locodes';
import { type Nearness, readCoasts, readRivers } from './waters';

/** What the packages know. */
export interface Sources {
  towns: Town[];
  findTowns: TownFinder;
  codedPorts: CodedPort[];
  nearCoast: Nearness;
  nearRiver: Nearness;
}

export function readSources(): Sources {
  const towns = readTowns();
  return {
    towns,
    findTowns: townFinder(towns),
    codedPorts: readCodedPorts(),
    nearCoast: readCoasts(),
    nearRiver: readRivers(),
  };
}
