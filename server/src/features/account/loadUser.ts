import type { PlanId, User } from '@vencejo/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { DRIZZLE_CONFIG } from '../../db/client';
import type { Queryable, Transaction } from '../../db/client';
import { sessions } from '../../db/schema/auth';
import { teams, users } from '../../db/schema/users';
import { defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';

type UserRow = typeof users.$inferSelect & { teamPlan: PlanId | null };

const teamOwners = alias(users, 'team_owners');
const isUser = eq(users.id, sql.placeholder('userId'));

const teamPlan = new QueryBuilder(DRIZZLE_CONFIG)
  .select({ plan: teamOwners.plan })
  .from(teams)
  .innerJoin(teamOwners, eq(teamOwners.id, teams.ownerId))
  .where(eq(teams.id, users.teamId));

const userColumns = { ...getTableColumns(users), teamPlan: sql<PlanId | null>`${teamPlan}` };

const selectUser = defineStatement('select_user', db =>
  db.select(userColumns).from(users).where(isUser),
);

const selectUserForUpdate = defineStatement('select_user_for_update', db =>
  db.select(userColumns).from(users).where(isUser).for('no key update'),
);

const selectSessionUser = defineStatement('select_session_user', db =>
  db
    .select({ ...userColumns, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** Applies the effective plan: a member has Business while the team's owner does. */
function toUser(row: UserRow | undefined): User {
  if (!row) throw new HttpError(401, 'unauthenticated', 'The account does not exist');
  const { id, email, name, operatorRegNo, phone, language, plan, teamId, role, createdAt } = row;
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
  return toUser(row);
}

export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  const [row] = await selectUserForUpdate(transaction, { userId });
  return toUser(row);
}

export async function findSessionUser(
  db: Queryable,
  tokenHash: string,
): Promise<{ user: User; expiresAt: Date } | undefined> {
  const [row] = await selectSessionUser(db, { tokenHash });
  return row && { user: toUser(row), expiresAt: row.expiresAt };
}
