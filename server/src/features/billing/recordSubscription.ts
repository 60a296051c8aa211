import { idSchema, MS_PER_DAY, MS_PER_HOUR } from '@vencejo/core';
import type { StoreId } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/client';
import type { PurchaseRow } from '../../db/schema/billing';
import { users } from '../../db/schema/users';
import { runTransaction } from '../../db/transaction';
import { HttpError } from '../../http/errors';
import type { StoreSubscription } from '../../providers/stores';
import { loadUser } from '../account/loadUser';
import { findPurchase, lockPurchases, savePurchase } from './purchaseRepository';
import { recomputePlan } from './recomputePlan';

interface StoreReading {
  store: StoreId;
  subscription: StoreSubscription;
  checkedAt: Date;
  /** The account that presented the receipt. Absent for a periodic read. */
  callerId?: string;
}

/** The longest that a refund or a recovered payment goes unnoticed. */
const CHECK_INTERVAL_MS = 6 * MS_PER_HOUR;
/** Covers the stores' payment retries (60 days) and Google Play's longest pause (three months). */
const RECOVERY_WINDOW_MS = 100 * MS_PER_DAY;

function getNextCheckTime({ state, expiresAt }: StoreSubscription, checkedAt: Date): Date | null {
  if (state === 'pending') return checkedAt;
  const routineCheckAt = new Date(checkedAt.getTime() + CHECK_INTERVAL_MS);
  if (state === 'active')
    return expiresAt && expiresAt < routineCheckAt ? expiresAt : routineCheckAt;
  const canRecover = expiresAt && checkedAt.getTime() - expiresAt.getTime() < RECOVERY_WINDOW_MS;
  return canRecover ? routineCheckAt : null;
}

/** Undefined for a purchase made outside the app, or by an account that has since been deleted. */
async function findBuyerId(
  transaction: Transaction,
  { accountId }: StoreSubscription,
): Promise<string | undefined> {
  const userId = idSchema.safeParse(accountId).data;
  if (!userId) return undefined;
  const [user] = await transaction.select({ id: users.id }).from(users).where(eq(users.id, userId));
  return user?.id;
}

/** Returns the id of the account that held the replaced purchase. */
async function markPurchaseReplaced(
  transaction: Transaction,
  purchaseId: string,
  successor: PurchaseRow,
): Promise<string> {
  const row = (await findPurchase(transaction, successor.store, purchaseId)) ?? {
    ...successor,
    purchaseId,
  };
  await savePurchase(transaction, { ...row, state: 'replaced', nextCheckAt: null });
  return row.userId;
}

/**
 * Stores what a store reported, updates the plan of each account concerned and returns the stored
 * state. A purchase belongs to the account that the store names, or else to the first to present it.
 */
export function recordSubscription(
  { db, settings }: AppContext,
  { store, subscription, checkedAt, callerId }: StoreReading,
): Promise<PurchaseRow['state']> {
  const { purchaseId, plan, state, isSandbox, replacedPurchaseId } = subscription;
  return runTransaction(db, async transaction => {
    await lockPurchases(transaction);
    const previous = await findPurchase(transaction, store, purchaseId);
    const userId = (await findBuyerId(transaction, subscription)) ?? previous?.userId ?? callerId;
    // The account was deleted during a periodic read.
    if (!userId) return 'inactive';
    if (callerId && callerId !== userId)
      throw new HttpError(409, 'purchase_in_use', 'The purchase belongs to another account');
    if (previous && (previous.state === 'replaced' || previous.checkedAt > checkedAt))
      return previous.state;

    const { email } = await loadUser(transaction, userId);
    if (isSandbox && state !== 'inactive' && !settings.STORE_TESTER_EMAILS.includes(email))
      throw new HttpError(
        403,
        'sandbox_purchase',
        'Sandbox purchases are for tester accounts only',
      );

    const nextCheckAt = getNextCheckTime(subscription, checkedAt);
    const row = { store, purchaseId, userId, plan, state, isSandbox, checkedAt, nextCheckAt };
    await savePurchase(transaction, row);
    const affectedUserIds = new Set([userId, previous?.userId ?? userId]);
    if (state === 'active' && replacedPurchaseId)
      affectedUserIds.add(await markPurchaseReplaced(transaction, replacedPurchaseId, row));
    for (const id of affectedUserIds) await recomputePlan(transaction, id, checkedAt);
    return state;
  });
}
