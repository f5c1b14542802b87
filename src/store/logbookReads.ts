import type { Port, RecordType } from '../lib/records/types';
import { readCruisesEndedBefore, readShelfState, readShipChoices } from '../services/logbook/cruises';
import { findEntries, readSearchIndex } from '../services/logbook/search';
import { readEarlierVisits, readStopContents, readStopGlances } from '../services/logbook/stopContents';
import { readPorts, readVoyagesFrom } from '../services/logbook/voyages';
import { VOYAGE_TYPES, voyageRead } from './commonReads';
import { defineRead, readAhead } from './readCache';

const CONTENT_TYPES: readonly RecordType[] = ['stop', 'excursion', 'entry', 'photo'];

/** What the Logbook opens with: the cruises that end on `day` or later. */
export const shelfRead = defineRead(VOYAGE_TYPES, async (db, day: string) => ({
  ...(await readShelfState(db)),
  voyages: await readVoyagesFrom(db, day),
}));
export const pastCruisesRead = defineRead(['cruise'], readCruisesEndedBefore);
export const shipChoicesRead = defineRead(['cruise'], readShipChoices);
export const portsRead = defineRead(['port'], async (db, ids: string[]): Promise<Port[]> => [
  ...(await readPorts(db, ids)).values(),
]);

export const stopGlancesRead = defineRead(CONTENT_TYPES, readStopGlances);
export const stopContentsRead = defineRead(CONTENT_TYPES, readStopContents);
export const earlierVisitsRead = defineRead(['cruise', ...CONTENT_TYPES], readEarlierVisits);

export const searchIndexRead = defineRead(VOYAGE_TYPES, readSearchIndex);
export const foundEntriesRead = defineRead(['entry'], async (db, words: string[], limit: number) => ({
  words,
  entries: await findEntries(db, words, limit),
}));

/** Starts on what a cruise's page opens with, ahead of the page itself. */
export function readCruiseAhead(cruiseId: string): void {
  readAhead(voyageRead(cruiseId));
  readAhead(stopGlancesRead(cruiseId));
}
