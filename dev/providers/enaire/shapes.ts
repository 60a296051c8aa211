import { getDegreeLengths } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';

/** Esri JSON: outer rings are clockwise and holes anticlockwise. */
export interface EsriFeature {
  attributes: Record<string, unknown>;
  geometry?: { rings: LonLat[][] } | null;
}

export function offsetPosition(
  [longitude, latitude]: LonLat,
  eastM: number,
  northM: number,
): LonLat {
  const lengths = getDegreeLengths(latitude);
  return [longitude + eastM / lengths.longitudeM, latitude + northM / lengths.latitudeM];
}

/** A closed clockwise ring. `getRadiusM` takes the bearing in radians. */
export function buildRadialRing(
  center: LonLat,
  sideCount: number,
  getRadiusM: (bearingRad: number) => number,
): LonLat[] {
  const vertices = Array.from({ length: sideCount }, (_, index) => {
    const bearingRad = (2 * Math.PI * index) / sideCount;
    const radiusM = getRadiusM(bearingRad);
    return offsetPosition(center, radiusM * Math.sin(bearingRad), radiusM * Math.cos(bearingRad));
  });
  return [...vertices, ...vertices.slice(0, 1)];
}

export function buildCircleRing(center: LonLat, radiusM: number, sideCount = 36): LonLat[] {
  return buildRadialRing(center, sideCount, () => radiusM);
}

/** A closed clockwise ring whose length runs along `bearingRad`, by default from west to east. */
export function buildRectangleRing(
  center: LonLat,
  halfLengthM: number,
  halfWidthM: number,
  bearingRad = Math.PI / 2,
): LonLat[] {
  const [sine, cosine] = [Math.sin(bearingRad), Math.cos(bearingRad)];
  const getCorner = (alongM: number, acrossM: number): LonLat =>
    offsetPosition(center, alongM * sine + acrossM * cosine, alongM * cosine - acrossM * sine);
  return [
    getCorner(halfLengthM, -halfWidthM),
    getCorner(halfLengthM, halfWidthM),
    getCorner(-halfLengthM, halfWidthM),
    getCorner(-halfLengthM, -halfWidthM),
    getCorner(halfLengthM, -halfWidthM),
  ];
}
