import { findLimitViolation, getUsageMonth, PLAN_LIMIT_CODE, PLAN_LIMITS } from '@vencejo/core';
import type { LimitId, User } from '@vencejo/core';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { usageClaims } from '../../db/schema/usage';
import { HttpError } from '../../http/errors';
import { loadUsage } from './usage';

/** A transaction that holds `lockAccount` for `user`. */
export interface LockedAccount {
  transaction: Transaction;
  user: User;
  now: Date;
}

const LIMIT_STATUSES: Record<LimitId, number> = {
  drones: 402,
  flights: 402,
  reports: 402,
  questions: 402,
  storage: 413,
  seats: 403,
};

/** Throws a `plan_limit` error unless the user's plan has room for `amount` more. */
export async function enforceLimit(
  { transaction, user, now }: LockedAccount,
  limit: LimitId,
  amount = 1,
): Promise<void> {
  if (PLAN_LIMITS[user.plan][limit] === null) return;
  const usage = await loadUsage(transaction, user, now);
  const violation = findLimitViolation(user.plan, {
    limit,
    used: usage.used[limit],
    amount,
    nowMs: now.getTime(),
  });
  if (!violation) return;
  const message = `The ${user.plan} plan limits ${limit} to ${violation.max}; ${violation.used} used`;
  throw new HttpError(LIMIT_STATUSES[limit], PLAN_LIMIT_CODE, message, violation);
}

/** Counts `subjectId` against a monthly limit. A subject that was already counted is free. */
export async function claimMonthlyUsage(
  account: LockedAccount,
  limitId: LimitId,
  subjectId: string,
): Promise<void> {
  const { transaction, user, now } = account;
  const claimCount = await transaction.$count(
    usageClaims,
    and(
      eq(usageClaims.userId, user.id),
      eq(usageClaims.limitId, limitId),
      eq(usageClaims.subjectId, subjectId),
    ),
  );
  if (claimCount > 0) return;
  await enforceLimit(account, limitId);
  const { month } = getUsageMonth(now.getTime());
  await transaction.insert(usageClaims).values({ userId: user.id, limitId, subjectId, month });
}
