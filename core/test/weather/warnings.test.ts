import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getWeatherLevel, weatherWarnings } from '../../src';
import type { WeatherFlight, WeatherHour, WeatherWarning } from '../../src';
import { buildWeather, FORECAST_START, MIDDAY_FLIGHT } from '../support/weather';

function listLevels(warnings: WeatherWarning[]) {
  return warnings.map(({ kind, level }) => `${kind} ${level}`);
}

function checkUniformWeather(values: Partial<WeatherHour>, flight: Partial<WeatherFlight> = {}) {
  return weatherWarnings(buildWeather({ patchHour: () => values }), {
    ...MIDDAY_FLIGHT,
    ...flight,
  });
}

function checkSingleRow(
  hour: string,
  values: Partial<WeatherHour>,
  flight: Partial<WeatherFlight> = {},
) {
  const weather = buildWeather({
    patchHour: time => time.startsWith(`2027-06-10T${hour}`) && values,
  });
  return weatherWarnings(weather, { ...MIDDAY_FLIGHT, ...flight });
}

describe('thresholds', () => {
  test.each([
    ['windAt10mMs', 9.99, []],
    ['windAt10mMs', 10, ['wind high']],
    ['windAt10mMs', 10.01, ['wind high']],
    ['gustMs', 11.99, []],
    ['gustMs', 12, ['gusts high']],
    ['gustMs', 12.01, ['gusts high']],
    ['precipitationPercent', 49, []],
    ['precipitationPercent', 50, ['precipitation high']],
    ['precipitationPercent', 51, ['precipitation high']],
    ['temperatureC', -0.1, ['temperature high']],
    ['temperatureC', 0, []],
    ['temperatureC', 0.1, []],
    ['temperatureC', 39.9, []],
    ['temperatureC', 40, []],
    ['temperatureC', 40.1, ['temperature high']],
    ['visibilityM', 4999, ['visibility caution']],
    ['visibilityM', 5000, []],
    ['visibilityM', 5001, []],
    ['weatherCode', 82, []],
    ['weatherCode', 95, ['thunderstorm caution']],
    ['weatherCode', 99, ['thunderstorm caution']],
  ])('%s of %d gives %j', (field, value, expected) => {
    expect(listLevels(checkUniformWeather({ [field]: value }))).toEqual(expected);
  });

  test.each([
    [3.33, []],
    [3.67, ['kp caution']],
    [4, ['kp caution']],
    [4.33, ['kp caution']],
    [4.67, ['kp high']],
    [5, ['kp high']],
    [5.33, ['kp high']],
  ])('Kp %d gives %j', (kp, expected) => {
    const weather = buildWeather({ patchKpSlot: () => ({ kp }) });
    expect(listLevels(weatherWarnings(weather, MIDDAY_FLIGHT))).toEqual(expected);
  });

  test("a drone's lower wind limit applies", () => {
    expect(checkUniformWeather({ windAt10mMs: 8 }, { windLimitMs: 8 })).toMatchObject([
      { kind: 'wind', level: 'high', limit: 8 },
    ]);
  });

  test("a drone's higher wind limit does not raise the general one", () => {
    expect(checkUniformWeather({ windAt10mMs: 11 }, { windLimitMs: 15 })).toMatchObject([
      { kind: 'wind', limit: 10 },
    ]);
  });
});

describe("the flight's hours", () => {
  test('a warning carries its value, limit and hour', () => {
    expect(checkSingleRow('11', { gustMs: 14 })).toEqual([
      { kind: 'gusts', level: 'high', value: 14, limit: 12, hour: '2027-06-10T11:00:00.000Z' },
    ]);
  });

  test.each([
    ['10', []],
    ['11', ['gusts high', 'precipitation high']],
    ['12', []],
  ])('gusts and rain in the %s:00 row give a 10:15-10:45 flight %j', (hour, expected) => {
    expect(listLevels(checkSingleRow(hour, { gustMs: 14, precipitationPercent: 80 }))).toEqual(
      expected,
    );
  });

  test.each([
    ['09', []],
    ['10', ['wind high']],
    ['11', ['wind high']],
    ['12', []],
  ])('wind in the %s:00 row gives a 10:15-10:45 flight %j', (hour, expected) => {
    expect(listLevels(checkSingleRow(hour, { windAt10mMs: 13 }))).toEqual(expected);
  });

  test('a flight that ends on the hour ignores the next hour', () => {
    expect(checkSingleRow('12', { gustMs: 14 }, { durationMin: 45 })).toEqual([]);
  });

  test('a start with a UTC offset selects the same hours', () => {
    const warnings = checkSingleRow('11', { gustMs: 14 }, { start: '2027-06-10T12:15:00+02:00' });
    expect(listLevels(warnings)).toEqual(['gusts high']);
  });

  test.each([
    [105, []],
    [106, ['kp high']],
  ])('a storm from 12:00 gives a %d-minute flight at 10:15 %j', (durationMin, expected) => {
    const weather = buildWeather({ patchKpSlot: start => start.includes('T12') && { kp: 6 } });
    expect(listLevels(weatherWarnings(weather, { ...MIDDAY_FLIGHT, durationMin }))).toEqual(
      expected,
    );
  });

  test('a night flight gets a caution', () => {
    expect(listLevels(checkUniformWeather({}, { start: '2027-06-10T23:00:00Z' }))).toEqual([
      'night caution',
    ]);
  });
});

