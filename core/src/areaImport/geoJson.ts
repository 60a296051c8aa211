import { z } from 'zod';
import type { LonLat } from '../records';
import { AreaFileError, parsePosition } from './shapes';
import type { FileShape } from './shapes';

const NAME_PROPERTY = /^(name|nombre|title)$/i;

const listSchema = z.array(z.unknown());
const positionsSchema = z.array(z.array(z.number()));
const objectSchema = z.object({
  type: z.string(),
  properties: z.record(z.string(), z.unknown()).catch({}),
  features: listSchema.default([]),
  geometries: listSchema.default([]),
  geometry: z.unknown().optional(),
  coordinates: listSchema.default([]),
});

function readName(properties: Record<string, unknown>): string {
  const [, name] = Object.entries(properties).find(([key]) => NAME_PROPERTY.test(key)) ?? [];
  return typeof name === 'string' || typeof name === 'number' ? String(name) : '';
}

function readPositions(coordinates: unknown): LonLat[] {
  const positions = positionsSchema.safeParse(coordinates);
  if (!positions.success) throw new AreaFileError('invalidCoordinates');
  return positions.data.map(parsePosition);
}

function readPolygon(coordinates: unknown, name: string): FileShape {
  const [outerRing = [], ...holes] = listSchema.parse(coordinates);
  return { kind: 'polygon', name, positions: readPositions(outerRing), hasHoles: holes.length > 0 };
}

function readObject(value: unknown, name: string): FileShape[] {
  const { data: object } = objectSchema.safeParse(value);
  switch (object?.type) {
    case 'FeatureCollection':
      return object.features.flatMap(feature => readObject(feature, name));
    case 'Feature':
      return object.geometry ? readObject(object.geometry, readName(object.properties)) : [];
    case 'GeometryCollection':
      return object.geometries.flatMap(geometry => readObject(geometry, name));
    case 'Polygon':
      return [readPolygon(object.coordinates, name)];
    case 'MultiPolygon':
      return object.coordinates.map(polygon => readPolygon(polygon, name));
    case 'LineString':
      return [{ kind: 'line', name, positions: readPositions(object.coordinates) }];
    case 'MultiLineString':
      return object.coordinates.map(line => ({
        kind: 'line',
        name,
        positions: readPositions(line),
      }));
    case 'Point':
      return [{ kind: 'points', name, positions: readPositions([object.coordinates]) }];
    case 'MultiPoint':
      return [{ kind: 'points', name, positions: readPositions(object.coordinates) }];
    default:
      throw new AreaFileError('unsupportedFormat');
  }
}

export function readGeoJsonShapes(text: string): FileShape[] {
  return readObject(JSON.parse(text), '');
}
