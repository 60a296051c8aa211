import { eq } from 'drizzle-orm';
import { Router } from 'express';
import type { AppContext } from '../../context';
import type { Database } from '../../db/client';
import { users } from '../../db/schema/users';
import { getCaller, getCallerId } from '../../http/caller';
import type { ServerFeature, UserDataDeleter } from '../feature';
import { loadAccount } from './loadAccount';
import { lockAccount } from './lockAccount';

function deleteAccount(db: Database, deleters: UserDataDeleter[], userId: string): Promise<void> {
  return db.transaction(async transaction => {
    const user = await lockAccount(transaction, userId);
    for (const deleteUserData of deleters) await deleteUserData(transaction, user);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}

export function createAccountFeature(
  context: AppContext,
  deleters: UserDataDeleter[],
): ServerFeature {
  const router = Router();

  router.get('/account', async (_request, response) => {
    const account = await loadAccount(context, getCaller(response));
    response.set('Cache-Control', 'no-store').json(account);
  });

  router.delete('/account', async (_request, response) => {
    await deleteAccount(context.db, deleters, getCallerId(response));
    response.status(204).end();
  });

  return { router };
}
