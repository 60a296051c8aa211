import type { User } from '@vencejo/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/client';
import { teams, users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';
import { loadUser } from '../account/loadUser';
import { runWithAccountLock } from '../account/lockAccount';
import type { LockedAccount } from '../account/lockAccount';
import { enforceLimit } from '../plans/limits';

type TeamRow = typeof teams.$inferSelect & { isActive: boolean };

/** A transaction that holds the locks of `user` and `team`. */
export interface TeamScope extends LockedAccount {
  team: TeamRow;
}

const selectTeam = defineStatement('select_team', db =>
  db
    .select({ ...getTableColumns(teams), isActive: sql<boolean>`${users.plan} = 'business'` })
    .from(teams)
    .innerJoin(users, eq(users.id, teams.ownerId))
    .where(eq(teams.id, sql.placeholder('teamId'))),
);

function throwNotInTeam(): never {
  throw new HttpError(403, 'not_in_team', 'The caller is not a member of a team');
}

export function requireTeamId(user: User): string {
  return user.teamId ?? throwNotInTeam();
}

export async function loadTeam(db: Queryable, teamId: string | null): Promise<TeamRow> {
  const [team] = await selectTeam(db, { teamId });
  return team ?? throwNotInTeam();
}

/** Runs `action` in a transaction that holds the locks of the user and their team. */
export function runInTeam<Result>(
  context: AppContext,
  userId: string,
  action: (scope: TeamScope) => Promise<Result>,
): Promise<Result> {
  return runWithAccountLock(context, userId, async account => {
    const team = await loadTeam(account.transaction, account.user.teamId);
    return action({ ...account, team });
  });
}

export function assertPermitted(isPermitted: boolean): void {
  if (!isPermitted)
    throw new HttpError(403, 'forbidden', "The caller's team role does not permit this request");
}

/**
 * Throws `plan_limit` if the owner's plan has lapsed or has no room for `addedSeatCount` more seats.
 */
export async function enforceTeamPlan(scope: TeamScope, addedSeatCount = 0): Promise<void> {
  if (scope.team.isActive && addedSeatCount === 0) return;
  const owner = await loadUser(scope.transaction, scope.team.ownerId);
  await enforceLimit({ ...scope, user: owner }, 'seats', addedSeatCount);
}
