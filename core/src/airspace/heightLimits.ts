import { MAX_HEIGHT_M } from '../records/flight';
import type { Ground } from '../records/site';
import type { HitUncertainty } from '../records/zoneHit';
import type { HeightReference, ZoneProperties } from './zone';

/** The error allowed, either way, when a floor is compared with terrain elevation. */
export const ELEVATION_ERROR_M = 20;
/** Spain's highest ground is 3,718 m. */
const UNREACHABLE_FLOOR_M = 4000;

export interface FloorAssessment {
  outcome: 'entered' | 'above' | HitUncertainty;
  floorHeightM: number | null;
  clearHeightM: number | null;
}

/** Converts a limit to a height over the area's highest ground. Null if an elevation is unknown. */
function toHeightOverGround(
  limitM: number,
  reference: HeightReference,
  zone: ZoneProperties,
  ground: Ground | null,
): number | null {
  if (reference === 'ground') return limitM;
  const datumElevationM = reference === 'aerodrome' ? zone.referenceElevationM : 0;
  return datumElevationM === null || !ground ? null : datumElevationM + limitM - ground.maxM;
}

export function isFloorUnreachable({ lowerM }: ZoneProperties): boolean {
  return lowerM !== null && lowerM > UNREACHABLE_FLOOR_M;
}

/** A flight fills the air from the ground to `maxHeightM`, so only the zone's floor decides. */
export function assessFloor(
  zone: ZoneProperties,
  maxHeightM: number,
  ground: Ground | null,
): FloorAssessment {
  const { lowerM, lowerReference } = zone;
  if (lowerM === null) return { outcome: 'floorUnknown', floorHeightM: null, clearHeightM: null };
  if (lowerM <= 0) return { outcome: 'entered', floorHeightM: 0, clearHeightM: 0 };

  const floorM = toHeightOverGround(lowerM, lowerReference, zone, ground);
  const floorHeightM = floorM === null ? null : Math.max(0, Math.round(floorM));
  if (isFloorUnreachable(zone))
    return { outcome: 'above', floorHeightM, clearHeightM: MAX_HEIGHT_M };
  if (floorM === null) {
    const lacksReference = lowerReference === 'aerodrome' && zone.referenceElevationM === null;
    const outcome = lacksReference ? 'referenceUnknown' : 'groundUnknown';
    return { outcome, floorHeightM, clearHeightM: null };
  }

  const errorM = lowerReference === 'ground' ? 0 : ELEVATION_ERROR_M;
  const heights = { floorHeightM, clearHeightM: Math.max(0, Math.floor(floorM - errorM)) };
  if (maxHeightM <= floorM - errorM) return { outcome: 'above', ...heights };
  return { outcome: maxHeightM > floorM + errorM ? 'entered' : 'nearFloor', ...heights };
}

export function isUpperLimitBelowFlight(
  zone: ZoneProperties,
  maxHeightM: number,
  ground: Ground | null,
): boolean {
  // ENAIRE has published 0 for an unstated ceiling.
  if (!zone.upperM) return false;
  const ceilingM = toHeightOverGround(zone.upperM, zone.upperReference, zone, ground);
  return Math.min(zone.upperM, ceilingM ?? Infinity) < maxHeightM;
}
