import { eq } from 'drizzle-orm';
import type { Router } from 'express';
import type { AppContext } from '../../context';
import { users } from '../../db/schema/users';
import { getCaller, getCallerId } from '../../http/caller';
import type { ServerFeature, UserDataDeleter } from '../feature';
import { loadAccount } from './loadAccount';
import { runWithAccountLock } from './lockAccount';
import type { LockedAccount } from './lockAccount';

export function createAccountFeature(
  context: AppContext,
  deleters: UserDataDeleter[],
): ServerFeature {
  async function deleteAccount({ transaction, user }: LockedAccount): Promise<void> {
    for (const deleteUserData of deleters) await deleteUserData(transaction, user);
    await transaction.delete(users).where(eq(users.id, user.id));
  }

  function addRoutes(router: Router): void {
    router.get('/account', async (_request, response) => {
      const account = await loadAccount(context, getCaller(response));
      response.set('Cache-Control', 'no-store').json(account);
    });

    router.delete('/account', async (_request, response) => {
      await runWithAccountLock(context, getCallerId(response), deleteAccount);
      response.status(204).end();
    });
  }

  return { addRoutes };
}
