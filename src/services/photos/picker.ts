import { File } from 'expo-file-system';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PickedPhoto } from '../../lib/photos/newPhotos';
import { readTakenAt } from '../../lib/photos/takenAt';

// Full quality hands the file over as it is, since it is encoded anew anyway.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true, quality: 1 };

function photosOf({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({
    source: uri,
    takenAt: readTakenAt(exif?.DateTimeOriginal),
  }));
}

/** The system's picker needs no permission. Cancelling gives no photos. */
export async function pickFromLibrary(limit?: number): Promise<PickedPhoto[]> {
  return photosOf(
    await launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: limit ?? 0,
    }),
  );
}

export async function takeWithCamera(): Promise<PickedPhoto[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return launchCameraAsync(OPTIONS).then(photosOf, (error: { code?: string }) => {
    // Android 9 and older also ask for storage, as the camera opens.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
    throw error;
  });
}

/** What was picked while Android had killed the app behind the picker. It answers once. */
export async function takePendingPick(): Promise<PickedPhoto[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? photosOf(result) : [];
}

/** Deletes the picker's temporary copy, which still holds the photo's location. */
export function releasePicked({ source }: PickedPhoto): void {
  try {
    new File(source).delete();
  } catch {
    // It lies in the cache, which the system may have cleared already.
  }
}
