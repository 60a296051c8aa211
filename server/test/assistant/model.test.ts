import type { RequestHandler } from 'express';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { buildFlightFields } from '../../../core/test/support/records';
import { containsClearance } from '../../src/features/assistant/clearance';
import { fetchChatCompletion } from '../../src/providers/chatCompletions';
import { createRecord } from '../support/syncRequests';
import { startTestServer } from '../support/testServer';
import type { TestAccount } from '../support/testServer';
import {
  createReplyHandler,
  getQuestionCount,
  postQuestion,
  QUESTION,
  startChatStandIn,
} from './support';

const MODEL_TEXT = 'In A2 a policy is compulsory.';

const chat = await startChatStandIn();
const server = await startTestServer({
  environment: {
    ASSISTANT_URL: chat.url,
    ASSISTANT_KEY: 'test-key',
    ASSISTANT_MODEL: 'test-model',
  },
});
let account: TestAccount;

beforeEach(async () => {
  chat.requests = [];
  chat.handler = createReplyHandler({ content: MODEL_TEXT });
  account = await server.createAccount();
});
afterAll(async () => {
  await chat.stop();
  await server.stop();
});

test('the model gets the configured name and key, the matching note and the question', async () => {
  await postQuestion(account);
  expect(chat.requests[0]!.headers.authorization).toBe('Bearer test-key');
  expect(chat.requests[0]!.body).toMatchObject({
    model: 'test-model',
    stream: false,
    messages: [
      { role: 'system', content: expect.stringContaining('Liability insurance') },
      { role: 'user', content: QUESTION },
    ],
  });
});

test('a follow-up is sent with the previous exchange and its notes', async () => {
  await postQuestion(account);
  await postQuestion(account, { text: 'Why?' });
  expect(chat.requests[1]!.body.messages).toEqual([
    { role: 'system', content: expect.stringContaining('Liability insurance') },
    { role: 'user', content: QUESTION },
    { role: 'assistant', content: MODEL_TEXT },
    { role: 'user', content: 'Why?' },
  ]);
});

test.each([
  ['a separate field', { content: MODEL_TEXT, reasoning_content: 'Let me see' }],
  ['a think block', { content: `<think>Let me\nsee</think>\n${MODEL_TEXT}` }],
  ['an unopened think block', { content: `Let me see</think>${MODEL_TEXT}` }],
])('reasoning in %s is hidden', async (_name, message) => {
  chat.handler = createReplyHandler(message);
  expect((await postQuestion(account)).body).toMatchObject({
    origin: 'model',
    passages: [{ text: MODEL_TEXT }],
  });
});

test.each<[string, RequestHandler]>([
  ['an error status', (_request, response) => response.status(503).json({ error: {} })],
  ['a body that is not JSON', (_request, response) => response.send('<html>')],
  ['null content', createReplyHandler({ content: null })],
  ['unfinished reasoning', createReplyHandler({ content: '<think>Let me' })],
  ['a truncated reply', createReplyHandler({ content: 'No policy is needed unless' }, 'length')],
  ['unstorable text', createReplyHandler({ content: 'a\u0000b' })],
  ['a clearance to fly', createReplyHandler({ content: 'No, you may fly.' })],
])('after %s, the notes answer', async (_name, handler) => {
  chat.handler = handler;
  expect((await postQuestion(account)).body).toMatchObject({
    origin: 'notes',
    passages: [{ title: 'Insurance' }],
  });
});

test('a model that does not respond times out', async () => {
  chat.handler = () => undefined;
  await expect(fetchChatCompletion({ origin: chat.url, timeoutMs: 50 }, [])).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test('the base URL may end in /v1', async () => {
  expect(await fetchChatCompletion({ origin: `${chat.url}/v1`, timeoutMs: 5000 }, [])).toBe(
    MODEL_TEXT,
  );
});

test('a question that the model declines is not counted', async () => {
  chat.handler = createReplyHandler({ content: 'NO_ANSWER' });
  expect((await postQuestion(account)).body.origin).toBe('none');
  expect(await getQuestionCount(account)).toBe(0);
});

test('the model is not called without material', async () => {
  await postQuestion(account, { text: 'Who won the league?' }).expect(200);
  expect(chat.requests).toHaveLength(0);
});

test('only 20 of 30 simultaneous questions on Free reach the model', async () => {
  await Promise.all(Array.from({ length: 30 }, () => postQuestion(account)));
  expect(chat.requests).toHaveLength(20);
});

test('no database connection is held during the model call', async () => {
  chat.handler = () => undefined;
  const response = postQuestion(account).then();
  await vi.waitUntil(() => chat.requests.length === 1, 10_000);
  const { idleCount, totalCount } = server.db.$client;
  chat.requests[0]!.res!.sendStatus(503);
  await response;
  expect(idleCount).toBe(totalCount);
});

test("the verdict lines that the model was given precede the model's text", async () => {
  const flightId = await createRecord(account, 'flight', buildFlightFields());
  chat.handler = createReplyHandler({ content: 'Everything looks lovely.' });
  const { body } = await postQuestion(account, { flightId });
  const [verdictLines, modelText] = body.text.split('\n\n');
  expect(verdictLines).toContain('Airspace: Check incomplete');
  expect(chat.requests[0]!.body.messages[0].content).toContain(verdictLines);
  expect(modelText).toBe('Everything looks lovely.');
});

test.each([
  'You can legally fly there.',
  'It’s safe to fly.',
  'All clear!',
  'Sí, puedes volar.',
  'No, podrás volar sin él.',
  'Tienes vía libre.',
])('"%s" is a clearance', text => {
  expect(containsClearance(text)).toBe(true);
});

test.each([
  'You cannot fly there.',
  'You can’t fly.',
  'It isn’t safe to fly.',
  'No puedes volar ahí.',
  'No se puede volar.',
])('"%s" is not a clearance', text => {
  expect(containsClearance(text)).toBe(false);
});
