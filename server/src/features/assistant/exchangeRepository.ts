import { ASSISTANT_REQUEST_TIMEOUT_MS } from '@vencejo/core';
import type { AssistantAnswer, AssistantExchange, AssistantHistoryPage } from '@vencejo/core';
import { and, desc, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Database, Transaction } from '../../db/client';
import { assistantExchanges as exchanges } from '../../db/schema/assistant';
import type { ExchangeRow } from '../../db/schema/assistant';
import { usageClaims } from '../../db/schema/usage';
import { createPlaceholders, defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';
import { lockAccount } from '../account/lockAccount';
import { claimMonthlyUsage } from '../plans/limits';

type NewQuestion = Pick<ExchangeRow, 'userId' | 'questionId' | 'question' | 'flightId'>;

const selectExchange = defineStatement('select_exchange', db =>
  db
    .select()
    .from(exchanges)
    .where(
      and(
        eq(exchanges.userId, sql.placeholder('userId')),
        eq(exchanges.questionId, sql.placeholder('questionId')),
      ),
    ),
);

const insertReservation = defineStatement('insert_reservation', db =>
  db
    .insert(exchanges)
    .values(createPlaceholders(['userId', 'questionId', 'question', 'flightId', 'askedAt']))
    .returning(),
);

export function toExchange(row: ExchangeRow, answer: AssistantAnswer): AssistantExchange {
  const { questionId: id, question, flightId, askedAt } = row;
  return { ...answer, id, question, flightId, at: askedAt.toISOString() };
}

/** Matches the reservations of a process that stopped before it answered. */
function buildExpiredCondition(now: Date): SQL | undefined {
  const cutoff = new Date(now.getTime() - ASSISTANT_REQUEST_TIMEOUT_MS);
  return and(isNull(exchanges.answer), lt(exchanges.askedAt, cutoff));
}

async function deleteClaim(
  transaction: Transaction,
  { userId, questionId }: ExchangeRow,
): Promise<void> {
  await transaction
    .delete(usageClaims)
    .where(
      and(
        eq(usageClaims.userId, userId),
        eq(usageClaims.limitId, 'questions'),
        eq(usageClaims.subjectId, questionId),
      ),
    );
}

async function deleteReservations(
  transaction: Transaction,
  userId: string,
  condition: SQL | undefined,
): Promise<void> {
  const rows = await transaction
    .delete(exchanges)
    .where(and(eq(exchanges.userId, userId), isNull(exchanges.answer), condition))
    .returning();
  for (const row of rows) await deleteClaim(transaction, row);
}

function assertReplayable(row: ExchangeRow, { question, flightId }: NewQuestion): void {
  if (row.question !== question || row.flightId !== flightId)
    throw new HttpError(409, 'question_id_reused', 'id was used with another text or flightId');
  if (!row.answer)
    throw new HttpError(409, 'question_pending', 'The question with this id is being answered');
}

/**
 * Counts the question before any work is done for it, or throws `plan_limit`. A question that was
 * already answered resolves to its existing row.
 */
export function reserveQuestion(
  { db, getNow }: AppContext,
  question: NewQuestion,
): Promise<ExchangeRow> {
  const { userId, questionId } = question;
  return db.transaction(async transaction => {
    const user = await lockAccount(transaction, userId);
    const now = getNow();
    await deleteReservations(transaction, userId, buildExpiredCondition(now));
    const [existingRow] = await selectExchange(transaction, { userId, questionId });
    if (existingRow) {
      assertReplayable(existingRow, question);
      return existingRow;
    }
    await claimMonthlyUsage({ transaction, user, now }, 'questions', questionId);
    const [row] = await insertReservation(transaction, { ...question, askedAt: now });
    if (!row) throw new Error('The insert into assistant_exchanges returned no row');
    return row;
  });
}

/** Completes a reservation. An answer whose `origin` is `none` is stored but not counted. */
export function saveAnswer(
  db: Database,
  reservation: ExchangeRow,
  answer: AssistantAnswer,
): Promise<void> {
  return db.transaction(async transaction => {
    await lockAccount(transaction, reservation.userId);
    const { rowCount } = await transaction
      .update(exchanges)
      .set({ answer })
      .where(eq(exchanges.sequence, reservation.sequence));
    if (rowCount === 0) throw new Error(`Reservation ${reservation.sequence} has expired`);
    if (answer.origin === 'none') await deleteClaim(transaction, reservation);
  });
}

export function cancelReservation(db: Database, { userId, sequence }: ExchangeRow): Promise<void> {
  return db.transaction(async transaction => {
    await lockAccount(transaction, userId);
    await deleteReservations(transaction, userId, eq(exchanges.sequence, sequence));
  });
}

export async function cancelExpiredReservations({ db, getNow }: AppContext): Promise<void> {
  const rows = await db.select().from(exchanges).where(buildExpiredCondition(getNow()));
  for (const row of rows) await cancelReservation(db, row);
}

export async function loadHistoryPage(
  db: Database,
  userId: string,
  { before, pageSize }: { before?: number; pageSize: number },
): Promise<AssistantHistoryPage> {
  const rows = await db
    .select()
    .from(exchanges)
    .where(
      and(
        eq(exchanges.userId, userId),
        isNotNull(exchanges.answer),
        before ? lt(exchanges.sequence, before) : undefined,
      ),
    )
    .orderBy(desc(exchanges.sequence))
    .limit(pageSize + 1);
  const pageRows = rows.slice(0, pageSize);
  const cursorRow = rows.length > pageSize ? pageRows.at(-1) : undefined;
  return {
    exchanges: pageRows.flatMap(row => (row.answer ? toExchange(row, row.answer) : [])),
    nextCursor: cursorRow?.sequence ?? null,
  };
}
