import { METRES_PER_NAUTICAL_MILE } from '@vencejo/core';
import type { MultiPolygon, Polygon, Position } from 'geojson';

interface Edge {
  lengthM: number;
  directionRad: number;
}

const METRES_PER_DEGREE = 60 * METRES_PER_NAUTICAL_MILE;
/** A little over the turn of a regular 12-gon. Sharper turns are real corners. */
const MAX_ARC_TURN_RAD = (31 * Math.PI) / 180;
/** Vertices are rounded to whole seconds of arc, so the chords of one arc differ slightly. */
const RELATIVE_TOLERANCE = 0.25;

function listEdges(ring: Position[]): Edge[] {
  return ring.slice(1).map(([longitude = 0, latitude = 0], index) => {
    const [startLongitude = 0, startLatitude = 0] = ring[index] ?? [];
    const east = (longitude - startLongitude) * Math.cos((latitude * Math.PI) / 180);
    const north = latitude - startLatitude;
    return {
      lengthM: Math.hypot(east, north) * METRES_PER_DEGREE,
      directionRad: Math.atan2(north, east),
    };
  });
}

function computeTurnRad(from: Edge, to: Edge): number {
  const difference = to.directionRad - from.directionRad;
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}

function areSimilar(first: number, second: number): boolean {
  return Math.abs(first - second) <= RELATIVE_TOLERANCE * Math.abs(first);
}

/** The gap between `edge` and its arc, or 0 unless the three edges are chords of one arc. */
function computeSagittaM(previous: Edge | undefined, edge: Edge, next: Edge | undefined): number {
  if (!previous || !next) return 0;
  const turnRad = computeTurnRad(previous, edge);
  const isArc =
    Math.abs(turnRad) <= MAX_ARC_TURN_RAD &&
    areSimilar(turnRad, computeTurnRad(edge, next)) &&
    areSimilar(edge.lengthM, previous.lengthM) &&
    areSimilar(edge.lengthM, next.lengthM);
  return isArc ? (edge.lengthM / 2) * Math.tan(Math.abs(turnRad) / 4) : 0;
}

/** How far the circles and arcs that `geometry` approximates by chords extend beyond it. */
export function computeArcMarginM(geometry: Polygon | MultiPolygon): number {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  const sagittasM = rings
    .map(listEdges)
    .flatMap(edges =>
      edges.map((edge, index) => computeSagittaM(edges[index - 1], edge, edges[index + 1])),
    );
  return Math.ceil(sagittasM.reduce((maxM, sagittaM) => Math.max(maxM, sagittaM), 0));
}
