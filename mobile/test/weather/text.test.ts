import {
  createWeatherSnapshot,
  markWeatherStale,
  SPEED_UNITS,
  weatherWarnings,
} from '@vencejo/core';
import type { Language, WeatherHour } from '@vencejo/core';
import { buildWeather, MIDDAY_FLIGHT } from '../../../core/test/support/weather';
import { formatMeasurementNumber } from '../../src/features/weather/measurements';
import { listWeatherSnapshotRows } from '../../src/features/weather/snapshotText';
import { describeWeatherWarnings } from '../../src/features/weather/warningText';
import { Formatter } from '../../src/i18n/format';
import type { UnitPreferences } from '../../src/i18n/format';
import { i18n } from '../../src/i18n/i18n';

const METRIC_UNITS: UnitPreferences = {
  speedUnit: 'ms',
  heightUnit: 'metres',
  temperatureUnit: 'celsius',
};
const TIME_ZONE = 'Europe/Madrid';

function listWarningTexts(
  values: Partial<WeatherHour>,
  units: Partial<UnitPreferences> = {},
  language: Language = 'en',
) {
  const warnings = weatherWarnings(buildWeather({ patchHour: () => values }), MIDDAY_FLIGHT);
  const formatter = new Formatter(language, { ...METRIC_UNITS, ...units });
  return describeWeatherWarnings(warnings, i18n.getFixedT(language), formatter, TIME_ZONE).map(
    ({ text }) => text.replaceAll('\u00a0', ' '),
  );
}

test.each<[Partial<WeatherHour>, Partial<UnitPreferences>, string]>([
  [{ gustMs: 14 }, {}, 'Gusts 14 m/s from 12:00 to 13:00; limit 12 m/s'],
  [{ gustMs: 12 }, { speedUnit: 'kmh' }, 'Gusts 43.2 km/h from 12:00 to 13:00; limit 43.2 km/h'],
  [{ windAt10mMs: 13 }, { speedUnit: 'knots' }, 'Wind 25 kt at 12:00; limit 19.4 kt'],
  [{ temperatureC: -0.3 }, {}, 'Temperature -0.3 °C at 12:00; limit 0 °C'],
  [
    { temperatureC: 40.2 },
    { temperatureUnit: 'fahrenheit' },
    'Temperature 104.4 °F at 12:00; limit 104 °F',
  ],
  [{ visibilityM: 4980 }, {}, 'Visibility 4.9 km at 12:00; limit 5 km'],
  [{ visibilityM: 300 }, {}, 'Visibility 0.3 km at 12:00; limit 5 km'],
  [{ gustMs: null, precipitationPercent: null }, {}, 'No data for gusts, rain'],
])('%j in %j reads "%s"', (values, units, expectedText) => {
  expect(listWarningTexts(values, units)).toEqual([expectedText]);
});

test('Spanish uses a decimal comma', () => {
  expect(listWarningTexts({ windAt10mMs: 10.4 }, {}, 'es')).toEqual([
    'Viento de 10,4 m/s a las 12:00; límite 10 m/s',
  ]);
});

test.each(SPEED_UNITS)('a wind shown in %s stays on its side of the shown limit', speedUnit => {
  const formatter = new Formatter('en', { ...METRIC_UNITS, speedUnit });
  const speedsMs = Array.from({ length: 1500 }, (_, index) => index / 100);
  for (const limit of [7.9, 8.23, 10]) {
    const getShownValue = (value: number) =>
      Number(formatMeasurementNumber(formatter, { kind: 'wind', value, limit }));
    const contradictions = speedsMs.filter(
      value => Math.sign(getShownValue(value) - getShownValue(limit)) !== Math.sign(value - limit),
    );
    expect(contradictions).toEqual([]);
  }
});

describe('snapshot rows', () => {
  function findRowValue(weather: ReturnType<typeof buildWeather>, label: string) {
    const snapshot = createWeatherSnapshot(weather, MIDDAY_FLIGHT);
    const rows = listWeatherSnapshotRows(
      snapshot,
      i18n.getFixedT('en'),
      new Formatter('en', METRIC_UNITS),
      TIME_ZONE,
    );
    return rows.find(row => row.label === label)?.value;
  }

  test('an unknown value is not shown as zero', () => {
    expect(findRowValue(buildWeather({ patchHour: () => ({ gustMs: null }) }), 'Gusts')).toBe(
      'No data',
    );
  });

  test('stale data is labelled beside its time', () => {
    expect(findRowValue(markWeatherStale(buildWeather()), 'Data from')).toMatch(
      /^10 Jun 2027, 08:00.* Stale$/,
    );
  });
});
