import { buildFlightFields } from '../../core/test/support/records';
import {
  buildCreation,
  buildDeletion,
  buildEdit,
  postChanges,
} from '../../server/test/support/syncRequests';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { fetchServerFields, openFlightFromLogbook, signInWithFlight } from '../support/flights';

const OFFLINE_TITLE = 'Olive grove, north slope';

function getIndicator(app: AppDriver) {
  return app.page.getByTestId('sync-indicator');
}

/** Leaves the app offline on the Logbook tab, with an unsent title and height. */
async function editFlightOffline(app: AppDriver) {
  const scenario = await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await app.setDeviceState({ isOffline: true });
  await app.getField(app.t('flights.fields.title')).fill(OFFLINE_TITLE);
  await app.getField(app.t('flights.fields.height', { unit: 'm' })).fill('90');
  await app.getButton(app.t('common.back')).click();
  await expect(app.getText(OFFLINE_TITLE)).toBeVisible();
  return scenario;
}

async function reconnectAndOpenIssue(app: AppDriver) {
  await app.setDeviceState({ isOffline: false });
  await app.getButton(app.t('sync.indicator.attention', { count: 1 })).click();
  return app.page.getByTestId('sync-issue');
}

test('an offline edit is shown as waiting until the phone reconnects', async ({ app }) => {
  await editFlightOffline(app);
  await expect(getIndicator(app)).toHaveText('Offline · 1 change waiting');
  await app.saveScreenshot('sync-indicator');
  await getIndicator(app).click();
  await expect(app.getText(app.t('sync.waitingTitle'))).toBeVisible();
  await app.saveScreenshot('sync-offline');
  await app.setDeviceState({ isOffline: false });
  await expect(app.getText(app.t('sync.status.synced'))).toBeVisible();
  await expect(getIndicator(app)).toHaveCount(0);
});

test('a failing server is shown, and Sync now recovers', async ({ app }) => {
  await editFlightOffline(app);
  await app.page.route(/\/api\/sync/, route => route.fulfill({ status: 503 }));
  await app.setDeviceState({ isOffline: false });
  await app.getText(app.t('sync.status.failing')).click();
  await app.saveScreenshot('sync-failing');
  await app.page.unrouteAll();
  await app.getButton(app.t('sync.syncNow')).click();
  await expect(app.getText(app.t('sync.status.synced'))).toBeVisible();
});

test('a draft deleted elsewhere is discarded only after confirmation', async ({ app }) => {
  const { pilot, flightId } = await editFlightOffline(app);
  await postChanges(pilot, buildDeletion('flight', flightId));
  const issue = await reconnectAndOpenIssue(app);
  await expect(issue).toContainText(OFFLINE_TITLE);
  await app.saveScreenshot('sync-deleted');
  await app.getButton(app.t('common.discard')).click();
  await expect(app.getText(app.t('sync.discard.record'))).toBeVisible();
  await expect(issue).toHaveCount(1);
  await app.getButton(app.t('common.discard')).last().click();
  await expect(app.getText(app.t('sync.status.synced'))).toBeVisible();
});

test.describe('in Spanish on a small phone', () => {
  test.use({ language: 'es', viewport: { width: 360, height: 640 } });

  test('a lost conflict shows both values and can be reapplied', async ({ app }) => {
    const { pilot, flightId } = await editFlightOffline(app);
    await postChanges(
      pilot,
      buildEdit(
        'flight',
        flightId,
        { title: 'Olivar', maxHeightM: 45 },
        { title: 'Field survey', maxHeightM: 60 },
      ),
    );
    const issue = await reconnectAndOpenIssue(app);
    await expect(issue).toContainText(/Altura máxima\s*La actual\s*45\sm\s*La tuya\s*90\sm/);
    await app.saveScreenshot('sync-conflict');
    await app.getButton(app.t('sync.conflict.reapply')).click();
    await expect
      .poll(() => fetchServerFields(pilot, flightId))
      .toMatchObject({ title: OFFLINE_TITLE, maxHeightM: 90 });
  });

  test('a submission held by the limit leads to Plans and syncs after the upgrade', async ({
    app,
  }) => {
    const { pilot, droneId, flightId } = await signInWithFlight(app);
    await openFlightFromLogbook(app);
    // Another phone uses up the month's flights while this one cannot sync.
    await app.page.route(/\/api\/sync/, route => route.abort());
    await app.getButton(app.t('flights.actions.submit')).click();
    await expect(app.getText(app.t('common.flightStatus.planned')).first()).toBeVisible();
    const fields = buildFlightFields({ droneId, title: 'Otro', status: 'planned' });
    await postChanges(pilot, ...Array.from({ length: 10 }, () => buildCreation('flight', fields)));
    await app.setDeviceState({ isOffline: true });
    await app.page.unrouteAll();
    await app.setDeviceState({ isOffline: false });

    await expect(app.getText(app.t('sync.notice.held'))).toBeVisible();
    await app.saveScreenshot('sync-notice');
    await app.getButton(app.t('sync.review')).click();
    await expect(app.getText('Tu plan permite 10 vuelos al mes')).toBeVisible();
    await app.saveScreenshot('sync-held');
    await app.getButton(app.t('plans.seePlans')).click();
    await app.getButton(app.t('plans.purchase.upgrade', { plan: 'Pro' })).click();
    await expect
      .poll(() => fetchServerFields(pilot, flightId))
      .toMatchObject({ status: 'planned' });
  });
});
