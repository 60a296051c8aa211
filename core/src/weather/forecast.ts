import type { LonLat } from '../records/area';
import { addDays, getLocalDate, MS_PER_HOUR, toInstant } from '../time';
import { findSpanExtremes } from './extremes';
import type { Forecast, Weather, WeatherDay, WeatherHour } from './schema';
import { getDaySpan, getSpanBounds } from './span';
import type { WeatherSpan } from './span';
import { getSunTimes } from './sun';
import { GROUND_WIND_HEIGHT_M } from './wind';

export const FORECAST_DAY_COUNT = 5;

/** A cell is 0.025° wide, about 2.5 km, which is near the resolution of the finest models. */
const CELLS_PER_DEGREE = 40;

export type WeatherSite = Pick<Weather, 'center' | 'timeZone'>;

/** The centre of the grid cell that holds `point`. All points in a cell share one forecast. */
export function getWeatherCell([lon, lat]: LonLat): LonLat {
  return [
    Math.round(lon * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    Math.round(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  ];
}

function summarizeDay(hours: WeatherHour[], date: string, site: WeatherSite): WeatherDay {
  const day = { ...getDaySpan(date, site.timeZone), maxHeightM: GROUND_WIND_HEIGHT_M };
  const { sunrise, sunset } = getSunTimes(site.center, toInstant(date, '12:00', site.timeZone));
  const daylightHours =
    sunrise && sunset ? hours.filter(({ time }) => time >= sunrise && time <= sunset) : hours;
  const { minTemperatureC, maxTemperatureC } = findSpanExtremes(hours, day);
  return {
    date,
    weatherCode: findSpanExtremes(daylightHours, day).weatherCode.peak?.value ?? null,
    minTemperatureC: minTemperatureC.peak?.value ?? null,
    maxTemperatureC: maxTemperatureC.peak?.value ?? null,
    sunrise,
    sunset,
  };
}

/**
 * Groups a provider's rows into five calendar days from `firstDate`. The provider's own daily rows
 * are not used, because it applies one UTC offset to a whole response, even across a clock change.
 */
export function buildForecast(
  { current, hours }: Omit<Forecast, 'days'>,
  firstDate: string,
  site: WeatherSite,
): Forecast {
  const getMidnight = (dayIndex: number): string =>
    toInstant(addDays(firstDate, dayIndex), '00:00', site.timeZone);
  const days = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const [dayStart, dayEnd] = [getMidnight(dayIndex), getMidnight(dayIndex + 1)];
    const dayHours = hours.filter(({ time }) => time >= dayStart && time < dayEnd);
    return summarizeDay(dayHours, addDays(firstDate, dayIndex), site);
  });
  const [start, end] = [getMidnight(0), getMidnight(FORECAST_DAY_COUNT)];
  return { current, hours: hours.filter(({ time }) => time >= start && time <= end), days };
}

/** The first date on which the forecast reaches the end of `span`. */
export function getForecastAvailableDate(span: WeatherSpan, timeZone: string): string {
  return addDays(getLocalDate(getSpanBounds(span).endMs - 1, timeZone), 1 - FORECAST_DAY_COUNT);
}

/** The provider's current conditions while they are recent, and the nearest hour's after that. */
export function findCurrentConditions(
  { current, hours }: Forecast,
  nowMs: number,
): WeatherHour | null {
  const isNearNow = (row: WeatherHour | null): boolean =>
    row !== null && Math.abs(Date.parse(row.time) - nowMs) <= MS_PER_HOUR / 2;
  return [current, ...hours].find(isNearNow) ?? null;
}
