import type { ReactNode } from 'react';

import type { Excursion } from '../../lib/records/types';

export function ExcursionExpense(_: { excursion: Excursion }): ReactNode {
  return null;
}
