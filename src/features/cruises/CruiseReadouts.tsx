import type { ReactElement } from 'react';

import type { Wording } from '../../i18n/wording';
import { type Progress, itineraryFigures } from '../../lib/voyage/progress';
import { type Voyage, nightsOf } from '../../lib/voyage/voyage';
import { useWording } from '../../store/device';
import { type Readout, Readouts } from '../../ui/Readouts';

function leadingReadout({ cruise }: Voyage, progress: Progress, { t, number }: Wording): Readout {
  if (progress.phase === 'completed') return { label: t('cruises.nights'), value: number(nightsOf(cruise)) };
  if (progress.phase === 'upcoming') {
    return {
      label: t('cruises.daysToGo', { count: progress.daysToGo }),
      value: number(progress.daysToGo),
      tone: 'primary',
    };
  }
  const { state, dayOfCruise } = progress.whereabouts;
  return state === 'boarding'
    ? { label: t('cruises.starts'), value: t('common.today'), tone: 'primary' }
    : { label: t('cruises.day'), value: `${dayOfCruise}/${nightsOf(cruise) + 1}` };
}

export function CruiseReadouts({ voyage, progress }: { voyage: Voyage; progress: Progress }): ReactElement {
  const wording = useWording();
  const figures = itineraryFigures(voyage);
  const counts = (['ports', 'seaDays', 'countries'] as const).map((figure) => ({
    label: wording.t(`cruises.${figure}`),
    value: wording.number(figures[figure]),
  }));
  return <Readouts items={[leadingReadout(voyage, progress, wording), ...counts]} />;
}
