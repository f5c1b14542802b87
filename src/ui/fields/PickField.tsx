import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gap } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface Props extends FieldProps {
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => unknown;
}

/** A field whose value is chosen in a sheet or picker. */
export function PickField({
  value,
  placeholder = '',
  icon = 'expand-more',
  onPress,
  ...frame
}: Props): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Tappable aria-label={`${frame.label}: ${value ?? placeholder}`} onPress={onPress} style={styles.row}>
        <AppText tone={value === null ? 'muted' : 'text'} style={styles.value}>
          {value ?? placeholder}
        </AppText>
        <Icon name={icon} size={20} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.xs, paddingLeft: gap.m, paddingRight: gap.s },
  value: { flex: 1, paddingVertical: gap.s },
});
