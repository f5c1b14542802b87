import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function ImportPreviewScreen(): ReactElement {
  return <Page title="ImportPreview" />;
}
