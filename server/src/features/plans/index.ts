import { reportClaimSchema } from '@vencejo/core';
import { Router } from 'express';
import type { AppContext } from '../../context';
import { getCaller } from '../../http/caller';
import { parseInput } from '../../http/errors';
import { loadAccount } from '../account/loadAccount';
import { lockAccount } from '../account/lockAccount';
import type { ServerFeature } from '../feature';
import { claimMonthlyUsage } from './limits';

export function createPlansFeature(context: AppContext): ServerFeature {
  const router = Router();

  router.post('/reports', async (request, response) => {
    const { id } = parseInput(reportClaimSchema, request.body);
    const caller = getCaller(response);
    await context.db.transaction(async transaction => {
      const user = await lockAccount(transaction, caller.id);
      await claimMonthlyUsage({ transaction, user, now: context.getNow() }, 'reports', id);
    });
    response.json(await loadAccount(context, caller));
  });

  return { router };
}
