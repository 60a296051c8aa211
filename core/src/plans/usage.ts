import moment from 'moment-timezone';
import { z } from 'zod';
import type { PlanId } from '../records/user';
import { MADRID_TIME_ZONE } from '../time';
import { LIMIT_IDS, MONTHLY_LIMIT_IDS, PLAN_LIMITS } from './planLimits';
import type { LimitId } from './planLimits';

export const usageSchema = z.object({
  used: z.record(z.enum(LIMIT_IDS), z.number()),
  /** The instant at which the monthly counts return to zero. */
  resetsAt: z.string(),
});
export type Usage = z.output<typeof usageSchema>;

/** The details of a `plan_limit` error or sync refusal. */
export const limitViolationSchema = z.object({
  limit: z.enum(LIMIT_IDS),
  max: z.number(),
  used: z.number(),
  resetsAt: z.string().nullable(),
});
export type LimitViolation = z.output<typeof limitViolationSchema>;

export const PLAN_LIMIT_CODE = 'plan_limit';

/** Time zone arithmetic is slow, and nearly every call falls in the same month as the last. */
let lastMonth = { startMs: 0, endMs: 0, month: '' };

/** The calendar month in Europe/Madrid that contains `nowMs`. */
export function getUsageMonth(nowMs: number): { month: string; resetsAt: string } {
  if (nowMs < lastMonth.startMs || nowMs >= lastMonth.endMs) {
    const start = moment.tz(nowMs, MADRID_TIME_ZONE).startOf('month');
    const end = start.clone().add(1, 'month');
    lastMonth = { startMs: start.valueOf(), endMs: end.valueOf(), month: start.format('YYYY-MM') };
  }
  return { month: lastMonth.month, resetsAt: new Date(lastMonth.endMs).toISOString() };
}

/** `usage` as it stands at `nowMs`: its monthly counts are zero once its month has ended. */
export function rollOverUsage(usage: Usage, nowMs: number): Usage {
  if (nowMs < Date.parse(usage.resetsAt)) return usage;
  const used = { ...usage.used };
  for (const limit of MONTHLY_LIMIT_IDS) used[limit] = 0;
  return { used, resetsAt: getUsageMonth(nowMs).resetsAt };
}

/** Returns null when the plan has room for `amount` more. */
export function findLimitViolation(
  plan: PlanId,
  request: { limit: LimitId; used: number; amount: number; nowMs: number },
): LimitViolation | null {
  const { limit, used, amount, nowMs } = request;
  const max = PLAN_LIMITS[plan][limit];
  if (max === null || used + amount <= max) return null;
  const resetsAt = MONTHLY_LIMIT_IDS.includes(limit) ? getUsageMonth(nowMs).resetsAt : null;
  return { limit, max, used, resetsAt };
}
