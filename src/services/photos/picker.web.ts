import { load } from 'exifreader';

import type { PickedPhoto } from '../../lib/photos/newPhotos';
import { readTakenAt } from '../../lib/photos/takenAt';
import type * as phone from './picker';

// In a browser, expo-image-picker gives no dates, and drops the whole choice over one file that is no image.

async function photoOf(file: File): Promise<PickedPhoto> {
  const tags = await load(file, { length: 256 * 1024 }).catch(() => null);
  return { source: URL.createObjectURL(file), takenAt: readTakenAt(tags?.DateTimeOriginal?.description) };
}

async function choose(attribute: 'multiple' | 'capture', value: string): Promise<PickedPhoto[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  input.setAttribute(attribute, value);
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();
  return Promise.all([...(input.files ?? [])].map(photoOf));
}

export const pickFromLibrary: typeof phone.pickFromLibrary = () => choose('multiple', '');
export const takeWithCamera: typeof phone.takeWithCamera = () => choose('capture', 'environment');
export const takePendingPick: typeof phone.takePendingPick = async () => [];
export const releasePicked: typeof phone.releasePicked = ({ source }) => URL.revokeObjectURL(source);
