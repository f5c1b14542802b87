import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function WidgetsScreen(): ReactElement {
  return <Page title="Widgets" />;
}
