import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type { LegacyFeature } from 'geojson-vt';
import { gzipSync } from 'node:zlib';
import vtPbf from 'vt-pbf';
import {
  getPackName,
  getTileKey,
  MAP_EXTENT,
  MAX_DATA_ZOOM,
  MIN_DATA_ZOOM,
} from '../shared/tilePacks';
import type { TilePack } from '../shared/tilePacks';

const TILE_OPTIONS = { maxZoom: MAX_DATA_ZOOM, extent: 8192, buffer: 128, tolerance: 8 };

type LayerIndex = { name: string; index: GeoJSONVT };
type TileLayer = LayerIndex & { features: LegacyFeature[] };

function intersectsMapExtent(z: number, x: number, y: number): boolean {
  const toLongitude = (column: number): number => (column / 2 ** z) * 360 - 180;
  const toLatitude = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI;
  return (
    toLongitude(x) < MAP_EXTENT.east &&
    toLongitude(x + 1) > MAP_EXTENT.west &&
    toLatitude(y) > MAP_EXTENT.south &&
    toLatitude(y + 1) < MAP_EXTENT.north
  );
}

function encodeTile(layers: TileLayer[], z: number): string {
  const isVisible = ({ tags }: LegacyFeature): boolean =>
    z === MAX_DATA_ZOOM || Number(tags?.minZoom) <= z + 1;
  const visibleLayers = Object.fromEntries(
    layers.map(({ name, features }) => [name, { features: features.filter(isVisible) }]),
  );
  const bytes = vtPbf.fromGeojsonVt(visibleLayers, { version: 2, extent: TILE_OPTIONS.extent });
  return gzipSync(bytes).toString('base64');
}

/** Cuts the layers in `sources` into vector tiles and returns them by pack name. */
export function cutTiles(sources: Record<string, Feature[]>): Map<string, TilePack> {
  const packs = new Map<string, TilePack>();

  function cutSubtree(parentLayers: LayerIndex[], z: number, x: number, y: number): void {
    if (z > MAX_DATA_ZOOM || !intersectsMapExtent(z, x, y)) return;
    const layers = parentLayers.flatMap(({ name, index }) => {
      const tile = index.getTile(z, x, y);
      return tile ? [{ name, index, features: tile.features }] : [];
    });
    const populatedLayers = layers.filter(layer => layer.features.length > 0);
    if (z >= MIN_DATA_ZOOM && populatedLayers.length > 0) {
      const pack = packs.get(getPackName(z, x, y)) ?? {};
      pack[getTileKey(z, x, y)] = encodeTile(populatedLayers, z);
      packs.set(getPackName(z, x, y), pack);
    }
    for (const column of [2 * x, 2 * x + 1])
      for (const row of [2 * y, 2 * y + 1]) cutSubtree(layers, z + 1, column, row);
  }

  const indexes = Object.entries(sources).map(([name, features]) => ({
    name,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, TILE_OPTIONS),
  }));
  cutSubtree(indexes, 0, 0, 0);
  return packs;
}
