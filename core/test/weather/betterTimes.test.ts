import { describe, expect, test } from 'vitest';
import { findBetterTimes } from '../../src';
import type { BetterTimesQuery, Weather } from '../../src';
import { buildWeather } from '../support/weather';

const QUERY: BetterTimesQuery = {
  now: '2027-06-10T09:20:00Z',
  durationMin: 30,
  maxHeightM: 120,
  hasNotamRestriction: () => false,
};

/** Each window's start as `DDTHH` in UTC. */
function listStarts(weather: Weather, query: Partial<BetterTimesQuery> = {}) {
  return findBetterTimes(weather, { ...QUERY, ...query }).windows.map(({ start }) =>
    start.slice(8, 13),
  );
}

describe('windows', () => {
  test('are the next three hours on a calm day', () => {
    expect(listStarts(buildWeather())).toEqual(['10T10', '10T11', '10T12']);
  });

  test('do not overlap', () => {
    expect(listStarts(buildWeather(), { durationMin: 150 })).toEqual(['10T10', '10T13', '10T16']);
  });

  test('end before sunset and resume after sunrise', () => {
    const starts = listStarts(buildWeather(), { now: '2027-06-10T17:30:00Z', durationMin: 60 });
    expect(starts).toEqual(['10T18', '11T05', '11T06']);
  });

  test.each([
    { windAt120mMs: 10 },
    { gustMs: 12 },
    { precipitationPercent: 50 },
    { temperatureC: 41 },
    { visibilityM: 800 },
    { weatherCode: 95 },
    { windAt80mMs: null },
    { gustMs: null },
    { precipitationPercent: null },
    { temperatureC: null },
  ])('skip a day with %j', values => {
    const weather = buildWeather({ patchHour: time => time < '2027-06-11' && values });
    expect(listStarts(weather)[0]).toBe('11T05');
  });

  test('skip a Kp caution', () => {
    const weather = buildWeather({ patchKpSlot: start => start < '2027-06-10T15' && { kp: 3.67 } });
    expect(listStarts(weather)[0]).toBe('10T15');
  });

  test('skip a NOTAM restriction', () => {
    const hasNotamRestriction = (startMs: number) => startMs < Date.parse('2027-06-10T14:00:00Z');
    expect(listStarts(buildWeather(), { hasNotamRestriction })[0]).toBe('10T14');
  });

  test("respect the drone's wind limit", () => {
    const weather = buildWeather({ patchHour: time => time < '2027-06-11' && { windAt10mMs: 8 } });
    expect(listStarts(weather, { windLimitMs: 8 })[0]).toBe('11T05');
  });

  test('respect the notice period', () => {
    expect(listStarts(buildWeather(), { earliestStart: '2027-06-13T00:00:00+02:00' })[0]).toBe(
      '13T05',
    );
  });
});

describe('annotations', () => {
  test('missing visibility annotates a window', () => {
    const weather = buildWeather({ patchHour: () => ({ visibilityM: null }) });
    expect(findBetterTimes(weather, QUERY).windows[0]?.conditions.warnings).toEqual([
      { kind: 'visibility', level: 'unknown' },
    ]);
  });

  test('unavailable Kp annotates a window', () => {
    const weather = { ...buildWeather(), kp: null };
    expect(findBetterTimes(weather, QUERY).windows[0]?.conditions.warnings).toEqual([
      { kind: 'kp', level: 'unknown' },
    ]);
  });

  test('outlook-only Kp annotates a window', () => {
    const weather = buildWeather({
      patchKpSlot: start => start >= '2027-06-10T12' && { source: 'outlook' },
    });
    expect(findBetterTimes(weather, QUERY).windows.map(({ isKpOutlook }) => isKpOutlook)).toEqual([
      false,
      false,
      true,
    ]);
  });
});

test.each<[string, Weather | null, Partial<BetterTimesQuery>]>([
  ['notamsNotCurrent', buildWeather(), { hasNotamRestriction: null }],
  ['noForecast', null, {}],
  ['noForecast', buildWeather(), { now: '2027-06-20T00:00:00Z' }],
  ['noticePeriod', buildWeather(), { earliestStart: '2027-06-15T00:00:00+02:00' }],
  ['noDaylight', buildWeather(), { durationMin: 16 * 60 }],
  ['weather', buildWeather({ patchHour: () => ({ gustMs: 20 }) }), {}],
  ['unknownWeather', buildWeather({ patchHour: () => ({ gustMs: null }) }), {}],
  ['notams', buildWeather(), { hasNotamRestriction: () => true }],
])('an empty result is explained by %s', (emptyReason, weather, query) => {
  expect(findBetterTimes(weather, { ...QUERY, ...query })).toEqual({ windows: [], emptyReason });
});
