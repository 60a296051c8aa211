import type { LonLat } from '@vencejo/core';
import L from 'leaflet';
import { MAP_EXTENT } from '../shared/tilePacks';

/** About 10 cm. */
const COORDINATE_DECIMALS = 6;

export const MAP_BOUNDS = L.latLngBounds(
  [MAP_EXTENT.south, MAP_EXTENT.west],
  [MAP_EXTENT.north, MAP_EXTENT.east],
);

export function toLatLng([longitude = 0, latitude = 0]: number[]): L.LatLng {
  return L.latLng(latitude, longitude);
}

export function toLonLat(latLng: L.LatLng): LonLat {
  const { lng, lat } = latLng.wrap();
  return [L.Util.formatNum(lng, COORDINATE_DECIMALS), L.Util.formatNum(lat, COORDINATE_DECIMALS)];
}

export function offsetByPixels(map: L.Map, origin: L.LatLng, offset: L.PointExpression): L.LatLng {
  return map.unproject(map.project(origin).add(offset));
}

export function getMetresPerPixel(map: L.Map, position: L.LatLng): number {
  return position.distanceTo(offsetByPixels(map, position, [1, 0]));
}
