import { FLIGHT_CHECK_TOPICS, listLayerGaps, roundAgainstLimit } from '@vencejo/core';
import type {
  BriefingFindings,
  FlightCheck,
  FlightCheckTopic,
  Language,
  WeatherLimitWarning,
  WeatherSnapshot,
  WeatherWarning,
} from '@vencejo/core';
import { MESSAGES } from '../messages';
import type { Messages } from '../messages';

type MeasuredKind = WeatherLimitWarning['kind'];

const METRIC_UNITS: Record<MeasuredKind, string> = {
  wind: ' m/s',
  gusts: ' m/s',
  precipitation: '%',
  temperature: ' °C',
  kp: '',
  visibility: ' m',
};

function formatMeasurement(kind: MeasuredKind, value: number, { locale }: Messages): string {
  return value.toLocaleString(locale, { maximumFractionDigits: 1 }) + METRIC_UNITS[kind];
}

function listAirspaceLines({ airspace }: FlightCheck, messages: Messages): string[] {
  const { verdict, isUncertain, layers, hits, omittedHitCount, suggestedHeightM } = airspace;
  const markUncertain = (text: string, isMarked: boolean): string =>
    isMarked ? `${text} (${messages.mayApply})` : text;
  const hitLines = hits.map(({ name, identifier, applies }) =>
    markUncertain(
      (name.includes(identifier) ? name : `${identifier} ${name}`).trim() || messages.unnamedZone,
      applies === 'maybe',
    ),
  );
  const lines = [markUncertain(messages.verdicts[verdict], isUncertain), ...hitLines];
  const gapNames = listLayerGaps(layers).map(layer => messages.layers[layer]);
  if (omittedHitCount > 0) lines.push(messages.describeOmittedHits(omittedHitCount));
  if (suggestedHeightM) lines.push(messages.describeSuggestedHeight(suggestedHeightM));
  if (gapNames.length > 0) lines.push(`${messages.layerGaps}: ${gapNames.join(', ')}`);
  return lines;
}

function describeWarning(warning: WeatherWarning, messages: Messages): string {
  const label = `${messages.warningLevels[warning.level]}: ${messages.quantities[warning.kind]}`;
  if (!('value' in warning)) return label;
  const { kind, value, limit } = warning;
  const valueText = formatMeasurement(kind, roundAgainstLimit(value, limit, 1), messages);
  return `${label} ${valueText} (${messages.limit} ${formatMeasurement(kind, limit, messages)})`;
}

/** The known values that raised no warning. */
function listConditionLines(weather: WeatherSnapshot, messages: Messages): string[] {
  const values = [
    ['wind', weather.windMs],
    ['gusts', weather.gustMs],
    ['precipitation', weather.precipitationPercent],
    ['temperature', weather.maxTemperatureC],
    ['kp', weather.kp],
  ] as const;
  const parts = values.flatMap(([kind, value]) =>
    value === null || weather.warnings.some(warning => warning.kind === kind)
      ? []
      : `${messages.quantities[kind]} ${formatMeasurement(kind, value, messages)}`,
  );
  return parts.length > 0 ? [`${messages.maxima}: ${parts.join('; ')}`] : [];
}

function listWeatherLines({ weather }: FlightCheck, messages: Messages): string[] {
  if (!weather) return [messages.notRecorded];
  const lines = weather.warnings.map(warning => describeWarning(warning, messages));
  if (weather.stale) lines.push(messages.staleWeather);
  if (lines.length === 0) lines.push(messages.noWarnings);
  return [...lines, ...listConditionLines(weather, messages)];
}

function listFindingLines(
  { findings, areFindingsRecorded }: FlightCheck,
  topic: keyof BriefingFindings,
  messages: Messages,
): string[] {
  if (!findings) return [messages.notRecorded];
  const lines = findings[topic].map(({ code, credentialType, title, date }) => {
    const details = [credentialType, title, date].filter(Boolean).join(', ');
    return details ? `${messages.findings[code]} (${details})` : messages.findings[code];
  });
  if (lines.length === 0) lines.push(messages.noWarnings);
  return areFindingsRecorded ? [...lines, messages.recordedFindings] : lines;
}

/** The check as plain text in metric units, for the answer's `text` and for the model. */
export function describeFlightCheck(check: FlightCheck, language: Language): string {
  const messages = MESSAGES[language];
  const { title, start, timeZone, maxHeightM, basis } = check;
  const startText = new Date(start).toLocaleString(messages.locale, {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  const lines: Record<FlightCheckTopic, string[]> = {
    airspace: listAirspaceLines(check, messages),
    weather: listWeatherLines(check, messages),
    drone: listFindingLines(check, 'drone', messages),
    paperwork: listFindingLines(check, 'paperwork', messages),
  };
  return [
    `${title} · ${startText} (${timeZone}) · ${maxHeightM} m`,
    ...FLIGHT_CHECK_TOPICS.map(topic => `${messages.topics[topic]}: ${lines[topic].join('. ')}.`),
    messages.bases[basis],
  ].join('\n');
}
