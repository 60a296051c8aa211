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
import type { LucideIcon } from 'lucide-react-native';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n';
import type { Tone } from '../../theme';
import { describeVerdict, getStoredAirspace, VERDICT_APPEARANCES } from '../airspace';
import type { AirspaceResult } from '../airspace';
import { summarizeWeather, WEATHER_APPEARANCES } from '../weather';
import type { Briefing } from './hooks/useBriefing';

export type FindingTopic = keyof BriefingFindings;
export type BriefingTopic = 'airspace' | 'weather' | FindingTopic;

export interface BriefingRow {
  topic: BriefingTopic;
  level: BriefingLevel;
  summary: string;
  appearance: { tone: Tone; icon: LucideIcon };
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

function buildRow(topic: BriefingTopic, level: BriefingLevel, summary: string): BriefingRow {
  return { topic, level, summary, appearance: WEATHER_APPEARANCES[level] };
}

function buildUnknownRow(topic: BriefingTopic, reason: 'checking' | 'notRecorded'): BriefingRow {
  return buildRow(topic, 'unknown', i18n.t(`briefing.${reason}`));
}

function buildAirspaceRow({
  isLoading,
  isStale,
  verdict,
  isUncertain,
}: AirspaceResult): BriefingRow {
  if (isLoading) return buildUnknownRow('airspace', 'checking');
  const level = VERDICT_LEVELS[verdict];
  const verdictText = describeVerdict(verdict, isUncertain);
  const summary = isStale ? `${verdictText} · ${i18n.t('common.stale')}` : verdictText;
  if (isStale && level === 'clear') return buildRow('airspace', 'unknown', summary);
  return { topic: 'airspace', level, summary, appearance: VERDICT_APPEARANCES[verdict] };
}

function buildWeatherRow(
  warnings: WeatherWarning[],
  isStale: boolean,
  formatter: Formatter,
  timeZone: string,
): BriefingRow {
  const summary = summarizeWeather(warnings, isStale, i18n.t, formatter, timeZone);
  return buildRow('weather', getWeatherLevel(warnings, isStale), summary);
}

function buildFindingRow(
  topic: FindingTopic,
  findings: BriefingFindings | null,
  formatter: Formatter,
): BriefingRow {
  if (!findings) return buildUnknownRow(topic, 'notRecorded');
  const [worst, ...others] = findings[topic];
  if (!worst) return buildRow(topic, 'clear', i18n.t(`briefing.noFindings.${topic}`));
  const first = describeFinding(worst, formatter);
  const summary =
    others.length > 0 ? i18n.t('briefing.moreFindings', { first, count: others.length }) : first;
  return buildRow(topic, worst.level, summary);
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
