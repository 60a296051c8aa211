import { accountSchema } from '@vencejo/core';
import type { Account, ReportClaim } from '@vencejo/core';
import type { ApiClient } from './client';

export function claimReport(api: ApiClient, claim: ReportClaim): Promise<Account> {
  return api.requestJson(accountSchema, { method: 'POST', url: '/reports', data: claim });
}
