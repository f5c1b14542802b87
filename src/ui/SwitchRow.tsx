import type { ReactElement } from 'react';
import { View } from 'react-native';

import { corner } from '../theme/metrics';
import { themedStyles } from '../theme/usePalette';
import { ListRow } from './ListRow';
import { Tappable } from './Tappable';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is one large target and one item to a screen reader. */
export function SwitchRow({ title, detail, value, onChange, disabled }: Props): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <Tappable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <ListRow title={title} detail={detail} trailing={track} />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { width: 50, padding: 3, borderRadius: corner.round, borderWidth: 2, borderColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary, borderColor: palette.primary },
  thumb: { width: 20, height: 20, borderRadius: corner.round, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onPrimary },
}));
