import { MAX_RADIUS_M, MIN_RADIUS_M } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';
import type L from 'leaflet';
import type { Drawing, DrawingEdit } from '../shared/drawing';
import type { PageMessage } from '../shared/messages';
import { getMetresPerPixel, offsetByPixels, toLatLng, toLonLat } from './coordinates';

export const HANDLE_SIZE = 48;
const MIN_VERTEX_SPACING = 16;
/** Longer outlines get a handle only every `HANDLE_SIZE` pixels; zooming in reveals the rest. */
const DENSE_VERTEX_COUNT = 50;
const MAX_HANDLE_COUNT = 80;
const MIN_SIDE_LENGTH_FOR_MIDPOINT = 1.75 * HANDLE_SIZE;
const RADIUS_HANDLE_MIN_ZOOM = 12;

export interface Handle {
  className: string;
  position: L.LatLng;
  zIndexOffset?: number;
  /** The edit for dragging this handle to `position`. */
  getEdit(position: L.LatLng): DrawingEdit;
  pressMessage?: PageMessage;
}

interface Side {
  /** The index of the vertex at `start`. */
  index: number;
  start: L.LatLng;
  end: L.LatLng;
  midpoint: L.LatLng;
}

/** The sides in view that are at least `minLength` pixels long. */
export function listVisibleSides(map: L.Map, vertices: LonLat[], minLength: number): Side[] {
  const bounds = map.getBounds();
  const sideCount = vertices.length < 3 ? vertices.length - 1 : vertices.length;
  const sides = vertices.slice(0, sideCount).flatMap((vertex, index) => {
    const start = toLatLng(vertex);
    const end = toLatLng(vertices[(index + 1) % vertices.length] ?? vertex);
    const [startPoint, endPoint] = [map.project(start), map.project(end)];
    if (startPoint.distanceTo(endPoint) < minLength) return [];
    const midpoint = map.unproject(startPoint.add(endPoint).divideBy(2));
    return bounds.contains(midpoint) ? [{ index, start, end, midpoint }] : [];
  });
  return sides.slice(0, MAX_HANDLE_COUNT);
}

function listMidpointHandles(map: L.Map, vertices: LonLat[]): Handle[] {
  return listVisibleSides(map, vertices, MIN_SIDE_LENGTH_FOR_MIDPOINT).map(
    ({ index, midpoint }) => {
      const getEdit = (position: L.LatLng): DrawingEdit => ({
        kind: 'insertVertex',
        index: index + 1,
        position: toLonLat(position),
      });
      return {
        className: 'midpoint',
        position: midpoint,
        zIndexOffset: -1000,
        getEdit,
        pressMessage: { type: 'drawingEdited', edit: getEdit(midpoint), isFinal: true },
      };
    },
  );
}

function listVertexHandles(map: L.Map, vertices: LonLat[], selectedIndex: number | null): Handle[] {
  const bounds = map.getBounds();
  const spacing = vertices.length > DENSE_VERTEX_COUNT ? HANDLE_SIZE : MIN_VERTEX_SPACING;
  const handles: Handle[] = [];
  const occupiedPoints: L.Point[] = [];
  for (const [index, vertex] of vertices.entries()) {
    const position = toLatLng(vertex);
    const point = map.project(position);
    const hasRoom =
      handles.length < MAX_HANDLE_COUNT &&
      bounds.contains(position) &&
      occupiedPoints.every(occupied => occupied.distanceTo(point) >= spacing);
    if (!hasRoom && index !== selectedIndex) continue;
    occupiedPoints.push(point);
    handles.push({
      className: index === selectedIndex ? 'vertex selected' : 'vertex',
      position,
      getEdit: target => ({ kind: 'moveVertex', index, position: toLonLat(target) }),
      pressMessage: { type: 'vertexPressed', index },
    });
  }
  return handles;
}

/** On a small circle the radius handle sits outside the edge, clear of the centre handle. */
export function getRadiusHandlePosition(
  map: L.Map,
  center: L.LatLng,
  radiusM: number,
): L.LatLng | null {
  if (map.getZoom() < RADIUS_HANDLE_MIN_ZOOM) return null;
  const radiusPixels = radiusM / getMetresPerPixel(map, center);
  return offsetByPixels(map, center, [Math.max(radiusPixels, HANDLE_SIZE), 0]);
}

function listCircleHandles(map: L.Map, center: L.LatLng, radiusM: number): Handle[] {
  const centerHandle: Handle = {
    className: 'center',
    position: center,
    getEdit: target => ({ kind: 'moveCircle', center: toLonLat(target) }),
  };
  const position = getRadiusHandlePosition(map, center, radiusM);
  if (!position) return [centerHandle];

  const gapM = center.distanceTo(position) - radiusM;
  function getEdit(target: L.LatLng): DrawingEdit {
    const draggedRadiusM = Math.round(center.distanceTo(target) - gapM);
    return {
      kind: 'resizeCircle',
      radiusM: Math.min(Math.max(draggedRadiusM, MIN_RADIUS_M), MAX_RADIUS_M),
    };
  }
  return [centerHandle, { className: 'radius', position, getEdit }];
}

export function listHandles(map: L.Map, drawing: Drawing, selectedIndex: number | null): Handle[] {
  if (drawing.shape === 'circle')
    return drawing.center ? listCircleHandles(map, toLatLng(drawing.center), drawing.radiusM) : [];
  return [
    ...listVertexHandles(map, drawing.vertices, selectedIndex),
    ...listMidpointHandles(map, drawing.vertices),
  ];
}
