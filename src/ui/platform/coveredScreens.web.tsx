import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

// The navigators would hide a covered screen with `display: none`. Its lists then measure each row as
// 0 high and draw them all, and it loses its scroll position. So it stays laid out, and is only not shown.

export const stackKeepsLayout = { presentation: 'transparentModal' } as const;
export const tabsKeepLayout = { detachInactiveScreens: false };

function ShownInFront({ children }: { children: ReactElement }): ReactElement {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flexDirection: 'column', flex: 1, contain: 'strict', contentVisibility }}>
      {children}
    </div>
  );
}

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ShownInFront>{children}</ShownInFront>;
}
