import { layerStatesSchema } from './zone';
import type { LayerId, LayerStates } from './zone';

/** Below this map zoom a layer is too dense to draw, and `GET /airspace?zoom=` omits its zones. */
export const LAYER_MIN_ZOOM: Record<LayerId, number> = {
  geozones: 0,
  controlled: 0,
  notams: 0,
  airfields: 7,
  photography: 7,
  nature: 9,
  infrastructure: 11,
};

/** The highest map zoom at which each level's outlines are accurate to about one pixel. */
export const OUTLINE_MAX_ZOOM = { coarse: 7, medium: 10, fine: 13 } as const;
export type OutlineLevel = keyof typeof OUTLINE_MAX_ZOOM;

const OUTLINE_LEVELS: readonly OutlineLevel[] = ['coarse', 'medium', 'fine'];

/** Null when `zoom` needs full precision. */
export function getOutlineLevel(zoom: number): OutlineLevel | null {
  return OUTLINE_LEVELS.find(level => Math.floor(zoom) <= OUTLINE_MAX_ZOOM[level]) ?? null;
}

/** Repeats the body's `layers`, so that a 304 also tells when the zones were last refreshed. */
export const AIRSPACE_LAYERS_HEADER = 'airspace-layers';

export function encodeLayerStatesHeader(layers: LayerStates): string {
  return encodeURIComponent(JSON.stringify(layers));
}

/** Null when the header is absent or malformed. */
export function parseLayerStatesHeader(value: unknown): LayerStates | null {
  try {
    return layerStatesSchema.parse(JSON.parse(decodeURIComponent(String(value))));
  } catch {
    return null;
  }
}
