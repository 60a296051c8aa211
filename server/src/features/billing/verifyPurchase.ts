import type { StoreReceipt } from '@vencejo/core';
import type { Logger } from 'pino';
import type { AppContext } from '../../context';
import { HttpError } from '../../http/errors';
import { InvalidReceiptError } from '../../providers/stores';
import type { StoreVerifiers } from '../../providers/stores';
import { recordSubscription } from './recordSubscription';

function throwStoreError(logger: Logger, error: unknown): never {
  logger.warn({ err: error }, 'Receipt verification failed');
  throw error instanceof InvalidReceiptError
    ? new HttpError(400, 'invalid_receipt', 'The receipt is not a purchase of this app')
    : new HttpError(503, 'store_unavailable', 'The store did not answer; send the receipt again');
}

/** Grants the plan of an active purchase to `callerId`. Throws an `HttpError` for any other receipt. */
export async function verifyPurchase(
  context: AppContext,
  verifiers: StoreVerifiers,
  callerId: string,
  { store, receipt }: StoreReceipt,
): Promise<void> {
  const { logger, getNow } = context;
  const verifier = verifiers[store];
  if (!verifier)
    throw new HttpError(503, 'store_not_configured', `Store ${store} is not configured`);

  const checkedAt = getNow();
  const subscription = await verifier
    .verifyReceipt(receipt, checkedAt)
    .catch((error: unknown) => throwStoreError(logger, error));
  const state =
    subscription &&
    (await recordSubscription(context, { store, subscription, checkedAt, callerId }));
  if (state === 'pending') throw new HttpError(409, 'purchase_pending', 'The payment is pending');
  if (state !== 'active')
    throw new HttpError(410, 'purchase_expired', 'The subscription has ended or was refunded');

  // The plan is granted either way, and the next periodic read repeats the acknowledgement.
  await subscription
    ?.acknowledgePurchase?.()
    .catch((error: unknown) => logger.warn({ err: error }, 'Purchase acknowledgement failed'));
}
