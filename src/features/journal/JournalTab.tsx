import type { ReactNode } from 'react';

import type { Voyage } from '../../lib/voyage/voyage';

export function JournalTab(_: { voyage: Voyage }): ReactNode {
  return null;
}
