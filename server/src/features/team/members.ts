import { canChangeMemberRole, canRemoveMember, getMemberName, TEAM_ROLES } from '@vencejo/core';
import type { ActivityVerb, AssignableRole, TeamMember } from '@vencejo/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { records } from '../../db/schema/records';
import { tasks } from '../../db/schema/team';
import { teams, users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';
import { loadUser } from '../account/loadUser';
import { recordActivity } from './activity';
import { applyTeamPlanChange } from './planChange';
import { separateRecords } from './separateRecords';
import { matchFlightsOf, releasePendingFlights } from './teamFlights';
import { assertPermitted, enforceTeamPlan } from './teamScope';
import type { TeamScope } from './teamScope';

const selectMembers = defineStatement('select_members', db =>
  db
    .select({ id: users.id, name: users.name, email: users.email, role: users.role })
    .from(users)
    .where(eq(users.teamId, sql.placeholder('teamId')))
    .orderBy(users.name, users.email),
);

/** The owner, then the admins, then the pilots, each by name. */
export async function listMembers(db: Queryable, teamId: string): Promise<TeamMember[]> {
  const rows = await selectMembers(db, { teamId });
  return TEAM_ROLES.flatMap(role =>
    rows.filter(row => row.role === role).map(row => ({ ...row, role })),
  );
}

export async function loadMember(
  { transaction, team }: TeamScope,
  memberId: string,
): Promise<TeamMember> {
  const member = (await listMembers(transaction, team.id)).find(({ id }) => id === memberId);
  if (!member) throw new HttpError(404, 'member_not_found', `The team has no member ${memberId}`);
  return member;
}

export function recordMemberActivity(
  scope: TeamScope,
  verb: ActivityVerb,
  member: Omit<TeamMember, 'role'>,
): Promise<void> {
  return recordActivity(scope, {
    verb,
    targetId: member.id,
    targetName: getMemberName(member),
    targetUserId: member.id,
  });
}

export async function changeMemberRole(
  scope: TeamScope,
  memberId: string,
  role: AssignableRole,
): Promise<void> {
  const member = await loadMember(scope, memberId);
  assertPermitted(canChangeMemberRole(scope.user, member));
  await enforceTeamPlan(scope);
  if (member.role === role) return;
  await scope.transaction.update(users).set({ role }).where(eq(users.id, memberId));
  const isPromotion = role === 'admin';
  if (isPromotion) await releasePendingFlights(scope, 'planned', matchFlightsOf(memberId));
  await recordMemberActivity(scope, isPromotion ? 'member_promoted' : 'member_demoted', member);
}

/** A former member with a Business plan of their own becomes the owner of a new team. */
async function endMembership(scope: TeamScope, memberId: string): Promise<void> {
  const { transaction, now } = scope;
  await separateRecords(scope, memberId);
  await transaction.delete(tasks).where(eq(tasks.assigneeId, memberId));
  await transaction.update(users).set({ teamId: null, role: null }).where(eq(users.id, memberId));
  const user = await loadUser(transaction, memberId);
  await applyTeamPlanChange({ transaction, user, now }, user.plan);
}

/** Also works in a lapsed team: ending the sharing of records never needs a plan. */
export async function removeMember(scope: TeamScope, memberId: string): Promise<void> {
  const member = await loadMember(scope, memberId);
  assertPermitted(canRemoveMember(scope.user, member));
  await endMembership(scope, memberId);
  const verb = memberId === scope.user.id ? 'member_left' : 'member_removed';
  await recordMemberActivity(scope, verb, member);
}

/** Managers are separated first, so that pilots keep the flights that were planned for them. */
export async function deleteTeam(scope: TeamScope): Promise<void> {
  const { transaction, team } = scope;
  for (const { id, role } of await listMembers(transaction, team.id)) {
    if (role === 'owner') await separateRecords(scope, id);
    else await endMembership(scope, id);
    // The column only routes tombstones to the team, so clearing it needs no revision.
    await transaction
      .update(records)
      .set({ teamId: null })
      .where(and(eq(records.ownerId, id), eq(records.teamId, team.id)));
  }
  await transaction.delete(teams).where(eq(teams.id, team.id));
}
