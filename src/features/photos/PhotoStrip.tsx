import type { ReactNode } from 'react';

import type { Photo } from '../../lib/records/types';

export function PhotoStrip(_: { photos: readonly Photo[]; size: number }): ReactNode {
  return null;
}
