import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { themedStyles, usePalette } from '../theme/usePalette';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function Meter({ label, share, tone = 'primary' }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: usePalette()[tone] }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: corner.round, backgroundColor: palette.border },
  fill: { height: 10, borderRadius: corner.round },
}));
