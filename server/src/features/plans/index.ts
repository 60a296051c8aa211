import { reportClaimSchema } from '@vencejo/core';
import type { Account } from '@vencejo/core';
import type { Router } from 'express';
import type { AppContext } from '../../context';
import { commitWith } from '../../db/transaction';
import { getCallerId } from '../../http/caller';
import { parseInput } from '../../http/errors';
import { runWithAccountLock } from '../account/lockAccount';
import type { LockedAccount } from '../account/lockAccount';
import type { ServerFeature } from '../feature';
import { claimMonthlyUsage } from './limits';
import { loadUsage } from './usage';

async function claimReport(account: LockedAccount, reportId: string): Promise<Account> {
  const { transaction, user, now } = account;
  await claimMonthlyUsage(account, 'reports', reportId);
  const usage = await commitWith(transaction, loadUsage(transaction, user, now));
  return { user, usage };
}

export function createPlansFeature(context: AppContext): ServerFeature {
  function addRoutes(router: Router): void {
    router.post('/reports', async (request, response) => {
      const { id } = parseInput(reportClaimSchema, request.body);
      const body = await runWithAccountLock(context, getCallerId(response), account =>
        claimReport(account, id),
      );
      response.json(body);
    });
  }

  return { addRoutes };
}
