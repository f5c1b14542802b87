import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EntryPage } from '../features/journal/EntryPage';
import { useRead } from '../hooks/useRead';
import { entryRead } from '../store/journal';
import { AbsentPage } from '../ui/Page';

export function EntryScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactElement {
  const stored = useRead(entryRead(route.params.entryId));
  return stored ? <EntryPage {...stored} /> : <AbsentPage record={stored} />;
}
