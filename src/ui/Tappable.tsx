import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '../theme/metrics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: at least 48 pt, a button to screen readers, and dimmed while pressed. */
export function Tappable({ style, disabled, onPress, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
