import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function StopScreen(_: StaticScreenProps<{ stopId: string }>): ReactElement {
  return <Page title="Stop" />;
}
