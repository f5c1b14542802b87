import type { ReactElement, ReactNode } from 'react';

import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Column, Row } from './layout';

const ICONS = { muted: 'info-outline', now: 'warning-amber', danger: 'error-outline' } as const;

interface Props {
  message: string;
  tone?: keyof typeof ICONS;
  children?: ReactNode;
}

/** A message that stays on the page, with any buttons that answer it. */
export function Notice({ message, tone = 'muted', children }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Panel style={tone !== 'muted' && { borderColor: palette[tone] }}>
      <Row>
        <Icon name={ICONS[tone]} tone={tone} />
        <Column fill>
          <AppText
            kind="caption"
            role={tone === 'danger' ? 'alert' : undefined}
            accessibilityLiveRegion="polite"
          >
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Panel>
  );
}
