import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { buildFlightFields } from '../../../core/test/support/records';
import { getAccountPath } from '../../../mobile/src/store/accountStorage';
import { startTestServer } from '../../../server/test/support/testServer';
import type { TestServer } from '../../../server/test/support/testServer';
import { expectConsistentLaunch } from '../../support/expectConsistentLaunch';
import { buildChecklistRun, flyFlight, openPhonePair } from '../../support/syncScenarios';
import { syncInOrder } from '../../support/TestPhone';
import type { TestPhone } from '../../support/TestPhone';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** A phone just launched, with a synced 25-minute flight and a draft. */
async function launchWithHistory() {
  const { first: phone, ...pair } = await openPhonePair(server);
  await flyFlight(phone, pair.flightId);
  const draftId = await phone.createRecord('flight', buildFlightFields({ droneId: pair.droneId }));
  await phone.createRecord('checklistRun', buildChecklistRun(draftId));
  await syncInOrder(phone, pair.second);
  await phone.restart();
  return { ...pair, phone, draftId };
}

function getDroneTotals(phone: TestPhone) {
  return phone.store.state.getState().startupIndex.droneTotals;
}

test('a launch reads no finished flight and none of its checklists', async () => {
  const { phone, flightId, runId } = await launchWithHistory();
  expect([flightId, runId].map(id => phone.store.getEntry(id))).toEqual([undefined, undefined]);
});

test('a launch has the unfinished flights with their checklists', async () => {
  const { phone, draftId } = await launchWithHistory();
  expect(phone.store.listUnfinishedFlights()).toMatchObject([{ id: draftId }]);
  expect(phone.store.listChecklistRuns(draftId)).toHaveLength(1);
});

test("a drone's totals include the flights that are not loaded", async () => {
  const { phone, droneId } = await launchWithHistory();
  expect(getDroneTotals(phone)).toEqual({ [droneId]: { flightCount: 2, flownMinutes: 25 } });
});

test('an incomplete list cannot be read', async () => {
  const { phone, flightId } = await launchWithHistory();
  expect(() => phone.store.listRecords('flight')).toThrow('before the history is loaded');
  expect(() => phone.store.listChecklistRuns(flightId)).toThrow('before the history is loaded');
  expect(() => phone.store.listEntries()).toThrow('before the history is loaded');
});

test('a flight is flown and counted without loading the history', async () => {
  const { phone, droneId, draftId } = await launchWithHistory();
  await flyFlight(phone, draftId);
  expect(phone.store.history.isLoaded('flight')).toBe(false);
  await phone.restart();
  expect(getDroneTotals(phone)[droneId]?.flownMinutes).toBe(50);
  await expectConsistentLaunch(phone);
});

test('an unsent edit of a finished flight is in the working set of the next launch', async () => {
  const { phone, flightId } = await launchWithHistory();
  await phone.updateRecord('flight', flightId, { notes: 'Unsent' });
  await phone.restart();
  expect(phone.getRecord('flight', flightId)).toMatchObject({ notes: 'Unsent' });
});

test('a chunk that was read before an edit does not undo the edit', async () => {
  const { phone, flightId } = await launchWithHistory();
  const { getMany } = phone.device.storage;
  vi.spyOn(phone.device.storage, 'getMany').mockImplementationOnce(async keys => {
    const values = await getMany(keys);
    await phone.updateRecord('flight', flightId, { notes: 'Newer' });
    return values;
  });
  await phone.store.loadHistory();
  expect(phone.getRecord('flight', flightId)?.notes).toBe('Newer');
});

test('a pulled edit of a finished flight is counted once', async () => {
  const { phone, second, droneId, flightId } = await launchWithHistory();
  await second.updateRecord('flight', flightId, { actualEnd: '2027-03-01T10:40:00.000Z' });
  await syncInOrder(second, phone);
  expect(getDroneTotals(phone)[droneId]).toEqual({ flightCount: 2, flownMinutes: 40 });
});

test('sync sends no request while the history is unreadable', async () => {
  const { phone } = await launchWithHistory();
  const handleRequest = vi.spyOn(phone, 'handleRequest');
  vi.spyOn(phone.device.storage, 'getMany').mockRejectedValue(new Error('Read failed'));
  await expect(phone.sync()).rejects.toThrow('Read failed');
  expect(handleRequest).not.toHaveBeenCalled();
});

test('a failed load succeeds when it is repeated', async () => {
  const { phone } = await launchWithHistory();
  vi.spyOn(phone.device.storage, 'getMany').mockRejectedValueOnce(new Error('Read failed'));
  await expect(phone.store.loadHistory()).rejects.toThrow('Read failed');
  await phone.store.loadHistory();
  expect(phone.store.listRecords('flight')).toHaveLength(2);
});

test('signing out straight after launch keeps the checklists of an edited flight', async () => {
  const { account, phone, flightId } = await launchWithHistory();
  await phone.updateRecord('flight', flightId, { notes: 'Unsent' });
  await phone.signOut();
  await phone.signIn(await server.createAccount({ email: account.user.email }));
  expect(phone.store.listChecklistRuns(flightId)).toHaveLength(3);
});

test('loading the history repairs the stored totals', async () => {
  const { account, phone, droneId } = await launchWithHistory();
  await phone.device.storage.setItem(
    getAccountPath(account.user.id, 'startupIndex'),
    JSON.stringify({ ...phone.store.state.getState().startupIndex, droneTotals: {} }),
  );
  await phone.restart();
  await phone.store.loadHistory();
  await phone.restart();
  expect(getDroneTotals(phone)[droneId]?.flownMinutes).toBe(25);
});
