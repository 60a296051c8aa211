import { PAID_PLAN_IDS } from '@vencejo/core';
import type { PaidPlanId, StoreId } from '@vencejo/core';

/** The iOS bundle id and the Android package name. */
export const APP_ID = 'es.vencejo.app';

/** A subscription as its store reports it at the time of the call. */
export interface StoreSubscription {
  /** The App Store's original transaction id, or Google Play's purchase token. */
  purchaseId: string;
  plan: PaidPlanId;
  /** Only `active` grants the plan. An `inactive` subscription can become active again. */
  state: 'active' | 'pending' | 'inactive';
  expiresAt: Date | null;
  /** The user id that the app passed to the store with the purchase. */
  accountId: string | null;
  isSandbox: boolean;
  /** The earlier purchase that this one supersedes after a plan change. */
  replacedPurchaseId: string | null;
  /** Present while the store awaits confirmation that the plan was granted. */
  acknowledgePurchase?(): Promise<void>;
}

export type PurchaseReference = Pick<StoreSubscription, 'purchaseId' | 'isSandbox'>;

export class InvalidReceiptError extends Error {}

/**
 * Both methods resolve to null for a purchase that ended so long ago that the store has dropped it.
 * A rejection other than `InvalidReceiptError` says nothing about the purchase.
 */
export interface StoreVerifier {
  verifyReceipt(receipt: string, now: Date): Promise<StoreSubscription | null>;
  readSubscription(purchase: PurchaseReference, now: Date): Promise<StoreSubscription | null>;
}

export type StoreVerifiers = Partial<Record<StoreId, StoreVerifier>>;

export function getProductPlan(productId: string): PaidPlanId {
  const plan = PAID_PLAN_IDS.find(candidate => productId === `${APP_ID}.${candidate}.monthly`);
  if (!plan) throw new InvalidReceiptError(`Unknown productId ${productId}`);
  return plan;
}
