import type { ApiClient } from './client';

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.http.delete('/account');
}
