import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function StopEditorScreen(
  _: StaticScreenProps<{ cruiseId: string; stopId?: string; day?: string }>,
): ReactElement {
  return <Page title="StopEditor" />;
}
