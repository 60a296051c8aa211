import { BYTES_PER_MB } from '../records/fileRef';
import { PLAN_IDS } from '../records/user';
import type { PlanId } from '../records/user';

export const PAID_PLAN_IDS = ['pro', 'business'] as const satisfies PlanId[];
export type PaidPlanId = (typeof PAID_PLAN_IDS)[number];

export const LIMIT_IDS = ['drones', 'flights', 'reports', 'questions', 'storage', 'seats'] as const;
export type LimitId = (typeof LIMIT_IDS)[number];

/** Limits that reset at the start of each calendar month in Europe/Madrid. */
export const MONTHLY_LIMIT_IDS: readonly LimitId[] = ['flights', 'reports', 'questions'];

const BYTES_PER_GB = 1024 * BYTES_PER_MB;

export const TEAM_SEAT_COUNT = 10;

/** `null` is unlimited. `storage` is in bytes. A plan with no seats has no team features. */
export const PLAN_LIMITS: Record<PlanId, Record<LimitId, number | null>> = {
  free: { drones: 2, flights: 10, reports: 1, questions: 20, storage: 50 * BYTES_PER_MB, seats: 0 },
  pro: {
    drones: null,
    flights: null,
    reports: null,
    questions: 300,
    storage: 2 * BYTES_PER_GB,
    seats: 0,
  },
  business: {
    drones: null,
    flights: null,
    reports: null,
    questions: 300,
    storage: 10 * BYTES_PER_GB,
    seats: TEAM_SEAT_COUNT,
  },
};

export function isWithinLimit(plan: PlanId, limit: LimitId, total: number): boolean {
  return total <= (PLAN_LIMITS[plan][limit] ?? Infinity);
}

export function isHigherPlan(plan: PlanId, otherPlan: PlanId): boolean {
  return PLAN_IDS.indexOf(plan) > PLAN_IDS.indexOf(otherPlan);
}

/** The plans above `plan`, cheapest first. */
export function listUpgradePlans(plan: PlanId): PaidPlanId[] {
  return PAID_PLAN_IDS.filter(candidate => isHigherPlan(candidate, plan));
}
