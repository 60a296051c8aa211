import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  buildCredentialFields,
  buildDroneFields,
  buildFlightFields,
} from '../../core/test/support/records';
import { createLocalBilling } from '../../dev/billing/localBilling';
import { createLocalVerifiers } from '../../dev/billing/localVerifiers';
import { createApiClient } from '../../mobile/src/api/client';
import type { PurchaseResult } from '../../mobile/src/device/types';
import {
  computeLocalUsage,
  getCurrentPlan,
  hasAllowance,
} from '../../mobile/src/features/plans/localUsage';
import {
  purchasePlan,
  restorePurchases,
  resumePurchase,
} from '../../mobile/src/features/plans/purchases';
import { RecordStore } from '../../mobile/src/store/RecordStore';
import { SyncEngine } from '../../mobile/src/sync/SyncEngine';
import { pullAllRecords } from '../../server/test/support/syncRequests';
import { startTestServer } from '../../server/test/support/testServer';
import type { TestServer } from '../../server/test/support/testServer';
import { createMemoryStorage } from '../support/memoryStorage';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ storeVerifiers: createLocalVerifiers() });
});
afterAll(() => server.stop());

/** A new Free account on a phone whose connection and store outcome are set through `conditions`. */
async function openClient() {
  const account = await server.createAccount();
  const conditions = { isOffline: false, outcome: 'purchased' as PurchaseResult['status'] };
  const storage = createMemoryStorage();
  const api = createApiClient({ baseUrl: server.url, token: account.token });
  api.http.interceptors.request.use(config =>
    conditions.isOffline ? Promise.reject(new Error('Offline')) : config,
  );
  const store = await RecordStore.open({ storage, createId: randomUUID }, account.user);
  const sync = new SyncEngine(api, store);
  onTestFinished(() => sync.stop());
  const billing = createLocalBilling(storage, () => conditions.outcome);
  return { account, conditions, storage, api, store, sync, billing };
}

async function planFlights(store: RecordStore, flightCount: number) {
  const droneId = await store.createRecord('drone', buildDroneFields());
  const fields = buildFlightFields({ droneId, status: 'planned' });
  return Promise.all(
    Array.from({ length: flightCount }, () => store.createRecord('flight', fields)),
  );
}

describe('local usage', () => {
  test('adds queued submissions to the synced count', async () => {
    const { store, sync } = await openClient();
    await planFlights(store, 9);
    await sync.syncNow();
    expect(hasAllowance(store, 'flights', 1)).toBe(true);
    await planFlights(store, 1);
    expect(hasAllowance(store, 'flights', 1)).toBe(false);
  });

  test('ignores drafts', async () => {
    const { store } = await openClient();
    await store.createRecord('flight', buildFlightFields());
    expect(computeLocalUsage(store, Date.now()).flights).toBe(0);
  });

  test('does not count a synced flight again when it starts', async () => {
    const { store, sync } = await openClient();
    const [flightId] = await planFlights(store, 1);
    await sync.syncNow();
    await store.updateRecord('flight', flightId!, { status: 'in_progress' });
    expect(computeLocalUsage(store, Date.now()).flights).toBe(1);
  });

  test("predicts the server's count after a cancellation and a retirement", async () => {
    const { store, sync } = await openClient();
    const droneId = await store.createRecord('drone', buildDroneFields());
    await sync.syncNow();
    await store.updateRecord('drone', droneId, { status: 'retired' });
    const [flightId] = await planFlights(store, 2);
    await store.updateRecord('flight', flightId!, { status: 'cancelled' });
    const predictedUsage = computeLocalUsage(store, Date.now());
    await sync.syncNow();
    expect(predictedUsage).toMatchObject({ drones: 1, flights: 2 });
    expect(store.state.getState().account.usage.used).toEqual(predictedUsage);
  });

  test('counts files that are waiting to upload', async () => {
    const { store } = await openClient();
    const attachment = {
      id: randomUUID(),
      mime: 'image/png',
      sizeBytes: 3000,
      uploadState: 'queued',
    } as const;
    await store.createRecord('credential', buildCredentialFields({ attachments: [attachment] }));
    expect(computeLocalUsage(store, Date.now()).storage).toBe(3000);
  });

  test('starts a new month without a connection, keeping the queued flights', async () => {
    const { store, sync } = await openClient();
    await planFlights(store, 3);
    await sync.syncNow();
    await planFlights(store, 1);
    const resetsAtMs = Date.parse(store.state.getState().account.usage.resetsAt);
    expect(computeLocalUsage(store, resetsAtMs - 1).flights).toBe(4);
    expect(computeLocalUsage(store, resetsAtMs).flights).toBe(1);
  });
});

