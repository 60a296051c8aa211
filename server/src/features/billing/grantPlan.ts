import type { PlanId, User } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { planGrants } from '../../db/schema/billing';
import { users } from '../../db/schema/users';
import { runTransaction } from '../../db/transaction';
import { loadUser } from '../account/loadUser';
import { recomputePlan } from './recomputePlan';

/** Replaces the operator's grant to an account. A purchase or a team can still give a higher plan. */
export function grantPlan(db: Database, email: string, plan: PlanId, now: Date): Promise<User> {
  return runTransaction(db, async transaction => {
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.email, email));
    if (!user) throw new Error(`No account has the address ${email}; its owner must sign in first`);
    await transaction
      .insert(planGrants)
      .values({ userId: user.id, plan })
      .onConflictDoUpdate({ target: planGrants.userId, set: { plan } });
    await recomputePlan(transaction, user.id, now);
    return loadUser(transaction, user.id);
  });
}
