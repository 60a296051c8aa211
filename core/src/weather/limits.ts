/** Wind, gusts, precipitation and Kp warn at their limit; the others only beyond it. */
export const WEATHER_LIMITS = {
  windMs: 10,
  gustMs: 12,
  precipitationPercent: 50,
  minTemperatureC: 0,
  maxTemperatureC: 40,
  cautionKp: 4,
  highKp: 5,
  visibilityM: 5000,
} as const;

export function getWindLimitMs(droneLimitMs?: number | null): number {
  return Math.min(WEATHER_LIMITS.windMs, droneLimitMs ?? Infinity);
}

export function getNearestTemperatureLimitC(temperatureC: number): number {
  const { minTemperatureC, maxTemperatureC } = WEATHER_LIMITS;
  return temperatureC < (minTemperatureC + maxTemperatureC) / 2 ? minTemperatureC : maxTemperatureC;
}

/**
 * Rounds `value` for display beside `limit`, which is displayed with one decimal. The result stays
 * on the same side of the limit as `value`: 9.96 against 10 gives 9.9, and -0.3 against 0 gives -0.3.
 */
export function roundAgainstLimit(value: number, limit: number, fractionDigits: 0 | 1): number {
  const limitTenths = Math.round(limit * 10);
  const side = Math.sign(value - limit);
  const isOnSameSide = (tenths: number): boolean => Math.sign(tenths - limitTenths) === side;
  if (fractionDigits === 0 && isOnSameSide(Math.round(value) * 10)) return Math.round(value);
  const valueTenths = Math.round(value * 10);
  return (isOnSameSide(valueTenths) ? valueTenths : limitTenths + side) / 10;
}
