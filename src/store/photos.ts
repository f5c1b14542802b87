import type { Photo } from '../lib/records/types';
import { appLogbook } from '../services/logbook/appLogbook';
import { movePhoto, readPhotosOf } from '../services/logbook/photos';
import { defineRead } from './readCache';

export const photosOfRead = defineRead(['photo'], readPhotosOf);

export function reorderPhoto(photo: Photo, position: number): Promise<void> {
  return movePhoto(appLogbook(), photo, position);
}

export function deletePhoto({ id }: Photo): Promise<void> {
  return appLogbook().write({ remove: { photo: [id] } });
}
