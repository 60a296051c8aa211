import { useQueryClient } from '@tanstack/react-query';
import { checkAirspace, compareHits, getSiteTimeZone, isAreaCovered } from '@vencejo/core';
import type { AirspacePlan, Flight, HitChanges } from '@vencejo/core';
import { useCallback, useMemo } from 'react';
import { useNow } from '../../../hooks';
import { createAirspaceResult, fillFromStoredResult } from '../airspaceResult';
import type { AirspaceResult, FlightAirspaceFields } from '../airspaceResult';
import { useAreaZones } from './useAreaZones';
import { SITE_QUERY_KEY, useSite } from './useSite';
import type { StoredSite } from './useSite';

const NO_CHANGES: HitChanges = { added: [], removed: [], updated: [] };

export interface AirspaceCheckPlan extends Omit<AirspacePlan, 'ground'> {
  /** The saved flight, if any. Its site is reused while `area` equals its geometry. */
  stored?: StoredSite | null;
}

/** Checks a plan as it changes. `plan` need not be memoised, but `plan.area` should be. */
export function useAirspaceCheck(plan: AirspaceCheckPlan): AirspaceResult;
export function useAirspaceCheck(plan: AirspaceCheckPlan | null): AirspaceResult | null;
export function useAirspaceCheck(plan: AirspaceCheckPlan | null): AirspaceResult | null {
  const { area, maxHeightM = 0, start = '', durationMin = 0, stored } = plan ?? {};
  const client = useQueryClient();
  const nowMs = useNow();
  const {
    index,
    layers,
    isUnconfirmed,
    refreshTiles,
    isLoading: areZonesLoading,
  } = useAreaZones(area);
  const { site, isLoading: isSiteLoading } = useSite(area, stored);
  const isLoading = areZonesLoading || isSiteLoading;
  const covered = useMemo(() => area !== undefined && isAreaCovered(area), [area]);
  const refresh = useCallback(
    () =>
      Promise.all([
        refreshTiles(),
        client.invalidateQueries({ queryKey: [SITE_QUERY_KEY], stale: true }),
      ]),
    [client, refreshTiles],
  );

  return useMemo(() => {
    if (!area) return null;
    const ground = site?.ground ?? null;
    const { hits } = checkAirspace(index, { area, maxHeightM, start, durationMin, ground });
    const timeZone = getSiteTimeZone(area);
    return createAirspaceResult(
      {
        hits,
        layers,
        covered,
        site,
        maxHeightM,
        timeZone,
        isLoading,
        isStale: isUnconfirmed,
        refresh,
      },
      nowMs,
    );
  }, [
    area,
    maxHeightM,
    start,
    durationMin,
    index,
    layers,
    covered,
    site,
    isLoading,
    isUnconfirmed,
    refresh,
    nowMs,
  ]);
}

export interface FlightAirspaceResult extends AirspaceResult {
  /** Since the flight's stored check. */
  changes: HitChanges;
}

type PlannedFlight = FlightAirspaceFields &
  Pick<Flight, 'geometry' | 'maxHeightM' | 'plannedStart' | 'durationMin'>;

/** Checks a saved flight again. It saves nothing: store `flightFields` to accept the changes. */
export function useFlightAirspace(flight: PlannedFlight): FlightAirspaceResult {
  const { geometry, maxHeightM, plannedStart, durationMin, zoneHits, airspaceSnapshot, site } =
    flight;
  const current = useAirspaceCheck({
    area: geometry,
    maxHeightM,
    start: plannedStart,
    durationMin,
    stored: flight,
  });
  return useMemo(() => {
    const result = fillFromStoredResult(current, { zoneHits, airspaceSnapshot, site });
    const isComparable = airspaceSnapshot !== null && !result.isLoading;
    return {
      ...result,
      changes: isComparable ? compareHits(zoneHits, result.hits, result.layers) : NO_CHANGES,
    };
  }, [current, zoneHits, airspaceSnapshot, site]);
}
