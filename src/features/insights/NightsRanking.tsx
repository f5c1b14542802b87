import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { NightsWith } from '../../lib/summary/history';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Meter } from '../../ui/Meter';
import { Panel } from '../../ui/Panel';
import { SectionTitle } from '../../ui/SectionTitle';
import { Column, Row } from '../../ui/layout';

const SHOWN_AT_FIRST = 5;

/** `rows` come with the most nights first. */
export function NightsRanking({ title, rows }: { title: string; rows: readonly NightsWith[] }): ReactElement {
  const { t } = useWording();
  const [all, setAll] = useState(false);
  const most = Math.max(1, rows[0]?.nights ?? 0);
  return (
    <>
      <SectionTitle title={title} />
      <Panel style={styles.panel}>
        {(all ? rows : rows.slice(0, SHOWN_AT_FIRST)).map(({ name, nights, cruises }) => {
          const label = name || t('insights.noLine');
          return (
            <Column key={name} space="xs">
              <Row wrap style={styles.line}>
                <AppText kind="strong" style={styles.name}>
                  {label}
                </AppText>
                <AppText kind="caption" tone="muted" style={styles.name}>
                  {t('common.nights', { count: nights })} · {t('common.cruises', { count: cruises })}
                </AppText>
              </Row>
              <Column aria-hidden>
                <Meter label={label} share={nights / most} />
              </Column>
            </Column>
          );
        })}
        {rows.length > SHOWN_AT_FIRST && (
          <ActionButton
            look="text"
            label={all ? t('insights.showFewer') : t('insights.showAll', { count: rows.length })}
            onPress={() => setAll(!all)}
          />
        )}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: gap.m },
  line: { justifyContent: 'space-between', rowGap: 0 },
  name: { flexShrink: 1 },
});
