import { buildFlightFields } from '../../core/test/support/records';
import { buildCreation, postChanges } from '../../server/test/support/syncRequests';
import { buildFlownFields } from '../../server/test/support/teamRequests';
import { expect, test } from '../support/fixtures';
import { signInWithFlight } from '../support/flights';

const FLIGHT_COUNT = 100;

test('a covered Logbook does not mount all its flights', async ({ app }) => {
  const { pilot, droneId } = await signInWithFlight(app, { plannedStart: '2040-01-01T10:00:00Z' });
  const fields = buildFlightFields({ droneId, title: 'Roof' });
  await postChanges(
    pilot,
    ...Array.from({ length: FLIGHT_COUNT - 1 }, () => buildCreation('flight', fields)),
  );
  await app.launch();
  await app.getTab('Logbook').click();
  await expect(app.getText(`${FLIGHT_COUNT} flights`)).toBeVisible();
  await app.getTab('Fleet').click();
  await app.getTab('Logbook').click();
  await app.getText('Field survey').click();
  await expect(app.getButton(app.t('flights.actions.submit'))).toBeVisible();
  await app.page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));
  expect(await app.page.getByTestId('flight-card').count()).toBeLessThan(FLIGHT_COUNT / 2);
});

test('until the history is loaded, Fleet shows the flown time and the Logbook shows that it is loading', async ({
  app,
}) => {
  await signInWithFlight(app, buildFlownFields(75));
  await app.getTab('Logbook').click();
  await expect(app.getText('1 flight')).toBeVisible();
  // Only the history's load lists the storage keys.
  await app.page.addInitScript('IDBObjectStore.prototype.getAllKeys = () => new Promise(() => {})');
  await app.launch();
  await app.getTab('Logbook').click();
  await expect(app.getText(app.t('logbook.loading'))).toBeVisible();
  await app.saveScreenshot('logbook-loading');
  await app.getTab('Fleet').click();
  await expect(app.getText(/1\sh\s15\smin/)).toBeVisible();
});
