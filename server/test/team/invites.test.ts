import { INVITE_LIFETIME_DAYS, MS_PER_DAY } from '@vencejo/core';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { grantPlan } from '../../src/features/billing/grantPlan';
import { MailDeliveryError } from '../../src/providers/mailer';
import {
  createInvite,
  createTestTeam,
  fetchTeam,
  fetchUser,
  postInvite,
} from '../support/teamRequests';
import { startTestServer } from '../support/testServer';
import type { TestAccount, TestServer } from '../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

afterEach(() => server.clock.reset());

function acceptInvite(account: TestAccount, inviteId: string) {
  return account.api.post(`/invites/${inviteId}/accept`);
}

async function inviteNewAccount() {
  const team = await createTestTeam(server);
  const invitee = await server.createAccount();
  return { ...team, invitee, inviteId: await createInvite(team.owner, invitee.user.email) };
}

/** Two members, the invitee's invite and seven more. */
async function createFullTeam() {
  const team = await inviteNewAccount();
  await Promise.all(Array.from({ length: 7 }, () => postInvite(team.owner).expect(204)));
  return team;
}

async function createSoleOwner() {
  const account = await server.createAccount();
  await grantPlan(server.db, account.user.email, 'business', new Date());
  return account;
}

test('a Free invitee who accepts becomes a pilot with Business', async () => {
  const { invitee, inviteId, teamId } = await inviteNewAccount();
  await acceptInvite(invitee, inviteId).expect(204);
  expect(await fetchUser(invitee)).toMatchObject({ teamId, role: 'pilot', plan: 'business' });
});

test('an address typed with capitals and spaces reaches an account created later', async () => {
  const { owner } = await createTestTeam(server);
  await postInvite(owner, '  Marta.Gil@Example.test ').expect(204);
  const invitee = await server.createAccount({ email: 'marta.gil@example.test' });
  expect((await invitee.api.get('/invites')).body.invites).toMatchObject([
    { ownerEmail: owner.user.email },
  ]);
});

test("the mail names the team in the invitee's language", async () => {
  const { owner } = await createTestTeam(server);
  const { user } = await server.createAccount({ language: 'es' });
  await owner.api.patch('/team').send({ name: 'Ñandú <b>' }).expect(204);
  await postInvite(owner, user.email).expect(204);
  expect(server.mailbox.findLatestMail(user.email)?.text).toContain('unirte a «Ñandú <b>»');
});

test('an invite whose mail fails takes no seat', async () => {
  const { owner } = await createTestTeam(server);
  vi.spyOn(server.context.mailer, 'sendMail').mockRejectedValueOnce(new MailDeliveryError());
  await postInvite(owner).expect(503);
  expect((await fetchTeam(owner)).invites).toEqual([]);
});

test('a fourth mail in a row to one address is rate-limited', async () => {
  const { owner } = await createTestTeam(server);
  for (const status of [204, 204, 204, 429])
    await postInvite(owner, 'eva@example.test').expect(status);
});

test('a member cannot be invited', async () => {
  const { owner, pilot } = await createTestTeam(server);
  expect((await postInvite(owner, pilot.user.email)).body.error.code).toBe('already_member');
});

test('20 simultaneous invites from two managers fill exactly 10 seats', async () => {
  const { owner, addMember } = await createTestTeam(server);
  const admin = await addMember('admin');
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => postInvite(index % 2 ? owner : admin)),
  );
  expect((await fetchTeam(owner)).invites).toHaveLength(7);
});

test('the 11th seat is refused with the limit and the usage', async () => {
  const { owner } = await createFullTeam();
  const { body } = await postInvite(owner).expect(403);
  expect(body.error).toMatchObject({ code: 'plan_limit', limit: 'seats', max: 10, used: 10 });
});

test('a full team can resend a pending invite', async () => {
  const { owner, invitee } = await createFullTeam();
  await postInvite(owner, invitee.user.email).expect(204);
  expect((await fetchTeam(owner)).invites).toHaveLength(8);
});

test('an invite to a full team can be accepted', async () => {
  const { invitee, inviteId } = await createFullTeam();
  await acceptInvite(invitee, inviteId).expect(204);
});

type InvitingTeam = Awaited<ReturnType<typeof inviteNewAccount>>;
const INVITE_ENDINGS: [string, (team: InvitingTeam) => unknown][] = [
  ['revoked', ({ owner, inviteId }) => owner.api.delete(`/team/invites/${inviteId}`).expect(204)],
  [
    'declined',
    ({ invitee, inviteId }) => invitee.api.post(`/invites/${inviteId}/decline`).expect(204),
  ],
  ['expired', () => server.clock.advanceBy(INVITE_LIFETIME_DAYS * MS_PER_DAY)],
];

test.each(INVITE_ENDINGS)('an invite that is %s frees its seat', async (_status, endInvite) => {
  const team = await createFullTeam();
  await endInvite(team);
  await postInvite(team.owner).expect(204);
});

test.each(INVITE_ENDINGS)('an invite that is %s cannot be accepted', async (_status, endInvite) => {
  const team = await inviteNewAccount();
  await endInvite(team);
  await acceptInvite(team.invitee, team.inviteId).expect(404);
});

test('an invite to a lapsed team stays pending when accepting it is refused', async () => {
  const { owner, invitee, inviteId, lapsePlan } = await inviteNewAccount();
  await lapsePlan();
  expect((await acceptInvite(invitee, inviteId)).body.error.code).toBe('plan_limit');
  expect((await fetchTeam(owner)).invites).toMatchObject([{ status: 'pending' }]);
});

test.each([
  ['pilot', 'in_other_team'],
  ['owner', 'owns_other_team'],
] as const)("another team's %s is refused with %s", async (role, expectedCode) => {
  const { owner } = await createTestTeam(server);
  const invitee = (await createTestTeam(server))[role];
  const inviteId = await createInvite(owner, invitee.user.email);
  expect((await acceptInvite(invitee, inviteId)).body.error.code).toBe(expectedCode);
});

test('a received invite states what blocks accepting it', async () => {
  const { owner } = await createTestTeam(server);
  const { pilot } = await createTestTeam(server);
  await postInvite(owner, pilot.user.email).expect(204);
  expect((await pilot.api.get('/invites')).body.invites).toMatchObject([
    { blocker: 'in_other_team' },
  ]);
});

test('an owner with no members exchanges their team for the inviting one', async () => {
  const { owner, teamId } = await createTestTeam(server);
  const invitee = await createSoleOwner();
  await acceptInvite(invitee, await createInvite(owner, invitee.user.email)).expect(204);
  expect(await fetchUser(invitee)).toMatchObject({ teamId, role: 'pilot' });
});

test("of two owners who accept each other's invites at once, one succeeds", async () => {
  const [first, second] = await Promise.all([createSoleOwner(), createSoleOwner()]);
  const firstInviteId = await createInvite(second, first.user.email);
  const secondInviteId = await createInvite(first, second.user.email);
  const responses = await Promise.all([
    acceptInvite(first, firstInviteId),
    acceptInvite(second, secondInviteId),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 404]);
});

test('of two invites accepted at once, one succeeds', async () => {
  const { invitee, inviteId } = await inviteNewAccount();
  const otherInviteId = await createInvite(await createSoleOwner(), invitee.user.email);
  const responses = await Promise.all(
    [inviteId, otherInviteId].map(id => acceptInvite(invitee, id)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});
