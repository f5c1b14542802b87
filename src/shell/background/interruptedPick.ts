import { CommonActions } from '@react-navigation/native';

import { addPickedToStop } from '../../features/photos/addStopPhotos';
import { photoFilesOf, withPicked } from '../../lib/journal/entryForm';
import { navigationRef } from '../../navigation/navigationRef';
import { awaitingCopy } from '../../services/photos/copyPhoto';
import { takeInterruptedTarget } from '../../services/photos/pickTarget';
import { takePendingPick } from '../../services/photos/picker';
import { keepDraft } from '../../store/drafts';
import { attempt } from '../../ui/toasts';

async function resumePick(): Promise<void> {
  const target = await takeInterruptedTarget();
  const picked = target ? await takePendingPick() : [];
  if (!target || !picked.length) return;
  if ('stop' in target) return addPickedToStop(target.stop, picked);

  const { route, form } = target;
  const value = { ...form, photos: withPicked(form.photos, picked.map(awaitingCopy)) };
  await keepDraft({ route, title: 'journal.entry', value, photoFiles: photoFilesOf(value) });
  const reopen = (): void => navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
  if (navigationRef.isReady()) return reopen();
  const stopWaiting = navigationRef.addListener('ready', () => {
    stopWaiting();
    reopen();
  });
}

/** Takes the photos to where they were picked for, if Android killed the app behind its camera or picker. */
export function startInterruptedPick(): () => void {
  void attempt(resumePick);
  return () => undefined;
}
