import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDroneFields, buildFlightFields } from '../../../core/test/support/records';
import { createTeamAccounts, setMembership } from '../../../server/test/support/teamAccounts';
import { startTestServer } from '../../../server/test/support/testServer';
import type { TestServer } from '../../../server/test/support/testServer';
import { buildChecklistRun, flyFlight, LANDING } from '../../support/syncScenarios';
import { syncInOrder, TestPhone } from '../../support/TestPhone';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** The owner has a shared drone and a planned flight with a checklist. */
async function openTeamPhones({ isAssigned = false } = {}) {
  const { owner, pilot, teamId } = await createTeamAccounts(server);
  const ownerPhone = await TestPhone.open(server.url, owner);
  const droneId = await ownerPhone.createRecord('drone', buildDroneFields({ teamId }));
  const pilotId = (isAssigned ? pilot : owner).user.id;
  const flightId = await ownerPhone.createRecord(
    'flight',
    buildFlightFields({ droneId, pilotId, status: 'planned' }),
  );
  await ownerPhone.createRecord('checklistRun', buildChecklistRun(flightId));
  await ownerPhone.sync();
  return {
    pilot,
    teamId,
    ownerPhone,
    pilotPhone: await TestPhone.open(server.url, pilot),
    droneId,
    flightId,
  };
}

test("a shared drone is only its owner's own record", async () => {
  const { ownerPhone, pilotPhone, droneId } = await openTeamPhones();
  expect([ownerPhone, pilotPhone].map(({ store }) => store.isOwnRecord(droneId))).toEqual([
    true,
    false,
  ]);
});

test("a change of role adds and removes the team's older flights", async () => {
  const { pilot, teamId, pilotPhone, flightId } = await openTeamPhones();
  await setMembership(server, pilot, teamId, 'admin');
  await pilotPhone.sync();
  expect(pilotPhone.getRecord('flight', flightId)).toBeDefined();
  await setMembership(server, pilot, teamId, 'pilot');
  await pilotPhone.sync();
  expect(pilotPhone.getRecord('flight', flightId)).toBeUndefined();
});

test("leaving removes the team's records and keeps the pilot's held changes", async () => {
  const { pilot, pilotPhone, droneId } = await openTeamPhones();
  for (let count = 0; count < 3; count++)
    await pilotPhone.createRecord('drone', buildDroneFields());
  await setMembership(server, pilot, null, null);
  await pilotPhone.sync();
  expect(pilotPhone.getRecord('drone', droneId)).toBeUndefined();
  expect(pilotPhone.issues).toMatchObject([{ hold: { limit: 'drones' } }]);
});

test('a flight flown with a drone that is no longer shared gets a retired copy of it', async () => {
  const { pilot, ownerPhone, pilotPhone, droneId } = await openTeamPhones();
  const flightId = await pilotPhone.createRecord('flight', buildFlightFields({ droneId }));
  await flyFlight(pilotPhone, flightId);
  await ownerPhone.updateRecord('drone', droneId, { teamId: null });
  await syncInOrder(ownerPhone, pilotPhone);
  expect(pilotPhone.unsyncedEntries).toEqual([]);
  expect(pilotPhone.store.listRecords('drone')).toMatchObject([
    {
      id: pilotPhone.getRecord('flight', flightId)?.droneId,
      ownerId: pilot.user.id,
      status: 'retired',
    },
  ]);
});

test("an assigned flight flown offline becomes the pilot's own after their removal", async () => {
  const { pilot, pilotPhone, flightId } = await openTeamPhones({ isAssigned: true });
  await flyFlight(pilotPhone, flightId);
  await setMembership(server, pilot, null, null);
  await pilotPhone.sync();
  const { store } = await TestPhone.open(server.url, pilot);
  expect(store.listRecords('flight')).toMatchObject([{ ...LANDING, ownerId: pilot.user.id }]);
  expect(store.listRecords('checklistRun')).toHaveLength(3);
  expect(pilotPhone.unsyncedEntries).toEqual([]);
});
