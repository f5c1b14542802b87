import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function CruiseEditorScreen(
  _: StaticScreenProps<{ cruiseId?: string; copyOf?: string; from?: 'booking' } | undefined>,
): ReactElement {
  return <Page title="CruiseEditor" />;
}
