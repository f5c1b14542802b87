import type { EntryWithPhotos } from '../../lib/journal/journalRows';
import { currentWording } from '../../store/device';
import { deleteEntry } from '../../store/journal';
import { askToConfirm } from '../../ui/sheets/questions';
import { attempt, showToast } from '../../ui/toasts';

/** Gives whether the entry is gone. */
export async function askToDeleteEntry({ entry, photos }: EntryWithPhotos): Promise<boolean> {
  const { t } = currentWording();
  const sure = await askToConfirm({
    title: t('journal.deleteTitle'),
    message: t(photos.length ? 'journal.deleteWithPhotos' : 'journal.deleteMessage', {
      count: photos.length,
    }),
    action: t('common.delete'),
    destructive: true,
  });
  const deleted = sure && (await attempt(() => deleteEntry(entry)));
  if (deleted) showToast(t('journal.deleted'));
  return deleted;
}
