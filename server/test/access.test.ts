import { ENTITIES } from '@vencejo/core';
import type { Change, Entity } from '@vencejo/core';
import { sql } from 'drizzle-orm';
import type { Router } from 'express';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createLocalVerifiers } from '../../dev/billing/localVerifiers';
import { startProviderStandIns } from '../../dev/providers';
import { createApp } from '../src/app';
import { buildFields, CALLERS, createAccessFixture, MEMBERS, OUTSIDERS } from './access/fixture';
import type { AccessFixture, Caller } from './access/fixture';
import { FLIGHT_READERS, PUBLIC_ROUTES, ROUTE_CASES } from './access/routeTable';
import type { RouteCase } from './access/routeTable';
import {
  buildCreation,
  buildDeletion,
  buildEdit,
  createRecord,
  postChanges,
  pullAllRecords,
} from './support/syncRequests';
import { editFlight, fetchFlight, fetchUser } from './support/teamRequests';
import { startTestServer } from './support/testServer';
import type { TestAccount, TestServer } from './support/testServer';

let standIns: Awaited<ReturnType<typeof startProviderStandIns>>;
let server: TestServer;
let fixture: AccessFixture;
beforeAll(async () => {
  standIns = await startProviderStandIns();
  server = await startTestServer({
    environment: standIns.environment,
    storeVerifiers: createLocalVerifiers(),
  });
  fixture = await createAccessFixture(server);
});
afterAll(async () => {
  await server.stop();
  await standIns.stop();
});

const ENTITY_READERS: Record<Entity, readonly Caller[]> = {
  profile: ['pilot'],
  credential: ['pilot'],
  drone: MEMBERS,
  maintenanceLog: MEMBERS,
  maintenanceAction: MEMBERS,
  flight: FLIGHT_READERS,
  checklistRun: FLIGHT_READERS,
  incident: FLIGHT_READERS,
  permitApplication: FLIGHT_READERS,
};

const PROTECTED_TABLES = [
  'users',
  'teams',
  'invites',
  'tasks',
  'approvals',
  'activity_events',
  'revisions',
];

/** Every write to a record adds a revision. */
async function hashProtectedTables() {
  const hashes = PROTECTED_TABLES.map(
    name => sql`(select sum(hashtext(candidate::text)) from ${sql.identifier(name)} as candidate)`,
  );
  return (await server.db.execute(sql`select array[${sql.join(hashes, sql`, `)}]::text`)).rows;
}

function listRoutes({ stack }: Router): string[] {
  return stack.flatMap(
    ({ route }) => route?.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) ?? [],
  );
}

function sendRequest(
  api: TestAccount['api'],
  { route, buildRequest }: RouteCase,
  target = fixture,
) {
  const [method, path] = route.toLowerCase().split(' ') as [
    'get' | 'post' | 'patch' | 'delete',
    string,
  ];
  const { parameter, query = {}, body, file } = buildRequest?.(target) ?? {};
  const request = api[method](path.replace(/:\w+/, String(parameter))).query(query);
  return file ? request.attach('file', file, 'licence.pdf') : request.send(body);
}

async function filterCallers(predicate: (account: TestAccount) => Promise<boolean>) {
  const matches = await Promise.all(CALLERS.map(caller => predicate(fixture.accounts[caller])));
  return CALLERS.filter((_caller, index) => matches[index]);
}

function listReaders(recordId: string) {
  return filterCallers(async account =>
    (await pullAllRecords(account)).some(({ id }) => id === recordId),
  );
}

function listAcceptedSenders(buildChange: () => Change) {
  return filterCallers(
    async account =>
      (await postChanges(account, buildChange())).body.results[0].outcome !== 'refused',
  );
}

test('the table lists exactly the registered routes', () => {
  const { app } = createApp(server.context, createLocalVerifiers());
  expect(new Set([...PUBLIC_ROUTES, ...ROUTE_CASES.map(({ route }) => route)])).toEqual(
    new Set(listRoutes(app.router)),
  );
});

describe.each(
  ROUTE_CASES.map(
    routeCase => [[routeCase.route, routeCase.variant].join(' '), routeCase] as const,
  ),
)('%s', (_title, routeCase) => {
  test('refuses a signed-out caller', () => sendRequest(server.anonymous, routeCase).expect(401));

  test('refuses a forged token', () =>
    sendRequest(server.anonymous, routeCase)
      .auth(fixture.accounts.owner.user.id, { type: 'bearer' })
      .expect(401));

  test.each(CALLERS.filter(caller => !routeCase.allowed.includes(caller)))(
    'refuses %s and changes nothing',
    async caller => {
      const expectedHashes = await hashProtectedTables();
      const { status } = await sendRequest(fixture.accounts[caller].api, routeCase);
      expect([400, 403, 404, 409]).toContain(status);
      expect(await hashProtectedTables()).toEqual(expectedHashes);
    },
  );

  test.each(routeCase.allowed)('allows %s', async caller => {
    const target = routeCase.altersFixture ? await createAccessFixture(server) : fixture;
    const { status } = await sendRequest(target.accounts[caller].api, routeCase, target);
    expect([200, 204]).toContain(status);
  });
});

