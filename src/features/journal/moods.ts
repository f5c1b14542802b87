import type { MessageKey } from '../../i18n/translate';
import type { IconName } from '../../ui/Icon';

interface Mood {
  level: number;
  icon: IconName;
  name: MessageKey;
}

export const moods: readonly Mood[] = [
  { level: 1, icon: 'sentiment-very-dissatisfied', name: 'journal.moods.awful' },
  { level: 2, icon: 'sentiment-dissatisfied', name: 'journal.moods.low' },
  { level: 3, icon: 'sentiment-neutral', name: 'journal.moods.okay' },
  { level: 4, icon: 'sentiment-satisfied', name: 'journal.moods.good' },
  { level: 5, icon: 'sentiment-very-satisfied', name: 'journal.moods.wonderful' },
];

export function moodAt(level: number): Mood {
  return moods[level - 1]!;
}
