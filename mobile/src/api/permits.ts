import type { PermitSummaryMail } from '@vencejo/core';
import type { ApiClient } from './client';

export async function mailPermitSummary(api: ApiClient, mail: PermitSummaryMail): Promise<void> {
  await api.http.post('/permits/summary-mail', mail);
}
