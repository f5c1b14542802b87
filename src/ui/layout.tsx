import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { gap } from '../theme/metrics';

interface Props extends ViewProps {
  space?: keyof typeof gap | 'none';
  /** Takes the room that its row leaves, and lets its text wrap. */
  fill?: boolean;
}

export function Column({ space = 's', fill, style, ...rest }: Props): ReactElement {
  return <View style={[styles[space], fill && styles.fill, style]} {...rest} />;
}

export function Row({ space = 's', fill, wrap, style, ...rest }: Props & { wrap?: boolean }): ReactElement {
  return (
    <View style={[styles.row, styles[space], fill && styles.fill, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  none: {},
  xs: { gap: gap.xs },
  s: { gap: gap.s },
  m: { gap: gap.m },
  l: { gap: gap.l },
  xl: { gap: gap.xl },
  xxl: { gap: gap.xxl },
});
