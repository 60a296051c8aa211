import { addDays } from '@vencejo/core';
import { buildCredentialFields } from '../../core/test/support/records';
import { createRecord, pullAllRecords } from '../../server/test/support/syncRequests';
import type { TestAccount } from '../../server/test/support/testServer';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

async function openSettings(app: AppDriver, account: TestAccount) {
  await app.signIn(account);
  await app.getTab('More').click();
  await app.getButton(app.t('settings.more.Settings')).click();
}

function getOption(app: AppDriver, name: string) {
  return app.page.getByRole('radio', { name, exact: true });
}

async function fetchProfile(account: TestAccount) {
  return (await pullAllRecords(account)).find(record => record.entity === 'profile')?.fields;
}

async function startSignOutWithUnsentEdit(app: AppDriver, account: TestAccount) {
  await openSettings(app, account);
  await app.setDeviceState({ isOffline: true });
  await getOption(app, 'ft').click();
  await app.getButton(app.t('settings.signOut.action')).click();
}

async function signInAgain(app: AppDriver, account: TestAccount) {
  await expect(app.getField(app.t('auth.email'))).toBeVisible();
  await app.setDeviceState({ isOffline: false });
  await openSettings(app, account);
}

/** Every key in every IndexedDB store, which hold the simulated phone's storage and files. */
function listDeviceKeys(app: AppDriver) {
  return app.page.evaluate(async () => {
    const keys: string[] = [];
    for (const { name } of await indexedDB.databases()) {
      const opening = indexedDB.open(name!);
      await new Promise(resolve => opening.addEventListener('success', resolve));
      for (const storeName of opening.result.objectStoreNames) {
        const reading = opening.result.transaction(storeName).objectStore(storeName).getAllKeys();
        await new Promise(resolve => reading.addEventListener('success', resolve));
        keys.push(...reading.result.map(String));
      }
    }
    return keys.join('\n');
  });
}

test('units, reminders and language are saved to the account', async ({ app, page }) => {
  const account = await app.createPilot();
  await openSettings(app, account);
  await app.saveScreenshot('settings');
  await getOption(app, 'km/h').click();
  await page.getByRole('switch', { name: app.t('settings.notifications.reminders') }).click();
  await getOption(app, 'Español').click();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expect
    .poll(() => fetchProfile(account))
    .toMatchObject({ speedUnit: 'kmh', remindersEnabled: false, language: 'es' });
});

test('work kept at sign-out is sent after the next sign-in', async ({ app }) => {
  const account = await app.createPilot();
  await startSignOutWithUnsentEdit(app, account);
  await app.saveScreenshot('settings-unsent');
  await app.getButton(app.t('settings.unsent.keep')).click();
  await signInAgain(app, account);
  await expect.poll(() => fetchProfile(account)).toMatchObject({ heightUnit: 'feet' });
});

test('work discarded at sign-out is removed from the phone', async ({ app }) => {
  const account = await app.createPilot();
  await startSignOutWithUnsentEdit(app, account);
  await app.getButton(app.t('settings.unsent.discard')).click();
  await app.getButton(app.t('common.discard')).click();
  await expect.poll(() => listDeviceKeys(app)).not.toContain(account.user.id);
});

test('deleting the account removes its session, stored data and reminders', async ({ app }) => {
  const account = await app.createPilot();
  const expiresOn = addDays(new Date().toISOString(), 30);
  await createRecord(account, 'credential', buildCredentialFields({ expiresOn }));
  await openSettings(app, account);
  await expect.poll(async () => (await app.getDeviceState()).notifications).toHaveLength(2);
  expect(await listDeviceKeys(app)).toContain(account.user.id);

  await app.getButton(app.t('settings.deletion.title')).click();
  await app.saveScreenshot('settings-deletion');
  await app.getButton(app.t('settings.deletion.action')).click();
  await app.getButton(app.t('common.delete')).click();

  await expect(app.getText(app.t('settings.deletion.done'))).toBeVisible();
  await account.api.get('/account').expect(401);
  await expect.poll(() => app.getDeviceState()).toMatchObject({ token: null, notifications: [] });
  expect(await listDeviceKeys(app)).not.toContain(account.user.id);
});
