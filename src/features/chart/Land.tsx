import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { drawLand } from '../../lib/chart/land';
import type { Size, Viewport } from '../../lib/chart/viewport';
import { usePalette } from '../../theme/usePalette';

interface Props {
  view: Viewport;
  size: Size;
  visitedCountries?: ReadonlySet<string>;
}

/** Goes inside an `Svg` whose background is the sea. */
export function Land({ view, size, visitedCountries }: Props): ReactElement[] {
  const { chartLand, chartVisited, chartSea, primary } = usePalette();
  return drawLand(view, size, visitedCountries).map(
    ({ transform, point, land, visited, borders, lakes, rivers }, copy) => (
      <G key={copy} transform={transform}>
        {land ? <Path d={land} fill={chartLand} /> : null}
        {visited ? <Path d={visited} fill={chartVisited} /> : null}
        <G fill="none" strokeWidth={0.8 * point} strokeLinejoin="bevel">
          {borders ? <Path d={borders} stroke={chartSea} strokeOpacity={0.7} /> : null}
          {rivers ? <Path d={rivers} stroke={primary} strokeOpacity={0.22} /> : null}
        </G>
        {lakes ? <Path d={lakes} fill={chartSea} /> : null}
      </G>
    ),
  );
}
