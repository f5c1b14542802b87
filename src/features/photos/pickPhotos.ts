import type { Translate } from '../../i18n/translate';
import { type LeftOut, type PickedPhoto, leftOutReasons } from '../../lib/photos/newPhotos';
import { MAX_ENTRY_PHOTOS } from '../../lib/records/schemas';
import { type PickTarget, pickingFor } from '../../services/photos/pickTarget';
import { pickFromLibrary, takeWithCamera } from '../../services/photos/picker';
import { currentWording } from '../../store/device';
import { explainDenied } from '../../ui/sheets/questions';

export const photoSources = [
  { value: 'library', name: 'photos.library', icon: 'photo-library' },
  { value: 'camera', name: 'photos.camera', icon: 'photo-camera' },
] as const;

export type PhotoSource = (typeof photoSources)[number]['value'];

/** Gives no photos where the user cancels, or denies the camera, which it explains. */
export async function pickPhotos(
  source: PhotoSource,
  target: PickTarget,
  limit?: number,
): Promise<PickedPhoto[]> {
  const picked = await pickingFor(target, () =>
    source === 'camera' ? takeWithCamera() : pickFromLibrary(limit),
  );
  if (picked !== 'denied') return picked;
  const { t } = currentWording();
  await explainDenied({ title: t('photos.cameraDeniedTitle'), message: t('photos.cameraDeniedMessage') });
  return [];
}

/** Empty where nothing was left out. */
export function explainLeftOut(t: Translate, leftOut: LeftOut): string {
  return leftOutReasons
    .flatMap((reason) => {
      const count = leftOut[reason];
      return count ? t(`photos.${reason}`, { count, limit: MAX_ENTRY_PHOTOS }) : [];
    })
    .join(' ');
}
