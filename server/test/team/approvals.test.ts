import type { Fields } from '@vencejo/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildDroneFields } from '../../../core/test/support/records';
import { grantPlan } from '../../src/features/billing/grantPlan';
import { createRecord } from '../support/syncRequests';
import {
  buildFlownFields,
  createTestTeam,
  editFlight,
  fetchFlight,
  postDecision,
  setName,
} from '../support/teamRequests';
import { startTestServer } from '../support/testServer';
import type { TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const REJECTION = { decision: 'rejected', comment: 'Too close to the heliport' } as const;

async function createPendingFlight() {
  const team = await createTestTeam(server);
  return { ...team, flightId: await team.createFlight(team.pilot) };
}

async function createApprovedFlight() {
  const team = await createPendingFlight();
  await postDecision(team.owner, team.flightId).expect(204);
  return team;
}

test("a decision reaches the pilot's flight with its comment and author", async () => {
  const { owner, pilot, flightId } = await createPendingFlight();
  await setName(owner, 'Nuria Salas');
  await postDecision(owner, flightId, REJECTION).expect(204);
  expect(await fetchFlight(pilot, flightId)).toMatchObject({
    status: 'rejected',
    approval: { ...REJECTION, approverName: 'Nuria Salas' },
  });
});

test('a rejection needs a comment', async () => {
  const { owner, flightId } = await createPendingFlight();
  await postDecision(owner, flightId, { decision: 'rejected', comment: '  ' }).expect(400);
});

test('resubmitting a rejected flight starts a new version without a decision', async () => {
  const { owner, pilot, flightId } = await createPendingFlight();
  await postDecision(owner, flightId, REJECTION).expect(204);
  await editFlight(pilot, flightId, { status: 'pending_approval' });
  expect(await fetchFlight(owner, flightId)).toMatchObject({
    status: 'pending_approval',
    planVersion: 2,
    approval: null,
  });
});

test('a decision on a plan that has since changed is refused', async () => {
  const { owner, pilot, flightId } = await createPendingFlight();
  await editFlight(pilot, flightId, { maxHeightM: 120 });
  expect((await postDecision(owner, flightId)).body.error.code).toBe('flight_plan_changed');
});

test('of two simultaneous decisions, one applies', async () => {
  const { owner, addMember, flightId } = await createPendingFlight();
  const admin = await addMember('admin');
  const responses = await Promise.all([
    postDecision(owner, flightId),
    postDecision(admin, flightId, REJECTION),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test.each<Fields>([
  { geometry: { type: 'Point', coordinates: [-2.75, 39.62], radiusM: 900 } },
  { plannedStart: '2030-05-01T10:00:00.000Z' },
  { durationMin: 90 },
  { maxHeightM: 120 },
  { category: 'open-A3' },
])('changing %j without resubmitting withdraws the approval', async patch => {
  const { pilot, flightId } = await createApprovedFlight();
  await editFlight(pilot, flightId, patch);
  expect(await fetchFlight(pilot, flightId)).toMatchObject({
    status: 'pending_approval',
    approval: null,
  });
});

test('changing the drone withdraws the approval', async () => {
  const { pilot, flightId } = await createApprovedFlight();
  await editFlight(pilot, flightId, {
    droneId: await createRecord(pilot, 'drone', buildDroneFields()),
  });
  expect((await fetchFlight(pilot, flightId))?.status).toBe('pending_approval');
});

test('a demoted admin who changes the pilot needs approval', async () => {
  const { owner, pilot, addMember, createFlight } = await createTestTeam(server);
  const admin = await addMember('admin');
  const flightId = await createFlight(admin, { pilotId: pilot.user.id });
  await owner.api.patch(`/team/members/${admin.user.id}`).send({ role: 'pilot' }).expect(204);
  await editFlight(admin, flightId, { pilotId: admin.user.id });
  expect((await fetchFlight(admin, flightId))?.status).toBe('pending_approval');
});

test('changing the title keeps the approval', async () => {
  const { pilot, flightId } = await createApprovedFlight();
  await editFlight(pilot, flightId, { title: 'Olive grove' });
  expect(await fetchFlight(pilot, flightId)).toMatchObject({
    status: 'approved',
    approval: { decision: 'approved' },
  });
});

test('a flight flown as approved keeps its approval and is not flagged', async () => {
  const { pilot, flightId } = await createApprovedFlight();
  await editFlight(pilot, flightId, buildFlownFields(20));
  expect(await fetchFlight(pilot, flightId)).toMatchObject({
    flownWhile: null,
    approval: { decision: 'approved' },
  });
});

test('changing the plan after take-off flags the flight as unapproved', async () => {
  const { pilot, flightId } = await createApprovedFlight();
  await editFlight(pilot, flightId, buildFlownFields(20));
  await editFlight(pilot, flightId, { maxHeightM: 120 });
  expect(await fetchFlight(pilot, flightId)).toMatchObject({
    flownWhile: 'pending_approval',
    approval: null,
  });
});

test("an admin's flight for a pilot is planned at once", async () => {
  const { pilot, addMember, createFlight } = await createTestTeam(server);
  const flightId = await createFlight(await addMember('admin'), { pilotId: pilot.user.id });
  expect((await fetchFlight(pilot, flightId))?.status).toBe('planned');
});

test.each([{}, { status: 'pending_approval' }])(
  "a pilot's change to a flight planned for them, sent with %j, needs approval",
  async statusPatch => {
    const { owner, pilot, createFlight } = await createTestTeam(server);
    const flightId = await createFlight(owner, { pilotId: pilot.user.id });
    await editFlight(pilot, flightId, { maxHeightM: 120, ...statusPatch });
    expect(await fetchFlight(owner, flightId)).toMatchObject({
      status: 'pending_approval',
      maxHeightM: 120,
    });
  },
);

test('a flown flight cannot be given to another pilot', async () => {
  const { owner, pilot, createFlight } = await createTestTeam(server);
  const flightId = await createFlight(owner, { pilotId: pilot.user.id });
  await editFlight(pilot, flightId, buildFlownFields(20));
  expect((await editFlight(owner, flightId, { pilotId: owner.user.id })).code).toBe(
    'invalid_pilot',
  );
});

test("a promotion moves the pilot's pending flights to planned", async () => {
  const { owner, pilot, flightId } = await createPendingFlight();
  await owner.api.patch(`/team/members/${pilot.user.id}`).send({ role: 'admin' }).expect(204);
  expect((await fetchFlight(pilot, flightId))?.status).toBe('planned');
});

type TeamWithFlight = Awaited<ReturnType<typeof createPendingFlight>>;
const APPROVER_LOSSES: [string, (team: TeamWithFlight) => unknown][] = [
  ['leaving', ({ pilot }) => pilot.api.delete(`/team/members/${pilot.user.id}`).expect(204)],
  ['a lapse', ({ lapsePlan }) => lapsePlan()],
  ["the owner's deletion", ({ owner }) => owner.api.delete('/account').expect(204)],
];

test.each(APPROVER_LOSSES)(
  '%s returns a pending flight to draft',
  async (_cause, removeApprover) => {
    const team = await createPendingFlight();
    await removeApprover(team);
    expect((await fetchFlight(team.pilot, team.flightId))?.status).toBe('draft');
  },
);

test.each(APPROVER_LOSSES)(
  'after %s, the flight is planned without counting twice',
  async (_cause, removeApprover) => {
    const team = await createPendingFlight();
    const { pilot, flightId } = team;
    await removeApprover(team);
    await editFlight(pilot, flightId, { status: 'planned' });
    expect((await fetchFlight(pilot, flightId))?.status).toBe('planned');
    expect((await pilot.api.get('/account')).body.usage.used.flights).toBe(1);
  },
);

test("a lapsed team's pilot with their own Business plan needs no approval", async () => {
  const { pilot, createFlight, lapsePlan } = await createTestTeam(server);
  await lapsePlan();
  await grantPlan(server.db, pilot.user.email, 'business', new Date());
  const flightId = await createFlight(pilot, { status: 'pending_approval' });
  expect((await fetchFlight(pilot, flightId))?.status).toBe('planned');
});
