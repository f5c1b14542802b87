import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function InsightsScreen(): ReactElement {
  return <Page title="Insights" leading="tab" />;
}
