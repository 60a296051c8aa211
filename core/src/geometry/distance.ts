import type { CircleArea, FlightArea, LonLat, PolygonArea } from '../records/area';
import { doBboxesIntersect, getAreaBbox, getDegreeLengths, padBbox } from './bbox';
import type { DegreeLengths } from './bbox';
import { BboxIndex } from './BboxIndex';
import { doEdgesIntersect, listEdges } from './edges';
import type { Edge } from './edges';
import { containsPoint, createShape } from './shape';
import type { EdgeChain, Shape } from './shape';

/**
 * The distance from a flight area to `shape`: 0 if they overlap. The search stops at `limitM`, so
 * a larger result only means "farther than `limitM`".
 */
export type DistanceQuery = (shape: Shape, limitM: number) => number;

/** In the tangent plane at `point`, which is accurate to 0.2 m at 2 km. */
function measurePointToChainM(point: LonLat, chain: EdgeChain, lengths: DegreeLengths): number {
  const { longitudeM, latitudeM } = lengths;
  let startX = (chain.positions[0][0] - point[0]) * longitudeM;
  let startY = (chain.positions[0][1] - point[1]) * latitudeM;
  let minSquared = Infinity;
  for (const position of chain.positions) {
    const deltaX = (position[0] - point[0]) * longitudeM - startX;
    const deltaY = (position[1] - point[1]) * latitudeM - startY;
    const projection = -(startX * deltaX + startY * deltaY);
    const fraction =
      projection > 0 ? Math.min(1, projection / (deltaX * deltaX + deltaY * deltaY)) : 0;
    const nearestX = startX + fraction * deltaX;
    const nearestY = startY + fraction * deltaY;
    const squared = nearestX * nearestX + nearestY * nearestY;
    if (squared < minSquared) minSquared = squared;
    startX += deltaX;
    startY += deltaY;
  }
  return Math.sqrt(minSquared);
}

function createCircleQuery(circle: CircleArea): DistanceQuery {
  const center = circle.coordinates;
  const lengths = getDegreeLengths(center[1]);
  return (shape, limitM) => {
    let distanceM = Infinity;
    for (const chain of shape.findIntersecting(getAreaBbox(circle, limitM))) {
      distanceM = Math.min(
        distanceM,
        measurePointToChainM(center, chain, lengths) - circle.radiusM,
      );
      if (distanceM <= 0) return 0;
    }
    return containsPoint(shape, center) ? 0 : distanceM;
  };
}

function crossesAnyEdge(chain: EdgeChain, edges: BboxIndex<Edge>): boolean {
  const nearEdges = edges.findIntersecting(chain.bbox);
  return (
    nearEdges.length > 0 &&
    listEdges(chain.positions).some(edge => nearEdges.some(other => doEdgesIntersect(edge, other)))
  );
}

/** When no edges cross, each ring is wholly inside or outside the other shape: one vertex decides. */
function containsAnyRing(shape: Shape, chains: readonly EdgeChain[]): boolean {
  return chains.some(
    chain =>
      chain.isRingStart &&
      doBboxesIntersect(chain.bbox, shape.bbox) &&
      containsPoint(shape, chain.positions[0]),
  );
}

/** The chains must not intersect, so that the shortest distance ends at a vertex. */
function measureChainToChainM(first: EdgeChain, second: EdgeChain): number {
  const lengths = getDegreeLengths(first.positions[0][1]);
  return Math.min(
    ...first.positions.map(point => measurePointToChainM(point, second, lengths)),
    ...second.positions.map(point => measurePointToChainM(point, first, lengths)),
  );
}

function createPolygonQuery(polygon: PolygonArea): DistanceQuery {
  const areaShape = createShape(polygon);
  const areaEdges = new BboxIndex(areaShape.items.flatMap(chain => listEdges(chain.positions)));
  return (shape, limitM) => {
    const nearChains = shape.findIntersecting(padBbox(areaShape.bbox, limitM));
    const isOverlapping =
      containsAnyRing(shape, areaShape.items) ||
      containsAnyRing(areaShape, nearChains) ||
      nearChains.some(chain => crossesAnyEdge(chain, areaEdges));
    if (isOverlapping) return 0;

    let distanceM = Infinity;
    for (const chain of nearChains) {
      const searchBbox = padBbox(chain.bbox, Math.min(limitM, distanceM));
      for (const areaChain of areaShape.findIntersecting(searchBbox))
        distanceM = Math.min(distanceM, measureChainToChainM(areaChain, chain));
    }
    return distanceM;
  };
}

/** A circle is measured from its centre, never approximated by a polygon. */
export function createDistanceQuery(area: FlightArea): DistanceQuery {
  return area.type === 'Point' ? createCircleQuery(area) : createPolygonQuery(area);
}
