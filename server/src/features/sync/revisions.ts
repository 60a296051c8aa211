import type { User } from '@vencejo/core';
import { desc, eq, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { revisions } from '../../db/schema/records';
import { users } from '../../db/schema/users';
import { defineStatement, matchIds } from '../../db/statement';

/** A point in one owner's sequence of writes. */
export interface StreamPosition {
  ownerId: string;
  revision: string;
  version: number;
}

const selectStreamHeads = defineStatement('select_stream_heads', db => {
  const isCaller = eq(users.id, sql.placeholder('userId'));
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
    .where(or(isCaller, eq(users.teamId, sql.placeholder('teamId'))))
    .orderBy(desc(isCaller), users.id);
});

const selectRevisionIds = defineStatement('select_revision_ids', db =>
  db.select({ id: revisions.id }).from(revisions).where(matchIds(revisions.id)),
);

/** The latest write of the user and of each team mate. Every account has written its profile. */
export function loadStreamHeads(db: Queryable, user: User): Promise<StreamPosition[]> {
  return selectStreamHeads(db, { userId: user.id, teamId: user.teamId });
}

export function getCheckpoint(user: User, heads: StreamPosition[]): string {
  const head = heads.find(({ ownerId }) => ownerId === user.id);
  if (!head) throw new Error(`User ${user.id} has no revision`);
  return head.revision;
}

export async function loadCheckpoint(db: Queryable, user: User): Promise<string> {
  return getCheckpoint(user, await selectStreamHeads(db, { userId: user.id, teamId: null }));
}

export async function findMissingRevisions(db: Queryable, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await selectRevisionIds(db, { ids });
  const knownIds = new Set(rows.map(row => row.id));
  return ids.filter(id => !knownIds.has(id));
}
