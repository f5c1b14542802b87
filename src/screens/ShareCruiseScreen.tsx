import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function ShareCruiseScreen(_: StaticScreenProps<{ cruiseId: string }>): ReactElement {
  return <Page title="ShareCruise" />;
}
