import type { User } from '@vencejo/core';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { teams, users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { loadUser, toUser } from './loadUser';

const isUser = eq(users.id, sql.placeholder('userId'));

const lockSoloUser = defineStatement('lock_solo_user', db =>
  db
    .select()
    .from(users)
    .where(and(isUser, isNull(users.teamId)))
    .for('no key update'),
);

const lockTeam = defineStatement('lock_team', db =>
  db
    .select({ id: teams.id })
    .from(teams)
    .where(eq(teams.id, db.select({ id: users.teamId }).from(users).where(isUser)))
    .for('no key update'),
);

const lockUser = defineStatement('lock_user', db =>
  db.select({ id: users.id }).from(users).where(isUser).for('no key update'),
);

/**
 * Serialises the transactions that write an account's records or consume its limits, across
 * server processes. Team members share records, storage and seats, so the team is locked first.
 */
export async function lockAccount(transaction: Transaction, userId: string): Promise<User> {
  const [soloUser] = await lockSoloUser(transaction, { userId });
  if (soloUser) return toUser({ user: soloUser, teamPlan: null });

  const [team] = await lockTeam(transaction, { userId });
  await lockUser(transaction, { userId });
  const user = await loadUser(transaction, userId);
  const hasJoinedMeanwhile = user.teamId !== null && user.teamId !== team?.id;
  return hasJoinedMeanwhile ? lockAccount(transaction, userId) : user;
}
