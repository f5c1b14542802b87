import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function PortScreen(_: StaticScreenProps<{ portId: string }>): ReactElement {
  return <Page title="Port" />;
}
