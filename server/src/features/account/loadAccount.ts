import type { Account } from '@vencejo/core';
import type { AppContext } from '../../context';
import { loadUsage } from '../plans/usage';
import { loadUser } from './loadUser';

export async function loadAccount({ db, getNow }: AppContext, userId: string): Promise<Account> {
  const user = await loadUser(db, userId);
  return { user, usage: await loadUsage(db, user, getNow()) };
}
