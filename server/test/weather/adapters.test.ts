import { describe, expect, test } from 'vitest';
import { MADRID_SITE } from '../../../core/test/support/weather';
import { parseForecast } from '../../src/providers/weather/openMeteo';
import { parseKpForecast, parseKpOutlook } from '../../src/providers/weather/swpc';

function parseHourly(hourly: object, units: object = {}, utcOffsetSeconds = 7200) {
  return parseForecast(
    JSON.stringify({ utc_offset_seconds: utcOffsetSeconds, hourly_units: units, hourly }),
    MADRID_SITE,
  );
}

function listEpochHours(first: string) {
  return Array.from({ length: 144 }, (_, index) => Date.parse(first) / 1000 + index * 3600);
}

describe('Open-Meteo', () => {
  test.each([
    [20.2, 'm/s', 20.2],
    [20.2, 'km/h', 5.61],
    [43.2, 'km/h', 12],
    [20, 'kn', 10.29],
    [20, 'mp/h', 8.94],
    [20, 'undefined', null],
    [null, 'm/s', null],
  ])('gusts of %s %s become %s m/s', (value, unit, expectedMs) => {
    const { hours } = parseHourly(
      { time: ['2027-06-10T00:00'], wind_gusts_10m: [value] },
      { wind_gusts_10m: unit },
    );
    expect(hours[0]?.gustMs).toBe(expectedMs);
  });

  test('a local time is read with the offset of the response', () => {
    expect(parseHourly({ time: ['2027-06-10T00:00'] }).hours[0]?.time).toBe(
      '2027-06-09T22:00:00.000Z',
    );
  });

  test('the October clock change gives five distinct, consecutive days', () => {
    const { days } = parseHourly({ time: listEpochHours('2027-10-29T00:00:00+02:00') });
    expect(days.map(({ date }) => date)).toEqual([
      '2027-10-29',
      '2027-10-30',
      '2027-10-31',
      '2027-11-01',
      '2027-11-02',
    ]);
  });

  test('the hours reach the last local midnight across the October clock change', () => {
    const { hours } = parseHourly({ time: listEpochHours('2027-10-29T00:00:00+02:00') });
    expect(hours.at(-1)?.time).toBe('2027-11-02T23:00:00.000Z');
  });

  test('a response fetched after the March clock change starts on that day', () => {
    const { days } = parseHourly({ time: listEpochHours('2027-03-28T00:00:00+02:00') });
    expect(days[0]?.date).toBe('2027-03-28');
  });

  test('a response without rows is refused', () => {
    expect(() => parseHourly({ time: [] })).toThrow();
  });
});

describe('NOAA SWPC', () => {
  test('a time tag is read as UTC, and an estimate is not an observation', () => {
    const rows = [{ time_tag: '2027-06-10T09:00:00', kp: 2.33, observed: 'estimated' }];
    expect(parseKpForecast(JSON.stringify(rows))).toEqual([
      { start: '2027-06-10T09:00:00.000Z', kp: 2.33, source: 'forecast' },
    ]);
  });

  test('a null Kp leaves its slot out', () => {
    const rows = [{ time_tag: '2027-06-10T09:00:00', kp: null, observed: 'observed' }];
    expect(parseKpForecast(JSON.stringify(rows))).toEqual([]);
  });

  test('an outlook without rows is refused', () => {
    expect(() => parseKpOutlook('<html>Maintenance</html>')).toThrow('no rows');
  });
});
