import { XMLParser } from 'fast-xml-parser';
import { strFromU8, unzipSync } from 'fflate';
import type { LonLat } from '../records';
import { AreaFileError, MAX_AREA_FILE_BYTES, parsePosition } from './shapes';
import type { FileShape } from './shapes';

/** An element is its text, or its children by tag. */
type XmlElement = string | { [tag: string]: XmlElement[] | string };

/** Excludes the `._name.kml` resource forks that macOS adds to an archive. */
const KML_ENTRY_NAME = /(^|\/)(?!\._)[^/]*\.kml$/i;
const COORDINATE_TUPLE = /^[^,]+,[^,]+(,[^,]*)?$/;

function getChildren(element: XmlElement, tag: string): XmlElement[] {
  const children = typeof element === 'string' ? undefined : element[tag];
  return Array.isArray(children) ? children : [];
}

function getText(element: XmlElement, ...path: string[]): string {
  const descendant = path.reduce((parent, tag) => getChildren(parent, tag)[0] ?? '', element);
  return typeof descendant === 'string' ? descendant : '';
}

function parseTuple(tuple: string): LonLat {
  if (!COORDINATE_TUPLE.test(tuple)) throw new AreaFileError('invalidCoordinates');
  return parsePosition(tuple.split(',').map(Number));
}

function readCoordinates(element: XmlElement, ...path: string[]): LonLat[] {
  // KML forbids spaces within a tuple, but Google Earth accepts them.
  const text = getText(element, ...path, 'coordinates')
    .replace(/\s+/g, ' ')
    .replace(/ ?, ?/g, ',');
  return text.split(' ').filter(Boolean).map(parseTuple);
}

function readElement(tag: string, element: XmlElement, parentName: string): FileShape[] {
  const name = getText(element, 'name') || parentName;
  switch (tag) {
    case 'Polygon': {
      const positions = readCoordinates(element, 'outerBoundaryIs', 'LinearRing');
      const hasHoles = getChildren(element, 'innerBoundaryIs').length > 0;
      return [{ kind: 'polygon', name, positions, hasHoles }];
    }
    case 'LinearRing':
      return [{ kind: 'polygon', name, positions: readCoordinates(element) }];
    case 'LineString':
      return [{ kind: 'line', name, positions: readCoordinates(element) }];
    case 'Point':
      return [{ kind: 'points', name, positions: readCoordinates(element) }];
    default:
      return readChildren(element, name);
  }
}

function readChildren(element: XmlElement, name: string): FileShape[] {
  if (typeof element === 'string') return [];
  return Object.keys(element).flatMap(tag =>
    getChildren(element, tag).flatMap(child => readElement(tag, child, name)),
  );
}

export function readKmlShapes(text: string): FileShape[] {
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    isArray: () => true,
  });
  const [root] = getChildren(parser.parse(text, true) as XmlElement, 'kml');
  if (root === undefined) throw new AreaFileError('unsupportedFormat');
  return readChildren(root, '');
}

export function readKmzShapes(bytes: Uint8Array): FileShape[] {
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!KML_ENTRY_NAME.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_AREA_FILE_BYTES) throw new AreaFileError('fileTooLarge');
      return true;
    },
  });
  const documents = Object.values(entries);
  if (documents.length === 0) throw new AreaFileError('unsupportedFormat');
  return documents.flatMap(content => readKmlShapes(strFromU8(content).trim()));
}
