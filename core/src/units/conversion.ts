import type { HeightUnit, SpeedUnit, TemperatureUnit } from '../records';

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_NAUTICAL_MILE = 1852;

const SPEED_FACTORS: Record<SpeedUnit, number> = {
  ms: 1,
  kmh: 3.6,
  knots: 3600 / METRES_PER_NAUTICAL_MILE,
};

export function convertSpeed(speedMs: number, unit: SpeedUnit): number {
  return speedMs * SPEED_FACTORS[unit];
}

export function convertHeight(heightM: number, unit: HeightUnit): number {
  return unit === 'feet' ? heightM / METRES_PER_FOOT : heightM;
}

export function convertHeightToMetres(height: number, unit: HeightUnit): number {
  return unit === 'feet' ? height * METRES_PER_FOOT : height;
}

export function convertTemperature(temperatureC: number, unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? temperatureC * 1.8 + 32 : temperatureC;
}
