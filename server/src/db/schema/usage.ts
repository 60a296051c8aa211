import type { LimitId } from '@vencejo/core';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** One row for each flight, report or question counted against a monthly limit. */
export const usageClaims = pgTable(
  'usage_claims',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    limitId: text().$type<LimitId>().notNull(),
    subjectId: uuid().notNull(),
    /** `YYYY-MM` in Europe/Madrid. */
    month: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.limitId, table.subjectId] }),
    index('usage_claims_month_index').on(table.userId, table.month, table.limitId),
  ],
);
