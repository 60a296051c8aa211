import { MS_PER_MINUTE } from '@vencejo/core';
import { buildFlightFields } from '../../core/test/support/records';
import { createRecord, pullAllRecords } from '../../server/test/support/syncRequests';
import { expect, test } from '../support/fixtures';
import {
  confirmTakeOff,
  fetchServerFields,
  openFlightFromLogbook,
  signInWithFlight,
  tickAllItems,
} from '../support/flights';

const buildInProgress = () => ({
  status: 'in_progress' as const,
  actualStart: new Date(Date.now() - 20 * MS_PER_MINUTE).toISOString(),
});

test('a submitted flight stores its edits and briefing and shows on Home', async ({ app }) => {
  const title = 'Cádiz; "nave" <b>2</b>';
  const { pilot, flightId } = await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await app.getField(app.t('flights.fields.title')).fill(title);
  await app.getButton(app.t('flights.actions.submit')).dblclick();
  await expect
    .poll(() => fetchServerFields(pilot, flightId))
    .toMatchObject({
      title,
      status: 'planned',
      airspaceSnapshot: { verdict: 'no_published_restriction' },
      weatherSnapshot: { warnings: [] },
      briefingSnapshot: { drone: [], paperwork: [] },
    });
  await app.launch();
  await expect(app.page.getByTestId('flight-card')).toContainText(title);
});

test('121 m in the Open category blocks Submit and says why', async ({ app }) => {
  await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await app.getField(app.t('flights.fields.height', { unit: 'm' })).fill('121');
  await app.getButton(app.t('flights.actions.submit')).click();
  await expect(app.getText(app.t('validation.openCategoryHeight'))).toBeInViewport();
  await expect(app.getButton(app.t('flights.actions.submit'))).toBeEnabled();
  await app.saveScreenshot('flight-invalid-height');
});

test('text typed just before leaving Flight details is kept', async ({ app }) => {
  await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await app.getField(app.t('flights.fields.title')).fill('Olive grove');
  await app.getButton(app.t('common.back')).click();
  await expect(app.getButton(/Olive grove/)).toBeVisible();
});

test('the eleventh flight leads to Plans and is submitted after the upgrade', async ({ app }) => {
  const { pilot, droneId, flightId } = await signInWithFlight(app, {
    plannedStart: '2040-01-01T10:00:00Z',
  });
  for (let count = 0; count < 10; count++)
    await createRecord(
      pilot,
      'flight',
      buildFlightFields({ droneId, title: 'Earlier', status: 'planned' }),
    );
  await app.launch();
  await expect(app.getText('Earlier').first()).toBeVisible();
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.actions.submit')).click();
  await app.getButton(app.t('plans.purchase.upgrade', { plan: 'Pro' })).click();
  await expect.poll(() => fetchServerFields(pilot, flightId)).toMatchObject({ status: 'planned' });
});

test('acceptance 5: Start flight is disabled, and says why, until the pre-flight checklist is complete', async ({
  app,
}) => {
  await signInWithFlight(app, { status: 'planned' });
  await openFlightFromLogbook(app);
  await expect(app.getButton(app.t('flights.actions.start'))).toBeDisabled();
  await expect(app.getText(app.t('flights.startBlocked.checklist'))).toBeVisible();
  await app.saveScreenshot('flight-planned');

  await app.getButton(app.t('checklists.phases.preflight')).click();
  await tickAllItems(app);
  await app.getButton(app.t('checklists.complete')).click();
  await app.getButton(app.t('flights.actions.start')).click();
  await app.saveScreenshot('flight-take-off');
  await confirmTakeOff(app);
  await expect(app.page.getByRole('timer')).toBeVisible();
});

test('acceptance 7: a post-flight checklist completed offline is saved and syncs on reconnecting', async ({
  app,
}) => {
  const { pilot, flightId } = await signInWithFlight(app, buildInProgress());
  await app.getText('Field survey').click();
  await app.setDeviceState({ isOffline: true });
  await app.getButton(app.t('flights.log.land')).click();
  await app.getField(app.t('flights.fields.batteries')).fill('2');
  await app.saveScreenshot('flight-log');
  await app.getButton(app.t('checklists.phases.postflight')).click();
  await tickAllItems(app);
  await app.getButton(app.t('checklists.completeFlight')).click();
  await expect(app.getTab('Home')).toBeVisible();

  await app.launch();
  await openFlightFromLogbook(app);
  await expect(app.getText(app.t('checklists.progress', { done: 3, total: 3 }))).toBeVisible();
  await app.saveScreenshot('flight-completed');
  expect(await fetchServerFields(pilot, flightId)).toMatchObject({ status: 'in_progress' });

  await app.setDeviceState({ isOffline: false });
  await expect
    .poll(() => fetchServerFields(pilot, flightId))
    .toMatchObject({ status: 'completed', batteries: 2 });
  const run = (await pullAllRecords(pilot)).find(record => record.entity === 'checklistRun');
  expect(run?.fields).toMatchObject({ phase: 'postflight', completedAt: expect.any(String) });
});

