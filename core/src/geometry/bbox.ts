import type { FlightArea, LonLat } from '../records/area';

export type Bbox = [west: number, south: number, east: number, north: number];

const RADIANS_PER_DEGREE = Math.PI / 180;
const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const MIN_LATITUDE_DEGREE_M = 110_574;

export interface DegreeLengths {
  longitudeM: number;
  latitudeM: number;
}

/** On the WGS 84 ellipsoid. Turf's sphere is off by up to 7 m across a 2 km radius in Spain. */
export function getDegreeLengths(latitude: number): DegreeLengths {
  const radians = latitude * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(radians) ** 2;
  const primeVerticalM = (WGS84_SEMI_MAJOR_AXIS_M * RADIANS_PER_DEGREE) / Math.sqrt(curvatureTerm);
  return {
    longitudeM: primeVerticalM * Math.cos(radians),
    latitudeM: (primeVerticalM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm,
  };
}

export function getPositionsBbox(positions: readonly LonLat[]): Bbox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  // This visits every vertex of every zone, and destructuring is slow in an interpreter.
  for (const position of positions) {
    const longitude = position[0];
    const latitude = position[1];
    if (longitude < west) west = longitude;
    if (longitude > east) east = longitude;
    if (latitude < south) south = latitude;
    if (latitude > north) north = latitude;
  }
  return [west, south, east, north];
}

/** Contains every point within `paddingM` of `bbox`. */
export function padBbox([west, south, east, north]: Bbox, paddingM: number): Bbox {
  const latitudePadding = paddingM / MIN_LATITUDE_DEGREE_M;
  const polewardLatitude = Math.min(89, Math.max(-south, north) + latitudePadding);
  const longitudePadding = paddingM / getDegreeLengths(polewardLatitude).longitudeM;
  return [
    west - longitudePadding,
    south - latitudePadding,
    east + longitudePadding,
    north + latitudePadding,
  ];
}

export function getAreaBbox(area: FlightArea, paddingM = 0): Bbox {
  return area.type === 'Point'
    ? padBbox(getPositionsBbox([area.coordinates]), area.radiusM + paddingM)
    : padBbox(getPositionsBbox(area.coordinates.flat()), paddingM);
}

export function doBboxesIntersect(first: Bbox, second: Bbox): boolean {
  return (
    first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3]
  );
}
