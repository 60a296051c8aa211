import { circle, distance } from '@turf/turf';
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { computeAreaM2, MAX_AREA_FILE_BYTES, readAreaFile } from '../src';
import type { CircleArea, PolygonArea } from '../src';
import { getSamplePath, HAS_SAMPLES } from './support/samples';

const RING = [
  [-3.7, 40.4],
  [-3.699, 40.4],
  [-3.699, 40.401],
  [-3.7, 40.401],
  [-3.7, 40.4],
];
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const TUPLES = RING.join(' ');

function createKml(geometry: string, name = 'Field') {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>
<Placemark><name>${name}</name>${geometry}</Placemark>
</Folder></Document></kml>`;
}

function createKmlPolygon(tuples = TUPLES) {
  return `<Polygon><outerBoundaryIs><LinearRing><coordinates>${tuples}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
}

const KML = createKml(createKmlPolygon());

function readContent(content: string | Uint8Array | object) {
  if (content instanceof Uint8Array) return readAreaFile(content);
  return readAreaFile(strToU8(typeof content === 'string' ? content : JSON.stringify(content)));
}

function readAreas(content: string | Uint8Array | object) {
  const result = readContent(content);
  if (result.status === 'failed') throw new Error(`readAreaFile failed with ${result.error}`);
  return result.areas;
}

describe('readAreaFile', () => {
  test.each([
    ['KML', KML],
    ['KML with a BOM and CRLF', `\uFEFF${KML.replaceAll('\n', '\r\n')}`],
    ['KML with altitudes', createKml(createKmlPolygon(RING.map(p => `${p},650`).join('\n\t')))],
    ['KML with spaces after commas', createKml(createKmlPolygon(TUPLES.replaceAll(',', ', ')))],
    ['KML with a namespace prefix', KML.replace(/<(\/?)(\w)/g, '<$1kml:$2')],
    ['KML with an open ring', createKml(createKmlPolygon(RING.slice(0, -1).join(' ')))],
    ['KML with a repeated vertex', createKml(createKmlPolygon(`${RING[0]} ${TUPLES}`))],
    [
      'a closed KML line',
      createKml(`<LineString><coordinates>${TUPLES}</coordinates></LineString>`),
    ],
    ['KMZ', zipSync({ 'doc.kml': strToU8(KML) })],
    [
      'KMZ from macOS',
      zipSync({ 'a/Área.KML': strToU8(KML), '__MACOSX/a/._Área.KML': strToU8('x') }),
    ],
    ['a GeoJSON geometry', POLYGON],
    ['GeoJSON with altitudes', { type: 'MultiPolygon', coordinates: [[RING.map(p => [...p, 0])]] }],
    [
      'a GeoJSON feature with null properties',
      { type: 'Feature', properties: null, geometry: POLYGON },
    ],
    [
      'GeoJSON with a point beside the outline',
      { type: 'GeometryCollection', geometries: [{ type: 'Point', coordinates: [0, 0] }, POLYGON] },
    ],
  ])('reads the same outline from %s', (_name, content) => {
    expect(readAreas(content)).toMatchObject([{ area: POLYGON, error: null }]);
  });

  test.each([
    ['Cádiz &amp; &#241;', 'Cádiz & ñ'],
    ['<![CDATA[Cádiz; "nave" <b>2</b>]]>', 'Cádiz; "nave" <b>2</b>'],
    ['007', '007'],
    ['North\n\tfield', 'North field'],
  ])('reads the KML name %j as %j', (markup, expectedName) => {
    expect(readAreas(createKml(createKmlPolygon(), markup))[0]?.name).toBe(expectedName);
  });

  test('reads a Spanish GeoJSON name property', () => {
    const feature = { type: 'Feature', properties: { NOMBRE: 'Olivar' }, geometry: POLYGON };
    expect(readAreas(feature)[0]?.name).toBe('Olivar');
  });

  test('lists each polygon of a multi-geometry', () => {
    const kml = createKml(`<MultiGeometry>${createKmlPolygon().repeat(2)}</MultiGeometry>`);
    expect(readAreas(kml)).toHaveLength(2);
  });

  test('fills holes and reports it', () => {
    const hole = circle([-3.6995, 40.4005], 0.01).geometry.coordinates[0];
    expect(readAreas({ type: 'Polygon', coordinates: [RING, hole] })).toMatchObject([
      { area: POLYGON, hasFilledHoles: true },
    ]);
  });

  test('encloses a route in a circle with a 20 m margin', () => {
    const waypoints = RING.slice(0, 3);
    const area = readAreas({ type: 'LineString', coordinates: waypoints })[0]?.area as CircleArea;
    const distancesM = waypoints.map(waypoint => distance(area.coordinates, waypoint) * 1000);
    expect(area.radiusM).toBe(Math.ceil(Math.max(...distancesM)) + 20);
  });

  test.each([
    [5000, null],
    [5001, 'tooManyVertices'],
  ])('an outline of %i vertices has the error %s', (steps, expectedError) => {
    expect(readAreas(circle([-3.7, 40.4], 1, { steps }))[0]?.error).toBe(expectedError);
  });

  test.each([
    ['an empty file', '', 'unsupportedFormat'],
    ['GPX', '<gpx><wpt lat="40" lon="-3"/></gpx>', 'unsupportedFormat'],
    ['Esri JSON', { rings: [RING] }, 'unsupportedFormat'],
    ['a zipped shapefile', zipSync({ 'field.shp': new Uint8Array(8) }), 'unsupportedFormat'],
    ['truncated KML', KML.slice(0, -30), 'malformedFile'],
    ['truncated GeoJSON', JSON.stringify(POLYGON).slice(0, -3), 'malformedFile'],
    ['truncated KMZ', zipSync({ 'doc.kml': strToU8(KML) }).slice(0, 80), 'malformedFile'],
    ['UTM coordinates', { type: 'Point', coordinates: [440290, 4474257] }, 'invalidCoordinates'],
    [
      'decimal commas',
      createKml(createKmlPolygon(TUPLES.replaceAll('.', ','))),
      'invalidCoordinates',
    ],
    ['KML with no geometry', createKml(''), 'noGeometry'],
    ['a file over the limit', new Uint8Array(MAX_AREA_FILE_BYTES + 1), 'fileTooLarge'],
    [
      'a KMZ that unpacks over the limit',
      zipSync({ 'doc.kml': new Uint8Array(MAX_AREA_FILE_BYTES + 1) }),
      'fileTooLarge',
    ],
  ])('refuses %s', (_name, content, expectedError) => {
    expect(readContent(content)).toEqual({ status: 'failed', error: expectedError });
  });
});

