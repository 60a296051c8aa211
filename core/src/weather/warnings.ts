import { z } from 'zod';
import { instantSchema } from '../records/fields';
import { findSpanExtremes } from './extremes';
import type { Extreme, SpanExtremes } from './extremes';
import { findSpanKp, getKpLevel } from './kp';
import type { SpanKp } from './kp';
import { getWindLimitMs, WEATHER_LIMITS } from './limits';
import type { Weather } from './schema';
import { getSkyCondition } from './sky';
import type { WeatherFlight } from './span';
import { isNightFlight } from './sun';

const MEASURED_KINDS = [
  'wind',
  'gusts',
  'precipitation',
  'temperature',
  'kp',
  'visibility',
] as const;

/** Worst first. */
const WARNING_LEVELS = ['high', 'caution', 'unknown'] as const;

/** `value` and `limit` are in m/s, percent, °C, Kp or metres, according to `kind`. */
const limitWarningSchema = z.object({
  kind: z.enum(MEASURED_KINDS),
  level: z.enum(['high', 'caution']),
  value: z.number(),
  limit: z.number(),
  /** The worst row's time: the end of its hour for gusts and precipitation, a slot's start for Kp. */
  hour: instantSchema,
  /** The Kp value is a daily maximum from the 27-day outlook. */
  isOutlook: z.literal(true).optional(),
});
export type WeatherLimitWarning = z.output<typeof limitWarningSchema>;

export const weatherWarningSchema = z.union([
  limitWarningSchema,
  z.object({ kind: z.literal('thunderstorm'), level: z.literal('caution'), hour: instantSchema }),
  z.object({ kind: z.literal('night'), level: z.literal('caution') }),
  z.object({ kind: z.enum([...MEASURED_KINDS, 'thunderstorm']), level: z.literal('unknown') }),
]);
export type WeatherWarning = z.output<typeof weatherWarningSchema>;
export type WeatherWarningKind = WeatherWarning['kind'];
export type WeatherLevel = WeatherWarning['level'] | 'clear';

interface LimitRule extends Pick<WeatherLimitWarning, 'kind' | 'level' | 'limit'> {
  extreme: Extreme;
  isBreached(value: number, limit: number): boolean;
}

const isAtLeast = (value: number, limit: number): boolean => value >= limit;
const isAbove = (value: number, limit: number): boolean => value > limit;
const isBelow = (value: number, limit: number): boolean => value < limit;

function listLimitRules(extremes: SpanExtremes, flight: WeatherFlight): LimitRule[] {
  const limits = { ...WEATHER_LIMITS, windMs: getWindLimitMs(flight.windLimitMs) };
  const rules = [
    ['wind', 'high', 'windMs', isAtLeast],
    ['gusts', 'high', 'gustMs', isAtLeast],
    ['precipitation', 'high', 'precipitationPercent', isAtLeast],
    ['temperature', 'high', 'minTemperatureC', isBelow],
    ['temperature', 'high', 'maxTemperatureC', isAbove],
    ['visibility', 'caution', 'visibilityM', isBelow],
  ] as const;
  return rules.map(([kind, level, quantity, isBreached]) => ({
    kind,
    level,
    limit: limits[quantity],
    extreme: extremes[quantity],
    isBreached,
  }));
}

function checkLimit({ kind, level, limit, extreme, isBreached }: LimitRule): WeatherWarning | null {
  const { peak, isComplete } = extreme;
  if (peak && isBreached(peak.value, limit))
    return { kind, level, value: peak.value, limit, hour: peak.row.time };
  return isComplete ? null : { kind, level: 'unknown' };
}

function checkThunderstorm({ peak, isComplete }: Extreme): WeatherWarning | null {
  if (peak && getSkyCondition(peak.value) === 'thunderstorm')
    return { kind: 'thunderstorm', level: 'caution', hour: peak.row.time };
  return isComplete ? null : { kind: 'thunderstorm', level: 'unknown' };
}

function checkKp({ peak, isComplete }: SpanKp): WeatherWarning | null {
  const level = peak && getKpLevel(peak.kp);
  if (!level) return isComplete ? null : { kind: 'kp', level: 'unknown' };
  return {
    kind: 'kp',
    level,
    value: Math.round(peak.kp),
    limit: level === 'high' ? WEATHER_LIMITS.highKp : WEATHER_LIMITS.cautionKp,
    hour: peak.start,
    ...(peak.source === 'outlook' && { isOutlook: true }),
  };
}

/**
 * The warnings for the hours that `flight` spans: at most one of each kind, worst level first.
 * A quantity with a gap in its data is `unknown`, unless its known values already breach the limit.
 */
export function weatherWarnings(weather: Weather | null, flight: WeatherFlight): WeatherWarning[] {
  const extremes = findSpanExtremes(weather?.forecast?.hours ?? [], flight);
  const isNight = weather !== null && isNightFlight({ ...flight, center: weather.center });
  const results: (WeatherWarning | null)[] = [
    ...listLimitRules(extremes, flight).map(checkLimit),
    checkKp(findSpanKp(weather?.kp?.slots ?? [], flight)),
    checkThunderstorm(extremes.weatherCode),
    isNight ? { kind: 'night', level: 'caution' } : null,
  ];
  const warnings = results.filter(warning => warning !== null);
  return WARNING_LEVELS.flatMap(level =>
    warnings.filter(warning => warning.level === level),
  ).filter((warning, _index, all) => all.find(({ kind }) => kind === warning.kind) === warning);
}

/** The worst level among `warnings`. Stale data is never `clear`. */
export function getWeatherLevel(
  warnings: readonly WeatherWarning[],
  isStale: boolean,
): WeatherLevel {
  const worstLevel = WARNING_LEVELS.find(level => warnings.some(item => item.level === level));
  return worstLevel ?? (isStale ? 'unknown' : 'clear');
}
