import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  buildFlownFields,
  createTestTeam,
  editFlight,
  fetchFlight,
} from '../../server/test/support/teamRequests';
import { startTestServer } from '../../server/test/support/testServer';
import type { TestServer } from '../../server/test/support/testServer';
import { TestPhone } from '../support/TestPhone';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each([
  ['removes the pilot', (pilotId: string) => `/team/members/${pilotId}`],
  ['deletes their account', () => '/account'],
])(
  'an unsent landing of an assigned flight syncs after its creator %s',
  async (_event, getPath) => {
    const { owner, pilot, createFlight } = await createTestTeam(server);
    const landing = buildFlownFields(20);
    const flightId = await createFlight(owner, { pilotId: pilot.user.id });
    await editFlight(pilot, flightId, { status: 'in_progress', actualStart: landing.actualStart });
    const phone = await TestPhone.open(server.url, pilot);
    await phone.updateRecord('flight', flightId, landing);
    await owner.api.delete(getPath(pilot.user.id)).expect(204);
    await phone.sync();
    expect(await fetchFlight(pilot, flightId)).toMatchObject(landing);
    expect(phone.store.listRecords('flight')).toHaveLength(1);
    expect(phone.unsyncedEntries).toEqual([]);
  },
);

test("a deleted member's records leave the owner's phone without a sync issue", async () => {
  const { owner, pilot, createFlight } = await createTestTeam(server);
  const flightId = await createFlight(owner, { pilotId: pilot.user.id });
  await editFlight(pilot, flightId, buildFlownFields(20));
  await createFlight(pilot);
  const phone = await TestPhone.open(server.url, owner);
  await pilot.api.delete('/account').expect(204);
  await phone.sync();
  expect(phone.store.listRecords('flight')).toMatchObject([{ id: flightId }]);
  expect(phone.unsyncedEntries).toEqual([]);
});
