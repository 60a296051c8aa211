import { expect, test } from 'vitest';
import { isNightFlight } from '../../src';
import type { LonLat } from '../../src';

const MADRID: LonLat = [-3.7, 40.42];
const TENERIFE: LonLat = [-16.25, 28.47];
const BARCELONA: LonLat = [2.17, 41.4];
const SVALBARD: LonLat = [15.6, 78.2];

test.each([
  ['Tenerife at 17:30 UTC in January', TENERIFE, '2027-01-15T17:30:00Z', 30, false],
  ['Barcelona at 17:30 UTC in January', BARCELONA, '2027-01-15T17:30:00Z', 30, true],
  ['after sunset but within civil twilight', MADRID, '2027-01-15T17:20:00Z', 15, false],
  ['ending after civil twilight', MADRID, '2027-01-15T17:20:00Z', 40, true],
  ['starting before civil twilight', MADRID, '2027-01-15T06:45:00Z', 120, true],
  ['from noon to the next noon', MADRID, '2027-06-15T12:00:00Z', 24 * 60, true],
  ['just after UTC midnight', TENERIFE, '2027-06-15T00:10:00Z', 10, true],
  ['at noon in the polar night', SVALBARD, '2027-12-21T11:00:00Z', 30, true],
  ['at midnight in the polar day', SVALBARD, '2027-06-21T23:00:00Z', 30, false],
])('isNightFlight: %s', (_name, center, start, durationMin, expected) => {
  expect(isNightFlight({ center, start, durationMin })).toBe(expected);
});
