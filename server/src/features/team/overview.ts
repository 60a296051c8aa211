import { canRenameTeam, isTeamManager } from '@vencejo/core';
import type { Team, User } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { teams } from '../../db/schema/users';
import { runOnConnection } from '../../db/transaction';
import { recordActivity } from './activity';
import { listMembers } from './members';
import { listSentInvites } from './sentInvites';
import { listTasks } from './tasks';
import { assertPermitted, enforceTeamPlan, loadTeam, requireTeamId } from './teamScope';
import type { TeamScope } from './teamScope';

export async function loadTeamOverview({ db, getNow }: AppContext, user: User): Promise<Team> {
  const teamId = requireTeamId(user);
  const [team, members, invites, tasks] = await runOnConnection(db, connection =>
    Promise.all([
      loadTeam(connection, teamId),
      listMembers(connection, teamId),
      isTeamManager(user) ? listSentInvites(connection, teamId, getNow()) : [],
      listTasks(connection, teamId, user),
    ]),
  );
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
