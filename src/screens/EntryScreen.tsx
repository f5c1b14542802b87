import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function EntryScreen(_: StaticScreenProps<{ entryId: string }>): ReactElement {
  return <Page title="Entry" />;
}
