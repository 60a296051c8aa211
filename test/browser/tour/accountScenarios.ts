import { randomUUID } from 'node:crypto';
import type { TourDriver } from './TourDriver';

export async function visitSignIn(tour: TourDriver) {
  const { app } = tour;
  const { t } = app;
  const email = `${randomUUID().slice(0, 8)}@example.test`;
  await app.launch();
  await tour.checkStop('SignIn', 'empty', t('auth.headline'));
  await app.getField(t('auth.email')).fill('ana@');
  await tour.pressButton(t('auth.sendCode'));
  await tour.checkStop('SignIn', 'invalid', t('validation.invalidEmail'));
  await app.getField(t('auth.email')).fill(email);
  await tour.pressButton(t('auth.sendCode'));
  await tour.checkStop('SignIn', 'code', t('auth.codeTitle'));

  const [code] = /^\d{6}$/m.exec(app.server.mailbox.findLatestMail(email)!.text)!;
  await app.getField(t('auth.code')).fill(code);
  await tour.checkStop('ProfileSetup', 'empty');
  await tour.pressButton(t('common.continue'));
  await tour.checkStop('ProfileSetup', 'invalid', t('validation.required'));
}

export async function visitEmptyStates(tour: TourDriver) {
  const { app } = tour;
  const { t } = app;
  await app.signIn(await app.createPilot());
  await tour.checkStop('Home', 'empty', t('home.emptyTitle'));
  await app.getTab('Logbook').click();
  await tour.checkStop('Logbook', 'empty', t('logbook.emptyTitle'));
  await app.getTab('Fleet').click();
  await tour.checkStop('Fleet', 'empty', t('fleet.empty.title'));

  for (const [route, marker] of [
    ['Credentials', t('credentials.empty.title')],
    ['Permits', t('permits.empty.title')],
    ['Incidents', t('incidents.empty.title')],
    ['Reports', t('reports.create')],
    ['Assistant', t('assistant.welcome.title')],
  ] as const) {
    await tour.openFromMore(route);
    await tour.checkStop(route, 'empty', marker);
    await tour.goBack();
  }
  await tour.openFromMore('Permits');
  await tour.pressButton(t('permits.add'));
  await tour.checkStop('PermitWizard', 'empty', t('permits.noFlights.title'));
}

export async function visitSettings(tour: TourDriver) {
  const { app } = tour;
  const { t } = app;
  await tour.signInWithHistory('free');
  await app.getTab('More').click();
  await tour.checkStop('More', 'full');
  await tour.openFromMore('Plans');
  await tour.checkStop('Plans', 'free', t('plans.comparison.perMonth'));
  await tour.goBack();
  await tour.openFromMore('SyncStatus');
  await tour.checkStop('SyncStatus', 'synced', t('sync.status.synced'));
  await tour.goBack();

  await tour.openFromMore('Settings');
  await tour.checkStop('Settings', 'full');
  await tour.checkSheet('Settings', 'deletion', t('settings.deletion.title'));
  await tour.pressButton(t('settings.signOut.action'));
  await tour.checkStop('Settings', 'signOut', t('settings.signOut.message'));
  await tour.pressButton(t('common.cancel'));
  await tour.pressButton(t('settings.credits.title'));
  await tour.checkStop('DataCredits', 'full');
  await tour.goBack();

  await tour.pressButton(t('settings.profileHint'));
  await tour.checkStop('Profile', 'full');
  await app.getField(t('auth.profile.name')).fill('Lucía Ferrer Gil');
  await tour.goBack();
  await tour.checkStop('Profile', 'discard', t('common.unsaved.title'));
}
