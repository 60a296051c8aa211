import { MS_PER_HOUR } from '../time';
import type { Weather } from './schema';

/** The age at which a copy is stale, even if no attempt to refresh it has failed. */
const MAX_WEATHER_AGE_MS = MS_PER_HOUR;

function markPartStale<Part extends { stale: boolean }>(part: Part | null = null): Part | null {
  return part && { ...part, stale: true };
}

export function isWeatherStale(weather: Weather | null): boolean {
  return Boolean(weather?.forecast?.stale || weather?.kp?.stale);
}

/** The fetch time of the older of the forecast and Kp, or null if both are missing. */
export function getWeatherUpdatedAt({ forecast, kp }: Weather): string | null {
  return [forecast, kp].flatMap(part => part?.updatedAt ?? []).sort()[0] ?? null;
}

export function isWeatherExpired(weather: Weather, nowMs: number): boolean {
  return [weather.forecast, weather.kp].some(
    part => part && !part.stale && nowMs - Date.parse(part.updatedAt) > MAX_WEATHER_AGE_MS,
  );
}

export function markWeatherStale(weather: Weather): Weather {
  return { ...weather, forecast: markPartStale(weather.forecast), kp: markPartStale(weather.kp) };
}

/** Fills the parts that `latest` lacks from `previous`, marked stale. */
export function mergeWeather(latest: Weather, previous: Weather | null): Weather {
  return {
    ...latest,
    forecast: latest.forecast ?? markPartStale(previous?.forecast),
    kp: latest.kp ?? markPartStale(previous?.kp),
  };
}
