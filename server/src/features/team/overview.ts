import { canRenameTeam, isTeamManager } from '@vencejo/core';
import type { Team, User } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { teams } from '../../db/schema/users';
import { recordActivity } from './activity';
import { listMembers } from './members';
import { listSentInvites } from './sentInvites';
import { listTasks } from './tasks';
import { assertPermitted, enforceTeamPlan, loadTeam } from './teamScope';
import type { TeamScope } from './teamScope';

export async function loadTeamOverview({ db, getNow }: AppContext, user: User): Promise<Team> {
  const team = await loadTeam(db, user.teamId);
  const [members, invites, tasks] = await Promise.all([
    listMembers(db, team.id),
    isTeamManager(user) ? listSentInvites(db, team.id, getNow()) : [],
    listTasks(db, team.id, user),
  ]);
  return { ...team, members, invites, tasks };
}

export async function renameTeam(scope: TeamScope, name: string): Promise<void> {
  const { transaction, user, team } = scope;
  assertPermitted(canRenameTeam(user));
  await enforceTeamPlan(scope);
  if (name === team.name) return;
  await transaction.update(teams).set({ name }).where(eq(teams.id, team.id));
  await recordActivity(scope, { verb: 'team_renamed', targetId: team.id, targetName: name });
}
