import { useMemo } from 'react';

import { TOUCH_TARGET, gap } from '../../theme/metrics';

const MIN_COLUMNS = 3;
const SMALLEST_TILE = 108;

/** Square tiles that fill `width`, which is the room inside a page's padding. */
export function usePhotoGrid(width: number): { columns: number; size: number } {
  return useMemo(() => {
    const columns = Math.max(MIN_COLUMNS, Math.floor((width + gap.s) / (SMALLEST_TILE + gap.s)));
    return { columns, size: Math.max(TOUCH_TARGET, Math.floor((width + gap.s) / columns) - gap.s) };
  }, [width]);
}
