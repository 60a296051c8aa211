import { InvalidReceiptError } from '../../server/src/providers/stores';
import type { StoreSubscription, StoreVerifiers } from '../../server/src/providers/stores';
import { parseLocalReceipt } from './localReceipt';

async function verifyReceipt(receipt: string): Promise<StoreSubscription> {
  const purchase = parseLocalReceipt(receipt);
  if (!purchase) throw new InvalidReceiptError('The receipt is not from the local store');
  return {
    purchaseId: receipt,
    plan: purchase.plan,
    state: 'active',
    expiresAt: null,
    accountId: purchase.userId,
    isSandbox: false,
    replacedPurchaseId: null,
  };
}

/** Accepts the receipts of `createLocalBilling`, which never expire. */
export function createLocalVerifiers(): StoreVerifiers {
  return {
    google: { verifyReceipt, readSubscription: ({ purchaseId }) => verifyReceipt(purchaseId) },
  };
}
