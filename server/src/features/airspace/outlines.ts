import { OUTLINE_MAX_ZOOM } from '@vencejo/core';
import type { OutlineLevel, ZoneFeature } from '@vencejo/core';
import type { Position } from 'geojson';
import simplify from 'simplify-js';
import { MIN_RING_LENGTH, toPolygonGeometry } from '../../providers/enaire/geometry';

type ZoneGeometry = ZoneFeature['geometry'];

const TILE_SIZE_PX = 256;
const TOLERANCE_PX = 0.5;

function simplifyRing(ring: Position[], toleranceDegrees: number): Position[] {
  const scale = 10 ** Math.ceil(-Math.log10(toleranceDegrees));
  const points = ring.map(([x = 0, y = 0]) => ({ x, y }));
  return simplify(points, toleranceDegrees).map(({ x, y }) => [
    Math.round(x * scale) / scale,
    Math.round(y * scale) / scale,
  ]);
}

/** A ring smaller than the tolerance is reduced to its start and end. */
function isVisibleRing(ring: Position[] = []): boolean {
  return ring.length > 2;
}

/** Repeats the closing vertex, so that a ring thinner than the tolerance is drawn as a line. */
function padRing(ring: Position[]): Position[] {
  return ring.length >= MIN_RING_LENGTH ? ring : padRing([...ring, ...ring.slice(-1)]);
}

/** Drops holes and parts smaller than a pixel, but never the largest part. For drawing only. */
export function createOutline(geometry: ZoneGeometry, level: OutlineLevel): ZoneGeometry {
  if (!geometry) return null;
  const toleranceDegrees = (TOLERANCE_PX * 360) / (TILE_SIZE_PX * 2 ** OUTLINE_MAX_ZOOM[level]);
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return toPolygonGeometry(
    polygons
      .map(rings => rings.map(ring => simplifyRing(ring, toleranceDegrees)))
      .filter(([shell], index) => index === 0 || isVisibleRing(shell))
      .map(rings => rings.filter((ring, index) => index === 0 || isVisibleRing(ring)).map(padRing)),
  );
}
