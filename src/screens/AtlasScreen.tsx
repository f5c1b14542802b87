import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function AtlasScreen(): ReactElement {
  return <Page title="Atlas" leading="tab" />;
}