test('a flight in progress survives an offline restart', async ({ app }) => {
  await signInWithFlight(app, buildInProgress());
  await expect(app.getText('Field survey')).toBeVisible();
  await app.setDeviceState({ isOffline: true });
  await app.launch();
  await app.getText('Field survey').click();
  await expect(app.page.getByRole('timer')).toHaveText(/^00:2\d:\d\d$/);
});

test('a 200-character note is shown whole and completes its item', async ({ app }) => {
  const note = 'Checked with the tower. '.repeat(9).slice(0, 200);
  await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await app
    .getButton(app.t('checklists.noteFor', { item: app.t('checklists.items.forecast') }))
    .click();
  await app.getField(app.t('checklists.note')).fill(note);
  await app.getButton(app.t('common.close')).click();
  await expect(app.page.getByRole('checkbox', { name: note })).toBeVisible();
  await expect(app.getText(app.t('checklists.progress', { done: 1, total: 4 }))).toBeVisible();
  await app.saveScreenshot('checklist-note');
});

test('a draft is deleted from the Logbook', async ({ app }) => {
  await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.actions.menu')).click();
  await app.getButton(app.t('flights.actions.delete')).click();
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', { name: app.t('flights.actions.delete') })
    .click();
  await expect(app.getText(app.t('logbook.emptyTitle'))).toBeVisible();
});

test('a planned flight can be cancelled but not deleted', async ({ app }) => {
  const { pilot, flightId } = await signInWithFlight(app, { status: 'planned' });
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.actions.menu')).click();
  await expect(app.getButton(app.t('flights.actions.cancel'))).toBeVisible();
  await expect(app.getButton(app.t('flights.actions.delete'))).toBeHidden();
  await app.getButton(app.t('flights.actions.cancel')).click();
  await app.page
    .getByRole('alertdialog')
    .getByRole('button', { name: app.t('flights.actions.cancel') })
    .click();
  await expect
    .poll(() => fetchServerFields(pilot, flightId))
    .toMatchObject({ status: 'cancelled' });
});

test('the Logbook shows a Tenerife flight in Canary time on a phone set to Madrid', async ({
  app,
}) => {
  await signInWithFlight(app, {
    plannedStart: '2027-01-05T17:30:00Z',
    geometry: { type: 'Point', coordinates: [-16.6, 28.3], radiusM: 100 },
  });
  await app.getTab('Logbook').click();
  await expect(app.getText('5 Jan 2027, 17:30 (Canary Islands time)')).toBeVisible();
});

test('the Logbook filters by status', async ({ app }) => {
  const { pilot, droneId } = await signInWithFlight(app);
  const flown = {
    droneId,
    title: 'Roof',
    status: 'completed',
    actualStart: '2027-01-05T10:00:00Z',
    actualEnd: '2027-01-05T11:15:00Z',
  } as const;
  await createRecord(pilot, 'flight', buildFlightFields(flown));
  await app.launch();
  await app.saveScreenshot('home');
  await app.getTab('Logbook').click();
  await expect(app.getText('2 flights')).toBeVisible();
  await app.saveScreenshot('logbook');
  await app.getButton(app.t('logbook.filters.status')).click();
  await app.page.getByRole('radio', { name: app.t('common.flightStatus.completed') }).click();
  await expect(app.getText('1 flight')).toBeVisible();
  await expect(app.getText('1 h 15 min flown')).toBeVisible();
});

test("Plan again in a flight's menu creates a draft over the same area", async ({ app }) => {
  const { pilot } = await signInWithFlight(app, { status: 'planned' });
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.actions.menu')).click();
  await app.getButton(app.t('flights.actions.planAgain')).click();
  await app.getButton(app.t('common.save')).click();
  const { title, geometry } = buildFlightFields();
  await expect
    .poll(async () => (await pullAllRecords(pilot)).find(({ fields }) => fields.status === 'draft'))
    .toMatchObject({ fields: { title, geometry } });
});
