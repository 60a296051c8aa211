import type { LonLat } from '@vencejo/core';
import L from 'leaflet';
import type { Drawing } from '../shared/drawing';
import { offsetByPixels, toLatLng } from './coordinates';
import { getRadiusHandlePosition, listVisibleSides } from './handles';
import { createLengthLabel } from './labels';

const AREA_STYLE = { className: 'area', weight: 2.5, fillOpacity: 0.16, interactive: false };
const GUIDE_STYLE = { className: 'guide', weight: 1.5, dashArray: '2 4', interactive: false };
/** Labels are wider than they are tall, so they need more clearance sideways. */
const LABEL_CLEARANCE = L.point(38, 22);
const MIN_SIDE_LENGTH_FOR_LABEL = 56;

function createCircleLayers(
  map: L.Map,
  center: L.LatLng,
  radiusM: number,
  handlePosition = getRadiusHandlePosition(map, center, radiusM),
): L.Layer[] {
  const circle = L.circle(center, { ...AREA_STYLE, radius: radiusM });
  if (!handlePosition) return [circle];
  return [
    circle,
    L.polyline([center, handlePosition], GUIDE_STYLE),
    createLengthLabel(offsetByPixels(map, handlePosition, [0, -LABEL_CLEARANCE.y - 4]), radiusM),
  ];
}

function isClockwise(vertices: LonLat[]): boolean {
  const signedArea = vertices.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = vertices[(index + 1) % vertices.length] ?? [x, y];
    return sum + (nextX - x) * (nextY + y);
  }, 0);
  return signedArea > 0;
}

function createPolygonLayers(map: L.Map, vertices: LonLat[]): L.Layer[] {
  const outwardSign = isClockwise(vertices) ? 1 : -1;
  const labels = listVisibleSides(map, vertices, MIN_SIDE_LENGTH_FOR_LABEL).map(
    ({ start, end, midpoint }) => {
      const { x, y } = map.project(end).subtract(map.project(start));
      const outwardNormal = L.point(y, -x).multiplyBy(outwardSign / Math.hypot(x, y));
      const position = offsetByPixels(map, midpoint, outwardNormal.scaleBy(LABEL_CLEARANCE));
      return createLengthLabel(position, start.distanceTo(end));
    },
  );
  return [L.polygon(vertices.map(toLatLng), AREA_STYLE), ...labels];
}

/** The outline of `drawing` and its measurements. */
export function createAreaLayers(
  map: L.Map,
  drawing: Drawing,
  radiusHandlePosition?: L.LatLng,
): L.Layer[] {
  if (drawing.shape === 'polygon') return createPolygonLayers(map, drawing.vertices);
  if (!drawing.center) return [];
  return createCircleLayers(map, toLatLng(drawing.center), drawing.radiusM, radiusHandlePosition);
}
