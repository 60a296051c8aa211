import { buildKpReport, findBetterTimes, MS_PER_DAY, weatherWarnings } from '@vencejo/core';
import type { LonLat, Weather } from '@vencejo/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MADRID_SITE } from '../../core/test/support/weather';
import { parseForecast } from '../../server/src/providers/weather/openMeteo';
import { parseKpForecast, parseKpOutlook } from '../../server/src/providers/weather/swpc';
import { VARIABLE_UNITS } from '../providers/weather/conditions';
import type { Scenario } from '../providers/weather/conditions';
import { buildForecastBody, forecastQuerySchema } from '../providers/weather/openMeteo';
import { buildKpForecastBody, buildKpOutlookBody } from '../providers/weather/swpc';
import { createTerrain } from '../providers/weather/terrain';

const VARIABLES = Object.keys(VARIABLE_UNITS).join(',');
const QUERY = forecastQuerySchema.parse({
  longitude: MADRID_SITE.center[0],
  latitude: MADRID_SITE.center[1],
  hourly: VARIABLES,
  current: VARIABLES,
  wind_speed_unit: 'ms',
  timeformat: 'unixtime',
  timezone: MADRID_SITE.timeZone,
  forecast_days: 6,
});
const FLIGHT = { durationMin: 30, maxHeightM: 120 };

function loadWeather(scenario: Scenario): Weather {
  const freshness = { updatedAt: new Date(scenario.nowMs).toISOString(), stale: false };
  const forecast = parseForecast(JSON.stringify(buildForecastBody(QUERY, scenario)), MADRID_SITE);
  const kp = buildKpReport(
    parseKpForecast(JSON.stringify(buildKpForecastBody(scenario))),
    parseKpOutlook(buildKpOutlookBody(scenario)),
    scenario.nowMs,
  );
  return { ...MADRID_SITE, forecast: { ...freshness, ...forecast }, kp: { ...freshness, ...kp } };
}

function assertAtAnyTime(assertAt: (nowMs: number, now: string) => void) {
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(fc.noBias(instants), now => assertAt(now.getTime(), now.toISOString())),
    { seed: 4, numRuns: 60 },
  );
}

test('the default weather has no warning in its five days, at any time of year', () => {
  assertAtAnyTime(nowMs => {
    const weather = loadWeather({ nowMs, isStorm: false });
    const { hours } = weather.forecast!;
    const wholeForecast = {
      ...FLIGHT,
      start: hours[0]!.time,
      durationMin: (hours.length - 1) * 60,
    };
    expect(weatherWarnings(weather, wholeForecast)).toEqual([{ kind: 'night', level: 'caution' }]);
  });
});

test.each([0, 1])('the storm affects a flight %d days from now', dayCount => {
  assertAtAnyTime(nowMs => {
    const start = new Date(nowMs + dayCount * MS_PER_DAY).toISOString();
    const warnings = weatherWarnings(loadWeather({ nowMs, isStorm: true }), { ...FLIGHT, start });
    expect(warnings.filter(({ level }) => level === 'high')).toMatchObject([
      { kind: 'wind', value: 13 },
      { kind: 'gusts' },
      { kind: 'precipitation' },
      { kind: 'kp', value: 5 },
    ]);
  });
});

test('the storm leaves three better times', () => {
  assertAtAnyTime((nowMs, now) => {
    const weather = loadWeather({ nowMs, isStorm: true });
    expect(
      findBetterTimes(weather, { ...FLIGHT, now, hasNotamRestriction: () => false }).windows,
    ).toHaveLength(3);
  });
});

test.each<[string, LonLat, number]>([
  ['2 km from Madrid-Barajas', [-3.57, 40.485], 609],
  ['Soria', [-2.465, 41.764], 1060],
  ['the open sea', [-12, 38], 0],
])('the terrain at %s is plausible', (_name, point, expectedM) => {
  expect(Math.abs(createTerrain()(point) - expectedM)).toBeLessThan(20);
});
