import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import type { LonLat } from '../records/area';
import { getPositionsBbox } from './bbox';
import type { Bbox } from './bbox';
import { BboxIndex } from './BboxIndex';

const EDGES_PER_CHAIN = 16;

/** Consecutive edges of one ring. Indexing chains, not single edges, keeps indexing cheap. */
export interface EdgeChain {
  positions: [LonLat, ...LonLat[]];
  bbox: Bbox;
  polygonIndex: number;
  /** 0 is the polygon's exterior ring. */
  ringIndex: number;
  isRingStart: boolean;
}

/** A polygon or multipolygon with indexed edges. */
export type Shape = BboxIndex<EdgeChain>;

function isFinitePosition(position: Position): position is LonLat {
  return Number.isFinite(position[0]) && Number.isFinite(position[1]);
}

function splitRing(ring: Position[], polygonIndex: number, ringIndex: number): EdgeChain[] {
  const vertices = ring.filter(isFinitePosition);
  // Closes an open ring. A closed ring gains a zero-length edge, which changes no result.
  vertices.push(...vertices.slice(0, 1));
  const chains: EdgeChain[] = [];
  for (let start = 0; start < vertices.length - 1; start += EDGES_PER_CHAIN) {
    const positions = vertices.slice(start, start + EDGES_PER_CHAIN + 1) as EdgeChain['positions'];
    const bbox = getPositionsBbox(positions);
    chains.push({ positions, bbox, polygonIndex, ringIndex, isRingStart: start === 0 });
  }
  return chains;
}

/** Accepts invalid geometry: open, degenerate, self-intersecting or overlapping rings. */
export function createShape(geometry: Polygon | MultiPolygon): Shape {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return new BboxIndex(
    polygons.flatMap((rings, polygonIndex) =>
      rings.flatMap((ring, ringIndex) => splitRing(ring, polygonIndex, ringIndex)),
    ),
  );
}

export function createBboxShape([west, south, east, north]: Bbox): Shape {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return createShape({ type: 'Polygon', coordinates: [ring] });
}

/**
 * Small polygons that contain `point` exactly when the shape's polygons do. Chains that miss the
 * point's parallel are dropped, as the ring stays on one side of it there. Chains whose bbox misses
 * the point are cut to their end vertices. Both array levels are sparse, to keep the indices.
 */
function reduceAroundPoint(shape: Shape, [longitude, latitude]: LonLat): LonLat[][][] {
  const polygons: LonLat[][][] = [];
  const chains = shape.findIntersecting([-Infinity, latitude, Infinity, latitude]);
  for (const { positions, bbox, polygonIndex, ringIndex } of chains) {
    const rings = (polygons[polygonIndex] ??= []);
    const ring = (rings[ringIndex] ??= []);
    if (longitude >= bbox[0] && longitude <= bbox[2]) ring.push(...positions);
    else ring.push(positions[0], ...positions.slice(-1));
  }
  return polygons.map(rings => rings.map(ring => ring.concat(ring.slice(0, 1))));
}

function computeWindingNumber(ring: LonLat[], [longitude, latitude]: LonLat): number {
  let windingNumber = 0;
  let start: LonLat | undefined;
  for (const end of ring) {
    if (start && start[1] > latitude !== end[1] > latitude) {
      const fraction = (latitude - start[1]) / (end[1] - start[1]);
      if (start[0] + fraction * (end[0] - start[0]) > longitude)
        windingNumber += Math.sign(end[1] - start[1]);
    }
    start = end;
  }
  return windingNumber;
}

export function containsPoint(shape: Shape, point: LonLat): boolean {
  return reduceAroundPoint(shape, point).some(
    rings =>
      booleanPointInPolygon(point, { type: 'Polygon', coordinates: Object.values(rings) }) ||
      // Turf's even-odd rule omits what a self-overlapping exterior ring encloses twice.
      Math.abs(computeWindingNumber(rings[0] ?? [], point)) > 1,
  );
}
