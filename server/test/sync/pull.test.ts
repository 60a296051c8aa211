import type { PullResponse } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  buildCredentialFields,
  buildDroneFields,
  buildFlightFields,
} from '../../../core/test/support/records';
import { runTransaction } from '../../src/db/transaction';
import { lockAccount } from '../../src/features/account/lockAccount';
import { readPage } from '../../src/features/sync/page';
import { writeRecord } from '../../src/features/sync/recordRepository';
import { loadStreamHeads } from '../../src/features/sync/revisions';
import {
  buildCreation,
  buildDeletion,
  buildEdit,
  createRecord,
  postChanges,
} from '../support/syncRequests';
import { createTeamAccounts } from '../support/teamAccounts';
import { startTestServer } from '../support/testServer';
import type { TestAccount, TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function pullPage(account: TestAccount, since?: string): Promise<PullResponse> {
  return (await account.api.get('/sync').query({ since }).expect(200)).body;
}

function listIds(page: PullResponse) {
  return page.records.map(record => record.id);
}

test('a write that commits after a pull is in the next pull', async () => {
  const account = await server.createAccount();
  const id = randomUUID();
  const pageBeforeCommit = await runTransaction(server.db, async transaction => {
    await lockAccount(transaction, account.user.id);
    await writeRecord(
      { transaction, now: new Date(0) },
      { id, entity: 'credential', ownerId: account.user.id, fields: buildCredentialFields() },
    );
    await createRecord(await server.createAccount(), 'credential', buildCredentialFields());
    return pullPage(account);
  });
  expect(listIds(pageBeforeCommit)).not.toContain(id);
  expect(listIds(await pullPage(account, pageBeforeCommit.cursor))).toEqual([id]);
});

test('a record that is edited while a pull runs is not left out of it', async () => {
  const account = await server.createAccount();
  const id = await createRecord(account, 'flight', buildFlightFields());
  const heads = await loadStreamHeads(server.db, account.user);
  await postChanges(account, buildEdit('flight', id, { notes: 'Windy' }, { notes: '' }));
  const { rows } = await readPage({ db: server.db, user: account.user, heads }, []);
  expect(rows.map(row => row.id)).toContain(id);
});

test('pages deliver every record once, and a deletion made between them', async () => {
  const account = await server.createAccount();
  const creations = Array.from({ length: 510 }, () =>
    buildCreation('credential', buildCredentialFields()),
  );
  const ids = creations.map(change => change.recordId);
  await postChanges(account, ...creations);
  const firstPage = await pullPage(account);
  await postChanges(account, buildDeletion('credential', ids[0]!));
  const secondPage = await pullPage(account, firstPage.cursor);

  expect([firstPage.more, secondPage.more]).toEqual([true, false]);
  expect([...listIds(firstPage), ...listIds(secondPage)]).toEqual([
    account.user.id,
    ...ids,
    ids[0],
  ]);
  expect(secondPage.records.at(-1)).toMatchObject({ deleted: true });
});

test('large records make shorter pages', async () => {
  const account = await server.createAccount();
  const fields = buildFlightFields({ weatherSnapshot: { summary: 'a'.repeat(900_000) } });
  const ids: string[] = [];
  while (ids.length < 4) ids.push(await createRecord(account, 'flight', fields));
  const firstPage = await pullPage(account);
  expect(firstPage.more).toBe(true);
  expect(listIds(await pullPage(account, firstPage.cursor))).toEqual(ids.slice(3));
});

test('an idle pull returns no records and the same cursor', async () => {
  const account = await server.createAccount();
  const { cursor } = await pullPage(account);
  expect(await pullPage(account, cursor)).toMatchObject({ records: [], cursor, more: false });
});

test("a team pilot's first pull has the shared drone and no trace of the owner's flight", async () => {
  const { owner, pilot, teamId } = await createTeamAccounts(server);
  const droneId = await createRecord(owner, 'drone', buildDroneFields({ teamId }));
  await createRecord(owner, 'flight', buildFlightFields({ droneId, status: 'planned' }));
  expect(listIds(await pullPage(pilot))).toEqual([pilot.user.id, droneId]);
});

test("a team pilot's later pull has no trace of the owner's new flight", async () => {
  const { owner, pilot } = await createTeamAccounts(server);
  const droneId = await createRecord(owner, 'drone', buildDroneFields());
  const { cursor } = await pullPage(pilot);
  await createRecord(owner, 'flight', buildFlightFields({ droneId, status: 'planned' }));
  expect(listIds(await pullPage(pilot, cursor))).toEqual([]);
});

test('a flight taken from a pilot reaches them as a deletion, also after later edits', async () => {
  const { owner, pilot, teamId } = await createTeamAccounts(server);
  const droneId = await createRecord(owner, 'drone', buildDroneFields({ teamId }));
  const assignment = { pilotId: pilot.user.id };
  const fields = buildFlightFields({ droneId, status: 'planned', ...assignment });
  const id = await createRecord(owner, 'flight', fields);
  const { cursor } = await pullPage(pilot);
  await postChanges(
    owner,
    buildEdit('flight', id, { pilotId: owner.user.id }, assignment),
    buildEdit('flight', id, { notes: 'Gusty' }, { notes: '' }),
  );
  expect((await pullPage(pilot, cursor)).records).toMatchObject([{ id, deleted: true }]);
});

test('a drone that is no longer shared reaches a team pilot as a deletion', async () => {
  const { owner, pilot, teamId } = await createTeamAccounts(server);
  const id = await createRecord(owner, 'drone', buildDroneFields({ teamId }));
  const { cursor } = await pullPage(pilot);
  await postChanges(owner, buildEdit('drone', id, { teamId: null }, { teamId }));
  expect((await pullPage(pilot, cursor)).records).toMatchObject([{ id, deleted: true }]);
});

test('a malformed cursor is rejected', async () => {
  const account = await server.createAccount();
  await account.api.get('/sync').query({ since: 'yesterday' }).expect(400);
});
