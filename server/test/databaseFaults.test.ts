import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Client } from 'pg';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { buildDroneFields } from '../../core/test/support/records';
import { runTransaction } from '../src/db/transaction';
import { lockAccount } from '../src/features/account/lockAccount';
import { buildCreation, postChanges, pullAllRecords } from './support/syncRequests';
import { startTestServer } from './support/testServer';
import type { TestAccount, TestServer } from './support/testServer';

const WAIT_OPTIONS = { timeout: 8000 };

let server: TestServer;
let account: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await server.createAccount();
});
afterAll(() => server.stop());

function waitForEmptyPool() {
  return vi.waitFor(() => expect(server.db.$client.totalCount).toBe(0), WAIT_OPTIONS);
}

function waitForBlockedQuery() {
  const blockedQueries = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await server.db.execute(blockedQueries)).rowCount, WAIT_OPTIONS);
}

describe('while the database refuses connections', () => {
  beforeEach(async () => {
    await server.deployment.allowConnections(false);
    await server.deployment.terminateConnections();
    await waitForEmptyPool();
    return () => server.deployment.allowConnections(true);
  });

  test.each([
    ['GET /health', () => server.anonymous.get('/health')],
    ['POST /auth/request', () => server.anonymous.post('/auth/request').send(account.user)],
    ['POST /sync', () => postChanges(account)],
  ])('%s answers 503', async (_route, sendRequest) => {
    expect((await sendRequest().expect(503)).body.error.code).toBe('database_unavailable');
  });

  test('the server recovers as soon as it accepts them again', async () => {
    await postChanges(account).expect(503);
    await server.deployment.allowConnections(true);
    expect((await postChanges(account)).status).toBe(200);
  });
});

test('a push whose connection is terminated answers 503, and takes effect when resent', async () => {
  const change = buildCreation('drone', buildDroneFields());
  let status: number | undefined;
  // Holding the account's lock keeps the push waiting inside its transaction.
  const lockHolder = runTransaction(server.db, async transaction => {
    await lockAccount(transaction, account.user.id);
    [{ status }] = await Promise.all([
      postChanges(account, change),
      waitForBlockedQuery().then(server.deployment.terminateConnections),
    ]);
  });
  await Promise.allSettled([lockHolder]);
  await waitForEmptyPool();

  expect(status).toBe(503);
  await postChanges(account, change).expect(200);
  expect((await pullAllRecords(account)).map(({ id }) => id)).toContain(change.recordId);
});

test('a connection lost as its transaction begins is removed from the pool', async () => {
  const pool = server.db.$client;
  pool.once('acquire', (client: Client) => client.connection.stream.destroy());
  await expect(runTransaction(server.db, async () => undefined)).rejects.toThrow('does not answer');
  expect(pool.totalCount - pool.idleCount).toBe(0);
});

describe('the log of a failed query', () => {
  async function refuseInserts(table: string, condition: string) {
    const { $client } = server.db;
    await $client.query(`alter table ${table} add constraint fault check (${condition}) not valid`);
    onTestFinished(
      async () => void (await $client.query(`alter table ${table} drop constraint fault`)),
    );
    server.logLines.length = 0;
  }

  test.each([
    ['a violated constraint', 'false', '23514'],
    ['a value that PostgreSQL quotes', "split_part(email, '@', 1)::integer > 0", '22P02'],
  ])('has the SQLSTATE but no address or hash after %s', async (_cause, condition, sqlState) => {
    await refuseInserts('sign_in_challenges', condition);
    const localPart = randomUUID();
    const email = `${localPart}@example.test`;
    await server.anonymous.post('/auth/request').send({ email }).expect(500);

    const log = server.logLines.join();
    expect(log).toContain(`"code":"${sqlState}"`);
    expect(log).not.toContain(localPart);
    expect(log).not.toMatch(/[", ][\w-]{43}[",]/);
  });
});
