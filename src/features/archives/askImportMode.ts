import type { ImportMode } from '../../services/archives/importPlans';
import { currentWording } from '../../store/device';
import { usePreferences } from '../../store/preferences';
import { askToChoose, askToConfirm } from '../../ui/sheets/questions';
import type { ReadyImport } from './importSession';

function confirmReplace({ preview }: ReadyImport): Promise<boolean> {
  const { t } = currentWording();
  const sentences = [
    t('files.import.replaceWarning', {
      stored: t('common.cruises', { count: preview.storedCruises }),
      incoming: t('common.cruises', { count: preview.cruises.length }),
    }),
    ...(usePreferences.getState().syncEnabled ? [t('files.import.replaceSynced')] : []),
  ];
  return askToConfirm({
    title: t('files.import.replaceTitle'),
    message: sentences.join('\n\n'),
    action: t('files.import.replaceAction'),
    destructive: true,
  });
}

/** Undefined if the user backs out. */
export async function askImportMode(ready: ReadyImport): Promise<ImportMode | undefined> {
  if (ready.pending.kind === 'cruise') return 'copy';
  const { t } = currentWording();
  const mode = await askToChoose<ImportMode>({
    title: t('files.import.how'),
    choices: [
      {
        value: 'merge',
        icon: 'merge',
        label: t('files.import.merge'),
        detail: t('files.import.mergeDetail'),
      },
      !ready.pending.missingPart && {
        value: 'replace',
        icon: 'swap-horiz',
        label: t('files.import.replace'),
        detail: t('files.import.replaceDetail'),
        destructive: true,
      },
    ],
  });
  return mode === 'replace' && !(await confirmReplace(ready)) ? undefined : mode;
}
