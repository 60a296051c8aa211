import { MS_PER_DAY, MS_PER_MINUTE } from '@vencejo/core';
import type { Flight, FlightArea } from '@vencejo/core';
import type { AirspaceCache } from './AirspaceCache';
import { listAreaTiles } from './tiles';
import type { Tile } from './tiles';

const IMMINENT_WINDOW_MS = 2 * MS_PER_DAY;
const IMMINENT_MAX_AGE_MS = 10 * MS_PER_MINUTE;
const DISTANT_MAX_AGE_MS = MS_PER_DAY;
/** A flight that has slipped by this much may still be flown. */
const OVERDUE_GRACE_MS = 7 * MS_PER_DAY;

interface FlightTile {
  tile: Tile;
  maxAgeMs: number;
}

type ScheduledFlight = Pick<Flight, 'status' | 'plannedStart' | 'geometry' | 'site'>;

/** Every edit of any flight lists the cells of all upcoming ones again. */
const tilesByArea = new WeakMap<FlightArea, Tile[]>();

function getAreaTiles(area: FlightArea): Tile[] {
  const tiles = tilesByArea.get(area) ?? listAreaTiles(area);
  tilesByArea.set(area, tiles);
  return tiles;
}

function needsAirspace({ status, plannedStart }: ScheduledFlight, nowMs: number): boolean {
  if (status === 'completed' || status === 'cancelled') return false;
  return status === 'in_progress' || Date.parse(plannedStart) > nowMs - OVERDUE_GRACE_MS;
}

/** The flights still to be flown, soonest first. */
export function selectUpcomingFlights(
  flights: readonly ScheduledFlight[],
  nowMs: number,
): ScheduledFlight[] {
  return flights
    .filter(flight => needsAirspace(flight, nowMs))
    .sort((first, second) => Date.parse(first.plannedStart) - Date.parse(second.plannedStart));
}

/** Each cell once, with the maximum age that its soonest flight allows. */
export function listFlightTiles(upcomingFlights: ScheduledFlight[], nowMs: number): FlightTile[] {
  const tilesByKey = new Map<string, FlightTile>();
  for (const { plannedStart, geometry } of upcomingFlights) {
    const isImminent = Date.parse(plannedStart) < nowMs + IMMINENT_WINDOW_MS;
    const maxAgeMs = isImminent ? IMMINENT_MAX_AGE_MS : DISTANT_MAX_AGE_MS;
    for (const tile of getAreaTiles(geometry))
      if (!tilesByKey.has(tile.key)) tilesByKey.set(tile.key, { tile, maxAgeMs });
  }
  return [...tilesByKey.values()];
}

/**
 * Sends one request at a time, which leaves the connection to the screen in use. Failures are
 * ignored: the next pass retries, and a check reports whatever is missing.
 */
export async function prefetchFlights(
  cache: AirspaceCache,
  upcomingFlights: ScheduledFlight[],
  signal: AbortSignal,
): Promise<void> {
  const areasWithoutGround = upcomingFlights.flatMap(({ site, geometry }) =>
    site?.ground ? [] : geometry,
  );
  await cache.sites.prefetchSites(areasWithoutGround, signal).catch(() => undefined);
  for (const { tile, maxAgeMs } of listFlightTiles(upcomingFlights, Date.now())) {
    if (signal.aborted) return;
    await cache.prefetchTile(tile, maxAgeMs, signal).catch(() => undefined);
  }
}
