import type { Excursion, JournalEntry, Photo } from '../../lib/records/types';
import type { PortCall, Visit } from '../../lib/summary/visits';
import type { PortRecord } from '../../services/summary/portRecord';

type Section = 'booked' | 'visits' | 'missed';

/** A port's page as one flat list, since a home port may have a hundred visits. */
export type PortRow = { key: string } & (
  | { kind: 'section'; section: Section }
  | { kind: 'visit'; calls: PortCall[]; today: boolean; photos: Photo[]; excursions: Excursion[] }
  | { kind: 'entry'; entry: JournalEntry; photos: Photo[] }
);

/** Booked calls, then visits from the latest back, then missed calls. */
export function portRows(record: PortRecord, visits: readonly Visit[]): PortRow[] {
  const { port, voyages, photos, excursions, entries } = record;
  const photosOf = (id: string): Photo[] => photos.filter(({ ownerId }) => ownerId === id);

  function visitRows({ calls, standing }: Pick<Visit, 'calls'> & Partial<Visit>): PortRow[] {
    const stopIds = calls.map(({ stop }) => stop.id);
    const belongs = ({ stopId }: { stopId: string | null }): boolean => stopIds.includes(stopId!);
    return [
      {
        kind: 'visit',
        key: `visit ${stopIds[0]}`,
        calls,
        today: standing === 'today',
        photos: stopIds.flatMap(photosOf),
        excursions: excursions.filter(belongs),
      },
      ...entries
        .filter(belongs)
        .map((entry): PortRow => ({
          kind: 'entry',
          key: `entry ${entry.id}`,
          entry,
          photos: photosOf(entry.id),
        })),
    ];
  }

  const missed = voyages
    .flatMap((voyage) => voyage.stops.filter((stop) => stop.missed).map((stop) => ({ voyage, stop, port })))
    .sort((a, b) => (a.stop.dayDate < b.stop.dayDate ? 1 : -1));
  const sections: [Section, Pick<Visit, 'calls'>[]][] = [
    ['booked', visits.filter(({ standing }) => standing === 'booked')],
    ['visits', visits.filter(({ standing }) => standing !== 'booked').reverse()],
    ['missed', missed.map((call) => ({ calls: [call] }))],
  ];
  return sections.flatMap(([section, stays]): PortRow[] =>
    stays.length ? [{ kind: 'section', key: section, section }, ...stays.flatMap(visitRows)] : [],
  );
}
