import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItineraryRow } from '../../lib/itinerary/rows';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Tappable } from '../../ui/Tappable';
import { Column, Row } from '../../ui/layout';
import { useTextScale } from '../../ui/platform/textScale';
import { useWindowShape } from '../../ui/useWindowShape';

interface Props {
  row: ItineraryRow;
  withMonth: boolean;
  /** Makes the date and the children one button, with these words after the date. */
  press?: { words: readonly (string | false | undefined)[]; onPress: () => void };
  trailing?: ReactNode;
  children: ReactNode;
}

const DATE_WIDTH = 62;
const LINE_HEIGHT = 54;

/** A row's first line: its date, what happens on it, and a control. Where room is short, the date stands above. */
export function RowLine({ row, withMonth, press, trailing, children }: Props): ReactElement {
  const { day } = useWording();
  const { cramped } = useWindowShape();
  const width = DATE_WIDTH * useTextScale();
  const date = row.leadsDay && (
    <AppText kind="captionStrong" tone="muted">
      {day(row.day, cramped ? 'weekdayDayMonth' : withMonth ? 'dayMonth' : 'weekdayDay')}
    </AppText>
  );
  const content = cramped ? (
    <Column fill space="none" style={styles.stacked}>
      {date}
      {children}
    </Column>
  ) : (
    <>
      <View style={{ width }}>
        {date && withMonth && (
          <AppText kind="label" tone="muted">
            {day(row.day, 'weekday')}
          </AppText>
        )}
        {date}
      </View>
      <View style={styles.content}>{children}</View>
    </>
  );
  return (
    <Row space="none">
      {press ? (
        <Tappable
          aria-label={`${day(row.day, 'weekdayDayMonth')}: ${press.words.filter(Boolean).join(', ')}`}
          onPress={press.onPress}
          style={styles.main}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.s,
    minHeight: LINE_HEIGHT,
    paddingLeft: gap.m,
  },
  content: { flex: 1, minWidth: 0, paddingVertical: gap.xs - 1 },
  stacked: { paddingVertical: gap.s },
});
