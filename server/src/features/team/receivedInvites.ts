import type { ReceivedInvite, User } from '@vencejo/core';
import { and, eq, gt, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/client';
import { invites } from '../../db/schema/invites';
import { teams, users } from '../../db/schema/users';
import { HttpError } from '../../http/errors';
import { lockAccount } from '../account/lockAccount';
import type { LockedAccount } from '../plans/limits';
import { deleteTeam, listMembers, recordMemberActivity } from './members';
import { enforceTeamPlan, loadTeam } from './teamScope';
import type { TeamScope } from './teamScope';

function matchOpenInvites(email: string, now: Date): SQL | undefined {
  return and(eq(invites.email, email), eq(invites.status, 'pending'), gt(invites.expiresAt, now));
}

export async function listReceivedInvites(
  { db, getNow }: AppContext,
  user: User,
): Promise<ReceivedInvite[]> {
  const rows = await db
    .select({
      id: invites.id,
      teamName: teams.name,
      ownerEmail: users.email,
      expiresAt: invites.expiresAt,
    })
    .from(invites)
    .innerJoin(teams, eq(teams.id, invites.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .where(matchOpenInvites(user.email, getNow()))
    .orderBy(invites.expiresAt);
  return rows.map(row => ({ ...row, expiresAt: row.expiresAt.toISOString() }));
}

/** Locks in id order, or two owners who accept each other's invites would deadlock. */
async function lockInvitingAndOwnedTeams(
  transaction: Transaction,
  userId: string,
  inviteId: string,
): Promise<void> {
  const invitingTeamId = transaction
    .select({ id: invites.teamId })
    .from(invites)
    .where(eq(invites.id, inviteId));
  await transaction
    .select({ id: teams.id })
    .from(teams)
    .where(or(eq(teams.id, invitingTeamId), eq(teams.ownerId, userId)))
    .orderBy(teams.id)
    .for('no key update');
}

/** Only a team whose sole member is the user gives way to another. */
async function closeCurrentTeam(account: LockedAccount): Promise<void> {
  const { transaction, user } = account;
  if (user.role !== 'owner')
    throw new HttpError(409, 'in_other_team', 'The caller must first leave their current team');
  const team = await loadTeam(transaction, user.teamId);
  if ((await listMembers(transaction, team.id)).length > 1)
    throw new HttpError(409, 'owns_other_team', 'The caller owns a team that has other members');
  await deleteTeam({ ...account, team });
}

/** Takes the seat that the invite held while it was pending. */
async function joinTeam(scope: TeamScope): Promise<void> {
  const { transaction, user, team } = scope;
  await enforceTeamPlan(scope, 1);
  if (user.teamId !== null) await closeCurrentTeam(scope);
  await transaction
    .update(users)
    .set({ teamId: team.id, role: 'pilot' })
    .where(eq(users.id, user.id));
  await recordMemberActivity(scope, 'member_joined', user);
}

export function answerInvite(
  context: AppContext,
  userId: string,
  inviteId: string,
  status: 'accepted' | 'declined',
): Promise<void> {
  return context.db.transaction(async transaction => {
    await lockInvitingAndOwnedTeams(transaction, userId, inviteId);
    const user = await lockAccount(transaction, userId);
    const now = context.getNow();
    const [invite] = await transaction
      .update(invites)
      .set({ status })
      .where(and(eq(invites.id, inviteId), matchOpenInvites(user.email, now)))
      .returning();
    if (!invite)
      throw new HttpError(404, 'invite_not_found', `The caller has no pending invite ${inviteId}`);
    if (status === 'accepted')
      await joinTeam({ transaction, user, now, team: await loadTeam(transaction, invite.teamId) });
  });
}
