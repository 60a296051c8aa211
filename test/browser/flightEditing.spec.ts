import { eq } from 'drizzle-orm';
import { buildDroneFields } from '../../core/test/support/records';
import { sessions } from '../../server/src/db/schema/auth';
import { createRecord, pullAllRecords } from '../../server/test/support/syncRequests';
import {
  createTestTeam,
  editFlight,
  postDecision,
  setName,
} from '../../server/test/support/teamRequests';
import type { TestAccount } from '../../server/test/support/testServer';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import {
  confirmTakeOff,
  fetchServerFields,
  openFlightFromLogbook,
  signInWithFlight,
  tickAllItems,
} from '../support/flights';

const getTitleField = (app: AppDriver) => app.getField(app.t('flights.fields.title'));
const getHeightField = (app: AppDriver) =>
  app.getField(app.t('flights.fields.height', { unit: 'm' }));

async function triggerSync(app: AppDriver) {
  await app.setDeviceState({ isOffline: true });
  await app.setDeviceState({ isOffline: false });
}

async function fetchRuns(account: TestAccount) {
  const records = await pullAllRecords(account);
  return records.filter(record => record.entity === 'checklistRun').map(record => record.fields);
}

async function completePreflight(app: AppDriver) {
  await app.getButton(app.t('checklists.phases.preflight')).click();
  await tickAllItems(app);
  await app.getButton(app.t('checklists.complete')).click();
}

async function typeNote(app: AppDriver, itemText: string) {
  await app.getButton(app.t('checklists.noteFor', { item: itemText })).click();
  await app.getField(app.t('checklists.note')).fill('Called the tower');
}

async function openApprovedFlight(app: AppDriver) {
  const { owner, pilot, createFlight } = await createTestTeam(app.server);
  await setName(pilot, 'Iker Otero');
  await createRecord(pilot, 'drone', buildDroneFields({ model: 'Air 3', serial: 'SECOND1' }));
  const flightId = await createFlight(pilot);
  await postDecision(owner, flightId);
  await app.signIn(pilot);
  await openFlightFromLogbook(app);
  return { pilot, flightId };
}

test('a saved title with a trailing space yields to a newer one from another phone', async ({
  app,
}) => {
  const { pilot, flightId } = await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await getTitleField(app).fill('Olive ');
  await expect.poll(() => fetchServerFields(pilot, flightId)).toMatchObject({ title: 'Olive' });
  await expect(getTitleField(app)).toHaveValue('Olive ');
  await editFlight(pilot, flightId, { title: 'Vineyard' });
  await triggerSync(app);
  await expect(getTitleField(app)).toHaveValue('Vineyard');
});

test('an unsaved height yields to one stored while another screen was open', async ({ app }) => {
  const { pilot, flightId } = await signInWithFlight(app, { status: 'planned' });
  await openFlightFromLogbook(app);
  await getHeightField(app).fill('121');
  await app.getButton(app.t('checklists.phases.preflight')).click();
  await editFlight(pilot, flightId, { title: 'Vineyard', maxHeightM: 45 });
  await triggerSync(app);
  await expect(app.getText('Vineyard')).toBeVisible();
  await app.getButton(app.t('common.back')).click();
  await expect(getHeightField(app)).toHaveValue('45');
});

test('editing a submitted flight renews its weather and briefing snapshots', async ({ app }) => {
  const { pilot, flightId } = await signInWithFlight(app, {
    status: 'planned',
    weatherSnapshot: { heightM: 60 },
  });
  await openFlightFromLogbook(app);
  await getHeightField(app).fill('90');
  await expect
    .poll(() => fetchServerFields(pilot, flightId))
    .toMatchObject({ weatherSnapshot: { heightM: 90 }, briefingSnapshot: { drone: [] } });
});

