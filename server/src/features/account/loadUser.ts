import type { PlanId, User } from '@vencejo/core';
import { eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Queryable } from '../../db/client';
import { sessions } from '../../db/schema/auth';
import { teams, users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';

const teamOwners = alias(users, 'team_owners');

const userColumns = { user: users, teamPlan: teamOwners.plan };

const selectUser = defineStatement('select_user', db =>
  db
    .select(userColumns)
    .from(users)
    .leftJoin(teams, eq(teams.id, users.teamId))
    .leftJoin(teamOwners, eq(teamOwners.id, teams.ownerId))
    .where(eq(users.id, sql.placeholder('userId'))),
);

const selectSessionUser = defineStatement('select_session_user', db =>
  db
    .select({ ...userColumns, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(teams, eq(teams.id, users.teamId))
    .leftJoin(teamOwners, eq(teamOwners.id, teams.ownerId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** Applies the effective plan: a member has Business while the team's owner does. */
export function toUser(row: { user: typeof users.$inferSelect; teamPlan: PlanId | null }): User {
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

export async function loadUser(db: Queryable, userId: string): Promise<User> {
  const [row] = await selectUser(db, { userId });
  if (!row) throw new HttpError(401, 'unauthenticated', 'The account does not exist');
  return toUser(row);
}

export async function findSessionUser(
  db: Queryable,
  tokenHash: string,
): Promise<{ user: User; expiresAt: Date } | undefined> {
  const [row] = await selectSessionUser(db, { tokenHash });
  return row && { user: toUser(row), expiresAt: row.expiresAt };
}
