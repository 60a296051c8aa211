import type { ChangeResult, Entity, Fields } from '@vencejo/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users';

export type Audience = 'admins' | 'members';

/** Every synced record. Core's entity schemas validate `fields`. */
export const records = pgTable(
  'records',
  {
    id: uuid().primaryKey(),
    entity: text().$type<Entity>().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    fields: jsonb().$type<Fields>().notNull(),
    /** The characters that `fields` takes as JSON. It bounds the size of a pull's page. */
    fieldsLength: integer().notNull(),
    referencedIds: uuid().array().notNull(),
    deleted: boolean().notNull(),
    /** The team that the record is, or last was, shared with. */
    teamId: uuid(),
    /** Who in that team reads the record. Null once sharing has ended. */
    audience: text().$type<Audience>(),
    /** A team member, other than the owner, who reads and edits the record. */
    assigneeId: uuid(),
    /** Earlier owners and assignees, whose phones may still hold a copy. */
    formerEditorIds: uuid().array().notNull().default([]),
    revision: uuid().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    uniqueIndex('records_owner_version_index').on(table.ownerId, table.version),
    index('records_owner_entity_index').on(table.ownerId, table.entity),
    // With `fastupdate`, every lookup would scan a pending list of up to 4 MB.
    index('records_references_index').using('gin', table.referencedIds).with({ fastupdate: 'off' }),
    index('records_former_editors_index')
      .using('gin', table.formerEditorIds)
      .where(sql`${table.formerEditorIds} <> '{}'`),
  ],
);
export type RecordRow = typeof records.$inferSelect;

/**
 * One row per write. `version` counts an owner's writes under the account lock, so it follows
 * commit order. A client that holds an `id` missing from this table has seen a write that was
 * lost in a restore.
 */
export const revisions = pgTable(
  'revisions',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    version: bigint({ mode: 'number' }).notNull(),
  },
  table => [uniqueIndex('revisions_owner_version_index').on(table.ownerId, table.version)],
);

/** The result of each change that took effect, returned again when the change is repeated. */
export const appliedChanges = pgTable(
  'applied_changes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    result: jsonb().$type<ChangeResult>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);
