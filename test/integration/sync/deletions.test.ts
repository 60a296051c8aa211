import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildFlightFields } from '../../../core/test/support/records';
import { discardLostEdit, restoreDeletedRecord } from '../../../mobile/src/sync/resolutions';
import { startTestServer } from '../../../server/test/support/testServer';
import type { TestServer } from '../../../server/test/support/testServer';
import {
  buildChecklistRun,
  buildIncident,
  flyFlight,
  LANDING,
  openPhonePair,
} from '../../support/syncScenarios';
import { passRequest, syncInOrder } from '../../support/TestPhone';
import type { TestPhone } from '../../support/TestPhone';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** The first phone has deleted the records, and the second has not heard of it. */
async function openPairAfterDeleting(...idNames: ('flightId' | 'droneId')[]) {
  const pair = await openPhonePair(server);
  for (const name of idNames) await pair.first.store.deleteRecord(pair[name]);
  await pair.first.sync();
  return pair;
}

function expectWholeFlight(phone: TestPhone, flightId: string) {
  const phases = phone.store.listRecords('checklistRun').map(run => run.phase);
  expect(phone.getRecord('flight', flightId)).toMatchObject({ title: 'Field survey', ...LANDING });
  expect(phases.sort()).toEqual(['planning', 'postflight', 'preflight']);
}

test('a deleted draft disappears from the other phone with its checklist', async () => {
  const { second } = await openPairAfterDeleting('flightId');
  await second.sync();
  expect([
    ...second.store.listRecords('flight'),
    ...second.store.listRecords('checklistRun'),
    ...second.unsyncedEntries,
  ]).toEqual([]);
});

test('a flight flown offline survives the deletion of its draft', async () => {
  const { first, second, flightId } = await openPairAfterDeleting('flightId');
  await flyFlight(second, flightId);
  await syncInOrder(second, first);
  expectWholeFlight(first, flightId);
  expect(second.unsyncedEntries).toEqual([]);
});

test('a flight flown offline brings its deleted drone back as retired', async () => {
  const { first, second, flightId, droneId } = await openPairAfterDeleting('flightId', 'droneId');
  await flyFlight(second, flightId);
  await syncInOrder(second, first);
  expectWholeFlight(first, flightId);
  expect(first.getRecord('drone', droneId)?.status).toBe('retired');
});

test("a draft's deletion, sent twice, spares the checklists of the flight flown in between", async () => {
  const { first, second, flightId } = await openPhonePair(server);
  await first.store.deleteRecord(flightId);
  first.handleRequest = sendRequest => sendRequest().then(() => Promise.reject(new Error('Lost')));
  await first.account.sync.syncNow();
  first.handleRequest = passRequest;
  await flyFlight(second, flightId);
  await syncInOrder(second, first);
  expectWholeFlight(first, flightId);
});

test('a flown flight survives deletions across a sign-out', async () => {
  const { account, second, flightId } = await openPairAfterDeleting('flightId', 'droneId');
  await flyFlight(second, flightId);
  await second.signOut();
  await second.signIn(await server.createAccount({ email: account.user.email }));
  await second.sync();
  expectWholeFlight(second, flightId);
  expect(second.unsyncedEntries).toEqual([]);
});

test('a flight that waits for a deleted drone syncs once it is flown', async () => {
  const { second, droneId } = await openPairAfterDeleting('flightId', 'droneId');
  const flightId = await second.createRecord(
    'flight',
    buildFlightFields({ droneId, status: 'planned' }),
  );
  await second.sync();
  expect(second.issues).toMatchObject([
    { kind: 'deleted', entry: { id: droneId }, dependents: [{ id: flightId }] },
  ]);
  await flyFlight(second, flightId);
  await second.sync();
  expect(second.unsyncedEntries).toEqual([]);
});

test('an edit does not bring a deleted draft back until the pilot restores it', async () => {
  const { first, second, flightId, runId } = await openPairAfterDeleting('flightId', 'droneId');
  await second.updateRecord('flight', flightId, { notes: 'Windy' });
  await syncInOrder(second, first);
  expect(first.getRecord('flight', flightId)).toBeUndefined();

  await restoreDeletedRecord(second.store, flightId);
  await syncInOrder(second, first);
  expect(first.getRecord('flight', flightId)?.notes).toBe('Windy');
  expect(first.getRecord('checklistRun', runId)).toBeDefined();
});

test('a restored draft takes a new checklist run under the id of a deleted one', async () => {
  const { first, second, flightId } = await openPhonePair(server);
  const run = buildChecklistRun(flightId, 'preflight');
  const runId = await first.createRecord('checklistRun', run);
  await first.store.deleteRecord(flightId);
  await second.updateRecord('flight', flightId, { notes: 'Windy' });
  await syncInOrder(first, second);
  await restoreDeletedRecord(second.store, flightId);
  await second.createRecord('checklistRun', run, runId);
  await syncInOrder(second, first);
  expect(first.getRecord('checklistRun', runId)).toMatchObject(run);
});

test('a refreshed forecast on a deleted draft raises no issue', async () => {
  const { second, flightId } = await openPairAfterDeleting('flightId');
  await second.updateRecord('flight', flightId, { weatherSnapshot: { windMs: 3 } });
  await second.sync();
  expect(second.unsyncedEntries).toEqual([]);
});

async function addPermitToDeletedDraft() {
  const pair = await openPairAfterDeleting('flightId');
  const permitId = await pair.second.createRecord('permitApplication', { flightId: pair.flightId });
  await pair.second.sync();
  return { ...pair, permitId };
}

test('restoring a deleted draft sends the child that waited for it', async () => {
  const { first, second, flightId, permitId } = await addPermitToDeletedDraft();
  await restoreDeletedRecord(second.store, flightId);
  await syncInOrder(second, first);
  expect(first.getRecord('permitApplication', permitId)).toMatchObject({ flightId });
});

test('discarding a deleted draft discards the child that waited for it', async () => {
  const { second, flightId } = await addPermitToDeletedDraft();
  await discardLostEdit(second.store, flightId);
  expect(second.unsyncedEntries).toEqual([]);
});

test('an incident linked to a deleted draft syncs', async () => {
  const { second, flightId } = await openPairAfterDeleting('flightId');
  await second.createRecord('incident', buildIncident(flightId));
  await second.sync();
  expect(second.unsyncedEntries).toEqual([]);
});

test("a refused deletion keeps the flight's checklist, also after a later edit", async () => {
  const { first, second, flightId, runId } = await openPhonePair(server);
  await first.updateRecord('flight', flightId, { status: 'planned' });
  await second.store.deleteRecord(flightId);
  await syncInOrder(first, second);
  expect(second.issues).toMatchObject([{ hold: { code: 'flight_not_draft' } }]);
  await second.updateRecord('flight', flightId, { notes: 'Windy' });
  await second.sync();
  expect(second.getRecord('checklistRun', runId)).toBeDefined();
});
