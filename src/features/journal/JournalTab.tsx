import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRead } from '../../hooks/useRead';
import type { Voyage } from '../../lib/voyage/voyage';
import { useWording } from '../../store/device';
import { journalRead } from '../../store/journal';
import { ActionButton } from '../../ui/ActionButton';
import { BlankSlate } from '../../ui/BlankSlate';
import { PageFoot, Scroller } from '../../ui/scrolling';
import { JournalList } from './JournalList';

export function JournalTab({ voyage }: { voyage: Voyage }): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const cruiseId = voyage.cruise.id;
  const entries = useRead(journalRead(cruiseId));
  return (
    <>
      <View style={styles.list}>
        {entries?.length === 0 ? (
          <Scroller>
            <BlankSlate
              icon="auto-stories"
              title={t('journal.emptyTitle')}
              message={t('journal.emptyMessage')}
            />
          </Scroller>
        ) : (
          entries && <JournalList key={cruiseId} voyage={voyage} entries={entries} />
        )}
      </View>
      <PageFoot>
        <ActionButton
          icon="edit"
          label={t('journal.write')}
          onPress={() => navigation.navigate('EntryEditor', { cruiseId })}
        />
      </PageFoot>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
