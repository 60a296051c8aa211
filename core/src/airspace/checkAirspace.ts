import { createDistanceQuery, getAreaBbox, getAreaCenter } from '../geometry';
import type { FlightArea, LonLat } from '../records/area';
import type { Ground } from '../records/site';
import type { Applicability, HitUncertainty, ZoneHit } from '../records/zoneHit';
import { MS_PER_MINUTE } from '../time';
import { assessFloor, isFloorUnreachable, isUpperLimitBelowFlight } from './heightLimits';
import type { FloorAssessment } from './heightLimits';
import { isApplyingHit, sortHits } from './hits';
import { createActivityQuery } from './schedule/activity';
import type { ZoneActivity } from './schedule/activity';
import type { ZoneProperties } from './zone';
import type { PreparedZone, ZoneIndex } from './zoneIndex';

export const NEARBY_DISTANCE_M = 100;
/** Covers the error of the tangent-plane distance, so that no overlap is missed. */
const OVERLAP_TOLERANCE_M = 0.25;

export interface AirspacePlan {
  area: FlightArea;
  maxHeightM: number;
  /** An ISO instant. */
  start: string;
  durationMin: number;
  ground: Ground | null;
}

export interface AirspaceCheck {
  hits: ZoneHit[];
}

type Overlap = 'overlapping' | 'nearBoundary' | 'noShape' | 'nearby';

interface NearZone {
  zone: ZoneProperties;
  overlap: Overlap;
  distanceM: number;
}

function classifyOverlap({ feature, hasPublishedShape }: PreparedZone, distanceM: number): Overlap {
  if (!hasPublishedShape) return 'noShape';
  if (distanceM <= OVERLAP_TOLERANCE_M) return 'overlapping';
  return distanceM <= feature.properties.marginM + OVERLAP_TOLERANCE_M ? 'nearBoundary' : 'nearby';
}

function findNearZones(index: ZoneIndex, area: FlightArea): NearZone[] {
  const measureDistanceM = createDistanceQuery(area);
  return index.findIntersecting(getAreaBbox(area, NEARBY_DISTANCE_M)).flatMap(candidate => {
    const zone = candidate.feature.properties;
    const limitM = zone.marginM + NEARBY_DISTANCE_M;
    const distanceM = measureDistanceM(candidate.shape, limitM);
    if (distanceM > limitM) return [];
    return [{ zone, overlap: classifyOverlap(candidate, distanceM), distanceM }];
  });
}

/** The reason why the zone is certain not to apply, if there is one. */
function findExclusion(
  { zone, overlap }: NearZone,
  floor: FloorAssessment,
  activity: ZoneActivity,
): Applicability | null {
  if (overlap === 'nearby') return 'nearby';
  if (isFloorUnreachable(zone)) return 'above';
  // Precedes `above`, because the floor of an `above` zone limits the free height.
  if (activity === 'inactive') return 'inactive';
  return floor.outcome === 'above' ? 'above' : null;
}

function listUncertainties(
  overlap: Overlap,
  { outcome }: FloorAssessment,
  activity: ZoneActivity,
): HitUncertainty[] {
  const uncertainties: HitUncertainty[] = [];
  if (overlap !== 'overlapping' && overlap !== 'nearby') uncertainties.push(overlap);
  if (outcome !== 'entered' && outcome !== 'above') uncertainties.push(outcome);
  if (activity !== 'active' && activity !== 'inactive') uncertainties.push(activity);
  return uncertainties;
}

function createHit(nearZone: NearZone, plan: AirspacePlan, site: LonLat): ZoneHit {
  const { zone, overlap, distanceM } = nearZone;
  const { id, marginM, referenceElevationM, affectedIdentifier, ...description } = zone;
  const startMs = Date.parse(plan.start);
  const endMs = startMs + plan.durationMin * MS_PER_MINUTE;
  const activity = createActivityQuery(zone, site)(startMs, endMs);
  const floor = assessFloor(zone, plan.maxHeightM, plan.ground);
  const exclusion = findExclusion(nearZone, floor, activity);
  const uncertainties = exclusion ? [] : listUncertainties(overlap, floor, activity);
  return {
    ...description,
    zoneId: id,
    applies: exclusion ?? (uncertainties.length > 0 ? 'maybe' : 'yes'),
    uncertainties,
    floorHeightM: floor.floorHeightM,
    clearHeightM: floor.clearHeightM,
    isUpperLimitBelowFlight:
      !exclusion && isUpperLimitBelowFlight(zone, plan.maxHeightM, plan.ground),
    distanceM: overlap === 'nearby' ? Math.ceil(distanceM - marginM) : null,
    activatedBy: [],
  };
}

/** Adds to each fixed zone's `activatedBy` the applying NOTAMs that name it. */
function linkActivatingNotams(hitsById: Map<string, ZoneHit>, nearZones: NearZone[]): void {
  for (const { zone: notam } of nearZones) {
    const notamHit = hitsById.get(notam.id);
    if (!notam.affectedIdentifier || !notamHit || !isApplyingHit(notamHit)) continue;
    for (const hit of hitsById.values())
      if (hit.identifier === notam.affectedIdentifier) hit.activatedBy?.push(notam.identifier);
  }
}

/** Lists each zone that the area touches or is near, once, with whether it applies to the flight. */
export function checkAirspace(index: ZoneIndex, plan: AirspacePlan): AirspaceCheck {
  const site = getAreaCenter(plan.area);
  const nearZones = findNearZones(index, plan.area);
  const hitsById = new Map<string, ZoneHit>();
  for (const hit of sortHits(nearZones.map(nearZone => createHit(nearZone, plan, site))))
    if (!hitsById.has(hit.zoneId)) hitsById.set(hit.zoneId, hit);
  linkActivatingNotams(hitsById, nearZones);
  return { hits: [...hitsById.values()] };
}

/** Every zone over `point`, at any height and time, lowest floor first. */
export function findZonesAtPoint(index: ZoneIndex, point: LonLat): ZoneProperties[] {
  const zones = findNearZones(index, { type: 'Point', coordinates: point, radiusM: 0 })
    .filter(({ overlap }) => overlap !== 'nearby')
    .map(({ zone }) => zone);
  return [...new Map(zones.map(zone => [zone.id, zone])).values()].sort(
    (first, second) => (first.lowerM ?? 0) - (second.lowerM ?? 0),
  );
}
