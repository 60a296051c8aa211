import type { ReceivedInvite, User } from '@vencejo/core';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import type { Placeholder, SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable, Transaction } from '../../db/client';
import { invites } from '../../db/schema/invites';
import { teams, users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { runTransaction } from '../../db/transaction';
import { HttpError } from '../../http/errors';
import { lockAccount } from '../account/lockAccount';
import { deleteTeam, listMembers, recordMemberActivity } from './members';
import { enforceTeamPlan, loadTeam } from './teamScope';
import type { TeamScope } from './teamScope';

function matchOpenInvites(email: string | Placeholder, now: Date | Placeholder): SQL | undefined {
  return and(eq(invites.email, email), eq(invites.status, 'pending'), gt(invites.expiresAt, now));
}

const selectOpenInvites = defineStatement('select_open_invites', db =>
  db
    .select({
      id: invites.id,
      teamName: teams.name,
      ownerEmail: users.email,
      ownerPlan: users.plan,
      expiresAt: invites.expiresAt,
    })
    .from(invites)
    .innerJoin(teams, eq(teams.id, invites.teamId))
    .innerJoin(users, eq(users.id, teams.ownerId))
    .where(matchOpenInvites(sql.placeholder('email'), sql.placeholder('now')))
    .orderBy(invites.expiresAt),
);

/** A user can join a team if they have none, or own one with no other member. */
async function findMembershipBlocker(
  db: Queryable,
  user: User,
): Promise<ReceivedInvite['blocker']> {
  if (user.teamId === null) return null;
  if (user.role !== 'owner') return 'in_other_team';
  return (await listMembers(db, user.teamId)).length > 1 ? 'owns_other_team' : null;
}

export async function listReceivedInvites(
  { db, getNow }: AppContext,
  user: User,
): Promise<ReceivedInvite[]> {
  const [rows, blocker] = await Promise.all([
    selectOpenInvites(db, { email: user.email, now: getNow() }),
    findMembershipBlocker(db, user),
  ]);
  return rows.map(({ ownerPlan, expiresAt, ...invite }) => ({
    ...invite,
    expiresAt: expiresAt.toISOString(),
    blocker: ownerPlan === 'business' ? blocker : 'invite_team_lapsed',
  }));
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

/** Takes the seat that the invite held while it was pending. */
async function joinTeam(scope: TeamScope): Promise<void> {
  const { transaction, user, team } = scope;
  await enforceTeamPlan(scope, 1);
  const blocker = await findMembershipBlocker(transaction, user);
  if (blocker) throw new HttpError(409, blocker, `The caller belongs to team ${user.teamId}`);
  if (user.teamId) await deleteTeam({ ...scope, team: await loadTeam(transaction, user.teamId) });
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
  return runTransaction(context.db, async transaction => {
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
