import type { ReactNode } from 'react';

import type { PlacedStop } from '../../lib/voyage/voyage';

export function RouteThumbnail(_: { stops: readonly PlacedStop[]; size: number }): ReactNode {
  return null;
}
