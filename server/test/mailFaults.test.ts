import { simpleParser } from 'mailparser';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startMailbox } from '../../dev/server/mailbox';
import { readSignInCode, signInByMail } from './support/mailSignIn';
import { startTestServer } from './support/testServer';
import type { TestServer } from './support/testServer';

let server: TestServer;
/** Nothing listens here between tests. */
let smtpPort: number;
beforeAll(async () => {
  const mailbox = await startMailbox();
  smtpPort = Number(new URL(mailbox.smtpUrl).port);
  server = await startTestServer({
    environment: { SMTP_URL: `${mailbox.smtpUrl}?greetingTimeout=2000` },
  });
  await mailbox.stop();
});
afterAll(() => server.stop());

function requestCode(email = `${randomUUID()}@example.test`) {
  return server.anonymous.post('/auth/request').send({ email });
}

/** Rejects each message with a reply that quotes it, as a spam filter can. */
async function startRejectingServer() {
  const texts: string[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const { text = '' } = await simpleParser(stream);
      texts.push(text);
      callback(new Error(`${envelope.rcptTo[0]?.address} ${text.replace(/\s+/g, ' ')}`));
    },
  });
  await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtpServer.close(resolve)));
  return texts;
}

test('a sign-in request answers 503 while the mail server is down', async () => {
  expect((await requestCode().expect(503)).body.error.code).toBe('mail_unavailable');
});

test('a sign-in request answers 503 when the mail server sends no greeting', async () => {
  const silentServer = createServer(socket => socket.resume()).listen(smtpPort, '127.0.0.1');
  await once(silentServer, 'listening');
  onTestFinished(async () => void (await once(silentServer.close(), 'close')));
  expect((await requestCode().expect(503)).body.error.code).toBe('mail_unavailable');
});

test('a pilot who kept trying during an outage signs in once it ends', async () => {
  const email = `${randomUUID()}@example.test`;
  for (let count = 0; count < 6; count++) await requestCode(email).expect(503);
  const mailbox = await startMailbox(smtpPort);
  onTestFinished(() => mailbox.stop());
  expect((await signInByMail(server.url, mailbox, email)).user.email).toBe(email);
});

test('a delivered code still works after a failed request for another', async () => {
  const email = `${randomUUID()}@example.test`;
  const mailbox = await startMailbox(smtpPort);
  await requestCode(email).expect(200);
  await mailbox.stop();
  await requestCode(email).expect(503);
  const code = readSignInCode(mailbox, email);
  expect((await server.anonymous.post('/auth/verify').send({ email, code })).status).toBe(200);
});

test('the log of a rejected mail has the reply code but no address, code or link token', async () => {
  const texts = await startRejectingServer();
  const email = `${randomUUID()}@example.test`;
  await requestCode(email).expect(503);

  const log = server.logLines.join();
  expect(log).toContain('DATA was answered with 450');
  expect(log).not.toContain(email);
  expect(log).not.toContain(/token=(\S+)/.exec(texts[0]!)![1]);
  expect(log).not.toMatch(new RegExp(`\\b${/^\d{6}$/m.exec(texts[0]!)![0]}\\b`));
});
