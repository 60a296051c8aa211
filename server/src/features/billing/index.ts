import { MS_PER_MINUTE, storeReceiptSchema } from '@vencejo/core';
import type { Router } from 'express';
import type { AppContext } from '../../context';
import { getCallerId } from '../../http/caller';
import { parseInput } from '../../http/errors';
import { createRateLimit } from '../../http/rateLimit';
import type { StoreVerifiers } from '../../providers/stores';
import { loadAccount } from '../account/loadAccount';
import { loadUser } from '../account/loadUser';
import type { ServerFeature } from '../feature';
import { refreshPurchases } from './refreshPurchases';
import { verifyPurchase } from './verifyPurchase';

const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;

export function createBillingFeature(
  context: AppContext,
  verifiers: StoreVerifiers,
): ServerFeature {
  // Every verification spends the store's API quota, which all accounts share.
  const limitVerifications = createRateLimit(context, {
    name: 'billing-verify',
    maxCount: 60,
    windowSeconds: 15 * 60,
  });

  function addRoutes(router: Router): void {
    router.post('/billing/verify', async (request, response) => {
      const receipt = parseInput(storeReceiptSchema, request.body);
      const userId = getCallerId(response);
      await limitVerifications(userId);
      await verifyPurchase(context, verifiers, userId, receipt);
      response.json(await loadAccount(context, await loadUser(context.db, userId)));
    });
  }

  return {
    addRoutes,
    jobs: [
      {
        name: 'purchase-refresh',
        intervalMs: REFRESH_INTERVAL_MS,
        run: signal => refreshPurchases(context, verifiers, signal),
      },
    ],
  };
}
