import { seedTeamAccounts } from '../../../dev/seed';
import type { TourDriver } from './TourDriver';

function openTeamTab({ app }: TourDriver, tab: 'approvals' | 'tasks' | 'members' | 'activity') {
  return app.page.getByRole('tab', { name: app.t(`team.tabs.${tab}`) }).click();
}

async function visitEmptyTeam(tour: TourDriver) {
  const { app } = tour;
  await app.signIn(await app.createPilot({ plan: 'business' }));
  await app.getTab('Team').click();
  for (const tab of ['approvals', 'tasks', 'activity'] as const) {
    await openTeamTab(tour, tab);
    await tour.checkStop('Team', `${tab}Empty`, app.t(`team.${tab}.emptyTitle`));
  }
}

async function visitDashboard(tour: TourDriver, memberName: string) {
  const { app } = tour;
  const { t } = app;
  await app.getTab('Team').click();
  await tour.checkStop('Team', 'approvals', 'Nave en Paracuellos');
  await tour.pressButton('Nave en Paracuellos');
  await tour.checkStop('FlightApproval', 'pending');
  await tour.pressButton(t('team.approvals.reject'));
  await tour.checkStop('FlightApproval', 'invalid', t('validation.rejectionReasonRequired'));
  await tour.goBack();

  await openTeamTab(tour, 'tasks');
  await tour.checkStop('Team', 'tasks', t('team.tasks.done'));
  await tour.pressButton(t('team.tasks.add'));
  await tour.checkStop('TaskForm', 'empty');
  await tour.goBack();
  await openTeamTab(tour, 'activity');
  await tour.checkStop('Team', 'activity', 'Viñedo en Belmonte');
  await openTeamTab(tour, 'members');
  await tour.checkStop('Team', 'members', t('team.invites.title'));
  await tour.checkSheet('Team', 'member', memberName);
}

export async function visitTeam(tour: TourDriver) {
  const { app } = tour;
  const { t, server } = app;
  const owner = tour.buildSampleAccount('owner');
  const member = tour.buildSampleAccount('member');
  const invitee = await app.createPilot();
  await seedTeamAccounts(server.context, server.url, { owner, member });
  await app.signIn({ user: owner });
  await visitDashboard(tour, member.name);
  await tour.pressButton(t('team.invites.add'));
  await app.getField(t('team.invites.email')).fill(invitee.user.email);
  await tour.checkStop('Team', 'invite');
  await tour.pressButton(t('team.invites.send'));
  await tour.checkStop('Team', 'invited', t('team.invites.sent'));

  await app.signIn(invitee);
  await tour.checkStop('Home', 'invited', t('team.received.terms'));
  await visitEmptyTeam(tour);
}
