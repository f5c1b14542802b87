import type { ReactElement } from 'react';

import type { Position } from '../../lib/chart/mercator';

export interface TileMapProps {
  /** Where the map opens. At zoom 0 the world is 256 points wide, and each step doubles it. */
  centre: Position;
  zoom: number;
  lines: readonly { id: string; ends: readonly Position[]; colour: string; width: number }[];
  markers: readonly { id: string; at: Position; label: string; colour: string }[];
  onLoaded: () => void;
  onMarkerPress: (id: string) => void;
}

/** Null where there is no map to be had: in a browser, and in a build without this platform's key. */
export type TileMapComponent = ((props: TileMapProps) => ReactElement) | null;
