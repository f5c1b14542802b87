import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { corner, gap } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';

interface Props {
  first?: boolean;
  last?: boolean;
  /** Amber, for what happens today. */
  now?: boolean;
  children: ReactNode;
}

/** A slice of a card whose rows are separate items of a long list. */
export function CardPart({ first, last, now, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.part,
        first && styles.first,
        last && styles.last,
        last && !first && styles.foot,
        now && styles.now,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  part: {
    // Reaches under the slice above, since rows of fractional height would leave a hairline.
    marginTop: -1,
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    marginTop: gap.s,
    borderTopWidth: 1,
    borderTopLeftRadius: corner.m,
    borderTopRightRadius: corner.m,
  },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: corner.m, borderBottomRightRadius: corner.m },
  foot: { paddingBottom: gap.xs },
  now: { borderColor: palette.now },
}));
