import type * as phone from './TileMap';

export const canShowTiles: typeof phone.canShowTiles = () => false;
export const TileMap: typeof phone.TileMap = () => null;
