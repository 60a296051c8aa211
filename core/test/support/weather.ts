import { buildForecast, KP_SLOT_MS, MADRID_TIME_ZONE, MS_PER_HOUR } from '../../src';
import type { KpSlot, Weather, WeatherFlight, WeatherHour, WeatherSite } from '../../src';

export const MADRID_SITE: WeatherSite = { center: [-3.7, 40.425], timeZone: MADRID_TIME_ZONE };
/** Midnight in Madrid on 10 June, the first of the forecast's five days. */
export const FORECAST_START = '2027-06-09T22:00:00.000Z';
export const MIDDAY_FLIGHT: WeatherFlight = {
  start: '2027-06-10T10:15:00.000Z',
  durationMin: 30,
  maxHeightM: 120,
};

const CALM_HOUR = {
  temperatureC: 20,
  precipitationPercent: 0,
  weatherCode: 0,
  visibilityM: 30_000,
  windAt10mMs: 2,
  windAt80mMs: 3,
  windAt120mMs: 4,
  windAt180mMs: 5,
  windDirectionDeg: 270,
  gustMs: 5,
};

interface WeatherOptions {
  patchHour?(time: string, index: number): Partial<WeatherHour> | false | undefined;
  patchKpSlot?(start: string): Partial<KpSlot> | false;
}

function listInstants(first: string, stepMs: number, count: number) {
  return Array.from({ length: count }, (_, index) =>
    new Date(Date.parse(first) + index * stepMs).toISOString(),
  );
}

/** Five calm days in Madrid, except where a patch function returns values. */
export function buildWeather({ patchHour, patchKpSlot }: WeatherOptions = {}): Weather {
  const freshness = { updatedAt: '2027-06-10T06:00:00.000Z', stale: false };
  const hours = listInstants(FORECAST_START, MS_PER_HOUR, 121).map((time, index) => ({
    time,
    ...CALM_HOUR,
    ...patchHour?.(time, index),
  }));
  const slots = listInstants('2027-06-09T21:00:00Z', KP_SLOT_MS, 41).map((start): KpSlot => ({
    start,
    kp: 2,
    source: 'forecast',
    ...patchKpSlot?.(start),
  }));
  return {
    ...MADRID_SITE,
    forecast: {
      ...freshness,
      ...buildForecast({ current: null, hours }, '2027-06-10', MADRID_SITE),
    },
    kp: { ...freshness, current: 2, slots },
  };
}
