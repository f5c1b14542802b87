import type { TileMapComponent } from './tileMapTypes';

export const TileMap: TileMapComponent = null;
