import type { Entity } from '@vencejo/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDroneFields } from '../../../core/test/support/records';
import { grantPlan } from '../../src/features/billing/grantPlan';
import { uploadAttachment } from '../support/fileRequests';
import { createRecord, pullAllRecords } from '../support/syncRequests';
import { listTablesContaining } from '../support/tableSearch';
import {
  assignTask,
  buildFlownFields,
  createInvite,
  createTestTeam,
  editFlight,
  fetchFlight,
  fetchTeam,
  fetchUser,
  postDecision,
} from '../support/teamRequests';
import { startTestServer } from '../support/testServer';
import type { TestAccount, TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const NAMES = { pilotName: 'Iker Otero', droneName: 'DJI Mini 4 Pro' };

function leaveTeam(account: TestAccount) {
  return account.api.delete(`/team/members/${account.user.id}`).expect(204);
}

function deleteAccount(account: TestAccount) {
  return account.api.delete('/account').expect(204);
}

async function pullFields(account: TestAccount, entity: Entity) {
  const records = await pullAllRecords(account);
  return records.filter(record => record.entity === entity).map(record => record.fields);
}

async function pullOwnerIds(account: TestAccount) {
  return [...new Set((await pullAllRecords(account)).map(record => record.ownerId))];
}

async function fetchUnreadableMinutes(account: TestAccount) {
  return (await account.api.get('/team/drone-minutes').expect(200)).body.minutesByDrone;
}

/** An admin plans a flight with its planning checklist; the pilot flies it and reports an incident. */
async function flyAssignedFlight() {
  const team = await createTestTeam(server);
  const { pilot } = team;
  const admin = await team.addMember('admin');
  const flightId = await team.createFlight(admin, { ...NAMES, pilotId: pilot.user.id });
  await createRecord(admin, 'checklistRun', { flightId, phase: 'planning', items: [] });
  await createRecord(pilot, 'checklistRun', { flightId, phase: 'preflight', items: [] });
  await editFlight(pilot, flightId, buildFlownFields(20));
  const photo = await uploadAttachment(pilot);
  await createRecord(pilot, 'incident', {
    date: '2027-01-04',
    type: 'lost_link',
    severity: 'low',
    description: 'Link lost behind a ridge',
    flightIds: [flightId],
    attachments: [photo],
  });
  return { ...team, admin, flightId, photo };
}

type TeamWithFlight = Awaited<ReturnType<typeof flyAssignedFlight>>;

test.each<['pilot' | 'admin', string, (team: TeamWithFlight) => unknown]>([
  ['pilot', 'the pilot leaves', ({ pilot }) => leaveTeam(pilot)],
  ['admin', 'the pilot leaves', ({ pilot }) => leaveTeam(pilot)],
  ['pilot', 'the admin leaves', ({ admin }) => leaveTeam(admin)],
  ['admin', 'the admin leaves', ({ admin }) => leaveTeam(admin)],
  ['admin', 'both leave', ({ pilot, admin }) => leaveTeam(pilot).then(() => leaveTeam(admin))],
  ['pilot', 'the admin is deleted', ({ admin }) => deleteAccount(admin)],
  ['pilot', 'the owner is deleted', ({ owner }) => deleteAccount(owner)],
  ['admin', 'the owner is deleted', ({ owner }) => deleteAccount(owner)],
])('the %s keeps an assigned flight whole when %s', async (role, _event, separateMembers) => {
  const team = await flyAssignedFlight();
  await separateMembers(team);
  const flights = (await pullAllRecords(team[role])).filter(({ entity }) => entity === 'flight');
  const runs = await pullFields(team[role], 'checklistRun');
  expect(flights).toMatchObject([
    { ownerId: team[role].user.id, fields: { ...NAMES, status: 'completed' } },
  ]);
  expect(runs.map(run => run.flightId)).toEqual([flights[0]!.id, flights[0]!.id]);
});

test("a deleted pilot's flight keeps its names and does not become its creator's own", async () => {
  const { pilot, admin, flightId } = await flyAssignedFlight();
  await deleteAccount(pilot);
  await editFlight(admin, flightId, { notes: 'Invoiced' });
  const flight = await fetchFlight(admin, flightId);
  expect(flight).toMatchObject({ ...NAMES, notes: 'Invoiced' });
  expect([null, admin.user.id]).not.toContain(flight?.pilotId);
});

test('a former member reads only their own records', async () => {
  const { admin } = await flyAssignedFlight();
  await leaveTeam(admin);
  expect(await pullOwnerIds(admin)).toEqual([admin.user.id]);
});

test('the team reads no record or file of a former member', async () => {
  const { owner, pilot, teamId, createFlight, photo } = await flyAssignedFlight();
  await createRecord(pilot, 'drone', buildDroneFields({ teamId }));
  await createFlight(pilot);
  await owner.api.get(`/files/${photo.storageKey}`).expect(200);
  await leaveTeam(pilot);
  expect(await pullOwnerIds(owner)).not.toContain(pilot.user.id);
  await owner.api.get(`/files/${photo.storageKey}`).expect(404);
});

test('joining again shares nothing from the earlier membership', async () => {
  const { owner, pilot } = await flyAssignedFlight();
  await leaveTeam(pilot);
  await pilot.api
    .post(`/invites/${await createInvite(owner, pilot.user.email)}/accept`)
    .expect(204);
  expect(await pullOwnerIds(owner)).not.toContain(pilot.user.id);
});

test('an unflown flight stays with its creator when the pilot leaves', async () => {
  const { owner, pilot, createFlight } = await createTestTeam(server);
  const flightId = await createFlight(owner, { ...NAMES, pilotId: pilot.user.id });
  await leaveTeam(pilot);
  expect(await fetchFlight(owner, flightId)).toMatchObject(NAMES);
  expect(await pullFields(pilot, 'flight')).toEqual([]);
});

test("leaving removes the member's tasks", async () => {
  const { owner, pilot } = await createTestTeam(server);
  await assignTask(owner, pilot);
  await leaveTeam(pilot);
  expect((await fetchTeam(owner)).tasks).toEqual([]);
});

test('a former member with their own Business plan owns a new team', async () => {
  const { pilot } = await createTestTeam(server);
  await grantPlan(server.db, pilot.user.email, 'business', new Date());
  await leaveTeam(pilot);
  expect((await fetchTeam(pilot)).members).toMatchObject([{ id: pilot.user.id, role: 'owner' }]);
});

test("the owner's deletion returns members to their own plan", async () => {
  const { owner, pilot } = await createTestTeam(server);
  await deleteAccount(owner);
  expect(await fetchUser(pilot)).toMatchObject({ plan: 'free', teamId: null, role: null });
});

test.each([
  ['owner', false],
  ['admin', false],
  ['pilot', false],
  ['admin', true],
  ['pilot', true],
] as const)('no row mentions a deleted %s (left first: %s)', async (role, hasLeft) => {
  const team = await flyAssignedFlight();
  const { owner, admin, pilot, createFlight } = team;
  for (const manager of [owner, admin]) {
    await postDecision(manager, await createFlight(pilot)).expect(204);
    for (const assignee of [owner, admin, pilot]) {
      const flightId = await createFlight(manager, { pilotId: assignee.user.id });
      await createRecord(assignee, 'permitApplication', { flightId });
      await createFlight(manager, { pilotId: assignee.user.id, status: 'draft' });
      await assignTask(manager, assignee, { flightId });
    }
  }
  if (hasLeft) await leaveTeam(team[role]);
  await deleteAccount(team[role]);
  const { id, email } = team[role].user;
  expect(await listTablesContaining(server.db, id, email)).toEqual([]);
});

test("a pilot gets the minutes of a team mate's flights on a shared drone", async () => {
  const { owner, pilot, droneId, addMember, createFlight } = await createTestTeam(server);
  await createFlight(pilot, buildFlownFields(20));
  await createFlight(await addMember('pilot'), buildFlownFields(35, '2027-01-05T10:00:00Z'));
  expect(await fetchUnreadableMinutes(pilot)).toEqual({ [droneId]: 35 });
  expect(await fetchUnreadableMinutes(owner)).toEqual({});
});

test("a drone's owner still gets the minutes that a former member flew", async () => {
  const { owner, pilot, droneId, createFlight } = await createTestTeam(server);
  await createFlight(pilot, buildFlownFields(20));
  await leaveTeam(pilot);
  expect(await fetchUnreadableMinutes(owner)).toEqual({ [droneId]: 20 });
});

test("a flight and the copy made on leaving count once in a drone's minutes", async () => {
  const { owner, pilot, droneId, addMember } = await flyAssignedFlight();
  await leaveTeam(pilot);
  expect(await fetchUnreadableMinutes(await addMember('pilot'))).toEqual({ [droneId]: 20 });
  expect(await fetchUnreadableMinutes(owner)).toEqual({});
});
