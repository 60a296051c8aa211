import * as turf from '@turf/turf';
import fc from 'fast-check';
import type { Feature, MultiPolygon, Polygon } from 'geojson';
import { describe, expect, test } from 'vitest';
import { checkAirspace, findZonesAtPoint, getDegreeLengths, indexZones } from '../../src';
import type { FlightArea, LonLat, PolygonArea, ZoneFeature } from '../../src';
import { HAS_SAMPLES, readSampleJson } from '../support/samples';
import {
  buildCircle,
  buildPlan,
  buildSquare,
  buildSquareRing,
  buildZone,
  findHits,
  SITE,
} from '../support/zones';

function offsetSite(eastM: number, northM = 0): LonLat {
  const { longitudeM, latitudeM } = getDegreeLengths(SITE[1]);
  return [SITE[0] + eastM / longitudeM, SITE[1] + northM / latitudeM];
}

function getApplicability(geometry: ZoneFeature['geometry'], area: FlightArea = buildCircle()) {
  return findHits([buildZone({}, geometry)], { area })[0]?.applies;
}

describe.each<[string, FlightArea]>([
  ['a 100 m circle', buildCircle()],
  ['a 200 m square', { type: 'Polygon', coordinates: [buildSquareRing(SITE, 100)] }],
])('%s', (_name, area) => {
  test.each([
    [-1, 'yes'],
    [2, 'nearby'],
    [99, 'nearby'],
    [102, undefined],
  ])('with a gap of %i m to a zone gives %s', (gapM, expected) => {
    expect(getApplicability(buildSquare(offsetSite(600 + gapM), 500), area)).toBe(expected);
  });

  test('overlaps a zone that lies wholly inside it', () => {
    expect(getApplicability(buildSquare(offsetSite(40), 10), area)).toBe('yes');
  });

  test('does not overlap a zone when it lies in its hole', () => {
    const coordinates = [buildSquareRing(SITE, 2000), buildSquareRing(SITE, 500)];
    expect(getApplicability({ type: 'Polygon', coordinates }, area)).toBeUndefined();
  });

  test('overlaps a zone whose hole is stored as a second polygon', () => {
    const coordinates = [[buildSquareRing(SITE, 2000)], [buildSquareRing(SITE, 500)]];
    expect(getApplicability({ type: 'MultiPolygon', coordinates }, area)).toBe('yes');
  });

  test.each([
    ['is not closed', buildSquareRing(SITE, 1000).slice(0, -1)],
    ['has a non-finite vertex', [[NaN, 0], ...buildSquareRing(SITE, 1000)]],
    ['winds around it twice', [...buildSquareRing(SITE, 1000), ...buildSquareRing(SITE, 900)]],
    ['collapses to a line', [offsetSite(-500), offsetSite(500), offsetSite(-500)]],
    ['collapses to a point', [offsetSite(20)]],
  ])('overlaps a zone whose ring %s', (_description, ring) => {
    expect(getApplicability({ type: 'Polygon', coordinates: [ring] }, area)).toBe('yes');
  });

  test("may overlap a zone when it is within the zone's margin", () => {
    const zone = buildZone({ marginM: 300 }, buildSquare(offsetSite(850), 500));
    expect(findHits([zone], { area })).toMatchObject([
      { applies: 'maybe', uncertainties: ['nearBoundary'] },
    ]);
  });
});

describe('a notice without a shape', () => {
  test.each<ZoneFeature['geometry']>([null, { type: 'Polygon', coordinates: [[]] }])(
    'may apply anywhere when its geometry is %j',
    geometry => expect(getApplicability(geometry)).toBe('maybe'),
  );

  test('is not listed outside its bbox', () => {
    expect(findHits([{ ...buildZone({}, null), bbox: [-18, 27, -13, 30] }])).toEqual([]);
  });
});

describe('zone identity', () => {
  test('a zone that arrives twice gives one hit', () => {
    expect(findHits([buildZone(), buildZone()])).toHaveLength(1);
  });

  test('the stricter of two revisions of a zone wins, in either order', () => {
    const zones = [buildZone({ lowerM: 300 }), buildZone({ revision: 'revision-2' })];
    expect(findHits(zones)).toMatchObject([{ applies: 'yes' }]);
    expect(findHits(zones.toReversed())).toMatchObject([{ applies: 'yes' }]);
  });

  test.each(['INF0224', ''])('zones that share the identifier "%s" are all kept', identifier => {
    expect(findHits(['a', 'b'].map(id => buildZone({ id, identifier, name: '' })))).toHaveLength(2);
  });

  test('a point lookup lists the zones over the point, lowest first', () => {
    const index = indexZones([
      buildZone({ id: 'high', lowerM: 300 }),
      buildZone({ id: 'low' }),
      buildZone({ id: 'nearby' }, buildSquare(offsetSite(550), 500)),
    ]);
    expect(findZonesAtPoint(index, SITE).map(zone => zone.id)).toEqual(['low', 'high']);
  });
});

