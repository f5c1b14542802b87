import { type Face, LIST_ROWS, type Row } from '../face';
import { type TextStyle, fit, setCentred, setLines, widthOf } from './fitText';
import { MARGIN, rule } from './headMarks';
import { type Point, circle, line } from './paths';
import { type Marks, type Shape, together } from './scene';

/** Times give way to a long name, but no further than this. */
const NARROWEST_TIMES = 104;
const NAME_SIZE = 15;

/** The present stop is the largest, past ones are filled and coming ones hollow, so hue is never the only sign. */
function dot({ mark, isPort }: Row, centre: Point, scale: number): Shape {
  if (mark === 'now') return { path: circle(centre, 7.5 * scale), fill: 'now' };
  const path = circle(centre, (isPort ? 4.75 : 3) * scale);
  return mark === 'past'
    ? { path, fill: 'primary' }
    : { path, fill: 'surface', stroke: 'muted', strokeWidth: 1.5 };
}

/** The large size's itinerary, between `top` and `bottom`. */
export function listMarks(face: Face, width: number, top: number, bottom: number, scale: number): Marks {
  const [left, right] = [MARGIN * scale, width - MARGIN * scale];
  const divider = { shapes: [rule(left, right, top)] };
  const small = { size: 12 * scale, weight: 'semiBold', ink: 'muted' } as const;
  if (!face.rows.length) {
    const box = { left, width: right - left, align: 'center' } as const;
    const style: TextStyle = { ...box, size: 15 * scale, weight: 'regular', ink: 'muted' };
    return together(divider, { texts: setLines(fit(face.panel.hint, style), style, (top + bottom) / 2) });
  }

  const pitch = (bottom - top - 14 * scale) / LIST_ROWS;
  const middle = (index: number): number => top + 6 * scale + (index + 0.5) * pitch;
  const dateWidth = Math.max(...face.rows.map(({ date }) => widthOf(date, small.size, small.weight)));
  const x = left + dateWidth + 17 * scale;
  const thread: Shape = {
    path: line({ x, y: middle(0) }, { x, y: middle(face.rows.length - 1) }),
    stroke: 'border',
    strokeWidth: 1.5,
  };

  const rows = face.rows.map((row, index): Marks => {
    const y = middle(index);
    const nameLeft = x + 15 * scale;
    const room = right - nameLeft - 8 * scale;
    const besideName = Math.max(
      NARROWEST_TIMES * scale,
      room - widthOf(row.name, NAME_SIZE * scale, 'extraBold'),
    );
    const timesWidth = Math.min(besideName, widthOf(row.times, small.size, small.weight));
    const nameStyle: TextStyle = {
      left: nameLeft,
      width: room - timesWidth,
      align: 'left',
      size: NAME_SIZE * scale,
      ...(row.mark === 'now' ? { weight: 'extraBold', ink: 'now' } : { weight: 'semiBold', ink: 'text' }),
    };
    return {
      shapes: [dot(row, { x, y }, scale)],
      texts: [
        ...setCentred(row.date, { ...small, left, width: dateWidth, align: 'left' }, y),
        ...setCentred(row.name, nameStyle, y),
        ...setCentred(
          row.times,
          { ...small, left: right - timesWidth, width: timesWidth, align: 'right' },
          y,
        ),
      ],
    };
  });
  return together(divider, { shapes: [thread] }, ...rows);
}
