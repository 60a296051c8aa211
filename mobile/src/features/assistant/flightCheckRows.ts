import { FLIGHT_CHECK_TOPICS, getFlightCheckLevel, sortWorstFirst } from '@vencejo/core';
import type { BriefingFindings, FlightCheck, FlightCheckTopic } from '@vencejo/core';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n';
import {
  describeLayerGaps,
  describeVerdict,
  describeZoneAction,
  describeZoneName,
  VERDICT_APPEARANCES,
} from '../airspace';
import { describeFinding } from '../briefing';
import type { BriefingRow } from '../briefing';
import { describeWeatherWarnings, WEATHER_APPEARANCES } from '../weather';

export interface FlightCheckRow extends Omit<BriefingRow, 'summary'> {
  /** The verdict or level in words, so that colour is not its only sign. */
  status: string | null;
  lines: string[];
}

function listAirspaceLines({ airspace }: FlightCheck, formatter: Formatter): string[] {
  const { verdict, hits, omittedHitCount, suggestedHeightM, layers } = airspace;
  const lines = hits.map(hit => {
    const doubt = hit.applies === 'maybe' ? ` (${i18n.t('airspace.applies.maybe')})` : '';
    return `${describeZoneName(hit)}${doubt}. ${describeZoneAction(hit)}`;
  });
  if (omittedHitCount > 0)
    lines.push(i18n.t('assistant.check.omittedHits', { count: omittedHitCount }));
  if (suggestedHeightM) {
    const height = formatter.formatHeight(suggestedHeightM);
    lines.push(i18n.t('assistant.check.suggestedHeight', { height }));
  }
  if (verdict === 'not_covered') lines.push(i18n.t('airspace.outsideCoverage'));
  return [...lines, ...describeLayerGaps(layers)];
}

function listWeatherLines({ weather, timeZone }: FlightCheck, formatter: Formatter): string[] {
  if (!weather) return [i18n.t('briefing.notRecorded')];
  const { warnings, stale, updatedAt } = weather;
  const lines = describeWeatherWarnings(warnings, i18n.t, formatter, timeZone).map(
    line => line.text,
  );
  if (stale && updatedAt)
    lines.push(i18n.t('weather.stale', { time: formatter.formatDateTime(updatedAt) }));
  return lines.length > 0 ? lines : [i18n.t('weather.summary.clear')];
}

function listFindingLines(
  { basis, findings, areFindingsRecorded }: FlightCheck,
  topic: keyof BriefingFindings,
  formatter: Formatter,
): string[] {
  if (!findings) return [i18n.t('briefing.notRecorded')];
  const lines = findings[topic].map(finding => describeFinding(finding, formatter));
  if (lines.length === 0) lines.push(i18n.t(`briefing.noFindings.${topic}`));
  if (areFindingsRecorded && basis !== 'recorded')
    lines.push(i18n.t('assistant.check.recordedFindings'));
  return lines;
}

function buildRow(
  check: FlightCheck,
  topic: FlightCheckTopic,
  formatter: Formatter,
): FlightCheckRow {
  const level = getFlightCheckLevel(check, topic);
  if (topic === 'airspace') {
    const { verdict, isUncertain } = check.airspace;
    return {
      topic,
      level,
      appearance: level === 'unknown' ? WEATHER_APPEARANCES.unknown : VERDICT_APPEARANCES[verdict],
      status: describeVerdict(verdict, isUncertain),
      lines: listAirspaceLines(check, formatter),
    };
  }
  return {
    topic,
    level,
    appearance: WEATHER_APPEARANCES[level],
    status: level === 'clear' ? null : i18n.t(`weather.level.${level}`),
    lines:
      topic === 'weather'
        ? listWeatherLines(check, formatter)
        : listFindingLines(check, topic, formatter),
  };
}

/** The server's check in the briefing's own words and the pilot's units, worst first. */
export function buildFlightCheckRows(check: FlightCheck, formatter: Formatter): FlightCheckRow[] {
  return sortWorstFirst(FLIGHT_CHECK_TOPICS.map(topic => buildRow(check, topic, formatter)));
}
