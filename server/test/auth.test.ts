import { MS_PER_DAY, MS_PER_MINUTE } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { sessions, signInChallenges } from '../src/db/schema/auth';
import { startTestServer } from './support/testServer';
import type { TestServer } from './support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const createEmail = () => `${randomUUID()}@example.test`;
const postRequest = (body: object) => server.anonymous.post('/auth/request').send(body);
const postProof = (body: object) => server.anonymous.post('/auth/verify').send(body);

async function requestChallenge(email = createEmail(), language = 'en') {
  await postRequest({ email, language }).expect(200);
  const mail = server.mailbox.findLatestMail(email)!;
  const link = new URL(/https:\S+/.exec(mail.text)![0]);
  const code = /^\d{6}$/m.exec(mail.text)![0];
  const wrongCode = code === '000000' ? '000001' : '000000';
  return { email, mail, link, code, wrongCode, token: link.searchParams.get('token')! };
}

describe('sign-in code', () => {
  test('creates a Free account in the requested language', async () => {
    const { email, code } = await requestChallenge(createEmail(), 'es');
    const { body } = await postProof({ email, code }).expect(200);
    expect(body.user).toMatchObject({ email, plan: 'free', language: 'es', name: '' });
  });

  test('accepts the address in another case and the code with a space', async () => {
    const { email, code } = await requestChallenge();
    const proof = {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    };
    expect((await postProof(proof)).body.user.email).toBe(email);
  });

  test('works once under concurrent use', async () => {
    const { email, code } = await requestChallenge();
    const responses = await Promise.all([1, 2, 3].map(() => postProof({ email, code })));
    expect(responses.map(response => response.status).sort()).toEqual([200, 401, 401]);
  });

  test('expires after 10 minutes', async () => {
    const { email, code } = await requestChallenge();
    server.clock.advanceBy(10 * MS_PER_MINUTE);
    expect((await postProof({ email, code })).body.error.code).toBe('invalid_code');
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts the right code answers %i', async (attemptCount, expectedStatus) => {
    const { email, code, wrongCode } = await requestChallenge();
    await Promise.all(
      Array.from({ length: attemptCount }, () => postProof({ email, code: wrongCode })),
    );
    expect((await postProof({ email, code })).status).toBe(expectedStatus);
  });

  test('is mailed in Spanish on request', async () => {
    const { mail } = await requestChallenge(createEmail(), 'es');
    expect(mail.subject).toBe('Tu código de acceso a Vencejo');
  });
});

describe('sign-in link', () => {
  test('is not consumed by opening it in a browser', async () => {
    const { link, token } = await requestChallenge();
    const page = await server.anonymous.get(link.pathname + link.search).expect(200);
    expect(page.text).toContain(`vencejo://sign-in?token=${token}`);
    expect((await postProof({ token })).status).toBe(200);
  });

  test('invalidates the code once used', async () => {
    const { email, code, token } = await requestChallenge();
    await postProof({ token }).expect(200);
    expect((await postProof({ email, code })).status).toBe(401);
  });
});

describe('sign-in request', () => {
  test('answers the same for known and unknown addresses', async () => {
    const { user } = await server.createAccount();
    const known = await postRequest({ email: user.email });
    const unknown = await postRequest({ email: createEmail() });
    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  test('refuses the sixth request for one address', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count++) await postRequest({ email }).expect(200);
    expect((await postRequest({ email }).expect(429)).body.error.code).toBe('rate_limited');
  });

  test('refuses an address that carries a second header', async () => {
    const { status } = await postRequest({ email: 'a@example.test\r\nBcc: b@example.test' });
    expect(status).toBe(400);
  });
});

describe('secrets', () => {
  test('are stored only as hashes', async () => {
    const { code, token } = await requestChallenge();
    const account = await server.createAccount();
    const stored = JSON.stringify([
      await server.db.select().from(signInChallenges),
      await server.db.select().from(sessions),
    ]);
    for (const secret of [`"${code}"`, token, account.token]) expect(stored).not.toContain(secret);
  });

  test('and addresses stay out of the log', async () => {
    const { email, link, token } = await requestChallenge();
    await server.anonymous.get(link.pathname + link.search);
    const { body } = await postProof({ token });
    for (const secret of [email, token, body.token])
      expect(server.logLines.join()).not.toContain(secret);
  });
});

describe('session', () => {
  test('ends on sign-out', async () => {
    const { api } = await server.createAccount();
    await api.delete('/auth/session').expect(204);
    expect((await api.delete('/auth/session')).status).toBe(401);
  });

  test('expires after 180 idle days', async () => {
    const { api } = await server.createAccount();
    server.clock.advanceBy(181 * MS_PER_DAY);
    expect((await api.delete('/auth/session')).status).toBe(401);
  });

  test('is extended by use', async () => {
    const { api } = await server.createAccount();
    server.clock.advanceBy(100 * MS_PER_DAY);
    await api.get('/sync');
    server.clock.advanceBy(100 * MS_PER_DAY);
    expect((await api.delete('/auth/session')).status).toBe(204);
  });
});
