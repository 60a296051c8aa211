import type { LonLat } from '../records/area';
import { BboxIndex } from './BboxIndex';
import { doEdgesIntersect, listEdges } from './edges';
import type { Edge } from './edges';

/** Replaces Turf's `kinks`, which compares every pair of edges. The rings must be closed. */
export function hasSelfIntersection(rings: LonLat[][]): boolean {
  const successors = new Map<Edge, Edge | undefined>();
  for (const edges of rings.map(listEdges))
    edges.forEach((edge, index) => successors.set(edge, edges[(index + 1) % edges.length]));
  const areAdjacent = (first: Edge, second: Edge): boolean =>
    first === second || successors.get(first) === second || successors.get(second) === first;

  const edgeIndex = new BboxIndex([...successors.keys()]);
  return edgeIndex.items.some(edge =>
    edgeIndex.hasIntersecting(
      edge.bbox,
      other => !areAdjacent(edge, other) && doEdgesIntersect(edge, other),
    ),
  );
}
