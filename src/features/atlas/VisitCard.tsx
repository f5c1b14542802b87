import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { stayOf } from '../../lib/summary/visits';
import { minutesInPort } from '../../lib/voyage/schedule';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Column, Row } from '../../ui/layout';
import { PhotoStrip } from '../photos/PhotoStrip';
import type { PortRow } from './portRows';

const PHOTO_SIZE = 96;

export function VisitCard({ visit }: { visit: Extract<PortRow, { kind: 'visit' }> }): ReactElement {
  const { calls, today, photos, excursions } = visit;
  const { t, day, stopTimes, exactStay } = useWording();
  const navigation = useNavigation();
  const stay = stayOf(visit);
  const minutes = minutesInPort(stay);
  const times = stay.missed
    ? []
    : [stopTimes(stay), minutes !== null && t('common.inPort', { stay: exactStay(minutes) })];
  const facts = [calls.length > 1 && t('atlas.port.turnaround'), ...times].filter(Boolean).join(' · ');

  return (
    <Panel flush highlight={today ? 'now' : undefined}>
      <Column space="none" style={styles.head}>
        <Row wrap style={styles.date}>
          <AppText kind="heading" role="heading" aria-level={3}>
            {day(stay.dayDate, 'weekdayDate')}
          </AppText>
          {today && (
            <AppText kind="label" tone="now">
              {t('common.today')}
            </AppText>
          )}
        </Row>
        {facts ? (
          <AppText kind="caption" tone="muted">
            {facts}
          </AppText>
        ) : null}
      </Column>
      {calls.map(({ voyage: { cruise }, stop }) => (
        <ListRow
          key={stop.id}
          icon="directions-boat"
          title={cruise.ship}
          detail={cruise.name}
          onPress={() => navigation.navigate('Stop', { stopId: stop.id })}
        />
      ))}
      {photos.length + excursions.length > 0 && (
        <Column space="m" style={styles.moments}>
          {excursions.map(({ id, title }) => (
            <Row key={id} space="m">
              <Icon name="hiking" tone="primary" />
              <Column fill>
                <AppText>{title}</AppText>
              </Column>
            </Row>
          ))}
          {photos.length > 0 && <PhotoStrip photos={photos} size={PHOTO_SIZE} />}
        </Column>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: gap.m, paddingTop: gap.m },
  date: { justifyContent: 'space-between', rowGap: 0 },
  moments: { paddingHorizontal: gap.m, paddingBottom: gap.m },
});
