import type { Face } from '../face';
import { dialMarks } from './dialMarks';
import { type TextStyle, fit, leadingOf, setLine, setLines } from './fitText';
import { HEAD_HEIGHT, HEAD_WIDTH, headMarks } from './headMarks';
import { listMarks } from './listMarks';
import { type Marks, type Scene, together } from './scene';

export interface Size {
  width: number;
  height: number;
}

/** In points, on a large phone. Everything is laid out from the size that the system really gives. */
export const DESIGN_SIZES = {
  small: { width: 170, height: 170 },
  medium: { width: HEAD_WIDTH, height: HEAD_HEIGHT },
  large: { width: HEAD_WIDTH, height: 382 },
  round: { width: 76, height: 76 },
} as const;

export type Family = keyof typeof DESIGN_SIZES;
export const families = Object.keys(DESIGN_SIZES) as Family[];

const CORNER_RADIUS = 22;

/** The design that suits a widget which the user has resized. */
export function familyFitting({ width, height }: Size): Family {
  if (Math.min(width, height) < 100) return 'round';
  if (width < 250) return 'small';
  return height < 270 ? 'medium' : 'large';
}

function smallMarks(face: Face, { width, height }: Size, scale: number): Marks {
  const { title, port, next, state } = face.panel;
  const box = { left: 10 * scale, width: width - 20 * scale, align: 'center' } as const;
  const titleStyle: TextStyle = { ...box, size: 15 * scale, weight: 'extraBold', ink: 'text' };
  const captionStyle: TextStyle = { ...box, size: 12 * scale, weight: 'semiBold', ink: 'muted' };
  const fitted = fit(port ?? title, titleStyle, 2);
  // An arrow stands in for "Next:" before the port's name would be cut.
  const isCut = fit(face.panel.caption, captionStyle).lines[0] !== face.panel.caption;
  const caption = isCut && next && state !== 'countdown' ? `→ ${next}` : face.panel.caption;

  // A name on two lines takes its room from the dial.
  const secondLine = (fitted.lines.length - 1) * leadingOf(fitted);
  const top = (height - DESIGN_SIZES.small.height * scale) / 2;
  const diameter = 122 * scale - secondLine * 0.8;
  const titleBaseline = top + (caption ? 141 : 149) * scale - secondLine;
  return together(dialMarks(face, { x: width / 2, y: top + 10 * scale + diameter / 2 }, diameter), {
    texts: [
      ...setLines(fitted, titleStyle, titleBaseline),
      ...setLine(caption, captionStyle, top + 157 * scale),
    ],
  });
}

export function layOut(face: Face, family: Family, size: Size): Scene {
  const { width, height } = size;
  const design = DESIGN_SIZES[family];
  const scale = Math.min(width / design.width, height / design.height);
  const framed = (marks: Marks): Scene => ({
    width,
    height,
    cornerRadius: CORNER_RADIUS * Math.min(1, scale),
    ...marks,
  });

  switch (family) {
    case 'round': {
      const side = Math.min(width, height);
      const marks = dialMarks(face, { x: side / 2, y: side / 2 }, side * 0.92, true);
      return { width: side, height: side, cornerRadius: side / 2, ...marks };
    }
    case 'small':
      return framed(smallMarks(face, size, scale));
    case 'medium':
      return framed(headMarks(face, width, (height - HEAD_HEIGHT * scale) / 2, scale));
    case 'large':
      return framed(
        together(headMarks(face, width, 0, scale), listMarks(face, width, 164 * scale, height, scale)),
      );
  }
}
