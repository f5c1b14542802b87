import type { Page } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';
import { decode } from 'jpeg-js';

import { aPicture } from '../__tests__/support/pictures';
import { aPhoto } from '../__tests__/support/records';
import { IN_NAPLES, westernMed } from '../__tests__/support/westernMed';
import { button, expect, goTo, openApp, test, text } from './support/app';
import { choosePhotos, jpegFile, withCameraTags } from './support/photos';
import { storePhotoFiles, storedFiles } from './support/storage';

const fileCounts = async (page: Page) =>
  Promise.all(
    ['photos', 'thumbnails'].map(async (folder) => Object.keys(await storedFiles(page, folder)).length),
  );

function naplesWithPhotos(count: number) {
  const logbook = westernMed();
  const photo = Array.from({ length: count }, (_, order) =>
    aPhoto(logbook.stop[2], { id: `p${order}`, order, takenAt: `2027-05-17T1${order}:00` }),
  );
  return { ...logbook, photo };
}

/** Each finger goes from its first point to its second. */
async function touch(page: Page, ...fingers: [x: number, y: number, toX: number, toY: number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 4; step++) {
    const touchPoints = fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + ((toX - x) * step) / 4,
      y: y + ((toY - y) * step) / 4,
    }));
    await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a stop’s photos become upright, bare JPEGs, and a file that is none costs no other', async ({
  page,
}) => {
  await openApp(page, { now: IN_NAPLES, logbook: naplesWithPhotos(0), at: '/stops/naples' });
  const transparent = new Resvg('<svg xmlns="http://www.w3.org/2000/svg" width="64" height="48"/>')
    .render()
    .asPng();
  await button(page, 'Add photos').click();
  await choosePhotos(page, [
    jpegFile(0, withCameraTags(aPicture(0, 3200, 400))),
    { name: 'tickets.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
    jpegFile(0, Buffer.alloc(0)),
    { name: 'logo.png', mimeType: 'image/png', buffer: transparent },
  ]);
  await expect(text(page, "2 photos added. 2 files couldn't be read as pictures.")).toBeVisible();
  await expect(button(page, 'Open photo from 17 May 2027, 11:58')).toBeVisible();
  expect(await fileCounts(page)).toEqual([2, 2]);

  const files = Object.values(await storedFiles(page, 'photos')).map((base64) =>
    Buffer.from(base64, 'base64'),
  );
  expect(files.filter((file) => file.includes('Exif'))).toEqual([]);
  const [logo, turned] = files.map((file) => decode(file)).sort((a, b) => a.width - b.width);
  expect([turned.width, turned.height]).toEqual([320, 2560]);
  expect([logo.width, logo.height, ...logo.data.subarray(0, 3)]).toEqual([64, 48, 255, 255, 255]);
});

test('an entry takes ten photos, and what is removed or discarded leaves no file', async ({ page }) => {
  await openApp(page, { now: IN_NAPLES, logbook: naplesWithPhotos(0), at: '/edit/entry?cruiseId=med' });
  await choosePhotos(
    page,
    Array.from({ length: 12 }, (_, variant) => jpegFile(variant)),
  );
  await expect(text(page, 'An entry holds 10 photos, so 2 were left out.')).toBeVisible();
  await expect(button(page, 'Camera')).toBeDisabled();

  const pictureOf = (name: string) => button(page, name).locator('img');
  const last = await pictureOf('Photo 10 of 10').getAttribute('src');
  await button(page, 'Photo 10 of 10').click();
  await button(page, 'Move photo').click();
  await button(page, 'Place 1').click();
  await expect(pictureOf('Photo 1 of 10')).toHaveAttribute('src', last!);

  await button(page, 'Photo 2 of 10').click();
  await button(page, 'Remove photo').click();
  await expect.poll(() => fileCounts(page)).toEqual([9, 9]);

  await choosePhotos(page, [jpegFile(0, aPicture(0, 3000, 500))]);
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect.poll(() => fileCounts(page)).toEqual([0, 0]);
});

test('the viewer swipes, zooms, moves and deletes', async ({ page }) => {
  await openApp(page, { now: IN_NAPLES, logbook: naplesWithPhotos(3), at: '/stops/naples' });
  const shows = (position: string, clock: string) =>
    expect(text(page, /^(\d of \d|Mon 17 May 2027, .*)$/)).toHaveText([
      position,
      `Mon 17 May 2027, ${clock}`,
    ]);
  const shownWidth = async () => (await page.getByRole('img', { name: /^Photo \d of/ }).boundingBox())?.width;

  await button(page, /^Open photo from .*11:00$/).click();
  await shows('2 of 3', '11:00');
  await touch(page, [320, 400, 60, 410]);
  await shows('3 of 3', '12:00');
  await page.keyboard.press('ArrowLeft');
  await button(page, 'Previous photo').click();
  await shows('1 of 3', '10:00');

  await touch(page, [170, 400, 120, 400], [220, 400, 270, 400]);
  await expect.poll(shownWidth).toBeCloseTo(3 * 390, -1);
  await touch(page, [320, 400, 60, 400]);
  await button(page, 'Zoom out').click();
  await expect.poll(shownWidth).toBeCloseTo(390);
  await shows('1 of 3', '10:00');

  await button(page, 'Move photo').click();
  await button(page, 'Place 3').click();
  await shows('3 of 3', '10:00');
  await button(page, 'Delete photo').click();
  await button(page, 'Delete').click();
  await shows('2 of 2', '12:00');
  expect(await fileCounts(page)).toEqual([2, 2]);

  await touch(page, [200, 300, 200, 600]);
  await expect(button(page, /^Open photo/)).toHaveCount(2);
});

test('a missing thumbnail is remade, and a missing photo shows once it arrives', async ({ page }) => {
  const logbook = naplesWithPhotos(2);
  const [lost] = logbook.photo;
  await openApp(page, { now: IN_NAPLES, logbook });
  await page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('thumbnails', { recursive: true });
    await (await root.getDirectoryHandle('photos')).removeEntry(name);
  }, lost.localUri.split('/')[1]);

  await goTo(page, '/stops/naples');
  const pictures = button(page, /^Open photo/).locator('img');
  await expect(pictures).toHaveCount(1);
  await expect(page.getByRole('img', { name: 'Photo missing' })).toHaveCount(1);
  expect(await fileCounts(page)).toEqual([1, 1]);

  await storePhotoFiles(page, { photo: [lost] });
  await expect(pictures).toHaveCount(2);
});
