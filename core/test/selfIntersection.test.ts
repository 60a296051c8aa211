import { kinks } from '@turf/kinks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hasSelfIntersection } from '../src/geometry/selfIntersection';

test('agrees with Turf on the whole ring', () => {
  const coordinate = fc.integer({ min: 0, max: 20 });
  const vertexList = fc.array(fc.tuple(coordinate, coordinate), { minLength: 3, maxLength: 7 });
  fc.assert(
    fc.property(vertexList, vertices => {
      const rings = [[...vertices, vertices[0]!]];
      const expected = kinks({ type: 'Polygon', coordinates: rings }).features.length > 0;
      expect(hasSelfIntersection(rings)).toBe(expected);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
