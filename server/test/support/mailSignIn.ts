import type { Session } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { Mailbox } from '../../../dev/server/mailbox';
import type { TestAccount } from './testServer';

export function readSignInCode(mailbox: Mailbox, email: string) {
  return /^\d{6}$/m.exec(mailbox.findLatestMail(email)!.text)![0];
}

/** Signs in as a pilot does, with the code that arrives over SMTP. */
export async function signInByMail(
  url: string,
  mailbox: Mailbox,
  email = `${randomUUID()}@example.test`,
): Promise<TestAccount> {
  await supertest(url).post('/auth/request').send({ email }).expect(200);
  const code = readSignInCode(mailbox, email);
  const response = await supertest(url).post('/auth/verify').send({ email, code }).expect(200);
  return connectAccount(url, response.body);
}

/** The same session, used with the server at `url`. */
export function connectAccount(url: string, { token, user }: Session): TestAccount {
  return { token, user, api: supertest.agent(url).auth(token, { type: 'bearer' }) };
}
