import type { AssistantAnswer } from '@vencejo/core';
import { isNull } from 'drizzle-orm';
import {
  bigint,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users';

export const assistantExchanges = pgTable(
  'assistant_exchanges',
  {
    /** Orders the history, and tells apart two attempts at one question. */
    sequence: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    questionId: uuid().notNull(),
    question: text().notNull(),
    flightId: uuid(),
    askedAt: timestamp({ withTimezone: true }).notNull(),
    /** Null while the row is a reservation for a question that is being answered. */
    answer: jsonb().$type<AssistantAnswer>(),
  },
  table => [
    uniqueIndex('assistant_exchanges_question_index').on(table.userId, table.questionId),
    index('assistant_exchanges_history_index').on(table.userId, table.sequence),
    index('assistant_exchanges_reservation_index').on(table.askedAt).where(isNull(table.answer)),
  ],
);
export type ExchangeRow = typeof assistantExchanges.$inferSelect;
