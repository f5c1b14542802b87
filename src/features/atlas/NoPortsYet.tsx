import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useWording } from '../../store/device';
import { ActionButton } from '../../ui/ActionButton';
import { BlankSlate } from '../../ui/BlankSlate';

export function NoPortsYet({ cruiseId }: { cruiseId: string }): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <BlankSlate icon="anchor" title={t('atlas.empty.noPorts')} message={t('atlas.empty.noPortsMessage')}>
      <ActionButton
        icon="add"
        label={t('atlas.empty.openItinerary')}
        onPress={() => navigation.navigate('Itinerary', { cruiseId })}
      />
    </BlankSlate>
  );
}
