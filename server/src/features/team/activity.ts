import { getMemberName, isTeamManager } from '@vencejo/core';
import type { ActivityPage, ActivityQuery, User } from '@vencejo/core';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { activityEvents, approvals } from '../../db/schema/team';
import { createPlaceholders, defineStatement } from '../../db/statement';
import { assertPermitted, requireTeamId } from './teamScope';
import type { TeamScope } from './teamScope';

export const ACTIVITY_PAGE_SIZE = 30;

type NewEvent = Omit<typeof activityEvents.$inferInsert, 'teamId' | 'actorId' | 'actorName' | 'at'>;

const selectEvents = defineStatement('select_activity_events', db => {
  const { id, sequence, actorId, actorName, verb, targetId, targetName, at } = activityEvents;
  return db
    .select({
      sequence,
      comment: approvals.comment,
      event: { id, actorId, actorName, verb, targetId, targetName, at },
    })
    .from(activityEvents)
    .leftJoin(approvals, eq(approvals.id, activityEvents.approvalId))
    .where(
      and(
        eq(activityEvents.teamId, sql.placeholder('teamId')),
        eq(actorId, sql`coalesce(${sql.placeholder('actorId')}, ${actorId})`),
        lt(sequence, sql.placeholder('cursor')),
      ),
    )
    .orderBy(desc(sequence))
    .limit(ACTIVITY_PAGE_SIZE + 1);
});

const insertEvent = defineStatement('insert_activity_event', db =>
  db.insert(activityEvents).values({
    ...createPlaceholders(['teamId', 'actorId', 'actorName', 'verb', 'at']),
    ...createPlaceholders(['targetId', 'targetName', 'targetUserId', 'inviteId', 'approvalId']),
  }),
);

export async function recordActivity(
  { transaction, team, user, now }: TeamScope,
  event: NewEvent,
): Promise<void> {
  await insertEvent(transaction, {
    targetUserId: null,
    inviteId: null,
    approvalId: null,
    ...event,
    teamId: team.id,
    actorId: user.id,
    actorName: getMemberName(user),
    at: now,
  });
}

export async function loadActivityPage(
  db: Queryable,
  user: User,
  query: ActivityQuery,
): Promise<ActivityPage> {
  const teamId = requireTeamId(user);
  assertPermitted(isTeamManager(user));
  const rows = await selectEvents(db, {
    teamId,
    actorId: query.actorId ?? null,
    cursor: query.cursor ?? Number.MAX_SAFE_INTEGER,
  });
  const page = rows.slice(0, ACTIVITY_PAGE_SIZE);
  const lastRow = page.at(-1);
  return {
    events: page.map(({ event, comment }) => ({ ...event, comment, at: event.at.toISOString() })),
    nextCursor: lastRow && rows.length > page.length ? lastRow.sequence : null,
  };
}
