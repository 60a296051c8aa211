import { padBbox } from '../geometry/bbox';
import type { Bbox } from '../geometry/bbox';
import { BboxIndex } from '../geometry/BboxIndex';
import { createBboxShape, createShape } from '../geometry/shape';
import type { Shape } from '../geometry/shape';
import type { ZoneFeature } from './zone';

const WORLD_BBOX: Bbox = [-180, -90, 180, 90];

export interface PreparedZone {
  feature: ZoneFeature;
  shape: Shape;
  /** False when `shape` only bounds where the zone may be. */
  hasPublishedShape: boolean;
  /** Includes the zone's `marginM`. */
  bbox: Bbox;
}

export type ZoneIndex = BboxIndex<PreparedZone>;

/** Indexes one zone's edges. This is the costly step, so a caller can spread it out and reuse it. */
export function prepareZone(feature: ZoneFeature): PreparedZone {
  const publishedShape = feature.geometry && createShape(feature.geometry);
  const shape = publishedShape?.items.length
    ? publishedShape
    : createBboxShape(feature.bbox?.length === 4 ? feature.bbox : WORLD_BBOX);
  return {
    feature,
    shape,
    hasPublishedShape: shape === publishedShape,
    bbox: padBbox(shape.bbox, feature.properties.marginM),
  };
}

export function indexPreparedZones(zones: readonly PreparedZone[]): ZoneIndex {
  return new BboxIndex(zones);
}

/** Identifies one revision of one zone. */
export function getZoneRevisionKey({ properties }: ZoneFeature): string {
  return `${properties.revision}-${properties.id}`;
}

/** Repeats are dropped. Different revisions of a zone are all kept, and the stricter hit wins. */
export function indexZones(features: readonly ZoneFeature[]): ZoneIndex {
  const uniqueFeatures = new Map(features.map(feature => [getZoneRevisionKey(feature), feature]));
  return indexPreparedZones([...uniqueFeatures.values()].map(prepareZone));
}
