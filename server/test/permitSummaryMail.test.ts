import { URBAN_NOTICE_URL } from '@vencejo/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from './support/testServer';
import type { TestAccount, TestServer } from './support/testServer';

const ROUTE = '/permits/summary-mail';
const BODY = { flightTitle: 'Roof survey', summary: 'Radio (m): 100' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function postSummary(account: TestAccount, overrides: object = {}) {
  return account.api.post(ROUTE).send({ ...BODY, ...overrides });
}

function listMails(recipient: string) {
  return server.mailbox.messages.filter(mail => mail.to === recipient);
}

test('mails the summary and the official link to the caller', async () => {
  const account = await server.createAccount();
  await postSummary(account).expect(204);
  expect(listMails(account.user.email)).toMatchObject([
    { text: expect.stringContaining(`${URBAN_NOTICE_URL}\n\n${BODY.summary}`) },
  ]);
});

test.each([
  [undefined, 'Comunicación de vuelo urbano: Roof survey'],
  ['en', 'Urban flight notice: Roof survey'],
])('language %s on a Spanish account gives the subject "%s"', async (language, subject) => {
  const account = await server.createAccount({ language: 'es' });
  await postSummary(account, { language }).expect(204);
  expect(listMails(account.user.email)).toMatchObject([{ subject }]);
});

test('markup-like text arrives unchanged', async () => {
  const account = await server.createAccount();
  const title = 'Cádiz; "nave" <b>2</b>';
  await postSummary(account, { flightTitle: title, summary: title }).expect(204);
  expect(listMails(account.user.email)).toMatchObject([
    { subject: `Urban flight notice: ${title}`, text: expect.stringContaining(title) },
  ]);
});

test('the request cannot name another recipient', async () => {
  const account = await server.createAccount();
  const otherEmail = 'other@example.test';
  await postSummary(account, { to: otherEmail, flightTitle: `A\r\nBcc: ${otherEmail}` }).expect(
    204,
  );
  expect(listMails(otherEmail)).toEqual([]);
  expect(listMails(account.user.email)).toMatchObject([
    { subject: `Urban flight notice: A Bcc: ${otherEmail}` },
  ]);
});

test.each([
  ['empty', ' '],
  ['over 8,000 characters', 'x'.repeat(8001)],
])('refuses a summary that is %s', async (_description, summary) => {
  const account = await server.createAccount();
  const { body } = await postSummary(account, { summary }).expect(400);
  expect(body.error.message).toContain('summary');
});

test('the 11th mail in an hour is refused for that account only', async () => {
  const account = await server.createAccount();
  await Promise.all(Array.from({ length: 10 }, () => postSummary(account).expect(204)));
  await postSummary(account).expect(429);
  await postSummary(await server.createAccount()).expect(204);
});

test('requires a session', async () => {
  await server.anonymous.post(ROUTE).send(BODY).expect(401);
});
