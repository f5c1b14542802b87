import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function ExcursionEditorScreen(
  _: StaticScreenProps<{ stopId: string; excursionId?: string }>,
): ReactElement {
  return <Page title="ExcursionEditor" />;
}
