import type { Ink } from '../dial';

/** A widget laid out for one size, in points. The app, Android and the pictures each only paint it. */
export interface Scene extends Marks {
  width: number;
  height: number;
  cornerRadius: number;
}

export interface Marks {
  shapes: Shape[];
  texts: TextLine[];
}

export interface Shape {
  /** SVG path data. Strokes have round ends. */
  path: string;
  fill?: Ink;
  stroke?: Ink;
  strokeWidth?: number;
  opacity?: number;
}

export type Weight = 'regular' | 'semiBold' | 'extraBold';

export interface Box {
  left: number;
  width: number;
  align: 'left' | 'center' | 'right';
}

/** One line, already shrunk or shortened to fit its box. */
export interface TextLine extends Box {
  text: string;
  baseline: number;
  size: number;
  weight: Weight;
  ink: Ink;
}

export function together(...parts: Partial<Marks>[]): Marks {
  return {
    shapes: parts.flatMap(({ shapes = [] }) => shapes),
    texts: parts.flatMap(({ texts = [] }) => texts),
  };
}

/** Where SVG anchors the line. */
export function anchorOf({ left, width, align }: Box): { x: number; textAnchor: 'start' | 'middle' | 'end' } {
  if (align === 'left') return { x: left, textAnchor: 'start' };
  return align === 'center'
    ? { x: left + width / 2, textAnchor: 'middle' }
    : { x: left + width, textAnchor: 'end' };
}
