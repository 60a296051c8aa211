import type { User } from '@vencejo/core';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/client';
import { teams, users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';

const teamOwners = alias(users, 'team_owners');

const selectUser = defineStatement('select_user', db =>
  db
    .select({ user: users, teamPlan: teamOwners.plan })
    .from(users)
    .leftJoin(teams, eq(teams.id, users.teamId))
    .leftJoin(teamOwners, eq(teamOwners.id, teams.ownerId))
    .where(eq(users.id, sql.placeholder('userId'))),
);

/** Loads an account with its effective plan: a member has Business while the team's owner does. */
export async function loadUser(db: Queryable, userId: string): Promise<User> {
  const [row] = await selectUser(db, { userId });
  if (!row) throw new HttpError(401, 'unauthenticated', 'The account does not exist');
  const { id, email, name, operatorRegNo, phone, language, plan, teamId, role, createdAt } =
    row.user;
  return {
    id,
    email,
    name,
    operatorRegNo,
    phone,
    language,
    plan: row.teamPlan === 'business' ? 'business' : plan,
    teamId,
    role: teamId ? role : null,
    createdAt: createdAt.toISOString(),
  };
}
