import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, gap } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Column } from './layout';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of an icon: a thumbnail or a flag. */
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron, unless this is given (null for nothing). */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, icon, leading, trailing, tone, onPress }: Props): ReactElement {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone={tone ?? 'primary'} />)}
      <Column fill space="none">
        <AppText kind="strong" tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText kind="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.m,
    minHeight: TOUCH_TARGET + gap.xs,
    paddingHorizontal: gap.m,
    paddingVertical: gap.s,
  },
});
