import type { Route } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { buildDroneFields } from '../../../core/test/support/records';
import { getAppUrl } from '../../../dev/protocol';
import { buildEdit, createRecord, postChanges } from '../../../server/test/support/syncRequests';
import { openFlightFromLogbook, signInWithFlight } from '../../support/flights';
import { PlannerDriver } from '../../support/PlannerDriver';
import type { TourDriver } from './TourDriver';

const REMOTE_READ_PATTERN = /\/api\/(airspace|site|weather|places|assistant|team)/;

/** Leaves remote reads pending. The returned function fails them, and all later ones, with 503. */
async function holdRequests({ app: { page } }: TourDriver) {
  const pendingRoutes: Route[] = [];
  const failRoute = (route: Route) => route.fulfill({ status: 503 });
  await page.route(REMOTE_READ_PATTERN, route => void pendingRoutes.push(route));
  return async function failRequests() {
    await page.route(REMOTE_READ_PATTERN, failRoute);
    await Promise.all(pendingRoutes.map(failRoute));
  };
}

export async function visitFailedRequests(tour: TourDriver) {
  const { app } = tour;
  const { t } = app;
  const failTeam = await holdRequests(tour);
  await signInWithFlight(app, {}, 'business');
  await app.getTab('Team').click();
  await tour.checkStop('Team', 'loading', t('common.loading'));
  await failTeam();
  await tour.checkStop('Team', 'failed', t('team.loadFailed'));

  const failBriefing = await holdRequests(tour);
  await openFlightFromLogbook(app);
  await tour.checkStop('FlightDetails', 'loading', t('weather.loading'));
  await failBriefing();
  await tour.checkStop('FlightDetails', 'failed', t('weather.unavailable.title'));
  await tour.goBack();
  await tour.openFromMore('Assistant');
  await tour.checkStop('Assistant', 'failed', t('assistant.historyFailed'));
  await tour.goBack();

  const planner = new PlannerDriver(app);
  const failAirspace = await holdRequests(tour);
  await app.getTab('Home').click();
  await planner.open();
  await tour.checkStop('Planner', 'loading', t('airspace.checking'));
  await failAirspace();
  await tour.checkStop('Planner', 'failed', t('airspace.verdicts.check_incomplete'));
  await planner.search('Toledo');
  await tour.checkStop('Planner', 'searchFailed', t('planner.search.failedTitle'));
}

export async function visitOfflineStates(tour: TourDriver) {
  const { app } = tour;
  const { t, page } = app;
  await tour.signInWithHistory('free');
  await app.getText('Viñedo en Belmonte').click();
  await tour.checkStop('FlightDetails', 'clear', t('weather.verdict.clear'));
  await app.setDeviceState({ isOffline: true, isNotificationDenied: true });
  await app.launch();
  await tour.checkStop('Home', 'offline', t('reminders.denied.title'));
  await app.getText('Viñedo en Belmonte').click();
  await tour.checkStop('FlightDetails', 'offline', t('common.stale'));
  await app.getField(t('flights.fields.title')).fill('Viñedo norte');
  await tour.pressButton(t('flights.actions.menu'));
  await tour.pressButton(t('flights.actions.permit'));
  await tour.checkStop('PermitWizard', 'offline', t('common.needsConnection'));

  await app.launch();
  await page.getByTestId('sync-indicator').click();
  await tour.checkStop('SyncStatus', 'offline', t('sync.status.offline'));
  await tour.goBack();
  await tour.openFromMore('Assistant');
  await tour.checkStop('Assistant', 'offline', t('common.needsConnection'));
  await tour.goBack();
  await tour.openFromMore('Plans');
  await tour.checkStop('Plans', 'offline', t('plans.notices.offline'));
}

export async function visitRefusedWork(tour: TourDriver) {
  const { app } = tour;
  const { t, page } = app;
  const { pilot, flightId } = await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await app.setDeviceState({ isOffline: true });
  await app.getField(t('flights.fields.title')).fill('Olivar norte');
  await tour.goBack();
  await tour.checkStop('Logbook', 'offline', 'Olivar norte');
  await postChanges(
    pilot,
    buildEdit('flight', flightId, { title: 'Olivar sur' }, { title: 'Field survey' }),
  );
  await createRecord(pilot, 'drone', buildDroneFields({ model: 'Air 3S' }));
  await app.setDeviceState({ isOffline: false });
  await tour.pressButton(t('sync.indicator.attention', { count: 1 }));
  await tour.checkStop('SyncStatus', 'conflict', t('sync.conflict.reapply'));
  await tour.goBack();

  await app.getTab('Fleet').click();
  await tour.checkStop('Fleet', 'atLimit', 'DJI Air 3S');
  await tour.pressButton(t('fleet.addDrone'));
  await tour.checkStop('DroneWizard', 'atLimit', t('plans.exhausted.drones'));
  await tour.pressButton(t('plans.seePlans'));
  await tour.checkStop('Plans', 'atLimit', t('plans.reason.remedies.drones'));
  await page.goto(getAppUrl(`vencejo://drones/${randomUUID()}`));
  await tour.checkStop('DroneDetail', 'missing', t('common.missingRecord.title'));
}
