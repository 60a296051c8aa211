import { bbox as computeTurfBbox } from '@turf/bbox';
import { booleanClockwise } from '@turf/boolean-clockwise';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { doBboxesIntersect, padBbox } from '@vencejo/core';
import type { Bbox } from '@vencejo/core';
import type { MultiPolygon, Polygon, Position } from 'geojson';
import { toObject } from './attributes';
import { InvalidFeatureError, MalformedGeometryError } from './types';
import type { ZoneShape } from './types';

type Ring = Position[];

interface Part {
  shell: Ring;
  holes: Ring[];
  bbox: Bbox;
  isClockwise: boolean;
}

/** Bounds Spain's flight information regions. */
export const SPANISH_AIRSPACE_BBOX: Bbox = [-25, 19, 5, 45];

/** Seven decimals resolve about 1 cm; ENAIRE's further digits are floating-point noise. */
export const COORDINATE_DECIMALS = 7;
const COORDINATE_SCALE = 10 ** COORDINATE_DECIMALS;
export const MIN_RING_LENGTH = 4;
const CONTAINMENT_SAMPLE_COUNT = 8;
/** Allows for the lost vertices, which can lie outside the readable ones. */
const DAMAGED_SHAPE_MARGIN_M = 1000;

export function doesBboxContain(outer: Bbox, inner: Bbox): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

function computeBbox(polygons: Ring[][]): Bbox {
  return computeTurfBbox({ type: 'MultiPolygon', coordinates: polygons }) as Bbox;
}

function readArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new MalformedGeometryError('the coordinates are malformed');
  return value;
}

function readPosition(value: unknown): Position {
  const [longitude, latitude] = readArray(value);
  if (typeof longitude !== 'number' || typeof latitude !== 'number') {
    throw new MalformedGeometryError('a coordinate is not a number');
  }
  if (Math.abs(longitude) > 180 || Math.abs(latitude) > 90) {
    throw new InvalidFeatureError(
      `position ${longitude}, ${latitude} is projected (Web Mercator or UTM), not WGS 84 degrees`,
    );
  }
  return [
    Math.round(longitude * COORDINATE_SCALE) / COORDINATE_SCALE,
    Math.round(latitude * COORDINATE_SCALE) / COORDINATE_SCALE,
  ];
}

function readClosedRing(value: unknown): Ring {
  const ring = readArray(value).map(readPosition);
  const [first, last] = [ring[0], ring.at(-1)];
  if (first && last && (first[0] !== last[0] || first[1] !== last[1])) ring.push(first);
  return ring;
}

/** Empty when the shell has too few vertices to enclose an area. */
function readPart(rings: unknown): Part[] {
  const [shell, ...holes] = readArray(rings).map(readClosedRing);
  if (!shell || shell.length < MIN_RING_LENGTH) return [];
  return [
    {
      shell,
      holes: holes.filter(hole => hole.length >= MIN_RING_LENGTH),
      bbox: computeBbox([[shell]]),
      isClockwise: booleanClockwise(shell),
    },
  ];
}

function isPartInside(inner: Part, outer: Part): boolean {
  if (!doesBboxContain(outer.bbox, inner.bbox)) return false;
  const polygon: Polygon = { type: 'Polygon', coordinates: [outer.shell, ...outer.holes] };
  const stride = Math.ceil(inner.shell.length / CONTAINMENT_SAMPLE_COUNT);
  return inner.shell.every(
    (position, index) => index % stride !== 0 || booleanPointInPolygon(position, polygon),
  );
}

function computeBboxArea({ bbox: [west, south, east, north] }: Part): number {
  return (east - west) * (north - south);
}

/**
 * Makes a ring a hole of the smallest shell that contains it, if the two wind in opposite
 * directions. Esri JSON lists all holes that way, and ED-318 downloads list some as MultiPolygon
 * parts. Any other ring stays a shell, so that a wrong winding never removes a whole area.
 */
function nestHoles(parts: Part[]): Ring[][] {
  const shells: Part[] = [];
  for (const part of parts.toSorted((a, b) => computeBboxArea(b) - computeBboxArea(a))) {
    const canBeHole = part.holes.length === 0 && part.isClockwise !== shells[0]?.isClockwise;
    const parent = canBeHole ? shells.findLast(shell => isPartInside(part, shell)) : undefined;
    if (parent && parent.isClockwise !== part.isClockwise) parent.holes.push(part.shell);
    else shells.push(part);
  }
  return shells.map(({ shell, holes }) => [shell, ...holes]);
}

function readParts(geometry: unknown): Part[] {
  const { type, rings, coordinates, geometries } = toObject(geometry);
  if (rings) return readArray(rings).flatMap(ring => readPart([ring]));
  if (type === 'Polygon') return readPart(coordinates);
  if (type === 'MultiPolygon') return readArray(coordinates).flatMap(readPart);
  return type === 'GeometryCollection' ? readArray(geometries).flatMap(readParts) : [];
}

export function toPolygonGeometry(polygons: Ring[][]): Polygon | MultiPolygon {
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons.flat() }
    : { type: 'MultiPolygon', coordinates: polygons };
}

/** Reads an Esri or GeoJSON geometry. Self-intersections and slivers are kept as published. */
export function readShape(value: unknown): ZoneShape {
  const polygons = nestHoles(readParts(value));
  if (polygons.length === 0) throw new MalformedGeometryError('the feature has no polygon');
  const bbox = computeBbox(polygons);
  if (!doBboxesIntersect(bbox, SPANISH_AIRSPACE_BBOX)) {
    throw new InvalidFeatureError(
      `bounding box ${bbox.join(', ')} is outside Spanish airspace; longitude must come first`,
    );
  }
  return { geometry: toPolygonGeometry(polygons), bbox };
}

function listSpanishPositions(value: unknown): Position[] {
  if (!Array.isArray(value)) {
    const { rings, coordinates, geometries } = toObject(value);
    const parts = rings ?? coordinates ?? geometries;
    return parts ? listSpanishPositions(parts) : [];
  }
  const [longitude, latitude] = value;
  if (typeof longitude !== 'number' || typeof latitude !== 'number')
    return value.flatMap(listSpanishPositions);
  const isInSpain = doesBboxContain(SPANISH_AIRSPACE_BBOX, [
    longitude,
    latitude,
    longitude,
    latitude,
  ]);
  return isInSpain ? [[longitude, latitude]] : [];
}

/** A box around the positions that remain readable in a geometry that `readShape` refuses. */
export function locateDamagedShape(value: unknown): Bbox | null {
  const positions = listSpanishPositions(value);
  return positions.length > 0 ? padBbox(computeBbox([[positions]]), DAMAGED_SHAPE_MARGIN_M) : null;
}
