import { PLAN_IDS } from '@vencejo/core';
import { and, eq, ne } from 'drizzle-orm';
import { planGrants, purchases } from '../../db/schema/billing';
import { users } from '../../db/schema/users';
import type { Transaction } from '../../db/client';
import { lockAccount } from '../account/lockAccount';
import { applyTeamPlanChange } from '../team/planChange';

/** The only writer of `users.plan`: the highest plan among the user's grant and active purchases. */
export async function recomputePlan(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const user = await lockAccount(transaction, userId);
  const entitlements = await transaction
    .select({ plan: planGrants.plan })
    .from(planGrants)
    .where(eq(planGrants.userId, userId))
    .union(
      transaction
        .select({ plan: purchases.plan })
        .from(purchases)
        .where(and(eq(purchases.userId, userId), eq(purchases.state, 'active'))),
    );
  const plan = PLAN_IDS.findLast(id => entitlements.some(row => row.plan === id)) ?? 'free';
  const { rowCount } = await transaction
    .update(users)
    .set({ plan })
    .where(and(eq(users.id, userId), ne(users.plan, plan)));
  if (rowCount) await applyTeamPlanChange({ transaction, user, now }, plan);
}
