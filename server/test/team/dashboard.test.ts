import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ACTIVITY_PAGE_SIZE } from '../../src/features/team/activity';
import {
  assignTask,
  buildFlownFields,
  createTestTeam,
  editFlight,
  fetchActivity,
  fetchFlight,
  fetchTeam,
  postDecision,
  postInvite,
} from '../support/teamRequests';
import { startTestServer } from '../support/testServer';
import type { TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a pilot gets the members and their own tasks, and no invites', async () => {
  const { owner, pilot } = await createTestTeam(server);
  await postInvite(owner).expect(204);
  await assignTask(owner, owner);
  const taskId = await assignTask(owner, pilot);
  expect(await fetchTeam(pilot)).toMatchObject({
    members: [{ role: 'owner' }, { role: 'pilot' }],
    tasks: [{ id: taskId }],
    invites: [],
  });
});

test('tasks are listed by due date, with undated and then completed ones last', async () => {
  const { owner, pilot } = await createTestTeam(server);
  const doneId = await assignTask(owner, pilot, { dueDate: '2027-01-01' });
  const undatedId = await assignTask(owner, pilot);
  const laterId = await assignTask(owner, pilot, { dueDate: '2027-10-01' });
  const earlierId = await assignTask(owner, pilot, { dueDate: '2027-02-01' });
  await pilot.api.patch(`/team/tasks/${doneId}`).send({ status: 'done' }).expect(204);
  const { tasks } = await fetchTeam(owner);
  expect(tasks.map(({ id }) => id)).toEqual([earlierId, laterId, undatedId, doneId]);
});

test('a repeated request creates one task', async () => {
  const { owner, pilot } = await createTestTeam(server);
  await assignTask(owner, pilot, { id: await assignTask(owner, pilot) });
  expect((await fetchTeam(owner)).tasks).toHaveLength(1);
});

test('the feed follows a flight from submission to landing, newest first', async () => {
  const { owner, pilot, createFlight } = await createTestTeam(server);
  const flightId = await createFlight(pilot);
  await postDecision(owner, flightId, { comment: 'Take a spotter' }).expect(204);
  await editFlight(pilot, flightId, buildFlownFields(20));
  await editFlight(pilot, flightId, { notes: 'Calm day' });
  expect(await fetchActivity(owner)).toMatchObject([
    { verb: 'flight_completed', actorId: pilot.user.id, targetId: flightId },
    { verb: 'flight_approved', actorId: owner.user.id, comment: 'Take a spotter' },
    { verb: 'flight_submitted', actorId: pilot.user.id, targetName: 'Field survey' },
  ]);
});

test('a private draft never appears in the feed', async () => {
  const { owner, pilot, createFlight } = await createTestTeam(server);
  await editFlight(pilot, await createFlight(pilot, { status: 'draft' }), { status: 'cancelled' });
  expect(await fetchActivity(owner)).toEqual([]);
});

test('the feed filters by member', async () => {
  const { owner, pilot, createFlight } = await createTestTeam(server);
  await createFlight(owner);
  const flightId = await createFlight(pilot);
  expect(await fetchActivity(owner, { actorId: pilot.user.id })).toMatchObject([
    { targetId: flightId },
  ]);
});

test('an event added between two pages does not shift the second', async () => {
  const { owner, pilot } = await createTestTeam(server);
  const oldestTaskId = await assignTask(owner, pilot);
  await Promise.all(Array.from({ length: ACTIVITY_PAGE_SIZE }, () => assignTask(owner, pilot)));
  const { nextCursor } = (await owner.api.get('/team/activity')).body;
  await assignTask(owner, pilot);
  const { body } = await owner.api.get('/team/activity').query({ cursor: nextCursor });
  expect(body).toMatchObject({ events: [{ targetId: oldestTaskId }], nextCursor: null });
});

test('a lapsed team hides nothing', async () => {
  const { owner, pilot, createFlight, lapsePlan } = await createTestTeam(server);
  const flightId = await createFlight(pilot, buildFlownFields(20));
  await assignTask(owner, pilot);
  const activeTeam = await fetchTeam(owner);
  await lapsePlan();
  expect(await fetchTeam(owner)).toEqual({ ...activeTeam, isActive: false });
  expect(await fetchActivity(owner)).toHaveLength(2);
  expect(await fetchFlight(owner, flightId)).toBeDefined();
});

test('a lapsed team refuses team actions with plan_limit', async () => {
  const { owner, pilot, createFlight, lapsePlan } = await createTestTeam(server);
  const flightId = await createFlight(pilot);
  const taskId = await assignTask(owner, pilot);
  await lapsePlan();
  const responses = await Promise.all([
    postInvite(owner),
    postDecision(owner, flightId),
    owner.api.patch('/team').send({ name: 'Altavista' }),
    owner.api.patch(`/team/members/${pilot.user.id}`).send({ role: 'admin' }),
    owner.api
      .post('/team/tasks')
      .send({ id: randomUUID(), title: 'Pack', assigneeId: pilot.user.id }),
    pilot.api.patch(`/team/tasks/${taskId}`).send({ status: 'done' }),
    owner.api.delete(`/team/tasks/${taskId}`),
  ]);
  for (const { body } of responses)
    expect(body.error).toMatchObject({ code: 'plan_limit', limit: 'seats', max: 0 });
});

test('a member can leave a lapsed team', async () => {
  const { pilot, lapsePlan } = await createTestTeam(server);
  await lapsePlan();
  await pilot.api.delete(`/team/members/${pilot.user.id}`).expect(204);
});
