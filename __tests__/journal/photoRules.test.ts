import fc from 'fast-check';

import { FULL_PHOTO, THUMBNAIL, fitInto } from '../../src/lib/photos/sizes';
import { readTakenAt } from '../../src/lib/photos/takenAt';
import { WHOLE, followGrip, gripOf, swipeOf, toggleZoom } from '../../src/lib/photos/zoom';

it.each([
  [4032, 3024, FULL_PHOTO, 2560, 1920],
  [3024, 4032, FULL_PHOTO, 1920, 2560],
  [640, 480, FULL_PHOTO, 640, 480],
  [16000, 2, FULL_PHOTO, 2560, 1],
  [2560, 1920, THUMBNAIL, 512, 384],
  [2560, 512, THUMBNAIL, 1200, 240],
])('fits %i × %i into %j', (width, height, rendition, ...fitted) => {
  expect(Object.values(fitInto({ width, height }, rendition))).toEqual(fitted);
});

it.each([
  ['2027:05:17 12:05:33', '2027-05-17T12:05'],
  ['2027-05-17T12:05:33+02:00', '2027-05-17T12:05'],
  ['2027:05:17 12:05:33\0', '2027-05-17T12:05'],
  ['0000:00:00 00:00:00', null],
  ['0001:01:01 00:00:00', null],
  ['    :  :     :  :  ', null],
  ['2027:02:30 12:00:00', null],
  [undefined, null],
])('reads the camera’s date %j as %s', (exif, time) => expect(readTakenAt(exif)).toBe(time));

describe('the viewer', () => {
  const frame = { width: 400, height: 800 };
  const photo = { width: 2000, height: 1000 };

  it('keeps what is between two fingers between them', () => {
    const [from, to] = [20, 60].map((reach) =>
      gripOf([
        { x: 50 - reach, y: 0 },
        { x: 50 + reach, y: 0 },
      ]),
    );
    expect(followGrip(WHOLE, from, to, photo, frame)).toEqual({ scale: 3, x: -100, y: 0 });
  });

  it('never drags an edge of the photo into the frame', () => {
    const point = fc.record({
      x: fc.integer({ min: -900, max: 900 }),
      y: fc.integer({ min: -900, max: 900 }),
    });
    fc.assert(
      fc.property(point, point, point, point, (a, b, c, d) => {
        const { scale, x, y } = followGrip(WHOLE, gripOf([a, b]), gripOf([c, d]), photo, frame);
        expect(scale).toBeGreaterThanOrEqual(1);
        expect(Math.abs(x)).toBeLessThanOrEqual((400 * scale - 400) / 2 + 1e-6);
        expect(Math.abs(y)).toBeLessThanOrEqual(Math.max(0, 200 * scale - 800) / 2 + 1e-6);
      }),
    );
  });

  it('zooms in and out on a double tap', () => {
    const zoomed = toggleZoom(WHOLE, { x: 100, y: 0 }, photo, frame);
    expect(zoomed).toEqual({ scale: 2.5, x: -150, y: 0 });
    expect(toggleZoom(zoomed, { x: 0, y: 0 }, photo, frame)).toEqual(WHOLE);
  });

  it.each([
    [{ dx: -150 }, 'next'],
    [{ dx: 30, vx: 0.8 }, 'previous'],
    [{ dx: 30, vx: -0.8 }, null],
    [{ dx: 40 }, null],
    [{ dx: 20, dy: 160 }, 'close'],
    [{ dy: -160, vy: -1 }, null],
  ])('takes %j for %s', (gesture, swipe) =>
    expect(swipeOf({ dx: 0, dy: 0, vx: 0, vy: 0, ...gesture })).toBe(swipe),
  );
});
