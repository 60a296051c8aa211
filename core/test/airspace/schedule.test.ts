import { describe, expect, test } from 'vitest';
import { createNotamProbe, MS_PER_HOUR } from '../../src';
import type { ZoneProperties } from '../../src';
import { buildCircle, buildNotam, buildPlan, buildZone, findHits } from '../support/zones';

/** For a 30-minute flight from `startUtc`. */
function getApplicability(notam: Partial<ZoneProperties>, startUtc: string) {
  return findHits([buildNotam(notam)], { start: `${startUtc}:00Z` })[0]?.applies;
}

// 2026-11-09 is a Monday. At the site, the sun rises at 06:48 UTC and sets at 17:01 UTC.
const SCHEDULE_CASES: [schedule: string, activeStarts: string[], inactiveStarts: string[]][] = [
  ['0800-1400', ['11-09T07:31', '11-09T13:59'], ['11-09T07:30', '11-09T14:00']],
  ['0800-1000 1500-1700', ['11-09T16:00'], ['11-09T12:00']],
  ['daily 0800 - 1000 and\n1500-1700.', ['11-09T09:00', '11-09T16:00'], ['11-09T12:00']],
  ['2000-2359', ['11-09T23:59'], ['11-10T00:00']],
  ['TUE 0000-0100', ['11-09T23:45'], ['11-09T23:30']],
  ['MON 2200-0400', ['11-09T23:00', '11-10T03:00'], ['11-09T03:00', '11-10T23:00']],
  ['MON-FRI 0600-1400', ['11-13T07:00'], ['11-14T07:00']],
  ['0600-1400 MON TO FRI', ['11-13T07:00'], ['11-14T07:00']],
  ['FRI-MON H24', ['11-15T07:00'], ['11-10T07:00']],
  ['EVERY MON, WED 0800-1000, 1500-1700', ['11-11T16:00'], ['11-10T16:00']],
  ['MON 0800-1000 SAT 1500-1700', ['11-14T16:00'], ['11-09T16:00', '11-14T09:00']],
  ['MON 0800-1000, DAILY 1500-1700', ['11-10T16:00'], ['11-10T09:00']],
  ['SR-SS', ['11-09T06:30', '11-09T16:50'], ['11-09T06:00', '11-09T17:20']],
  ['HJ', ['11-09T12:00'], ['11-09T20:00']],
  ['SR-2100', ['11-09T20:00'], ['11-09T21:00']],
  ['MON SS-SR', ['11-09T18:00', '11-10T05:00'], ['11-09T05:00', '11-10T07:30']],
  ['SR MINUS30-SS PLUS 60', ['11-09T06:00', '11-09T17:50'], ['11-09T05:30', '11-09T18:20']],
  ['SR-30-SS+60', ['11-09T06:00', '11-09T17:50'], ['11-09T05:30', '11-09T18:20']],
  [
    '03-05 11-12 24 2000-2359, 10 1900-2359',
    ['11-04T21:00', '11-10T19:00'],
    ['11-11T19:00', '11-09T21:00'],
  ],
  ['28-02 0800-1400', ['11-30T09:00', '12-01T09:00'], ['12-03T09:00']],
  [
    'NOV 07-08 20-30 SR-SS, DEC 01-05 SR-SS',
    ['11-21T12:00', '12-03T12:00'],
    ['11-03T12:00', '12-07T12:00'],
  ],
  [
    'NOV 09 23 1930-2359, 10 24 0000-0355',
    ['11-23T20:00', '11-24T01:00'],
    ['11-23T01:00', '12-10T01:00'],
  ],
  ['NOV 28-JAN 02 DAILY 0800-1400', ['12-15T09:00'], ['11-27T09:00']],
  ['0800-1400 EXC SAT, SUN', ['11-13T09:00'], ['11-14T09:00', '11-15T09:00']],
  ['MON-FRI EXC WED 0800-1400', ['11-10T09:00'], ['11-11T09:00']],
  ['NOV 01-30 H24 EXC 09 SUN', ['11-10T09:00'], ['11-09T09:00', '11-15T09:00']],
  ['MON-FRI 0800-1400 EXC NOV 09, SAT 0900-1000', ['11-14T09:00', '11-16T09:00'], ['11-09T09:00']],
];

describe.each(SCHEDULE_CASES)('the schedule %j', (schedule, activeStarts, inactiveStarts) => {
  test.each(activeStarts)('applies to a flight at %s', start => {
    expect(getApplicability({ schedule }, `2026-${start}`)).toBe('yes');
  });

  test.each(inactiveStarts)('is inactive for a flight at %s', start => {
    expect(getApplicability({ schedule }, `2026-${start}`)).toBe('inactive');
  });
});

