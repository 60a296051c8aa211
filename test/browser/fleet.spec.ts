import type { Entity } from '@vencejo/core';
import { buildDroneFields, buildFlightFields } from '../../core/test/support/records';
import {
  buildEdit,
  createRecord,
  postChanges,
  pullAllRecords,
} from '../../server/test/support/syncRequests';
import type { TestAccount } from '../../server/test/support/testServer';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openFlightFromLogbook, signInWithFlight } from '../support/flights';

async function listFields(account: TestAccount, entity: Entity) {
  const records = await pullAllRecords(account);
  return records.filter(record => record.entity === entity).map(record => record.fields);
}

async function openFleet(app: AppDriver, account: TestAccount) {
  await app.signIn(account);
  await app.getTab('Fleet').click();
}

function openWizard(app: AppDriver) {
  return app.getButton(app.t('fleet.addDrone')).click();
}

async function enterIdentity(app: AppDriver, serial = '1581F5FHD23') {
  await app.getField(app.t('fleet.drone.manufacturer')).fill('DJI');
  await app.getField(app.t('fleet.drone.model')).fill('Air 3');
  await app.getField(app.t('fleet.drone.serial')).fill(serial);
}

function continueWizard(app: AppDriver) {
  return app.getButton(app.t('common.continue')).click();
}

async function enterTraits(app: AppDriver, classMark: string, massGrams: string) {
  await app.page.getByRole('radio', { name: classMark }).click();
  await app.getField(app.t('fleet.wizard.massGrams')).fill(massGrams);
}

async function saveFromTraitsStep(app: AppDriver) {
  await continueWizard(app);
  await expect(app.getText(app.t('fleet.wizard.steps.requirements.title'))).toBeVisible();
  await continueWizard(app);
  await app.getButton(app.t('fleet.wizard.save')).click();
}

async function completeWizard(app: AppDriver) {
  await enterIdentity(app);
  await continueWizard(app);
  await enterTraits(app, 'C1', '720');
  await saveFromTraitsStep(app);
}

test('acceptance 1: a new account’s fleet shows an empty state with "Add drone"', async ({
  app,
}) => {
  await openFleet(app, await app.createPilot());
  await expect(app.getText(app.t('fleet.empty.title'))).toBeVisible();
  await expect(app.getButton('Add drone')).toBeVisible();
  await app.saveScreenshot('fleet-empty');
});

test('acceptance 2: 249 g in C0 needs no registration, and 600 g needs it and A1/A3', async ({
  app,
}) => {
  const registration = app.page.getByTestId('requirement-operatorRegistration');
  await openFleet(app, await app.createPilot());
  await openWizard(app);
  await enterIdentity(app);
  await continueWizard(app);
  await enterTraits(app, 'C0', '249');
  await app.page.getByRole('switch', { name: app.t('fleet.wizard.hasCamera') }).uncheck();
  await continueWizard(app);
  await expect(registration).toContainText('Not required');

  await app.getButton(app.t('common.back')).click();
  await app.getField(app.t('fleet.wizard.massGrams')).fill('600');
  await expect(app.getText('Too heavy for class C0')).toBeVisible();
  await continueWizard(app);
  await expect(registration).toContainText('Required');
  await expect(app.page.getByTestId('requirement-trainingA1A3')).toContainText('Required');
  await app.saveScreenshot('fleet-requirements');
});

test('a drone and its maintenance entered offline reach the server on reconnecting', async ({
  app,
}) => {
  const account = await app.createPilot();
  await openFleet(app, account);
  await app.setDeviceState({ isOffline: true });
  await openWizard(app);
  await completeWizard(app);
  await app.getButton(app.t('fleet.logs.add')).click();
  await app.getField(app.t('fleet.logs.notes')).fill('Checked the arms');
  await app.getButton(app.t('common.save')).click();
  await expect(app.getButton(/Checked the arms/)).toBeVisible();

  await app.setDeviceState({ isOffline: false });
  await expect
    .poll(() => listFields(account, 'maintenanceLog'))
    .toMatchObject([{ notes: 'Checked the arms' }]);
  expect(await listFields(account, 'drone')).toMatchObject([
    { model: 'Air 3', requirements: ['operatorRegistration', 'trainingA1A3'] },
  ]);
});

test('a repeated serial offers the existing drone', async ({ app }) => {
  const account = await app.createPilot();
  await createRecord(account, 'drone', buildDroneFields({ serial: 'ABCD3XYZ' }));
  await openFleet(app, account);
  await expect(app.getButton(/DJI Mini 4 Pro/)).toBeVisible();
  await openWizard(app);
  await enterIdentity(app, 'abcd3xyz ');
  await app.getButton(app.t('fleet.wizard.duplicate.open')).click();
  await expect(app.page.getByRole('heading', { name: 'DJI Mini 4 Pro' })).toBeVisible();
});

