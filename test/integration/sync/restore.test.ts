import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDroneFields, buildFlightFields } from '../../../core/test/support/records';
import { dropDatabase, getDatabaseUrl } from '../../../dev/server/database';
import { startTestServer } from '../../../server/test/support/testServer';
import type { TestServer } from '../../../server/test/support/testServer';
import { flyFlight, openPhonePair, TAKE_OFF, LANDING } from '../../support/syncScenarios';
import { syncInOrder } from '../../support/TestPhone';
import type { TestPhone } from '../../support/TestPhone';

const TEST_COUNT = 6;
const backupName = `vencejo_test_${randomUUID().replaceAll('-', '')}`;
/** Synced before the backup was taken. Each test takes one pair. */
const pairs: Awaited<ReturnType<typeof openPhonePair>>[] = [];
let server: TestServer;
let restoredServer: TestServer;

/** PostgreSQL copies only a database that has no connections; the server's pool reconnects. */
async function copyDatabase(sourceName: string, copyName: string) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [sourceName],
  );
  await client.query(`create database ${copyName} template ${sourceName}`);
  await client.end();
}

beforeAll(async () => {
  server = await startTestServer();
  while (pairs.length < TEST_COUNT) pairs.push(await openPhonePair(server));
  const { DATABASE_URL, AUTH_SECRET } = server.context.settings;
  await copyDatabase(new URL(DATABASE_URL).pathname.slice(1), backupName);
  restoredServer = await startTestServer({
    environment: { DATABASE_URL: getDatabaseUrl(backupName), AUTH_SECRET },
  });
});

afterAll(async () => {
  await Promise.all([server.stop(), restoredServer.stop()]);
  await dropDatabase(backupName);
});

async function syncWithRestoredServer(...phones: TestPhone[]) {
  for (const phone of phones) await phone.restart(restoredServer.url);
  await syncInOrder(...phones);
}

test('a drone, a flight and its checklists made after the backup are offered again', async () => {
  const { first, second } = pairs.pop()!;
  const droneId = await first.createRecord('drone', buildDroneFields());
  const flightId = await first.createRecord('flight', buildFlightFields({ droneId }));
  await flyFlight(first, flightId);
  await first.sync();
  const expectedFlight = first.getRecord('flight', flightId);
  await syncWithRestoredServer(first, second);
  expect(second.getRecord('flight', flightId)).toEqual(expectedFlight);
  expect(second.store.listRecords('checklistRun')).toHaveLength(3);
});

test('a lost edit is offered again before an unsent edit of the same field', async () => {
  const { first, second, flightId } = pairs.pop()!;
  await first.updateRecord('flight', flightId, { title: 'Acknowledged', notes: 'Windy' });
  await first.sync();
  await first.updateRecord('flight', flightId, { title: 'Unsent' });
  await syncWithRestoredServer(first, second);
  expect(second.getRecord('flight', flightId)).toMatchObject({ title: 'Unsent', notes: 'Windy' });
});

test('a draft deleted after the backup stays deleted', async () => {
  const { first, second, flightId } = pairs.pop()!;
  await first.store.deleteRecord(flightId);
  await first.sync();
  await syncWithRestoredServer(first, second);
  expect(second.getRecord('flight', flightId)).toBeUndefined();
});

test('an edit made since the restore wins, and the older one is shown as a conflict', async () => {
  const { first, second, flightId } = pairs.pop()!;
  await first.updateRecord('flight', flightId, { title: 'Before' });
  await first.sync();
  await second.updateRecord('flight', flightId, { title: 'After' });
  await syncWithRestoredServer(second, first);
  expect(first.issues).toMatchObject([
    { lostEdit: { fields: { title: 'Before' }, base: { title: 'After' } } },
  ]);
});

test('a landing is offered again after another phone has offered only the take-off', async () => {
  const { first, second, flightId } = pairs.pop()!;
  await first.updateRecord('flight', flightId, TAKE_OFF);
  await syncInOrder(first, second);
  await first.updateRecord('flight', flightId, LANDING);
  await first.sync();
  await syncWithRestoredServer(second, first, second);
  expect(second.getRecord('flight', flightId)).toMatchObject(LANDING);
});

test('a record kept across a sign-out is offered again whole', async () => {
  const { account, first, second } = pairs.pop()!;
  const flightId = await first.createRecord('flight', buildFlightFields({ title: 'Roof' }));
  await first.sync();
  await first.updateRecord('flight', flightId, { notes: 'Unsent' });
  await first.signOut();
  await first.restart(restoredServer.url);
  await first.signIn(await restoredServer.createAccount({ email: account.user.email }));
  await syncWithRestoredServer(first, second);
  expect(second.getRecord('flight', flightId)).toMatchObject({ title: 'Roof', notes: 'Unsent' });
});
