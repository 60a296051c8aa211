import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  ageLayerStates,
  airspaceVerdict,
  isBlockingHit,
  LAYER_IDS,
  listLayerGaps,
  MS_PER_HOUR,
} from '../../src';
import type { AirspacePlan, Verdict, ZoneProperties, ZoneType } from '../../src';
import { buildFreshLayers, buildZone, findHits } from '../support/zones';

type ZoneFields = Partial<ZoneProperties>;

const GROUND = { minM: 790, maxM: 820 };
/** 40 m over the highest point of `GROUND`. */
const AERODROME_FLOOR: ZoneFields = {
  lowerM: 90,
  lowerReference: 'aerodrome',
  referenceElevationM: 770,
};
const SEA_LEVEL_FLOOR: ZoneFields = { lowerM: 920, lowerReference: 'seaLevel' };

function checkZones(zones: ZoneFields[], plan: Partial<AirspacePlan> = {}) {
  return {
    hits: findHits(
      zones.map((fields, index) => buildZone({ id: String(index), ...fields })),
      plan,
    ),
  };
}

function getVerdict(zones: ZoneFields[], plan: Partial<AirspacePlan> = {}) {
  return airspaceVerdict(checkZones(zones, plan), buildFreshLayers(), true);
}

describe('floors', () => {
  test.each<[ZoneFields, number, string]>([
    [{ lowerM: 0 }, 1, 'yes'],
    [{ lowerM: 60 }, 60, 'above'],
    [{ lowerM: 60 }, 61, 'yes'],
    [{ lowerM: null }, 1, 'maybe'],
    [AERODROME_FLOOR, 20, 'above'],
    [AERODROME_FLOOR, 21, 'maybe'],
    [AERODROME_FLOOR, 60, 'maybe'],
    [AERODROME_FLOOR, 80, 'yes'],
    [{ ...AERODROME_FLOOR, referenceElevationM: null }, 80, 'maybe'],
    [{ ...AERODROME_FLOOR, referenceElevationM: 600 }, 1, 'yes'],
    [SEA_LEVEL_FLOOR, 80, 'above'],
    [SEA_LEVEL_FLOOR, 121, 'yes'],
  ])('%j and a flight at %i m over known ground give %s', (zone, maxHeightM, expected) => {
    expect(checkZones([zone], { maxHeightM, ground: GROUND }).hits[0]?.applies).toBe(expected);
  });

  test.each<[ZoneFields, string]>([
    [AERODROME_FLOOR, 'maybe'],
    [SEA_LEVEL_FLOOR, 'maybe'],
    [{ lowerM: 305 }, 'above'],
    [{ lowerM: 0, lowerReference: 'seaLevel' }, 'yes'],
    [{ lowerM: 7925, lowerReference: 'seaLevel' }, 'above'],
  ])('%j over unknown ground gives %s', (zone, expected) => {
    expect(checkZones([zone]).hits[0]?.applies).toBe(expected);
  });

  test.each<[ZoneFields, boolean]>([
    [{ upperM: 45 }, true],
    [{ upperM: 120 }, false],
    [{ upperM: 0 }, false],
    [{ upperM: null }, false],
    [{ upperM: 900, upperReference: 'seaLevel' }, true],
  ])('%j applies to a 120 m flight, with upper-limit warning %s', (zone, expected) => {
    expect(checkZones([zone], { ground: GROUND }).hits).toMatchObject([
      { applies: 'yes', isUpperLimitBelowFlight: expected },
    ]);
  });
});

