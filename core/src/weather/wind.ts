import type { WeatherHour } from './schema';

/** The height of the provider's lowest wind level, which stands for the wind at the ground. */
export const GROUND_WIND_HEIGHT_M = 10;

const WIND_LAYERS = [
  { bottomM: GROUND_WIND_HEIGHT_M, topM: 80, bottomField: 'windAt10mMs', topField: 'windAt80mMs' },
  { bottomM: 80, topM: 120, bottomField: 'windAt80mMs', topField: 'windAt120mMs' },
  { bottomM: 120, topM: 180, bottomField: 'windAt120mMs', topField: 'windAt180mMs' },
] as const;
const MAX_WIND_HEIGHT_M = Math.max(...WIND_LAYERS.map(layer => layer.topM));

/**
 * The speed at each level that a climb to `heightM` passes, and interpolated at `heightM` itself.
 * An unknown speed is null, as is any above the highest level.
 */
export function listWindSpeedsMs(hour: WeatherHour, heightM: number): (number | null)[] {
  const speedsAloftMs = WIND_LAYERS.filter(layer => heightM > layer.bottomM).map(layer => {
    const bottomMs = hour[layer.bottomField];
    const topMs = hour[layer.topField];
    if (heightM >= layer.topM) return topMs;
    if (bottomMs === null || topMs === null) return null;
    const fraction = (heightM - layer.bottomM) / (layer.topM - layer.bottomM);
    // Rounding removes the floating-point error that could leave a value just below its limit.
    return Math.round((bottomMs + (topMs - bottomMs) * fraction) * 100) / 100;
  });
  return [hour.windAt10mMs, ...speedsAloftMs, ...(heightM > MAX_WIND_HEIGHT_M ? [null] : [])];
}

/** The strongest wind from the ground up to `heightM`, or null if any level is unknown. */
export function getStrongestWindMs(hour: WeatherHour, heightM: number): number | null {
  const speedsMs = listWindSpeedsMs(hour, heightM);
  return speedsMs.every(speedMs => speedMs !== null) ? Math.max(...speedsMs) : null;
}
