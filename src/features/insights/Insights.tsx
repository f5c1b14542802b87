import { type ReactElement, memo, useDeferredValue, useMemo } from 'react';

import type { Money } from '../../lib/money/totals';
import { historyOf } from '../../lib/summary/history';
import type { Voyage } from '../../lib/voyage/voyage';
import { useWording } from '../../store/device';
import { AppText } from '../../ui/AppText';
import { BlankSlate } from '../../ui/BlankSlate';
import { Readouts } from '../../ui/Readouts';
import { SectionTitle } from '../../ui/SectionTitle';
import { Column } from '../../ui/layout';
import { Scroller } from '../../ui/scrolling';
import { useTally } from '../atlas/useTally';
import { NewCruiseButtons } from '../logbook/NewCruiseButtons';
import { CruisingHistory } from './CruisingHistory';
import { Spending } from './Spending';
import { YearBars } from './YearBars';

interface Props {
  voyages: readonly Voyage[];
  spending: readonly Money[];
}

export const Insights = memo(function Insights({ voyages, spending }: Props): ReactElement {
  const { t, number } = useWording();
  const tally = useTally(voyages);
  const history = useMemo(() => historyOf(tally), [tally]);
  // The totals come first; fifty years of bars and the history follow a frame later.
  const detailed = useDeferredValue(true, false);
  return (
    <Scroller>
      <Column>
        <Readouts
          items={[
            { label: t('insights.cruises'), value: number(tally.cruises) },
            { label: t('insights.nightsAboard'), value: number(tally.nights) },
          ]}
        />
        <Readouts
          items={[
            { label: t('insights.seaDays'), value: number(tally.seaDays) },
            { label: t('atlas.ports'), value: number(tally.ports) },
            { label: t('atlas.countries'), value: number(tally.countries) },
          ]}
        />
      </Column>
      {history ? (
        detailed && (
          <>
            <SectionTitle title={t('insights.byYear')} />
            <YearBars years={tally.years} />
            <Spending totals={spending} />
            <CruisingHistory history={history} />
            <AppText kind="caption" tone="muted">
              {t('insights.counting')}
            </AppText>
          </>
        )
      ) : (
        <>
          <BlankSlate
            icon="insights"
            title={t('insights.empty.title')}
            message={t(voyages.length ? 'insights.empty.booked' : 'insights.empty.message')}
          >
            <NewCruiseButtons />
          </BlankSlate>
          {spending.length > 0 && <Spending totals={spending} />}
        </>
      )}
    </Scroller>
  );
});
