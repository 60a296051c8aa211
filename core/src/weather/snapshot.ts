import { z } from 'zod';
import { instantSchema } from '../records/fields';
import { findSpanExtremes } from './extremes';
import type { Extreme } from './extremes';
import { getWeatherUpdatedAt, isWeatherStale } from './freshness';
import { findSpanKp } from './kp';
import { getWindLimitMs } from './limits';
import { weatherValueSchema } from './schema';
import type { Weather } from './schema';
import type { WeatherFlight } from './span';
import { weatherWarnings, weatherWarningSchema } from './warnings';

/** The worst conditions in a flight's span. A value is null unless it is known for the whole span. */
export const weatherSnapshotSchema = z.object({
  /** Null if neither a forecast nor Kp was available. */
  updatedAt: instantSchema.nullable(),
  stale: z.boolean(),
  heightM: z.number(),
  windLimitMs: z.number(),
  /** The strongest wind from the ground up to `heightM`. */
  windMs: weatherValueSchema,
  groundWindMs: weatherValueSchema,
  windDirectionDeg: weatherValueSchema,
  gustMs: weatherValueSchema,
  precipitationPercent: weatherValueSchema,
  minTemperatureC: weatherValueSchema,
  maxTemperatureC: weatherValueSchema,
  visibilityM: weatherValueSchema,
  weatherCode: weatherValueSchema,
  kp: weatherValueSchema,
  warnings: z.array(weatherWarningSchema),
});
export type WeatherSnapshot = z.output<typeof weatherSnapshotSchema>;

function getCompleteValue({ peak, isComplete }: Extreme): number | null {
  return peak && isComplete ? peak.value : null;
}

export function createWeatherSnapshot(
  weather: Weather | null,
  flight: WeatherFlight,
): WeatherSnapshot {
  const extremes = findSpanExtremes(weather?.forecast?.hours ?? [], flight);
  const spanKp = findSpanKp(weather?.kp?.slots ?? [], flight);
  return {
    updatedAt: weather && getWeatherUpdatedAt(weather),
    stale: isWeatherStale(weather),
    heightM: flight.maxHeightM,
    windLimitMs: getWindLimitMs(flight.windLimitMs),
    windMs: getCompleteValue(extremes.windMs),
    groundWindMs: getCompleteValue(extremes.groundWindMs),
    windDirectionDeg: extremes.groundWindMs.peak?.row.windDirectionDeg ?? null,
    gustMs: getCompleteValue(extremes.gustMs),
    precipitationPercent: getCompleteValue(extremes.precipitationPercent),
    minTemperatureC: getCompleteValue(extremes.minTemperatureC),
    maxTemperatureC: getCompleteValue(extremes.maxTemperatureC),
    visibilityM: getCompleteValue(extremes.visibilityM),
    weatherCode: getCompleteValue(extremes.weatherCode),
    kp: spanKp.peak && spanKp.isComplete ? spanKp.peak.kp : null,
    warnings: weatherWarnings(weather, flight),
  };
}

/** Reads a flight's `weatherSnapshot` or `startWeatherSnapshot`. Null if absent or unreadable. */
export function parseWeatherSnapshot(value: unknown): WeatherSnapshot | null {
  return weatherSnapshotSchema.safeParse(value).data ?? null;
}
