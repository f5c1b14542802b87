import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { plotVoyages } from '../../lib/chart/plot';
import type { PortRecord } from '../../services/summary/portRecord';
import { useWording } from '../../store/device';
import { gap } from '../../theme/metrics';
import { BlankSlate } from '../../ui/BlankSlate';
import { SectionTitle } from '../../ui/SectionTitle';
import { LongList } from '../../ui/scrolling';
import { EntryCard } from '../journal/EntryCard';
import { PortHead } from './PortHead';
import { VisitCard } from './VisitCard';
import { portRows } from './portRows';
import { useTally } from './useTally';

/** The visual record of a destination. */
export function PortVisits({ record }: { record: PortRecord }): ReactElement {
  const { t } = useWording();
  const { visits, visitedPorts } = useTally(record.voyages);
  const plot = useMemo(() => plotVoyages([], visits), [visits]);
  const rows = useMemo(() => portRows(record, visits), [record, visits]);
  return (
    <LongList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ListHeaderComponent={
        <PortHead
          port={record.port}
          plot={plot}
          visits={visitedPorts[0]?.visits ?? []}
          photoCount={record.photos.length}
        />
      }
      ListHeaderComponentStyle={styles.head}
      ListEmptyComponent={
        <BlankSlate icon="anchor" title={t('atlas.port.none')} message={t('atlas.port.noneMessage')} />
      }
      renderItem={({ item: row }) =>
        row.kind === 'section' ? (
          <SectionTitle title={t(`atlas.port.${row.section}`)} />
        ) : row.kind === 'visit' ? (
          <VisitCard visit={row} />
        ) : (
          <View style={styles.entry}>
            <EntryCard entry={row.entry} photos={row.photos} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ head: { paddingBottom: gap.s }, entry: { paddingLeft: gap.l } });
