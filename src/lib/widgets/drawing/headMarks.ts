import type { Face, Readout } from '../face';
import { accentOf, dialMarks } from './dialMarks';
import { CAP_HEIGHT, type TextStyle, fit, leadingOf, setLine, setLines, widthOf } from './fitText';
import { line } from './paths';
import { type Box, type Marks, type Shape, type TextLine, together } from './scene';

// Lengths are those of the 364 × 170 design, times `scale`.
export const HEAD_WIDTH = 364;
export const HEAD_HEIGHT = 170;
export const MARGIN = 16;
const LABEL_SIZE = 10.5;
const VALUE_SIZE = 16;

export function rule(left: number, right: number, y: number): Shape {
  return { path: line({ x: left, y }, { x: right, y }), stroke: 'border', strokeWidth: 1 };
}

/** Two readouts share the width equally, unless one needs more and the other can spare it. */
function readoutBoxes(readouts: readonly Readout[], column: Box, scale: number): Box[] {
  if (readouts.length < 2) return [column];
  const gap = 10 * scale;
  const room = column.width - gap;
  const [first = 0, second = 0] = readouts.map(({ label, value }) => {
    return (
      scale *
      Math.max(widthOf(label.toUpperCase(), LABEL_SIZE, 'semiBold'), widthOf(value, VALUE_SIZE, 'extraBold'))
    );
  });
  // On a crowded line a much shorter one keeps its size, since the other is a name that can wrap.
  const shorter = Math.max(
    Math.min(first, second, room * 0.44),
    (room * Math.min(first, second)) / (first + second),
  );
  const crowded = first < second ? shorter : room - shorter;
  const width = first + second > room ? crowded : Math.min(Math.max(first, room / 2), room - second);
  return [
    { ...column, width },
    { ...column, left: column.left + width + gap, width: room - width },
  ];
}

function readoutTexts(readouts: readonly Readout[], column: Box, top: number, scale: number): TextLine[] {
  const boxes = readoutBoxes(readouts, column, scale);
  return readouts.flatMap(({ label, value }, index) => {
    const labelStyle: TextStyle = {
      ...boxes[index]!,
      size: LABEL_SIZE * scale,
      weight: 'semiBold',
      ink: 'muted',
    };
    const valueStyle: TextStyle = {
      ...boxes[index]!,
      size: VALUE_SIZE * scale,
      weight: 'extraBold',
      ink: 'text',
    };
    const fitted = fit(value, valueStyle, 2);
    return [
      ...setLine(label.toUpperCase(), labelStyle, top + 19 * scale),
      ...setLines(fitted, valueStyle, top + (fitted.lines.length > 1 ? 34 : 39) * scale),
    ];
  });
}

/** The dial beside its readouts: all of the medium size, and the top of the large one. */
export function headMarks(face: Face, width: number, top: number, scale: number): Marks {
  const { eyebrow, title, detail, readouts } = face.panel;
  const y = (length: number): number => top + length * scale;
  const left = 168 * scale;
  const column: Box = { left, width: width - left - MARGIN * scale, align: 'left' };

  const titleStyle: TextStyle = { ...column, size: 22 * scale, weight: 'extraBold', ink: 'text' };
  const fitted = fit(title, titleStyle, 2);
  // Without readouts, the words stand in the middle.
  const lastBaseline = y((detail ? 64 : 74) + (readouts.length ? 0 : 24));
  const titleBaseline = lastBaseline - (fitted.lines.length - 1) * leadingOf(fitted);
  const eyebrowBaseline = titleBaseline - fitted.size * CAP_HEIGHT - 9 * scale;

  const eyebrowStyle: TextStyle = {
    ...column,
    size: LABEL_SIZE * scale,
    weight: 'semiBold',
    ink: accentOf(face),
  };
  const detailStyle: TextStyle = { ...column, size: 13.5 * scale, weight: 'regular', ink: 'muted' };
  return together(dialMarks(face, { x: 85 * scale, y: y(89) }, 142 * scale), {
    shapes: readouts.length ? [rule(left, left + column.width, y(97))] : [],
    texts: [
      ...setLine(eyebrow.toUpperCase(), eyebrowStyle, eyebrowBaseline),
      ...setLines(fitted, titleStyle, titleBaseline),
      ...setLine(detail, detailStyle, lastBaseline + 19 * scale),
      ...readoutTexts(readouts, column, y(97), scale),
    ],
  });
}
