import { findSpanKp } from './kp';
import type { Weather } from './schema';
import { createWeatherSnapshot } from './snapshot';
import type { WeatherSnapshot } from './snapshot';
import { getSpanBounds, toIsoString } from './span';
import type { WeatherFlight } from './span';
import { isDaylightSpan } from './sun';
import { weatherWarnings } from './warnings';
import type { WeatherWarning, WeatherWarningKind } from './warnings';

const MAX_WINDOW_COUNT = 3;

/** When one of these is unknown the window is annotated; any other unknown excludes it. */
const OPTIONAL_KINDS: readonly WeatherWarningKind[] = ['visibility', 'thunderstorm', 'kp'];

/** Whether a restricting NOTAM is, or may be, active in an interval of epoch milliseconds. */
type NotamPredicate = (startMs: number, endMs: number) => boolean;

export interface BetterTimesQuery extends Omit<WeatherFlight, 'start'> {
  /** An ISO 8601 instant. No window starts before it. */
  now: string;
  /** The ISO 8601 instant at which an urban site's notice period ends. */
  earliestStart?: string | null;
  /** Null when the NOTAMs are not current. */
  hasNotamRestriction: NotamPredicate | null;
}

export interface BetterTime {
  start: string;
  /** Its warnings are the annotations: each is an optional quantity that is unknown. */
  conditions: WeatherSnapshot;
  isKpOutlook: boolean;
}

type NoBetterTimeReason =
  | 'notamsNotCurrent'
  | 'noForecast'
  | 'noticePeriod'
  | 'noDaylight'
  | 'weather'
  | 'unknownWeather'
  | 'notams';

interface BetterTimesResult {
  windows: BetterTime[];
  /** Null unless `windows` is empty. */
  emptyReason: NoBetterTimeReason | null;
}

function createEmptyResult(emptyReason: NoBetterTimeReason): BetterTimesResult {
  return { windows: [], emptyReason };
}

function filterStartsFrom(starts: string[], instant: string): string[] {
  const first = toIsoString(Date.parse(instant));
  return starts.filter(start => start >= first);
}

function findWeatherRejection(warnings: WeatherWarning[]): NoBetterTimeReason | null {
  if (warnings.some(({ level }) => level !== 'unknown')) return 'weather';
  return warnings.every(({ kind }) => OPTIONAL_KINDS.includes(kind)) ? null : 'unknownWeather';
}

function selectWindows(
  weather: Weather,
  candidates: WeatherFlight[],
  hasNotamRestriction: NotamPredicate,
): BetterTimesResult {
  const windows: BetterTime[] = [];
  const rejections = new Set<NoBetterTimeReason>();
  let previousEndMs = -Infinity;
  for (const flight of candidates) {
    const { startMs, endMs } = getSpanBounds(flight);
    if (startMs < previousEndMs || !isDaylightSpan({ ...flight, center: weather.center })) continue;
    const rejection =
      findWeatherRejection(weatherWarnings(weather, flight)) ??
      (hasNotamRestriction(startMs, endMs) ? 'notams' : null);
    if (rejection) {
      rejections.add(rejection);
      continue;
    }
    windows.push({
      start: flight.start,
      conditions: createWeatherSnapshot(weather, flight),
      isKpOutlook: findSpanKp(weather.kp?.slots ?? [], flight).hasOutlook,
    });
    if (windows.length === MAX_WINDOW_COUNT) break;
    previousEndMs = endMs;
  }
  if (windows.length > 0) return { windows, emptyReason: null };
  // The reason is that of the candidate that passed the most checks.
  const reasons = ['notams', 'unknownWeather', 'weather'] as const;
  return createEmptyResult(reasons.find(reason => rejections.has(reason)) ?? 'noDaylight');
}

/**
 * The next three daylight windows of the flight's length that have no weather or Kp warning and no
 * NOTAM restriction. Windows start on the hour and do not overlap.
 */
export function findBetterTimes(
  weather: Weather | null,
  { now, earliestStart, hasNotamRestriction, ...flight }: BetterTimesQuery,
): BetterTimesResult {
  // The last row only closes the final hour, so no window can start at it.
  const forecastStarts = (weather?.forecast?.hours ?? []).slice(0, -1).map(({ time }) => time);
  const futureStarts = filterStartsFrom(forecastStarts, now);
  if (!weather || futureStarts.length === 0) return createEmptyResult('noForecast');
  const allowedStarts = filterStartsFrom(futureStarts, earliestStart ?? now);
  if (allowedStarts.length === 0) return createEmptyResult('noticePeriod');
  if (!hasNotamRestriction) return createEmptyResult('notamsNotCurrent');
  const candidates = allowedStarts.map(start => ({ ...flight, start }));
  return selectWindows(weather, candidates, hasNotamRestriction);
}
