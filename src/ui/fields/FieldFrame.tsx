import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useWording } from '../../store/device';
import { TOUCH_TARGET, corner, gap } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { Column } from '../layout';

export interface FieldProps {
  label: string;
  /** The translation key of what is wrong, as `checkRecord` gives it. */
  fault?: string;
  /** Shares a wrapping row with its neighbours, from this width. */
  basis?: number;
}

interface Props extends FieldProps {
  focused?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A field's label, box and fault. The control inside carries the label for screen readers. */
export function FieldFrame({ label, fault, basis, focused, boxStyle, children }: Props): ReactElement {
  const styles = useStyles();
  const message = useWording().fieldFault(fault);
  return (
    <Column space="xs" style={basis !== undefined && [styles.shared, { flexBasis: basis }]}>
      <AppText kind="label" tone="muted" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, focused && styles.focused, message ? styles.faulty : null, boxStyle]}>
        {children}
      </View>
      {message ? (
        <AppText kind="caption" tone="danger" role="alert">
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  shared: { flexGrow: 1, flexShrink: 1, alignSelf: 'flex-start' },
  box: {
    minHeight: TOUCH_TARGET,
    marginBottom: gap.xs / 2,
    borderRadius: corner.s,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  faulty: { borderColor: palette.danger },
}));
