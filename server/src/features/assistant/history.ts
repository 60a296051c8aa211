import type { AssistantAnswer, AssistantExchange, AssistantHistoryPage } from '@vencejo/core';
import { and, desc, eq, isNotNull, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { assistantExchanges as exchanges } from '../../db/schema/assistant';
import type { ExchangeRow } from '../../db/schema/assistant';
import { defineStatement } from '../../db/statement';

const PAGE_SIZE = 20;

const selectHistory = defineStatement('select_assistant_history', db =>
  db
    .select()
    .from(exchanges)
    .where(
      and(
        eq(exchanges.userId, sql.placeholder('userId')),
        isNotNull(exchanges.answer),
        lt(exchanges.sequence, sql.placeholder('before')),
      ),
    )
    .orderBy(desc(exchanges.sequence))
    .limit(PAGE_SIZE + 1),
);

export function toExchange(row: ExchangeRow, answer: AssistantAnswer): AssistantExchange {
  const { questionId: id, question, flightId, askedAt } = row;
  return { ...answer, id, question, flightId, at: askedAt.toISOString() };
}

export async function loadHistoryPage(
  db: Database,
  userId: string,
  before = Number.MAX_SAFE_INTEGER,
): Promise<AssistantHistoryPage> {
  const rows = await selectHistory(db, { userId, before });
  const pageRows = rows.slice(0, PAGE_SIZE);
  const cursorRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
  return {
    exchanges: pageRows.flatMap(row => (row.answer ? toExchange(row, row.answer) : [])),
    nextCursor: cursorRow?.sequence ?? null,
  };
}
