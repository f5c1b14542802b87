import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { gap } from '../theme/metrics';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { Row } from './layout';

interface Props {
  title: string;
  /** A quiet note at the far end, such as a count or a date. */
  aside?: string;
  /** A control at the far end. */
  children?: ReactNode;
}

export function SectionTitle({ title, aside, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap style={styles.row}>
      <Row style={styles.title}>
        <View style={styles.accent} />
        <AppText kind="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </AppText>
      </Row>
      {aside ? (
        <AppText kind="caption" tone="muted">
          {aside}
        </AppText>
      ) : null}
      {children}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingTop: gap.s, rowGap: 0 },
  accent: { width: 4, height: 18, borderRadius: 2, backgroundColor: palette.primary },
  title: { flexGrow: 1, flexShrink: 1 },
}));
