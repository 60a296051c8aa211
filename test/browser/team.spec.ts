import {
  assignTask,
  buildFlownFields,
  createTestTeam,
  editFlight,
  fetchFlight,
  fetchTeam,
  postInvite,
  setName,
} from '../../server/test/support/teamRequests';
import type { TestAccount } from '../../server/test/support/testServer';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openFlightFromLogbook } from '../support/flights';

const OWNER_NAME = 'Nuria Salas';
const PILOT_NAME = 'Iker Otero';
const FLIGHT_TITLE = 'Field survey';

async function createNamedTeam(app: AppDriver) {
  const team = await createTestTeam(app.server);
  await setName(team.owner, OWNER_NAME);
  await setName(team.pilot, PILOT_NAME);
  return team;
}

async function openTeamTab(
  app: AppDriver,
  account: TestAccount,
  tab: 'approvals' | 'tasks' | 'members' | 'activity',
) {
  await app.signIn(account);
  await app.getTab('Team').click();
  await app.page.getByRole('tab', { name: app.t(`team.tabs.${tab}`) }).click();
}

async function selectOption(app: AppDriver, fieldLabel: string, option: string) {
  await app.getButton(new RegExp(`^${fieldLabel}:`)).click();
  await app.page.getByRole('radio', { name: option }).click();
}

test("acceptance 10: a team pilot's flight awaits approval, and the admin approves it", async ({
  app,
}) => {
  const { pilot, addMember, createFlight } = await createNamedTeam(app);
  const admin = await addMember('admin');
  await setName(admin, 'Marta Gil');
  const flightId = await createFlight(pilot, { status: 'draft', pilotName: PILOT_NAME });
  await app.signIn(pilot);
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.actions.submitForApproval')).click();
  await expect
    .poll(() => fetchFlight(pilot, flightId))
    .toMatchObject({ status: 'pending_approval' });

  await openTeamTab(app, admin, 'approvals');
  await app.getText(FLIGHT_TITLE).click();
  await expect(app.getText(app.t('briefing.topics.airspace'))).toBeVisible();
  await app.saveScreenshot('team-review');
  await app.getButton(app.t('team.approvals.approve')).click();
  await expect(app.getText(app.t('team.approvals.emptyTitle'))).toBeVisible();
  expect(await fetchFlight(pilot, flightId)).toMatchObject({ status: 'approved' });
});

test('a rejection needs a comment, which the pilot reads before resubmitting', async ({ app }) => {
  const comment = 'Stay below 40 m <b>near</b> the heliport';
  const { owner, pilot, createFlight } = await createNamedTeam(app);
  const flightId = await createFlight(pilot);
  await openTeamTab(app, owner, 'approvals');
  await app.getText(FLIGHT_TITLE).click();
  await app.getButton(app.t('team.approvals.reject')).click();
  await expect(app.getText(app.t('validation.rejectionReasonRequired'))).toBeInViewport();
  await app.getField(app.t('team.approvals.comment')).fill(comment);
  await app.getButton(app.t('team.approvals.reject')).click();
  await expect(app.getText(app.t('team.approvals.emptyTitle'))).toBeVisible();

  await app.signIn(pilot);
  await openFlightFromLogbook(app);
  await expect(app.getText(comment)).toBeVisible();
  await app.saveScreenshot('team-flight-rejected');
  await app.getButton(app.t('flights.actions.submitForApproval')).click();
  await expect.poll(() => fetchFlight(owner, flightId)).toMatchObject({ planVersion: 2 });
});

test('a plan that changes during the review must be reviewed again', async ({ app }) => {
  const { owner, pilot, createFlight } = await createNamedTeam(app);
  const flightId = await createFlight(pilot);
  await openTeamTab(app, owner, 'approvals');
  await app.getText(FLIGHT_TITLE).click();
  await app.getField(app.t('team.approvals.comment')).fill('Take a spotter');
  await editFlight(pilot, flightId, { maxHeightM: 120 });
  await app.getButton(app.t('team.approvals.approve')).click();
  await expect(app.getText(app.t('team.approvals.changed'))).toBeVisible();
  await app.saveScreenshot('team-review-changed');
  await app.getButton(app.t('team.approvals.reviewChange')).click();
  await app.getButton(app.t('team.approvals.approve')).click();
  await expect
    .poll(() => fetchFlight(pilot, flightId))
    .toMatchObject({ status: 'approved', approval: { comment: 'Take a spotter' } });
});

test('a Free pilot who is invited by e-mail joins from Home', async ({ app }) => {
  const { owner } = await createNamedTeam(app);
  const invitee = await app.createPilot();
  await openTeamTab(app, owner, 'members');
  await app.getButton(app.t('team.invites.add')).click();
  await app.getField(app.t('team.invites.email')).fill(invitee.user.email.toUpperCase());
  await app.getButton(app.t('team.invites.send')).click();
  await expect(app.getText(app.t('team.invites.sent'))).toBeVisible();

  await app.signIn(invitee);
  await app.getButton(app.t('team.received.accept')).click();
  await app.getTab('Team').click();
  await expect(app.getText(app.t('team.tasks.emptyPilotHint'))).toBeVisible();
});

