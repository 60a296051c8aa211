import {
  convertSpeed,
  convertTemperature,
  getNearestTemperatureLimitC,
  getSpanBounds,
  roundAgainstLimit,
  WEATHER_LIMITS,
} from '@vencejo/core';
import type { WeatherLimitWarning, WeatherSpan } from '@vencejo/core';
import { UNIT_SYMBOLS } from '../../i18n/format';
import type { Formatter, UnitPreferences } from '../../i18n/format';
import { appendTimeZone } from '../../i18n/siteTime';

export type MeasuredKind = WeatherLimitWarning['kind'];

/** A metric value. `limit` defaults to the general limit of `kind`. */
interface Measurement {
  kind: MeasuredKind;
  value: number;
  limit?: number;
}

interface DisplayUnit {
  symbol: string;
  fractionDigits: 0 | 1;
  convertValue(value: number): number;
}

function getDisplayUnit({ kind, value }: Measurement, units: UnitPreferences): DisplayUnit {
  const { speedUnit, temperatureUnit } = units;
  switch (kind) {
    case 'wind':
    case 'gusts':
      return {
        symbol: UNIT_SYMBOLS[speedUnit],
        fractionDigits: speedUnit === 'ms' ? 1 : 0,
        convertValue: speedMs => convertSpeed(speedMs, speedUnit),
      };
    case 'temperature':
      return {
        symbol: UNIT_SYMBOLS[temperatureUnit],
        fractionDigits: 0,
        convertValue: temperatureC => convertTemperature(temperatureC, temperatureUnit),
      };
    case 'visibility':
      return {
        symbol: 'km',
        fractionDigits: value < WEATHER_LIMITS.visibilityM ? 1 : 0,
        convertValue: distanceM => distanceM / 1000,
      };
    case 'precipitation':
      return { symbol: '%', fractionDigits: 0, convertValue: percent => percent };
    case 'kp':
      return { symbol: '', fractionDigits: 0, convertValue: Math.round };
  }
}

function getGeneralLimit({ kind, value }: Measurement): number {
  return {
    wind: WEATHER_LIMITS.windMs,
    gusts: WEATHER_LIMITS.gustMs,
    precipitation: WEATHER_LIMITS.precipitationPercent,
    temperature: getNearestTemperatureLimitC(value),
    visibility: WEATHER_LIMITS.visibilityM,
    kp: WEATHER_LIMITS.highKp,
  }[kind];
}

function getDisplayValue(formatter: Formatter, measurement: Measurement): number {
  const { convertValue, fractionDigits } = getDisplayUnit(measurement, formatter.units);
  const limit = measurement.limit ?? getGeneralLimit(measurement);
  return roundAgainstLimit(convertValue(measurement.value), convertValue(limit), fractionDigits);
}

/** In the pilot's unit, rounded so that it stays on the same side of its limit. */
export function formatMeasurementNumber(formatter: Formatter, measurement: Measurement): string {
  return formatter.formatNumber(getDisplayValue(formatter, measurement), 1);
}

/** `formatMeasurementNumber` followed by the unit's symbol. */
export function formatMeasurement(formatter: Formatter, measurement: Measurement): string {
  const { symbol } = getDisplayUnit(measurement, formatter.units);
  return formatter.formatQuantity(getDisplayValue(formatter, measurement), symbol, 1).trim();
}

export function formatTimeRange(
  formatter: Formatter,
  { startMs, endMs }: { startMs: number; endMs: number },
  timeZone: string,
): string {
  return `${formatter.formatTime(startMs, timeZone)}–${formatter.formatTime(endMs, timeZone)}`;
}

/** The day and the hours, with the time zone's name when it differs from the phone's. */
export function formatSpan(formatter: Formatter, span: WeatherSpan, timeZone: string): string {
  const hours = formatTimeRange(formatter, getSpanBounds(span), timeZone);
  return appendTimeZone(
    `${formatter.formatDay(span.start, timeZone)}, ${hours}`,
    span.start,
    timeZone,
  );
}

export function formatDataTime(formatter: Formatter, updatedAt: string, timeZone: string): string {
  return appendTimeZone(formatter.formatDateTime(updatedAt, timeZone), updatedAt, timeZone);
}
