import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { distance } from '@turf/distance';
import { BboxIndex, getAreaBbox, getAreaCenter, isAreaCovered, MIN_RADIUS_M } from '@vencejo/core';
import type { Bbox, FlightArea, LonLat, Site } from '@vencejo/core';
import type { Boundaries, Division } from '../../providers/geodata/boundaries';
import type { Settlement } from '../../providers/geodata/settlements';
import { sampleArea } from './areaSamples';

export type SiteLocator = (area: FlightArea, samplePositions: LonLat[]) => Omit<Site, 'ground'>;

interface BuiltUpCircle {
  center: LonLat;
  radiusM: number;
  bbox: Bbox;
}

/** The boundaries are generalised, so a beach or quay can lie this far outside its municipality. */
const BOUNDARY_TOLERANCE_M = 2000;

/** The radius is about 300 m for 1,000 inhabitants, 2.4 km for 100,000 and 11 km for Madrid. */
function estimateBuiltUpCircle({ position, population }: Settlement): BuiltUpCircle {
  const radiusM = 15 * Math.max(population, 100) ** 0.44;
  const bbox = getAreaBbox({ type: 'Point', coordinates: position, radiusM });
  return { center: position, radiusM, bbox };
}

function findDivisionName(index: BboxIndex<Division>, position: LonLat): string | null {
  const candidates = index.findIntersecting([...position, ...position]);
  return candidates.find(({ geometry }) => booleanPointInPolygon(position, geometry))?.name ?? null;
}

/** Positions around `center`, nearest first. Empty when `center` is abroad. */
function listSurroundings(center: LonLat): LonLat[] {
  if (!isAreaCovered({ type: 'Point', coordinates: center, radiusM: MIN_RADIUS_M })) return [];
  const { positions } = sampleArea({
    type: 'Point',
    coordinates: center,
    radiusM: BOUNDARY_TOLERANCE_M,
  });
  return positions.sort((first, second) => distance(center, first) - distance(center, second));
}

export function createSiteLocator(settlements: Settlement[], boundaries: Boundaries): SiteLocator {
  const municipalities = new BboxIndex(boundaries.municipalities);
  const provinces = new BboxIndex(boundaries.provinces);
  const regions = new BboxIndex(boundaries.regions);
  const builtUpCircles = new BboxIndex(settlements.map(estimateBuiltUpCircle));

  const isInSpain = (position: LonLat): boolean =>
    findDivisionName(municipalities, position) !== null;
  const isBuiltUp = (position: LonLat): boolean =>
    builtUpCircles.hasIntersecting(
      [...position, ...position],
      ({ center, radiusM }) => distance(center, position, { units: 'meters' }) <= radiusM,
    );

  return (area, samplePositions) => {
    const center = getAreaCenter(area);
    const position =
      [center, ...samplePositions].find(isInSpain) ?? listSurroundings(center).find(isInSpain);
    if (!position) return { municipality: null, province: null, region: null, urban: null };
    return {
      municipality: findDivisionName(municipalities, position),
      province: findDivisionName(provinces, position),
      region: findDivisionName(regions, position),
      urban: samplePositions.some(isBuiltUp),
    };
  };
}
