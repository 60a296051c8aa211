import { expect } from '@playwright/test';
import type { EntityInput, PlanId } from '@vencejo/core';
import { buildDroneFields, buildFlightFields } from '../../core/test/support/records';
import { createRecord, pullAllRecords } from '../../server/test/support/syncRequests';
import type { TestAccount } from '../../server/test/support/testServer';
import { PILOT_PROFILE } from './AppDriver';
import type { AppDriver } from './AppDriver';

/** Signs in a new pilot who has one drone and one flight. */
export async function signInWithFlight(
  app: AppDriver,
  overrides: Partial<EntityInput<'flight'>> = {},
  plan?: PlanId,
) {
  const pilot = await app.createPilot({ plan });
  const droneId = await createRecord(pilot, 'drone', buildDroneFields());
  const fields = buildFlightFields({
    droneId,
    droneName: 'DJI Mini 4 Pro',
    pilotName: PILOT_PROFILE.name,
    ...overrides,
  });
  const flightId = await createRecord(pilot, 'flight', fields);
  await app.signIn(pilot);
  return { pilot, droneId, flightId };
}

export async function openFlightFromLogbook(app: AppDriver, title = 'Field survey') {
  await app.getTab('Logbook').click();
  await app.getText(title).click();
  await expect(app.getText(app.t('flights.title'))).toBeVisible();
}

export async function tickAllItems(app: AppDriver) {
  const checkboxes = app.page.getByRole('checkbox');
  await expect(app.getText(app.t('checklists.hint'))).toBeVisible();
  for (const checkbox of await checkboxes.all()) {
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }
}

/** Ticks the checks that the take-off sheet adds, which depend on the time of day, and starts. */
export async function confirmTakeOff(app: AppDriver) {
  await expect(app.getText(app.t('flights.takeOff.hint'))).toBeVisible();
  for (const checkbox of await app.page.getByRole('dialog').getByRole('checkbox').all())
    await checkbox.click();
  await app.getButton(app.t('flights.takeOff.confirm')).click();
}

export async function fetchServerFields(account: TestAccount, recordId: string) {
  return (await pullAllRecords(account)).find(record => record.id === recordId)?.fields;
}
