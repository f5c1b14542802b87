import { fitInto } from '../../lib/photos/sizes';
import { documents } from '../files/documents';
import type * as phone from './writeJpeg';

// In a browser, expo-image-manipulator resizes pixel by pixel in script, which freezes the page for seconds.
export const writeJpeg: typeof phone.writeJpeg = async (sourceUri, path, rendition) => {
  const original = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const size = fitInto(original, rendition);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d')!;
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, size.width, size.height);
  original.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: rendition.quality });
  await documents.write(path, new Uint8Array(await jpeg.arrayBuffer()));
  return size;
};
