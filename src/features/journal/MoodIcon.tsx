import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '../../store/device';
import { Icon } from '../../ui/Icon';
import { moodAt } from './moods';

export function MoodIcon({ mood, size = 24 }: { mood: number; size?: number }): ReactElement {
  const { t } = useWording();
  const { icon, name } = moodAt(mood);
  return (
    <View accessible role="img" aria-label={t('journal.moodIs', { mood: t(name) })}>
      <Icon name={icon} size={size} tone="now" />
    </View>
  );
}
