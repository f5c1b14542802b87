import { Resvg } from '@resvg/resvg-js';
import { escape } from 'es-toolkit/string';

import { widgetFonts } from '../../plugins/widgetFonts';
import { type Family, type Size, layOut } from '../../src/lib/widgets/drawing/layOut';
import { type TextLine, anchorOf } from '../../src/lib/widgets/drawing/scene';
import type { Face } from '../../src/lib/widgets/face';
import { shapesSvg } from '../../src/services/widgets/sceneSvg';
import { type Palette, type Scheme, palettes } from '../../src/theme/palettes';

const WEIGHTS = { regular: 400, semiBold: 600, extraBold: 800 };
const WALLPAPER = '#33495f';
const GAP = 14;

function textSvg(line: TextLine, palette: Palette): string {
  const { x, textAnchor } = anchorOf(line);
  const font = `font-family="Inter" font-size="${line.size}" font-weight="${WEIGHTS[line.weight]}"`;
  return `<text x="${x}" y="${line.baseline}" text-anchor="${textAnchor}" ${font} fill="${palette[line.ink]}">${escape(line.text)}</text>`;
}

export function widgetSvg(face: Face, family: Family, size: Size, scheme: Scheme): string {
  const scene = layOut(face, family, size);
  return (
    shapesSvg(scene, palettes[scheme]) + scene.texts.map((line) => textSvg(line, palettes[scheme])).join('')
  );
}

export function rendererOf(content: string, { width, height }: Size, zoom = 1): Resvg {
  return new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`,
    {
      fitTo: { mode: 'zoom', value: zoom },
      font: { loadSystemFonts: false, fontFiles: Object.values(widgetFonts) },
    },
  );
}

export interface Cell {
  name: string;
  face: Face;
  scheme: Scheme;
}

/** All four sizes of each cell, `columns` cells to a row. */
export function contactSheet(
  cells: Cell[],
  sizes: Record<Family, Size>,
  columns: number,
  zoom: number,
): Buffer {
  const { small, medium, large, round } = sizes;
  const places: [Family, number, number][] = [
    ['small', 0, 0],
    ['round', (small.width + medium.width - round.width) / 2, (small.height - round.height) / 2],
    ['medium', 0, small.height + GAP],
    ['large', 0, small.height + medium.height + 2 * GAP],
  ];
  const pitch = { x: medium.width + 2 * GAP, y: small.height + medium.height + large.height + 6 * GAP };
  const moved = (x: number, y: number, content: string): string =>
    `<g transform="translate(${x} ${y})">${content}</g>`;

  const drawn = cells.map(({ name, face, scheme }, index) => {
    const heading = { text: name.toUpperCase(), baseline: -10, size: 13, left: 2, width: 0 };
    const content = [
      textSvg({ ...heading, align: 'left', weight: 'semiBold', ink: 'text' }, palettes.dark),
      ...places.map(([family, x, y]) => moved(x, y, widgetSvg(face, family, sizes[family], scheme))),
    ];
    return moved(
      GAP + (index % columns) * pitch.x,
      3 * GAP + Math.floor(index / columns) * pitch.y,
      content.join(''),
    );
  });
  const size = { width: columns * pitch.x, height: Math.ceil(cells.length / columns) * pitch.y };
  return rendererOf(`<rect width="100%" height="100%" fill="${WALLPAPER}"/>${drawn.join('')}`, size, zoom)
    .render()
    .asPng();
}