test('a note that is being typed survives the expiry of the session', async ({ app }) => {
  const { pilot } = await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await typeNote(app, app.t('checklists.items.forecast'));
  await app.server.db.delete(sessions).where(eq(sessions.userId, pilot.user.id));
  await triggerSync(app);
  await expect(app.getButton(app.t('auth.sendCode'))).toBeVisible();
  await app.signIn(pilot);
  await openFlightFromLogbook(app);
  await expect(app.getText('Called the tower')).toBeVisible();
});

test('a note is kept when its item leaves the list while it is being typed', async ({ app }) => {
  const { pilot, flightId } = await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await typeNote(app, app.t('checklists.items.avoidCrowds'));
  await editFlight(pilot, flightId, { category: 'open-A3' });
  await triggerSync(app);
  await expect(app.page.getByText(app.t('checklists.items.a3Clearance'))).toBeAttached();
  await app.getButton(app.t('common.save')).click();
  await expect(app.page.getByRole('checkbox', { name: 'Called the tower' })).toBeVisible();
});

test('Start flight shows an invalid height in place of checking the stored one', async ({
  app,
}) => {
  await signInWithFlight(app, { status: 'planned' });
  await openFlightFromLogbook(app);
  await completePreflight(app);
  await getHeightField(app).fill('121');
  await app.getButton(app.t('flights.actions.start')).click();
  await expect(app.getText(app.t('validation.openCategoryHeight'))).toBeInViewport();
  await expect(app.getText(app.t('flights.takeOff.title'))).toBeHidden();
});

test.describe('in Spanish on a small phone', () => {
  test.use({ language: 'es', viewport: { width: 360, height: 640 } });

  test('take-off asks for, and stores, a check that the completed pre-flight list lacks', async ({
    app,
  }) => {
    const { pilot, flightId } = await signInWithFlight(app, { status: 'planned' });
    await openFlightFromLogbook(app);
    await completePreflight(app);
    await editFlight(pilot, flightId, { category: 'open-A3' });
    await triggerSync(app);
    await app.getButton(app.t('flights.actions.start')).click();
    await expect(app.getText(app.t('flights.takeOff.hint'))).toBeVisible();
    await expect(app.getText(app.t('checklists.items.a3Bystanders'))).toBeVisible();
    await expect(app.getButton(app.t('flights.takeOff.confirm'))).toBeDisabled();
    await app.saveScreenshot('flight-take-off-checks');
    await confirmTakeOff(app);
    const addedItem = expect.objectContaining({ code: 'a3Bystanders', checked: true });
    await expect
      .poll(async () => (await fetchRuns(pilot)).flatMap(run => run.items))
      .toContainEqual(addedItem);
  });
});

test('a drone chosen in the wizard for an approved flight needs a new approval', async ({
  app,
}) => {
  await openApprovedFlight(app);
  await app.setDeviceState({ isOffline: true });
  await app.getButton(app.t('flights.addDrone')).click();
  await app.getField(app.t('fleet.drone.serial')).fill('SECOND1');
  await app.getButton(app.t('fleet.wizard.duplicate.use')).click();
  await expect(app.getButton('Drone: DJI Air 3')).toBeVisible();
  await expect(app.getButton(app.t('flights.actions.saveForApproval'))).toBeVisible();
});

test('the take-off sheet closes when the approval is withdrawn', async ({ app }) => {
  const { pilot, flightId } = await openApprovedFlight(app);
  await completePreflight(app);
  await app.getButton(app.t('flights.actions.start')).click();
  await expect(app.getText(app.t('flights.takeOff.title'))).toBeVisible();
  await editFlight(pilot, flightId, { maxHeightM: 90 });
  await triggerSync(app);
  await expect(app.getText(app.t('flights.takeOff.title'))).toBeHidden();
});

test("a finding's Edit the plan brings the plan's fields into view", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signInWithFlight(app, { droneId: null });
  await openFlightFromLogbook(app);
  await page
    .getByTestId('briefing')
    .getByRole('button', { name: /^Drone/ })
    .click();
  await app.getButton('Edit the plan').click();
  await expect(getHeightField(app)).toBeInViewport();
});
