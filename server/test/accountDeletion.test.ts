import { eq, sql } from 'drizzle-orm';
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
import { users } from '../src/db/schema/users';
import { grantPlan } from '../src/features/billing/grantPlan';
import { uploadAttachment } from './support/fileRequests';
import { buildCreation, createRecord, postChanges, pullAllRecords } from './support/syncRequests';
import { startTestServer } from './support/testServer';
import type { TestAccount, TestServer } from './support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ storeVerifiers: createLocalVerifiers() });
});
afterAll(() => server.stop());

async function listTablesContaining(...values: string[]) {
  const { rows: tables } = await server.db.execute<{ name: string }>(
    sql`select table_name as name from information_schema.tables where table_schema = 'public'`,
  );
  const patterns = sql.param(values.map(value => `%${value}%`));
  const names: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await server.db.execute(
      sql`select from ${sql.identifier(name)} as candidate where candidate::text ilike any(${patterns})`,
    );
    if (rowCount) names.push(name);
  }
  return names;
}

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
  return { account, identifiers: [id, email, teamId, attachment.storageKey!] };
}

test('the fixture has a row in every table that refers to a user', async () => {
  const { identifiers } = await createPopulatedAccount();
  expect(await listTablesContaining(...identifiers)).toEqual(
    expect.arrayContaining(await listUserTables()),
  );
});

test("no table mentions a deleted user's id, address, team or file", async () => {
  const { account, identifiers } = await createPopulatedAccount();
  await account.api.delete('/account').expect(204);
  expect(await listTablesContaining(...identifiers)).toEqual([]);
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
  expect(await listTablesContaining(account.user.id)).toEqual([]);
});

test("a member keeps their own records when the team's owner is deleted", async () => {
  const [owner, member] = await Promise.all([server.createAccount(), server.createAccount()]);
  await server.db
    .update(users)
    .set({ teamId: await createTeam(owner), role: 'pilot' })
    .where(eq(users.id, member.user.id));
  const droneId = await createRecord(member, 'drone', buildDroneFields());
  const flightId = await createRecord(
    member,
    'flight',
    buildFlightFields({ droneId, status: 'pending_approval' }),
  );
  await owner.api.delete('/account').expect(204);
  expect((await pullAllRecords(member)).map(record => record.id)).toContain(flightId);
});
