import type { ReactNode } from 'react';

import type { Voyage } from '../../lib/voyage/voyage';

export function CruiseMapTab(_: { voyage: Voyage }): ReactNode {
  return null;
}
