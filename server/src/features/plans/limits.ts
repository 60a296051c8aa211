import { findLimitViolation, getUsageMonth, PLAN_LIMIT_CODE, PLAN_LIMITS } from '@vencejo/core';
import type { LimitId, User } from '@vencejo/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { usageClaims } from '../../db/schema/usage';
import { createPlaceholders, defineStatement } from '../../db/statement';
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

const selectClaim = defineStatement('select_claim', db =>
  db
    .select()
    .from(usageClaims)
    .where(
      and(
        eq(usageClaims.userId, sql.placeholder('userId')),
        eq(usageClaims.limitId, sql.placeholder('limitId')),
        eq(usageClaims.subjectId, sql.placeholder('subjectId')),
      ),
    ),
);

const insertClaim = defineStatement('insert_claim', db =>
  db.insert(usageClaims).values(createPlaceholders(['userId', 'limitId', 'subjectId', 'month'])),
);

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
  const claim = { userId: user.id, limitId, subjectId };
  if ((await selectClaim(transaction, claim)).length > 0) return;
  await enforceLimit(account, limitId);
  await insertClaim(transaction, { ...claim, month: getUsageMonth(now.getTime()).month });
}
