import type { Expense } from '../../lib/records/types';
import type { IconName } from '../../ui/Icon';

export const categoryIcons: Record<Expense['category'], IconName> = {
  onboard: 'directions-boat',
  drinks: 'local-bar',
  excursion: 'hiking',
  dining: 'restaurant',
  shopping: 'shopping-bag',
  transport: 'local-taxi',
  tips: 'volunteer-activism',
  other: 'receipt-long',
};
