import { getLayerStatus } from '@vencejo/core';
import type { Bbox, LayerId, LayerState } from '@vencejo/core';
import type { AirspaceSourceRow } from '../../db/schema/airspace';
import { doesBboxContain } from '../../providers/enaire/geometry';
import type { AirspaceSource } from '../../providers/enaire/types';

export type StoredCopy = Pick<
  AirspaceSourceRow,
  'source' | 'updatedAt' | 'attribution' | 'extents'
>;

/** The source without which each layer is unavailable. */
const SOURCE_BY_LAYER: Record<LayerId, AirspaceSource> = {
  geozones: 'aero',
  controlled: 'aero',
  airfields: 'aero',
  photography: 'aero',
  notams: 'notam',
  infrastructure: 'infrastructure',
  nature: 'nature',
};

function getAttribution(layer: LayerId, copies: StoredCopy[]): string | null {
  const attributions = copies
    .filter(
      ({ source }) =>
        source === SOURCE_BY_LAYER[layer] || (source === 'danger' && layer === 'geozones'),
    )
    .map(copy => copy.attribution);
  return [...new Set(attributions)].join(' · ') || null;
}

/** The mirror adds danger areas to `geozones`, which is then as old as the older of the two copies. */
function getUpdatedAt(layer: LayerId, copy: StoredCopy, copies: StoredCopy[]): Date {
  const dangerCopy = copies.find(({ source }) => source === 'danger');
  const isMirrored = copy.extents === null;
  if (layer !== 'geozones' || !isMirrored || !dangerCopy) return copy.updatedAt;
  return dangerCopy.updatedAt < copy.updatedAt ? dangerCopy.updatedAt : copy.updatedAt;
}

/** An imported copy must cover all of `bbox`, or the remainder would look unrestricted. */
export function getLayerState(
  layer: LayerId,
  copies: StoredCopy[],
  bbox: Bbox,
  now: Date,
): LayerState {
  const copy = copies.find(({ source }) => source === SOURCE_BY_LAYER[layer]);
  const isCovered = copy?.extents?.some(extent => doesBboxContain(extent, bbox)) ?? true;
  const attribution = getAttribution(layer, copies);
  if (!copy || !isCovered) return { status: 'unavailable', updatedAt: null, attribution };
  const updatedAt = getUpdatedAt(layer, copy, copies).toISOString();
  const status = getLayerStatus(layer, updatedAt, now.getTime());
  return { status, updatedAt, attribution };
}
