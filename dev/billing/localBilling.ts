import type { StoreReceipt } from '@vencejo/core';
import type { Billing, KeyValueStorage, PurchaseResult } from '../../mobile/src/device/types';
import { createLocalReceipt } from './localReceipt';

const STORAGE_KEY = 'dev/purchases';

interface LocalPurchase {
  receipt: StoreReceipt;
  isPending: boolean;
}

/** A store with fixed prices. A pending purchase is paid once `getOutcome` returns `purchased`. */
export function createLocalBilling(
  storage: KeyValueStorage,
  getOutcome: () => PurchaseResult['status'] = () => 'purchased',
): Billing {
  async function loadPurchases(): Promise<LocalPurchase[]> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]') as LocalPurchase[];
  }

  return {
    getPlans: async () => [
      { planId: 'pro', monthlyPrice: 7.99, currency: 'EUR' },
      { planId: 'business', monthlyPrice: 39.99, currency: 'EUR' },
    ],

    async purchase(planId, userId) {
      const status = getOutcome();
      if (status === 'cancelled' || status === 'failed') return { status };
      const receipt = createLocalReceipt(planId, userId);
      const purchases = [...(await loadPurchases()), { receipt, isPending: status === 'pending' }];
      await storage.setItem(STORAGE_KEY, JSON.stringify(purchases));
      return status === 'purchased' ? { status, receipt } : { status };
    },

    async restore() {
      return (await loadPurchases())
        .filter(purchase => !purchase.isPending || getOutcome() === 'purchased')
        .map(purchase => purchase.receipt);
    },
  };
}
