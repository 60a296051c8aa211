import { indexPreparedZones, LAYER_IDS, prepareZone } from '@vencejo/core';
import type { LayerState, LayerStates, PreparedZone, ZoneFeature, ZoneIndex } from '@vencejo/core';
import type { Tile, TileRecord } from './tiles';
import type { DataFiles } from './TileStorage';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;
const UNAVAILABLE: LayerState = { status: 'unavailable', updatedAt: null, attribution: null };

export interface TileContent {
  record: TileRecord;
  dataFiles: DataFiles;
  /** False for a copy that the server has not just confirmed. */
  isRevalidated: boolean;
}

/** One entry for each requested tile; null when nothing is known about it. */
export type TileContents = readonly (TileContent | null)[];

const preparedZones = new WeakMap<ZoneFeature, PreparedZone>();

function getPreparedZone(feature: ZoneFeature): PreparedZone {
  const zone = preparedZones.get(feature) ?? prepareZone(feature);
  preparedZones.set(feature, zone);
  return zone;
}

export function listTileFeatures(contents: TileContents): ZoneFeature[] {
  return [...new Set(contents.flatMap(content => [...(content?.dataFiles.values() ?? [])].flat()))];
}

/** Keeps the last feature with each id. */
export function dedupeZones(features: readonly ZoneFeature[]): ZoneFeature[] {
  return [...new Map(features.map(feature => [feature.properties.id, feature])).values()];
}

/** Does the costly part of `indexTiles` ahead of it, yielding so that gestures stay responsive. */
export async function prepareTile(content: TileContent): Promise<void> {
  let sliceStartMs = Date.now();
  for (const feature of listTileFeatures([content])) {
    getPreparedZone(feature);
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  }
}

export function indexTiles(contents: TileContents): ZoneIndex {
  return indexPreparedZones(listTileFeatures(contents).map(getPreparedZone));
}

function selectWorstState(states: LayerState[]): LayerState {
  const oldestFirst = states.sort((first, second) =>
    (first.updatedAt ?? '') < (second.updatedAt ?? '') ? -1 : 1,
  );
  return (
    oldestFirst.find(state => state.status === 'unavailable') ??
    oldestFirst.find(state => state.status === 'stale') ??
    oldestFirst[0] ??
    UNAVAILABLE
  );
}

/** Each layer's worst state among the `tiles` that should hold it. */
export function mergeLayerStates(tiles: readonly Tile[], contents: TileContents): LayerStates {
  const entries = LAYER_IDS.map(layer => {
    const states = tiles.flatMap((tile, index) =>
      tile.layers.includes(layer) ? [contents[index]?.record.layers[layer] ?? UNAVAILABLE] : [],
    );
    return [layer, selectWorstState(states)];
  });
  return Object.fromEntries(entries);
}
