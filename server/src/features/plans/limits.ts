import { findLimitViolation, getUsageMonth, PLAN_LIMIT_CODE, PLAN_LIMITS } from '@vencejo/core';
import type { LimitId } from '@vencejo/core';
import { usageClaims } from '../../db/schema/usage';
import { createPlaceholders, defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';
import type { LockedAccount } from '../account/lockAccount';
import { loadUsage } from './usage';

const LIMIT_STATUSES: Record<LimitId, number> = {
  drones: 402,
  flights: 402,
  reports: 402,
  questions: 402,
  storage: 413,
  seats: 403,
};

const insertClaim = defineStatement('insert_claim', db =>
  db
    .insert(usageClaims)
    .values(createPlaceholders(['userId', 'limitId', 'subjectId', 'month']))
    .onConflictDoNothing(),
);

async function findLimitError(
  { transaction, user, now }: LockedAccount,
  limit: LimitId,
  amount: number,
): Promise<HttpError | null> {
  if (PLAN_LIMITS[user.plan][limit] === null) return null;
  const usage = await loadUsage(transaction, user, now);
  const violation = findLimitViolation(user.plan, {
    limit,
    used: usage.used[limit],
    amount,
    nowMs: now.getTime(),
  });
  if (!violation) return null;
  const message = `The ${user.plan} plan limits ${limit} to ${violation.max}; ${violation.used} used`;
  return new HttpError(LIMIT_STATUSES[limit], PLAN_LIMIT_CODE, message, violation);
}

/** Throws a `plan_limit` error unless the user's plan has room for `amount` more. */
export async function enforceLimit(
  account: LockedAccount,
  limit: LimitId,
  amount = 1,
): Promise<void> {
  const error = await findLimitError(account, limit, amount);
  if (error) throw error;
}

/**
 * Counts `subjectId` against a monthly limit. A subject that was already counted is free. A refused
 * claim is undone by the rollback that its `plan_limit` error causes.
 */
export async function claimMonthlyUsage(
  account: LockedAccount,
  limitId: LimitId,
  subjectId: string,
): Promise<void> {
  const { transaction, user, now } = account;
  const { month } = getUsageMonth(now.getTime());
  const [errorBeforeClaim, { rowCount }] = await Promise.all([
    findLimitError(account, limitId, 1),
    insertClaim(transaction, { userId: user.id, limitId, subjectId, month }),
  ]);
  if (errorBeforeClaim && rowCount === 1) throw errorBeforeClaim;
}