test('a third drone on Free opens Plans and keeps the wizard’s input', async ({ app }) => {
  const account = await app.createPilot();
  await createRecord(account, 'drone', buildDroneFields());
  await createRecord(account, 'drone', buildDroneFields());
  await openFleet(app, account);
  await expect(app.getButton(/DJI Mini 4 Pro/)).toHaveCount(2);
  await openWizard(app);
  await completeWizard(app);
  await expect(app.page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  await app.getButton(app.t('common.back')).click();
  await expect(app.getButton(app.t('fleet.wizard.save'))).toBeEnabled();
});

test('editing a drone keeps a field that another phone changed meanwhile', async ({ app }) => {
  const account = await app.createPilot();
  const droneId = await createRecord(account, 'drone', buildDroneFields());
  await openFleet(app, account);
  await app.getButton(/DJI Mini 4 Pro/).click();
  await app.getButton(app.t('fleet.wizard.editTitle')).click();
  await continueWizard(app);

  await app.setDeviceState({ isOffline: true });
  await postChanges(
    account,
    buildEdit('drone', droneId, { model: 'Mini 5' }, { model: 'Mini 4 Pro' }),
  );
  await Promise.all([
    app.page.waitForResponse(/\/api\/sync/),
    app.setDeviceState({ isOffline: false }),
  ]);
  await enterTraits(app, 'C0', '245');
  await saveFromTraitsStep(app);
  await expect
    .poll(() => listFields(account, 'drone'))
    .toMatchObject([{ model: 'Mini 5', massGrams: 245 }]);
});

test.describe('a drone that has flown 65 minutes', () => {
  test.beforeEach(async ({ app }) => {
    const account = await app.createPilot();
    const droneId = await createRecord(account, 'drone', buildDroneFields());
    const times = { actualStart: '2026-06-01T10:00:00Z', actualEnd: '2026-06-01T11:05:00Z' };
    await createRecord(
      account,
      'flight',
      buildFlightFields({ droneId, status: 'completed', ...times }),
    );
    await openFleet(app, account);
    await app.getButton(/1\sh 5\smin flown/).click();
  });

  test('has an action due at 1 h overdue until it is ticked', async ({ app }) => {
    await app.getButton(app.t('fleet.actions.add')).click();
    await app.getField(app.t('fleet.actions.name')).fill('Change propellers');
    await app.getField(app.t('fleet.actions.dueFlightHours')).fill('1');
    await app.getButton(app.t('common.save')).click();
    await expect(app.getText(app.t('fleet.drone.overdue'))).toBeVisible();
    await app.saveScreenshot('fleet-detail');
    await app.page.getByRole('checkbox', { name: /Change propellers/ }).click();
    await expect(app.getText(app.t('fleet.drone.overdue'))).toBeHidden();
  });

  test('can be retired but not deleted', async ({ app }) => {
    await app.page.getByRole('tab', { name: app.t('fleet.detail.tabs.details') }).click();
    await app.getButton(app.t('fleet.detail.retire')).click();
    await app.page
      .getByRole('alertdialog')
      .getByRole('button', { name: app.t('fleet.detail.retire') })
      .click();
    await expect(app.getButton(app.t('fleet.detail.reactivate'))).toBeVisible();
    await expect(app.getButton(app.t('fleet.detail.delete'))).toBeHidden();
  });
});

test('a drone with no flights can be deleted', async ({ app }) => {
  const account = await app.createPilot();
  await createRecord(account, 'drone', buildDroneFields());
  await openFleet(app, account);
  await app.getButton(/DJI Mini 4 Pro/).click();
  await app.page.getByRole('tab', { name: app.t('fleet.detail.tabs.details') }).click();
  await app.getButton(app.t('fleet.detail.delete')).click();
  await app.getButton(app.t('common.delete')).click();
  await expect(app.getText(app.t('fleet.empty.title'))).toBeVisible();
});

test('a drone added from a flight is assigned to that flight', async ({ app }) => {
  const { pilot } = await signInWithFlight(app);
  await openFlightFromLogbook(app);
  await app.getButton(app.t('flights.addDrone')).click();
  await completeWizard(app);
  await expect(app.getButton('Drone: DJI Air 3')).toBeVisible();
  await expect.poll(() => listFields(pilot, 'flight')).toMatchObject([{ droneName: 'DJI Air 3' }]);
});
