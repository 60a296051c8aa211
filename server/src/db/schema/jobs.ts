import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const jobSchedule = pgTable('job_schedule', {
  name: text().primaryKey(),
  nextRunAt: timestamp({ withTimezone: true }).notNull(),
});
