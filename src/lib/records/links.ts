import type { RecordType } from './types';

export interface RecordLink {
  child: RecordType;
  field: string;
  parent: RecordType;
  /** What becomes of the child when its parent is deleted. */
  onDelete: 'delete' | 'unlink';
}

/** Every reference between records, with parents listed before their children. */
export const recordLinks: readonly RecordLink[] = [
  ...(['stop', 'excursion', 'entry', 'photo', 'expense'] as const).map((child): RecordLink => ({
    child,
    field: 'cruiseId',
    parent: 'cruise',
    onDelete: 'delete',
  })),
  { child: 'excursion', field: 'stopId', parent: 'stop', onDelete: 'delete' },
  { child: 'photo', field: 'ownerId', parent: 'stop', onDelete: 'delete' },
  { child: 'photo', field: 'ownerId', parent: 'entry', onDelete: 'delete' },
  { child: 'entry', field: 'stopId', parent: 'stop', onDelete: 'unlink' },
  { child: 'expense', field: 'stopId', parent: 'stop', onDelete: 'unlink' },
  { child: 'expense', field: 'excursionId', parent: 'excursion', onDelete: 'unlink' },
];
