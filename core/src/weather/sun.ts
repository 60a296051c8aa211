import { getPosition, getTimes } from 'suncalc';
import type { LonLat } from '../records/area';
import { getSpanBounds } from './span';
import type { WeatherSpan } from './span';

type LocatedSpan = WeatherSpan & { center: LonLat };

const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

/** Sunrise and sunset on the solar day of `instant`. Both are null in a polar day or night. */
export function getSunTimes(
  [lon, lat]: LonLat,
  instant: string,
): { sunrise: string | null; sunset: string | null } {
  const { sunrise, sunset } = getTimes(new Date(instant), lat, lon);
  return { sunrise: sunrise?.toISOString() ?? null, sunset: sunset?.toISOString() ?? null };
}

/**
 * Whether any part of the span is at night, which Regulation (EU) 2019/947 Article 2(34) defines as
 * the hours from the end of evening civil twilight to the start of morning civil twilight.
 */
export function isNightFlight(span: LocatedSpan): boolean {
  const [lon, lat] = span.center;
  const { startMs, endMs } = getSpanBounds(span);
  const { dawn, dusk, nadir } = getTimes(new Date(startMs), lat, lon);
  if (!dawn || !dusk) return getPosition(nadir, lat, lon).altitude < CIVIL_TWILIGHT_ALTITUDE_DEG;
  return startMs < dawn.getTime() || endMs > dusk.getTime();
}

/** Whether the whole span lies between sunrise and sunset. */
export function isDaylightSpan(span: LocatedSpan): boolean {
  const { startMs, endMs } = getSpanBounds(span);
  const { sunrise, sunset } = getSunTimes(span.center, span.start);
  if (!sunrise || !sunset) return false;
  return startMs >= Date.parse(sunrise) && endMs <= Date.parse(sunset);
}
