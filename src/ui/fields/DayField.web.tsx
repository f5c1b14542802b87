import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIRST_DAY, LAST_DAY, isDay } from '../../lib/records/fields';
import { useWording } from '../../store/device';
import { TOUCH_TARGET, fontFamilies, gap, textStyles } from '../../theme/metrics';
import { usePalette, useScheme } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { useTextScale } from '../platform/textScale';
import type { DayFieldProps } from './DayField';
import { FieldFrame } from './FieldFrame';

/** The browser's own date input, which can be typed into or picked from. */
export function DayField({ value, onChange, near: _, ...frame }: DayFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const { day } = useWording();
  const { text } = usePalette();
  // The input follows the browser's menus, which may not be in the user's language, so at rest it is covered.
  const written = !focused && isDay(value) && day(value);
  const look = {
    color: written ? 'transparent' : text,
    colorScheme: useScheme(),
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize * Math.min(useTextScale(), textStyles.body.maxScale),
    minHeight: TOUCH_TARGET,
    padding: `0 ${gap.s}px 0 ${gap.m}px`,
    border: 0,
    outline: 0,
    background: 'none',
  };
  return (
    <FieldFrame {...frame} focused={focused} boxStyle={styles.box}>
      <input
        type="date"
        aria-label={frame.label}
        min={FIRST_DAY}
        max={LAST_DAY}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={look}
      />
      {written && (
        <View aria-hidden style={styles.written}>
          <AppText>{written}</AppText>
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
  written: {
    position: 'absolute',
    left: gap.m,
    height: '100%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
