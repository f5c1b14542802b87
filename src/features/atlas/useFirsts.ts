import { uniq } from 'es-toolkit/array';
import { useMemo } from 'react';

import { useRead } from '../../hooks/useRead';
import { type Firsts, firstsOf } from '../../lib/summary/firsts';
import type { Voyage } from '../../lib/voyage/voyage';
import { forerunnersRead } from '../../store/summaryReads';

export type { Firsts };

export function useFirsts(voyage: Voyage): Firsts | undefined {
  const portIds = uniq(voyage.stops.flatMap(({ portId }) => portId ?? []));
  const forerunners = useRead(forerunnersRead(voyage.cruise.id, portIds));
  return useMemo(() => forerunners && firstsOf(voyage, forerunners), [voyage, forerunners]);
}
