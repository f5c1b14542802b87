import { type ReactElement, useState } from 'react';

import { mintId } from '../../services/device/ids';
import { appLogbook } from '../../services/logbook/appLogbook';
import { addSamples } from '../../services/logbook/samples';
import { currentMoment, useWording } from '../../store/device';
import { ActionButton } from '../../ui/ActionButton';
import { attempt } from '../../ui/toasts';

export function SamplesOffer(): ReactElement {
  const { t } = useWording();
  const [busy, setBusy] = useState(false);
  async function add(): Promise<void> {
    setBusy(true);
    // After success the button is gone; until then it stays busy, so that no second tap adds them twice.
    if (!(await attempt(() => addSamples(appLogbook(), currentMoment(), t, mintId)))) setBusy(false);
  }
  return <ActionButton look="text" label={t('samples.offer')} busy={busy} onPress={add} />;
}
