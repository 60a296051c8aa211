import { getSkyCondition } from '@vencejo/core';
import type { WeatherSnapshot } from '@vencejo/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/format';
import { formatDataTime, formatMeasurement, formatMeasurementNumber } from './measurements';
import type { MeasuredKind } from './measurements';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export type ConditionTexts = Record<
  | 'sky'
  | 'wind'
  | 'groundWind'
  | 'direction'
  | 'gusts'
  | 'rain'
  | 'temperature'
  | 'visibility'
  | 'kp',
  string
>;

export interface LabelledValue {
  label: string;
  value: string;
}

function describeDirection(directionDeg: number | null, t: TFunction): string {
  const point = directionDeg !== null && COMPASS_POINTS[Math.round(directionDeg / 45) % 8];
  return point
    ? t('weather.windFrom', { point: t(`weather.compass.${point}`) })
    : t('weather.noData');
}

function formatTemperatureRange(formatter: Formatter, minC: number, maxC: number): string {
  const minimum = { kind: 'temperature', value: minC } as const;
  const maximumText = formatMeasurement(formatter, { kind: 'temperature', value: maxC });
  return formatMeasurement(formatter, minimum) === maximumText
    ? maximumText
    : `${formatMeasurementNumber(formatter, minimum)} / ${maximumText}`;
}

/** Formats a metric value in the pilot's unit, or says that it is unknown. */
export function createValueFormatter(
  t: TFunction,
  formatter: Formatter,
): (kind: MeasuredKind, value: number | null | undefined, limit?: number) => string {
  return (kind, value, limit) =>
    typeof value === 'number'
      ? formatMeasurement(formatter, { kind, value, limit })
      : t('weather.noData');
}

export function describeConditions(
  conditions: WeatherSnapshot,
  t: TFunction,
  formatter: Formatter,
): ConditionTexts {
  const { windLimitMs, minTemperatureC, maxTemperatureC } = conditions;
  const formatValue = createValueFormatter(t, formatter);
  return {
    sky: t(`weather.sky.${getSkyCondition(conditions.weatherCode)}`),
    wind: formatValue('wind', conditions.windMs, windLimitMs),
    groundWind: formatValue('wind', conditions.groundWindMs, windLimitMs),
    direction: describeDirection(conditions.windDirectionDeg, t),
    gusts: formatValue('gusts', conditions.gustMs),
    rain: formatValue('precipitation', conditions.precipitationPercent),
    temperature:
      minTemperatureC === null || maxTemperatureC === null
        ? t('weather.noData')
        : formatTemperatureRange(formatter, minTemperatureC, maxTemperatureC),
    visibility: formatValue('visibility', conditions.visibilityM),
    kp: formatValue('kp', conditions.kp),
  };
}

/** A snapshot's conditions, data time and sources, for documents. */
export function listWeatherSnapshotRows(
  snapshot: WeatherSnapshot,
  t: TFunction,
  formatter: Formatter,
  timeZone: string,
): LabelledValue[] {
  const texts = describeConditions(snapshot, t, formatter);
  const height = formatter.formatHeight(snapshot.heightM);
  const dataTime = snapshot.updatedAt
    ? formatDataTime(formatter, snapshot.updatedAt, timeZone)
    : t('weather.noData');
  return [
    { label: t('weather.label.sky'), value: texts.sky },
    { label: t('weather.label.windAloft', { height }), value: texts.wind },
    { label: t('weather.label.groundWind'), value: texts.groundWind },
    { label: t('weather.label.direction'), value: texts.direction },
    { label: t('weather.label.gusts'), value: texts.gusts },
    { label: t('weather.label.rainProbability'), value: texts.rain },
    { label: t('weather.label.temperature'), value: texts.temperature },
    { label: t('weather.label.visibility'), value: texts.visibility },
    { label: t('weather.label.kpIndex'), value: texts.kp },
    {
      label: t('weather.label.dataTime'),
      value: snapshot.stale ? `${dataTime} · ${t('common.stale')}` : dataTime,
    },
    {
      label: t('weather.label.sources'),
      value: `${t('weather.sources.forecast')} · ${t('weather.sources.kp')}`,
    },
  ];
}
