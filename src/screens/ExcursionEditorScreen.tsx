import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ExcursionEditor } from '../features/excursions/ExcursionEditor';
import { useReadOnce } from '../hooks/useRead';
import { recordRead, voyageOfStopRead } from '../store/commonReads';
import { AbsentPage } from '../ui/Page';

export function ExcursionEditorScreen({
  route,
}: StaticScreenProps<{ stopId: string; excursionId?: string }>): ReactElement {
  const { stopId, excursionId } = route.params;
  const voyage = useReadOnce(voyageOfStopRead(stopId));
  const excursion = useReadOnce(recordRead('excursion', excursionId));
  const stop = voyage?.stops.find(({ id }) => id === stopId);
  if (!voyage || !stop || excursion === undefined)
    return <AbsentPage record={voyage === null ? null : undefined} leading="close" />;
  return <ExcursionEditor stop={stop} excursion={excursion} usualCurrency={voyage.cruise.budgetCurrency} />;
}