describe('wind aloft', () => {
  const shear = { windAt10mMs: 5, windAt80mMs: 9, windAt120mMs: 13 };

  test.each([
    [5, []],
    [89, []],
    [90, [{ kind: 'wind', value: 10 }]],
    [120, [{ kind: 'wind', value: 13 }]],
  ])('is interpolated at %d m', (maxHeightM, expected) => {
    expect(checkUniformWeather(shear, { maxHeightM })).toMatchObject(expected);
  });

  test('a strong layer below the flight height counts', () => {
    expect(checkUniformWeather({ windAt80mMs: 11 })).toMatchObject([{ kind: 'wind', value: 11 }]);
  });

  test('a missing level that the flight does not reach is irrelevant', () => {
    expect(checkUniformWeather({ windAt120mMs: null }, { maxHeightM: 80 })).toEqual([]);
  });

  test('wind above the highest level is unknown', () => {
    expect(listLevels(checkUniformWeather({}, { maxHeightM: 300 }))).toEqual(['wind unknown']);
  });
});

describe('missing data', () => {
  const FORECAST_UNKNOWNS = ['wind', 'gusts', 'precipitation', 'temperature'].map(
    kind => `${kind} unknown`,
  );

  test.each([
    ['windAt10mMs', 'wind'],
    ['windAt120mMs', 'wind'],
    ['gustMs', 'gusts'],
    ['precipitationPercent', 'precipitation'],
    ['temperatureC', 'temperature'],
    ['visibilityM', 'visibility'],
    ['weatherCode', 'thunderstorm'],
  ])('a null %s makes %s unknown', (field, kind) => {
    expect(checkSingleRow('11', { [field]: null })).toEqual([{ kind, level: 'unknown' }]);
  });

  test('a gap does not hide a known breach', () => {
    expect(listLevels(checkUniformWeather({ windAt10mMs: 13, windAt80mMs: null }))).toEqual([
      'wind high',
    ]);
  });

  test("a flight beyond the forecast does not take today's storm", () => {
    const warnings = checkUniformWeather({ windAt10mMs: 13 }, { start: '2027-06-20T10:00:00Z' });
    expect(listLevels(warnings)).toEqual(
      expect.arrayContaining([...FORECAST_UNKNOWNS, 'kp unknown']),
    );
  });

  test('a flight that outlasts the forecast is unknown', () => {
    const warnings = checkUniformWeather({}, { start: '2027-06-14T21:45:00Z' });
    expect(listLevels(warnings)).toEqual(expect.arrayContaining(FORECAST_UNKNOWNS));
  });

  test('unavailable Kp leaves the forecast warnings intact', () => {
    const weather = { ...buildWeather({ patchHour: () => ({ gustMs: 15 }) }), kp: null };
    expect(listLevels(weatherWarnings(weather, MIDDAY_FLIGHT))).toEqual([
      'gusts high',
      'kp unknown',
    ]);
  });

  test('no weather at all is unknown', () => {
    expect(getWeatherLevel(weatherWarnings(null, MIDDAY_FLIGHT), false)).toBe('unknown');
  });

  test('a calm but stale forecast is not clear', () => {
    expect(getWeatherLevel([], true)).toBe('unknown');
  });
});

describe('properties', () => {
  const speedMs = fc.option(
    fc.integer({ min: 0, max: 130 }).map(tenths => tenths / 10),
    { freq: 20 },
  );
  const rows = fc.array(
    fc.record({
      windAt10mMs: speedMs,
      windAt80mMs: speedMs,
      windAt120mMs: speedMs,
      gustMs: speedMs,
    }),
    { minLength: 24, maxLength: 24 },
  );
  const flights = fc.record({
    start: fc
      .nat(6 * 24 * 60)
      .map(minutes => new Date(Date.parse(FORECAST_START) + minutes * 60_000).toISOString()),
    durationMin: fc.integer({ min: 1, max: 240 }),
    maxHeightM: fc.integer({ min: 1, max: 120 }),
  });
  const listHighKinds = (warnings: WeatherWarning[]) =>
    warnings.filter(({ level }) => level === 'high').map(({ kind }) => kind);

  test('flying longer or higher never removes a high warning', () => {
    fc.assert(
      fc.property(rows, flights, fc.nat(300), fc.nat(100), (patches, flight, extraMin, extraM) => {
        const weather = buildWeather({ patchHour: (_, index) => patches[index % 24] });
        const largerFlight = {
          ...flight,
          durationMin: flight.durationMin + extraMin,
          maxHeightM: flight.maxHeightM + extraM,
        };
        expect(listHighKinds(weatherWarnings(weather, largerFlight))).toEqual(
          expect.arrayContaining(listHighKinds(weatherWarnings(weather, flight))),
        );
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  test('the gust level equals that of a minute-by-minute scan', () => {
    fc.assert(
      fc.property(rows, flights, (patches, flight) => {
        const weather = buildWeather({ patchHour: (_, index) => patches[index % 24] });
        const firstMinute = (Date.parse(flight.start) - Date.parse(FORECAST_START)) / 60_000;
        const gustsMs = Array.from(
          { length: flight.durationMin },
          (_, minute) =>
            weather.forecast!.hours[Math.floor((firstMinute + minute) / 60) + 1]?.gustMs ?? null,
        );
        const calmLevel = gustsMs.includes(null) ? 'unknown' : undefined;
        const expectedLevel = gustsMs.some(gustMs => gustMs !== null && gustMs >= 12)
          ? 'high'
          : calmLevel;
        expect(weatherWarnings(weather, flight).find(({ kind }) => kind === 'gusts')?.level).toBe(
          expectedLevel,
        );
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});
