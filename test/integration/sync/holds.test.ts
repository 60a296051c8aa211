import { getUsageMonth, MAX_RECORD_LENGTH } from '@vencejo/core';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { buildDroneFields, buildFlightFields } from '../../../core/test/support/records';
import { ApiError } from '../../../mobile/src/api/errors';
import { discardHeldChange, retryHeldChange } from '../../../mobile/src/sync/resolutions';
import { grantPlan } from '../../../server/src/features/billing/grantPlan';
import { startTestServer } from '../../../server/test/support/testServer';
import type { TestServer } from '../../../server/test/support/testServer';
import { buildIncident, flyFlight, openPhonePair } from '../../support/syncScenarios';
import { passRequest, syncInOrder } from '../../support/TestPhone';
import type { RequestHandler } from '../../support/TestPhone';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

afterEach(() => server.clock.reset());

describe('a flight flown with a drone over the limit', () => {
  async function flyThirdDrone() {
    const { account, first: phone, droneId: firstDroneId } = await openPhonePair(server);
    await phone.createRecord('drone', buildDroneFields());
    const droneId = await phone.createRecord('drone', buildDroneFields());
    await flyFlight(phone, await phone.createRecord('flight', buildFlightFields({ droneId })));
    await phone.sync();
    return { account, phone, droneId, firstDroneId };
  }

  test('is one issue, with the flight and its checklists as dependents', async () => {
    const { phone } = await flyThirdDrone();
    expect(phone.issues).toMatchObject([
      {
        hold: { limit: 'drones', max: 2, used: 2 },
        dependents: [{ entity: 'flight' }, { entity: 'checklistRun' }, { entity: 'checklistRun' }],
      },
    ]);
  });

  type Scenario = Awaited<ReturnType<typeof flyThirdDrone>>;
  test.each<[string, (scenario: Scenario) => Promise<unknown>]>([
    ['an upgrade', ({ account }) => grantPlan(server.db, account.user.email, 'pro', new Date())],
    [
      'retiring another drone',
      ({ phone, firstDroneId }) => phone.updateRecord('drone', firstDroneId, { status: 'retired' }),
    ],
    ['discarding the drone', ({ phone, droneId }) => discardHeldChange(phone.store, droneId)],
  ])('syncs after %s', async (_name, resolveHold) => {
    const scenario = await flyThirdDrone();
    await resolveHold(scenario);
    await scenario.phone.sync();
    expect(scenario.phone.store.state.getState()).toMatchObject({
      unsyncedEntries: [],
      account: { usage: { used: { flights: 1 } } },
    });
  });
});

test('a flight flown over the limit, whose draft was deleted, syncs in the new month', async () => {
  const { first, second, droneId, flightId } = await openPhonePair(server);
  for (let count = 0; count < 10; count++)
    await first.createRecord('flight', buildFlightFields({ droneId, status: 'planned' }));
  await first.store.deleteRecord(flightId);
  await flyFlight(second, flightId);
  await syncInOrder(first, second);
  expect(second.issues).toMatchObject([{ hold: { limit: 'flights' } }]);

  server.clock.setTime(getUsageMonth(Date.now()).resetsAt);
  await syncInOrder(second, first);
  expect(first.getRecord('flight', flightId)?.status).toBe('completed');
  expect(first.store.listRecords('checklistRun')).toHaveLength(3);
});

test('an incident that waited for a held flight syncs when the flight is discarded', async () => {
  const { first, droneId } = await openPhonePair(server);
  await first.updateRecord('drone', droneId, { status: 'retired' });
  const flightId = await first.createRecord('flight', buildFlightFields({ droneId }));
  await first.createRecord('incident', buildIncident(flightId));
  await first.sync();
  await discardHeldChange(first.store, flightId);
  await first.sync();
  expect(first.unsyncedEntries).toEqual([]);
  expect(first.store.listRecords('incident')).toHaveLength(1);
});

test('a drone created over the limit and deleted offline is not held', async () => {
  const { first } = await openPhonePair(server);
  await first.createRecord('drone', buildDroneFields());
  await first.store.deleteRecord(await first.createRecord('drone', buildDroneFields()));
  await first.sync();
  expect(first.unsyncedEntries).toEqual([]);
});

test('a flight submitted and flown offline is accepted although its drone was retired', async () => {
  const { first, second, droneId, flightId } = await openPhonePair(server);
  await first.updateRecord('drone', droneId, { status: 'retired' });
  await flyFlight(second, flightId);
  await syncInOrder(first, second, first);
  expect(first.getRecord('flight', flightId)?.status).toBe('completed');
});

describe('an unsendable change', () => {
  function rejectBodiesContaining(text: string, status: number): RequestHandler {
    return async (sendRequest, { data }) => {
      if (data?.includes(text)) throw new ApiError('invalid_response', `HTTP ${status}`, status);
      return sendRequest();
    };
  }

  async function syncBetweenEdits(summary: string, handleRequest = passRequest) {
    const pair = await openPhonePair(server);
    const { first, second, droneId, flightId } = pair;
    await second.updateRecord('drone', droneId, { model: 'Air 3' });
    await first.createRecord('flight', buildFlightFields());
    await first.updateRecord('flight', flightId, { weatherSnapshot: { summary } });
    await first.createRecord('flight', buildFlightFields());
    first.handleRequest = handleRequest;
    await second.sync();
    await first.account.sync.syncNow();
    return pair;
  }

  test.each([
    ['is too large', 'a'.repeat(5 * MAX_RECORD_LENGTH), passRequest],
    ['contains U+0000', '\u0000', passRequest],
    ['fails its batch with 400', 'REJECTED', rejectBodiesContaining('REJECTED', 400)],
    ['fails its batch with 413', 'REJECTED', rejectBodiesContaining('REJECTED', 413)],
    ['fails its batch with 500', 'REJECTED', rejectBodiesContaining('REJECTED', 500)],
  ])('that %s blocks neither other records nor pulls', async (_name, summary, handleRequest) => {
    const { first, droneId, flightId } = await syncBetweenEdits(summary, handleRequest);
    expect(first.unsyncedEntries.map(entry => entry.id)).toEqual([flightId]);
    expect(first.issues.map(issue => issue.kind)).toEqual(['held']);
    expect(first.getRecord('drone', droneId)?.model).toBe('Air 3');
  });

  test('is sent on retry once the server accepts it', async () => {
    const { first, flightId } = await syncBetweenEdits(
      'REJECTED',
      rejectBodiesContaining('REJECTED', 500),
    );
    first.handleRequest = passRequest;
    await retryHeldChange(first.store, flightId);
    await first.sync();
    expect(first.unsyncedEntries).toEqual([]);
  });

  test('that the server failed on is retried without the pilot', async () => {
    const { first } = await syncBetweenEdits('REJECTED', rejectBodiesContaining('REJECTED', 500));
    first.handleRequest = passRequest;
    await first.restart();
    await first.sync();
    expect(first.unsyncedEntries).toEqual([]);
  });

  test('is not assumed when every push fails', async () => {
    const { first, droneId } = await syncBetweenEdits(
      'Clear',
      rejectBodiesContaining('changes', 500),
    );
    expect(first.issues).toEqual([]);
    expect(first.account.sync.status.getState().error).toMatchObject({ status: 500 });
    expect(first.getRecord('drone', droneId)?.model).toBe('Air 3');
  });
});
