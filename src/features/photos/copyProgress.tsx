import type { ReactElement } from 'react';
import { type StoreApi, createStore, useStore } from 'zustand';

import { currentWording, useWording } from '../../store/device';
import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Meter } from '../../ui/Meter';
import { showSheet } from '../../ui/sheets/sheetStack';

interface Props {
  done: StoreApi<number>;
  total: number;
  onStop: () => void;
}

function CopyProgress({ done, total, onStop }: Props): ReactElement {
  const { t } = useWording();
  const count = useStore(done);
  return (
    <>
      <Meter label={t('photos.adding')} share={count / total} />
      <AppText tone="muted">{t('photos.countOf', { count, total })}</AppText>
      <ActionButton look="outlined" label={t('photos.stop')} onPress={onStop} />
    </>
  );
}

interface Progress {
  onProgress: (done: number) => void;
  signal: AbortSignal;
  hide: () => void;
}

/** Stop ends the work, while closing the sheet lets it go on unseen. One photo is too quick for a sheet. */
export function showCopyProgress(total: number): Progress {
  const done = createStore(() => 0);
  const stopped = new AbortController();
  let hide = (): void => undefined;
  if (total > 1) {
    void showSheet({ title: currentWording().t('photos.adding') }, (close) => {
      hide = close;
      return <CopyProgress done={done} total={total} onStop={() => stopped.abort()} />;
    });
  }
  return { onProgress: (count) => done.setState(count), signal: stopped.signal, hide };
}
