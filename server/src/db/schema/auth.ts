import type { Language } from '@vencejo/core';
import { bigint, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** The pending sign-in of an address. A new request replaces the earlier one. */
export const signInChallenges = pgTable('sign_in_challenges', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  linkTokenHash: text().notNull().unique('sign_in_challenges_link_unique'),
  language: text().$type<Language>().notNull(),
  failedAttemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

/** The columns, in this order, that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
