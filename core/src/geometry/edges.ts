import { booleanIntersects } from '@turf/boolean-intersects';
import type { LonLat } from '../records/area';
import { doBboxesIntersect, getPositionsBbox } from './bbox';
import type { Bbox } from './bbox';

export interface Edge {
  start: LonLat;
  end: LonLat;
  bbox: Bbox;
}

/** Omits the zero-length edges that repeated vertices make. */
export function listEdges(positions: readonly LonLat[]): Edge[] {
  return positions.flatMap((start, index) => {
    const end = positions[index + 1];
    if (!end || (start[0] === end[0] && start[1] === end[1])) return [];
    return { start, end, bbox: getPositionsBbox([start, end]) };
  });
}

/** Positive when `point` is left of the edge, and 0 when they are collinear. */
function getOrientation({ start, end }: Edge, point: LonLat): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

function isOnOneSide(edge: Edge, line: Edge): boolean {
  return getOrientation(line, edge.start) * getOrientation(line, edge.end) > 0;
}

/**
 * Cheap tests reject most pairs before Turf's predicate. Turf is given single edges, because its
 * sweep line can miss a crossing in a longer line that has a repeated vertex.
 */
export function doEdgesIntersect(first: Edge, second: Edge): boolean {
  if (!doBboxesIntersect(first.bbox, second.bbox)) return false;
  if (isOnOneSide(first, second) || isOnOneSide(second, first)) return false;
  return booleanIntersects(
    { type: 'LineString', coordinates: [first.start, first.end] },
    { type: 'LineString', coordinates: [second.start, second.end] },
  );
}
