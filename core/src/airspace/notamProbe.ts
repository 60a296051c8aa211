import { getAreaCenter } from '../geometry';
import type { ZoneHit } from '../records/zoneHit';
import type { AirspacePlan } from './checkAirspace';
import { createActivityQuery } from './schedule/activity';

/**
 * Returns a test of whether a restricting NOTAM is or may be active, over the area and at the
 * flight's height, in an interval of epoch milliseconds. `hits` may come from a check of the same
 * area at any time, so trying other times needs no geometry.
 */
export function createNotamProbe(
  hits: readonly ZoneHit[],
  { area, maxHeightM }: Pick<AirspacePlan, 'area' | 'maxHeightM'>,
): (startMs: number, endMs: number) => boolean {
  const site = getAreaCenter(area);
  const queries = hits
    .filter(hit => hit.type === 'notamRestriction' && hit.applies !== 'nearby')
    .filter(hit => maxHeightM > (hit.clearHeightM ?? 0))
    .map(hit => createActivityQuery(hit, site));
  return (startMs, endMs) =>
    queries.some(getActivity => getActivity(startMs, endMs) !== 'inactive');
}
