import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { flagOf } from '../../lib/ports/countries';
import { usePalette } from '../../theme/usePalette';

/** The width of what leads a row of the summary: a flag, a photo or an icon. */
export const LEAD_SIZE = 44;

/** Decoration beside the country's name. A system without flags shows the country's two letters. */
export function Flag({ countryCode }: { countryCode: string }): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.flag, { color: usePalette().muted }]}>
      {flagOf(countryCode)}
    </Text>
  );
}

const styles = StyleSheet.create({
  flag: { width: LEAD_SIZE, fontSize: 28, lineHeight: 36, textAlign: 'center' },
});
