import { lte } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { purchases } from '../../db/schema/billing';
import type { PurchaseRow } from '../../db/schema/billing';
import { runTransaction } from '../../db/transaction';
import type { StoreVerifiers } from '../../providers/stores';
import { lockPurchases, savePurchase } from './purchaseRepository';
import { recomputePlan } from './recomputePlan';
import { recordSubscription } from './recordSubscription';

function deactivatePurchase({ db }: AppContext, row: PurchaseRow, checkedAt: Date): Promise<void> {
  return runTransaction(db, async transaction => {
    await lockPurchases(transaction);
    await savePurchase(transaction, { ...row, state: 'inactive', checkedAt, nextCheckAt: null });
    await recomputePlan(transaction, row.userId, checkedAt);
  });
}

async function refreshPurchase(
  context: AppContext,
  verifiers: StoreVerifiers,
  row: PurchaseRow,
): Promise<void> {
  const { store } = row;
  const verifier = verifiers[store];
  if (!verifier) throw new Error(`Store ${store} is not configured`);
  const checkedAt = context.getNow();
  const subscription = await verifier.readSubscription(row, checkedAt);
  if (!subscription) return deactivatePurchase(context, row, checkedAt);
  const state = await recordSubscription(context, { store, subscription, checkedAt });
  if (state === 'active') await subscription.acknowledgePurchase?.();
}

/** Reads each due purchase again. A failed read changes nothing, so the purchase stays due. */
export async function refreshPurchases(
  context: AppContext,
  verifiers: StoreVerifiers,
  signal: AbortSignal,
): Promise<void> {
  const { db, logger, getNow } = context;
  const dueRows = await db.select().from(purchases).where(lte(purchases.nextCheckAt, getNow()));
  for (const row of dueRows) {
    signal.throwIfAborted();
    await refreshPurchase(context, verifiers, row).catch((error: unknown) =>
      logger.error({ err: error, store: row.store }, 'Purchase refresh failed'),
    );
  }
}
