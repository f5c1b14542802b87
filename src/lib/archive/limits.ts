const MB = 1_000_000;

/** What the reader accepts of one file. Past these it refuses from the ZIP's index, before unpacking. */
export const READ_LIMITS = {
  manifestBytes: 128 * MB,
  photoBytes: 64 * MB,
  allPhotoBytes: 8_000 * MB,
  entries: 200_000,
  indexBytes: 64 * MB,
};

export function inMegabytes(bytes: number): number {
  return Math.round(bytes / MB);
}
