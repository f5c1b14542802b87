import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function EntryEditorScreen(
  _: StaticScreenProps<{ cruiseId: string; entryId?: string; stopId?: string }>,
): ReactElement {
  return <Page title="EntryEditor" />;
}
