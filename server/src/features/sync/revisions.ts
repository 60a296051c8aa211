import type { User } from '@vencejo/core';
import { desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { revisions } from '../../db/schema/records';
import { users } from '../../db/schema/users';

/** A point in one owner's sequence of writes. */
export interface StreamPosition {
  ownerId: string;
  revision: string;
  version: number;
}

/** The latest write of the user and of each team mate. Every account has written its profile. */
export function loadStreamHeads(db: Queryable, user: User): Promise<StreamPosition[]> {
  const head = db
    .select({ id: revisions.id, version: revisions.version })
    .from(revisions)
    .where(eq(revisions.ownerId, users.id))
    .orderBy(desc(revisions.version))
    .limit(1)
    .as('head');
  return db
    .select({ ownerId: users.id, revision: head.id, version: head.version })
    .from(users)
    .crossJoinLateral(head)
    .where(user.teamId ? eq(users.teamId, user.teamId) : eq(users.id, user.id))
    .orderBy(desc(eq(users.id, user.id)), users.id);
}

export function getCheckpoint(user: User, heads: StreamPosition[]): string {
  const head = heads.find(({ ownerId }) => ownerId === user.id);
  if (!head) throw new Error(`User ${user.id} has no revision`);
  return head.revision;
}

export async function loadCheckpoint(db: Queryable, user: User): Promise<string> {
  const heads = await db
    .select({ ownerId: revisions.ownerId, revision: revisions.id, version: revisions.version })
    .from(revisions)
    .where(eq(revisions.ownerId, user.id))
    .orderBy(desc(revisions.version))
    .limit(1);
  return getCheckpoint(user, heads);
}

export async function findMissingRevisions(db: Queryable, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .select({ id: revisions.id })
    .from(revisions)
    .where(sql`${revisions.id} = any(${sql.param(ids)}::uuid[])`);
  const knownIds = new Set(rows.map(row => row.id));
  return ids.filter(id => !knownIds.has(id));
}
