import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { useWording } from '../../store/device';
import { ActionButton } from '../../ui/ActionButton';
import { BlankSlate } from '../../ui/BlankSlate';

export function FirstCruiseSlate(props: Omit<ComponentProps<typeof BlankSlate>, 'children'>): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <BlankSlate {...props}>
      <ActionButton
        icon="add"
        label={t('atlas.empty.newCruise')}
        onPress={() => navigation.navigate('CruiseEditor')}
      />
    </BlankSlate>
  );
}
