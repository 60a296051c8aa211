import { accountSchema } from '@vencejo/core';
import type { Account } from '@vencejo/core';
import type { ApiClient } from './client';

export function fetchAccount(api: ApiClient): Promise<Account> {
  return api.requestJson(accountSchema, { url: '/account' });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.http.delete('/account');
}
