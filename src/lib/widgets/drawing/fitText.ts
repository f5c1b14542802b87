import metrics from './inter.generated.json';
import type { Box, TextLine, Weight } from './scene';

const SMALLEST_LEGIBLE = 8;
/** A line shrinks this far before it wraps, and a little further before it is cut short. */
const WRAP_BELOW = 0.74;
const CUT_BELOW = 0.6;
/** Characters that Inter lacks come from another font, and may be as wide as an emoji. */
const UNKNOWN_WIDTH = 1250;
/** Room for kerning that widens a pair, and for rounding to whole pixels. */
const SLACK = 1.02;

export const CAP_HEIGHT = metrics.capHeight;
/** How far the font's box reaches above the baseline, which is where Android starts a line. */
export const FONT_TOP = metrics.top;

export function widthOf(text: string, size: number, weight: Weight): number {
  const widths = metrics.widths[weight];
  let total = 0;
  for (const character of text) total += widths[metrics.characters.indexOf(character)] ?? UNKNOWN_WIDTH;
  return (total / 1000) * size * SLACK;
}

export type TextStyle = Box & Pick<TextLine, 'size' | 'weight' | 'ink'>;

function shortened(text: string, size: number, { weight, width }: TextStyle): string {
  if (widthOf(text, size, weight) <= width + 0.01) return text;
  const kept = [...text];
  while (kept.length && widthOf(`${kept.join('')}…`, size, weight) > width) kept.pop();
  return `${kept.join('').trimEnd()}…`;
}

/** The break, after a space or a hyphen, that leaves the longer line shortest. */
function inTwoLines(text: string, weight: Weight): string[] {
  const widest = (lines: string[]): number => Math.max(...lines.map((line) => widthOf(line, 1, weight)));
  let best = [text];
  for (const { index } of text.matchAll(/[ \-/]/g)) {
    const lines = [text.slice(0, index + 1).trimEnd(), text.slice(index + 1)];
    if (widest(lines) < widest(best)) best = lines;
  }
  return best;
}

interface Fitted {
  lines: string[];
  size: number;
}

export function fit(text: string, style: TextStyle, maxLines: 1 | 2 = 1): Fitted {
  if (!text) return { lines: [''], size: style.size };
  const { width, weight } = style;
  const sizeFor = (lines: string[]): number =>
    Math.min(...lines.map((line) => width / widthOf(line, 1, weight)));
  const oneLine = text.replace(/[\t\r\n]+/g, ' ');
  const wraps = maxLines === 2 && sizeFor([oneLine]) < style.size * WRAP_BELOW;
  const lines = wraps ? inTwoLines(oneLine, weight) : [oneLine];
  const largest = lines.length > 1 ? style.size * WRAP_BELOW : style.size;
  const size = Math.max(SMALLEST_LEGIBLE, style.size * CUT_BELOW, Math.min(largest, sizeFor(lines)));
  return { lines: lines.map((line) => shortened(line, size, style)), size };
}

export function leadingOf({ size }: Fitted): number {
  return size * 1.14;
}

/** `baseline` is that of the first line. */
export function setLines(fitted: Fitted, style: TextStyle, baseline: number): TextLine[] {
  return fitted.lines.filter(Boolean).map((text, index) => ({
    ...style,
    text,
    size: fitted.size,
    baseline: baseline + index * leadingOf(fitted),
  }));
}

export function setLine(text: string, style: TextStyle, baseline: number): TextLine[] {
  return setLines(fit(text, style), style, baseline);
}

/** One line whose capitals are centred on `middle`, however far it had to shrink. */
export function setCentred(text: string, style: TextStyle, middle: number): TextLine[] {
  const fitted = fit(text, style);
  return setLines(fitted, style, middle + (fitted.size * CAP_HEIGHT) / 2);
}
