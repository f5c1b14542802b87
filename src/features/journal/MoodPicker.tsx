import type { ReactElement } from 'react';

import { tick } from '../../services/device/haptics';
import { useWording } from '../../store/device';
import { corner } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Row } from '../../ui/layout';
import { moods } from './moods';

export function MoodPicker({
  mood,
  onChange,
}: {
  mood: number;
  onChange: (mood: number) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useWording();
  function choose(level: number): void {
    tick();
    onChange(level);
  }
  return (
    <Row role="radiogroup" aria-label={t('journal.mood')}>
      {moods.map(({ level, icon, name }) => (
        <Tappable
          key={level}
          role="radio"
          aria-label={t(name)}
          aria-checked={level === mood}
          onPress={() => choose(level)}
          style={[styles.mood, level === mood && styles.chosen]}
        >
          <Icon name={icon} size={30} tone={level === mood ? 'onPrimary' : 'muted'} />
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  mood: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.m,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.now, backgroundColor: palette.now },
}));
