import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Page } from '../ui/Page';

export function ExpenseEditorScreen(
  _: StaticScreenProps<{ cruiseId: string; expenseId?: string }>,
): ReactElement {
  return <Page title="ExpenseEditor" />;
}
