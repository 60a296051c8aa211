import { buildKpReport, weatherWarnings } from '@vencejo/core';
import type { Forecast, WeatherSite } from '@vencejo/core';
import { describe, expect, test } from 'vitest';
import { HAS_SAMPLES, readSampleJson, readSampleText } from '../../../core/test/support/samples';
import { MADRID_SITE } from '../../../core/test/support/weather';
import { parseForecast } from '../../src/providers/weather/openMeteo';
import { parseKpForecast, parseKpOutlook } from '../../src/providers/weather/swpc';

function parseRecording(name: string, site: WeatherSite = MADRID_SITE) {
  return parseForecast(readSampleText(`open-meteo/${name}.json`), site);
}

function findWarning(forecast: Forecast, kind: string, start: string, maxHeightM = 120) {
  const weather = {
    ...MADRID_SITE,
    forecast: { ...forecast, updatedAt: start, stale: false },
    kp: null,
  };
  return weatherWarnings(weather, { start, durationMin: 30, maxHeightM }).find(
    warning => warning.kind === kind,
  );
}

describe.skipIf(!HAS_SAMPLES)('Open-Meteo recordings', () => {
  test.each(['wind', 'gusts', 'temperature'])('a calm day in Segovia has no %s warning', kind => {
    const forecast = parseRecording('segovia-2026-08-18-heights-ms-excerpt');
    expect(findWarning(forecast, kind, '2026-08-18T08:15:00Z')).toBeUndefined();
  });

  test('wind in km/h is converted', () => {
    expect(parseRecording('madrid-2026-10-10-nulls').current?.windAt10mMs).toBe(1.14);
  });

  test.each(['gusts', 'precipitation'])('absent or null %s is unknown', kind => {
    const forecast = parseRecording('madrid-2026-10-10-nulls');
    expect(findWarning(forecast, kind, '2026-10-11T10:00:00Z')?.level).toBe('unknown');
  });

  test.each(['sunrise', 'sunset'] as const)(
    "the computed %s is within 2 minutes of the provider's",
    event => {
      const { daily } = readSampleJson('open-meteo/madrid-2026-10-10-nulls.json');
      const errorsMs = parseRecording('madrid-2026-10-10-nulls').days.map((day, index) =>
        Math.abs(Date.parse(day[event]!) - Date.parse(`${daily[event][index]}+02:00`)),
      );
      expect(Math.max(...errorsMs)).toBeLessThan(120_000);
    },
  );

  test('imperial units are converted', () => {
    const forecast = parseRecording('toronto-2026-03-05-gusty-imperial', {
      center: [-79.4, 43.7],
      timeZone: 'America/Toronto',
    });
    expect(forecast.current).toMatchObject({ temperatureC: 0.33, windAt10mMs: 5.9, gustMs: 14.89 });
  });

  test('a forecast across a clock change has five consecutive days from today', () => {
    const { days } = parseRecording('toronto-2026-03-05-gusty-imperial', {
      center: [-79.4, 43.7],
      timeZone: 'America/Toronto',
    });
    expect(days.map(({ date }) => date.slice(5))).toEqual([
      '03-05',
      '03-06',
      '03-07',
      '03-08',
      '03-09',
    ]);
  });

  test("local times across the October clock change equal the provider's epoch times", () => {
    const { answer, unixtime } = readSampleJson(
      'open-meteo/madrid-2025-10-26-clock-change-wrapped.json',
    );
    // The recording was trimmed of its units.
    const { hours } = parseForecast(JSON.stringify({ ...answer, hourly_units: {} }), MADRID_SITE);
    expect(hours.map(({ time }) => Date.parse(time) / 1000)).toEqual(unixtime.hourly);
  });

  test('epoch times are not shifted by the offset', () => {
    expect(parseRecording('england-2026-10-10-unixtime').current?.time).toBe(
      '2026-10-10T17:30:00.000Z',
    );
  });

  test.each([
    [30, undefined],
    [120, 'high'],
  ])(
    '4.5 m/s at the ground and 11.2 m/s aloft give a %d m flight the level %s',
    (heightM, level) => {
      // The recording predates the provider's current variable names.
      const text = readSampleText('open-meteo/berlin-2021-11-24-windy-aloft-legacy-names.json');
      const body = {
        ...JSON.parse(text.replaceAll('windspeed_', 'wind_speed_')),
        current: { time: '2021-11-30T12:00' },
      };
      const forecast = parseForecast(JSON.stringify(body), MADRID_SITE);
      expect(findWarning(forecast, 'wind', '2021-11-30T21:30:00Z', heightM)?.level).toBe(level);
    },
  );

  test('an error body is refused', () => {
    expect(() => parseRecording('error-400-unknown-variable')).toThrow('utc_offset_seconds');
  });
});

describe.skipIf(!HAS_SAMPLES)('NOAA SWPC recordings', () => {
  test.each([
    ['2026-10-15T17:57:00Z', 2.67],
    ['2026-10-10T16:00:00Z', 7],
  ])('the current Kp at %s is %d', (now, expectedKp) => {
    const slots = parseKpForecast(readSampleText('swpc/kp-forecast-2026-10-15-g3-storm.json'));
    expect(buildKpReport(slots, [], Date.parse(now)).current).toBe(expectedKp);
  });

  test.each(['kp-forecast-2026-02-09-old-format', 'kp-observed-2026-10-15-g3-storm'])(
    'the layout of %s is refused',
    name => {
      const text = readSampleText(`swpc/${name}.json`);
      expect(() => parseKpForecast(text)).toThrow();
    },
  );

  test("the outlook gives each day's largest Kp to its slots", () => {
    const slots = parseKpOutlook(readSampleText('swpc/27-day-outlook-2026-08-17.txt'));
    expect(slots).toHaveLength(27 * 8);
    expect(slots.slice(15, 17)).toEqual([
      { start: '2026-08-18T21:00:00.000Z', kp: 4, source: 'outlook' },
      { start: '2026-08-19T00:00:00.000Z', kp: 2, source: 'outlook' },
    ]);
  });
});
