import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function PhotoViewerScreen(_: StaticScreenProps<{ ownerId: string; photoId: string }>): ReactElement {
  return <Page title="PhotoViewer" />;
}
