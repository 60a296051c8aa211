import { getAreaBbox, getDegreeLengths, NEARBY_DISTANCE_M } from '@vencejo/core';
import type { Bbox, FlightArea } from '@vencejo/core';

export const MAP_WIDTH = 700;
export const MAP_HEIGHT = 340;
const FRAME_MARGIN_RATIO = 1.3;

/** A local equirectangular projection onto the map's view box, with north up. */
export interface MapProjection {
  bbox: Bbox;
  metresPerUnit: number;
  projectLongitude(longitude: number): number;
  projectLatitude(latitude: number): number;
}

/** Frames `area` and the zones that count as nearby. */
export function createMapProjection(area: FlightArea): MapProjection {
  const [areaWest, areaSouth, areaEast, areaNorth] = getAreaBbox(area, NEARBY_DISTANCE_M);
  const { longitudeM, latitudeM } = getDegreeLengths((areaSouth + areaNorth) / 2);
  const widthM = (areaEast - areaWest) * longitudeM;
  const heightM = (areaNorth - areaSouth) * latitudeM;
  const metresPerUnit = FRAME_MARGIN_RATIO * Math.max(widthM / MAP_WIDTH, heightM / MAP_HEIGHT);
  const longitudeSpan = (MAP_WIDTH * metresPerUnit) / longitudeM;
  const latitudeSpan = (MAP_HEIGHT * metresPerUnit) / latitudeM;
  const west = (areaWest + areaEast - longitudeSpan) / 2;
  const north = (areaSouth + areaNorth + latitudeSpan) / 2;
  return {
    bbox: [west, north - latitudeSpan, west + longitudeSpan, north],
    metresPerUnit,
    projectLongitude: longitude => ((longitude - west) / longitudeSpan) * MAP_WIDTH,
    projectLatitude: latitude => ((north - latitude) / latitudeSpan) * MAP_HEIGHT,
  };
}
