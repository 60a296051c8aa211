import { MAX_FILE_BYTES } from '../records/fileRef';
import type { PlanId } from '../records/user';
import { PLAN_LIMITS } from './planLimits';
import type { LimitId } from './planLimits';

export interface Allowance {
  limit: LimitId;
  used: number;
  /** Null when unlimited. */
  max: number | null;
  /** Infinity when unlimited. Zero, not negative, when a downgrade leaves `used` above `max`. */
  remaining: number;
  level: 'available' | 'low' | 'exhausted';
}

/** The remaining amount at or below which the pilot is warned. */
const LOW_THRESHOLDS: Record<LimitId, number> = {
  drones: 1,
  flights: 3,
  reports: 1,
  questions: 5,
  storage: MAX_FILE_BYTES,
  seats: 1,
};

function getAllowanceLevel(limit: LimitId, remaining: number): Allowance['level'] {
  if (remaining === 0) return 'exhausted';
  return remaining <= LOW_THRESHOLDS[limit] ? 'low' : 'available';
}

export function computeAllowance(plan: PlanId, limit: LimitId, used: number): Allowance {
  const max = PLAN_LIMITS[plan][limit];
  const remaining = Math.max(0, (max ?? Infinity) - used);
  return { limit, used, max, remaining, level: getAllowanceLevel(limit, remaining) };
}
