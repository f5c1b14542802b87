import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CruiseEditor } from '../features/cruiseEditor/CruiseEditor';
import { useReadOnce } from '../hooks/useRead';
import { voyageRead } from '../store/commonReads';
import { AbsentPage } from '../ui/Page';

type Params = { cruiseId?: string; copyOf?: string; from?: 'booking' } | undefined;

function StoredCruiseEditor({
  cruiseId,
  kind,
}: {
  cruiseId: string;
  kind: 'edit' | 'sailAgain';
}): ReactElement {
  const voyage = useReadOnce(voyageRead(cruiseId));
  return voyage ? <CruiseEditor task={{ kind, voyage }} /> : <AbsentPage record={voyage} leading="close" />;
}

export function CruiseEditorScreen({ route: { params } }: StaticScreenProps<Params>): ReactElement {
  if (params?.cruiseId) return <StoredCruiseEditor cruiseId={params.cruiseId} kind="edit" />;
  if (params?.copyOf) return <StoredCruiseEditor cruiseId={params.copyOf} kind="sailAgain" />;
  return <CruiseEditor task={{ kind: params?.from === 'booking' ? 'review' : 'new' }} />;
}
