import { expect, test } from 'vitest';
import { createWeatherSnapshot, markWeatherStale, parseWeatherSnapshot } from '../../src';
import { buildWeather, MIDDAY_FLIGHT } from '../support/weather';

const SEVERE_WEATHER = buildWeather({
  patchHour: () => ({
    windAt10mMs: 23.45,
    gustMs: 34.56,
    precipitationPercent: 100,
    temperatureC: -12.34,
    visibilityM: 1234,
    weatherCode: 99,
  }),
  patchKpSlot: () => ({ kp: 8.67, source: 'outlook' }),
});
const NIGHT_FLIGHT = { ...MIDDAY_FLIGHT, start: '2027-06-10T23:00:00Z' };

test("a snapshot holds the worst values of the flight's span", () => {
  const weather = buildWeather({
    patchHour: time => time.includes('T11') && { gustMs: 9, temperatureC: 24 },
  });
  expect(createWeatherSnapshot(weather, MIDDAY_FLIGHT)).toMatchObject({
    windMs: 4,
    groundWindMs: 2,
    gustMs: 9,
    minTemperatureC: 20,
    maxTemperatureC: 24,
    kp: 2,
  });
});

test('a value with a gap in the span is null', () => {
  const weather = buildWeather({
    patchHour: time => time.includes('T11') && { windAt80mMs: null },
  });
  expect(createWeatherSnapshot(weather, MIDDAY_FLIGHT).windMs).toBeNull();
});

test('a snapshot of a stale copy records its time and staleness', () => {
  expect(createWeatherSnapshot(markWeatherStale(buildWeather()), MIDDAY_FLIGHT)).toMatchObject({
    updatedAt: '2027-06-10T06:00:00.000Z',
    stale: true,
  });
});

test('a snapshot with every warning is under 1 KB', () => {
  const snapshot = createWeatherSnapshot(SEVERE_WEATHER, NIGHT_FLIGHT);
  expect(snapshot.warnings).toHaveLength(8);
  expect(JSON.stringify(snapshot).length).toBeLessThan(1024);
});

test.each([SEVERE_WEATHER, null])('a snapshot survives JSON serialisation (%#)', weather => {
  const snapshot = createWeatherSnapshot(weather, NIGHT_FLIGHT);
  expect(parseWeatherSnapshot(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
});

test.each([null, {}, { windMs: 'strong' }])('%j is not a snapshot', value => {
  expect(parseWeatherSnapshot(value)).toBeNull();
});
