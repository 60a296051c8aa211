import { describe, expect, test } from 'vitest';
import { airspaceVerdict, compareHits, toStoredHits } from '../../src';
import { buildFlightFields } from '../support/records';
import { buildFreshLayers, buildNotam, buildZone, findHits } from '../support/zones';

describe('toStoredHits', () => {
  test('oversized zone data is reduced to what a flight accepts unchanged', () => {
    const zone = buildZone({
      name: 'n'.repeat(5000),
      message: '🚁'.repeat(20_000),
      schedule: 's'.repeat(5000),
      contacts: Array.from({ length: 50 }, () => ({ kind: 'phone', value: '900000000' })),
    });
    const zoneHits = toStoredHits(findHits([zone]));
    expect(buildFlightFields({ zoneHits }).zoneHits).toStrictEqual(zoneHits);
  });

  test('a hit with a 2,000-character text takes under 800 bytes', () => {
    const hits = findHits([buildZone({ message: 'x'.repeat(2000) })]);
    expect(JSON.stringify(toStoredHits(hits)).length).toBeLessThan(800);
  });

  test.each([0, 45])('stored hits of a zone from %i m give the same verdict', lowerM => {
    const hits = findHits([buildZone({ lowerM })]);
    expect(airspaceVerdict({ hits: toStoredHits(hits) }, buildFreshLayers(), true)).toEqual(
      airspaceVerdict({ hits }, buildFreshLayers(), true),
    );
  });
});

describe('compareHits', () => {
  const layers = buildFreshLayers();
  const activeHits = findHits([buildNotam()]);
  const inactiveHits = findHits([buildNotam({ schedule: '2000-2100' })]);
  const noChanges = { added: [], removed: [], updated: [] };

  test('a stored hit equals its current form', () => {
    expect(compareHits(toStoredHits(activeHits), activeHits, layers)).toEqual(noChanges);
  });

  test('a new NOTAM is added', () => {
    expect(compareHits([], activeHits, layers)).toEqual({ ...noChanges, added: activeHits });
  });

  test('a NOTAM that has become active is added', () => {
    expect(compareHits(inactiveHits, activeHits, layers).added).toEqual(activeHits);
  });

  test('a new NOTAM that does not apply is no change', () => {
    expect(compareHits([], inactiveHits, layers)).toEqual(noChanges);
  });

  test('a cancelled NOTAM is removed', () => {
    expect(compareHits(activeHits, [], layers).removed).toEqual(activeHits);
  });

  test('a NOTAM is not removed while its layer is unavailable', () => {
    expect(compareHits(activeHits, [], {})).toEqual(noChanges);
  });

  test('a new revision is an update', () => {
    const revisedHits = findHits([buildNotam({ revision: 'revision-2' })]);
    expect(compareHits(activeHits, revisedHits, layers)).toEqual({
      ...noChanges,
      updated: revisedHits,
    });
  });
});
