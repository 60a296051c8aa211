import { describe, expect, test } from 'vitest';
import {
  findCurrentConditions,
  getForecastAvailableDate,
  isWeatherExpired,
  MADRID_TIME_ZONE,
  mergeWeather,
} from '../../src';
import { buildWeather } from '../support/weather';

test.each([
  ['2027-06-20T12:00:00+02:00', '2027-06-16'],
  ['2027-06-20T23:30:00+02:00', '2027-06-16'],
  ['2027-06-20T23:45:00+02:00', '2027-06-17'],
])('the forecast for 30 minutes from %s is available on %s', (start, expectedDate) => {
  expect(getForecastAvailableDate({ start, durationMin: 30 }, MADRID_TIME_ZONE)).toBe(expectedDate);
});

test.each([
  ['2027-06-10T06:25:00Z', '2027-06-10T06:15:00.000Z'],
  ['2027-06-11T09:40:00Z', '2027-06-11T10:00:00.000Z'],
  ['2027-06-20T09:40:00Z', undefined],
])('the current conditions at %s come from the row of %s', (now, expectedTime) => {
  const forecast = buildWeather().forecast!;
  const current = { ...forecast.hours[0]!, time: '2027-06-10T06:15:00.000Z' };
  expect(findCurrentConditions({ ...forecast, current }, Date.parse(now))?.time).toBe(expectedTime);
});

test("a day's sky is the worst of its daylight hours", () => {
  const codesByHour: Record<number, number> = { 1: 63, 12: 3 };
  const weather = buildWeather({
    patchHour: (_, index) => ({ weatherCode: codesByHour[index] ?? 0 }),
  });
  expect(weather.forecast?.days[0]?.weatherCode).toBe(3);
});

describe('freshness', () => {
  test.each([
    ['2027-06-10T07:00:00Z', false],
    ['2027-06-10T07:01:00Z', true],
  ])('at %s, a copy from 06:00 is expired: %s', (now, expected) => {
    expect(isWeatherExpired(buildWeather(), Date.parse(now))).toBe(expected);
  });

  test('a part missing from the latest response is kept from the previous one, marked stale', () => {
    expect(mergeWeather({ ...buildWeather(), forecast: null }, buildWeather())).toMatchObject({
      forecast: { stale: true },
      kp: { stale: false },
    });
  });
});
