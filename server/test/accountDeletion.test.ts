import { sql } from 'drizzle-orm';
import { readdir } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  buildCredentialFields,
  buildDroneFields,
  buildFlightFields,
} from '../../core/test/support/records';
import { createLocalReceipt } from '../../dev/billing/localReceipt';
import { createLocalVerifiers } from '../../dev/billing/localVerifiers';
import { invites } from '../src/db/schema/invites';
import { grantPlan } from '../src/features/billing/grantPlan';
import { uploadAttachment } from './support/fileRequests';
import { buildCreation, createRecord, postChanges, pullAllRecords } from './support/syncRequests';
import { listTablesContaining } from './support/tableSearch';
import { setMembership } from './support/teamAccounts';
import { assignTask, postDecision } from './support/teamRequests';
import { startTestServer } from './support/testServer';
import type { TestAccount, TestServer } from './support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ storeVerifiers: createLocalVerifiers() });
});
afterAll(() => server.stop());

/** The tables with a foreign key to `users` or an `email` column. */
async function listUserTables() {
  const { rows } = await server.db.execute<{ name: string }>(sql`
    select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
    union
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'email'`);
  return rows.map(row => row.name);
}

function listStoredFiles() {
  return readdir(server.context.settings.FILES_DIR, { recursive: true });
}

async function createTeam(owner: TestAccount) {
  return (await grantPlan(server.db, owner.user.email, 'business', new Date())).teamId!;
}

async function addPilotWithFlight(teamId: string) {
  const pilot = await server.createAccount();
  await setMembership(server, pilot, teamId, 'pilot');
  const droneId = await createRecord(pilot, 'drone', buildDroneFields());
  const fields = buildFlightFields({ droneId, status: 'pending_approval' });
  return { pilot, flightId: await createRecord(pilot, 'flight', fields) };
}

/** An account with a row in every user table. Extend it when a table is added. */
async function createPopulatedAccount() {
  const account = await server.createAccount();
  const { id, email } = account.user;
  const droneId = await createRecord(account, 'drone', buildDroneFields());
  await createRecord(account, 'flight', buildFlightFields({ droneId, status: 'planned' }));
  const attachment = await uploadAttachment(account);
  await createRecord(account, 'credential', buildCredentialFields({ attachments: [attachment] }));
  await account.api.post('/billing/verify').send(createLocalReceipt('pro', id)).expect(200);
  await account.api.post('/assistant').send({ text: 'Do I need insurance?' }).expect(200);
  await server.anonymous.post('/auth/request').send({ email }).expect(200);
  const invitingTeamId = await createTeam(await server.createAccount());
  await server.db
    .insert(invites)
    .values({ teamId: invitingTeamId, email, status: 'pending', expiresAt: new Date() });
  const teamId = await createTeam(account);
  await assignTask(account, account);
  await postDecision(account, (await addPilotWithFlight(teamId)).flightId).expect(204);
  return { account, identifiers: [id, email, teamId, attachment.storageKey!] };
}

test('the fixture has a row in every table that refers to a user', async () => {
  const { identifiers } = await createPopulatedAccount();
  expect(await listTablesContaining(server.db, ...identifiers)).toEqual(
    expect.arrayContaining(await listUserTables()),
  );
});

test("no table mentions a deleted user's id, address, team or file", async () => {
  const { account, identifiers } = await createPopulatedAccount();
  await account.api.delete('/account').expect(204);
  expect(await listTablesContaining(server.db, ...identifiers)).toEqual([]);
});

test("deletion removes the user's files and no others", async () => {
  await createPopulatedAccount();
  const expectedFiles = await listStoredFiles();
  const { account } = await createPopulatedAccount();
  expect(await listStoredFiles()).not.toEqual(expectedFiles);
  await account.api.delete('/account').expect(204);
  expect(await listStoredFiles()).toEqual(expectedFiles);
});

test('deletion ends the sessions on other phones', async () => {
  const account = await server.createAccount();
  const otherSession = await server.createAccount({ email: account.user.email });
  await account.api.delete('/account').expect(204);
  await otherSession.api.get('/account').expect(401);
});

test('writes that race with the deletion leave no row', async () => {
  const account = await server.createAccount();
  const writes = Array.from({ length: 8 }, () =>
    postChanges(account, buildCreation('flight', buildFlightFields())),
  );
  await Promise.all([
    ...writes.slice(0, 4),
    account.api.delete('/account').expect(204),
    ...writes.slice(4),
  ]);
  expect(await listTablesContaining(server.db, account.user.id)).toEqual([]);
});

test("a member keeps their own records when the team's owner is deleted", async () => {
  const owner = await server.createAccount();
  const { pilot, flightId } = await addPilotWithFlight(await createTeam(owner));
  await owner.api.delete('/account').expect(204);
  expect((await pullAllRecords(pilot)).map(record => record.id)).toContain(flightId);
});
