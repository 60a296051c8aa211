import type { Account } from '@vencejo/core';
import type { ApiClient } from '../../api/client';
import type { ActiveAccount } from '../../session/SessionManager';

/** Stores the plan and usage that `requestAccount` returns, then sends the changes that now fit. */
export async function updateAccount(
  { api, store, sync }: Pick<ActiveAccount, 'api' | 'store' | 'sync'>,
  requestAccount: (api: ApiClient) => Promise<Account>,
): Promise<Account> {
  // A concurrent sync could overwrite the result with an older account.
  const account = await sync.runExclusive(async () => {
    const response = await requestAccount(api);
    await store.write(() => ({ entries: [], metadata: { account: response } }));
    return response;
  });
  void sync.syncNow();
  return account;
}