describe('the verdict', () => {
  test.each<[Verdict, ZoneType[]]>([
    ['prohibited', ['prohibited']],
    ['permission_needed', ['restricted', 'danger', 'segregated', 'unknown', 'controlled']],
    ['permission_needed', ['aerodrome', 'heliport', 'infrastructure', 'notamRestriction']],
    ['conditions_apply', ['photography', 'nature', 'modelField', 'notamWarning']],
  ])('is %s for each of %j', (expected, types) => {
    for (const type of types) expect(getVerdict([{ type }]).verdict).toBe(expected);
  });

  test.each<[Verdict, ZoneType[], boolean]>([
    ['prohibited', ['nature', 'restricted', 'prohibited'], false],
    ['permission_needed', ['nature', 'restricted'], false],
    ['not_covered', ['nature'], false],
    ['check_incomplete', ['nature'], true],
  ])('without layer data is %s for %j when covered is %s', (verdict, types, covered) => {
    const check = checkZones(types.map(type => ({ type })));
    expect(airspaceVerdict(check, {}, covered)).toMatchObject({ verdict, freeHeightM: null });
  });

  test.each(LAYER_IDS)('is incomplete when %s is too old or unavailable', layer => {
    for (const status of ['stale', 'unavailable'] as const) {
      const layers = {
        ...buildFreshLayers(),
        [layer]: { status, updatedAt: null, attribution: null },
      };
      expect(airspaceVerdict({ hits: [] }, layers, true).verdict).toBe('check_incomplete');
    }
  });

  test('ignores zones that are above or inactive', () => {
    expect(getVerdict([{ lowerM: 305 }, { schedule: '2000-2100' }]).verdict).toBe(
      'no_published_restriction',
    );
  });

  test('counts a zone that may apply, and is then uncertain', () => {
    expect(getVerdict([SEA_LEVEL_FLOOR, { type: 'nature' }])).toMatchObject({
      verdict: 'permission_needed',
      isUncertain: true,
    });
  });

  test('is certain when one deciding zone is certain', () => {
    expect(getVerdict([SEA_LEVEL_FLOOR, {}]).isUncertain).toBe(false);
  });
});

describe('the free height', () => {
  test.each<[string, ZoneFields[], number | null]>([
    ['no zones', [], 120],
    ['two floors', [{ lowerM: 60 }, { lowerM: 45.7 }], 45],
    ['a floor above 120 m', [{ lowerM: 305 }], 120],
    ['a zone from the ground', [{ lowerM: 0 }], 0],
    ['a zone that only sets conditions', [{ type: 'nature', lowerM: null }], 120],
    ['an inactive zone', [{ lowerM: 30, schedule: '2000-2100' }], 120],
    ['an unknown floor', [{ lowerM: 60 }, SEA_LEVEL_FLOOR], null],
    ['an unknown floor over a zone from the ground', [{ lowerM: 0 }, SEA_LEVEL_FLOOR], 0],
    ['a flight level over unknown ground', [{ lowerM: 7468, lowerReference: 'seaLevel' }], 120],
  ])('for %s does not depend on the planned height', (_description, zones, expected) => {
    for (const maxHeightM of [10, 120])
      expect(getVerdict(zones, { maxHeightM }).freeHeightM).toBe(expected);
  });

  test('separates the heights that need permission from those that do not', () => {
    const zoneArbitrary = fc.record({
      lowerM: fc.integer({ min: 0, max: 1000 }).map(feet => feet * 0.3048),
      lowerReference: fc.constantFrom('ground', 'seaLevel', 'aerodrome'),
      referenceElevationM: fc.integer({ min: 0, max: 200 }),
    });
    const property = fc.property(
      fc.array(zoneArbitrary, { maxLength: 3 }),
      fc.integer({ min: 1, max: 120 }),
      (zones, maxHeightM) => {
        const ground = { minM: 40, maxM: 55.5 };
        const { freeHeightM } = getVerdict(zones, { ground });
        expect(checkZones(zones, { ground, maxHeightM }).hits.some(isBlockingHit)).toBe(
          maxHeightM > freeHeightM!,
        );
      },
    );
    fc.assert(property, { seed: 20270108, numRuns: 500 });
  });
});

test('hits are ordered by applicability, then by severity', () => {
  const { hits } = checkZones([
    { schedule: '2000-2100' },
    { lowerM: 305 },
    SEA_LEVEL_FLOOR,
    { type: 'nature' },
    { type: 'prohibited' },
  ]);
  expect(hits.map(hit => hit.zoneId)).toEqual(['4', '3', '2', '1', '0']);
});

test.each([
  [2, []],
  [2.1, ['notams']],
  [168, ['notams']],
  [169, LAYER_IDS],
])('after %d hours the layers that are too old are %j', (ageHours, expected) => {
  const updatedAt = '2027-07-14T09:00:00.000Z';
  const layers = ageLayerStates(
    buildFreshLayers(updatedAt),
    Date.parse(updatedAt) + ageHours * MS_PER_HOUR,
  );
  expect(listLayerGaps(layers)).toEqual(expected);
});