describe.skipIf(!HAS_SAMPLES)('real area files', () => {
  function readSampleAreas(fileName: string) {
    return readAreas(readFileSync(getSamplePath(`areas/${fileName}`)));
  }

  function findMission(name: string) {
    return readSampleAreas('andalucia-missions.geojson').find(area => area.name === name)!;
  }

  test('lists all 28 survey outlines', () => {
    expect(readSampleAreas('andalucia-missions.geojson')).toHaveLength(28);
  });

  test('reads area-07 as 5 vertices and 16.45 ha', () => {
    const area = findMission('area-07').area as PolygonArea;
    expect(area.coordinates[0]?.slice(1)).toHaveLength(5);
    expect(computeAreaM2(area) / 164_500).toBeCloseTo(1, 2);
  });

  test('refuses area-24 as 17.95 km²', () => {
    const { area, error } = findMission('area-24');
    expect(error).toBe('areaTooLarge');
    expect(computeAreaM2(area) / 17_950_000).toBeCloseTo(1, 2);
  });

  test('reads a Google Earth polygon as 4,633 m²', () => {
    const { area } = readSampleAreas('google-earth-polygon.kml')[0]!;
    expect(computeAreaM2(area) / 4633).toBeCloseTo(1, 2);
  });

  test.each([
    ['dji-waypoints.kmz', 11.5, 48.19],
    ['dji-waypoints-rezipped.kmz', 12.18, 49.1],
  ])('offers a circle around the waypoints of %s', (fileName, longitude, latitude) => {
    const coordinates = [expect.closeTo(longitude, 2), expect.closeTo(latitude, 2)];
    expect(readSampleAreas(fileName)).toMatchObject([
      { area: { type: 'Point', coordinates }, error: null },
    ]);
  });
});
