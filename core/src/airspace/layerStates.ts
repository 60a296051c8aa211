import { MS_PER_DAY, MS_PER_HOUR } from '../time';
import { LAYER_IDS } from './zone';
import type { LayerId, LayerStates } from './zone';

const MAX_NOTAM_AGE_MS = 2 * MS_PER_HOUR;
const MAX_ZONE_AGE_MS = 7 * MS_PER_DAY;

/** `stale` is too old to support a verdict. */
export function getLayerStatus(
  layer: LayerId,
  updatedAt: string,
  nowMs: number,
): 'fresh' | 'stale' {
  const maxAgeMs = layer === 'notams' ? MAX_NOTAM_AGE_MS : MAX_ZONE_AGE_MS;
  return nowMs - Date.parse(updatedAt) <= maxAgeMs ? 'fresh' : 'stale';
}

/** Marks as `stale` the layers that have become too old since they were served. */
export function ageLayerStates(layers: LayerStates, nowMs: number): LayerStates {
  const agedLayers = { ...layers };
  for (const layer of LAYER_IDS) {
    const state = layers[layer];
    if (state?.status === 'fresh')
      agedLayers[layer] = { ...state, status: getLayerStatus(layer, state.updatedAt ?? '', nowMs) };
  }
  return agedLayers;
}

/** The layers that are missing or too old. */
export function listLayerGaps(layers: LayerStates): LayerId[] {
  return LAYER_IDS.filter(layer => layers[layer]?.status !== 'fresh');
}

/** Each credit once. A layer with two sources has one attribution that contains both of theirs. */
export function listAttributions(layers: LayerStates): string[] {
  const texts = [...new Set(Object.values(layers).flatMap(state => state.attribution ?? []))];
  return texts.filter(text => !texts.some(other => other !== text && other.includes(text)));
}
