import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner, gap } from '../theme/metrics';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Makes it one of several choices. */
  selected?: boolean;
  /** Ends in an arrow, for a pill that opens a list. */
  opensList?: boolean;
}

export function Pill({ label, icon, selected, opensList, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'text';
  const choice = selected !== undefined && ({ role: 'radio', 'aria-checked': selected } as const);
  return (
    <Tappable aria-label={label} style={[styles.target, style]} {...choice} {...rest}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <AppText kind="captionStrong" tone={tone} numberOfLines={1} maxScale={1.5} style={styles.label}>
          {label}
        </AppText>
        {opensList && <Icon name="expand-more" size={20} tone={tone} />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { justifyContent: 'center', maxWidth: '100%', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs + 2,
    minHeight: 40,
    paddingHorizontal: gap.m,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  label: { flexShrink: 1 },
}));
