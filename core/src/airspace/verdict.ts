import { OPEN_CATEGORY_MAX_HEIGHT_M } from '../records/flight';
import type { ZoneHit } from '../records/zoneHit';
import { isApplyingHit, isBlockingZoneType, ZONE_TYPE_VERDICTS } from './hits';
import { listLayerGaps } from './layerStates';
import { VERDICTS } from './zone';
import type { LayerStates, Verdict } from './zone';

export interface AirspaceVerdict {
  verdict: Verdict;
  /**
   * The greatest height, up to 120 m, at which nothing is prohibited or needs permission: 0 if
   * there is none, and null if it cannot be determined.
   */
  freeHeightM: number | null;
  /** Every zone behind the verdict is a `maybe`. */
  isUncertain: boolean;
}

function computeFreeHeightM(hits: readonly ZoneHit[]): number | null {
  const clearHeightsM = hits
    .filter(hit => isBlockingZoneType(hit.type) && (isApplyingHit(hit) || hit.applies === 'above'))
    .map(hit => hit.clearHeightM ?? null);
  const knownHeightsM = clearHeightsM.filter(heightM => heightM !== null);
  const freeHeightM = Math.min(OPEN_CATEGORY_MAX_HEIGHT_M, ...knownHeightsM);
  // An unknown floor cannot lower a result that is already 0.
  return freeHeightM === 0 || knownHeightsM.length === clearHeightsM.length ? freeHeightM : null;
}

/** The only source of a verdict. Cached `layers` must go through `ageLayerStates` first. */
export function airspaceVerdict(
  { hits }: { hits: readonly ZoneHit[] },
  layers: LayerStates,
  covered: boolean,
): AirspaceVerdict {
  const applyingHits = hits.filter(isApplyingHit);
  const isComplete = listLayerGaps(layers).length === 0;
  const candidates = new Set(applyingHits.map(hit => ZONE_TYPE_VERDICTS[hit.type]));
  if (!covered) candidates.add('not_covered');
  if (!isComplete) candidates.add('check_incomplete');

  const verdict =
    VERDICTS.find(candidate => candidates.has(candidate)) ?? 'no_published_restriction';
  const decidingHits = applyingHits.filter(hit => ZONE_TYPE_VERDICTS[hit.type] === verdict);
  return {
    verdict,
    freeHeightM: covered && isComplete ? computeFreeHeightM(hits) : null,
    isUncertain: decidingHits.length > 0 && decidingHits.every(hit => hit.applies === 'maybe'),
  };
}
