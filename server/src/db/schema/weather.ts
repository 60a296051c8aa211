import { jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

/** The last good response of each weather resource, shared by all server processes. */
export const weatherCopies = pgTable('weather_copies', {
  key: text().primaryKey(),
  value: jsonb().notNull(),
  fetchedAt: timestamp({ withTimezone: true }).notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
