import {
  addDays,
  getLocalDate,
  MADRID_TIME_ZONE,
  MS_PER_DAY,
  MS_PER_HOUR,
  toInstant,
} from '@vencejo/core';
import type { LonLat } from '@vencejo/core';

export interface Scenario {
  nowMs: number;
  isStorm: boolean;
}

/** Open-Meteo's variable names and the units that it reports for `wind_speed_unit=ms`. */
export const VARIABLE_UNITS = {
  temperature_2m: '°C',
  precipitation_probability: '%',
  weather_code: 'wmo code',
  visibility: 'm',
  wind_speed_10m: 'm/s',
  wind_speed_80m: 'm/s',
  wind_speed_120m: 'm/s',
  wind_speed_180m: 'm/s',
  wind_direction_10m: '°',
  wind_gusts_10m: 'm/s',
};
export type Variable = keyof typeof VARIABLE_UNITS;
type Conditions = Record<Variable, number>;

const STORM_WIND_MS = 13;
const STORM_KP = 5;
/** The storm began this long ago, so that it covers the running hour and Kp slot. */
const STORM_AGE_MS = 3 * MS_PER_HOUR;

/** From now through the end of tomorrow. */
function isInStorm({ nowMs, isStorm }: Scenario, timeMs: number): boolean {
  if (!isStorm || timeMs < nowMs - STORM_AGE_MS) return false;
  const endDate = addDays(getLocalDate(nowMs, MADRID_TIME_ZONE), 2);
  // 01:00 in Madrid is midnight in the Canary Islands.
  return timeMs <= Date.parse(toInstant(endDate, '01:00', MADRID_TIME_ZONE));
}

/** A sinusoid from 0 to 1 that peaks `peakDay` days after the epoch. */
function computeWave(timeMs: number, periodDays: number, peakDay: number): number {
  return (1 + Math.cos((2 * Math.PI * (timeMs / MS_PER_DAY - peakDay)) / periodDays)) / 2;
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Varies with place, season, day and hour, and stays inside every warning limit. */
function computeFairConditions([lon, lat]: LonLat, timeMs: number): Conditions {
  const summer = computeWave(timeMs, 365.25, 205);
  const afternoon = computeWave(timeMs, 1, 0.6);
  const breeze = computeWave(timeMs, 3.3, lon / 3);
  const turbulence = computeWave(timeMs, 0.29, lat);
  const cloud = computeWave(timeMs, 4.6, lat / 2) ** 2;
  const windMs = 0.8 + 1.7 * afternoon + 1.6 * breeze + 0.4 * turbulence;
  return {
    temperature_2m: roundToTenth(4 + 15 * summer + (10 - 4 * cloud) * afternoon + 2 * breeze),
    precipitation_probability: Math.round(35 * cloud ** 2 * (0.6 + 0.4 * turbulence)),
    weather_code: Math.round(3 * cloud),
    visibility: Math.round(400 - 220 * cloud) * 100,
    wind_speed_10m: roundToTenth(windMs),
    wind_speed_80m: roundToTenth(windMs * 1.35),
    wind_speed_120m: roundToTenth(windMs * 1.5),
    wind_speed_180m: roundToTenth(windMs * 1.6),
    wind_direction_10m: Math.round(190 + 120 * breeze + 30 * afternoon),
    wind_gusts_10m: roundToTenth(windMs * 1.8 + turbulence),
  };
}

export function computeConditions(scenario: Scenario, point: LonLat, timeMs: number): Conditions {
  const fair = computeFairConditions(point, timeMs);
  if (!isInStorm(scenario, timeMs)) return fair;
  const squall = computeWave(timeMs, 0.37, 0);
  return {
    ...fair,
    precipitation_probability: Math.round(70 + 25 * squall),
    weather_code: 63,
    visibility: Math.round(90 - 30 * squall) * 100,
    wind_speed_10m: STORM_WIND_MS,
    wind_speed_80m: STORM_WIND_MS,
    wind_speed_120m: STORM_WIND_MS,
    wind_speed_180m: STORM_WIND_MS,
    wind_gusts_10m: roundToTenth(16 + 4 * squall),
  };
}

/** Kp in thirds. It is at most 2.67 outside the storm. */
export function computeKp(scenario: Scenario, timeMs: number): number {
  if (isInStorm(scenario, timeMs)) return STORM_KP;
  const thirds = Math.round(2 + 4 * computeWave(timeMs, 2.7, 0) + 2 * computeWave(timeMs, 0.6, 0));
  return Number((thirds / 3).toFixed(2));
}
