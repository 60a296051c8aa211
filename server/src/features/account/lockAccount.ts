import type { User } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { teams, users } from '../../db/schema/users';
import { loadUser } from './loadUser';

/**
 * Serialises the transactions that write an account's records or consume its limits, across
 * server processes. Team members share records, storage and seats, so the team is locked first.
 */
export async function lockAccount(transaction: Transaction, userId: string): Promise<User> {
  const teamIdQuery = transaction
    .select({ id: users.teamId })
    .from(users)
    .where(eq(users.id, userId));
  const [team] = await transaction
    .select({ id: teams.id })
    .from(teams)
    .where(eq(teams.id, teamIdQuery))
    .for('no key update');
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  const user = await loadUser(transaction, userId);
  const hasJoinedMeanwhile = user.teamId !== null && user.teamId !== team?.id;
  return hasJoinedMeanwhile ? lockAccount(transaction, userId) : user;
}
