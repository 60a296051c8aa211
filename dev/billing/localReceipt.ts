import { idSchema, PAID_PLAN_IDS } from '@vencejo/core';
import type { PaidPlanId, StoreReceipt } from '@vencejo/core';

export function createLocalReceipt(plan: PaidPlanId, userId: string): StoreReceipt {
  return { store: 'google', receipt: `local:${plan}:${userId}` };
}

export function parseLocalReceipt(receipt: string): { plan: PaidPlanId; userId: string } | null {
  const [prefix, planId, accountId] = receipt.split(':');
  const userId = idSchema.safeParse(accountId).data;
  const plan = PAID_PLAN_IDS.find(candidate => candidate === planId);
  return prefix === 'local' && plan && userId ? { plan, userId } : null;
}
