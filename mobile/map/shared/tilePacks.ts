/** The extent of the base map. */
export const MAP_EXTENT = { west: -22, south: 22, east: 10, north: 50 };

/** A tile of data zoom `z` is drawn at screen zoom `z + 1`. */
export const MIN_DATA_ZOOM = 4;
export const MAX_DATA_ZOOM = 11;
const PACK_ZOOM = 8;

/** The global function that a pack's script calls with its tiles. */
export const PACK_CALLBACK = 'registerTilePack';
export const TILE_DIRECTORY = 'tiles';
export const RELIEF_FILE = 'relief.jpg';

export type TileLayerName =
  | 'land'
  | 'towns'
  | 'lakes'
  | 'rivers'
  | 'railways'
  | 'roads'
  | 'boundaries'
  | 'airfields'
  | 'places';

/** Gzipped vector tiles in base64, by tile key. */
export type TilePack = Record<string, string>;

export function getTileKey(z: number, x: number, y: number): string {
  return `${z}/${x}/${y}`;
}

/** Tiles are grouped by their ancestor at `PACK_ZOOM`. Each lower zoom is one pack. */
export function getPackName(z: number, x: number, y: number): string {
  const shift = z - PACK_ZOOM;
  return shift < 0 ? `zoom-${z}` : `${x >> shift}-${y >> shift}`;
}
