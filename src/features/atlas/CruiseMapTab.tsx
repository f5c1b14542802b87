import { useNavigation } from '@react-navigation/native';
import { uniq, windowed } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { plotVoyages, routeOf } from '../../lib/chart/plot';
import { nauticalMiles } from '../../lib/ports/distance';
import type { Voyage } from '../../lib/voyage/voyage';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Column } from '../../ui/layout';
import { useScrollHold } from '../../ui/platform/dragSurface';
import { LongList, Scroller } from '../../ui/scrolling';
import { RouteMap } from '../chart/RouteMap';
import { CardPart } from './CardPart';
import { Flag } from './Flag';
import { NoPortsYet } from './NoPortsYet';
import { UnmatchedCalls } from './UnmatchedCalls';
import { useMapHeight } from './useMapHeight';
import { useTally } from './useTally';

export function CruiseMapTab({ voyage }: { voyage: Voyage }): ReactElement {
  const { t, day, portName, countryName } = useWording();
  const navigation = useNavigation();
  const height = useMapHeight();
  const [scrollEnabled, onHold] = useScrollHold();
  const voyages = useMemo(() => [voyage], [voyage]);
  const { visits } = useTally(voyages);
  const plot = useMemo(() => plotVoyages(voyages, visits), [voyages, visits]);

  const route = routeOf(voyage.stops);
  if (!route.length) {
    return (
      <Scroller>
        <NoPortsYet cruiseId={voyage.cruise.id} />
        <UnmatchedCalls voyages={voyages} />
      </Scroller>
    );
  }

  const miles = Math.round(sumBy(windowed(route, 2), ([from, to]) => nauticalMiles(from!.port, to!.port)));
  const countries = uniq(route.map(({ port }) => port.countryCode));
  return (
    <LongList
      data={route}
      keyExtractor={({ id }) => id}
      scrollEnabled={scrollEnabled}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <Column>
          <RouteMap plot={plot} height={height} onHold={onHold} />
          <SectionTitle
            title={t('atlas.route.title')}
            aside={t('common.countries', { count: countries.length })}
          />
        </Column>
      }
      renderItem={({ item: { port, dayDate }, index }) => (
        <CardPart first={index === 0} last={index === route.length - 1}>
          <ListRow
            leading={<Flag countryCode={port.countryCode} />}
            title={portName(port)}
            detail={`${countryName(port.countryCode)} · ${day(dayDate, 'weekdayDayMonth')}`}
            onPress={() => navigation.navigate('Port', { portId: port.id })}
          />
        </CardPart>
      )}
      ListFooterComponent={
        <Column space="m" style={styles.footer}>
          <UnmatchedCalls voyages={voyages} />
          {miles > 1 && (
            <AppText kind="caption" tone="muted">
              {t('atlas.route.miles', { count: miles })}
            </AppText>
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: gap.m } });
