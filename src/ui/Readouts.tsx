import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { gap } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Panel } from './Panel';
import { Row } from './layout';
import { useWindowShape } from './useWindowShape';

export interface Readout {
  label: string;
  value: string;
  tone?: Tone;
}

/** Small labels over large numbers. They share a row, and wrap where their words need it. */
export function Readouts({ items }: { items: readonly Readout[] }): ReactElement {
  // Four that cannot share a row look better two by two than three and one.
  const inARow = useWindowShape().cramped && items.length === 4 ? 2 : items.length;
  // Equal shares, less the gaps. Only a cell whose words need more takes more.
  const minWidth = `${100 / inARow - (inARow > 3 ? 5 : 3)}%` as const;
  return (
    <Row wrap style={styles.row}>
      {items.map(({ label, value, tone }) => (
        <Panel
          key={label}
          flush
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, { minWidth }]}
        >
          <AppText kind="label" tone="muted" centred>
            {label}
          </AppText>
          <AppText kind="readout" tone={tone} centred>
            {value}
          </AppText>
        </Panel>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },

  cell: {
    flexGrow: 1,

    maxWidth: '100%',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: gap.s - 2,
  },
});
