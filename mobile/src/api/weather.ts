import { weatherSchema } from '@vencejo/core';
import type { LonLat, Weather } from '@vencejo/core';
import type { ApiClient } from './client';

export function fetchWeather(
  api: ApiClient,
  [lon, lat]: LonLat,
  signal: AbortSignal,
): Promise<Weather> {
  return api.requestJson(weatherSchema, { url: '/weather', params: { lat, lon }, signal });
}
