import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDroneFields, buildFlightFields } from '../../core/test/support/records';
import { createApiClient } from '../../mobile/src/api/client';
import { getHold } from '../../mobile/src/store/entry';
import { RecordStore } from '../../mobile/src/store/RecordStore';
import { SyncEngine } from '../../mobile/src/sync/SyncEngine';
import { users } from '../../server/src/db/schema/users';
import { startTestServer } from '../../server/test/support/testServer';
import type { TestAccount, TestServer } from '../../server/test/support/testServer';
import { createMemoryStorage } from '../support/memoryStorage';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function openClient({ token, user }: TestAccount) {
  const store = await RecordStore.open(
    { storage: createMemoryStorage(), createId: randomUUID },
    user,
  );
  const engine = new SyncEngine(createApiClient({ baseUrl: server.url, token }), store);
  async function sync() {
    await engine.syncNow();
    expect(engine.status.getState().error).toBeNull();
  }
  return { store, sync };
}

async function openClientsWithFlight() {
  const account = await server.createAccount();
  const first = await openClient(account);
  const second = await openClient(account);
  const flightId = await first.store.createRecord('flight', buildFlightFields());
  await first.sync();
  await second.sync();
  return { first, second, flightId };
}

test('edits to different fields merge', async () => {
  const { first, second, flightId } = await openClientsWithFlight();
  await first.store.updateRecord('flight', flightId, { title: 'Roof' });
  await second.store.updateRecord('flight', flightId, { notes: 'Windy' });
  await first.sync();
  await second.sync();
  expect(second.store.getRecord('flight', flightId)).toMatchObject({
    title: 'Roof',
    notes: 'Windy',
  });
});

test('the server wins a conflict and the client keeps the losing value', async () => {
  const { first, second, flightId } = await openClientsWithFlight();
  await first.store.updateRecord('flight', flightId, { title: 'First' });
  await second.store.updateRecord('flight', flightId, { title: 'Second' });
  await first.sync();
  await second.sync();
  expect(second.store.getRecord('flight', flightId)?.title).toBe('First');
  expect(second.store.getEntry(flightId)?.lostEdit?.fields).toEqual({ title: 'Second' });
});

test('a drone over the limit is held with its flight, and both sync after an upgrade', async () => {
  const account = await server.createAccount();
  const { store, sync } = await openClient(account);
  await store.createRecord('drone', buildDroneFields());
  await store.createRecord('drone', buildDroneFields());
  const droneId = await store.createRecord('drone', buildDroneFields());
  await store.createRecord('flight', buildFlightFields({ droneId, status: 'planned' }));
  await sync();
  expect(getHold(store.getEntry(droneId)!)).toMatchObject({ limit: 'drones', max: 2, used: 2 });

  await server.db.update(users).set({ plan: 'pro' }).where(eq(users.id, account.user.id));
  await sync();
  expect(store.state.getState().unsyncedEntries).toEqual([]);
  expect(store.state.getState().account.usage.used).toMatchObject({ drones: 3, flights: 1 });
});
