import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { corner, gap } from '../theme/metrics';
import { themedStyles, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const TONES = { filled: 'onPrimary', outlined: 'text', text: 'primary', danger: 'danger' } as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  look?: keyof typeof TONES;
  busy?: boolean;
  /** Shares a row's width equally with its neighbours. */
  grow?: boolean;
}

export function ActionButton({
  label,
  icon,
  look = 'filled',
  busy,
  grow,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[look];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[look], grow && styles.grow, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <AppText
        kind="strong"
        tone={tone}
        centred
        maxScale={look === 'text' ? 1.4 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.s,
    paddingHorizontal: gap.m,
    paddingVertical: gap.s,
    borderRadius: corner.m,
  },
  filled: { backgroundColor: palette.primary },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  danger: { borderWidth: 1, borderColor: palette.danger },
  text: {},
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
}));
