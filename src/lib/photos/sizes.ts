export interface PixelSize {
  width: number;
  height: number;
}

/** How a copy of a picture is made. */
export interface Rendition {
  longSide: number;
  shortSide: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

export const FULL_PHOTO: Rendition = { longSide: 2560, shortSide: 2560, quality: 0.85 };
/** Thumbnails are cropped square, so the short side decides how sharp they are. */
export const THUMBNAIL: Rendition = { longSide: 1200, shortSide: 384, quality: 0.75 };

/** Shrinks a picture to a rendition's limits, in proportion. It never grows one. */
export function fitInto({ width, height }: PixelSize, { longSide, shortSide }: Rendition): PixelSize {
  const scale = Math.min(1, longSide / Math.max(width, height), shortSide / Math.min(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
