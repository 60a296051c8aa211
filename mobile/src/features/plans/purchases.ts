import { isHigherPlan, MS_PER_DAY } from '@vencejo/core';
import type { PaidPlanId, StoreReceipt } from '@vencejo/core';
import { Mutex } from 'async-mutex';
import { verifyReceipt } from '../../api/billing';
import { toApiError } from '../../api/errors';
import type { Billing, KeyValueStorage, PurchaseResult } from '../../device/types';
import type { ActiveAccount } from '../../session/SessionManager';
import { getAccountPath } from '../../store/accountStorage';
import { getCurrentPlan } from './localUsage';

export interface PurchaseScope extends Pick<ActiveAccount, 'api' | 'store' | 'sync'> {
  billing: Billing;
  storage: KeyValueStorage;
}

/** A restore of several receipts reports the first of these that occurred. */
const VERIFICATION_OUTCOMES = [
  'activated',
  'unconfirmed',
  'pending',
  'otherAccount',
  'sandbox',
  'expired',
  'invalid',
] as const;
type VerificationOutcome = (typeof VERIFICATION_OUTCOMES)[number];

export type PurchaseOutcome =
  VerificationOutcome | 'cancelled' | 'failed' | 'nothingToRestore' | 'restoreFailed';

/** Any other error leaves the receipt `unconfirmed`, to be sent again. */
const OUTCOMES_BY_ERROR_CODE: Record<string, VerificationOutcome> = {
  purchase_pending: 'pending',
  purchase_in_use: 'otherAccount',
  sandbox_purchase: 'sandbox',
  purchase_expired: 'expired',
  invalid_receipt: 'invalid',
};

/** A purchase that may have been paid and that the server has not yet accepted or refused. */
interface OpenPurchase {
  planId: PaidPlanId;
  startedAtMs: number;
  /** Null while the store's sheet is open, and so also if the app was killed meanwhile. */
  result: PurchaseResult | null;
}

/** How long the store is asked about a purchase that has produced no receipt. */
const PAYMENT_TIMEOUT_MS = 7 * MS_PER_DAY;

/** Closing the store's sheet refocuses the app, which must not resume the purchase in progress. */
const purchaseMutex = new Mutex();

function getStorageKey({ store }: PurchaseScope): string {
  return getAccountPath(store.userId, 'open-purchase');
}

async function loadOpenPurchase(scope: PurchaseScope): Promise<OpenPurchase | null> {
  const value = await scope.storage.getItem(getStorageKey(scope));
  return value ? (JSON.parse(value) as OpenPurchase) : null;
}

function saveOpenPurchase(scope: PurchaseScope, purchase: OpenPurchase | null): Promise<void> {
  const key = getStorageKey(scope);
  return purchase
    ? scope.storage.setItem(key, JSON.stringify(purchase))
    : scope.storage.removeItem(key);
}

async function submitReceipt(
  scope: PurchaseScope,
  receipt: StoreReceipt,
): Promise<VerificationOutcome> {
  try {
    const { user } = await verifyReceipt(scope.api, receipt);
    // The sync delivers the new plan and sends the changes that the old one held.
    await scope.sync.syncNow();
    return isHigherPlan(user.plan, getCurrentPlan(scope.store)) ? 'unconfirmed' : 'activated';
  } catch (error) {
    return OUTCOMES_BY_ERROR_CODE[toApiError(error).code] ?? 'unconfirmed';
  }
}

async function confirmOpenPurchase(
  scope: PurchaseScope,
  receipt: StoreReceipt,
): Promise<PurchaseOutcome> {
  const outcome = await submitReceipt(scope, receipt);
  if (!isOpenOutcome(outcome)) await saveOpenPurchase(scope, null);
  return outcome;
}

/** Whether the purchase stays stored for `resumePurchase`. */
export function isOpenOutcome(outcome: PurchaseOutcome): boolean {
  return outcome === 'unconfirmed' || outcome === 'pending';
}

export function purchasePlan(scope: PurchaseScope, planId: PaidPlanId): Promise<PurchaseOutcome> {
  return purchaseMutex.runExclusive(async () => {
    const previous = await loadOpenPurchase(scope);
    const purchase: OpenPurchase = { planId, startedAtMs: Date.now(), result: null };
    await saveOpenPurchase(scope, purchase);
    // After a rejection the payment's state is unknown, so the purchase stays open.
    const result = await scope.billing.purchase(planId, scope.store.userId).catch(() => null);
    if (!result) return 'failed';
    const isAbandoned = result.status === 'cancelled' || result.status === 'failed';
    await saveOpenPurchase(scope, isAbandoned ? previous : { ...purchase, result });
    return result.status === 'purchased'
      ? confirmOpenPurchase(scope, result.receipt)
      : result.status;
  });
}

export async function restorePurchases(scope: PurchaseScope): Promise<PurchaseOutcome> {
  const receipts = await scope.billing.restore().catch(() => null);
  if (!receipts) return 'restoreFailed';
  const outcomes = await Promise.all(receipts.map(receipt => submitReceipt(scope, receipt)));
  const outcome = VERIFICATION_OUTCOMES.find(candidate => outcomes.includes(candidate));
  return outcome === 'unconfirmed' ? 'restoreFailed' : (outcome ?? 'nothingToRestore');
}

/** Tries to complete the open purchase. Resolves to null when there is nothing to report. */
export function resumePurchase(scope: PurchaseScope): Promise<PurchaseOutcome | null> {
  return purchaseMutex.runExclusive(async () => {
    const purchase = await loadOpenPurchase(scope);
    if (!purchase) return null;
    const { planId, startedAtMs, result } = purchase;
    if (result?.status === 'purchased') return confirmOpenPurchase(scope, result.receipt);

    await restorePurchases(scope);
    const isAwaited =
      isHigherPlan(planId, getCurrentPlan(scope.store)) &&
      Date.now() - startedAtMs < PAYMENT_TIMEOUT_MS;
    if (!isAwaited) await saveOpenPurchase(scope, null);
    return isAwaited && result?.status === 'pending' ? 'pending' : null;
  });
}
