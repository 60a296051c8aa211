import { kinks } from '@turf/turf';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findAreaError, MAX_VERTEX_COUNT } from '../src';
import type { LonLat } from '../src';
import { hasSelfIntersection } from '../src/geometry/selfIntersection';
import { buildSquareRing, SITE } from './support/zones';

/** Vertices on a circle, so that no three are collinear. */
function buildRing(vertexIndices: number[], vertexCount: number): LonLat[] {
  return [...vertexIndices, vertexIndices[0]!].map(index => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [SITE[0] + 0.01 * Math.cos(angle), SITE[1] + 0.01 * Math.sin(angle)];
  });
}

function findRingsError(...coordinates: LonLat[][]) {
  return findAreaError({ type: 'Polygon', coordinates });
}

test("self-intersection agrees with Turf's kinks", () => {
  const orderArbitrary = fc.uniqueArray(fc.nat(100), { minLength: 3, maxLength: 6 });
  const property = fc.property(orderArbitrary, order => {
    const coordinates = [buildRing(order, 101)];
    expect(hasSelfIntersection(coordinates)).toBe(
      kinks({ type: 'Polygon', coordinates }).features.length > 0,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('one swapped pair among 5,000 vertices is found', () => {
  const order = [...Array(MAX_VERTEX_COUNT).keys()];
  expect(findRingsError(buildRing(order, MAX_VERTEX_COUNT))).toBeNull();
  expect(findRingsError(buildRing(order.toSpliced(3000, 2, 3001, 3000), MAX_VERTEX_COUNT))).toBe(
    'selfIntersecting',
  );
});

test('a repeated vertex is not an intersection', () => {
  expect(findRingsError(buildRing([0, 1, 1, 2, 3, 0], 4))).toBeNull();
});

test('a ring that touches itself is refused', () => {
  expect(findRingsError(buildRing([0, 1, 2, 0, 4, 5], 6))).toBe('selfIntersecting');
});

test('a hole inside the outline is accepted', () => {
  expect(findRingsError(buildSquareRing(SITE, 500), buildSquareRing(SITE, 100))).toBeNull();
});

test('a hole outside the outline is refused', () => {
  expect(findRingsError(buildSquareRing(SITE, 2000), buildSquareRing([0, 41], 1900))).toBe(
    'selfIntersecting',
  );
});
