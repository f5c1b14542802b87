import type { Scene, Shape } from '../../lib/widgets/drawing/scene';
import type { Palette } from '../../theme/palettes';

interface Paint {
  fill: string;
  stroke: string;
  strokeWidth: number;
  opacity: number;
}

export function paintOf({ fill, stroke, strokeWidth = 0, opacity = 1 }: Shape, palette: Palette): Paint {
  return {
    fill: fill ? palette[fill] : 'none',
    stroke: stroke ? palette[stroke] : 'none',
    strokeWidth,
    opacity,
  };
}

/** The scene's ground and shapes. It holds no words, so nothing that a user typed can break it. */
export function shapesSvg({ width, height, cornerRadius, shapes }: Scene, palette: Palette): string {
  const paths = shapes.map((shape) => {
    const { fill, stroke, strokeWidth, opacity } = paintOf(shape, palette);
    return `<path d="${shape.path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`;
  });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    `<rect width="${width}" height="${height}" rx="${cornerRadius}" fill="${palette.surface}"/>`,
    `<g stroke-linecap="round">${paths.join('')}</g></svg>`,
  ].join('');
}
