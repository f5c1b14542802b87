import type { ReactNode } from 'react';

export function Thumbnail(_: { localUri: string; size: number }): ReactNode {
  return null;
}
