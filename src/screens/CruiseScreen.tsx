import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function CruiseScreen(
  _: StaticScreenProps<{ cruiseId: string; tab?: 'timeline' | 'journal' | 'expenses' | 'map' }>,
): ReactElement {
  return <Page title="Cruise" />;
}
