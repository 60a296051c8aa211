import { findAreaError } from '@vencejo/core';
import type { AreaError, FlightArea, LonLat } from '@vencejo/core';
import type { Drawing } from '../../../../map/shared/drawing';

export const DEFAULT_RADIUS_M = 100;
export const MIN_VERTEX_COUNT = 3;

export interface DrawnArea {
  /** Null until the drawing encloses an area. */
  area: FlightArea | null;
  error: AreaError | null;
}

export function createCircle(center: LonLat | null): Drawing {
  return { shape: 'circle', center, radiusM: DEFAULT_RADIUS_M };
}

export function isDrawingBlank(drawing: Drawing): boolean {
  return drawing.shape === 'circle' ? drawing.center === null : drawing.vertices.length === 0;
}

export function toDrawing(area: FlightArea): Drawing {
  return area.type === 'Point'
    ? { shape: 'circle', center: area.coordinates, radiusM: area.radiusM }
    : { shape: 'polygon', vertices: area.coordinates[0]?.slice(0, -1) ?? [] };
}

export function toFlightArea(drawing: Drawing): FlightArea | null {
  if (drawing.shape === 'circle')
    return (
      drawing.center && { type: 'Point', coordinates: drawing.center, radiusM: drawing.radiusM }
    );
  const { vertices } = drawing;
  if (vertices.length < MIN_VERTEX_COUNT) return null;
  return { type: 'Polygon', coordinates: [[...vertices, ...vertices.slice(0, 1)]] };
}

export function validateDrawing(drawing: Drawing): DrawnArea {
  const area = toFlightArea(drawing);
  return { area, error: area && findAreaError(area) };
}
