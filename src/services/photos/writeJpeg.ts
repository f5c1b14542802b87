import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { type PixelSize, type Rendition, fitInto } from '../../lib/photos/sizes';
import { documents } from '../files/documents';

/** Stores an upright copy of a picture. It is encoded anew from its pixels, so no metadata comes along. */
export async function writeJpeg(sourceUri: string, path: string, rendition: Rendition): Promise<PixelSize> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let copy: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    const size = fitInto(original, rendition);
    copy = await context.resize(size).renderAsync();
    const saved = await copy.saveAsync({ format: SaveFormat.JPEG, compress: rendition.quality });
    await documents.adopt(saved.uri, path);
    return size;
  } finally {
    // A bitmap takes tens of megabytes, which the garbage collector doesn't see.
    for (const held of [copy, original, context]) held?.release();
  }
}
