import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { corner, gap } from '../theme/metrics';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function BlankSlate({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column space="m" style={styles.slate}>
      <View style={styles.badge}>
        <Icon name={icon} size={36} tone="primary" />
      </View>
      <AppText kind="title" centred role="heading" aria-level={2}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="muted" centred>
          {message}
        </AppText>
      ) : null}
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  slate: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingVertical: gap.xxl },
  badge: {
    alignSelf: 'center',
    padding: gap.l + 2,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  actions: { paddingTop: gap.m },
}));
