import type { Account, User } from '@vencejo/core';
import type { AppContext } from '../../context';
import { loadUsage } from '../plans/usage';

export async function loadAccount({ db, getNow }: AppContext, user: User): Promise<Account> {
  return { user, usage: await loadUsage(db, user, getNow()) };
}
