import { KP_SLOT_MS, MS_PER_HOUR } from '@vencejo/core';
import type { WeatherLevel, WeatherWarning } from '@vencejo/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/format';
import { formatMeasurement } from './measurements';

interface WarningWording {
  title: string;
  detail: string;
}

interface WarningLine extends WarningWording {
  /** `unknown` is the line that lists every quantity without data. */
  kind: WeatherWarning['kind'] | 'unknown';
  level: WeatherWarning['level'];
  /** The title and the detail as one sentence. */
  text: string;
}

function joinWording({ title, detail }: WarningWording): string {
  return `${title} ${detail}`;
}

function describeWarningTime(
  { kind, hour }: Extract<WeatherWarning, { hour: string }>,
  t: TFunction,
  formatter: Formatter,
  timeZone: string,
): string {
  const formatTime = (offsetMs = 0): string =>
    formatter.formatTime(Date.parse(hour) + offsetMs, timeZone);
  if (kind === 'kp')
    return t('weather.warningDetail.interval', {
      start: formatTime(),
      end: formatTime(KP_SLOT_MS),
    });
  if (kind === 'gusts' || kind === 'precipitation')
    return t('weather.warningDetail.interval', {
      start: formatTime(-MS_PER_HOUR),
      end: formatTime(),
    });
  return t('weather.warningDetail.instant', { time: formatTime() });
}

function getUnknownWording(
  warnings: Extract<WeatherWarning, { level: 'unknown' }>[],
  t: TFunction,
): WarningWording {
  const quantities = warnings.map(({ kind }) => t(`weather.quantity.${kind}`)).join(', ');
  return { title: t('weather.noData'), detail: t('weather.warningDetail.unknown', { quantities }) };
}

function getWarningWording(
  warning: WeatherWarning,
  t: TFunction,
  formatter: Formatter,
  timeZone: string,
): WarningWording {
  if (warning.level === 'unknown') return getUnknownWording([warning], t);
  if (warning.kind === 'night')
    return { title: t('weather.warningTitle.night'), detail: t('weather.warningDetail.night') };
  const time = describeWarningTime(warning, t, formatter, timeZone);
  if (warning.kind === 'thunderstorm')
    return { title: t('weather.warningTitle.thunderstorm'), detail: time };
  return {
    title: t(`weather.warningTitle.${warning.kind}`, {
      value: formatMeasurement(formatter, warning),
    }),
    detail: t('weather.warningDetail.limit', {
      time: warning.isOutlook ? t('weather.warningDetail.outlook') : time,
      limit: formatMeasurement(formatter, { ...warning, value: warning.limit }),
    }),
  };
}

/** One line for each warning, except that all unknown quantities share the last line. */
export function describeWeatherWarnings(
  warnings: readonly WeatherWarning[],
  t: TFunction,
  formatter: Formatter,
  timeZone: string,
): WarningLine[] {
  const lines: Omit<WarningLine, 'text'>[] = warnings
    .filter(warning => warning.level !== 'unknown')
    .map(warning => ({
      kind: warning.kind,
      level: warning.level,
      ...getWarningWording(warning, t, formatter, timeZone),
    }));
  const unknowns = warnings.filter(warning => warning.level === 'unknown');
  if (unknowns.length > 0)
    lines.push({ kind: 'unknown', level: 'unknown', ...getUnknownWording(unknowns, t) });
  return lines.map(line => ({ ...line, text: joinWording(line) }));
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
