import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function BookingImportScreen(): ReactElement {
  return <Page title="BookingImport" />;
}
