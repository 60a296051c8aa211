import {
  getOutlineLevel,
  LAYER_MIN_ZOOM,
  MADRID_TIME_ZONE,
  MS_PER_DAY,
  MS_PER_HOUR,
} from '@vencejo/core';
import type { FlightStatus, LonLat, ZoneContact } from '@vencejo/core';
import { describe, expect, test } from 'vitest';
import { buildFlightFields } from '../../core/test/support/records';
import { buildCircle, buildFreshLayers, buildNotam, findHits } from '../../core/test/support/zones';
import {
  createAirspaceResult,
  fillFromStoredResult,
  getStoredAirspace,
} from '../../mobile/src/features/airspace/airspaceResult';
import type { AirspaceFindings } from '../../mobile/src/features/airspace/airspaceResult';
import { selectUpcomingFlights } from '../../mobile/src/features/airspace/cache/flightPrefetch';
import { mergeLayerStates } from '../../mobile/src/features/airspace/cache/tileContent';
import { listAreaTiles, listViewportTiles } from '../../mobile/src/features/airspace/cache/tiles';
import { describeContact, getContactUrl } from '../../mobile/src/features/airspace/contacts';

const CHECKED_AT = '2027-07-14T09:00:00.000Z';
const NOW_MS = Date.parse(CHECKED_AT);

function buildResult(overrides: Partial<AirspaceFindings> = {}, nowMs = NOW_MS) {
  const findings: AirspaceFindings = {
    hits: [],
    layers: buildFreshLayers(CHECKED_AT),
    covered: true,
    site: null,
    maxHeightM: 120,
    timeZone: MADRID_TIME_ZONE,
    isLoading: false,
    isStale: false,
  };
  return createAirspaceResult({ ...findings, ...overrides }, nowMs);
}

const NOTAM_HITS = findHits([buildNotam()]);

describe('a result that is still loading', () => {
  test('is not clear, and is not stored as clear', () => {
    const result = buildResult({ isLoading: true });
    expect(result.verdict).toBe('check_incomplete');
    expect(getStoredAirspace(buildFlightFields(result.flightFields)).verdict).toBe(
      'check_incomplete',
    );
  });

  test('shows a restriction that is already known', () => {
    expect(buildResult({ isLoading: true, hits: NOTAM_HITS }).verdict).toBe('permission_needed');
  });
});

test('a restriction stands when its data becomes too old', () => {
  const result = buildResult({ hits: NOTAM_HITS }, NOW_MS + 3 * MS_PER_HOUR);
  expect(result).toMatchObject({
    verdict: 'permission_needed',
    isStale: true,
    updatedAt: CHECKED_AT,
  });
});

test('a flight with no stored check is incomplete', () => {
  expect(getStoredAirspace(buildFlightFields()).verdict).toBe('check_incomplete');
});

describe('an incomplete re-check of a saved flight', () => {
  const incomplete = buildResult({ layers: {} });
  const clearFields = buildResult().flightFields;

  test('reports a stored clear verdict only as the last result', () => {
    expect(fillFromStoredResult(incomplete, clearFields)).toMatchObject({
      verdict: 'check_incomplete',
      lastResult: { verdict: 'no_published_restriction', checkedAt: CHECKED_AT },
    });
  });

  test('keeps a stored restriction, with its date', () => {
    expect(
      fillFromStoredResult(incomplete, buildResult({ hits: NOTAM_HITS }).flightFields),
    ).toMatchObject({
      verdict: 'permission_needed',
      isStale: true,
      updatedAt: CHECKED_AT,
    });
  });

  test('does not replace the stored check', () => {
    expect(fillFromStoredResult(incomplete, clearFields).flightFields).toEqual(clearFields);
  });

  test('replaces the stored check when it finds a new restriction', () => {
    const { flightFields } = fillFromStoredResult(
      buildResult({ layers: {}, hits: NOTAM_HITS }),
      clearFields,
    );
    expect(flightFields.airspaceSnapshot?.verdict).toBe('permission_needed');
  });
});

describe('tiles', () => {
  test('an area within 100 m of a cell border needs both cells', () => {
    const bboxes = listAreaTiles(buildCircle([-2.72, 39.6015], 100)).map(tile => String(tile.bbox));
    expect(new Set(bboxes)).toEqual(new Set(['-2.75,39.55,-2.7,39.6', '-2.75,39.6,-2.7,39.65']));
  });

  test('a sliver across the country has no available layer', () => {
    const ring: LonLat[] = [
      [-8, 42],
      [-1, 38],
      [-1, 38.0001],
      [-8, 42],
    ];
    const tiles = listAreaTiles({ type: 'Polygon', coordinates: [ring] });
    expect(tiles).toEqual([]);
    expect(buildResult({ layers: mergeLayerStates(tiles, []) }).verdict).toBe('check_incomplete');
  });

  test("each zoom's tiles ask for that zoom's layers and outline level", () => {
    const describeZoom = (zoom: number) => [
      getOutlineLevel(zoom),
      Object.values(LAYER_MIN_ZOOM).map(minZoom => zoom >= minZoom),
    ];
    for (let zoom = 0; zoom <= 19; zoom++) {
      const [tile] = listViewportTiles([-3.7, 40.4, -3.69, 40.41], zoom);
      expect(describeZoom(tile!.zoom ?? Infinity)).toEqual(describeZoom(zoom));
    }
  });

  test.each<[FlightStatus, number, boolean]>([
    ['draft', 30, true],
    ['planned', -1, true],
    ['planned', -30, false],
    ['in_progress', -30, true],
    ['cancelled', 1, false],
    ['completed', 0, false],
  ])('a %s flight %i days from now keeps its cells: %s', (status, dayOffset, expected) => {
    const plannedStart = new Date(NOW_MS + dayOffset * MS_PER_DAY).toISOString();
    expect(
      selectUpcomingFlights([{ status, plannedStart, geometry: buildCircle(), site: null }], NOW_MS)
        .length > 0,
    ).toBe(expected);
  });
});

test.each<[ZoneContact, string]>([
  [{ kind: 'phone', value: '+34 900 00-00-00' }, 'tel:+34900000000'],
  [{ kind: 'email', value: 'ops@example.test?bcc=x' }, 'mailto:ops@example.test%3Fbcc%3Dx'],
  [{ kind: 'link', value: 'http://example.test/uas' }, 'http://example.test/uas'],
  [{ kind: 'link', value: 'vencejo://sign-in' }, 'https://vencejo://sign-in'],
])('the contact %j opens %s', (contact, expected) => {
  expect(getContactUrl(contact)).toBe(expected);
});

test.each([
  ['https://example.test/', { title: 'example.test' }],
  [
    'https://example.test/a/Acuerdo-UAS.pdf?v=2',
    { title: 'Acuerdo UAS.pdf', host: 'example.test' },
  ],
])('the link %s is shown as %j', (value, expected) => {
  expect(describeContact({ kind: 'link', value })).toEqual(expected);
});
