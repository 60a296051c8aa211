import type { Change } from '@vencejo/core';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type supertest from 'supertest';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { buildDroneFields, buildFlightFields } from '../../core/test/support/records';
import { users } from '../src/db/schema/users';
import { grantPlan } from '../src/features/billing/grantPlan';
import { buildPdfContent, fillStorage, getUsedBytes, postFile } from './support/fileRequests';
import { connectAccount } from './support/mailSignIn';
import { startServerProcess } from './support/serverProcess';
import {
  buildCreation,
  buildEdit,
  createRecord,
  postChanges,
  pullAllRecords,
} from './support/syncRequests';
import { startTestServer } from './support/testServer';
import type { TestAccount, TestServer } from './support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

function postReport(account: TestAccount, id: string = randomUUID()) {
  return account.api.post('/reports').send({ id, kind: 'logbook' });
}

async function fetchAccount(account: TestAccount) {
  return (await account.api.get('/account').expect(200)).body;
}

async function sendChange(account: TestAccount, change: Change) {
  return (await postChanges(account, change)).body.results[0];
}

function buildSubmission(droneId: string) {
  return buildCreation('flight', buildFlightFields({ droneId, status: 'planned' }));
}

async function createAccountWithFlights(flightCount: number, plan?: 'pro') {
  const account = await server.createAccount({ plan });
  const droneId = await createRecord(account, 'drone', buildDroneFields());
  const changes = Array.from({ length: flightCount }, () => buildSubmission(droneId));
  await postChanges(account, ...changes).expect(200);
  return { account, droneId, flightIds: changes.map(change => change.recordId) };
}

describe('simultaneous requests to two server processes', () => {
  let secondServer: Awaited<ReturnType<typeof startServerProcess>>;
  beforeAll(async () => {
    secondServer = await startServerProcess(server.deployment.environment);
  });
  afterAll(() => secondServer.stop());

  async function countStatuses(
    account: TestAccount,
    requestCount: number,
    sendRequest: (client: TestAccount) => supertest.Test,
  ) {
    const secondAccount = connectAccount(secondServer.url, account);
    const responses = await Promise.all(
      Array.from({ length: requestCount }, (_, index) =>
        sendRequest(index % 2 === 0 ? account : secondAccount),
      ),
    );
    const counts: Record<number, number> = {};
    for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
    return counts;
  }

  test('20 creations leave exactly 2 drones', async () => {
    const account = await server.createAccount();
    const counts = await countStatuses(account, 20, client =>
      postChanges(client, buildCreation('drone', buildDroneFields())),
    );
    expect(counts).toEqual({ 200: 2, 402: 18 });
    expect((await pullAllRecords(account)).filter(({ entity }) => entity === 'drone')).toHaveLength(
      2,
    );
  });

  test('30 submissions leave exactly 10 flights', async () => {
    const { account, droneId } = await createAccountWithFlights(0);
    const counts = await countStatuses(account, 30, client =>
      postChanges(client, buildSubmission(droneId)),
    );
    expect(counts).toEqual({ 200: 10, 402: 20 });
    expect(
      (await pullAllRecords(account)).filter(({ entity }) => entity === 'flight'),
    ).toHaveLength(10);
  });

  test('12 uploads fill the storage exactly', async () => {
    const account = await server.createAccount();
    await fillStorage(server, account, { freeBytes: 3000 });
    const counts = await countStatuses(account, 12, client =>
      postFile(client, buildPdfContent(1000)),
    );
    expect(counts).toEqual({ 200: 3, 413: 9 });
    expect(await getUsedBytes(account)).toBe(50 * 2 ** 20);
  });

  test('20 report claims grant exactly 1', async () => {
    expect(await countStatuses(await server.createAccount(), 20, postReport)).toEqual({
      200: 1,
      402: 19,
    });
  });
});

