import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function LogbookScreen(): ReactElement {
  return <Page title="Logbook" leading="tab" />;
}
