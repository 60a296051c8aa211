import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  listFlightTotals,
  mayRequireOccurrenceReport,
  selectFlightHistory,
  selectLogbookFlights,
  sumFlownMinutes,
} from '../src';
import {
  addId,
  buildFlightFields,
  buildFlownFlightFields,
  buildIncidentFields,
} from './support/records';

const ALL_DATES = { fromDate: null, toDate: null };
const [anaId, luisId, droneId] = [randomUUID(), randomUUID(), randomUUID()];
const anaFlight = addId(buildFlownFlightFields(20, { pilotId: anaId, droneId }));
const luisFlight = addId(
  buildFlownFlightFields(35, {
    pilotId: luisId,
    pilotName: 'Luis',
    droneId,
    plannedStart: '2026-01-31T23:30:00Z',
  }),
);
const draft = addId(buildFlightFields({ pilotId: anaId, droneId }));
const flights = [draft, luisFlight, anaFlight];

describe('selectFlightHistory', () => {
  test.each([
    ['the first pilot', { pilotId: anaId }, 20],
    ['the second pilot', { pilotId: luisId }, 35],
    ['their drone', { droneId }, 55],
  ])('counts the time of %s', (_subject, scope, expectedMinutes) => {
    const history = selectFlightHistory({ flights, incidents: [] }, { ...ALL_DATES, ...scope });
    expect(sumFlownMinutes(history.flights)).toBe(expectedMinutes);
  });

  test.each([
    ['includes earlier flights', { fromDate: '2026-02-01', toDate: null }, 55],
    ['excludes later flights', { fromDate: null, toDate: '2026-01-31' }, 20],
  ])('the cumulative time %s', (_description, period, expectedMinutes) => {
    const history = selectFlightHistory({ flights, incidents: [] }, { ...period, droneId });
    expect(history.cumulativeMinutes).toBe(expectedMinutes);
  });

  const linked = addId(
    buildIncidentFields({ reporterId: anaId, flightIds: [luisFlight.id], date: '2026-02-01' }),
  );
  const unlinked = addId(buildIncidentFields({ reporterId: anaId }));

  test.each([
    ['a drone has the incidents of its flights', { droneId }, [linked]],
    ['a pilot has the incidents of their flights', { pilotId: luisId }, [linked]],
    ['a reporter has their unlinked incidents', { pilotId: anaId }, [unlinked]],
    ['the team has every incident, oldest first', {}, [unlinked, linked]],
    ['a period includes its last day only', { toDate: '2026-01-15' }, [unlinked]],
  ])('%s', (_description, scope, expected) => {
    const records = { flights, incidents: [linked, unlinked] };
    expect(selectFlightHistory(records, { ...ALL_DATES, ...scope }).incidents).toEqual(expected);
  });
});

describe('selectLogbookFlights', () => {
  test('lists every status, oldest first', () => {
    expect(selectLogbookFlights(flights, ALL_DATES)).toEqual([anaFlight, luisFlight, draft]);
  });

  test('uses the date at the site', () => {
    expect(selectLogbookFlights(flights, { fromDate: '2026-02-01', toDate: '2026-02-01' })).toEqual(
      [luisFlight],
    );
  });
});

test('listFlightTotals keeps two drones of the same model apart', () => {
  const totals = listFlightTotals(
    [anaFlight, luisFlight, addId(buildFlownFlightFields(60))],
    'drone',
  );
  expect(totals).toMatchObject([
    { flightCount: 1, flownMinutes: 60 },
    { id: droneId, flightCount: 2, flownMinutes: 55 },
  ]);
});

test.each([
  ['injury', 'low', true],
  ['flyaway', 'high', true],
  ['other', 'critical', true],
  ['lost_link', 'medium', false],
] as const)(
  'mayRequireOccurrenceReport for %s of %s severity is %s',
  (type, severity, expected) => {
    expect(mayRequireOccurrenceReport({ type, severity })).toBe(expected);
  },
);