describe('reports', () => {
  test('a refusal names the limit, the usage and the reset time', async () => {
    server.clock.setTime('2027-03-10T12:00:00Z');
    const account = await server.createAccount();
    await postReport(account).expect(200);
    const { body } = await postReport(account).expect(402);
    expect(body.error).toMatchObject({
      code: 'plan_limit',
      limit: 'reports',
      max: 1,
      used: 1,
      resetsAt: '2027-03-31T22:00:00.000Z',
    });
  });

  test('an id is counted once', async () => {
    const account = await server.createAccount();
    const id = randomUUID();
    await postReport(account, id).expect(200);
    const { body } = await postReport(account, id).expect(200);
    expect(body.usage.used.reports).toBe(1);
  });

  test('a malformed id is rejected', async () => {
    await postReport(await server.createAccount(), 'report-1').expect(400);
  });

  test.each([
    ['winter', '2027-01-31T22:59:00Z', '2027-01-31T23:00:00Z'],
    ['summer', '2027-06-30T21:59:00Z', '2027-06-30T22:00:00Z'],
  ])('the month turns at midnight in Madrid in %s', async (_season, lastMinute, midnight) => {
    server.clock.setTime(lastMinute);
    const account = await server.createAccount();
    await postReport(account).expect(200);
    await postReport(account).expect(402);
    server.clock.setTime(midnight);
    await postReport(account).expect(200);
  });
});

describe('flights', () => {
  test('a draft is accepted at the limit', async () => {
    const { account } = await createAccountWithFlights(10);
    expect(await sendChange(account, buildCreation('flight', buildFlightFields()))).toMatchObject({
      outcome: 'applied',
    });
  });

  test('cancelling refunds nothing', async () => {
    const { account, flightIds } = await createAccountWithFlights(1);
    const cancellation = buildEdit(
      'flight',
      flightIds[0]!,
      { status: 'cancelled' },
      { status: 'planned' },
    );
    expect(await sendChange(account, cancellation)).toMatchObject({ outcome: 'applied' });
    expect((await fetchAccount(account)).usage.used.flights).toBe(1);
  });

  test('a downgrade hides no record', async () => {
    const { account } = await createAccountWithFlights(11, 'pro');
    const expectedRecords = await pullAllRecords(account);
    await grantPlan(server.db, account.user.email, 'free', new Date());
    expect(await pullAllRecords(account)).toEqual(expectedRecords);
  });

  test('a counted flight can be flown after a downgrade', async () => {
    const { account, flightIds } = await createAccountWithFlights(11, 'pro');
    await grantPlan(server.db, account.user.email, 'free', new Date());
    const takeOff = buildEdit(
      'flight',
      flightIds[10]!,
      { status: 'in_progress', actualStart: new Date().toISOString() },
      { status: 'planned', actualStart: null },
    );
    expect(await sendChange(account, takeOff)).toMatchObject({ outcome: 'applied' });
  });
});

test('reactivating a retired drone is checked against the limit', async () => {
  const account = await server.createAccount();
  const retiredId = await createRecord(account, 'drone', buildDroneFields({ status: 'retired' }));
  await createRecord(account, 'drone', buildDroneFields());
  await createRecord(account, 'drone', buildDroneFields());
  const reactivation = buildEdit('drone', retiredId, { status: 'active' }, { status: 'retired' });
  expect(await sendChange(account, reactivation)).toMatchObject({
    outcome: 'refused',
    limit: 'drones',
    used: 2,
  });
});

test("a member has Business only while the team's owner does", async () => {
  const [owner, member] = await Promise.all([server.createAccount(), server.createAccount()]);
  const { teamId } = await grantPlan(server.db, owner.user.email, 'business', new Date());
  await server.db.update(users).set({ teamId, role: 'pilot' }).where(eq(users.id, member.user.id));
  expect((await fetchAccount(member)).user.plan).toBe('business');
  await grantPlan(server.db, owner.user.email, 'free', new Date());
  expect((await fetchAccount(member)).user.plan).toBe('free');
});
