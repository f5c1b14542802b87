import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/palettes';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

export function IconButton({ icon, label, tone = 'text', style, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} style={[styles.centre, style]} {...rest}>
      <Icon name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