test.each(OUTSIDERS)("no GET route shows %s an id from the team's data", async caller => {
  const { accounts, recordIds, teamId, taskId } = fixture;
  await accounts.pilot.api
    .post('/assistant')
    .send({ text: 'Wind?', flightId: recordIds.flight })
    .expect(200);
  const anyId = new RegExp([...Object.values(recordIds), teamId, taskId].join('|'));
  for (const routeCase of ROUTE_CASES.filter(({ route }) => route.startsWith('GET')))
    expect((await sendRequest(accounts[caller].api, routeCase)).text).not.toMatch(anyId);
});

describe.each(ENTITIES)("the pilot's %s", entity => {
  test('is pulled only by its readers', async () => {
    expect(await listReaders(fixture.recordIds[entity])).toEqual(ENTITY_READERS[entity]);
  });

  describe.each(CALLERS.filter(caller => caller !== 'pilot'))('for %s', caller => {
    test.each(['overwrite', 'delete'])(
      'refuses the %s and returns no unreadable copy',
      async kind => {
        const { accounts, recordIds } = fixture;
        const change =
          kind === 'delete'
            ? buildDeletion(entity, recordIds[entity])
            : buildCreation(entity, buildFields(entity, recordIds), recordIds[entity]);
        const { body } = await postChanges(accounts[caller], change);
        expect(body.results).toMatchObject([{ outcome: 'refused', code: 'forbidden' }]);
        expect(body.records).toHaveLength(ENTITY_READERS[entity].includes(caller) ? 1 : 0);
      },
    );
  });
});

test.each(['draftId', 'privateDroneId'] as const)('only the pilot pulls %s', async name => {
  expect(await listReaders(fixture[name])).toEqual(['pilot']);
});

describe('forged values', () => {
  test.each([
    ['flight', MEMBERS],
    ['incident', FLIGHT_READERS],
    ['maintenanceLog', ['pilot']],
    ['maintenanceAction', ['pilot']],
    ['checklistRun', ['pilot']],
    ['permitApplication', ['pilot']],
  ] as const)(
    "a new %s that refers to the pilot's record is accepted from %j",
    async (entity, expectedSenders) => {
      const senders = await listAcceptedSenders(() =>
        buildCreation(entity, buildFields(entity, fixture.recordIds)),
      );
      expect(senders).toEqual(expectedSenders);
    },
  );

  test('only the uploader attaches a file', async () => {
    const fields = { ...buildFields('credential', {}), attachments: [fixture.files.incident] };
    expect(await listAcceptedSenders(() => buildCreation('credential', fields))).toEqual(['pilot']);
  });

  test("only the pilot's managers name them as a flight's pilot", async () => {
    const fields = { ...buildFields('flight', {}), pilotId: fixture.accounts.pilot.user.id };
    expect(await listAcceptedSenders(() => buildCreation('flight', fields))).toEqual(
      FLIGHT_READERS,
    );
  });

  test.each(['stranger', 'teamMate', 'formerMember'] as const)(
    '%s cannot set plan, role or teamId in their profile',
    async caller => {
      const account = fixture.accounts[caller];
      const expectedUser = await fetchUser(account);
      const fields = { plan: 'business', role: 'owner', teamId: fixture.teamId };
      await postChanges(account, buildEdit('profile', account.user.id, fields, {})).expect(200);
      expect(await fetchUser(account)).toEqual(expectedUser);
    },
  );

  test.each([
    ['drone', 'ownerId'],
    ['flight', 'ownerId'],
    ['credential', 'userId'],
    ['incident', 'reporterId'],
  ] as const)(
    'a %s with a foreign %s and teamId is private to its sender',
    async (entity, ownerField) => {
      const { otherOwner, pilot } = fixture.accounts;
      const id = await createRecord(otherOwner, entity, {
        ...buildFields(entity, {}),
        flightIds: [],
        teamId: fixture.teamId,
        [ownerField]: pilot.user.id,
      });
      const record = (await pullAllRecords(otherOwner)).find(candidate => candidate.id === id);
      expect(record?.fields[ownerField]).toBe(otherOwner.user.id);
      expect(await listReaders(id)).toEqual(['otherOwner']);
    },
  );

  test.each(['approved', 'rejected'])('nobody creates a flight that is %s', async status => {
    const fields = { ...buildFields('flight', fixture.recordIds), status };
    expect(await listAcceptedSenders(() => buildCreation('flight', fields))).toEqual([]);
  });

  test.each([
    { status: 'approved' },
    { status: 'planned' },
    { status: 'in_progress' },
    { teamId: null },
    { planVersion: 7 },
    { approval: { decision: 'approved', approverName: 'Nuria', at: '2027-01-04T10:00:00Z' } },
  ])('the pilot cannot set %j on a pending flight', async patch => {
    const { accounts, recordIds } = fixture;
    const expectedFlight = await fetchFlight(accounts.pilot, recordIds.flight);
    await editFlight(accounts.pilot, recordIds.flight, patch);
    expect(await fetchFlight(accounts.pilot, recordIds.flight)).toEqual(expectedFlight);
  });

  test("another user's cursor opens none of their records", async () => {
    const { owner, stranger } = fixture.accounts;
    const { cursor } = (await owner.api.get('/sync')).body;
    const droneId = await createRecord(owner, 'drone', {
      ...buildFields('drone', {}),
      teamId: fixture.teamId,
    });
    const { text } = await stranger.api.get('/sync').query({ since: cursor }).expect(200);
    expect(text).not.toContain(droneId);
  });
});
