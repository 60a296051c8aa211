import {
  getSiteTimeZone,
  getWeatherLevel,
  parseWeatherSnapshot,
  sortWorstFirst,
  VERDICT_LEVELS,
} from '@vencejo/core';
import type {
  BriefingFindings,
  BriefingLevel,
  Finding,
  Flight,
  WeatherWarning,
} from '@vencejo/core';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n';
import { describeVerdict, getStoredAirspace } from '../airspace';
import type { AirspaceResult } from '../airspace';
import { summarizeWeather } from '../weather';
import type { Briefing } from './hooks/useBriefing';

export type FindingTopic = keyof BriefingFindings;
export type BriefingTopic = 'airspace' | 'weather' | FindingTopic;

export interface BriefingRow {
  topic: BriefingTopic;
  level: BriefingLevel;
  summary: string;
}

export function describeFinding(
  { code, date, title = '', credentialType }: Finding,
  formatter: Formatter,
): string {
  return i18n.t(`briefing.findings.${code}`, {
    title,
    credentialType: credentialType ?? '',
    date: date ? formatter.formatDate(date) : '',
  });
}

function buildUnknownRow(topic: BriefingTopic, reason: 'checking' | 'notRecorded'): BriefingRow {
  return { topic, level: 'unknown', summary: i18n.t(`briefing.${reason}`) };
}

function buildAirspaceRow({
  isLoading,
  isStale,
  verdict,
  isUncertain,
}: AirspaceResult): BriefingRow {
  if (isLoading) return buildUnknownRow('airspace', 'checking');
  const level = VERDICT_LEVELS[verdict];
  const summary = describeVerdict(verdict, isUncertain);
  if (!isStale) return { topic: 'airspace', level, summary };
  return {
    topic: 'airspace',
    level: level === 'clear' ? 'unknown' : level,
    summary: `${summary} · ${i18n.t('common.stale')}`,
  };
}

function buildWeatherRow(
  warnings: WeatherWarning[],
  isStale: boolean,
  formatter: Formatter,
  timeZone: string,
): BriefingRow {
  return {
    topic: 'weather',
    level: getWeatherLevel(warnings, isStale),
    summary: summarizeWeather(warnings, isStale, i18n.t, formatter, timeZone),
  };
}

function buildFindingRow(
  topic: FindingTopic,
  findings: BriefingFindings | null,
  formatter: Formatter,
): BriefingRow {
  if (!findings) return buildUnknownRow(topic, 'notRecorded');
  const [worst, ...others] = findings[topic];
  if (!worst) return { topic, level: 'clear', summary: i18n.t(`briefing.noFindings.${topic}`) };
  const first = describeFinding(worst, formatter);
  return {
    topic,
    level: worst.level,
    summary:
      others.length > 0 ? i18n.t('briefing.moreFindings', { first, count: others.length }) : first,
  };
}

export function buildBriefingRows(
  { airspace, forecast, warnings, findings, timeZone }: Briefing,
  formatter: Formatter,
): BriefingRow[] {
  return sortWorstFirst([
    buildAirspaceRow(airspace),
    forecast.isLoading
      ? buildUnknownRow('weather', 'checking')
      : buildWeatherRow(warnings, forecast.isStale, formatter, timeZone),
    buildFindingRow('drone', findings, formatter),
    buildFindingRow('paperwork', findings, formatter),
  ]);
}

/** The briefing as the flight stored it. */
export function buildStoredBriefingRows(flight: Flight, formatter: Formatter): BriefingRow[] {
  const weather = parseWeatherSnapshot(flight.startWeatherSnapshot ?? flight.weatherSnapshot);
  return sortWorstFirst([
    buildAirspaceRow(getStoredAirspace(flight)),
    weather
      ? buildWeatherRow(
          weather.warnings,
          weather.stale,
          formatter,
          getSiteTimeZone(flight.geometry),
        )
      : buildUnknownRow('weather', 'notRecorded'),
    buildFindingRow('drone', flight.briefingSnapshot, formatter),
    buildFindingRow('paperwork', flight.briefingSnapshot, formatter),
  ]);
}
