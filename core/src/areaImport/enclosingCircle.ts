import { bbox } from '@turf/bbox';
import { distance } from '@turf/distance';
import type { CircleArea, LonLat } from '../records';

/** Covers positioning error and the overshoot at a turn. */
const WAYPOINT_MARGIN_M = 20;

/** A circle that holds all `positions` with a margin. Its radius can exceed the maximum. */
export function createEnclosingCircle(positions: LonLat[]): CircleArea {
  const [west, south, east, north] = bbox({ type: 'MultiPoint', coordinates: positions });
  const center: LonLat = [(west + east) / 2, (south + north) / 2];
  const farthestM = positions.reduce(
    (maxM, position) => Math.max(maxM, distance(center, position, { units: 'meters' })),
    0,
  );
  return { type: 'Point', coordinates: center, radiusM: Math.ceil(farthestM) + WAYPOINT_MARGIN_M };
}