describe('purchases', () => {
  test('a flight flown offline over the limit syncs whole after an upgrade', async () => {
    const client = await openClient();
    const flightId = (await planFlights(client.store, 11)).at(-1)!;
    const log = {
      status: 'completed',
      actualStart: '2027-01-05T10:00:00.000Z',
      actualEnd: '2027-01-05T10:25:00.000Z',
      notes: 'Gusty',
    } as const;
    await client.store.updateRecord('flight', flightId, log);
    await client.sync.syncNow();
    const findServerFlight = async () =>
      (await pullAllRecords(client.account)).find(record => record.id === flightId);
    expect(await findServerFlight()).toBeUndefined();

    await purchasePlan(client, 'pro');
    expect(await findServerFlight()).toMatchObject({ fields: { title: 'Field survey', ...log } });
  });

  test.each(['cancelled', 'failed'] as const)(
    'a %s purchase leaves nothing to resume',
    async outcome => {
      const client = await openClient();
      client.conditions.outcome = outcome;
      expect(await purchasePlan(client, 'pro')).toBe(outcome);
      expect(await resumePurchase(client)).toBeNull();
    },
  );

  test('a receipt that could not be sent is kept and sent again', async () => {
    const client = await openClient();
    client.billing.restore = async () => [];
    client.conditions.isOffline = true;
    expect(await purchasePlan(client, 'pro')).toBe('unconfirmed');
    client.conditions.isOffline = false;
    await resumePurchase(client);
    expect(getCurrentPlan(client.store)).toBe('pro');
  });

  test('a receipt that the server refuses is not sent again', async () => {
    const client = await openClient();
    client.billing.purchase = async () => ({
      status: 'purchased',
      receipt: { store: 'google', receipt: 'unknown' },
    });
    expect(await purchasePlan(client, 'pro')).toBe('invalid');
    expect(await resumePurchase(client)).toBeNull();
  });

  test('a pending purchase starts the plan once it is paid', async () => {
    const client = await openClient();
    client.conditions.outcome = 'pending';
    await purchasePlan(client, 'pro');
    expect(await resumePurchase(client)).toBe('pending');
    client.conditions.outcome = 'purchased';
    await resumePurchase(client);
    expect(getCurrentPlan(client.store)).toBe('pro');
  });

  test('a payment whose result never reached the app is recovered from the store', async () => {
    const client = await openClient();
    const { purchase } = client.billing;
    client.billing.purchase = async (planId, userId) => {
      await purchase(planId, userId);
      throw new Error('The billing service disconnected');
    };
    await purchasePlan(client, 'pro');
    await resumePurchase(client);
    expect(getCurrentPlan(client.store)).toBe('pro');
  });
});

describe('restore', () => {
  test('activates a purchase that the server has not seen', async () => {
    const client = await openClient();
    await client.billing.purchase('business', client.store.userId);
    expect(await restorePurchases(client)).toBe('activated');
    expect(getCurrentPlan(client.store)).toBe('business');
  });

  test('reports a store account without purchases', async () => {
    expect(await restorePurchases(await openClient())).toBe('nothingToRestore');
  });

  test("reports another account's purchase", async () => {
    const client = await openClient();
    await client.billing.purchase('pro', (await server.createAccount()).user.id);
    expect(await restorePurchases(client)).toBe('otherAccount');
  });
});
