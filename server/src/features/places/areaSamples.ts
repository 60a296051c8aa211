import { along } from '@turf/along';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { circle } from '@turf/circle';
import { length as measureLength } from '@turf/length';
import { computeAreaM2, getAreaBbox, getDegreeLengths } from '@vencejo/core';
import type { FlightArea, LonLat } from '@vencejo/core';
import type { Feature, LineString, Polygon } from 'geojson';
import { ELEVATION_RESOLUTION_M, MAX_ELEVATION_POSITION_COUNT } from '../../providers/elevation';

const MIN_BOUNDARY_SAMPLE_COUNT = 8;
const MAX_BOUNDARY_SAMPLE_COUNT = 36;
const INTERIOR_SAMPLE_COUNT = 55;
/** Bounds the work for a long, thin polygon, whose bounding box is mostly empty. */
const MAX_GRID_RADIUS_STEPS = 20;

function toPolygon(area: FlightArea): Polygon {
  if (area.type === 'Polygon') return area;
  return circle(area.coordinates, area.radiusM, { units: 'meters' }).geometry;
}

function sampleBoundary(area: FlightArea): LonLat[] {
  const geometry: LineString = {
    type: 'LineString',
    coordinates: toPolygon(area).coordinates[0] ?? [],
  };
  const boundary: Feature<LineString> = { type: 'Feature', geometry, properties: null };
  const lengthM = measureLength(boundary, { units: 'meters' });
  const sampleCount = Math.min(
    MAX_BOUNDARY_SAMPLE_COUNT,
    Math.max(MIN_BOUNDARY_SAMPLE_COUNT, Math.ceil(lengthM / ELEVATION_RESOLUTION_M)),
  );
  return Array.from({ length: sampleCount }, (_, index) => {
    const point = along(boundary, (lengthM * index) / sampleCount, { units: 'meters' });
    return point.geometry.coordinates as LonLat;
  });
}

/** The points inside `area` of a square grid that extends `radiusSteps` each way from a centre. */
export function sampleGrid(
  area: FlightArea,
  [longitude, latitude]: LonLat,
  spacingM: number,
  radiusSteps: number,
): LonLat[] {
  const polygon = toPolygon(area);
  const { longitudeM, latitudeM } = getDegreeLengths(latitude);
  const offsetsM = Array.from(
    { length: 2 * radiusSteps + 1 },
    (_, index) => (index - radiusSteps) * spacingM,
  );
  return offsetsM
    .flatMap(eastM =>
      offsetsM.map((northM): LonLat => [
        longitude + eastM / longitudeM,
        latitude + northM / latitudeM,
      ]),
    )
    .filter(position => booleanPointInPolygon(position, polygon));
}

export interface AreaSamples {
  /** Spread over the boundary and the interior. They fit in one elevation request. */
  positions: LonLat[];
  spacingM: number;
}

export function sampleArea(area: FlightArea): AreaSamples {
  const [west, south, east, north] = getAreaBbox(area);
  const center: LonLat = [(west + east) / 2, (south + north) / 2];
  const { longitudeM, latitudeM } = getDegreeLengths(center[1]);
  const radiusM = Math.max((east - west) * longitudeM, (north - south) * latitudeM) / 2;
  const spacingM = Math.max(
    ELEVATION_RESOLUTION_M,
    Math.sqrt(computeAreaM2(area) / INTERIOR_SAMPLE_COUNT),
    radiusM / MAX_GRID_RADIUS_STEPS,
  );
  const interior = sampleGrid(area, center, spacingM, Math.floor(radiusM / spacingM));
  const positions = [...sampleBoundary(area), ...interior].slice(0, MAX_ELEVATION_POSITION_COUNT);
  return { positions, spacingM };
}
