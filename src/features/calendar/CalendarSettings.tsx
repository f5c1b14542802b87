import type { ReactNode } from 'react';

export function CalendarSettings(): ReactNode {
  return null;
}
