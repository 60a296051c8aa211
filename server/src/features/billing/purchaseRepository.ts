import type { StoreId } from '@vencejo/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { purchases } from '../../db/schema/billing';
import type { PurchaseRow } from '../../db/schema/billing';

/** Serialises writes to `purchases`. An account lock is not enough: two accounts can claim one row. */
export async function lockPurchases(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('purchases'))`);
}

export async function findPurchase(
  transaction: Transaction,
  store: StoreId,
  purchaseId: string,
): Promise<PurchaseRow | undefined> {
  const [row] = await transaction
    .select()
    .from(purchases)
    .where(and(eq(purchases.store, store), eq(purchases.purchaseId, purchaseId)));
  return row;
}

export async function savePurchase(transaction: Transaction, row: PurchaseRow): Promise<void> {
  await transaction
    .insert(purchases)
    .values(row)
    .onConflictDoUpdate({ target: [purchases.store, purchases.purchaseId], set: row });
}
