import { describe, expect, test } from 'vitest';
import {
  droneRegistrationSchema,
  findAreaError,
  flightSchema,
  instantSchema,
  nameSchema,
  operatorNumberSchema,
} from '../src';
import type { FlightArea, LonLat } from '../src';
import { buildFlightFields } from './support/records';

const buildPolygon = (...vertices: LonLat[]): FlightArea => ({
  type: 'Polygon',
  coordinates: [[...vertices, vertices[0]!]],
});
const buildSquare = (sideDegrees: number) =>
  buildPolygon([0, 0], [sideDegrees, 0], [sideDegrees, sideDegrees], [0, sideDegrees]);

describe('operator number', () => {
  test.each([
    'FIN87astrdge12k8-xyz',
    'FIN87astrdge12k8',
    ' fin87ASTRDGE12K8 - XYZ',
    'FIN87astrdge12k8xyz',
  ])('stores %s without its secret', input =>
    expect(operatorNumberSchema.parse(input)).toBe('FIN87astrdge12k8'),
  );

  test.each([
    ['FIN87astrdge12k8-xyy', 'operatorNumberChecksum'],
    ['ESP-RP-000000123456', 'operatorNumberFormat'],
  ])('rejects %s with %s', (input, expectedCode) => {
    expect(operatorNumberSchema.safeParse(input).error?.issues[0]?.message).toBe(expectedCode);
  });

  test.each([
    ['FIN87astrdge12k8-xyz', 'FIN87astrdge12k8'],
    ['EC-ABC', 'EC-ABC'],
  ])('stores the drone registration %s as %s', (input, expected) => {
    expect(droneRegistrationSchema.parse(input)).toBe(expected);
  });
});

describe('findAreaError', () => {
  test.each([
    [9, 'radiusTooSmall'],
    [10, null],
    [2000, null],
    [2001, 'radiusTooLarge'],
  ])('a radius of %i m gives %s', (radiusM, expected) => {
    expect(findAreaError({ type: 'Point', coordinates: [-3, 40], radiusM })).toBe(expected);
  });

  test.each([
    ['9.97 km²', buildSquare(0.0284), null],
    ['10.04 km²', buildSquare(0.0285), 'areaTooLarge'],
    [
      'crossing edges',
      buildPolygon([0, 0], [0.01, 0.01], [0.01, 0], [0, 0.01]),
      'selfIntersecting',
    ],
    ['two vertices', buildPolygon([0, 0], [0.01, 0.01]), 'tooFewVertices'],
  ])('a polygon with %s', (_description, polygon, expected) => {
    expect(findAreaError(polygon)).toBe(expected);
  });
});

test.each([
  ['open-A1', 0, false],
  ['open-A1', 120, true],
  ['open-A3', 121, false],
  ['specific', 121, true],
])('a %s flight at %i m is valid: %s', (category, maxHeightM, expected) => {
  expect(flightSchema.safeParse({ ...buildFlightFields(), category, maxHeightM }).success).toBe(
    expected,
  );
});

test('an instant is normalised to UTC', () => {
  expect(instantSchema.parse('2027-07-01T15:30:00+02:00')).toBe('2027-07-01T13:30:00.000Z');
});

test.each(['tomorrow', 5, null, undefined])(
  'the instant %s is rejected without throwing',
  input => {
    expect(instantSchema.safeParse(input).success).toBe(false);
  },
);

test.each([
  ['Cádiz; "nave" <b>2</b> 🚁', true],
  ['a\u0000b', false],
  ['a\ud83d', false],
])('the text %j is storable: %s', (text, expected) => {
  expect(nameSchema.safeParse(text).success).toBe(expected);
});
