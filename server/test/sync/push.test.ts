import { MAX_RECORD_LENGTH } from '@vencejo/core';
import type { Change, ChangeResult } from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buildDroneFields, buildFlightFields } from '../../../core/test/support/records';
import {
  buildCreation,
  buildDeletion,
  buildEdit,
  createRecord,
  postChanges,
  pullAllRecords,
} from '../support/syncRequests';
import { createTeamAccounts } from '../support/teamAccounts';
import { startTestServer } from '../support/testServer';
import type { TestAccount, TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

let account: TestAccount;
beforeEach(async () => {
  account = await server.createAccount();
});

async function pushForCodes(caller: TestAccount, ...changes: Change[]) {
  const { body } = await postChanges(caller, ...changes).expect(200);
  return body.results.map((result: ChangeResult) => result.code);
}

async function pullFields(id: string) {
  return (await pullAllRecords(account)).find(record => record.id === id)?.fields;
}

function buildFlightCreation(overrides = {}) {
  return buildCreation('flight', { ...buildFlightFields(), ...overrides });
}

test('a repeated change has no effect, even when its base matches again', async () => {
  const id = await createRecord(account, 'flight', buildFlightFields({ title: 'A' }));
  const edit = buildEdit('flight', id, { title: 'B' }, { title: 'A' });
  await postChanges(account, edit, buildEdit('flight', id, { title: 'A' }, { title: 'B' }));
  await postChanges(account, edit);
  expect(await pullFields(id)).toMatchObject({ title: 'A' });
});

test('simultaneous copies of one request write once', async () => {
  const creation = buildFlightCreation();
  const responses = await Promise.all([1, 2, 3, 4].map(() => postChanges(account, creation)));
  expect(new Set(responses.map(({ body }) => body.records[0].revision)).size).toBe(1);
});

test('a creation repeated under a new change id is applied without a write', async () => {
  const creation = buildFlightCreation();
  const first = await postChanges(account, creation);
  const { body } = await postChanges(account, { ...creation, id: randomUUID() });
  expect(body).toMatchObject({ results: [{ outcome: 'applied' }], records: first.body.records });
});

test('a creation that arrives after its deletion creates nothing', async () => {
  const creation = buildFlightCreation();
  await postChanges(account, buildDeletion('flight', creation.recordId), creation);
  expect(await pullFields(creation.recordId)).toBeUndefined();
});

test("another account cannot undelete a user's record", async () => {
  const creation = buildFlightCreation();
  await postChanges(account, creation, buildDeletion('flight', creation.recordId));
  expect(await pushForCodes(await server.createAccount(), { ...creation, undelete: true })).toEqual(
    ['forbidden'],
  );
});

test.each([
  ['U+0000 in a value', { summary: 'a\u0000' }, 'invalid_request'],
  ['U+0000 in a key', { 'a\u0000': 1 }, 'invalid_request'],
  ['a lone surrogate', { summary: '\ud800' }, 'invalid_request'],
  ['too much text', { summary: 'a'.repeat(MAX_RECORD_LENGTH) }, 'body_too_large'],
])('a snapshot with %s is refused alone', async (_name, weatherSnapshot, code) => {
  expect(
    await pushForCodes(account, buildFlightCreation({ weatherSnapshot }), buildFlightCreation()),
  ).toEqual([code, null]);
});

test('a snapshot nested 50,000 levels deep is refused alone', async () => {
  const changes = [
    buildFlightCreation({ weatherSnapshot: { hours: 'NESTED' } }),
    buildFlightCreation(),
  ];
  const json = JSON.stringify({ changes }).replace(
    '"NESTED"',
    '['.repeat(50_000) + ']'.repeat(50_000),
  );
  const { body } = await account.api.post('/sync').type('json').send(json).expect(200);
  expect(body.results).toMatchObject([{ code: 'invalid_request' }, { outcome: 'applied' }]);
});

test('a database error on one change fails only that change', async () => {
  await server.db.$client.query(`alter table records add check (fields->>'title' <> 'Unstorable')`);
  expect(
    await pushForCodes(
      account,
      buildFlightCreation({ title: 'Unstorable' }),
      buildFlightCreation(),
    ),
  ).toEqual(['internal', null]);
});

test('a refusal also refuses the later changes to that record', async () => {
  const id = await createRecord(account, 'flight', buildFlightFields());
  const invalidEdit = buildEdit('flight', id, { maxHeightM: 500 }, { maxHeightM: 60 });
  const laterEdit = buildEdit('flight', id, { notes: 'Windy' }, { notes: '' });
  expect(await pushForCodes(account, invalidEdit, laterEdit)).toEqual([
    'invalid_request',
    'earlier_change_refused',
  ]);
});

async function createFinishedRun() {
  const flightId = await createRecord(account, 'flight', buildFlightFields());
  const fields = {
    flightId,
    phase: 'planning',
    items: [{ code: null, text: 'Site', checked: true, note: null }],
    completedAt: '2027-03-01T10:00:00.000Z',
  };
  return { fields, runId: await createRecord(account, 'checklistRun', fields) };
}

test('a change sees what an earlier change in its request wrote to the record it refers to', async () => {
  const droneId = await createRecord(account, 'drone', buildDroneFields());
  const retirement = buildEdit('drone', droneId, { status: 'retired' }, { status: 'active' });
  expect(await pushForCodes(account, retirement, buildFlightCreation({ droneId }))).toEqual([
    null,
    'drone_retired',
  ]);
});

test('a malformed reference fails only its own change', async () => {
  const changes = [buildFlightCreation({ droneId: 'not-a-uuid' }), buildFlightCreation()];
  expect(await pushForCodes(account, ...changes)).toEqual(['invalid_request', null]);
});

test('a finished checklist run can be neither edited nor deleted', async () => {
  const { fields, runId } = await createFinishedRun();
  await postChanges(
    account,
    buildEdit('checklistRun', runId, { items: [], completedAt: null }, fields),
    buildDeletion('checklistRun', runId),
  );
  expect(await pullFields(runId)).toEqual({ ...fields, subject: null });
});

test('a finished checklist run is deleted with its draft', async () => {
  const { fields, runId } = await createFinishedRun();
  await postChanges(account, buildDeletion('flight', fields.flightId));
  expect(await pullFields(runId)).toBeUndefined();
});

test("an assigned pilot can delete neither the owner's flight nor its permit", async () => {
  const { owner, pilot, teamId } = await createTeamAccounts(server);
  const droneId = await createRecord(owner, 'drone', buildDroneFields({ teamId }));
  const flightId = await createRecord(
    owner,
    'flight',
    buildFlightFields({ droneId, pilotId: pilot.user.id, status: 'planned' }),
  );
  const permitId = await createRecord(owner, 'permitApplication', { flightId });
  expect(
    await pushForCodes(
      pilot,
      buildDeletion('flight', flightId),
      buildDeletion('permitApplication', permitId),
    ),
  ).toEqual(['forbidden', 'forbidden']);
});
