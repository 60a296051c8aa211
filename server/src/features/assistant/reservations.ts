import { ASSISTANT_REQUEST_TIMEOUT_MS } from '@vencejo/core';
import type { AssistantAnswer } from '@vencejo/core';
import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable, Transaction } from '../../db/client';
import { assistantExchanges as exchanges } from '../../db/schema/assistant';
import type { ExchangeRow } from '../../db/schema/assistant';
import { usageClaims } from '../../db/schema/usage';
import { createPlaceholders, defineStatement } from '../../db/statement';
import { HttpError } from '../../http/errors';
import { runWithAccountLock } from '../account/lockAccount';
import { claimMonthlyUsage } from '../plans/limits';

type NewQuestion = Pick<ExchangeRow, 'userId' | 'questionId' | 'question' | 'flightId'>;

const isUser = eq(exchanges.userId, sql.placeholder('userId'));
const isSequence = eq(exchanges.sequence, sql.placeholder('sequence'));
const isQuestionClaim = and(
  eq(usageClaims.userId, sql.placeholder('userId')),
  eq(usageClaims.limitId, 'questions'),
);

const selectExchange = defineStatement('select_exchange', db =>
  db
    .select()
    .from(exchanges)
    .where(and(isUser, eq(exchanges.questionId, sql.placeholder('questionId')))),
);

const insertReservation = defineStatement('insert_reservation', db =>
  db
    .insert(exchanges)
    .values(createPlaceholders(['userId', 'questionId', 'question', 'flightId', 'askedAt']))
    .returning(),
);

const updateAnswer = defineStatement('update_answer', db =>
  db
    .update(exchanges)
    .set({ answer: sql`${sql.placeholder('answerJson')}` })
    .where(isSequence),
);

/** Defines a statement that deletes the user's matching reservations and refunds their questions. */
function defineCancellation(
  name: string,
  condition: SQL,
): (transaction: Transaction, values: Record<string, unknown>) => Promise<unknown> {
  return defineStatement(name, db => {
    const cancelled = db.$with('cancelled').as(
      db
        .delete(exchanges)
        .where(and(isUser, isNull(exchanges.answer), condition))
        .returning({ questionId: exchanges.questionId }),
    );
    const isCancelled = inArray(usageClaims.subjectId, db.select().from(cancelled));
    return db.with(cancelled).delete(usageClaims).where(and(isQuestionClaim, isCancelled));
  });
}

const deleteReservation = defineCancellation('delete_reservation', isSequence);

const deleteExpiredReservations = defineCancellation(
  'delete_expired_reservations',
  lt(exchanges.askedAt, sql.placeholder('cutoff')),
);

const deleteClaim = defineStatement('delete_question_claim', db =>
  db
    .delete(usageClaims)
    .where(and(isQuestionClaim, eq(usageClaims.subjectId, sql.placeholder('questionId')))),
);

/** An older reservation belongs to a process that stopped before it answered. */
function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - ASSISTANT_REQUEST_TIMEOUT_MS);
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
export function reserveQuestion(context: AppContext, question: NewQuestion): Promise<ExchangeRow> {
  const { userId, questionId } = question;
  return runWithAccountLock(context, userId, async account => {
    const { transaction, now } = account;
    const [, [existingRow]] = await Promise.all([
      deleteExpiredReservations(transaction, { userId, cutoff: getExpiryCutoff(now) }),
      selectExchange(transaction, { userId, questionId }),
    ]);
    if (existingRow) {
      assertReplayable(existingRow, question);
      return existingRow;
    }
    const [, [row]] = await Promise.all([
      claimMonthlyUsage(account, 'questions', questionId),
      insertReservation(transaction, { ...question, askedAt: now }),
    ]);
    if (!row) throw new Error('The insert into assistant_exchanges returned no row');
    return row;
  });
}

async function storeAnswer(
  db: Queryable,
  { sequence }: ExchangeRow,
  answer: AssistantAnswer,
): Promise<void> {
  const { rowCount } = await updateAnswer(db, { sequence, answerJson: JSON.stringify(answer) });
  if (rowCount === 0) throw new Error(`Reservation ${sequence} has expired`);
}

/** Completes a reservation. An answer whose `origin` is `none` is stored but not counted. */
export function saveAnswer(
  context: AppContext,
  reservation: ExchangeRow,
  answer: AssistantAnswer,
): Promise<void> {
  if (answer.origin !== 'none') return storeAnswer(context.db, reservation, answer);
  return runWithAccountLock(context, reservation.userId, async ({ transaction }) => {
    await storeAnswer(transaction, reservation, answer);
    await deleteClaim(transaction, reservation);
  });
}

export async function cancelReservation(context: AppContext, row: ExchangeRow): Promise<void> {
  await runWithAccountLock(context, row.userId, ({ transaction }) =>
    deleteReservation(transaction, row),
  );
}

export async function cancelExpiredReservations(context: AppContext): Promise<void> {
  const rows = await context.db
    .select()
    .from(exchanges)
    .where(and(isNull(exchanges.answer), lt(exchanges.askedAt, getExpiryCutoff(context.getNow()))));
  for (const row of rows) await cancelReservation(context, row);
}
