import {
  buildKpReport,
  forecastSchema,
  getDaySpan,
  getLocalDate,
  getSiteTimeZone,
  getSpanBounds,
  getWeatherCell,
  kpSlotSchema,
  MIN_RADIUS_M,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '@vencejo/core';
import type { LonLat, Weather, WeatherSite } from '@vencejo/core';
import type { AppContext } from '../../context';
import { createProviderLimit } from '../../http/rateLimit';
import { fetchForecast } from '../../providers/weather/openMeteo';
import { fetchKpForecast, fetchKpOutlook } from '../../providers/weather/swpc';
import { ProviderCache } from './ProviderCache';

const FORECAST_CACHE = {
  name: 'forecast',
  valueSchema: forecastSchema,
  maxAgeMs: 15 * MS_PER_MINUTE,
  missTimeoutMs: 6000,
};
/** Kp's shorter timeout keeps a stalled NOAA from delaying the forecast. */
const KP_CACHE = {
  name: 'kp',
  valueSchema: kpSlotSchema.array(),
  maxAgeMs: 5 * MS_PER_MINUTE,
  missTimeoutMs: 2500,
};
const KP_OUTLOOK_CACHE = { ...KP_CACHE, maxAgeMs: 6 * MS_PER_HOUR };

function getMsUntilMidnight(now: Date, timeZone: string): number {
  const today = getDaySpan(getLocalDate(now.getTime(), timeZone), timeZone);
  return getSpanBounds(today).endMs - now.getTime();
}

function createForecastLoader(
  context: AppContext,
): (site: WeatherSite, callerId: string) => Promise<Weather['forecast']> {
  const { WEATHER_URL: origin, WEATHER_KEY: apiKey } = context.settings;
  const cache = new ProviderCache(context, FORECAST_CACHE);
  const countMiss = createProviderLimit(context, 'forecast');
  return async (site, callerId) => {
    if (!origin) return null;
    const copy = await cache.getValue(site.center.join(','), async () => {
      await countMiss(callerId);
      const { value, maxAgeMs } = await fetchForecast({ origin, apiKey }, site);
      // The five days start from today, so a copy also expires at the site's midnight.
      const remainingDayMs = getMsUntilMidnight(context.getNow(), site.timeZone);
      return { value, maxAgeMs: Math.min(maxAgeMs, remainingDayMs) };
    });
    return copy && { updatedAt: copy.updatedAt, stale: copy.stale, ...copy.value };
  };
}

function createKpLoader(context: AppContext): () => Promise<Weather['kp']> {
  const origin = context.settings.KP_URL;
  const forecastCache = new ProviderCache(context, KP_CACHE);
  const outlookCache = new ProviderCache(context, KP_OUTLOOK_CACHE);
  return async () => {
    if (!origin) return null;
    const [forecast, outlook] = await Promise.all([
      forecastCache.getValue('forecast', () => fetchKpForecast(origin)),
      outlookCache.getValue('outlook', () => fetchKpOutlook(origin)),
    ]);
    // A weekly outlook cannot stand in for the observations and the three-day forecast.
    if (!forecast) return null;
    const report = buildKpReport(forecast.value, outlook?.value ?? [], context.getNow().getTime());
    return { updatedAt: forecast.updatedAt, stale: forecast.stale, ...report };
  };
}

export type WeatherLoader = (point: LonLat, callerId: string) => Promise<Weather>;

export function createWeatherLoader(context: AppContext): WeatherLoader {
  const loadForecast = createForecastLoader(context);
  const loadKp = createKpLoader(context);
  return async (point, callerId) => {
    const center = getWeatherCell(point);
    const timeZone = getSiteTimeZone({ type: 'Point', coordinates: center, radiusM: MIN_RADIUS_M });
    const [forecast, kp] = await Promise.all([
      loadForecast({ center, timeZone }, callerId),
      loadKp(),
    ]);
    return { center, timeZone, forecast, kp };
  };
}
