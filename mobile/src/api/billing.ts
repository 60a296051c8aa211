import { accountSchema } from '@vencejo/core';
import type { Account, StoreReceipt } from '@vencejo/core';
import type { ApiClient } from './client';

/** The server makes up to three calls to the store before it answers. */
const VERIFY_TIMEOUT_MS = 40_000;

export function verifyReceipt(api: ApiClient, receipt: StoreReceipt): Promise<Account> {
  return api.requestJson(accountSchema, {
    method: 'POST',
    url: '/billing/verify',
    data: receipt,
    timeout: VERIFY_TIMEOUT_MS,
  });
}
