import { clamp } from 'es-toolkit/math';

import type { PixelSize } from './sizes';

/** Measured from the middle of the viewer's frame. */
export interface Point {
  x: number;
  y: number;
}

/** How far a photo is enlarged, and where its middle lies. */
export interface Zoom extends Point {
  scale: number;
}

/** One finger, or the middle of two and the distance between them. */
export interface Grip extends Point {
  spread: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;
const TAP_SCALE = 2.5;

export function gripOf([first, second = first]: readonly [Point, Point?]): Grip {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** What was under the fingers stays under them, as far as the photo's edges allow. */
export function followGrip(zoom: Zoom, from: Grip, to: Grip, photo: PixelSize, frame: PixelSize): Zoom {
  const scale = clamp(zoom.scale * (from.spread ? to.spread / from.spread : 1), 1, MAX_SCALE);
  const shown = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const follow = (axis: 'x' | 'y', side: keyof PixelSize): number => {
    const slack = Math.max(0, (photo[side] * shown - frame[side]) / 2);
    return clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -slack, slack) + 0;
  };
  return { scale, x: follow('x', 'width'), y: follow('y', 'height') };
}

/** A double tap enlarges around its point, or shows the whole photo again. */
export function toggleZoom(zoom: Zoom, at: Point, photo: PixelSize, frame: PixelSize): Zoom {
  if (zoom.scale > 1) return WHOLE;
  return followGrip(zoom, { ...at, spread: 1 }, { ...at, spread: TAP_SCALE }, photo, frame);
}

export type Swipe = 'previous' | 'next' | 'close';

const FAR_ENOUGH = 90;
const FLICK_LENGTH = 20;
/** Points per millisecond. */
const FLICK_SPEED = 0.3;

/** A long drag or a quick flick, sideways or down. */
export function swipeOf({ dx, dy, vx, vy }: Record<'dx' | 'dy' | 'vx' | 'vy', number>): Swipe | null {
  const sideways = Math.abs(dx) >= Math.abs(dy);
  const [length, speed] = sideways ? [Math.abs(dx), vx * Math.sign(dx)] : [dy, vy];
  if (length < (speed > FLICK_SPEED ? FLICK_LENGTH : FAR_ENOUGH)) return null;
  return !sideways ? 'close' : dx < 0 ? 'next' : 'previous';
}
