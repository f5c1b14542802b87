import type { ReactNode } from 'react';

import type { Voyage } from '../../lib/voyage/voyage';

export function AboardInstrument(_: { voyage: Voyage }): ReactNode {
  return null;
}
