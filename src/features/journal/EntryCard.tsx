import type { ReactNode } from 'react';

import type { JournalEntry, Photo } from '../../lib/records/types';

export function EntryCard(_: { entry: JournalEntry; photos: readonly Photo[] }): ReactNode {
  return null;
}