test.each([
  'SEE TEXT',
  'MON-FRI',
  'MON-FRI 0800-1400 EXC HOL',
  '0800-1400 LT',
  '0800-1400, OTHER TIMES BY NOTAM',
  '0800-1400, 15',
  '0800-1400, 1500-',
  '0800-2500',
  '0860-1400',
  '32 0800-1400',
  'FRI 0800-TUE 1400',
  '06 0800-10 1400',
  '0800-1400-1600',
  'H24 EXC 0800-1400',
  '0800-1400 EXC SUN 1000-1200',
  'TUE-FRI EXC WED, MON 0800-1400',
  'NOV 01-30 MON 0800-1400',
  'OCT 30 09 0800-1400',
  'OCT 30-09 0800-1400',
  'OCT 30 0800-1400, 09 0800-1400',
  '30 OCT 09 0800-1400',
  'NOV 0800-1400',
])('the unreadable schedule %j may apply', schedule => {
  expect(getApplicability({ schedule }, '2026-11-09T20:00')).toBe('maybe');
});

test('a schedule is in UTC, not in local time', () => {
  const hits = findHits([buildNotam({ schedule: '0800-1400' })], {
    start: '2027-07-14T15:30:00+02:00',
  });
  expect(hits).toMatchObject([{ applies: 'yes' }]);
});

test('a flight minutes after sunset may be inside an SR-SS schedule', () => {
  expect(getApplicability({ schedule: 'SR-SS' }, '2026-11-09T17:06')).toBe('maybe');
});

test('sunset is computed for the site', () => {
  const notam = { ...buildNotam({ schedule: 'SR-SS' }), geometry: null };
  const start = '2026-11-09T17:45:00Z';
  expect(findHits([notam], { start })[0]?.applies).toBe('inactive');
  expect(findHits([notam], { start, area: buildCircle([-16.5, 28.3]) })[0]?.uncertainties).toEqual([
    'noShape',
  ]);
});

describe('validity dates', () => {
  const validity = { validFrom: '2026-11-09T10:00:00Z', validTo: '2026-11-10T10:00:00Z' };

  test.each([
    ['2026-11-09T09:30', 'inactive'],
    ['2026-11-09T09:31', 'yes'],
    ['2026-11-10T09:59', 'yes'],
    ['2026-11-10T10:00', 'inactive'],
  ])('a flight at %s gives %s', (start, expected) => {
    expect(getApplicability(validity, start)).toBe(expected);
  });

  test('a missing end is open', () => {
    expect(getApplicability({ ...validity, validTo: null }, '2040-01-01T10:00')).toBe('yes');
  });

  test('an unreadable date may apply', () => {
    expect(getApplicability({ validTo: 'EST' }, '2026-11-09T10:00')).toBe('maybe');
  });

  test('dates exclude a flight even when the schedule is unreadable', () => {
    expect(getApplicability({ ...validity, schedule: 'SEE TEXT' }, '2026-12-01T10:00')).toBe(
      'inactive',
    );
  });
});

test.each([
  ['0800-1400', ['V1/27']],
  ['1500-1600', []],
])('a NOTAM scheduled %s gives its fixed zone the activations %j', (schedule, expected) => {
  const hits = findHits([
    buildZone({ type: 'segregated', identifier: 'LETSA1' }),
    buildNotam({ schedule, affectedIdentifier: 'LETSA1' }),
  ]);
  expect(hits.find(hit => hit.type === 'segregated')?.activatedBy).toEqual(expected);
});

describe('createNotamProbe', () => {
  function probeHour(notam: Partial<ZoneProperties>, time: string) {
    const hits = findHits([buildNotam({ schedule: '1500-1700', ...notam })]);
    const startMs = Date.parse(`2027-07-15T${time}:00Z`);
    return createNotamProbe(hits, buildPlan())(startMs, startMs + MS_PER_HOUR);
  }

  test.each<[string, Partial<ZoneProperties>, string, boolean]>([
    ['a restriction in its hours', {}, '16:00', true],
    ['a restriction outside its hours', {}, '17:00', false],
    ['an unreadable schedule', { schedule: 'SEE TEXT' }, '17:00', true],
    ['an unknown floor', { lowerM: 900, lowerReference: 'seaLevel' }, '16:00', true],
    ['a restriction above the flight', { lowerM: 120 }, '16:00', false],
    ['a warning', { type: 'notamWarning' }, '16:00', false],
  ])('assesses %s', (_description, notam, time, expected) => {
    expect(probeHour(notam, time)).toBe(expected);
  });
});
