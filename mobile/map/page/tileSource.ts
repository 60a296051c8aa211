import { gunzipSync, strToU8 } from 'fflate';
import { getPackName, getTileKey, PACK_CALLBACK, TILE_DIRECTORY } from '../shared/tilePacks';
import type { TilePack } from '../shared/tilePacks';

const encodedTiles: TilePack = {};
const packRequests = new Map<string, Promise<unknown>>();

Object.assign(window, { [PACK_CALLBACK]: (pack: TilePack) => Object.assign(encodedTiles, pack) });

/** A file:// page cannot `fetch`, but it can load classic scripts. Open sea has no pack. */
function loadPack(name: string): Promise<unknown> {
  return new Promise(resolve => {
    const script = document.createElement('script');
    script.src = `${TILE_DIRECTORY}/${name}.js`;
    script.onload = script.onerror = resolve;
    document.head.append(script);
  });
}

/** The part of a PMTiles archive that protomaps-leaflet calls. */
export const tileSource = {
  async getZxy(z: number, x: number, y: number): Promise<{ data: ArrayBufferLike } | undefined> {
    const packName = getPackName(z, x, y);
    if (!packRequests.has(packName)) packRequests.set(packName, loadPack(packName));
    await packRequests.get(packName);
    const encodedTile = encodedTiles[getTileKey(z, x, y)];
    return encodedTile ? { data: gunzipSync(strToU8(atob(encodedTile), true)).buffer } : undefined;
  },
};
