import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { YearTally } from '../../lib/summary/tally';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { Segments } from '../../ui/Segments';

type Measure = 'nights' | 'cruises';

const TALLEST = 120;
const BAR_WIDTH = 26;
/** A year with nothing keeps a stub, so that the gap reads as one. */
const STUB = 2;

export function YearBars({ years }: { years: readonly YearTally[] }): ReactElement {
  const { t, number } = useWording();
  const palette = usePalette();
  const [measure, setMeasure] = useState<Measure>('nights');
  const scroller = useRef<ScrollView>(null);
  const most = Math.max(1, ...years.map((year) => year[measure]));

  return (
    <>
      <Segments
        options={[
          { value: 'nights', label: t('insights.nights') },
          { value: 'cruises', label: t('insights.cruises') },
        ]}
        value={measure}
        onChange={setMeasure}
      />
      <Panel flush>
        <ScrollView
          ref={scroller}
          horizontal
          tabIndex={0}
          contentContainerStyle={styles.bars}
          onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
        >
          {years.map(({ year, ...counts }) => {
            const value = counts[measure];
            const height = Math.max(STUB, (value / most) * TALLEST);
            const spoken = [
              t('common.cruises', { count: counts.cruises }),
              t('common.nights', { count: counts.nights }),
            ];
            return (
              <View
                key={year}
                accessible
                role="img"
                aria-label={`${year}: ${spoken.join(', ')}`}
                style={styles.year}
              >
                <AppText kind="captionStrong" tone={value ? 'text' : 'muted'} maxScale={1.4}>
                  {number(value)}
                </AppText>
                <Svg width={BAR_WIDTH} height={height}>
                  <Rect
                    width={BAR_WIDTH}
                    height={height}
                    rx={Math.min(6, height / 2)}
                    fill={value ? palette.primary : palette.border}
                  />
                </Svg>
                <AppText kind="label" tone="muted" maxScale={1.4}>
                  {year}
                </AppText>
              </View>
            );
          })}
        </ScrollView>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'space-evenly', gap: gap.s, padding: gap.m },
  year: { alignItems: 'center', gap: gap.xs },
});
