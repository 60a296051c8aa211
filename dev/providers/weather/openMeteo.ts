import { getUtcOffsetMinutes, MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@vencejo/core';
import type { LonLat } from '@vencejo/core';
import { z } from 'zod';
import { computeConditions, VARIABLE_UNITS } from './conditions';
import type { Scenario, Variable } from './conditions';

const CURRENT_INTERVAL_MS = 15 * MS_PER_MINUTE;
const MAX_ELEVATION_POINT_COUNT = 100;

const listSchema = z.string().transform(list => list.split(','));
const variablesSchema = listSchema.pipe(
  z.array(z.custom<Variable>(name => Object.hasOwn(VARIABLE_UNITS, String(name)))),
);
const coordinatesSchema = listSchema.pipe(
  z.array(z.coerce.number<string>()).max(MAX_ELEVATION_POINT_COUNT),
);

/** The subset of Open-Meteo's parameters that the stand-in implements. */
export const forecastQuerySchema = z.object({
  latitude: z.coerce.number().min(-90).max(90),
  longitude: z.coerce.number().min(-180).max(180),
  hourly: variablesSchema,
  current: variablesSchema,
  wind_speed_unit: z.literal('ms'),
  timeformat: z.literal('unixtime'),
  timezone: z.string(),
  forecast_days: z.coerce.number().int().min(1).max(16),
});

export const elevationQuerySchema = z
  .object({ latitude: coordinatesSchema, longitude: coordinatesSchema })
  .refine(({ latitude, longitude }) => latitude.length === longitude.length)
  .transform(({ latitude, longitude }) =>
    latitude.map((lat, index): LonLat => [Number(longitude[index]), lat]),
  );

function mapVariables<Value>(
  variables: Variable[],
  getValue: (variable: Variable) => Value,
): Record<string, Value> {
  return Object.fromEntries(variables.map(variable => [variable, getValue(variable)]));
}

export function buildForecastBody(
  query: z.output<typeof forecastQuerySchema>,
  scenario: Scenario,
): object {
  const { latitude, longitude, timezone } = query;
  const offsetMs = getUtcOffsetMinutes(scenario.nowMs, timezone) * MS_PER_MINUTE;
  const midnightMs = Math.floor((scenario.nowMs + offsetMs) / MS_PER_DAY) * MS_PER_DAY - offsetMs;
  const timesMs = Array.from(
    { length: query.forecast_days * 24 },
    (_, index) => midnightMs + index * MS_PER_HOUR,
  );
  const rows = timesMs.map(timeMs => computeConditions(scenario, [longitude, latitude], timeMs));
  const currentMs = Math.floor(scenario.nowMs / CURRENT_INTERVAL_MS) * CURRENT_INTERVAL_MS;
  const current = computeConditions(scenario, [longitude, latitude], currentMs);
  const getUnit = (variable: Variable): string => VARIABLE_UNITS[variable];
  return {
    latitude,
    longitude,
    utc_offset_seconds: offsetMs / 1000,
    timezone,
    current_units: {
      time: 'unixtime',
      interval: 'seconds',
      ...mapVariables(query.current, getUnit),
    },
    current: {
      time: currentMs / 1000,
      interval: CURRENT_INTERVAL_MS / 1000,
      ...mapVariables(query.current, variable => current[variable]),
    },
    hourly_units: { time: 'unixtime', ...mapVariables(query.hourly, getUnit) },
    hourly: {
      time: timesMs.map(timeMs => timeMs / 1000),
      ...mapVariables(query.hourly, variable => rows.map(row => row[variable])),
    },
  };
}
