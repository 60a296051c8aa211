import type { TeamInvite } from '@vencejo/core';
import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { teams } from './users';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    /** A pending invite past `expiresAt` is reported as expired. */
    status: text().$type<Exclude<TeamInvite['status'], 'expired'>>().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('invites_team_index').on(table.teamId),
    index('invites_email_index').on(table.email),
  ],
);
