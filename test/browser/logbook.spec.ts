import { buildFlightFields } from '../../core/test/support/records';
import { buildCreation, postChanges } from '../../server/test/support/syncRequests';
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
