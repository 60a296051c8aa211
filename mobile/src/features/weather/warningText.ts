import { KP_SLOT_MS, MS_PER_HOUR } from '@vencejo/core';
import type { WeatherLevel, WeatherLimitWarning, WeatherWarning } from '@vencejo/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/format';
import { formatMeasurement, formatTimeRange } from './measurements';

export interface WarningLine {
  /** `unknown` is the line that lists every quantity without data. */
  kind: WeatherWarning['kind'] | 'unknown';
  level: WeatherWarning['level'];
  text: string;
}

function formatWarningHour(
  { kind, hour }: WeatherLimitWarning,
  formatter: Formatter,
  timeZone: string,
): string {
  const hourMs = Date.parse(hour);
  if (kind === 'kp')
    return formatTimeRange(formatter, { startMs: hourMs, endMs: hourMs + KP_SLOT_MS }, timeZone);
  if (kind === 'gusts' || kind === 'precipitation')
    return formatTimeRange(formatter, { startMs: hourMs - MS_PER_HOUR, endMs: hourMs }, timeZone);
  return formatter.formatTime(hour, timeZone);
}

function describeUnknownWarnings(
  warnings: Extract<WeatherWarning, { level: 'unknown' }>[],
  t: TFunction,
): string {
  const quantities = warnings.map(({ kind }) => t(`weather.quantity.${kind}`)).join(', ');
  return t('weather.warning.unknown', { quantities });
}

export function describeWeatherWarning(
  warning: WeatherWarning,
  t: TFunction,
  formatter: Formatter,
  timeZone: string,
): string {
  if (warning.level === 'unknown') return describeUnknownWarnings([warning], t);
  if (warning.kind === 'night') return t('weather.warning.night');
  if (warning.kind === 'thunderstorm')
    return t('weather.warning.thunderstorm', {
      hour: formatter.formatTime(warning.hour, timeZone),
    });
  return t(`weather.warning.${warning.isOutlook ? 'kpOutlook' : warning.kind}`, {
    value: formatMeasurement(formatter, warning),
    limit: formatMeasurement(formatter, { ...warning, value: warning.limit }),
    hour: formatWarningHour(warning, formatter, timeZone),
  });
}

/** One line for each warning, except that all unknown quantities share the last line. */
export function describeWeatherWarnings(
  warnings: readonly WeatherWarning[],
  t: TFunction,
  formatter: Formatter,
  timeZone: string,
): WarningLine[] {
  const lines = warnings
    .filter(({ level }) => level !== 'unknown')
    .map(warning => ({
      kind: warning.kind,
      level: warning.level,
      text: describeWeatherWarning(warning, t, formatter, timeZone),
    }));
  const unknowns = warnings.filter(warning => warning.level === 'unknown');
  if (unknowns.length === 0) return lines;
  return [
    ...lines,
    { kind: 'unknown', level: 'unknown', text: describeUnknownWarnings(unknowns, t) },
  ];
}

export function describeWeatherLevel(level: WeatherLevel, t: TFunction): string {
  return t(`weather.verdict.${level}`);
}

/** The worst warning and the number of others, in one line. */
export function summarizeWeather(
  warnings: readonly WeatherWarning[],
  isStale: boolean,
  t: TFunction,
  formatter: Formatter,
  timeZone: string,
): string {
  const [first, ...others] = describeWeatherWarnings(warnings, t, formatter, timeZone);
  if (!first) return t(isStale ? 'weather.summary.stale' : 'weather.summary.clear');
  const summary =
    others.length > 0
      ? t('weather.summary.more', { first: first.text, remaining: others.length })
      : first.text;
  return isStale ? `${summary} · ${t('common.stale')}` : summary;
}
