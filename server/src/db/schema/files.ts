import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users';

export const files = pgTable(
  'files',
  {
    storageKey: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The hexadecimal digest of the content, which identifies a repeated upload. */
    sha256: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedAt: timestamp({ withTimezone: true }).notNull(),
    /** Set once no record uses the file. It then counts against no quota and is not served. */
    releasedAt: timestamp({ withTimezone: true }),
  },
  table => [uniqueIndex('files_owner_content_index').on(table.ownerId, table.sha256)],
);
export type FileRow = typeof files.$inferSelect;

/** The records that a file's uploader has attached it to. */
export const fileLinks = pgTable(
  'file_links',
  {
    storageKey: uuid()
      .notNull()
      .references(() => files.storageKey, { onDelete: 'cascade' }),
    /** Not a foreign key: a new record's links are written before its row. */
    recordId: uuid().notNull(),
  },
  table => [
    primaryKey({ columns: [table.storageKey, table.recordId] }),
    index('file_links_record_index').on(table.recordId),
  ],
);
