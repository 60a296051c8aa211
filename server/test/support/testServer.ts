import type { Language, PlanId } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { users } from '../../src/db/schema/users';
import { runTransaction } from '../../src/db/transaction';
import { loadUser } from '../../src/features/account/loadUser';
import { signInVerifiedEmail } from '../../src/features/auth';
import { createLogger } from '../../src/logger';
import { createSmtpMailer } from '../../src/providers/mailer';
import { createStoreVerifiers } from '../../src/providers/stores';
import type { StoreVerifiers } from '../../src/providers/stores';
import { startServer } from '../../src/server';
import { parseSettings, settingsSchema } from '../../src/settings';
import { createTestDeployment } from './testDeployment';

interface TestServerOptions {
  environment?: Record<string, string>;
  storeVerifiers?: StoreVerifiers;
}

interface AccountOptions {
  email?: string;
  language?: Language;
  plan?: PlanId;
}

/** A running clock that tests can move. */
function createClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setTime(instant: string) {
      offsetMs = Date.parse(instant) - Date.now();
    },
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}

/** Starts the real server on loopback, with a new database and mailbox. Jobs run only on request. */
export async function startTestServer(options: TestServerOptions = {}) {
  const deployment = await createTestDeployment();
  const settings = parseSettings(settingsSchema, {
    ...deployment.environment,
    PORT: '0',
    ...options.environment,
  });
  const clock = createClock();
  const logLines: string[] = [];
  const server = await startServer({
    settings,
    logger: createLogger('info', { write: line => logLines.push(line) }),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    storeVerifiers: options.storeVerifiers ?? createStoreVerifiers(settings),
    getNow: clock.getNow,
  });
  const { context } = server;
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    context,
    db: context.db,
    clock,
    deployment,
    mailbox: deployment.mailbox,
    logLines,
    jobNames: server.jobs.map(job => job.name),
    /** Sends requests without a session. */
    anonymous: supertest(url),

    /** Opens a session, creating the account if the address is new. */
    async createAccount({
      email = `${randomUUID()}@example.test`,
      language = 'en',
      plan,
    }: AccountOptions = {}) {
      const { token, user } = await runTransaction(context.db, transaction =>
        signInVerifiedEmail(context, transaction, { email, language }),
      );
      if (plan) await context.db.update(users).set({ plan }).where(eq(users.id, user.id));
      return {
        token,
        user: await loadUser(context.db, user.id),
        api: supertest.agent(url).auth(token, { type: 'bearer' }),
      };
    },

    async runJob(name: string) {
      await server.jobs.find(job => job.name === name)!.run(new AbortController().signal);
    },

    async stop() {
      await server.stop();
      await deployment.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['createAccount']>>;
