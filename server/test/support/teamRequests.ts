import { diffFields, flightSchema, MS_PER_MINUTE } from '@vencejo/core';
import type {
  ActivityEvent,
  ApprovalRequest,
  AssignableRole,
  EntityInput,
  Fields,
  TaskRequest,
  Team,
  User,
} from '@vencejo/core';
import { randomUUID } from 'node:crypto';
import { buildDroneFields, buildFlightFields } from '../../../core/test/support/records';
import { grantPlan } from '../../src/features/billing/grantPlan';
import { buildEdit, createRecord, postChanges, pullAllRecords } from './syncRequests';
import { createTeamAccounts, setMembership } from './teamAccounts';
import type { TestAccount, TestServer } from './testServer';

/** A team with an owner, a pilot and a shared drone. */
export async function createTestTeam(server: TestServer) {
  const { owner, pilot, teamId } = await createTeamAccounts(server);
  const droneId = await createRecord(owner, 'drone', buildDroneFields({ teamId }));
  const createFlight = (account: TestAccount, overrides: Partial<EntityInput<'flight'>> = {}) =>
    createRecord(
      account,
      'flight',
      buildFlightFields({ droneId, droneName: 'DJI Mini 4 Pro', status: 'planned', ...overrides }),
    );
  return {
    owner,
    pilot,
    teamId,
    droneId,
    /** Submits the flight, unless `overrides` has another status. */
    createFlight,
    async addMember(role: AssignableRole) {
      const account = await server.createAccount();
      await setMembership(server, account, teamId, role);
      return account;
    },
    lapsePlan: () => grantPlan(server.db, owner.user.email, 'free', server.clock.getNow()),
  };
}

export function buildFlownFields(flownMinutes: number, actualStart = '2027-01-04T10:00:00.000Z') {
  const actualEnd = new Date(Date.parse(actualStart) + flownMinutes * MS_PER_MINUTE).toISOString();
  return { status: 'completed' as const, actualStart, actualEnd };
}

export function setName(account: TestAccount, name: string) {
  return postChanges(account, buildEdit('profile', account.user.id, { name }, { name: '' })).expect(
    200,
  );
}

export async function fetchUser(account: TestAccount): Promise<User> {
  return (await account.api.get('/account').expect(200)).body.user;
}

export async function fetchTeam(account: TestAccount): Promise<Team> {
  return (await account.api.get('/team').expect(200)).body;
}

export async function fetchActivity(account: TestAccount, query = {}): Promise<ActivityEvent[]> {
  return (await account.api.get('/team/activity').query(query).expect(200)).body.events;
}

export async function fetchFlight(account: TestAccount, flightId: string) {
  const record = (await pullAllRecords(account)).find(({ id }) => id === flightId);
  return record && flightSchema.parse(record.fields);
}

/** Sends `patch` as a phone with the current copy would, and returns the change's result. */
export async function editFlight(account: TestAccount, flightId: string, patch: Fields) {
  const current = (await fetchFlight(account, flightId))!;
  const { fields, base } = diffFields('flight', current, { ...current, ...patch })!;
  return (await postChanges(account, buildEdit('flight', flightId, fields, base))).body.results[0];
}

export function postDecision(
  account: TestAccount,
  flightId: string,
  overrides: Partial<ApprovalRequest> = {},
) {
  return account.api
    .post('/team/approvals')
    .send({ flightId, planVersion: 1, decision: 'approved', ...overrides });
}

export function postInvite(account: TestAccount, email = `${randomUUID()}@example.test`) {
  return account.api.post('/team/invites').send({ email });
}

/** Invites `email` and returns the invite's id. */
export async function createInvite(account: TestAccount, email: string) {
  await postInvite(account, email).expect(204);
  return (await fetchTeam(account)).invites.find(invite => invite.email === email)!.id;
}

/** Assigns a task and returns its id. */
export async function assignTask(
  account: TestAccount,
  assignee: TestAccount,
  overrides: Partial<TaskRequest> = {},
) {
  const task = {
    id: randomUUID(),
    title: 'Charge the batteries',
    assigneeId: assignee.user.id,
    ...overrides,
  };
  await account.api.post('/team/tasks').send(task).expect(204);
  return task.id;
}
