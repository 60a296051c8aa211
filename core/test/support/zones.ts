import type { Polygon } from 'geojson';
import { checkAirspace, getAreaBbox, indexZones, LAYER_IDS } from '../../src';
import type {
  AirspacePlan,
  CircleArea,
  LayerStates,
  LonLat,
  ZoneFeature,
  ZoneProperties,
} from '../../src';

/** The centre of `buildFlightFields`' area. */
export const SITE: LonLat = [-2.75, 39.62];

export function buildCircle(coordinates: LonLat = SITE, radiusM = 100): CircleArea {
  return { type: 'Point', coordinates, radiusM };
}

export function buildSquareRing(center: LonLat, halfSideM: number): LonLat[] {
  const [west, south, east, north] = getAreaBbox(buildCircle(center, halfSideM));
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function buildSquare(center: LonLat, halfSideM: number): Polygon {
  return { type: 'Polygon', coordinates: [buildSquareRing(center, halfSideM)] };
}

/** A restricted zone from the ground up, 2 km square around `SITE`. */
export function buildZone(
  overrides: Partial<ZoneProperties> = {},
  geometry: ZoneFeature['geometry'] = buildSquare(SITE, 1000),
): ZoneFeature {
  const properties: ZoneProperties = {
    id: 'zone-1',
    revision: 'revision-1',
    layer: 'geozones',
    type: 'restricted',
    identifier: 'LER1',
    name: 'Test zone',
    message: 'Zona restringida.',
    lowerM: 0,
    lowerReference: 'ground',
    upperM: 900,
    upperReference: 'ground',
    upperText: null,
    referenceElevationM: null,
    isReferenceEstimated: false,
    contacts: [],
    leadTimeHours: null,
    marginM: 0,
    validFrom: null,
    validTo: null,
    schedule: null,
    affectedIdentifier: null,
    ...overrides,
  };
  return { type: 'Feature', geometry, properties };
}

export function buildNotam(overrides: Partial<ZoneProperties> = {}) {
  return buildZone({
    id: 'notam-1',
    layer: 'notams',
    type: 'notamRestriction',
    identifier: 'V1/27',
    ...overrides,
  });
}

export function buildPlan(overrides: Partial<AirspacePlan> = {}): AirspacePlan {
  return {
    area: buildCircle(),
    maxHeightM: 120,
    start: '2027-07-14T10:00:00Z',
    durationMin: 30,
    ground: null,
    ...overrides,
  };
}

export function buildFreshLayers(updatedAt = '2027-07-14T09:00:00.000Z'): LayerStates {
  return Object.fromEntries(
    LAYER_IDS.map(layer => [layer, { status: 'fresh', updatedAt, attribution: 'ENAIRE' }]),
  );
}

export function findHits(zones: ZoneFeature[], plan: Partial<AirspacePlan> = {}) {
  return checkAirspace(indexZones(zones), buildPlan(plan)).hits;
}