describe('agreement with plain Turf', () => {
  const options = { seed: 20270108, numRuns: 500 };
  const offsetArbitrary = fc.integer({ min: -2500, max: 2500 });

  function createRadiiArbitrary(min: number, max: number, maxLength: number) {
    return fc.array(fc.integer({ min, max }), { minLength: 4, maxLength, size: 'max' });
  }

  function buildStarRing(eastM: number, northM: number, radiiM: number[]): LonLat[] {
    const ring = radiiM.map((radiusM, index) => {
      const angle = (2 * Math.PI * index) / radiiM.length;
      return offsetSite(eastM + radiusM * Math.cos(angle), northM + radiusM * Math.sin(angle));
    });
    return [...ring, ring[0]!];
  }

  const holedPolygonArbitrary = fc
    .tuple(
      offsetArbitrary,
      offsetArbitrary,
      createRadiiArbitrary(1200, 2000, 120),
      createRadiiArbitrary(400, 800, 40),
    )
    .map(([eastM, northM, ...rings]) => rings.map(radiiM => buildStarRing(eastM, northM, radiiM)));
  const zoneArbitrary = fc
    .array(holedPolygonArbitrary, { minLength: 1, maxLength: 2 })
    .map((coordinates): MultiPolygon => ({ type: 'MultiPolygon', coordinates }));

  function measureToRingsM(points: number[][], rings: number[][][]) {
    const lines = rings.map(ring => turf.lineString(ring));
    const unitOptions = { units: 'meters' } as const;
    return Math.min(
      ...points.flatMap(point =>
        lines.map(line => turf.pointToLineDistance(point, line, unitOptions)),
      ),
    );
  }

  test('a polygon overlaps the zones that booleanIntersects reports', () => {
    const property = fc.property(
      zoneArbitrary,
      createRadiiArbitrary(30, 500, 40),
      (zone, radiiM) => {
        const area: PolygonArea = { type: 'Polygon', coordinates: [buildStarRing(0, 0, radiiM)] };
        const isOverlapping = getApplicability(zone, area) === 'yes';
        if (turf.booleanIntersects(area, zone)) return isOverlapping;
        const zoneRings = zone.coordinates.flat();
        return (
          !isOverlapping ||
          measureToRingsM(area.coordinates.flat(), zoneRings) < 0.5 ||
          measureToRingsM(zoneRings.flat(), area.coordinates) < 0.5
        );
      },
    );
    fc.assert(property, options);
  });

  test('a circle overlaps the zones within its radius', () => {
    const property = fc.property(
      zoneArbitrary,
      fc.integer({ min: 10, max: 1000 }),
      (zone, radiusM) => {
        const distanceM = turf.booleanPointInPolygon(SITE, zone)
          ? 0
          : measureToRingsM([SITE], zone.coordinates.flat());
        // Turf's sphere differs from the ellipsoid by up to 0.3%.
        fc.pre(Math.abs(distanceM - radiusM) > 0.5 + 0.003 * radiusM);
        expect(getApplicability(zone, buildCircle(SITE, radiusM)) === 'yes').toBe(
          distanceM < radiusM,
        );
      },
    );
    fc.assert(property, options);
  });

  test('no overlap with a self-intersecting zone is missed', () => {
    const vertexArbitrary = fc
      .tuple(offsetArbitrary, offsetArbitrary)
      .map(offsets => offsetSite(...offsets));
    const area: PolygonArea = { type: 'Polygon', coordinates: [buildSquareRing(SITE, 20)] };
    const property = fc.property(
      fc.array(vertexArbitrary, { minLength: 4, maxLength: 40, size: 'max' }),
      ring => {
        const zone: Polygon = { type: 'Polygon', coordinates: [[...ring, ring[0]!]] };
        fc.pre(turf.booleanIntersects(area, zone));
        expect(getApplicability(zone, area)).toBe('yes');
      },
    );
    fc.assert(property, options);
  });
});

test.skipIf(!HAS_SAMPLES)('400 areas over the Catalan zones match the answers of GEOS', () => {
  const features: Feature<Polygon>[] = readSampleJson(
    'airspace/ed318-aero-catalonia-2025-05.geojson.gz',
  ).features;
  const index = indexZones(
    features.map(({ properties, geometry }, featureIndex) =>
      buildZone({ id: String(featureIndex), identifier: properties!.UASZone.identifier }, geometry),
    ),
  );
  const cases: { area: FlightArea; touched: string[]; either: string[] }[] = readSampleJson(
    'airspace/overlap-cases.json',
  );

  expect(cases).toHaveLength(400);
  for (const { area, touched, either } of cases) {
    const { hits } = checkAirspace(index, buildPlan({ area }));
    const overlaps = hits.filter(hit => hit.applies !== 'nearby').map(hit => hit.identifier);
    expect(overlaps).toEqual(expect.arrayContaining(touched));
    expect([...touched, ...either]).toEqual(expect.arrayContaining(overlaps));
  }
});
