import {
  buildForecast,
  convertSpeed,
  FORECAST_DAY_COUNT,
  getLocalDate,
  METRES_PER_FOOT,
  MS_PER_HOUR,
} from '@vencejo/core';
import type { Forecast, WeatherHour, WeatherSite } from '@vencejo/core';
import { z } from 'zod';
import { fetchCacheable } from './fetchCacheable';
import type { ProviderResponse } from './fetchCacheable';

type UnitConverters = Partial<Record<string, (value: number) => number>>;

const MS_PER_MPH = 0.44704;

const keepValue = (value: number): number => value;

const SPEED_CONVERTERS: UnitConverters = {
  'm/s': keepValue,
  'km/h': speed => speed / convertSpeed(1, 'kmh'),
  kn: speed => speed / convertSpeed(1, 'knots'),
  'mp/h': speed => speed * MS_PER_MPH,
};

/** The requested variables, and how each unit that the provider may declare converts to ours. */
const VARIABLES = {
  temperature_2m: { '°C': keepValue, '°F': temperature => (temperature - 32) / 1.8 },
  precipitation_probability: { '%': keepValue },
  weather_code: { 'wmo code': keepValue },
  visibility: { m: keepValue, ft: distance => distance * METRES_PER_FOOT },
  wind_speed_10m: SPEED_CONVERTERS,
  wind_speed_80m: SPEED_CONVERTERS,
  wind_speed_120m: SPEED_CONVERTERS,
  wind_speed_180m: SPEED_CONVERTERS,
  wind_direction_10m: { '°': keepValue },
  wind_gusts_10m: SPEED_CONVERTERS,
} satisfies Record<string, UnitConverters>;
type Variable = keyof typeof VARIABLES;

/** Epoch seconds, or a local time without its offset. */
const timeSchema = z.union([z.number(), z.iso.datetime({ local: true })]);
const valueSchema = z.number().nullable();
const unitsSchema = z.record(z.string(), z.string());

const responseSchema = z.object({
  utc_offset_seconds: z.number(),
  current_units: unitsSchema.default({}),
  current: z.object({ time: timeSchema }).catchall(valueSchema).optional(),
  hourly_units: unitsSchema,
  hourly: z.object({ time: z.tuple([timeSchema], timeSchema) }).catchall(z.array(valueSchema)),
});

function parseTimeMs(time: z.output<typeof timeSchema>, utcOffsetSeconds: number): number {
  return typeof time === 'number' ? time * 1000 : Date.parse(`${time}Z`) - utcOffsetSeconds * 1000;
}

/** A value that is absent, null or in an unrecognised unit becomes null. */
function convertRow(
  timeMs: number,
  units: z.output<typeof unitsSchema>,
  getRawValue: (variable: Variable) => number | null | undefined,
): WeatherHour {
  const readValue = (variable: Variable): number | null => {
    const rawValue = getRawValue(variable);
    const converters: UnitConverters = VARIABLES[variable];
    const convertValue = converters[units[variable] ?? ''];
    if (typeof rawValue !== 'number' || !convertValue) return null;
    // Rounding removes the floating-point error that could move a value across its limit.
    return Math.round(convertValue(rawValue) * 100) / 100;
  };
  return {
    time: new Date(timeMs).toISOString(),
    temperatureC: readValue('temperature_2m'),
    precipitationPercent: readValue('precipitation_probability'),
    weatherCode: readValue('weather_code'),
    visibilityM: readValue('visibility'),
    windAt10mMs: readValue('wind_speed_10m'),
    windAt80mMs: readValue('wind_speed_80m'),
    windAt120mMs: readValue('wind_speed_120m'),
    windAt180mMs: readValue('wind_speed_180m'),
    windDirectionDeg: readValue('wind_direction_10m'),
    gustMs: readValue('wind_gusts_10m'),
  };
}

/** Throws unless `text` is a forecast: the provider can send invalid JSON under status 200. */
export function parseForecast(text: string, site: WeatherSite): Forecast {
  const body = responseSchema.parse(JSON.parse(text));
  const { current, hourly, utc_offset_seconds: offsetSeconds } = body;
  const hours = hourly.time.map((time, index) =>
    convertRow(parseTimeMs(time, offsetSeconds), body.hourly_units, name => hourly[name]?.[index]),
  );
  const currentRow = current
    ? convertRow(
        parseTimeMs(current.time, offsetSeconds),
        body.current_units,
        name => current[name],
      )
    : null;
  // On the day of a clock change, the first row can be an hour before midnight.
  const today = currentRow?.time ?? parseTimeMs(hourly.time[0], offsetSeconds) + MS_PER_HOUR;
  return buildForecast({ current: currentRow, hours }, getLocalDate(today, site.timeZone), site);
}

export function fetchForecast(
  provider: { origin: string; apiKey: string | undefined },
  site: WeatherSite,
): Promise<ProviderResponse<Forecast>> {
  const variables = Object.keys(VARIABLES).join(',');
  const query = new URLSearchParams({
    latitude: String(site.center[1]),
    longitude: String(site.center[0]),
    hourly: variables,
    current: variables,
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
    timezone: site.timeZone,
    // The extra day holds the row that closes the last hour.
    forecast_days: String(FORECAST_DAY_COUNT + 1),
  });
  return fetchCacheable(
    `${provider.origin}/v1/forecast?${query}`,
    text => parseForecast(text, site),
    provider.apiKey ? { 'X-Api-Key': provider.apiKey } : {},
  );
}
