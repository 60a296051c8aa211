import type { Verdict } from '../airspace';
import { BRIEFING_LEVELS } from '../records';
import type { BriefingLevel } from '../records';

export const VERDICT_LEVELS: Record<Verdict, BriefingLevel> = {
  prohibited: 'high',
  permission_needed: 'high',
  not_covered: 'unknown',
  check_incomplete: 'unknown',
  conditions_apply: 'caution',
  no_published_restriction: 'clear',
};

/** A stable sort: items of one level keep their order. */
export function sortWorstFirst<Item extends { level: BriefingLevel }>(
  items: readonly Item[],
): Item[] {
  return BRIEFING_LEVELS.flatMap(level => items.filter(item => item.level === level));
}
