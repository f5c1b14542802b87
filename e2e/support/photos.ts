import type { Page } from '@playwright/test';

import { aPicture } from '../../__tests__/support/pictures';
import { button } from './app';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const jpegFile = (variant: number, buffer = aPicture(variant)): ChosenFile => ({
  name: 'IMG_0001.jpg',
  mimeType: 'image/jpeg',
  buffer,
});

/** Taps Library, and answers the browser's picker. */
export async function choosePhotos(page: Page, files: ChosenFile[]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await chooser).setFiles(files);
}

/** Adds what a phone held upright records: a quarter turn, the date and the place. */
export function withCameraTags(jpeg: Buffer): Buffer {
  const tiff = [
    '4d4d002a 00000008',
    // Orientation 6, then where the date's and the place's tags begin.
    '0003 0112 0003 00000001 00060000 8769 0004 00000001 00000032 8825 0004 00000001 00000058 00000000',
    `0001 9003 0002 00000014 00000044 00000000 ${Buffer.from('2027:05:17 11:58:02\0').toString('hex')}`,
    '0001 0001 0002 00000002 4e000000 00000000',
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
  ]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.of(0xff, 0xe1, 0, exif.length + 2),
    exif,
    jpeg.subarray(2),
  ]);
}
