import type { FlightArea, LonLat } from '../records/area';
import { CANARY_TIME_ZONE, MADRID_TIME_ZONE } from '../time';
import { doBboxesIntersect } from './bbox';
import type { Bbox } from './bbox';
import { COVERAGE_OUTLINE as outline } from './coverageOutline.generated';
import { createDistanceQuery } from './distance';
import { createShape } from './shape';
import type { Shape } from './shape';

const CANARY_ISLANDS_BBOX: Bbox = [-19, 27, -13, 30];
const WORLD_RING: LonLat[] = [
  [-180, -90],
  [180, -90],
  [180, 90],
  [-180, 90],
];

let uncoveredShape: Shape | undefined;

/** `deltas` alternates longitude and latitude steps; geodata/buildCoverage.ts writes them. */
function decodeRing(deltas: number[]): LonLat[] {
  const ring: LonLat[] = [];
  let longitude = 0;
  let latitude = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    longitude += deltas[index] ?? 0;
    latitude += deltas[index + 1] ?? 0;
    ring.push([longitude / outline.unitsPerDegree, latitude / outline.unitsPerDegree]);
  }
  return ring;
}

/**
 * Whether all of `area` is on Spanish land, or at sea within 12 nautical miles where Spain is the
 * nearest land. The area must clear the outline by more than the outline's simplification error,
 * so that foreign land is never covered.
 */
export function isAreaCovered(area: FlightArea): boolean {
  uncoveredShape ??= createShape({
    type: 'Polygon',
    coordinates: [WORLD_RING, ...outline.rings.map(decodeRing)],
  });
  return createDistanceQuery(area)(uncoveredShape, outline.maxErrorM) > outline.maxErrorM;
}

/** Takes constant time: one vertex decides. */
export function getSiteTimeZone(area: FlightArea): string {
  const point = area.type === 'Point' ? area.coordinates : area.coordinates[0]?.[0];
  return point && doBboxesIntersect([...point, ...point], CANARY_ISLANDS_BBOX)
    ? CANARY_TIME_ZONE
    : MADRID_TIME_ZONE;
}
