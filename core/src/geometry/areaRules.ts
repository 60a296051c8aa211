import { area as computeTurfArea } from '@turf/area';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { centroid } from '@turf/centroid';
import { MAX_RADIUS_M, MAX_VERTEX_COUNT, MIN_RADIUS_M } from '../records/area';
import type { FlightArea, LonLat, PolygonArea } from '../records/area';
import { hasSelfIntersection } from './selfIntersection';

export const MAX_POLYGON_AREA_M2 = 10_000_000;
const MIN_POLYGON_AREA_M2 = 1;

export type AreaError =
  | 'radiusTooSmall'
  | 'radiusTooLarge'
  | 'tooFewVertices'
  | 'tooManyVertices'
  | 'ringNotClosed'
  | 'selfIntersecting'
  | 'zeroArea'
  | 'areaTooLarge';

export function computeAreaM2(area: FlightArea): number {
  return area.type === 'Point' ? Math.PI * area.radiusM ** 2 : computeTurfArea(area);
}

export function getAreaCenter(area: FlightArea): LonLat {
  return area.type === 'Point' ? area.coordinates : (centroid(area).geometry.coordinates as LonLat);
}

function isRingClosed(ring: LonLat[]): boolean {
  return ring[0]?.[0] === ring.at(-1)?.[0] && ring[0]?.[1] === ring.at(-1)?.[1];
}

/** Such a hole would be subtracted from the area, and so defeat `MAX_POLYGON_AREA_M2`. */
function hasExteriorHole(rings: LonLat[][]): boolean {
  const exterior: PolygonArea = { type: 'Polygon', coordinates: rings.slice(0, 1) };
  return rings.slice(1).some(([vertex]) => vertex && !booleanPointInPolygon(vertex, exterior));
}

function findPolygonError(polygon: PolygonArea): AreaError | null {
  const rings = polygon.coordinates;
  if (rings.some(ring => ring.length < 4)) return 'tooFewVertices';
  if (rings.flat().length - rings.length > MAX_VERTEX_COUNT) return 'tooManyVertices';
  if (!rings.every(isRingClosed)) return 'ringNotClosed';
  if (hasSelfIntersection(rings) || hasExteriorHole(rings)) return 'selfIntersecting';
  const areaM2 = computeAreaM2(polygon);
  if (areaM2 < MIN_POLYGON_AREA_M2) return 'zeroArea';
  return areaM2 < MAX_POLYGON_AREA_M2 ? null : 'areaTooLarge';
}

export function findAreaError(area: FlightArea): AreaError | null {
  if (area.type === 'Polygon') return findPolygonError(area);
  if (area.radiusM < MIN_RADIUS_M) return 'radiusTooSmall';
  return area.radiusM > MAX_RADIUS_M ? 'radiusTooLarge' : null;
}
