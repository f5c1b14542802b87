import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET, gap, textStyles } from '../../theme/metrics';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { kindStyles } from '../AppText';

export interface BareInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A text input in the app's type, with no frame of its own. */
export function BareInput({ label, style, multiline, ...rest }: BareInputProps): ReactElement {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={usePalette().muted}
      maxFontSizeMultiplier={textStyles.body.maxScale}
      autoComplete="off"
      multiline={multiline}
      style={[styles.input, multiline && styles.multiline, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    fontFamily: kindStyles.body.fontFamily,
    fontSize: kindStyles.body.fontSize,
    color: palette.text,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: gap.m,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A line height shifts a single line off centre on iOS, so only prose has one.
  multiline: {
    lineHeight: kindStyles.body.lineHeight,
    minHeight: 120,
    paddingTop: gap.m,
    paddingBottom: gap.m,
    textAlignVertical: 'top',
  },
}));
