import type { User } from '@vencejo/core';
import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/client';
import { teams, users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { runTransactionFrom } from '../../db/transaction';
import { lockUser } from './loadUser';

/** A transaction that holds `lockAccount` for `user`. */
export interface LockedAccount {
  transaction: Transaction;
  user: User;
  now: Date;
}

const lockTeam = defineStatement('lock_team', db => {
  const teamId = db
    .select({ id: users.teamId })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')));
  return db.select({ id: teams.id }).from(teams).where(eq(teams.id, teamId)).for('no key update');
});

/**
 * Serialises the transactions that write an account's records or consume its limits, across
 * server processes. Team members share records, storage and seats, so the team is locked first.
 */
export async function lockAccount(transaction: Transaction, userId: string): Promise<User> {
  const [[team], user] = await Promise.all([
    lockTeam(transaction, { userId }),
    lockUser(transaction, userId),
  ]);
  const hasJoinedMeanwhile = user.teamId !== null && user.teamId !== team?.id;
  return hasJoinedMeanwhile ? lockAccount(transaction, userId) : user;
}

/** Runs `task` in a transaction that holds `lockAccount`. */
export function runWithAccountLock<Result>(
  { db, getNow }: Pick<AppContext, 'db' | 'getNow'>,
  userId: string,
  task: (account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  async function takeLock(transaction: Transaction): Promise<LockedAccount> {
    const user = await lockAccount(transaction, userId);
    return { transaction, user, now: getNow() };
  }
  return runTransactionFrom(db, takeLock, task);
}
