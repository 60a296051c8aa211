import { APPLICABILITIES } from '../records/zoneHit';
import type { ZoneHit } from '../records/zoneHit';
import { LAYER_IDS, VERDICTS } from './zone';
import type { Verdict, ZoneType } from './zone';

/** The verdict that a zone of each type leads to when it applies. */
export const ZONE_TYPE_VERDICTS: Record<ZoneType, Verdict> = {
  prohibited: 'prohibited',
  restricted: 'permission_needed',
  danger: 'permission_needed',
  segregated: 'permission_needed',
  unknown: 'permission_needed',
  controlled: 'permission_needed',
  aerodrome: 'permission_needed',
  heliport: 'permission_needed',
  notamRestriction: 'permission_needed',
  infrastructure: 'permission_needed',
  modelField: 'conditions_apply',
  notamWarning: 'conditions_apply',
  nature: 'conditions_apply',
  photography: 'conditions_apply',
};

/** `maybe` counts as `yes`. */
export function isApplyingHit({ applies }: Pick<ZoneHit, 'applies'>): boolean {
  return applies === 'yes' || applies === 'maybe';
}

/** Whether entering such a zone is prohibited or needs permission. */
export function isBlockingZoneType(type: ZoneType): boolean {
  return ZONE_TYPE_VERDICTS[type] !== 'conditions_apply';
}

export function isBlockingHit(hit: Pick<ZoneHit, 'applies' | 'type'>): boolean {
  return isApplyingHit(hit) && isBlockingZoneType(hit.type);
}

function getSeverityRank(hit: ZoneHit): number {
  return VERDICTS.indexOf(ZONE_TYPE_VERDICTS[hit.type]);
}

/** Sorts by applicability, severity and floor. The order never depends on the input's order. */
export function sortHits(hits: readonly ZoneHit[]): ZoneHit[] {
  return [...hits].sort(
    (first, second) =>
      APPLICABILITIES.indexOf(first.applies) - APPLICABILITIES.indexOf(second.applies) ||
      getSeverityRank(first) - getSeverityRank(second) ||
      (first.clearHeightM ?? 0) - (second.clearHeightM ?? 0) ||
      LAYER_IDS.indexOf(first.layer) - LAYER_IDS.indexOf(second.layer) ||
      (first.zoneId < second.zoneId ? -1 : 1),
  );
}
