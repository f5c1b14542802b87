import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function SearchScreen(): ReactElement {
  return <Page title="Search" />;
}