test('the 11th seat opens Plans with the reason', async ({ app }) => {
  const { owner } = await createNamedTeam(app);
  await Promise.all(Array.from({ length: 8 }, () => postInvite(owner).expect(204)));
  await openTeamTab(app, owner, 'members');
  await app.getButton(app.t('team.invites.add')).click();
  await expect(app.getText(app.t('plans.reason.remedies.seats'))).toBeVisible();
});

test('the 11th seat is refused in the form when the 10th was taken meanwhile', async ({ app }) => {
  const { owner } = await createNamedTeam(app);
  await openTeamTab(app, owner, 'members');
  await app.getButton(app.t('team.invites.add')).click();
  await app.getField(app.t('team.invites.email')).fill('eva@example.test');
  await Promise.all(Array.from({ length: 8 }, () => postInvite(owner).expect(204)));
  await app.getButton(app.t('team.invites.send')).click();
  await expect(app.getText(app.t('team.invites.noSeats'))).toBeVisible();
  await app.saveScreenshot('team-no-seats');
});

test('an assigned task is completed by its pilot', async ({ app }) => {
  const { owner, pilot } = await createNamedTeam(app);
  await openTeamTab(app, owner, 'tasks');
  await app.getButton(app.t('team.tasks.add')).click();
  await app.getField(app.t('team.tasks.title')).fill('Update the firmware');
  await selectOption(app, app.t('team.tasks.assignee'), PILOT_NAME);
  await app.getButton(app.t('team.tasks.submit')).click();
  await expect(app.getText(app.t('team.tasks.assigned'))).toBeVisible();

  await openTeamTab(app, pilot, 'tasks');
  await app.page.getByRole('checkbox', { name: 'Update the firmware' }).click();
  await expect(app.getText(app.t('team.tasks.done'))).toBeVisible();
  expect((await fetchTeam(owner)).tasks).toMatchObject([{ status: 'done' }]);
});

test('the last copy of the team shows after a restart without a connection', async ({ app }) => {
  const { owner, pilot } = await createNamedTeam(app);
  await assignTask(owner, pilot, { title: 'Pack the case' });
  await openTeamTab(app, pilot, 'tasks');
  await expect(app.getText('Pack the case')).toBeVisible();
  await app.getTab('Home').click();
  await app.setDeviceState({ isOffline: true });
  await app.launch();
  await app.getTab('Team').click();
  await expect(app.getText('Pack the case')).toBeVisible();
  await app.saveScreenshot('team-offline');
});

test('the activity feed filters by member', async ({ app }) => {
  const { owner, pilot, createFlight } = await createNamedTeam(app);
  await assignTask(owner, pilot, { title: 'Pack the case' });
  await createFlight(pilot);
  await openTeamTab(app, owner, 'activity');
  await expect(app.getText('Pack the case')).toBeVisible();
  await selectOption(app, app.t('team.activity.member'), PILOT_NAME);
  await expect(app.getText('Pack the case')).toBeHidden();
  await expect(app.getText(FLIGHT_TITLE)).toBeVisible();
});

test('the owner plans a flight for a pilot', async ({ app }) => {
  const { owner, pilot, createFlight } = await createNamedTeam(app);
  const flightId = await createFlight(owner, { status: 'draft' });
  await app.signIn(owner);
  await openFlightFromLogbook(app);
  await selectOption(app, app.t('flights.fields.pilot'), PILOT_NAME);
  await app.saveScreenshot('team-pilot-field');
  await app.getButton(app.t('flights.actions.submit')).click();
  await expect
    .poll(() => fetchFlight(pilot, flightId))
    .toMatchObject({ status: 'planned', pilotName: PILOT_NAME });
});

test('a pilot who leaves keeps the flight that the owner created for them', async ({ app }) => {
  const { owner, pilot, createFlight } = await createNamedTeam(app);
  await editFlight(
    pilot,
    await createFlight(owner, { pilotId: pilot.user.id }),
    buildFlownFields(20),
  );
  await openTeamTab(app, pilot, 'members');
  await app.getButton(app.t('team.members.leave')).click();
  await expect(app.getText(app.t('team.members.leaveMessage'))).toBeVisible();
  await app.getButton(app.t('team.members.leave')).last().click();
  await expect(app.getTab('Team')).toBeHidden();
  await app.getTab('Logbook').click();
  await expect(app.getText(FLIGHT_TITLE)).toBeVisible();
});

test("two pilots' 20 and 35 minutes stay apart and add up to 55 for the drone", async ({ app }) => {
  const { owner, pilot, addMember, createFlight } = await createNamedTeam(app);
  const teamMate = await addMember('pilot');
  await setName(teamMate, 'Marta Gil');
  await createFlight(pilot, buildFlownFields(20));
  await createFlight(teamMate, buildFlownFields(35, '2027-01-05T10:00:00Z'));
  for (const [account, expectedMinutes] of [
    [pilot, 20],
    [teamMate, 35],
    [owner, 55],
  ] as const) {
    await app.signIn(account);
    await app.getTab('Logbook').click();
    await expect(
      app.getText(app.t('logbook.totalTime', { duration: `${expectedMinutes} min` })),
    ).toBeVisible();
    await app.getTab('Fleet').click();
    await app.getText('DJI Mini 4 Pro').click();
    await expect(app.getText(/^55\smin$/)).toBeVisible();
  }
});
