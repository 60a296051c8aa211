import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildCredentialFields, buildFlightFields } from '../../../core/test/support/records';
import { getReapplyPatch } from '../../../mobile/src/sync/lostEdit';
import { discardLostEdit, reapplyLostEdit } from '../../../mobile/src/sync/resolutions';
import { startTestServer } from '../../../server/test/support/testServer';
import type { TestServer } from '../../../server/test/support/testServer';
import {
  answerChecklistItem,
  buildAttachment,
  buildChecklistRun,
  flyFlight,
  openPhonePair,
} from '../../support/syncScenarios';
import { syncInOrder } from '../../support/TestPhone';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function buildZoneHits(name: string) {
  return buildFlightFields({ zoneHits: [{ layer: 'notams', zoneId: name, name }] }).zoneHits;
}

async function createTitleConflict() {
  const pair = await openPhonePair(server);
  await pair.first.updateRecord('flight', pair.flightId, { title: 'First' });
  await pair.second.updateRecord('flight', pair.flightId, { title: 'Second', notes: 'Windy' });
  await syncInOrder(pair.first, pair.second);
  return pair;
}

test('the server wins the contested field and the other field merges', async () => {
  const { second, flightId } = await createTitleConflict();
  expect(second.getRecord('flight', flightId)).toMatchObject({ title: 'First', notes: 'Windy' });
});

test('the losing value survives a restart', async () => {
  const { second } = await createTitleConflict();
  await second.restart();
  expect(second.issues).toMatchObject([
    { kind: 'conflict', lostEdit: { fields: { title: 'Second' } } },
  ]);
});

test('a reapplied value reaches the other phone', async () => {
  const { first, second, flightId } = await createTitleConflict();
  await reapplyLostEdit(second.store, flightId);
  await syncInOrder(second, first);
  expect(first.getRecord('flight', flightId)?.title).toBe('Second');
  expect(second.unsyncedEntries).toEqual([]);
});

test('a discarded value leaves nothing to sync', async () => {
  const { second, flightId } = await createTitleConflict();
  await discardLostEdit(second.store, flightId);
  expect(second.unsyncedEntries).toEqual([]);
});

test('two refreshed airspace checks raise no issue', async () => {
  const { first, second, flightId } = await openPhonePair(server);
  await first.updateRecord('flight', flightId, { zoneHits: buildZoneHits('A') });
  await second.updateRecord('flight', flightId, { zoneHits: buildZoneHits('B') });
  await syncInOrder(first, second);
  expect(second.unsyncedEntries).toEqual([]);
});

test("moving the area without new hits drops the old area's hits", async () => {
  const { first, flightId } = await openPhonePair(server, {
    flight: { zoneHits: buildZoneHits('A') },
  });
  await first.updateRecord('flight', flightId, {
    geometry: { type: 'Point', coordinates: [-3.7, 40.4], radiusM: 50 },
  });
  expect(first.getRecord('flight', flightId)?.zoneHits).toEqual([]);
});

test('edits that are invalid only together become a conflict', async () => {
  const { first, second, flightId } = await openPhonePair(server, {
    flight: { category: 'specific' },
  });
  await first.updateRecord('flight', flightId, { category: 'open-A1' });
  await second.updateRecord('flight', flightId, { maxHeightM: 200 });
  await syncInOrder(first, second);
  expect(second.issues).toMatchObject([
    { kind: 'conflict', lostEdit: { fields: { maxHeightM: 200 } } },
  ]);
});

test('two phones that start the same checklist run keep both ticks', async () => {
  const { first, second, flightId } = await openPhonePair(server);
  const runId = randomUUID();
  for (const phone of [first, second])
    await phone.createRecord('checklistRun', buildChecklistRun(flightId, 'preflight'), runId);
  await answerChecklistItem(first, runId, 'site', { checked: true });
  await answerChecklistItem(second, runId, 'battery', { checked: true });
  await syncInOrder(first, second);
  expect(second.getRecord('checklistRun', runId)?.items.map(item => item.checked)).toEqual([
    true,
    false,
    true,
  ]);
  expect(second.unsyncedEntries).toEqual([]);
});

test('reapplying a checklist note keeps a tick made since the conflict', async () => {
  const { first, second, runId } = await openPhonePair(server);
  await answerChecklistItem(first, runId, 'site', { note: 'First' });
  await answerChecklistItem(second, runId, 'site', { note: 'Second' });
  await syncInOrder(first, second);
  await answerChecklistItem(first, runId, 'weather', { checked: true });
  await syncInOrder(first, second);
  await reapplyLostEdit(second.store, runId);
  expect(second.getRecord('checklistRun', runId)?.items).toMatchObject([
    { note: 'Second' },
    { checked: true },
    {},
  ]);
});

test('attachments added on two phones are all kept', async () => {
  const { first, second } = await openPhonePair(server);
  const id = await first.createRecord('credential', buildCredentialFields());
  await syncInOrder(first, second);
  await first.updateRecord('credential', id, { attachments: [buildAttachment('front.pdf')] });
  await second.updateRecord('credential', id, { attachments: [buildAttachment('back.pdf')] });
  await syncInOrder(first, second, first);
  expect(first.getRecord('credential', id)?.attachments).toMatchObject([
    { name: 'front.pdf' },
    { name: 'back.pdf' },
  ]);
});

test('a flight flown offline while it was cancelled elsewhere completes, flagged', async () => {
  const { first, second, flightId } = await openPhonePair(server, {
    flight: { status: 'planned' },
  });
  await first.updateRecord('flight', flightId, { status: 'cancelled' });
  await flyFlight(second, flightId);
  await syncInOrder(first, second, first);
  expect(first.getRecord('flight', flightId)).toMatchObject({
    status: 'completed',
    flownWhile: 'cancelled',
  });
});

test.each([[{ maxHeightM: 100 }], [{ status: 'cancelled' as const }]])(
  'the edit %o of a flight flown elsewhere is shown and cannot be reapplied',
  async patch => {
    const { first, second, flightId } = await openPhonePair(server);
    await flyFlight(first, flightId);
    await second.updateRecord('flight', flightId, patch);
    await syncInOrder(first, second);
    expect(second.issues).toMatchObject([{ lostEdit: { fields: patch } }]);
    expect(getReapplyPatch(second.store.getEntry(flightId)!)).toBeNull();
  },
);
