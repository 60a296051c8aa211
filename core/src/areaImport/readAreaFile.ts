import isEqual from 'fast-deep-equal';
import { strFromU8 } from 'fflate';
import { findAreaError } from '../geometry';
import type { AreaError } from '../geometry';
import { MAX_NAME_LENGTH } from '../records';
import type { FlightArea, LonLat } from '../records';
import { createEnclosingCircle } from './enclosingCircle';
import { readGeoJsonShapes } from './geoJson';
import { readKmlShapes, readKmzShapes } from './kml';
import { AreaFileError, MAX_AREA_FILE_BYTES } from './shapes';
import type { AreaFileErrorCode, FileShape } from './shapes';

export interface ImportedArea {
  /** Empty when the file gives none. */
  name: string;
  /** An outline, or a circle around the waypoints of a file that has no outline. */
  area: FlightArea;
  /** Whether the file's polygon had holes, which `area` includes. */
  hasFilledHoles: boolean;
  error: AreaError | null;
}

export type AreaFileResult =
  { status: 'read'; areas: ImportedArea[] } | { status: 'failed'; error: AreaFileErrorCode };

const ZIP_SIGNATURE = [0x50, 0x4b];

function readShapes(bytes: Uint8Array): FileShape[] {
  if (bytes.length > MAX_AREA_FILE_BYTES) throw new AreaFileError('fileTooLarge');
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)) return readKmzShapes(bytes);
  const text = strFromU8(bytes).trim();
  if (text.startsWith('<')) return readKmlShapes(text);
  if (text.startsWith('{')) return readGeoJsonShapes(text);
  throw new AreaFileError('unsupportedFormat');
}

/** CAD programs export outlines as closed lines. A closed route that crosses itself is not one. */
function isOutline({ kind, positions }: FileShape): boolean {
  if (kind !== 'line') return kind === 'polygon';
  const isClosed = isEqual(positions[0], positions.at(-1));
  return isClosed && findAreaError(createPolygon(positions)) === null;
}

/** Closes the ring and drops repeated vertices, which would count as self-intersections. */
function createPolygon(positions: LonLat[]): FlightArea {
  const ring = [...positions, ...positions.slice(0, 1)];
  const distinctVertices = ring.filter((position, index) => !isEqual(position, ring[index - 1]));
  return { type: 'Polygon', coordinates: [distinctVertices] };
}

function createImportedArea(name: string, area: FlightArea, hasFilledHoles = false): ImportedArea {
  const singleLineName = name
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH);
  return { name: singleLineName, area, hasFilledHoles, error: findAreaError(area) };
}

function listAreas(shapes: FileShape[]): ImportedArea[] {
  if (shapes.length === 0) throw new AreaFileError('noGeometry');
  const outlines = shapes.filter(isOutline);
  if (outlines.length === 0)
    return [
      createImportedArea('', createEnclosingCircle(shapes.flatMap(shape => shape.positions))),
    ];
  return outlines.map(({ name, positions, hasHoles }) =>
    createImportedArea(name, createPolygon(positions), hasHoles),
  );
}

/** Reads a KML, KMZ or GeoJSON file. The format is taken from its content. */
export function readAreaFile(bytes: Uint8Array): AreaFileResult {
  try {
    const shapes = readShapes(bytes).filter(shape => shape.positions.length > 0);
    return { status: 'read', areas: listAreas(shapes) };
  } catch (error) {
    // Any other error comes from the ZIP, XML or JSON parser.
    return {
      status: 'failed',
      error: error instanceof AreaFileError ? error.code : 'malformedFile',
    };
  }
}
