import { kinks } from '@turf/kinks';
import Flatbush from 'flatbush';
import type { LonLat } from '../records/area';

interface RingEdge {
  ring: LonLat[];
  index: number;
  ends: [LonLat, LonLat];
}

function listEdges(ring: LonLat[]): RingEdge[] {
  return ring.flatMap((start, index) => {
    const end = ring[index + 1];
    return end ? [{ ring, index, ends: [start, end] }] : [];
  });
}

function getBox({ ends: [[x1, y1], [x2, y2]] }: RingEdge): [number, number, number, number] {
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

function doEdgesCross(first: RingEdge, second: RingEdge): boolean {
  const indexGap = Math.abs(first.index - second.index);
  const areAdjacent =
    first.ring === second.ring && (indexGap === 1 || indexGap === first.ring.length - 2);
  if (areAdjacent) return false;
  const coordinates = [first.ends, second.ends];
  return kinks({ type: 'MultiLineString', coordinates }).features.length > 0;
}

/** `kinks` compares every pair of edges, so it is given only the pairs whose boxes overlap. */
export function hasSelfIntersection(closedRings: LonLat[][]): boolean {
  const edges = closedRings.flatMap(listEdges);
  const edgeIndex = new Flatbush(edges.length);
  for (const edge of edges) edgeIndex.add(...getBox(edge));
  edgeIndex.finish();

  return edges.some((edge, edgeId) =>
    edgeIndex.search(...getBox(edge)).some(otherId => {
      const other = edges[otherId];
      return otherId > edgeId && other !== undefined && doEdgesCross(edge, other);
    }),
  );
}
