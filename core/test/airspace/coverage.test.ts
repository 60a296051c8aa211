import type { FeatureCollection, Polygon } from 'geojson';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { getSiteTimeZone, isAreaCovered } from '../../src';
import type { LonLat } from '../../src';
import { buildCircle, buildSquareRing } from '../support/zones';

const LLIVIA: LonLat = [1.981, 42.464];

test.each<[string, LonLat]>([
  ['Madrid', [-3.7, 40.42]],
  ['Llívia', LLIVIA],
  ['Ceuta', [-5.3213, 35.8894]],
  ['Melilla', [-2.9381, 35.2923]],
  ['El Hierro', [-18, 27.75]],
  ['Formentera', [1.45, 38.7]],
  ['La Línea', [-5.348, 36.165]],
  ['the sea 15 km off Barcelona', [2.33, 41.3]],
])('%s is covered', (_name, center) => {
  expect(isAreaCovered(buildCircle(center))).toBe(true);
});

test.each<[string, LonLat]>([
  ['Lisbon', [-9.14, 38.72]],
  ['Andorra', [1.52, 42.51]],
  ['Gibraltar', [-5.35, 36.14]],
  ['Hendaye', [-1.774, 43.36]],
  ['Laayoune', [-13.2, 27.15]],
  ['Sydney', [151.2, -33.87]],
  ['the sea off Saint-Jean-de-Luz', [-1.68, 43.42]],
  ['the sea off Tangier', [-5.7, 35.86]],
  ['the sea 30 km off Barcelona', [2.47, 41.2]],
])('%s is not covered', (_name, center) => {
  expect(isAreaCovered(buildCircle(center))).toBe(false);
});

test('a circle that reaches across the border is not covered', () => {
  expect(isAreaCovered(buildCircle(LLIVIA, 2000))).toBe(false);
});

test('a polygon whose vertices are in Spain and whose sides cross France is not covered', () => {
  const ring: LonLat[] = [LLIVIA, [1.92, 42.42], [1.925, 42.415], LLIVIA];
  expect(ring.every(vertex => isAreaCovered(buildCircle(vertex, 10)))).toBe(true);
  expect(isAreaCovered({ type: 'Polygon', coordinates: [ring] })).toBe(false);
});

test('no vertex of foreign land in the source data is covered', () => {
  const bytes = readFileSync(new URL('../../../geodata/starter/land.geojson.gz', import.meta.url));
  const land: FeatureCollection<Polygon> = JSON.parse(gunzipSync(bytes).toString());
  const foreignVertices = land.features
    .filter(feature => feature.properties!.kind === 'other')
    .flatMap(feature => feature.geometry.coordinates.flat() as LonLat[]);

  expect(foreignVertices.length).toBeGreaterThan(10_000);
  expect(foreignVertices.filter(vertex => isAreaCovered(buildCircle(vertex, 0)))).toEqual([]);
});

test.each<[LonLat, string]>([
  [[-16.5, 28.3], 'Atlantic/Canary'],
  [[-13.5, 29.4], 'Atlantic/Canary'],
  [[-9.2, 42.9], 'Europe/Madrid'],
  [[-2.94, 35.29], 'Europe/Madrid'],
])('the time zone at %j is %s', (center, expected) => {
  expect(getSiteTimeZone(buildCircle(center))).toBe(expected);
  expect(getSiteTimeZone({ type: 'Polygon', coordinates: [buildSquareRing(center, 100)] })).toBe(
    expected,
  );
});
