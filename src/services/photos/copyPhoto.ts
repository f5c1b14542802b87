import { isDiskFull } from '../../lib/fault';
import type { CopiedPhoto, LeftOutReason, PickedPhoto, WaitingPhoto } from '../../lib/photos/newPhotos';
import { FULL_PHOTO } from '../../lib/photos/sizes';
import { photoPath } from '../../lib/records/photoPaths';
import { mintId } from '../device/ids';
import type { Logbook } from '../logbook/logbook';
import { locateThumbnail } from './photoUris';
import { writeJpeg } from './writeJpeg';

export function awaitingCopy(picked: PickedPhoto): WaitingPhoto {
  const id = mintId();
  return { ...picked, id, localUri: photoPath(id) };
}

/** Makes the app's own copy and its thumbnail, or says why not. They are loose until a record holds them. */
export async function copyPhoto(
  logbook: Logbook,
  { source, ...photo }: WaitingPhoto,
): Promise<CopiedPhoto | LeftOutReason> {
  const files = [photo.localUri];
  try {
    await logbook.expectPhotoFiles(files);
    const size = await writeJpeg(source, photo.localUri, FULL_PHOTO);
    await locateThumbnail(photo.localUri);
    // A draft that was discarded meanwhile took the file off the list before it existed.
    await logbook.expectPhotoFiles(files);
    return { ...photo, ...size };
  } catch (error) {
    await logbook.discardPhotoFiles(files);
    return isDiskFull(error) ? 'noRoom' : 'unreadable';
  }
}
