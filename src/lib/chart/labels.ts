import type { Port } from '../records/types';
import type { Point } from './mercator';
import type { Pin } from './plot';
import { type Size, type Viewport, inFrame, isClose } from './viewport';

export interface Box extends Point, Size {}

export interface Label extends Box {
  portId: string;
  text: string;
  /** The side of the box that the text keeps to, which is that of its pin. */
  anchor: 'start' | 'middle' | 'end';
}

export const LABEL_FONT_SIZE = 11;
const LINE_HEIGHT = 14;
/** Generous, since text cannot be measured before it is drawn. */
const LETTER_WIDTH = 6.4;
const GAP = 9;
const PIN_REACH = 4;
/** Among more pins than this, names would hide the routes. */
const MOST_PINS = { close: 40, far: 10 };

function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function placesBeside({ x, y }: Point, width: number): (Box & Pick<Label, 'anchor'>)[] {
  const size = { width, height: LINE_HEIGHT };
  return [
    { ...size, x: x + GAP, y: y - LINE_HEIGHT / 2, anchor: 'start' },
    { ...size, x: x - GAP - width, y: y - LINE_HEIGHT / 2, anchor: 'end' },
    { ...size, x: x - width / 2, y: y - PIN_REACH - 1 - LINE_HEIGHT, anchor: 'middle' },
    { ...size, x: x - width / 2, y: y + PIN_REACH + 1, anchor: 'middle' },
  ];
}

/** Names as many pins as there is room for, in their order, clear of each other and of `covered`. */
export function placeLabels(
  pins: readonly Pin[],
  nameOf: (port: Port) => string,
  view: Viewport,
  size: Size,
  covered: readonly Box[] = [],
): Label[] {
  const holds = ({ x, y }: Point, width = 0, height = 0): boolean =>
    x >= 2 && y >= 2 && x + width <= size.width - 2 && y + height <= size.height - 2;
  const shown = pins
    .map(({ port, point }) => ({ port, at: inFrame(point, view, size) }))
    .filter(({ at }) => holds(at));
  if (shown.length > (isClose(view) ? MOST_PINS.close : MOST_PINS.far)) return [];

  const side = 2 * PIN_REACH;
  const taken = [
    ...covered,
    ...shown.map(({ at }) => ({ x: at.x - PIN_REACH, y: at.y - PIN_REACH, width: side, height: side })),
  ];
  return shown.flatMap(({ port, at }) => {
    const text = nameOf(port);
    const place = placesBeside(at, text.length * LETTER_WIDTH).find(
      (box) => holds(box, box.width, box.height) && !taken.some((other) => overlap(box, other)),
    );
    if (!place) return [];
    taken.push(place);
    return { ...place, portId: port.id, text };
  });
}
