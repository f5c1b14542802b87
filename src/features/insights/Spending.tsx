import type { ReactElement } from 'react';

import type { Money } from '../../lib/money/totals';
import { useWording } from '../../store/device';
import { AppText } from '../../ui/AppText';
import { Panel } from '../../ui/Panel';
import { SectionTitle } from '../../ui/SectionTitle';

export function Spending({ totals }: { totals: readonly Money[] }): ReactElement {
  const { t, money } = useWording();
  return (
    <>
      <SectionTitle
        title={t('insights.expenses')}
        aside={totals.length > 1 ? t('insights.expensesAside') : undefined}
      />
      <Panel>
        {totals.map(({ amount, currency }) => (
          <AppText key={currency} kind="readout">
            {money(amount, currency)}
          </AppText>
        ))}
        {!totals.length && <AppText tone="muted">{t('insights.noExpenses')}</AppText>}
      </Panel>
    </>
  );
}
