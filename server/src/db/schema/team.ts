import type { ActivityVerb, ApprovalDecision, TaskStatus } from '@vencejo/core';
import { bigint, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { invites } from './invites';
import { records } from './records';
import { teams, users } from './users';

const teamRowColumns = {
  id: uuid().primaryKey().defaultRandom(),
  teamId: uuid()
    .notNull()
    .references(() => teams.id, { onDelete: 'cascade' }),
};

export const tasks = pgTable(
  'tasks',
  {
    ...teamRowColumns,
    assigneeId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    /** `YYYY-MM-DD`. */
    dueDate: text(),
    flightId: uuid().references(() => records.id, { onDelete: 'set null' }),
    /** A copy, because the assignee may not be a reader of the flight. */
    flightTitle: text(),
    status: text().$type<TaskStatus>().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('tasks_team_index').on(table.teamId, table.status),
    index('tasks_assignee_index').on(table.assigneeId),
    index('tasks_flight_index').on(table.flightId),
  ],
);

export const approvals = pgTable(
  'approvals',
  {
    id: uuid().primaryKey(),
    flightId: uuid()
      .notNull()
      .references(() => records.id, { onDelete: 'cascade' }),
    planVersion: integer().notNull(),
    approverId: uuid().references(() => users.id, { onDelete: 'set null' }),
    decision: text().$type<ApprovalDecision>().notNull(),
    comment: text().notNull(),
    at: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('approvals_flight_index').on(table.flightId),
    index('approvals_approver_index').on(table.approverId),
  ],
);

/** Names are copied in, so the feed reveals nothing that a former member changes later. */
export const activityEvents = pgTable(
  'activity_events',
  {
    ...teamRowColumns,
    /** Assigned under the team's lock, so within a team it follows commit order. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    actorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    actorName: text().notNull(),
    verb: text().$type<ActivityVerb>().notNull(),
    targetId: uuid().notNull(),
    targetName: text().notNull(),
    /** The user who is, or owns, the target. Deleting their account deletes the event. */
    targetUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    inviteId: uuid().references(() => invites.id, { onDelete: 'cascade' }),
    approvalId: uuid().references(() => approvals.id, { onDelete: 'cascade' }),
    at: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('activity_events_team_index').on(table.teamId, table.sequence),
    index('activity_events_actor_index').on(table.actorId, table.sequence),
    index('activity_events_target_user_index').on(table.targetUserId),
    index('activity_events_invite_index').on(table.inviteId),
    index('activity_events_approval_index').on(table.approvalId),
  ],
);
