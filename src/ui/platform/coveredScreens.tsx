import type { ReactElement } from 'react';

/** A phone keeps a covered screen's layout by itself, so the navigators need nothing more. */
export const stackKeepsLayout: { presentation?: 'transparentModal' } = {};
export const tabsKeepLayout: { detachInactiveScreens?: boolean } = {};

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
