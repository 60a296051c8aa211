import { getPosition } from 'suncalc';
import { canClassFlyCategory } from '../fleet/classRules';
import { getAreaCenter } from '../geometry';
import { MAX_HEIGHT_M, OPEN_CATEGORY_MAX_HEIGHT_M } from '../records';
import type { Drone, FlightArea, FlightCategory } from '../records';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time';

const QUARTER_HOUR_MS = 15 * MS_PER_MINUTE;
const PREPARATION_MS = 10 * MS_PER_MINUTE;
/** About half an hour after sunrise or before sunset. */
const MIN_SUN_ALTITUDE_DEG = 5;
const MAX_SEARCH_HOURS = 24;

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

/** The next quarter hour or, when it is dark or nearly so, the next whole hour of daylight. */
export function getDefaultStart(nowMs: number, area: FlightArea): string {
  const [longitude, latitude] = getAreaCenter(area);
  const soonestMs = roundUp(nowMs + PREPARATION_MS, QUARTER_HOUR_MS);
  const wholeHoursMs = Array.from(
    { length: MAX_SEARCH_HOURS },
    (_, index) => roundUp(soonestMs, MS_PER_HOUR) + index * MS_PER_HOUR,
  );
  const daylightMs = [soonestMs, ...wholeHoursMs].find(
    timeMs => getPosition(new Date(timeMs), latitude, longitude).altitude >= MIN_SUN_ALTITUDE_DEG,
  );
  return new Date(daylightMs ?? soonestMs).toISOString();
}

export function getMaxHeightM(category: FlightCategory): number {
  return category === 'specific' ? MAX_HEIGHT_M : OPEN_CATEGORY_MAX_HEIGHT_M;
}

/** The least demanding category that the drone may fly. */
export function getDefaultCategory(drone: Drone | undefined): FlightCategory {
  if (!drone || canClassFlyCategory(drone, 'open-A1')) return 'open-A1';
  return canClassFlyCategory(drone, 'open-A3') ? 'open-A3' : 'specific';
}
