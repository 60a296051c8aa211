import {
  ageLayerStates,
  airspaceVerdict,
  compareHits,
  getSiteTimeZone,
  isApplyingHit,
  isAreaCovered,
  LAYER_IDS,
  listLayerGaps,
  sortHits,
  toStoredHits,
} from '@vencejo/core';
import type { AirspaceVerdict, Flight, LayerStates, Site, Verdict, ZoneHit } from '@vencejo/core';

export type FlightAirspaceFields = Pick<Flight, 'zoneHits' | 'airspaceSnapshot' | 'site'>;

export interface AirspaceFindings {
  hits: ZoneHit[];
  layers: LayerStates;
  covered: boolean;
  site: Site | null;
  maxHeightM: number;
  timeZone: string;
  /** Zones or the site are still awaited. The verdict is never a clear one meanwhile. */
  isLoading: boolean;
  /** Some data is too old, or could not be revalidated. Only the former changes the verdict. */
  isStale: boolean;
  /** Absent from a stored result. */
  refresh?(): Promise<unknown>;
}

export interface AirspaceResult extends AirspaceFindings, AirspaceVerdict {
  /** The timestamp to show beside the verdict. */
  updatedAt: string | null;
  /** For an incomplete check: the last complete verdict and its date. */
  lastResult: { verdict: Verdict; checkedAt: string } | null;
  flightFields: FlightAirspaceFields;
}

/** The oldest layer that is too old; otherwise the latest refresh, normally the NOTAMs'. */
export function getDataTimestamp(layers: LayerStates): string | null {
  const listTimestamps = (status: string): string[] =>
    Object.values(layers)
      .flatMap(state => (state.status === status && state.updatedAt ? [state.updatedAt] : []))
      .sort();
  return listTimestamps('stale')[0] ?? listTimestamps('fresh').at(-1) ?? null;
}

export function hasTooOldLayer(layers: LayerStates): boolean {
  return Object.values(layers).some(state => state.status === 'stale');
}

/** The verdict that the data gave before it became too old. */
function findExpiredResult({
  hits,
  layers,
  covered,
}: AirspaceFindings): AirspaceResult['lastResult'] {
  const checkedAt = getDataTimestamp(layers);
  const formerLayers: LayerStates = {};
  for (const layer of LAYER_IDS) {
    const state = layers[layer];
    if (!state || state.status === 'unavailable') return null;
    formerLayers[layer] = { ...state, status: 'fresh' };
  }
  if (!checkedAt || !hasTooOldLayer(layers)) return null;
  return { verdict: airspaceVerdict({ hits }, formerLayers, covered).verdict, checkedAt };
}

export function createAirspaceResult(findings: AirspaceFindings, nowMs: number): AirspaceResult {
  const { hits, covered, site, isLoading } = findings;
  const layers = ageLayerStates(findings.layers, nowMs);
  const usableLayers = isLoading ? {} : layers;
  const { verdict, freeHeightM, isUncertain } = airspaceVerdict({ hits }, usableLayers, covered);
  const checkedAt = new Date(nowMs).toISOString();
  return {
    ...findings,
    layers,
    verdict,
    freeHeightM,
    isUncertain,
    isStale: findings.isStale || hasTooOldLayer(layers),
    updatedAt: getDataTimestamp(layers),
    lastResult: findExpiredResult({ ...findings, layers: usableLayers }),
    flightFields: {
      zoneHits: toStoredHits(hits),
      airspaceSnapshot: { verdict, freeHeightM, covered, layers: usableLayers, checkedAt },
      site,
    },
  };
}

type CheckedFlight = FlightAirspaceFields & Pick<Flight, 'geometry' | 'maxHeightM'>;

/** The result as it was when the flight was last saved: a record, not a current check. */
export function getStoredAirspace(flight: CheckedFlight): AirspaceResult {
  const { zoneHits, airspaceSnapshot, site, geometry, maxHeightM } = flight;
  const layers = airspaceSnapshot?.layers ?? {};
  const covered = airspaceSnapshot?.covered ?? isAreaCovered(geometry);
  return {
    ...airspaceVerdict({ hits: zoneHits }, layers, covered),
    hits: zoneHits,
    layers,
    covered,
    site,
    maxHeightM,
    timeZone: getSiteTimeZone(geometry),
    isLoading: false,
    isStale: hasTooOldLayer(layers),
    updatedAt: getDataTimestamp(layers),
    lastResult: null,
    flightFields: { zoneHits, airspaceSnapshot, site },
  };
}

/** Adds the stored hits of the layers that are missing or too old. */
function addUnconfirmedHits(
  result: AirspaceResult,
  { zoneHits, airspaceSnapshot }: FlightAirspaceFields,
): AirspaceResult {
  const gaps = listLayerGaps(result.layers);
  const currentIds = new Set(result.hits.map(hit => hit.zoneId));
  // Hits without a snapshot may be from another height or time, so `above` and `inactive` are void.
  const unconfirmedHits = (airspaceSnapshot ? zoneHits : zoneHits.filter(isApplyingHit)).filter(
    hit => gaps.includes(hit.layer) && !currentIds.has(hit.zoneId),
  );
  if (unconfirmedHits.length === 0) return result;

  const hits = sortHits([...result.hits, ...unconfirmedHits]);
  return {
    ...createAirspaceResult({ ...result, hits, isStale: !result.isLoading }, Date.now()),
    updatedAt: getDataTimestamp(airspaceSnapshot?.layers ?? {}) ?? result.updatedAt,
  };
}

/** Fills the gaps of an incomplete check from what the flight has stored. */
export function fillFromStoredResult(
  result: AirspaceResult,
  stored: FlightAirspaceFields,
): AirspaceResult {
  if (listLayerGaps(result.layers).length === 0 && !result.isLoading) return result;
  const filled = addUnconfirmedHits(result, stored);
  const { zoneHits, airspaceSnapshot } = stored;
  if (!airspaceSnapshot || listLayerGaps(airspaceSnapshot.layers).length > 0) return filled;

  // A complete stored check is only replaced by an incomplete one that found something new.
  if (compareHits(zoneHits, filled.hits, filled.layers).added.length > 0) return filled;
  return {
    ...filled,
    lastResult: filled.lastResult ?? airspaceSnapshot,
    flightFields: { zoneHits, airspaceSnapshot, site: filled.site },
  };
}
