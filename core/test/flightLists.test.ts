import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  filterFlights,
  getDefaultStart,
  getFlightDate,
  MS_PER_MINUTE,
  sumFlownMinutes,
} from '../src';
import type { FlightArea } from '../src';
import { buildFlightFields } from './support/records';

const MADRID: FlightArea = { type: 'Point', coordinates: [-3.7, 40.42], radiusM: 100 };
const TENERIFE: FlightArea = { type: 'Point', coordinates: [-16.6, 28.3], radiusM: 100 };

function buildFlown(pilotId: string, durationMin: number) {
  const actualStart = '2027-01-05T10:00:00Z';
  const actualEnd = new Date(Date.parse(actualStart) + durationMin * MS_PER_MINUTE).toISOString();
  return {
    ...buildFlightFields({ actualStart, actualEnd }),
    id: pilotId,
    pilotId,
    droneId: 'drone',
    status: 'completed' as const,
  };
}

test.each([
  [{ pilotId: 'first' }, 20],
  [{ pilotId: 'second' }, 35],
  [{ droneId: 'drone' }, 55],
  [{ status: 'planned' as const }, 0],
])('the flights matching %j total %i minutes', (filter, expectedMinutes) => {
  expect(
    sumFlownMinutes(filterFlights([buildFlown('first', 20), buildFlown('second', 35)], filter)),
  ).toBe(expectedMinutes);
});

test("the date filter agrees with the flight's date at its site, across a clock change", () => {
  const date = '2027-03-28';
  const property = fc.property(
    fc.integer({ min: -6, max: 54 }),
    fc.constantFrom(MADRID, TENERIFE),
    (halfHourIndex, geometry) => {
      const plannedStart = new Date(
        Date.parse(date) + halfHourIndex * 30 * MS_PER_MINUTE,
      ).toISOString();
      const flight = { ...buildFlightFields({ plannedStart, geometry }), id: 'flight' };
      expect(filterFlights([flight], { fromDate: date, toDate: date })).toHaveLength(
        getFlightDate(flight) === date ? 1 : 0,
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['by day', '2027-01-08T11:02:00Z', '2027-01-08T11:15:00.000Z'],
  ['just before a quarter hour', '2027-01-08T11:12:00Z', '2027-01-08T11:30:00.000Z'],
  ['at night', '2027-01-08T21:00:00Z', '2027-01-09T09:00:00.000Z'],
])('the default start %s', (_description, now, expected) => {
  expect(getDefaultStart(Date.parse(now), MADRID)).toBe(expected);
});
