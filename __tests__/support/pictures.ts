import { encode } from 'jpeg-js';

const SKIES = [
  [
    [247, 178, 103],
    [61, 131, 199],
  ],
  [
    [158, 197, 232],
    [20, 82, 92],
  ],
  [
    [255, 211, 165],
    [163, 76, 122],
  ],
  [
    [190, 227, 219],
    [40, 96, 144],
  ],
];

/** A real JPEG: one of a few gradients. */
export function aPicture(variant = 0, width = 320, height = 240): Buffer {
  const [top, bottom] = SKIES[variant % SKIES.length];
  const data = Buffer.alloc(width * height * 4);
  for (let y = 0; y < height; y++) {
    const pixel = Buffer.from([
      ...top.map((value, channel) => value + ((bottom[channel] - value) * y) / height),
      255,
    ]);
    data.fill(pixel, y * width * 4, (y + 1) * width * 4);
  }
  return encode({ data, width, height }, 80).data;
}
