import { assistantHistoryPageSchema, MS_PER_DAY, MS_PER_MINUTE } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { MESSAGES } from '../../src/features/assistant/messages';
import { reserveQuestion } from '../../src/features/assistant/reservations';
import { startTestServer } from '../support/testServer';
import type { TestAccount, TestServer } from '../support/testServer';
import { getQuestionCount, postQuestion, QUESTION } from './support';

const OFF_TOPIC_QUESTION = 'Who won the league?';

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.reset();
  account = await server.createAccount();
});
afterAll(() => server.stop());

async function postConcurrently(count: number, body?: object) {
  const responses = await Promise.all(
    Array.from({ length: count }, () => postQuestion(account, body)),
  );
  return responses.map(response => response.status);
}

async function getHistoryPage(reader: TestAccount, before?: number | null) {
  const { body } = await reader.api.get('/assistant/history').query({ before }).expect(200);
  return assistantHistoryPageSchema.parse(body);
}

/** Leaves what a process that stopped in the middle of an answer would. */
async function createAbandonedReservation() {
  const questionId = randomUUID();
  await reserveQuestion(server.context, {
    userId: account.user.id,
    questionId,
    question: QUESTION,
    flightId: null,
  });
  return questionId;
}

describe('without a model', () => {
  test.each([
    ['the note', 'compulsory for every flight in A2'],
    ['its article', 'Royal Decree 517/2024, art. 8'],
    ['that no model wrote it', MESSAGES.en.origins.notes],
    ['the disclaimer', MESSAGES.en.disclaimer],
  ])('the text includes %s', async (_name, expectedText) => {
    expect((await postQuestion(account)).body.text).toContain(expectedText);
  });

  test("the answer is in the question's language, whatever the account's", async () => {
    const { body } = await postQuestion(account, { text: '¿Necesito un seguro?' });
    expect(body.text).toContain('responsabilidad civil');
  });

  test('an off-topic question gets an admission and the disclaimer', async () => {
    const { noAnswer, origins, disclaimer } = MESSAGES.en;
    const { body } = await postQuestion(account, { text: OFF_TOPIC_QUESTION });
    expect(body.text).toBe([noAnswer, origins.none, disclaimer].join('\n\n'));
  });
});

test.each([
  ['blank text', { text: ' \n' }],
  ['overlong text', { text: 'a'.repeat(1001) }],
  ['a NUL character', { text: 'wind\u0000' }],
  ['a malformed flightId', { flightId: 'current' }],
])('%s is refused', async (_name, body) => {
  expect((await postQuestion(account, body)).status).toBe(400);
});

describe('quota', () => {
  test('exactly 20 of 30 simultaneous questions are answered on Free', async () => {
    const statuses = await postConcurrently(30);
    expect(statuses.sort()).toEqual([...Array(20).fill(200), ...Array(10).fill(402)]);
    expect(await getQuestionCount(account)).toBe(20);
  });

  test('the count restarts in the next month', async () => {
    await postConcurrently(20);
    server.clock.advanceBy(32 * MS_PER_DAY);
    expect((await postQuestion(account)).status).toBe(200);
  });

  test('a question without an answer is not counted', async () => {
    await postQuestion(account, { text: OFF_TOPIC_QUESTION }).expect(200);
    expect(await getQuestionCount(account)).toBe(0);
  });

  test('a failed question is not counted', async () => {
    await postQuestion(account, { flightId: randomUUID() }).expect(404);
    expect(await getQuestionCount(account)).toBe(0);
  });

  test('simultaneous repeats of an id count once', async () => {
    await postConcurrently(5, { id: randomUUID() });
    expect(await getQuestionCount(account)).toBe(1);
  });

  test('a repeat of the 20th question gets its stored answer', async () => {
    await postConcurrently(19);
    const id = randomUUID();
    const { body } = await postQuestion(account, { id }).expect(200);
    expect((await postQuestion(account, { id })).body).toEqual(body);
  });

  test('an id cannot be reused for another question', async () => {
    const id = randomUUID();
    await postQuestion(account, { id });
    const { body } = await postQuestion(account, { id, text: 'What is Kp?' });
    expect(body.error.code).toBe('question_id_reused');
  });

  test('the cleanup job releases an abandoned reservation', async () => {
    await createAbandonedReservation();
    server.clock.advanceBy(2 * MS_PER_MINUTE);
    await server.runJob('assistant-cleanup');
    expect(await getQuestionCount(account)).toBe(0);
  });

  test('a retry replaces an abandoned reservation once it has expired', async () => {
    const id = await createAbandonedReservation();
    expect((await postQuestion(account, { id })).body.error.code).toBe('question_pending');
    server.clock.advanceBy(2 * MS_PER_MINUTE);
    expect((await postQuestion(account, { id })).status).toBe(200);
  });

  test('uncounted questions are rate-limited', async () => {
    await postConcurrently(60, { text: OFF_TOPIC_QUESTION });
    expect((await postQuestion(account)).status).toBe(429);
  });
});

describe('history', () => {
  test('pages hold every exchange once, newest first', async () => {
    const pilot = await server.createAccount({ plan: 'pro' });
    const questions = Array.from({ length: 23 }, (_value, index) => `Is Kp ${index} high?`);
    for (const text of questions) await postQuestion(pilot, { text });
    const firstPage = await getHistoryPage(pilot);
    const lastPage = await getHistoryPage(pilot, firstPage.nextCursor);
    const exchanges = [...firstPage.exchanges, ...lastPage.exchanges];
    expect(exchanges.map(exchange => exchange.question)).toEqual(questions.reverse());
    expect(lastPage.nextCursor).toBeNull();
  });

  test("it holds no other account's questions", async () => {
    await postQuestion(account).expect(200);
    expect((await getHistoryPage(await server.createAccount())).exchanges).toEqual([]);
  });
});
